import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { CardBlock } from '@/components/common/CardBlock';
import { Group } from '@/components/common/Group';
import { Note } from '@/components/common/Note';
import { Page } from '@/components/common/Page';
import { Row } from '@/components/common/Row';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useSettingsEditor } from '@/components/settings/useSettingsEditor';
import { SpeedRow } from '@/components/speech/SpeedRow';
import { VoiceCard } from '@/components/speech/VoiceCard';
import { useLocalization } from '@/context/LanguageContext';
import { useServices } from '@/context/ServicesContext';
import { SPEECH_MODES } from '@/domain/settings/settings';
import { ACCENTS } from '@/domain/speech/accent';

import type { ScreenProps } from './routes';

export function SpeechSettingsScreen({ navigation }: ScreenProps<'SpeechSettings'>): ReactElement {
  const { t } = useLocalization();
  const { speaker } = useServices();
  const [settings, changeSettings] = useSettingsEditor();
  const hasEnglishVoice = useQuery({
    queryKey: ['hasEnglishVoice'],
    queryFn: () => speaker.hasEnglishVoice(),
    staleTime: 0,
  }).data;
  return (
    <Page title={t('speech.title')}>
      <Group title={t('speech.voice')}>
        <Card>
          <CardBlock>
            <SegmentedControl
              label={t('speech.accent')}
              values={ACCENTS}
              selectedValue={settings.accent}
              formatValue={(accent) => t(`speech.accents.${accent}`)}
              onSelect={(accent) => changeSettings({ accent })}
            />
            <Note>{t(`speech.accentNotes.${settings.accent}`)}</Note>
          </CardBlock>
          <SpeedRow />
        </Card>
        <VoiceCard />
      </Group>
      <Group title={t('speech.content')}>
        <Card>
          <CardBlock>
            <SegmentedControl
              label={t('speech.content')}
              values={SPEECH_MODES}
              selectedValue={settings.readAloudMode}
              formatValue={(mode) => t(`speech.modes.${mode}`)}
              onSelect={(readAloudMode) => changeSettings({ readAloudMode })}
            />
            <Note>{t(`speech.modeNotes.${settings.readAloudMode}`)}</Note>
          </CardBlock>
          <SwitchRow
            title={t('speech.continueChapter')}
            isOn={settings.continueChapter}
            onChange={(continueChapter) => changeSettings({ continueChapter })}
          />
        </Card>
        {hasEnglishVoice === false && <Note>{t('speech.failures.noEnglishVoice')}</Note>}
      </Group>
      <Card>
        <Row
          icon="document-text-outline"
          title={t('speech.license')}
          description={t('speech.licenseDescription')}
          onPress={() => navigation.navigate('VoiceLicense')}
        />
      </Card>
    </Page>
  );
}
