import { useState, type ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Group } from '@/components/common/Group';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { PageTitle } from '@/components/common/PageTitle';
import { Row } from '@/components/common/Row';
import { Screen, ScreenBody } from '@/components/common/Screen';
import { DateSelector } from '@/components/daily/DateSelector';
import { ScheduleRow } from '@/components/daily/ScheduleRow';
import { useLocalization } from '@/context/LanguageContext';
import { useSettings } from '@/context/SettingsContext';
import { listScheduleIds, SCHEDULE_GROUPS, type Portion } from '@/domain/schedules/types';
import { usePortionTargets } from '@/hooks/usePortionTargets';
import { useToday } from '@/hooks/useToday';

import { openReader, type ScreenProps } from './routes';

export function DailyScreen({ navigation }: ScreenProps<'Daily'>): ReactElement {
  const { t } = useLocalization();
  const { pinnedSchedules, rite } = useSettings().settings;
  const findPortionTarget = usePortionTargets();
  const today = useToday();
  // Undefined while the screen follows today.
  const [chosenDate, setChosenDate] = useState<string>();
  const date = chosenDate ?? today;
  const groups = [
    { title: t('daily.pinned'), scheduleIds: pinnedSchedules },
    ...SCHEDULE_GROUPS.map((group) => ({
      title: t(`daily.groups.${group}`),
      scheduleIds: listScheduleIds(group).filter((id) => !pinnedSchedules.includes(id)),
    })),
  ].filter(({ scheduleIds }) => scheduleIds.length > 0);

  async function openPortion(portion: Portion): Promise<void> {
    if (portion.parts.length > 1 || portion.aliyot.length > 0)
      return navigation.navigate('Portion', { portion });
    openReader(navigation, await findPortionTarget(portion.scheduleId, portion.parts[0]));
  }

  return (
    <Screen>
      <NavigationHeader
        actions={[
          {
            icon: 'options-outline',
            label: t('daily.settings'),
            onPress: () => navigation.navigate('DailySettings'),
          },
        ]}
      />
      <ScreenBody>
        <PageTitle title={t('daily.title')} />
        <DateSelector
          date={date}
          today={today}
          onChange={(newDate) => setChosenDate(newDate === today ? undefined : newDate)}
        />
        <Card isEmphasized>
          <Row
            icon="sunny-outline"
            title={t('daily.prayerBook')}
            description={t(`daily.rites.${rite}`)}
            onPress={() => navigation.navigate('PrayerBook', { path: [] })}
          />
        </Card>
        {groups.map(({ title, scheduleIds }) => (
          <Group key={title} title={title}>
            <Card>
              {scheduleIds.map((scheduleId) => (
                <ScheduleRow key={scheduleId} scheduleId={scheduleId} date={date} onOpen={openPortion} />
              ))}
            </Card>
          </Group>
        ))}
      </ScreenBody>
    </Screen>
  );
}
