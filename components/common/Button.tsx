import type { ReactElement } from 'react';

import { createStylesHook, useTheme } from '@/context/ThemeContext';
import { RADIUS, SIZE, SPACING } from '@/theme/layout';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ButtonProps extends Pick<TouchableProps, 'label' | 'onPress' | 'isDisabled' | 'style'> {
  variant?: 'filled' | 'outlined';
  icon?: IconName;
}

export function Button({ variant = 'filled', icon, style, ...props }: ButtonProps): ReactElement {
  const { isLargeText } = useTheme();
  const styles = useStyles();
  const color = variant === 'filled' ? 'onAccent' : 'accent';
  return (
    <Touchable {...props} style={[styles.button, styles[variant], style]}>
      {icon && !isLargeText && <Icon name={icon} color={color} size={20} />}
      <AppText variant="rowTitle" color={color} isCentered style={styles.label}>
        {props.label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    minHeight: SIZE.minButtonHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
    borderWidth: SIZE.border,
    borderColor: colors.accent,
  },
  filled: { backgroundColor: colors.accent },
  outlined: { backgroundColor: colors.surface },
  label: { flexShrink: 1 },
}));
