import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Group } from '@/components/common/Group';
import { Page } from '@/components/common/Page';
import { Row } from '@/components/common/Row';
import { useLocalization } from '@/context/LanguageContext';
import { useSettings } from '@/context/SettingsContext';

import type { ScreenProps } from './routes';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useLocalization();
  const { uiLang, textLang } = useSettings().settings;
  return (
    <Page title={t('settings.title')}>
      <Group title={t('settings.reading')}>
        <Card>
          <Row
            icon="layers-outline"
            title={t('cycles.title')}
            description={t('settings.cyclesDescription')}
            onPress={() => navigation.navigate('Cycles')}
          />
          <Row
            icon="text-outline"
            title={t('settings.appearance')}
            description={t('settings.appearanceDescription')}
            onPress={() => navigation.navigate('Appearance')}
          />
        </Card>
      </Group>
      <Group title={t('settings.general')}>
        <Card>
          <Row
            icon="globe-outline"
            title={t('settings.language')}
            description={t('settings.languageSummary', {
              interface: t(`settings.languages.${uiLang}`),
              text: t(`settings.languages.${textLang}`),
            })}
            onPress={() => navigation.navigate('Language')}
          />
          <Row
            icon="information-circle-outline"
            title={t('about.title')}
            description={t('about.description')}
            onPress={() => navigation.navigate('About')}
          />
        </Card>
      </Group>
    </Page>
  );
}
