// The detector sometimes breaks a line at a wide space, or joins two across a narrow gutter.
// The lines around tell which is which. Distances are in body heights.
import { getRatio } from '../statistics';
import type { Steps } from '../steps';
import {
  createTextLine,
  getDistanceBelow,
  getOverlap,
  getWidth,
  interpolateKnot,
  type Span,
  type TextLine,
} from '../textLine';
import { listNearbyLines } from './neighbors';

const MAX_SPACE_WIDTH = 4;
const MAX_ROW_OFFSET = 0.55;
const MAX_SIZE_RATIO = 1.7;
const CONTEXT_DISTANCE = 12;
const ADJACENT_ROW_DISTANCE = 3.2;
const EDGE_TOLERANCE = 0.6;
const MIN_COLUMN_WIDTH = 5;
/** This many aligned line ends make a column edge. */
const MIN_EDGE_LINE_COUNT = 3;

export function* repairLines(lines: readonly TextLine[]): Steps<TextLine[]> {
  return yield* splitAtGutters(yield* joinFragments(yield* removeDuplicates(lines)));
}

/** Large letters can yield two parallel curves; the shorter is dropped. */
function* removeDuplicates(lines: readonly TextLine[]): Steps<TextLine[]> {
  const kept: TextLine[] = [];
  for (const line of [...lines].sort((a, b) => getWidth(b) - getWidth(a))) {
    const isDuplicate = listNearbyLines(kept, line, 6).some(
      (other) =>
        getOverlap(line, other) > 0.6 * getWidth(line) &&
        Math.abs(getDistanceBelow(line, other)) < 0.8 * other.bodyHeight,
    );
    if (!isDuplicate) kept.push(line);
    yield;
  }
  return kept;
}

function* joinFragments(fragments: readonly TextLine[]): Steps<TextLine[]> {
  const remaining = new Set([...fragments].sort((a, b) => a.left - b.left));
  const lines: TextLine[] = [];
  for (const first of remaining) {
    let knots = first.knots;
    let last: TextLine | undefined = first;
    while (last) {
      remaining.delete(last);
      last = findContinuation(last, fragments, remaining);
      const left = last?.left ?? Infinity;
      knots = [...knots.filter((knot) => knot.x < left), ...(last?.knots ?? [])];
    }
    lines.push(knots.length === first.knots.length ? first : createTextLine(knots));
    yield;
  }
  return lines;
}

/** Returns the fragment that continues `line` to the right. */
function findContinuation(
  line: TextLine,
  fragments: readonly TextLine[],
  remaining: ReadonlySet<TextLine>,
): TextLine | undefined {
  const context = listNearbyLines(fragments, line, CONTEXT_DISTANCE);
  const [next] = context
    .filter((other) => other.right > line.right && remaining.has(other) && isInSameRow(line, other))
    .sort((a, b) => a.left - b.left);
  if (!next) return undefined;
  const gap = { left: line.right, right: next.left };
  const isContinuous = getWidth(gap) < 0.3 * line.bodyHeight;
  return isContinuous ||
    !isGutter(
      gap,
      line,
      context.filter((other) => other !== next),
    )
    ? next
    : undefined;
}

function isInSameRow(left: TextLine, right: TextLine): boolean {
  const bodyHeight = Math.max(left.bodyHeight, right.bodyHeight);
  const gapWidth = right.left - left.right;
  return (
    gapWidth < MAX_SPACE_WIDTH * bodyHeight &&
    gapWidth > -2 * bodyHeight &&
    right.left > left.left &&
    getRatio(left.bodyHeight, right.bodyHeight) < MAX_SIZE_RATIO &&
    Math.abs(getDistanceBelow(left, right)) < MAX_ROW_OFFSET * bodyHeight
  );
}

