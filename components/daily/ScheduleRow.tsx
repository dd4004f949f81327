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

/** A longer title needs the room that the book's Hebrew name would take. */
const MAX_DECORATED_TITLE_LENGTH = 22;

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
  const { formatPortion, formatPart } = usePortionFormatter();
  const name = localizeValue(SCHEDULE_NAMES[scheduleId].nameEn, SCHEDULE_NAMES[scheduleId].nameHe);
  const dayPortion = getPortion(scheduleId, date, settings);
  const portion = dayPortion ?? findNextPortion(scheduleId, date, settings);
  if (!portion) return <InfoRow title={name} description={t('daily.noPortion')} />;
  const title = formatPortion(portion);
  const rowProps = {
    barColor: getCategoryColor(theme.name, portion.parts[0].categoryId),
    onPress: () => onOpen(portion),
  };
  if (!dayPortion) {
    const nextPortion = t('daily.nextPortion', { title, date: formatCivilDate(portion.date, language) });
    return <Row {...rowProps} title={name} description={`${t('daily.noPortion')} ${nextPortion}`} />;
  }
  const [firstPart] = portion.parts;
  if (scheduleId !== 'weeklyPortion') {
    const hebrewTitle = title.length <= MAX_DECORATED_TITLE_LENGTH ? firstPart.shortNameHe : undefined;
    return <Row {...rowProps} title={title} description={name} hebrewTitle={hebrewTitle} />;
  }
  // The weekly portion's title is a name, so the description gives its verses.
  const description = `${name} · ${formatPart(firstPart)}`;
  return <Row {...rowProps} title={title} description={description} hebrewTitle={portion.titleHe} />;
}
