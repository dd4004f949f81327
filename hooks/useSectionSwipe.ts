import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';

import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import type { Direction } from '@/domain/language';
import type { ReaderCommand } from '@/domain/reader/reducer';

import type { RunCommand } from './useReader';

const ACTIVATION_DISTANCE = 24;
const MAX_VERTICAL_OFFSET = 16;
const MIN_SWIPE_DISTANCE = 72;
/** The screen's edges are left to the system's Back gesture. */
const EDGE_WIDTH = 24;

/** The next section lies against the interface's reading direction. */
export function getSwipeCommand(swipeDirection: 'left' | 'right', direction: Direction): ReaderCommand {
  return { type: (swipeDirection === 'left') === (direction === 'ltr') ? 'nextSection' : 'previousSection' };
}

/** A sideways swipe that turns the section when no screen reader is on. */
export function useSectionSwipe(runCommand: RunCommand): PanGesture {
  const { direction } = useTheme();
  const { haptics } = useServices();
  return usePanGesture({
    testID: 'sectionSwipe',
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-MAX_VERTICAL_OFFSET, MAX_VERTICAL_OFFSET],
    hitSlop: { horizontal: -EDGE_WIDTH },
    maxPointers: 1,
    onDeactivate({ canceled, translationX }) {
      if (canceled || Math.abs(translationX) < MIN_SWIPE_DISTANCE) return;

      haptics.playSelection();
      runCommand(getSwipeCommand(translationX < 0 ? 'left' : 'right', direction));
    },
  });
}
