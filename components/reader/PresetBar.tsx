import { useRef, type ReactElement } from 'react';
import { ScrollView, View, type LayoutRectangle, type ScrollViewInstance } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { DirectionView } from '@/components/common/DirectionView';
import { IconButton } from '@/components/common/IconButton';
import { Touchable } from '@/components/common/Touchable';
import { useCycles } from '@/context/CyclesContext';
import { useLocalization } from '@/context/LanguageContext';
import { useServices } from '@/context/ServicesContext';
import { useSettings } from '@/context/SettingsContext';
import { usePlayback } from '@/context/SpeechContext';
import { createStylesHook, useTheme } from '@/context/ThemeContext';
import { isEmptyCycle, SLOTS, type Slot } from '@/domain/cycles/cycle';
import { fitPresetLabel } from '@/domain/display/presetLabel';
import { useColumnWidth } from '@/hooks/useColumnWidth';
import type { RunCommand } from '@/hooks/useReader';
import { formatCycleLabel, formatCycleName } from '@/i18n/formatters';
import { RADIUS, SIZE, SPACING } from '@/theme/layout';

const MAX_NAME_WIDTH = 160;
/** In a narrower column the Edit button scrolls with the slots, which would otherwise have room for only two. */
const MIN_WIDTH_WITH_FIXED_EDIT = 360;

interface PresetBarProps {
  activeSlot: Slot;
  runCommand: RunCommand;
  onEditCycle: (slot: Slot) => void;
  onReadAloud: () => void;
}

export function PresetBar({
  activeSlot,
  runCommand,
  onEditCycle,
  onReadAloud,
}: PresetBarProps): ReactElement {
  const { t, language } = useLocalization();
  const { direction, isLargeText } = useTheme();
  const { cycles } = useCycles();
  const { cellCount } = useSettings().settings;
  const { haptics } = useServices();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const geometryRef = useRef<{ activeSlot?: LayoutRectangle; viewport?: LayoutRectangle }>({});
  const isEditFixed = useColumnWidth() >= MIN_WIDTH_WITH_FIXED_EDIT && !isLargeText;
  const hasPlayback = usePlayback((playback) => playback !== null);

  function selectSlot(slot: Slot): void {
    haptics.playSelection();
    runCommand({ type: 'selectSlot', slot });
  }

  function centerActiveSlot(name: 'activeSlot' | 'viewport', layout: LayoutRectangle): void {
    geometryRef.current[name] = layout;
    const { activeSlot: slotLayout, viewport } = geometryRef.current;
    if (!slotLayout || !viewport) return;
    const x = Math.max(0, slotLayout.x + (slotLayout.width - viewport.width) / 2);
    scrollViewRef.current?.scrollTo({ x, animated: false });
  }

  const editButton = (
    <IconButton
      icon="create-outline"
      variant="outlined"
      label={t('cycles.edit', { slot: activeSlot })}
      onPress={() => onEditCycle(activeSlot)}
    />
  );

  return (
    <View style={[styles.bar, hasPlayback && styles.underPlayer, { paddingBottom: insets.bottom }]}>
      <View style={styles.column}>
        {/* Scroll offsets in a right-to-left layout differ by platform, so the row is reversed instead. */}
        <DirectionView direction="ltr" style={styles.viewport}>
          <ScrollView
            ref={scrollViewRef}
            testID="presetSlots"
            horizontal
            onLayout={({ nativeEvent }) => centerActiveSlot('viewport', nativeEvent.layout)}
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.slots}
          >
            {SLOTS.map((slot) => {
              const isActive = slot === activeSlot;
              const isEmpty = isEmptyCycle(cycles[slot]);
              return (
                <Touchable
                  key={slot}
                  role="button"
                  label={fitPresetLabel(formatCycleLabel(cycles[slot], language), cellCount)}
                  isSelected={isActive}
                  customActions={[{ label: t('cycles.edit', { slot }), onPress: () => onEditCycle(slot) }]}
                  onPress={() => selectSlot(slot)}
                  onLongPress={() => onEditCycle(slot)}
                  onLayout={({ nativeEvent }) =>
                    isActive && centerActiveSlot('activeSlot', nativeEvent.layout)
                  }
                  style={[styles.slot, isEmpty && styles.emptySlot, isActive && styles.activeSlot]}
                >
                  <DirectionView aria-hidden direction={direction} style={styles.slotLabel}>
                    <AppText
                      variant="barTitle"
                      color={isActive ? 'onAccent' : isEmpty ? 'mutedText' : 'text'}
                    >
                      {String(slot)}
                    </AppText>
                    {isActive && (
                      <AppText
                        variant={isLargeText ? 'barTitle' : 'body'}
                        color="onAccent"
                        numberOfLines={1}
                        style={styles.name}
                      >
                        {formatCycleName(cycles[slot], language)}
                      </AppText>
                    )}
                  </DirectionView>
                </Touchable>
              );
            })}
            {!isEditFixed && editButton}
          </ScrollView>
        </DirectionView>
        {isEditFixed && editButton}
        {/* It stays during playback, so that the screen reader's cursor is not displaced. */}
        <IconButton
          icon="volume-high-outline"
          variant={hasPlayback ? 'outlined' : 'filled'}
          label={t('speech.title')}
          onPress={onReadAloud}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, direction }) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: SIZE.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  underPlayer: { borderTopWidth: 0 },
  column: {
    width: '100%',
    maxWidth: SIZE.maxColumnWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingEnd: SPACING.md,
  },
  viewport: { flex: 1 },
  slots: {
    flexGrow: 1,
    alignItems: 'center',
    flexDirection: direction === 'rtl' ? 'row-reverse' : 'row',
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
  activeSlot: {
    paddingHorizontal: SPACING.md,
    borderStyle: 'solid',
    borderColor: colors.accent,
    backgroundColor: colors.accent,
  },
  slotLabel: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { maxWidth: MAX_NAME_WIDTH },
}));
