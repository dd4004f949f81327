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
  sliceLine,
  type Span,
  type TextLine,
} from '../textLine';
import { listNearbyLines } from './neighbors';

const MAX_SPACE_WIDTH = 4;
const MAX_ROW_OFFSET = 0.55;
const MAX_SIZE_RATIO = 1.7;
const CONTEXT_DISTANCE = 16;
const SAME_SIZE_RATIO = 1.2;
const HEADLINE_SIZE_RATIO = 1.3;
const MAX_HEADLINE_SPACE = 1.5;
const MAX_INDENT = 4;
const MAX_RIVER_LINE_COUNT = 5;
const ADJACENT_ROW_DISTANCE = 3.2;
const EDGE_TOLERANCE = 0.6;
const MIN_COLUMN_WIDTH = 5;
/** This many aligned line ends make a column edge. */
const MIN_EDGE_LINE_COUNT = 3;

export function* repairLines(lines: readonly TextLine[]): Steps<TextLine[]> {
  return yield* joinFragments(yield* splitAtGutters(yield* removeDuplicates(lines)));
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
  return isGutter(line, next, context) ? undefined : next;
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

/** Whether the gap between `left` and `right` separates columns, not words. */
function isGutter(left: TextLine, right: TextLine, context: readonly TextLine[]): boolean {
  const { bodyHeight } = left;
  const x = (left.right + right.left) / 2;
  const { y } = interpolateKnot(left.knots, x);
  const rows = context
    .filter((line) => line !== right)
    .map((line) => ({ line, offset: (interpolateKnot(line.knots, x).y - y) / bodyHeight }));
  const gap = {
    left: left.right - EDGE_TOLERANCE * bodyHeight,
    right: right.left + EDGE_TOLERANCE * bodyHeight,
  };
  const isInGap = (end: number): boolean => end > gap.left && end < gap.right;

  // The white channel through the gap ends at the nearest lines that cross it.
  const crossings = rows.filter(({ line }) => line.left <= gap.left && line.right >= gap.right);
  const top = Math.max(...crossings.map(({ offset }) => (offset < 0 ? offset : -Infinity)));
  const bottom = Math.min(...crossings.map(({ offset }) => (offset > 0 ? offset : Infinity)));
  const channel = rows.filter(
    ({ line, offset }) =>
      offset > top && offset < bottom && getWidth(line) > MIN_COLUMN_WIDTH * line.bodyHeight,
  );
  // A space in a headline can lie over the gutter of smaller type.
  const isNarrow = right.left - left.right < MAX_HEADLINE_SPACE * bodyHeight;
  const isLike = (line: TextLine, fragment: TextLine): boolean =>
    !isNarrow || fragment.bodyHeight < HEADLINE_SIZE_RATIO * line.bodyHeight;
  const rightSide = channel.filter(({ line }) => isInGap(line.left) && isLike(line, right));
  const leftSide = channel.filter(({ line }) => isInGap(line.right) && isLike(line, left));
  const edgeLineCount = Math.max(leftSide.length, rightSide.length);
  if (edgeLineCount > MAX_RIVER_LINE_COUNT) return true;

  // A river of spaces in justified text ends at a line of the same paragraph, which starts at the same edge.
  const offsets = [0, ...[...leftSide, ...rightSide].map(({ offset }) => offset)];
  const isRiver = crossings.some(
    ({ line, offset }) =>
      offset > Math.min(...offsets) - ADJACENT_ROW_DISTANCE &&
      offset < Math.max(...offsets) + ADJACENT_ROW_DISTANCE &&
      line.right > right.right - MAX_INDENT * bodyHeight &&
      getRatio(line.bodyHeight, bodyHeight) < SAME_SIZE_RATIO,
  );
  return (
    !isRiver && (edgeLineCount >= MIN_EDGE_LINE_COUNT || Math.min(leftSide.length, rightSide.length) > 0)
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
  const isSameSize = edgeLines.some((other) => getRatio(other.bodyHeight, line.bodyHeight) < SAME_SIZE_RATIO);
  return (
    isSameSize &&
    Math.min(above, below) < ADJACENT_ROW_DISTANCE &&
    Math.max(above, below) < 2.5 * ADJACENT_ROW_DISTANCE
  );
}
