import type { TextStyle } from 'react-native';

import { useSettings } from '@/context/SettingsContext';
import { useTheme } from '@/context/ThemeContext';
import type { BlockKind } from '@/domain/scans/scan';
import { getFittingFontSize } from '@/domain/text/fontSize';
import { useColumnWidth } from '@/hooks/useColumnWidth';
import { SIZE, SPACING } from '@/theme/layout';
import { HEBREW_TYPEFACES, READING_TYPE } from '@/theme/typography';

/** Returns the style of a scan's text inside a card, in the user's Hebrew typeface and size. */
export function useBlockTextStyle(kind: BlockKind, text: string): TextStyle {
  const { colors, fontScale } = useTheme();
  const { font, heScale } = useSettings().settings;
  const lineWidth = useColumnWidth() - 2 * (SIZE.screenMargin + SPACING.md);
  const type = kind === 'heading1' ? READING_TYPE.hebrewText : READING_TYPE.hebrewCommentary;
  const fontSize = getFittingFontSize({
    text,
    script: 'hebrew',
    baseSize: type.fontSize,
    scale: fontScale * heScale,
    lineWidth,
  });
  return {
    color: colors.text,
    fontFamily: HEBREW_TYPEFACES[font][kind === 'paragraph' ? 'regular' : 'bold'],
    fontSize,
    lineHeight: (fontSize * type.lineHeight) / type.fontSize,
    writingDirection: 'rtl',
  };
}
