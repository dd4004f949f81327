import { getMedian, getWeightedQuantile } from '../statistics';
import type { Steps } from '../steps';
import { createTextLine, getWidth, type Point, type TextLine } from '../textLine';
import type { RecognizedPage } from '../types';

/** Coordinates around the centre of the image in which lines are level and column edges are vertical. */
export interface PageFrame {
  /** Of the source image. */
  width: number;
  height: number;
  /** The clockwise rotation, in radians, that makes the source image upright and its lines level. */
  rotation: number;
  /** After levelling, a column edge that crosses y = 0 at x has the slope dx/dy = shear + convergence * x. */
  shear: number;
  convergence: number;
}

/** In body heights. */
const MIN_EDGE_LINE_WIDTH = 10;
const EDGE_SAMPLE_DISTANCE = { min: 5, max: 14 };
const MAX_EDGE_SLOPE = 0.3;
const MIN_EDGE_SAMPLE_COUNT = 12;
/** Each round of the fit ignores the samples that miss the previous round's slope by more than this. */
const SLOPE_TOLERANCES = [0.15, 0.08, 0.05, 0.04];

interface EdgeSample {
  x: number;
  slope: number;
}

/** Maps `line` to `frame` from the source image rotated by `viewRotation`. */
export function mapLineToFrame(line: TextLine, frame: PageFrame, viewRotation: number): TextLine {
  const cosine = Math.cos(frame.rotation - viewRotation);
  const sine = Math.sin(frame.rotation - viewRotation);
  const knots = line.knots.map((knot) => {
    const x = knot.x * cosine - knot.y * sine;
    const y = knot.x * sine + knot.y * cosine;
    return { x: (x - frame.shear * y) / (1 + frame.convergence * y), y, bodyHeight: knot.bodyHeight };
  });
  return createTextLine(knots);
}

/** Maps a point of `frame` to pixels of the source image. */
export function mapPointToSource(frame: PageFrame, x: number, y: number): Point {
  const cosine = Math.cos(frame.rotation);
  const sine = Math.sin(frame.rotation);
  const levelX = x + (frame.shear + frame.convergence * x) * y;
  return {
    x: frame.width / 2 + levelX * cosine + y * sine,
    y: frame.height / 2 - levelX * sine + y * cosine,
  };
}

export function getQuarterTurns(frame: PageFrame): RecognizedPage['quarterTurns'] {
  return ([0, 1, 2, 3] as const).at(Math.round(frame.rotation / (Math.PI / 2)) % 4) ?? 0;
}

function getAngle({ knots, left, right }: TextLine): number {
  return Math.atan2((knots.at(-1)?.y ?? 0) - (knots[0]?.y ?? 0), right - left);
}

/** Returns the prevailing clockwise angle of `lines`, in radians. */
export function measureSkew(lines: readonly TextLine[]): number {
  return lines.length > 0 ? getWeightedQuantile(lines, getAngle, getWidth, 0.5) : 0;
}

/** Fits skew and perspective to `lines`, which are in the source image rotated by `viewRotation`. */
export function* fitPageFrame(
  lines: readonly TextLine[],
  { width, height }: { width: number; height: number },
  viewRotation: number,
): Steps<PageFrame> {
  const level = { width, height, rotation: viewRotation - measureSkew(lines), shear: 0, convergence: 0 };
  const longLines: TextLine[] = [];
  for (const line of lines) {
    if (getWidth(line) > MIN_EDGE_LINE_WIDTH * line.bodyHeight)
      longLines.push(mapLineToFrame(line, level, viewRotation));
    yield;
  }
  const samples = [...(yield* sampleEdges(longLines, 0)), ...(yield* sampleEdges(longLines, -1))];
  if (samples.length < MIN_EDGE_SAMPLE_COUNT) return level;
  return { ...level, ...fitEdgeSlopes(samples, Math.max(width, height)) };
}

/** Returns the slopes between the ends, at `knotIndex`, of lines that are a few rows apart. */
function* sampleEdges(lines: readonly TextLine[], knotIndex: 0 | -1): Steps<EdgeSample[]> {
  const ends = lines.flatMap((line) => line.knots.at(knotIndex) ?? []).sort((a, b) => a.y - b.y);
  const samples: EdgeSample[] = [];
  for (const [index, upper] of ends.entries()) {
    for (let lowerIndex = index + 1; lowerIndex < ends.length; lowerIndex += 1) {
      const lower = ends[lowerIndex];
      if (!lower || lower.y - upper.y > EDGE_SAMPLE_DISTANCE.max * upper.bodyHeight) break;
      if (lower.y - upper.y < EDGE_SAMPLE_DISTANCE.min * upper.bodyHeight) continue;
      const slope = (lower.x - upper.x) / (lower.y - upper.y);
      if (Math.abs(slope) < MAX_EDGE_SLOPE) samples.push({ x: upper.x - slope * upper.y, slope });
    }
    yield;
  }
  return samples;
}

/** A trimmed least-squares fit. Indents and short lines are the outliers. */
function fitEdgeSlopes(
  samples: readonly EdgeSample[],
  longerSide: number,
): { shear: number; convergence: number } {
  let shear = getMedian(samples.map((sample) => sample.slope));
  let convergence = 0;
  for (const tolerance of SLOPE_TOLERANCES) {
    let [count, sumX, sumSlope, sumSquares, sumProducts] = [0, 0, 0, 0, 0];
    for (const { x, slope } of samples) {
      if (Math.abs(slope - shear - convergence * x) > tolerance) continue;
      count += 1;
      sumX += x;
      sumSlope += slope;
      sumSquares += x * x;
      sumProducts += x * slope;
    }
    if (count < MIN_EDGE_SAMPLE_COUNT) return { shear: 0, convergence: 0 };
    // The ridge term keeps the convergence near 0 when only one edge of the page is straight.
    const ridge = count * (0.04 * longerSide) ** 2;
    const fitted = (sumProducts - (sumX * sumSlope) / count) / (sumSquares - (sumX * sumX) / count + ridge);
    // The limit keeps the vanishing point outside the image.
    convergence = Math.max(-1 / longerSide, Math.min(1 / longerSide, fitted));
    shear = (sumSlope - convergence * sumX) / count;
  }
  return { shear, convergence };
}
