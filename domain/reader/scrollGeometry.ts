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
