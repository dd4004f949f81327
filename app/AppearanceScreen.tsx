import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { CardBlock } from '@/components/common/CardBlock';
import { Group } from '@/components/common/Group';
import { Note } from '@/components/common/Note';
import { Row } from '@/components/common/Row';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { StepperRow } from '@/components/common/StepperRow';
import { SwitchRow } from '@/components/common/SwitchRow';
import { PreviewPage } from '@/components/settings/PreviewPage';
import { ThemePicker } from '@/components/settings/ThemePicker';
import { useSettingsEditor } from '@/components/settings/useSettingsEditor';
import { useLocalization } from '@/context/LanguageContext';
import { VOWEL_MODES } from '@/domain/settings/settings';

import type { ScreenProps } from './routes';

const TEXT_SCALES = [1, 1.25, 1.5, 1.75, 2, 2.5, 3, 3.5, 4];

function formatScale(scale: number): string {
  return `${scale}×`;
}

export function AppearanceScreen({ navigation }: ScreenProps<'Appearance'>): ReactElement {
  const { t } = useLocalization();
  const [settings, changeSettings] = useSettingsEditor();
  return (
    <PreviewPage title={t('settings.appearance')}>
      <Group title={t('settings.hebrew')}>
        <Card>
          <CardBlock>
            <SegmentedControl
              label={t('settings.vowelMode')}
              values={VOWEL_MODES}
              selectedValue={settings.vowelMode}
              formatValue={(mode) => t(`settings.vowelModes.${mode}`)}
              onSelect={(vowelMode) => changeSettings({ vowelMode })}
            />
          </CardBlock>
          <SwitchRow
            title={t('settings.dots')}
            description={t('settings.dotsDescription')}
            isOn={settings.showDots}
            onChange={(showDots) => changeSettings({ showDots })}
          />
          <Row
            title={t('settings.typeface')}
            description={t(`settings.typefaces.${settings.font}`)}
            onPress={() => navigation.navigate('Typeface')}
          />
        </Card>
      </Group>
      <Group title={t('settings.size')}>
        <Card>
          <StepperRow
            title={t('settings.languages.he')}
            values={TEXT_SCALES}
            value={settings.heScale}
            formatValue={formatScale}
            onChange={(heScale) => changeSettings({ heScale })}
          />
          <StepperRow
            title={t('settings.languages.en')}
            values={TEXT_SCALES}
            value={settings.laScale}
            formatValue={formatScale}
            onChange={(laScale) => changeSettings({ laScale })}
          />
        </Card>
        <Note>{t('settings.sizeNote')}</Note>
      </Group>
      <ThemePicker selectedName={settings.theme} onSelect={(theme) => changeSettings({ theme })} />
    </PreviewPage>
  );
}
