import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { isolateForeignTitles } from '@/domain/text/bidi';
import { containsHebrew } from '@/domain/text/runs';
import { useAccessibleLabel } from '@/hooks/useAccessibleLabel';
import type { ColorPalette } from '@/theme/colors';
import { getInterfaceScale, type Theme } from '@/theme/theme';
import { HEBREW_TYPEFACES, INTERFACE_TYPE, LATIN_TYPEFACE, type TextVariant } from '@/theme/typography';

interface AppTextProps extends TextProps {
  children: string;
  variant?: TextVariant;
  color?: keyof ColorPalette;
  isCentered?: boolean;
}

/** Returns the interface type for `text`, in the face for its script and at the system's text size. */
export function getInterfaceTextStyle(theme: Theme, variant: TextVariant, text: string): TextStyle {
  const { fontSize, lineHeight, weight } = INTERFACE_TYPE[variant];
  const scale = getInterfaceScale(theme, variant);
  const typeface = theme.direction === 'rtl' || containsHebrew(text) ? HEBREW_TYPEFACES.sans : LATIN_TYPEFACE;
  return { fontFamily: typeface[weight], fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

export function AppText({
  children,
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...props
}: AppTextProps): ReactElement {
  const theme = useTheme();
  const label = useAccessibleLabel()(children);
  const visibleText = isolateForeignTitles(children, theme.direction);
  const layoutStyle: TextStyle = {
    color: theme.colors[color],
    textAlign: isCentered ? 'center' : 'start',
    writingDirection: theme.direction,
  };
  return (
    <Text
      // On iOS, updating a mounted Text posts a layout notification that disturbs VoiceOver; replacing it does not.
      key={`${color}:${children}`}
      aria-label={label === visibleText ? undefined : label}
      {...props}
      allowFontScaling={false}
      style={[getInterfaceTextStyle(theme, variant, children), layoutStyle, style]}
    >
      {visibleText}
    </Text>
  );
}
