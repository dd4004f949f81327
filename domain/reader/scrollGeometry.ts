/** The part of a paragraph that must be on screen for it to count as visible, in points. */
const MIN_VISIBLE_HEIGHT = 24;

export interface ScrollGeometry {
  /** The height of each paragraph, margins included. A paragraph that has not been laid out has none. */
  paragraphHeights: (number | undefined)[];
  scrollOffset: number;
  viewportHeight: number;
}

export function getParagraphTop(geometry: ScrollGeometry, paragraphIndex: number): number {
  let top = 0;
  for (const height of geometry.paragraphHeights.slice(0, paragraphIndex)) top += height ?? 0;
  return top;
}

/** The start of the current paragraph that stays in view when heights change, in points: a layer's tag and a line. */
const MIN_ANCHORED_HEIGHT = 96;

/** Returns the offset that puts a paragraph `viewportOffset` below the top, or higher if its start would not fit there. */
export function getAnchorOffset(
  geometry: ScrollGeometry,
  paragraphIndex: number,
  viewportOffset: number,
): number {
  const maxViewportOffset = Math.max(0, geometry.viewportHeight - MIN_ANCHORED_HEIGHT);
  return Math.max(0, getParagraphTop(geometry, paragraphIndex) - Math.min(viewportOffset, maxViewportOffset));
}

/** The part of the previous paragraph that stays in view above a spoken one, in points. */
const FOLLOW_MARGIN = 48;

/**
 * Returns the offset that brings the spoken paragraph into view. Returns undefined if it is in view already, or
 * if the user has scrolled away from `previousIndex`, the paragraph that was spoken before.
 */
export function findFollowOffset(
  geometry: ScrollGeometry,
  spokenIndex: number,
  previousIndex: number,
): number | undefined {
  if (findReadingParagraph(geometry, previousIndex) !== previousIndex) return undefined;
  const top = getParagraphTop(geometry, spokenIndex);
  const bottom = getParagraphTop(geometry, spokenIndex + 1);
  const isInView = top >= geometry.scrollOffset && bottom <= geometry.scrollOffset + geometry.viewportHeight;
  return isInView ? undefined : Math.max(0, top - FOLLOW_MARGIN);
}

/** Returns `currentIndex` while that paragraph is visible, and otherwise the first visible paragraph. */
export function findReadingParagraph(geometry: ScrollGeometry, currentIndex: number): number {
  const visibleTop = geometry.scrollOffset + MIN_VISIBLE_HEIGHT;
  const visibleBottom = geometry.scrollOffset + geometry.viewportHeight;
  const visibleIndexes: number[] = [];
  let top = 0;
  for (const [index, height = 0] of geometry.paragraphHeights.entries()) {
    if (top + height > visibleTop && top < visibleBottom) visibleIndexes.push(index);
    top += height;
  }
  return visibleIndexes.includes(currentIndex) ? currentIndex : (visibleIndexes[0] ?? currentIndex);
}
