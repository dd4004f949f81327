import type { ReactElement } from 'react';

import { RestoreArrangementSwitch } from '@/components/arrangement/RestoreArrangementSwitch';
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
          <Row
            icon="volume-high-outline"
            title={t('speech.title')}
            description={t('speech.description')}
            onPress={() => navigation.navigate('SpeechSettings')}
          />
          <Row
            icon="calendar-outline"
            title={t('daily.settings')}
            description={t('daily.settingsDescription')}
            onPress={() => navigation.navigate('DailySettings')}
          />
        </Card>
      </Group>
      <Group title={t('braille.group')}>
        <Card>
          <Row
            icon="apps-outline"
            title={t('braille.title')}
            description={t('braille.description')}
            onPress={() => navigation.navigate('Braille')}
          />
          <Row
            icon="flash-outline"
            title={t('keys.shortcuts')}
            description={t('keys.shortcutsDescription')}
            onPress={() => navigation.navigate('Shortcuts')}
          />
          <Row
            icon="keypad-outline"
            title={t('keys.title')}
            description={t('keys.description')}
            onPress={() => navigation.navigate('Keys')}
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
            icon="cloud-download-outline"
            title={t('downloads.storage')}
            description={t('downloads.storageDescription')}
            onPress={() => navigation.navigate('Storage')}
          />
          <Row
            icon="shield-checkmark-outline"
            title={t('backup.title')}
            description={t('backup.description')}
            onPress={() => navigation.navigate('Backup')}
          />
          <Row
            icon="information-circle-outline"
            title={t('about.title')}
            description={t('about.description')}
            onPress={() => navigation.navigate('About')}
          />
        </Card>
        <RestoreArrangementSwitch onToggle={() => navigation.navigate('RestoreArrangement')} />
      </Group>
    </Page>
  );
}
