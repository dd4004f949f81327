import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import type { ReactElement } from 'react';

import { useTheme } from '@/context/ThemeContext';
import type { ColorPalette } from '@/theme/colors';
import { SIZE } from '@/theme/layout';

export type IconName = IoniconsIconName;

/** Icons that point along the reading direction. */
const DIRECTIONAL_ICON_PATTERN = /back|forward|list|paper-plane|undo/;
const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

/** With large text an icon grows as far as a round button of the minimum size holds it. */
const LARGE_TEXT_SCALE = 4 / 3;

interface IconProps {
  name: IconName;
  color?: keyof ColorPalette;
  size?: number;
}

/** A decorative icon, hidden from screen readers and mirrored in a right-to-left layout where it has a direction. */
export function Icon({ name, color = 'accent', size = SIZE.icon }: IconProps): ReactElement {
  const { colors, direction, isLargeText } = useTheme();
  const isMirrored = direction === 'rtl' && DIRECTIONAL_ICON_PATTERN.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={isLargeText ? size * LARGE_TEXT_SCALE : size}
      color={colors[color]}
      style={isMirrored && MIRRORED_STYLE}
    />
  );
}
