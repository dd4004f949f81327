import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLocalization } from '@/context/LanguageContext';
import { createStylesHook } from '@/context/ThemeContext';
import { SIZE, SPACING } from '@/theme/layout';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

const MIN_VALUE_WIDTH = 52;

interface StepperRowProps {
  title: string;
  /** The values that the buttons step through, in ascending order. */
  values: readonly number[];
  value: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
}

export function StepperRow({ title, values, value, formatValue, onChange }: StepperRowProps): ReactElement {
  const { t } = useLocalization();
  const styles = useStyles();
  const smallerValue = values.filter((candidate) => candidate < value).at(-1);
  const largerValue = values.find((candidate) => candidate > value);
  // The direction and the value start each label, so that a short braille line shows the result of a press.
  const valueText = formatValue(value);
  return (
    <View style={styles.row}>
      <AppText variant="rowTitle" style={styles.title}>
        {title}
      </AppText>
      <View style={styles.controls}>
        <IconButton
          icon="remove"
          variant="outlined"
          label={`${t('settings.less')}, ${valueText}, ${title}`}
          isDisabled={smallerValue === undefined}
          onPress={() => onChange(smallerValue ?? value)}
        />
        <AppText aria-hidden variant="rowTitle" isCentered style={styles.value}>
          {valueText}
        </AppText>
        <IconButton
          icon="add"
          variant="outlined"
          label={`${t('settings.more')}, ${valueText}, ${title}`}
          isDisabled={largerValue === undefined}
          onPress={() => onChange(largerValue ?? value)}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ isLargeText }) => ({
  row: {
    minHeight: SIZE.minRowHeight,
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: isLargeText ? 'stretch' : 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  value: { minWidth: MIN_VALUE_WIDTH, writingDirection: 'ltr' },
}));
