import type { ReactElement } from 'react';

import { InfoRow } from '@/components/common/InfoRow';
import { Row } from '@/components/common/Row';
import { useLocalization } from '@/context/LanguageContext';
import { useSettings } from '@/context/SettingsContext';
import { useTheme } from '@/context/ThemeContext';
import { formatCivilDate } from '@/domain/schedules/dates';
import { findNextPortion, getPortion } from '@/domain/schedules/portions';
import { SCHEDULE_NAMES, type Portion, type ScheduleId } from '@/domain/schedules/types';
import { usePortionFormatter } from '@/hooks/usePortionFormatter';
import { getCategoryColor } from '@/theme/categoryColors';

interface ScheduleRowProps {
  scheduleId: ScheduleId;
  date: string;
  onOpen: (portion: Portion) => void;
}

/** A schedule's portion on `date`. A day with none says so and offers the next. */
export function ScheduleRow({ scheduleId, date, onOpen }: ScheduleRowProps): ReactElement {
  const { t, language, localizeValue } = useLocalization();
  const { settings } = useSettings();
  const theme = useTheme();
  const { formatPortion } = usePortionFormatter();
  const name = localizeValue(SCHEDULE_NAMES[scheduleId].nameEn, SCHEDULE_NAMES[scheduleId].nameHe);
  const dayPortion = getPortion(scheduleId, date, settings);
  const portion = dayPortion ?? findNextPortion(scheduleId, date, settings);
  if (!portion) return <InfoRow title={t('daily.noPortion')} description={name} />;
  const title = formatPortion(portion);
  return (
    <Row
      title={dayPortion ? title : t('daily.noPortion')}
      description={
        dayPortion
          ? name
          : `${name} · ${t('daily.nextPortion', { title, date: formatCivilDate(portion.date, language) })}`
      }
      hebrewTitle={dayPortion?.titleHe}
      barColor={getCategoryColor(theme.name, portion.parts[0].categoryId)}
      onPress={() => onOpen(portion)}
    />
  );
}
