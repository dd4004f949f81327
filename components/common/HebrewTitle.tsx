import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { useLocalization } from '@/context/LanguageContext';
import { createStylesHook, useTheme } from '@/context/ThemeContext';
import { restoreGershayim } from '@/domain/hebrew/gershayim';
import { HEBREW_TYPEFACES } from '@/theme/typography';

/** A longer title would crowd the English one that it accompanies. */
const MAX_TITLE_LENGTH = 12;

interface HebrewTitleProps {
  title: string;
  /** The title that this one accompanies. A name that the user gave is the same in both languages. */
  besideTitle: string;
  size: 'row' | 'screen';
}

/** The Hebrew name shown as decoration beside an English title, where there is room for it. */
export function HebrewTitle({ title, besideTitle, size }: HebrewTitleProps): ReactElement | null {
  const { language } = useLocalization();
  const { isLargeText } = useTheme();
  const styles = useStyles();
  if (language === 'he' || isLargeText || title === besideTitle || title.length > MAX_TITLE_LENGTH)
    return null;
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.title, styles[size]]}>
      {restoreGershayim(title)}
    </Text>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  title: { fontFamily: HEBREW_TYPEFACES.ezra.regular, color: colors.mutedText, maxWidth: '40%' },
  row: { fontSize: 18, lineHeight: 26 },
  screen: { fontSize: 28, lineHeight: 40 },
}));
