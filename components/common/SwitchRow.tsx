import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { useAccessibleLabel } from '@/hooks/useAccessibleLabel';
import { SIZE, SPACING } from '@/theme/layout';

import { AppText } from './AppText';
import { Note } from './Note';

/** Hexadecimal opacities that keep the track distinct from both the thumb and the surface in every theme. */
const TRACK_ALPHA = { on: '73', off: '40' };

interface SwitchRowProps {
  title: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ title, description, isOn, onChange }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const formatLabel = useAccessibleLabel();
  const thumbColor = isOn ? colors.accent : colors.mutedText;
  // A DOM renderer takes the thumb's colour in the on state from a prop of its own, which native views ignore.
  const thumbProps = { thumbColor, activeThumbColor: thumbColor };
  return (
    <View style={styles.row}>
      {/* The words toggle the switch too. A screen reader meets only the switch. */}
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!isOn)}
        style={styles.texts}
      >
        <AppText variant="rowTitle">{title}</AppText>
        {description && <Note>{description}</Note>}
      </Pressable>
      <Switch
        {...thumbProps}
        accessible
        // Unlike View, Switch does not translate `aria-label` for the native side.
        accessibilityLabel={formatLabel([title, description].filter(Boolean).join(', '))}
        value={isOn}
        onValueChange={onChange}
        hitSlop={SPACING.sm}
        trackColor={{ true: colors.accent + TRACK_ALPHA.on, false: colors.mutedText + TRACK_ALPHA.off }}
        ios_backgroundColor={colors.mutedText + TRACK_ALPHA.off}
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
  },
  texts: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', gap: 2, paddingVertical: SPACING.sm },
});
