import { memo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { useCycles } from '@/context/CyclesContext';
import { useLocalization } from '@/context/LanguageContext';
import { useServices } from '@/context/ServicesContext';
import { createStylesHook } from '@/context/ThemeContext';
import { isEmptyCycle, SLOTS, type Slot } from '@/domain/cycles/cycle';
import type { RunCommand } from '@/hooks/useReader';
import { formatCycleName } from '@/i18n/formatters';
import { RADIUS, SIZE, SPACING } from '@/theme/layout';

const MAX_NAME_WIDTH = 170;

interface PresetBarProps {
  activeSlot: Slot;
  runCommand: RunCommand;
}

export const PresetBar = memo(function PresetBar({ activeSlot, runCommand }: PresetBarProps): ReactElement {
  const { language } = useLocalization();
  const { cycles } = useCycles();
  const { haptics } = useServices();
  const insets = useSafeAreaInsets();
  const styles = useStyles();

  function selectSlot(slot: Slot): void {
    haptics.playSelection();
    runCommand({ type: 'selectSlot', slot });
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.slots}>
        {SLOTS.map((slot) => {
          const isActive = slot === activeSlot;
          const isEmpty = isEmptyCycle(cycles[slot]);
          const name = formatCycleName(cycles[slot], language);
          return (
            <Touchable
              key={slot}
              role="button"
              label={`${slot} ${name}`}
              isSelected={isActive}
              onPress={() => selectSlot(slot)}
              style={[styles.slot, isEmpty && styles.emptySlot, isActive && styles.activeSlot]}
            >
              {/* On iOS a visible Text that changes would interrupt the braille line. */}
              <View aria-hidden style={styles.slotLabel}>
                <AppText variant="rowTitle" color={isActive ? 'onAccent' : isEmpty ? 'mutedText' : 'text'}>
                  {String(slot)}
                </AppText>
                {isActive && (
                  <AppText color="onAccent" numberOfLines={1} style={styles.name}>
                    {name}
                  </AppText>
                )}
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  bar: { borderTopWidth: SIZE.border, borderColor: colors.border, backgroundColor: colors.surface },
  slots: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  slot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: SIZE.border,
    borderColor: colors.border,
  },
  emptySlot: { borderStyle: 'dashed' },
  activeSlot: { paddingHorizontal: SPACING.md, borderColor: colors.accent, backgroundColor: colors.accent },
  slotLabel: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { maxWidth: MAX_NAME_WIDTH },
}));
