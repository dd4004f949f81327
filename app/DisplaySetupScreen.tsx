import { useState, type ReactElement } from 'react';

import { DisplayProfileCard } from '@/components/braille/DisplayProfileCard';
import { HebrewOutputCard } from '@/components/braille/HebrewOutputCard';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Page } from '@/components/common/Page';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useSettingsEditor } from '@/components/settings/useSettingsEditor';
import { useLocalization } from '@/context/LanguageContext';

import type { ScreenProps } from './routes';

export function DisplaySetupScreen({ navigation }: ScreenProps<'DisplaySetup'>): ReactElement {
  const { t } = useLocalization();
  const [, changeSettings] = useSettingsEditor();
  const [isSingle, setIsSingle] = useState(true);

  function finishSetup(): void {
    changeSettings({ granularity: isSingle ? 'single' : 'whole' });
    navigation.goBack();
  }

  return (
    <Page title={t('braille.setupTitle')}>
      <AppText color="mutedText">{t('braille.setupIntroduction')}</AppText>
      <Button label={t('braille.skip')} variant="outlined" onPress={navigation.goBack} />
      <DisplayProfileCard />
      <HebrewOutputCard />
      <Card>
        <SwitchRow
          title={t('braille.singleComments')}
          description={t('braille.recommended')}
          isOn={isSingle}
          onChange={setIsSingle}
        />
      </Card>
      <Button label={t('common.done')} onPress={finishSetup} />
    </Page>
  );
}
