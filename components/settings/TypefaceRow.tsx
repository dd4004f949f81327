import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { DecoratedTouchable } from '@/components/common/DecoratedTouchable';
import { Icon } from '@/components/common/Icon';
import { useLocalization } from '@/context/LanguageContext';
import { useSettings } from '@/context/SettingsContext';
import { createStylesHook, useTheme } from '@/context/ThemeContext';
import { stripMarks } from '@/domain/hebrew/marks';
import type { TypefaceName } from '@/domain/settings/settings';
import { getFittingFontSize } from '@/domain/text/fontSize';
import { useColumnWidth } from '@/hooks/useColumnWidth';
import { SIZE, SPACING } from '@/theme/layout';
import { HEBREW_TYPEFACES, READING_TYPE } from '@/theme/typography';

const SAMPLE_TEXT = 'בְּרֵאשִׁ֖ית בָּרָ֣א אֱלֹהִ֑ים אֵ֥ת הַשָּׁמַ֖יִם וְאֵ֥ת הָאָֽרֶץ׃';
/** Above this scale the sample is its first two words, so that the typefaces stay close enough to compare. */
const MAX_VERSE_SCALE = 1.5;

/** Returns the sample and its type at the size at which the user reads. */
function useSample(): { text: string; fontSize: number; lineHeight: number } {
  const { settings } = useSettings();
  const { fontScale, portraitWidth } = useTheme();
  const scale = fontScale * settings.heScale;
  // The portrait width also keeps a row within a landscape window.
  const lineWidth = Math.min(useColumnWidth(), portraitWidth) - 2 * (SIZE.screenMargin + SPACING.md);
  const sample = scale > MAX_VERSE_SCALE ? SAMPLE_TEXT.split(' ', 2).join(' ') : SAMPLE_TEXT;
  const text = stripMarks(sample, settings);
  const { fontSize: baseSize, lineHeight } = READING_TYPE.hebrewText;
  const fontSize = getFittingFontSize({ text, script: 'hebrew', baseSize, scale, lineWidth });
  return { text, fontSize, lineHeight: (lineHeight * fontSize) / baseSize };
}

export function TypefaceRow({ name, onSelect }: { name: TypefaceName; onSelect: () => void }): ReactElement {
  const { t } = useLocalization();
  const { settings } = useSettings();
  const { text, ...sampleType } = useSample();
  const styles = useStyles();
  const isSelected = name === settings.font;
  const title = t(`settings.typefaces.${name}`);
  return (
    <DecoratedTouchable label={title} isSelected={isSelected} onPress={onSelect} style={styles.row}>
      <View style={styles.titleLine}>
        <AppText variant="rowTitle" color={isSelected ? 'accent' : 'text'} style={styles.title}>
          {title}
        </AppText>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'accent' : 'mutedText'}
        />
      </View>
      <Text
        allowFontScaling={false}
        style={[styles.sample, sampleType, { fontFamily: HEBREW_TYPEFACES[name].regular }]}
      >
        {text}
      </Text>
    </DecoratedTouchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { gap: SPACING.xxs, paddingVertical: SPACING.sm },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  sample: { color: colors.text, textAlign: 'center', writingDirection: 'rtl' },
}));
