import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ReadingText } from '@/components/reader/ReadingText';
import { useLocalization } from '@/context/LanguageContext';
import { useSettings } from '@/context/SettingsContext';
import { createStylesHook, useTheme } from '@/context/ThemeContext';
import { stripRichTextMarks } from '@/domain/hebrew/marks';
import { getOtherLanguage } from '@/domain/language';
import { getPreferredRichText } from '@/domain/text/richText';
import { useAccessibleLabel } from '@/hooks/useAccessibleLabel';
import { useColumnWidth } from '@/hooks/useColumnWidth';
import { RADIUS, SIZE, SPACING } from '@/theme/layout';

import { SAMPLE_VERSE, SAMPLE_WORD } from './sampleVerse';

const MIN_HEIGHT = 124;
/** The width that the sample verse needs at 1×. */
const VERSE_WIDTH = 240;

/** A text and its translation as the Reader shows them. The sample shortens as it grows, so the controls stay put. */
export function TextPreview(): ReactElement {
  const { t } = useLocalization();
  const { settings } = useSettings();
  const { fontScale } = useTheme();
  const formatLabel = useAccessibleLabel();
  const styles = useStyles();
  const width = useColumnWidth() - 2 * SIZE.screenMargin;
  const lineWidth = width - 2 * SPACING.md;
  const scale = fontScale * Math.max(settings.heScale, settings.laScale);
  const fitsVerse = scale <= Math.min(1.25, lineWidth / VERSE_WIDTH);
  const blocks = [settings.textLang, getOtherLanguage(settings.textLang)].map((language) =>
    stripRichTextMarks(getPreferredRichText(fitsVerse ? SAMPLE_VERSE : SAMPLE_WORD, language), settings),
  );
  return (
    <View
      accessible
      role="figure"
      aria-label={formatLabel(`${t('settings.preview')}: ${blocks[0]?.text}`)}
      style={[styles.card, { width }]}
    >
      <View aria-hidden style={fitsVerse ? styles.lines : styles.words}>
        {blocks.map((block) => (
          <ReadingText key={block.language} richText={block} variant="text" lineWidth={lineWidth} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    minHeight: MIN_HEIGHT,
    alignSelf: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: SIZE.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  lines: { gap: SPACING.xxs },
  words: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-around' },
}));
