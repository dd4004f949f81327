import type { Steps } from '../steps';
import { getDistanceBelow, getOverlap, type TextLine } from '../textLine';

/** In body heights. Double spacing is about 4.5. */
const MAX_DISTANCE = 5.5;
/** How far the middle of a curved line can be from the row of its neighbour's, in body heights. */
const CURVE_ALLOWANCE = 3;

export interface Neighbor<Line> {
  line: Line;
  distance: number;
}

/** The lines that face a line directly, nearest first. */
export interface Neighbors<Line> {
  above: Neighbor<Line>[];
  below: Neighbor<Line>[];
}

export type NeighborMap<Line> = ReadonlyMap<Line, Neighbors<Line>>;

/** Returns the other lines whose middle is within `distance` body heights above or below that of `line`. */
export function listNearbyLines<Line extends TextLine>(
  lines: readonly Line[],
  line: TextLine,
  distance: number,
): Line[] {
  const top = line.y - distance * line.bodyHeight;
  const bottom = line.y + distance * line.bodyHeight;
  return lines.filter((other) => other.y > top && other.y < bottom && other !== line);
}

export function* findNeighbors<Line extends TextLine>(lines: readonly Line[]): Steps<NeighborMap<Line>> {
  const neighbors = new Map<Line, Neighbors<Line>>();
  for (const line of lines) {
    const candidates = listNearbyLines(lines, line, MAX_DISTANCE + CURVE_ALLOWANCE)
      .filter((other) => getOverlap(line, other) > 0)
      .map((other) => ({ line: other, distance: getDistanceBelow(line, other) }));
    const above = candidates.map((candidate) => ({ line: candidate.line, distance: -candidate.distance }));
    neighbors.set(line, { above: selectFacing(line, above), below: selectFacing(line, candidates) });
    yield;
  }
  return neighbors;
}

/** Keeps the `candidates` that are in the first row from `line`. */
function selectFacing<Line extends TextLine>(line: Line, candidates: Neighbor<Line>[]): Neighbor<Line>[] {
  const sorted = candidates
    .filter(({ distance }) => distance > 0.5 * line.bodyHeight && distance < MAX_DISTANCE * line.bodyHeight)
    .sort((a, b) => a.distance - b.distance);
  return sorted.filter(
    (candidate, index) =>
      !sorted.slice(0, index).some((nearer) => getOverlap(nearer.line, candidate.line) > 0),
  );
}
