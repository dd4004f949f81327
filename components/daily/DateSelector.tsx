import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type ViewInstance } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { useLocalization } from '@/context/LanguageContext';
import { useTheme } from '@/context/ThemeContext';
import { addDays, formatCivilDate, formatHebrewDate, MAX_DATE, MIN_DATE } from '@/domain/schedules/dates';
import { useAccessibleLabel } from '@/hooks/useAccessibleLabel';
import { useFocusRequest } from '@/hooks/useFocusRequest';
import { SPACING } from '@/theme/layout';

interface DateSelectorProps {
  date: string;
  today: string;
  onChange: (date: string) => void;
}

export function DateSelector({ date, today, onChange }: DateSelectorProps): ReactElement {
  const datesRef = useRef<ViewInstance>(null);
  const focusDates = useFocusRequest(datesRef);
  const { t, language } = useLocalization();
  const { isLargeText } = useTheme();
  const formatLabel = useAccessibleLabel();
  const hebrewDate = formatHebrewDate(date, language);
  const civilDate = formatCivilDate(date, language);
  // Each button's label ends with its date, so that the braille line changes after a press.
  const previousDate = addDays(date, -1);
  const nextDate = addDays(date, 1);

  /** The pressed button disappears, so the screen reader's cursor moves to the date. */
  function showToday(): void {
    onChange(today);
    requestAnimationFrame(focusDates);
  }

  const dates = (
    <View
      ref={datesRef}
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
          label={`${t('daily.previousDay')}, ${formatHebrewDate(previousDate, language)}`}
          isDisabled={date <= MIN_DATE}
          onPress={() => onChange(previousDate)}
        />
        {!isLargeText && dates}
        <IconButton
          icon="chevron-forward"
          variant="outlined"
          label={`${t('daily.nextDay')}, ${formatHebrewDate(nextDate, language)}`}
          isDisabled={date >= MAX_DATE}
          onPress={() => onChange(nextDate)}
        />
      </View>
      {date !== today && <Button label={t('daily.today')} variant="outlined" onPress={showToday} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.xs },
  dates: { flex: 1 },
});
