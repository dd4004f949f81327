import type { Steps } from '../steps';
import { createTextLine, type Knot, type TextLine } from '../textLine';
import { POINT, type Detection } from './pageModel';

/** Points lie on a grid of this many pixels. */
const GRID_SIZE = 2;
const MAX_COLUMN_GAP = 2 * GRID_SIZE;
/** Lets a track follow a steep curve. */
const MIN_ROW_RADIUS = 2;
const MIN_POINT_CONFIDENCE = 0.42;
/** Curves with a lower mean are show-through, or the grain of a table. */
const MIN_MEAN_CONFIDENCE = 0.65;
/** In body heights. */
const KNOT_SPACING = 2;
const MIN_LINE_WIDTH = 0.25;
const POINTS_PER_STEP = 2000;
/** Bounds the work on an image that is all texture. A Talmud page has about 400 lines. */
const MAX_LINE_COUNT = 1000;

interface Track {
  lastX: number;
  /** The offsets of its points. */
  offsets: number[];
  confidenceSum: number;
}

/** Links `points` into curves, in pixels of the rotated source image, from its centre. */
export function* traceLines(points: Float32Array, { view, width, height }: Detection): Steps<TextLine[]> {
  const tracks = (yield* linkPoints(points))
    .filter(
      (track) =>
        track.confidenceSum >= MIN_MEAN_CONFIDENCE * track.offsets.length && track.offsets.length > 1,
    )
    .sort((a, b) => b.offsets.length - a.offsets.length)
    .slice(0, MAX_LINE_COUNT);
  const lines: TextLine[] = [];
  for (const track of tracks) {
    const line = createTextLine(
      fitKnots(points, track.offsets).map(({ x, y, bodyHeight }) => ({
        x: (x - width / 2) / view.scale,
        y: (y - height / 2) / view.scale,
        bodyHeight: bodyHeight / view.scale,
      })),
    );
    if (line.right - line.left >= MIN_LINE_WIDTH * line.bodyHeight) lines.push(line);
    yield;
  }
  return lines;
}

function* linkPoints(points: Float32Array): Steps<Track[]> {
  const tracks: Track[] = [];
  // The track that passed each grid row most recently.
  const tracksByRow = new Map<number, Track>();
  for (let offset = 0; offset < points.length; offset += POINT.length) {
    if (offset % (POINTS_PER_STEP * POINT.length) === 0) yield;
    const confidence = points[offset + POINT.confidence] ?? 0;
    if (confidence < MIN_POINT_CONFIDENCE) continue;
    const x = points[offset + POINT.x] ?? 0;
    const row = Math.floor((points[offset + POINT.y] ?? 0) / GRID_SIZE);
    const rowRadius = Math.max(
      MIN_ROW_RADIUS,
      Math.round((0.3 * (points[offset + POINT.bodyHeight] ?? 0)) / GRID_SIZE),
    );
    let track = findOpenTrack(tracksByRow, x, row, rowRadius);
    if (!track) {
      track = { lastX: x, offsets: [], confidenceSum: 0 };
      tracks.push(track);
    }
    track.lastX = x;
    track.offsets.push(offset);
    track.confidenceSum += confidence;
    tracksByRow.set(row, track);
  }
  return tracks;
}

/** Returns the nearest track that ends just left of `x`, and removes it from `tracksByRow`. */
function findOpenTrack(
  tracksByRow: Map<number, Track>,
  x: number,
  row: number,
  rowRadius: number,
): Track | null {
  for (let step = 0; step <= 2 * rowRadius; step += 1) {
    const candidateRow = step % 2 === 0 ? row + step / 2 : row - (step + 1) / 2;
    const track = tracksByRow.get(candidateRow);
    if (!track || track.lastX === x || x - track.lastX > MAX_COLUMN_GAP) continue;
    if (candidateRow !== row) tracksByRow.delete(candidateRow);
    return track;
  }
  return null;
}

function averagePoints(points: Float32Array, offsets: readonly number[]): Knot {
  let x = 0;
  let y = 0;
  let bodyHeight = 0;
  for (const offset of offsets) {
    x += points[offset + POINT.x] ?? 0;
    y += points[offset + POINT.wordY] ?? 0;
    bodyHeight += points[offset + POINT.bodyHeight] ?? 0;
  }
  return { x: x / offsets.length, y: y / offsets.length, bodyHeight: bodyHeight / offsets.length };
}

/** Averages a track in runs of `KNOT_SPACING`, and adds a knot at each end. */
function fitKnots(points: Float32Array, offsets: readonly number[]): Knot[] {
  const { bodyHeight } = averagePoints(points, offsets);
  const runCount = Math.max(1, Math.round((offsets.length * GRID_SIZE) / (KNOT_SPACING * bodyHeight)));
  const runLength = Math.max(1, offsets.length / runCount);
  const knots: Knot[] = [];
  for (let start = 0; Math.round(start) < offsets.length; start += runLength) {
    knots.push(averagePoints(points, offsets.slice(Math.round(start), Math.round(start + runLength))));
  }
  const left = (points[(offsets[0] ?? 0) + POINT.x] ?? 0) - GRID_SIZE / 2;
  const right = (points[(offsets.at(-1) ?? 0) + POINT.x] ?? 0) + GRID_SIZE / 2;
  return [extendCurve(knots.slice(0, 3), left), ...knots, extendCurve(knots.slice(-3).reverse(), right)];
}

/** Continues the curve from the first of `knots` to `x`, with their mean slope. */
function extendCurve(knots: readonly Knot[], x: number): Knot {
  const [nearest] = knots;
  const farthest = knots.at(-1);
  if (!nearest || !farthest) throw new Error('knots is empty');
  const slope = nearest === farthest ? 0 : (farthest.y - nearest.y) / (farthest.x - nearest.x);
  return { x, y: nearest.y + slope * (x - nearest.x), bodyHeight: nearest.bodyHeight };
}
