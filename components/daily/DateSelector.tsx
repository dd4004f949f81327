import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { useLocalization } from '@/context/LanguageContext';
import { useTheme } from '@/context/ThemeContext';
import { addDays, formatCivilDate, formatHebrewDate, MAX_DATE, MIN_DATE } from '@/domain/schedules/dates';
import { useAccessibleLabel } from '@/hooks/useAccessibleLabel';
import { SPACING } from '@/theme/layout';

export function DateSelector({
  date,
  onChange,
}: {
  date: string;
  onChange: (date: string) => void;
}): ReactElement {
  const { t, language } = useLocalization();
  const { isLargeText } = useTheme();
  const formatLabel = useAccessibleLabel();
  const hebrewDate = formatHebrewDate(date, language);
  const civilDate = formatCivilDate(date, language);
  const dates = (
    <View
      accessible
      role="note"
      aria-label={formatLabel(`${hebrewDate}, ${civilDate}`)}
      style={!isLargeText && styles.dates}
    >
      <AppText aria-hidden variant="rowTitle" isCentered>
        {hebrewDate}
      </AppText>
      <AppText aria-hidden variant="caption" color="mutedText" isCentered>
        {civilDate}
      </AppText>
    </View>
  );
  return (
    <>
      {isLargeText && dates}
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          variant="outlined"
          label={t('daily.previousDay')}
          isDisabled={date <= MIN_DATE}
          onPress={() => onChange(addDays(date, -1))}
        />
        {!isLargeText && dates}
        <IconButton
          icon="chevron-forward"
          variant="outlined"
          label={t('daily.nextDay')}
          isDisabled={date >= MAX_DATE}
          onPress={() => onChange(addDays(date, 1))}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.xs },
  dates: { flex: 1 },
});
