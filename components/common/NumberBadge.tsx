import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/context/ThemeContext';
import { RADIUS, SIZE, SPACING } from '@/theme/layout';

import { AppText } from './AppText';

const BADGE_SIZE = 32;

export function NumberBadge({ number }: { number: number }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.badge}>
      <AppText variant="label" color="accent" isCentered>
        {String(number)}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, needsOutlines }) => ({
  badge: {
    minHeight: BADGE_SIZE,
    aspectRatio: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xxs,
    borderRadius: RADIUS.full,
    borderWidth: needsOutlines ? SIZE.border : 0,
    borderColor: colors.accent,
    backgroundColor: colors.tint,
  },
}));
