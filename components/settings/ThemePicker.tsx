import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { DecoratedTouchable } from '@/components/common/DecoratedTouchable';
import { Group } from '@/components/common/Group';
import { OptionRow } from '@/components/common/OptionRow';
import { useLocalization } from '@/context/LanguageContext';
import { createStylesHook, useTheme } from '@/context/ThemeContext';
import { THEME_NAMES, type ThemeName } from '@/domain/settings/settings';
import { PALETTES } from '@/theme/colors';
import { RADIUS, SIZE, SPACING } from '@/theme/layout';
import { HEBREW_TYPEFACES } from '@/theme/typography';

const RING_WIDTH = 3;

interface ThemePickerProps {
  selectedName: ThemeName;
  onSelect: (name: ThemeName) => void;
}

/** A row of swatches or, in large text, where swatches are too small to tell apart, a list of names. */
export function ThemePicker({ selectedName, onSelect }: ThemePickerProps): ReactElement {
  const { t } = useLocalization();
  const { isLargeText } = useTheme();
  const styles = useStyles();
  if (isLargeText) {
    return (
      <Group title={t('settings.theme')}>
        <Card>
          {THEME_NAMES.map((name) => (
            <OptionRow
              key={name}
              title={t(`settings.themes.${name}`)}
              isSelected={name === selectedName}
              onPress={() => onSelect(name)}
            />
          ))}
        </Card>
      </Group>
    );
  }
  return (
    <Group title={`${t('settings.theme')} · ${t(`settings.themes.${selectedName}`)}`}>
      <View style={styles.swatches}>
        {THEME_NAMES.map((name) => (
          <View key={name} style={styles.option}>
            <DecoratedTouchable
              label={`${t(`settings.themes.${name}`)}, ${t('settings.theme')}`}
              isSelected={name === selectedName}
              onPress={() => onSelect(name)}
              style={[styles.ring, name === selectedName && styles.selectedRing]}
            >
              <View style={[styles.swatch, { backgroundColor: PALETTES[name].background }]}>
                <Text allowFontScaling={false} style={[styles.letters, { color: PALETTES[name].text }]}>
                  אב
                </Text>
              </View>
            </DecoratedTouchable>
          </View>
        ))}
      </View>
    </Group>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  swatches: { flexDirection: 'row', gap: SPACING.xxs },
  option: { flex: 1 },
  ring: {
    padding: 2,
    borderRadius: RADIUS.field + 5,
    borderWidth: RING_WIDTH,
    borderColor: colors.background,
  },
  selectedRing: { borderColor: colors.accent },
  swatch: {
    height: SIZE.minTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    borderWidth: SIZE.border,
    borderColor: colors.mutedText,
  },
  letters: { fontFamily: HEBREW_TYPEFACES.ezra.bold, fontSize: 20 },
}));
