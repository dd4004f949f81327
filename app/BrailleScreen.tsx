import type { ReactElement } from 'react';

import { DisplayProfileCard } from '@/components/braille/DisplayProfileCard';
import { HebrewOutputCard } from '@/components/braille/HebrewOutputCard';
import { Card } from '@/components/common/Card';
import { Group } from '@/components/common/Group';
import { OptionRow } from '@/components/common/OptionRow';
import { Page } from '@/components/common/Page';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useSettingsEditor } from '@/components/settings/useSettingsEditor';
import { useLocalization } from '@/context/LanguageContext';
import { CHART_NAMES } from '@/domain/braille/charts';

export function BrailleScreen(): ReactElement {
  const { t } = useLocalization();
  const [settings, changeSettings] = useSettingsEditor();
  return (
    <Page title={t('braille.title')}>
      <DisplayProfileCard />
      <HebrewOutputCard />
      <Group title={t('braille.chart')}>
        <Card>
          {CHART_NAMES.map((chartName) => (
            <OptionRow
              key={chartName}
              title={t(`braille.charts.${chartName}`)}
              description={t(`braille.chartDescriptions.${chartName}`)}
              isSelected={chartName === settings.brailleChart}
              onPress={() => changeSettings({ brailleChart: chartName })}
            />
          ))}
        </Card>
      </Group>
      <Group title={t('settings.reading')}>
        <Card>
          <SwitchRow
            title={t('braille.labelPrefix')}
            description={t('braille.labelPrefixDescription')}
            isOn={settings.showLabelPrefix}
            onChange={(showLabelPrefix) => changeSettings({ showLabelPrefix })}
          />
        </Card>
      </Group>
    </Page>
  );
}
