import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { RADIUS, SIZE, SPACING } from '@/theme/layout';

import { AppText } from './AppText';
import { DecoratedTouchable } from './DecoratedTouchable';
import { HebrewTitle } from './HebrewTitle';
import { Icon, type IconName } from './Icon';
import type { TouchableProps } from './Touchable';

interface RowProps extends Omit<TouchableProps, 'label' | 'style' | 'children'> {
  title: string;
  /** Starts the label, for a number that is shown in `leading`. */
  labelPrefix?: string;
  description?: string;
  /** A short line above a larger title. The label reads it after the title. */
  overline?: string;
  /** Ends the label. The platforms' own words for some states are always English. */
  stateLabel?: string;
  hebrewTitle?: string;
  icon?: IconName;
  barColor?: string;
  leading?: ReactNode;
  /** Replaces the chevron. */
  accessory?: ReactNode;
}

/** One accessible element whose label starts with the title, so that a short braille line shows it first. */
export function Row({
  title,
  labelPrefix,
  description,
  overline,
  stateLabel,
  hebrewTitle,
  leading,
  icon,
  barColor,
  accessory,
  ...props
}: RowProps): ReactElement {
  const { isLargeText } = useTheme();
  const name = labelPrefix ? `${labelPrefix} ${title}` : title;
  return (
    <DecoratedTouchable
      {...props}
      label={[name, overline, description, stateLabel].filter(Boolean).join(', ')}
      style={styles.row}
    >
      {barColor && <View style={[styles.bar, { backgroundColor: barColor }]} />}
      {leading}
      {icon && !isLargeText && <Icon name={icon} size={26} />}
      <View style={styles.texts}>
        {overline && (
          <AppText variant="label" color="accent">
            {overline}
          </AppText>
        )}
        <AppText variant={overline ? 'heading' : 'rowTitle'}>{title}</AppText>
        {description && (
          <AppText variant="caption" color="mutedText">
            {description}
          </AppText>
        )}
      </View>
      {hebrewTitle && <HebrewTitle title={hebrewTitle} besideTitle={title} size="row" />}
      {accessory ?? (!isLargeText && <Icon name="chevron-forward" color="mutedText" size={20} />)}
    </DecoratedTouchable>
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
  bar: { width: 5, height: 34, borderRadius: RADIUS.full },
  texts: { flex: 1, gap: 2 },
});
