import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Group } from '@/components/common/Group';
import { Note } from '@/components/common/Note';
import { OptionRow } from '@/components/common/OptionRow';
import { Page } from '@/components/common/Page';
import { SegmentedCard } from '@/components/common/SegmentedCard';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useSettingsEditor } from '@/components/settings/useSettingsEditor';
import { useLocalization } from '@/context/LanguageContext';
import { RITES } from '@/domain/prayer/types';
import { listScheduleIds, SCHEDULE_GROUPS, SCHEDULE_NAMES } from '@/domain/schedules/types';

const LOCATIONS = ['israel', 'diaspora'] as const;

export function DailySettingsScreen(): ReactElement {
  const { t, localizeValue } = useLocalization();
  const [{ rite, isIsrael, pinnedSchedules }, changeSettings] = useSettingsEditor();
  return (
    <Page title={t('daily.settings')}>
      <Group title={t('daily.rite')}>
        <Card>
          {RITES.map((value) => (
            <OptionRow
              key={value}
              title={t(`daily.rites.${value}`)}
              isSelected={value === rite}
              onPress={() => changeSettings({ rite: value })}
            />
          ))}
        </Card>
        <Note>{t('daily.riteNote')}</Note>
      </Group>
      <SegmentedCard
        label={t('daily.location')}
        values={LOCATIONS}
        selectedValue={isIsrael ? 'israel' : 'diaspora'}
        formatValue={(location) => t(`daily.locations.${location}`)}
        onSelect={(location) => changeSettings({ isIsrael: location === 'israel' })}
      />
      <Group title={t('daily.pinned')}>
        <Note>{t('daily.pinnedNote')}</Note>
        <Card>
          {SCHEDULE_GROUPS.flatMap(listScheduleIds).map((id) => (
            <SwitchRow
              key={id}
              title={localizeValue(SCHEDULE_NAMES[id].nameEn, SCHEDULE_NAMES[id].nameHe)}
              isOn={pinnedSchedules.includes(id)}
              onChange={(isOn) =>
                changeSettings({
                  pinnedSchedules: isOn
                    ? [...pinnedSchedules, id]
                    : pinnedSchedules.filter((other) => other !== id),
                })
              }
            />
          ))}
        </Card>
      </Group>
    </Page>
  );
}
