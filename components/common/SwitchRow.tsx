import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { SIZE, SPACING } from '@/theme/layout';

import { AppText } from './AppText';
import { Note } from './Note';

interface SwitchRowProps {
  title: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ title, description, isOn, onChange }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const thumbColor = isOn ? colors.onAccent : colors.surface;
  // A DOM renderer takes the thumb's colour in the on state from a prop of its own, which native views ignore.
  const thumbProps = { thumbColor, activeThumbColor: thumbColor };
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.texts}>
        <AppText variant="rowTitle">{title}</AppText>
        {description && <Note>{description}</Note>}
      </View>
      <Switch
        {...thumbProps}
        aria-label={[title, description].filter(Boolean).join(', ')}
        value={isOn}
        onValueChange={onChange}
        hitSlop={SPACING.sm}
        trackColor={{ true: colors.accent, false: colors.mutedText }}
        ios_backgroundColor={colors.mutedText}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.minRowHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1, gap: 2 },
});
