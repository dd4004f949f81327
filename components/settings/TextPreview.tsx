import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { ReadingText } from '@/components/reader/ReadingText';
import { useLocalization } from '@/context/LanguageContext';
import { useSettings } from '@/context/SettingsContext';
import { createStylesHook } from '@/context/ThemeContext';
import { stripRichTextMarks } from '@/domain/hebrew/marks';
import { getOtherLanguage } from '@/domain/language';
import { getPreferredRichText } from '@/domain/text/richText';
import { useColumnWidth } from '@/hooks/useColumnWidth';
import { RADIUS, SIZE, SPACING } from '@/theme/layout';

import { SAMPLE_VERSE } from './sampleVerse';

const MAX_HEIGHT = 156;
const MAX_WINDOW_FRACTION = 0.24;

/** A verse and its translation as the Reader shows them. Its height is fixed, so the controls under it never move. */
export function TextPreview(): ReactElement {
  const { t } = useLocalization();
  const { settings } = useSettings();
  const styles = useStyles();
  const width = useColumnWidth() - 2 * SIZE.screenMargin;
  const height = Math.min(MAX_HEIGHT, useWindowDimensions().height * MAX_WINDOW_FRACTION);
  const blocks = [settings.textLang, getOtherLanguage(settings.textLang)].map((language) =>
    stripRichTextMarks(getPreferredRichText(SAMPLE_VERSE, language), settings),
  );
  return (
    <View style={[styles.card, { width, height }]}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <View accessible role="figure" aria-label={`${t('settings.preview')}: ${blocks[0]?.text}`}>
          <View aria-hidden testID="textPreview" style={styles.blocks}>
            {blocks.map((block) => (
              <ReadingText
                key={block.language}
                richText={block}
                variant="text"
                lineWidth={width - 2 * SPACING.md}
              />
            ))}
          </View>
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    alignSelf: 'center',
    overflow: 'hidden',
    marginBottom: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: SIZE.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  blocks: { gap: SPACING.xxs },
}));
