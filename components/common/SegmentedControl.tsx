import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/context/ThemeContext';
import { RADIUS, SIZE, SPACING } from '@/theme/layout';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface SegmentedControlProps<Value extends string> {
  /** Names the choice, after the option in each segment's label. */
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  formatValue: (value: Value) => string;
  onSelect: (value: Value) => void;
}

/** Segments are selected buttons, because on iOS the radio role adds English words to the braille line. */
export function SegmentedControl<Value extends string>({
  label,
  values,
  selectedValue,
  formatValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="button"
            label={`${formatValue(value)}, ${label}`}
            isSelected={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText
              variant={isSelected ? 'strong' : 'body'}
              color={isSelected ? 'onAccent' : 'text'}
              isCentered
            >
              {formatValue(value)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isLargeText }) => ({
  track: {
    flexDirection: isLargeText ? 'column' : 'row',
    padding: SPACING.xxs,
    borderRadius: RADIUS.field + SPACING.xxs,
    borderWidth: SIZE.border,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    padding: SPACING.xxs,
    borderRadius: RADIUS.field,
  },
  selectedSegment: { backgroundColor: colors.accent },
}));
