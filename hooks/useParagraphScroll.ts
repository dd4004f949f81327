import { useEffect, useRef, type RefObject } from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollViewInstance,
} from 'react-native';
import useLatestCallback from 'use-latest-callback';

import {
  findFollowOffset,
  findReadingParagraph,
  getAnchorOffset,
  getParagraphTop,
  type ScrollGeometry,
} from '@/domain/reader/scrollGeometry';

import type { RunCommand } from './useReader';
import { useReducedMotion } from './useReducedMotion';
import { useIsScreenReaderEnabled } from './useScreenReader';

interface ParagraphScroll {
  scrollViewRef: RefObject<ScrollViewInstance | null>;
  handleViewportLayout: (event: LayoutChangeEvent) => void;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  setParagraphHeight: (paragraphIndex: number, height: number) => void;
}

/**
 * Keeps the top of the current paragraph in view when heights change (opening, a layer, text size, rotation),
 * and moves the position when the user scrolls that paragraph away. Following `spokenIndex` scrolls the page
 * and leaves the position where it is.
 */
export function useParagraphScroll(
  paragraphIndex: number,
  focusRequestCount: number,
  runCommand: RunCommand,
  spokenIndex: number | undefined,
): ParagraphScroll {
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const geometryRef = useRef<ScrollGeometry>({ paragraphHeights: [], scrollOffset: 0, viewportHeight: 0 });
  const anchorFrameRef = useRef<number>(undefined);
  const isMotionReduced = useReducedMotion();
  const lastSpokenIndexRef = useRef<number>(undefined);
  const followOffsetRef = useRef<number>(undefined);

  useEffect(() => {
    const previousIndex = lastSpokenIndexRef.current;
    lastSpokenIndexRef.current = spokenIndex;
    if (spokenIndex === undefined || previousIndex === undefined || spokenIndex === previousIndex) return;
    const offset = findFollowOffset(geometryRef.current, spokenIndex, previousIndex);
    if (offset === undefined) return;
    followOffsetRef.current = offset;
    scrollViewRef.current?.scrollTo({ y: offset, animated: !isMotionReduced });
  }, [spokenIndex, isMotionReduced]);

  const scrollToParagraph = useLatestCallback((viewportOffset: number) => {
    anchorFrameRef.current = undefined;
    const geometry = geometryRef.current;
    const scrollOffset = getAnchorOffset(geometry, paragraphIndex, viewportOffset);
    if (Math.abs(scrollOffset - geometry.scrollOffset) < 1) return;
    geometry.scrollOffset = scrollOffset;
    scrollViewRef.current?.scrollTo({ y: scrollOffset, animated: false });
  });

  /** Notes where the paragraph is now, and returns it there once this frame's layout events have all arrived. */
  const anchorParagraph = useLatestCallback(() => {
    if (anchorFrameRef.current !== undefined) return;
    const geometry = geometryRef.current;
    const viewportOffset = getParagraphTop(geometry, paragraphIndex) - geometry.scrollOffset;
    const isTopVisible = viewportOffset > 0 && viewportOffset < geometry.viewportHeight;
    anchorFrameRef.current = requestAnimationFrame(() =>
      scrollToParagraph(isTopVisible ? viewportOffset : 0),
    );
  });

  useEffect(() => anchorParagraph(), [focusRequestCount, anchorParagraph]);

  const setParagraphHeight = useLatestCallback((index: number, height: number) => {
    // A screen that is covered by another can report a height of 0.
    if (height === 0 || geometryRef.current.paragraphHeights[index] === height) return;
    anchorParagraph();
    geometryRef.current.paragraphHeights[index] = height;
  });

  return {
    scrollViewRef,
    setParagraphHeight,
    handleViewportLayout(event) {
      geometryRef.current.viewportHeight =
        event.nativeEvent.layout.height || geometryRef.current.viewportHeight;
    },
    handleScroll(event) {
      const previousOffset = geometryRef.current.scrollOffset;
      const offset = event.nativeEvent.contentOffset.y;
      geometryRef.current.scrollOffset = offset;
      // A scroll that follows speech only ever approaches its target, so one that recedes is the user's.
      const target = followOffsetRef.current;
      if (target !== undefined && Math.abs(offset - target) <= Math.abs(previousOffset - target)) return;
      followOffsetRef.current = undefined;
      // A screen reader's position is its cursor, not the scroll offset.
      if (isScreenReaderEnabled || anchorFrameRef.current !== undefined) return;
      const readingIndex = findReadingParagraph(geometryRef.current, paragraphIndex);
      if (readingIndex !== paragraphIndex)
        runCommand({ type: 'observeParagraph', paragraphIndex: readingIndex });
    },
  };
}
