import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { useLocalization } from '@/context/LanguageContext';
import { useSettings } from '@/context/SettingsContext';
import { getPortion } from '@/domain/schedules/portions';
import { SCHEDULE_NAMES } from '@/domain/schedules/types';
import { usePortionFormatter } from '@/hooks/usePortionFormatter';
import { useToday } from '@/hooks/useToday';

/** Opens Daily from Library, and shows today's portion of the first pinned schedule that has one. */
export function DailyCard({ onPress }: { onPress: () => void }): ReactElement {
  const { t, localizeValue } = useLocalization();
  const { settings } = useSettings();
  const { formatPortion } = usePortionFormatter();
  const today = useToday();
  const [portion] = settings.pinnedSchedules.flatMap(
    (scheduleId) => getPortion(scheduleId, today, settings) ?? [],
  );
  const names = portion && SCHEDULE_NAMES[portion.scheduleId];
  const description =
    portion && names
      ? `${localizeValue(names.nameEn, names.nameHe)}: ${formatPortion(portion)}`
      : t('daily.description');
  return (
    <Card>
      <Row icon="calendar-outline" title={t('daily.title')} description={description} onPress={onPress} />
    </Card>
  );
}
