import { getRatio } from '../statistics';
import type { Steps } from '../steps';
import { getTypicalBodyHeight, getWidth, type RecognizedLine, type Span, type TextLine } from '../textLine';
import { findNeighbors, type Neighbor, type NeighborMap } from './neighbors';

export interface Box extends Span {
  top: number;
  bottom: number;
}

/** Consecutive lines of one type size at a regular pitch. Its width can change, as in a Talmud commentary. */
export interface Region extends Box {
  lines: RecognizedLine[];
  bodyHeight: number;
}

const MAX_SIZE_RATIO = 1.28;
/** Square and Rashi type of different sizes can alternate within a paragraph. */
const MAX_MIXED_SIZE_RATIO = 1.6;
/** In body heights. */
const MIN_MIXED_LINE_WIDTH = 12;
/** Where a line faces several others, the type size must match this closely to choose among them. */
const MAX_BRANCH_SIZE_RATIO = 1.13;
const MAX_PITCH_RATIO = 1.35;
/** In body heights, for two lines with no third to show their pitch. */
const MAX_UNCONFIRMED_PITCH = 3.3;

export function getBoundingBox(boxes: readonly Box[]): Box {
  return {
    left: Math.min(...boxes.map((box) => box.left)),
    right: Math.max(...boxes.map((box) => box.right)),
    top: Math.min(...boxes.map((box) => box.top)),
    bottom: Math.max(...boxes.map((box) => box.bottom)),
  };
}

export function getLineBox({ left, right, y, bodyHeight }: TextLine): Box {
  return { left, right, top: y - bodyHeight / 2, bottom: y + bodyHeight / 2 };
}

export function createRegion(lines: RecognizedLine[]): Region {
  return { ...getBoundingBox(lines.map(getLineBox)), lines, bodyHeight: getTypicalBodyHeight(lines) };
}

export function* groupRegions(lines: readonly RecognizedLine[]): Steps<Region[]> {
  const neighbors = yield* findNeighbors(lines);
  const successors = new Map<RecognizedLine, RecognizedLine>();
  for (const line of lines) {
    const next = selectContinuation(line, 'below', neighbors);
    if (!next || selectContinuation(next.line, 'above', neighbors)?.line !== line) continue;
    if (isAtRegularPitch(line, next, neighbors)) successors.set(line, next.line);
  }
  const continuations = new Set(successors.values());
  const regions: Region[] = [];
  for (const first of lines.filter((line) => !continuations.has(line))) {
    const members = [first];
    for (let line = successors.get(first); line; line = successors.get(line)) members.push(line);
    regions.push(createRegion(members));
    yield;
  }
  return regions;
}

/** Returns the only line on `side` of `line` that can belong to the same text. */
function selectContinuation(
  line: RecognizedLine,
  side: 'above' | 'below',
  neighbors: NeighborMap<RecognizedLine>,
): Neighbor<RecognizedLine> | undefined {
  const facing = neighbors.get(line)?.[side] ?? [];
  const maxDistance = 1.6 * (facing[0]?.distance ?? 0);
  const row = facing.filter((neighbor) => neighbor.distance < maxDistance);
  // A marginal number beside a full line does not make a second column.
  const widest = Math.max(...row.map((neighbor) => getWidth(neighbor.line)));
  const columns = row.filter((neighbor) => getWidth(neighbor.line) > 0.15 * widest);
  const getMaxRatio = (other: TextLine): number => {
    if (columns.length > 1) return MAX_BRANCH_SIZE_RATIO;
    const isAligned = Math.abs(other.right - line.right) < line.bodyHeight;
    const isLong = Math.min(getWidth(line), getWidth(other)) > MIN_MIXED_LINE_WIDTH * line.bodyHeight;
    return isAligned && isLong ? MAX_MIXED_SIZE_RATIO : MAX_SIZE_RATIO;
  };
  const matches = columns.filter(
    ({ line: other }) => getRatio(other.bodyHeight, line.bodyHeight) < getMaxRatio(other),
  );
  return matches.length === 1 ? matches[0] : undefined;
}

function isAtRegularPitch(
  line: RecognizedLine,
  next: Neighbor<RecognizedLine>,
  neighbors: NeighborMap<RecognizedLine>,
): boolean {
  const pitches = [neighbors.get(line)?.above[0], neighbors.get(next.line)?.below[0]].flatMap(
    (neighbor) => neighbor?.distance ?? [],
  );
  if (pitches.length === 0) return next.distance < MAX_UNCONFIRMED_PITCH * line.bodyHeight;
  return next.distance < MAX_PITCH_RATIO * Math.min(...pitches);
}
