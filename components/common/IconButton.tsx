import type { ReactElement } from 'react';

import { createStylesHook } from '@/context/ThemeContext';
import { RADIUS, SIZE } from '@/theme/layout';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Pick<TouchableProps, 'label' | 'onPress' | 'isDisabled'> {
  icon: IconName;
  variant?: 'plain' | 'outlined' | 'filled';
  isLarge?: boolean;
}

export function IconButton({
  icon,
  variant = 'plain',
  isLarge = false,
  ...props
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[styles.button, styles[variant], isLarge && styles.large]}>
      <Icon name={icon} color={variant === 'filled' ? 'onAccent' : 'accent'} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
  large: { width: SIZE.minButtonHeight, height: SIZE.minButtonHeight },
  plain: {},
  outlined: { borderWidth: SIZE.border, borderColor: colors.border, backgroundColor: colors.surface },
  filled: { backgroundColor: colors.accent },
}));
