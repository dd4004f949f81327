import type { JaggedText } from './types';

/** Segment counts: a number for the innermost array, nested arrays above it. */
export type Shape = number | Shape[];

export function hasText(text: JaggedText | undefined): boolean {
  return Array.isArray(text) ? text.some(hasText) : Boolean(text);
}

/** Returns the element at the 1-based `address`, or undefined outside the text. */
export function getElement(text: JaggedText, address: number[]): JaggedText | undefined {
  let element: JaggedText | undefined = text;
  for (const position of address) {
    element = Array.isArray(element) ? element[position - 1] : undefined;
  }
  return element;
}

/** Removes empty elements from the end of every array, as the provider does. */
export function trimTrailingGaps(text: JaggedText): JaggedText {
  if (!Array.isArray(text)) return text;
  return text.slice(0, text.findLastIndex(hasText) + 1).map(trimTrailingGaps);
}

/** Returns the inclusive range `start` to `end`, without the levels on which both addresses agree. */
export function sliceRange(text: JaggedText, start: number[], end: number[]): JaggedText | undefined {
  const firstDifference = start.findIndex((position, level) => position !== end[level]);
  if (firstDifference === -1) return getElement(text, start);
  const parent = getElement(text, start.slice(0, firstDifference)) ?? [];
  return sliceBetween(parent, start.slice(firstDifference), end.slice(firstDifference));
}

function sliceBetween(text: JaggedText, start: number[], end: number[]): JaggedText {
  if (!Array.isArray(text)) return text;
  const first = start[0] ?? 1;
  return text
    .slice(first - 1, end[0])
    .map((child, offset) =>
      sliceBetween(child, offset === 0 ? start.slice(1) : [], first + offset === end[0] ? end.slice(1) : []),
    );
}

/** Counts the segments of all `texts` together. An empty array counts as 0 at any `depth`. */
export function measureShape(texts: JaggedText[], depth: number): Shape {
  const length = Math.max(0, ...texts.map((text) => (Array.isArray(text) ? text.length : 0)));
  if (depth <= 1 || length === 0) return length;
  return Array.from({ length }, (_, index) =>
    measureShape(
      texts.map((text) => getElement(text, [index + 1]) ?? []),
      depth - 1,
    ),
  );
}

/** Lists, in order, the addresses of `levelCount` levels at which any of `texts` has text. */
export function listAddresses(texts: JaggedText[], levelCount: number): number[][] {
  if (!texts.some(hasText)) return [];
  if (levelCount === 0) return [[]];
  const length = Math.max(...texts.map((text) => (Array.isArray(text) ? text.length : 0)));
  return Array.from({ length }, (_, index) => index + 1).flatMap((position) => {
    const children = texts.map((text) => getElement(text, [position]) ?? []);
    return listAddresses(children, levelCount - 1).map((address) => [position, ...address]);
  });
}

/** Compares two addresses on the levels that both have, so a section equals each of its segments. */
export function compareAddresses(left: number[], right: number[]): number {
  for (const [level, position] of left.entries()) {
    const difference = position - (right[level] ?? position);
    if (difference !== 0) return difference;
  }
  return 0;
}