function isGutter(gap: Span, line: TextLine, context: readonly TextLine[]): boolean {
  const x = (gap.left + gap.right) / 2;
  const { y } = interpolateKnot(line.knots, x);
  const tolerance = EDGE_TOLERANCE * line.bodyHeight;
  const getRowOffset = (other: TextLine): number => interpolateKnot(other.knots, x).y - y;
  const crossings = context
    .filter((other) => other.left < gap.left - tolerance && other.right > gap.right + tolerance)
    .map(getRowOffset);
  // Only the ends between the nearest lines that cross the gap can belong to the same gutter.
  const top = Math.max(...crossings.filter((offset) => offset < 0));
  const bottom = Math.min(...crossings.filter((offset) => offset > 0));
  const isInGap = (end: number): boolean => end > gap.left - tolerance && end < gap.right + tolerance;
  const rows = context.filter((other) => {
    if (!isInGap(other.left) && !isInGap(other.right)) return false;
    const offset = getRowOffset(other);
    return offset > top && offset < bottom && getWidth(other) > MIN_COLUMN_WIDTH * other.bodyHeight;
  });
  const leftEndCount = rows.filter((other) => isInGap(other.left)).length;
  const rightEndCount = rows.length - leftEndCount;
  return (
    Math.max(leftEndCount, rightEndCount) >= MIN_EDGE_LINE_COUNT || Math.min(leftEndCount, rightEndCount) > 0
  );
}

function* splitAtGutters(lines: readonly TextLine[]): Steps<TextLine[]> {
  const parts: TextLine[] = [];
  for (const line of lines) {
    const context = listNearbyLines(lines, line, CONTEXT_DISTANCE);
    let remainder = line;
    for (
      let gutter = findCrossedGutter(line, context);
      gutter;
      gutter = findCrossedGutter(remainder, context)
    ) {
      parts.push(sliceLine(remainder, { left: remainder.left, right: gutter.left }));
      remainder = sliceLine(remainder, { left: gutter.right, right: remainder.right });
    }
    parts.push(remainder);
    yield;
  }
  return parts;
}

function sliceLine({ knots }: TextLine, { left, right }: Span): TextLine {
  const innerKnots = knots.filter((knot) => knot.x > left && knot.x < right);
  return createTextLine([interpolateKnot(knots, left), ...innerKnots, interpolateKnot(knots, right)]);
}

/** Returns the leftmost gap under `line` that has column edges on both sides, above and below. */
function findCrossedGutter(line: TextLine, context: readonly TextLine[]): Span | null {
  const { bodyHeight } = line;
  const isInside = (x: number): boolean => x > line.left + 2 * bodyHeight && x < line.right - 2 * bodyHeight;
  const isColumnLine = (other: TextLine): boolean => getWidth(other) > MIN_COLUMN_WIDTH * bodyHeight;
  const leftLines = context.filter((other) => isInside(other.right) && isColumnLine(other));
  const rightLines = context.filter((other) => isInside(other.left) && isColumnLine(other));
  const findEdge = (candidates: TextLine[], side: 'left' | 'right', minX: number): number | undefined =>
    candidates
      .map((candidate) => candidate[side])
      .sort((a, b) => a - b)
      .find(
        (x) =>
          x > minX &&
          isEdgeThrough(
            line,
            candidates.filter((other) => Math.abs(other[side] - x) < EDGE_TOLERANCE * bodyHeight),
          ),
      );
  const left = findEdge(leftLines, 'right', -Infinity);
  const right = left === undefined ? undefined : findEdge(rightLines, 'left', left);
  if (left === undefined || right === undefined || right - left > MAX_SPACE_WIDTH * bodyHeight) return null;
  return { left, right };
}

/** Whether `edgeLines` continue on both sides of `line`, as they do not around a headline. */
function isEdgeThrough(line: TextLine, edgeLines: readonly TextLine[]): boolean {
  if (edgeLines.length < MIN_EDGE_LINE_COUNT) return false;
  const offsets = edgeLines.map((other) => getDistanceBelow(line, other) / other.bodyHeight);
  const above = -Math.max(...offsets.filter((offset) => offset < 0));
  const below = Math.min(...offsets.filter((offset) => offset > 0));
  const isSameSize = edgeLines.some((other) => getRatio(other.bodyHeight, line.bodyHeight) < 1.2);
  return (
    isSameSize &&
    Math.min(above, below) < ADJACENT_ROW_DISTANCE &&
    Math.max(above, below) < 2.5 * ADJACENT_ROW_DISTANCE
  );
}
