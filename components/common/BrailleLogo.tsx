import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/context/ThemeContext';
import { RADIUS, SPACING } from '@/theme/layout';

/** The cell for the letter nun, dots 1-3-4-5, row by row. */
const RAISED_DOTS = [true, true, false, true, true, false];
const DOT_SIZE = 18;
const LOGO_SIZE = 112;

export function BrailleLogo(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.logo}>
      <View style={styles.cell}>
        {RAISED_DOTS.map((isRaised, index) => (
          <View key={index} style={[styles.dot, !isRaised && styles.flatDot]} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  logo: {
    width: LOGO_SIZE,
    height: LOGO_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    backgroundColor: colors.accent,
  },
  // Braille runs left to right in every language.
  cell: {
    width: 2 * DOT_SIZE + SPACING.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
    direction: 'ltr',
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADIUS.full, backgroundColor: colors.onAccent },
  flatDot: { opacity: 0.3, transform: [{ scale: 0.4 }] },
}));
