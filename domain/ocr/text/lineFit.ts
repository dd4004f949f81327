import type { Region } from '../layout/regions';
import { getLineText, getOverlap, getWidth, type RecognizedLine, type Span } from '../textLine';

/** How a line sits in its column. Distances are in body heights of the line. */
export interface LineFit {
  line: RecognizedLine;
  /** From the column's right edge to the start of the line. */
  indent: number;
  /** From the end of the line to the column's left edge. */
  slack: number;
}

const SENTENCE_END = /[.:!?׃—][\s"'״”“)\]]*$/;
const MAX_FULL_LINE_SLACK = 1.5;
const MIN_CENTERING_MARGIN = 1.5;
const CONTEXT_LINE_COUNT = 4;
/** A region with fewer lines takes its edges from the text above and below it. */
const MIN_COLUMN_LINE_COUNT = 4;
const MAX_COLUMN_DISTANCE = 15;

export function isFull(fit: LineFit): boolean {
  return fit.slack < MAX_FULL_LINE_SLACK;
}

export function isCentered({ indent, slack }: LineFit): boolean {
  const tolerance = 1.5 + 0.15 * (indent + slack);
  return Math.min(indent, slack) > MIN_CENTERING_MARGIN && Math.abs(indent - slack) < tolerance;
}

export function endsSentence(line: RecognizedLine): boolean {
  return SENTENCE_END.test(getLineText(line));
}

function getUnion(spans: readonly Span[]): Span {
  return {
    left: Math.min(...spans.map((span) => span.left)),
    right: Math.max(...spans.map((span) => span.right)),
  };
}

/** Returns the span of the columns that start nearest below `region`, or else end nearest above it. */
function findEnclosingSpan(region: Region, regions: readonly Region[]): Span {
  const getDistance = (other: Region): number =>
    Math.max(other.top - region.bottom, region.top - other.bottom);
  const isWider = (other: Region): boolean =>
    other.lines.length >= MIN_COLUMN_LINE_COUNT || getWidth(other) > getWidth(region);
  const nearby = regions.filter(
    (other) =>
      getOverlap(other, region) > 0 &&
      getDistance(other) < MAX_COLUMN_DISTANCE * region.bodyHeight &&
      isWider(other),
  );
  const below = nearby.filter((other) => other.top > region.top);
  const candidates = below.length > 0 ? below : nearby;
  const widest = Math.max(...candidates.map(getWidth));
  const columns = candidates.filter((other) => getWidth(other) > widest / 2);
  const nearestDistance = Math.min(...columns.map(getDistance));
  return getUnion([
    region,
    ...columns.filter((other) => getDistance(other) < nearestDistance + 4 * region.bodyHeight),
  ]);
}

/** Takes the narrower of the column's widths above and below, so that a step in an L-shape is not an indent. */
function findLocalSpan(lines: readonly RecognizedLine[], index: number): Span {
  const windowSize = CONTEXT_LINE_COUNT + 1;
  const getWindow = (start: number): Span => {
    const clampedStart = Math.max(0, Math.min(start, lines.length - windowSize));
    return getUnion(lines.slice(clampedStart, clampedStart + windowSize));
  };
  const above = getWindow(index - CONTEXT_LINE_COUNT);
  const below = getWindow(index);
  const whole = getUnion(lines.slice(Math.max(0, index - 3 * windowSize), index + 3 * windowSize));
  // Several short lines in a row, as in dialogue or verse, are not a step: a step has a straight edge.
  const isStep = (side: 'left' | 'right', edge: number): boolean =>
    lines
      .slice(Math.max(0, index - CONTEXT_LINE_COUNT), index + windowSize)
      .filter((line) => Math.abs(line[side] - edge) < 0.7 * line.bodyHeight).length >= 3;
  const left = Math.max(above.left, below.left);
  const right = Math.min(above.right, below.right);
  return {
    left: isStep('left', left) ? left : whole.left,
    right: isStep('right', right) ? right : whole.right,
  };
}

export function measureLineFits(region: Region, regions: readonly Region[]): LineFit[] {
  const enclosingSpan =
    region.lines.length < MIN_COLUMN_LINE_COUNT ? findEnclosingSpan(region, regions) : null;
  return region.lines.map((line, index) => {
    const { left, right } = enclosingSpan ?? findLocalSpan(region.lines, index);
    return {
      line,
      indent: (right - line.right) / line.bodyHeight,
      slack: (line.left - left) / line.bodyHeight,
    };
  });
}
