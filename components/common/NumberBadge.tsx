import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/context/ThemeContext';
import { RADIUS, SIZE, SPACING } from '@/theme/layout';
import { getInterfaceScale } from '@/theme/theme';
import { INTERFACE_TYPE } from '@/theme/typography';

import { AppText } from './AppText';

const MIN_BADGE_SIZE = 32;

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

const useStyles = createStylesHook((theme) => {
  const { colors, needsOutlines } = theme;
  const size = Math.max(
    MIN_BADGE_SIZE,
    INTERFACE_TYPE.label.lineHeight * getInterfaceScale(theme, 'label') + SPACING.xxs,
  );
  return {
    badge: {
      minWidth: size,
      minHeight: size,
      justifyContent: 'center',
      paddingHorizontal: SPACING.xxs,
      borderRadius: RADIUS.full,
      borderWidth: needsOutlines ? SIZE.border : 0,
      borderColor: colors.accent,
      backgroundColor: colors.tint,
    },
  };
});
