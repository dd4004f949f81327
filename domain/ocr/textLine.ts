import type { DecodedLine } from './decoding/types';
import { getMedian, getWeightedQuantile } from './statistics';

export interface Point {
  x: number;
  y: number;
}

/** A point midway between the top of ה and its baseline, which are `bodyHeight` apart. */
export interface Knot extends Point {
  bodyHeight: number;
}

/** The curve of a printed line or rule. Layout distances are multiples of body heights, never pixels. */
export interface TextLine {
  /** At least two, from left to right. */
  knots: readonly Knot[];
  left: number;
  right: number;
  /** The y of the curve at the middle of the line. */
  y: number;
  bodyHeight: number;
}

export type RecognizedLine = TextLine & DecodedLine;

export interface Span {
  left: number;
  right: number;
}

export function createTextLine(knots: readonly Knot[]): TextLine {
  const left = knots[0]?.x ?? 0;
  const right = knots.at(-1)?.x ?? 0;
  const bodyHeight = getMedian(knots.map((knot) => knot.bodyHeight));
  return { knots, left, right, y: interpolateKnot(knots, (left + right) / 2).y, bodyHeight };
}

/** Beyond either end, the curve continues with the slope of its last segment. */
export function interpolateKnot(knots: readonly Knot[], x: number): Knot {
  let low = 0;
  let high = knots.length - 1;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if ((knots[middle]?.x ?? 0) > x) high = middle;
    else low = middle;
  }
  const start = knots[low];
  const end = knots[high];
  if (!start || !end) throw new Error('knots is empty');
  const fraction = end.x > start.x ? (x - start.x) / (end.x - start.x) : 0;
  return {
    x,
    y: start.y + (end.y - start.y) * Math.min(2, Math.max(-1, fraction)),
    bodyHeight: start.bodyHeight + (end.bodyHeight - start.bodyHeight) * Math.min(1, Math.max(0, fraction)),
  };
}

export function sliceLine({ knots }: TextLine, { left, right }: Span): TextLine {
  const innerKnots = knots.filter((knot) => knot.x > left && knot.x < right);
  return createTextLine([interpolateKnot(knots, left), ...innerKnots, interpolateKnot(knots, right)]);
}

export function getWidth(span: Span): number {
  return span.right - span.left;
}

export function getCenterX(span: Span): number {
  return (span.left + span.right) / 2;
}

/** Negative when there is a gap between the spans. */
export function getOverlap(a: Span, b: Span): number {
  return Math.min(a.right, b.right) - Math.max(a.left, b.left);
}

/** Returns how far `lower` is below `upper`, measured in the middle of their overlap or gap. */
export function getDistanceBelow(upper: TextLine, lower: TextLine): number {
  const x = (Math.max(upper.left, lower.left) + Math.min(upper.right, lower.right)) / 2;
  return interpolateKnot(lower.knots, x).y - interpolateKnot(upper.knots, x).y;
}

/** Returns the body height of the prevailing type among `lines`. */
export function getTypicalBodyHeight(lines: readonly TextLine[]): number {
  return getWeightedQuantile(lines, (line) => line.bodyHeight, getWidth, 0.5);
}

export function getLineText(line: DecodedLine): string {
  return line.words.map((word) => word.text).join(' ');
}
