// A recursive XY-cut that prefers columns, so that white space which happens to cross two columns does not cut them.
import type { Steps } from '../steps';
import { getCenterX, getOverlap, getWidth, type Span, type TextLine } from '../textLine';
import { getBoundingBox, type Box, type Region } from './regions';

/** A region, or a horizontal rule, which separates sections but has no text. */
interface Item extends Box {
  region: Region | null;
}

/** Boxes shrink by this many body heights at each side, so that ragged edges leave the gutter open. */
const EDGE_INSET = 0.6;
const MAX_RULE_GAP = 2.5;

export function* orderRegions(
  regions: readonly Region[],
  rules: readonly TextLine[],
  bodyHeight: number,
): Steps<Region[]> {
  const items: Item[] = regions.map((region) => {
    const inset = Math.min(EDGE_INSET * region.bodyHeight, getWidth(region) / 3);
    return { ...region, left: region.left + inset, right: region.right - inset, region };
  });
  for (const rule of joinRules(rules, bodyHeight)) {
    // A rule among the lines of a region is an underline.
    if (
      regions.some((region) => getOverlap(region, rule) > 0 && rule.y > region.top && rule.y < region.bottom)
    )
      continue;
    const inset = 0.1 * getWidth(rule);
    items.push({
      left: rule.left + inset,
      right: rule.right - inset,
      top: rule.y,
      bottom: rule.y,
      region: null,
    });
  }
  return (yield* orderItems(items)).flatMap((item) => item.region ?? []);
}

/** The detector breaks a horizontal rule where a vertical one meets it. */
function joinRules(rules: readonly TextLine[], bodyHeight: number): (Span & { y: number })[] {
  const joined: (Span & { y: number })[] = [];
  for (const { left, right, y } of [...rules].sort((a, b) => a.left - b.left)) {
    const previous = joined.find(
      (rule) => Math.abs(rule.y - y) < bodyHeight && left - rule.right < MAX_RULE_GAP * bodyHeight,
    );
    if (previous) previous.right = Math.max(previous.right, right);
    else joined.push({ left, right, y });
  }
  return joined;
}

function* orderItems(items: readonly Item[]): Steps<readonly Item[]> {
  if (items.length <= 1) return items;
  yield;
  const ordered: Item[] = [];
  for (const group of splitColumns(items) ?? (yield* splitSections(items)) ?? splitFirstItem(items)) {
    ordered.push(...(yield* orderItems(group)));
  }
  return ordered;
}

/** Groups `items` whose intervals overlap, in ascending order. */
function groupByInterval(items: readonly Item[], start: 'left' | 'top', end: 'right' | 'bottom'): Item[][] {
  const groups: Item[][] = [];
  let groupEnd = -Infinity;
  for (const item of [...items].sort((a, b) => a[start] - b[start])) {
    if (item[start] > groupEnd) groups.push([]);
    groups.at(-1)?.push(item);
    groupEnd = Math.max(groupEnd, item[end]);
  }
  return groups;
}

/** Cuts at the widest gap that has items side by side, and returns the right part first. */
function splitColumns(items: readonly Item[]): Item[][] | null {
  const columns = groupByInterval(items, 'left', 'right');
  let best: { parts: Item[][]; gapWidth: number } | null = null;
  for (let index = 1; index < columns.length; index += 1) {
    const leftItems = columns.slice(0, index).flat();
    const rightItems = columns.slice(index).flat();
    const leftBox = getBoundingBox(leftItems);
    const rightBox = getBoundingBox(rightItems);
    const gapWidth = rightBox.left - leftBox.right;
    const isSideBySide = Math.min(leftBox.bottom, rightBox.bottom) > Math.max(leftBox.top, rightBox.top);
    if (isSideBySide && gapWidth > (best?.gapWidth ?? 0)) best = { parts: [rightItems, leftItems], gapWidth };
  }
  return best?.parts ?? null;
}

/** Cuts into horizontal strips, and rejoins consecutive strips that share a gutter. */
function* splitSections(items: readonly Item[]): Steps<Item[][] | null> {
  const sections: Item[][] = [];
  for (const strip of groupByInterval(items, 'top', 'bottom')) {
    const section = sections.at(-1);
    if (section && splitColumns([...section, ...strip])) section.push(...strip);
    else sections.push(strip);
    yield;
  }
  return sections.length > 1 ? sections : null;
}

/** For boxes that interlock: the rightmost item with no other item over it comes first. */
function splitFirstItem(items: readonly Item[]): Item[][] {
  const isOver = (upper: Item, lower: Item): boolean => {
    const sharedHeight = upper.bottom - lower.top;
    const minHeight = Math.min(upper.bottom - upper.top, lower.bottom - lower.top);
    return upper.top < lower.top && sharedHeight <= 0.5 * minHeight && getOverlap(upper, lower) > 0;
  };
  const sorted = [...items].sort((a, b) => getCenterX(b) - getCenterX(a));
  const first = sorted.find((item) => !items.some((other) => isOver(other, item)));
  return [sorted.filter((item) => item === first), sorted.filter((item) => item !== first)];
}
