import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { DecoratedTouchable } from '@/components/common/DecoratedTouchable';
import { Icon } from '@/components/common/Icon';
import { useLocalization } from '@/context/LanguageContext';
import { useSettings } from '@/context/SettingsContext';
import { createStylesHook } from '@/context/ThemeContext';
import { stripMarks } from '@/domain/hebrew/marks';
import type { TypefaceName } from '@/domain/settings/settings';
import { SPACING } from '@/theme/layout';
import { HEBREW_TYPEFACES, READING_TYPE } from '@/theme/typography';

const SAMPLE_TEXT = 'בְּרֵאשִׁ֖ית בָּרָ֣א אֱלֹהִ֑ים אֵ֥ת הַשָּׁמַ֖יִם וְאֵ֥ת הָאָֽרֶץ׃';

export function TypefaceRow({ name, onSelect }: { name: TypefaceName; onSelect: () => void }): ReactElement {
  const { t } = useLocalization();
  const { settings } = useSettings();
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
      <Text allowFontScaling={false} style={[styles.sample, { fontFamily: HEBREW_TYPEFACES[name].regular }]}>
        {stripMarks(SAMPLE_TEXT, settings)}
      </Text>
    </DecoratedTouchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { gap: SPACING.xxs, paddingVertical: SPACING.sm },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  sample: { ...READING_TYPE.hebrewText, color: colors.text, textAlign: 'center', writingDirection: 'rtl' },
}));
