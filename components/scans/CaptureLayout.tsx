import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createStylesHook, useTheme } from '@/context/ThemeContext';
import { useColumnWidth } from '@/hooks/useColumnWidth';
import { RADIUS, SIZE, SPACING } from '@/theme/layout';

/** The sensor's shape in portrait, so that the viewfinder shows all that the photo will hold. */
const PHOTO_ASPECT_RATIO = 3 / 4;
/** Of the window's height, so that the shutter and the start of the status fit under the viewfinder. */
const HEIGHT_FRACTIONS = { normal: 0.5, largeText: 0.36 };
/** Of the column's width. */
const LANDSCAPE_WIDTH_FRACTION = 0.5;

interface CaptureLayoutProps {
  viewfinder: ReactNode;
  children: ReactNode;
}

/** Puts the controls under the viewfinder, or in landscape beside it. A rotation does not restart the camera. */
export function CaptureLayout({ viewfinder, children }: CaptureLayoutProps): ReactElement {
  const { isLargeText } = useTheme();
  const styles = useStyles();
  const window = useWindowDimensions();
  const columnWidth = useColumnWidth() - 2 * SIZE.screenMargin;
  const isLandscape = window.width > window.height;
  const maxHeight = window.height * HEIGHT_FRACTIONS[isLargeText ? 'largeText' : 'normal'];
  const frameSize = isLandscape
    ? { width: columnWidth * LANDSCAPE_WIDTH_FRACTION, aspectRatio: 1 / PHOTO_ASPECT_RATIO }
    : { width: Math.min(maxHeight * PHOTO_ASPECT_RATIO, columnWidth), aspectRatio: PHOTO_ASPECT_RATIO };
  return (
    <View style={isLandscape ? styles.row : styles.column}>
      <View aria-hidden style={[styles.frame, frameSize]}>
        {viewfinder}
      </View>
      <View style={[styles.controls, isLandscape && styles.sideControls]}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  column: { alignItems: 'center', gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.lg },
  frame: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: SIZE.border,
    borderColor: colors.border,
    backgroundColor: colors.tint,
  },
  controls: { alignSelf: 'stretch', gap: SPACING.sm },
  sideControls: { flex: 1 },
}));
