import { mapPointToSource, type PageFrame } from '../detection/pageFrame';
import { getOverlap, getWidth, type Knot, type RecognizedLine } from '../textLine';
import type { PageEdge } from '../types';
import { getBoundingBox, type Region } from './regions';

const PAGE_EDGES: readonly PageEdge[] = ['top', 'bottom', 'left', 'right'];

/** In body heights. A cut that falls in a space leaves a line's end this far from the edge. */
const END_DISTANCE = 0.7;
/** The facing page curves away, so its letters are found less reliably up to the edge. */
const FACING_END_DISTANCE = 2;
const MIN_CUT_LINE_COUNT = 2;
/** In body heights. The two inner margins of an open book are wider than any gutter between columns. */
const MIN_SPINE_WIDTH = 3;
const MAX_FACING_WIDTH_RATIO = 0.7;

function findNearEdges(frame: PageFrame, x: number, y: number, distance: number): PageEdge[] {
  const point = mapPointToSource(frame, x, y);
  const distances = {
    top: point.y,
    bottom: frame.height - point.y,
    left: point.x,
    right: frame.width - point.x,
  };
  return PAGE_EDGES.filter((edge) => distances[edge] < distance);
}

/** Returns the image edges that lie within `distance` body heights beyond one end of `line`. */
function findEdgesAtEnd(
  frame: PageFrame,
  line: RecognizedLine,
  side: 'left' | 'right',
  distance: number,
): PageEdge[] {
  const knot = line.knots.at(side === 'left' ? 0 : -1);
  const offset = (side === 'left' ? -distance : distance) * line.bodyHeight;
  return knot ? findNearEdges(frame, knot.x + offset, knot.y, 0) : [];
}

/** Removes the strip of the facing page that a photo often includes. A whole facing page is kept. */
export function removeFacingPage(regions: readonly Region[], frame: PageFrame): Region[] {
  let kept = [...regions];
  for (const side of ['left', 'right'] as const) {
    const isCut = (region: Region): boolean =>
      region.lines.filter((line) => findEdgesAtEnd(frame, line, side, FACING_END_DISTANCE).length > 0)
        .length >=
      region.lines.length / 3;
    const cutRegions = kept.filter(isCut);
    if (cutRegions.length === 0) continue;
    const strip = getBoundingBox(cutRegions);
    const page = kept.filter((region) => getOverlap(region, strip) < 0);
    const columns = page.filter((region) => region.lines.length > 2);
    if (columns.length === 0) continue;
    const isBeyondSpine = columns.every(
      (region) => -getOverlap(region, strip) > MIN_SPINE_WIDTH * region.bodyHeight,
    );
    if (isBeyondSpine && getWidth(strip) < MAX_FACING_WIDTH_RATIO * getWidth(getBoundingBox(page)))
      kept = page;
  }
  return kept;
}

/** Returns the edges of the source image that cut through line ends, or leave no room for one more line. */
export function findCutOffEdges(regions: readonly Region[], frame: PageFrame): PageEdge[] {
  const edgesAtEnds = regions
    .flatMap((region) => region.lines)
    .flatMap((line) => [
      ...findEdgesAtEnd(frame, line, 'left', END_DISTANCE),
      ...findEdgesAtEnd(frame, line, 'right', END_DISTANCE),
    ]);
  const edgesAtRows = regions.flatMap(({ lines, top, bottom, bodyHeight }) => {
    if (lines.length < 3) return [];
    const pitch = (bottom - top - bodyHeight) / (lines.length - 1);
    const findEdges = (line: RecognizedLine | undefined, offset: number): PageEdge[] => {
      const knot: Knot | undefined = line?.knots[line.knots.length >> 1];
      return knot ? findNearEdges(frame, knot.x, knot.y + offset, bodyHeight / 4) : [];
    };
    return [...findEdges(lines[0], -pitch), ...findEdges(lines.at(-1), pitch)];
  });
  return PAGE_EDGES.filter(
    (edge) =>
      edgesAtRows.includes(edge) ||
      edgesAtEnds.filter((other) => other === edge).length >= MIN_CUT_LINE_COUNT,
  );
}
