import { useEffect, type ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { CardBlock } from '@/components/common/CardBlock';
import { Note } from '@/components/common/Note';
import { ProgressBar } from '@/components/common/ProgressBar';
import { useSaveReporter } from '@/components/common/useSaveReporter';
import { useDownloadFormatter } from '@/components/downloads/useDownloadFormatter';
import { useLocalization } from '@/context/LanguageContext';
import { useSettings } from '@/context/SettingsContext';
import { useSpeech, useSpeechValue, useVoiceDownload } from '@/context/SpeechContext';

import { ButtonPair } from './ButtonPair';
import { RemovableRow } from './RemovableRow';
import { useSpeechFormatter } from './useSpeechFormatter';
import { useVoiceDownloadView } from './useVoiceDownloadView';

/** The voice of the chosen accent: its download in every state, then its sample and its removal. */
export function VoiceCard(): ReactElement {
  const { t } = useLocalization();
  const { accent } = useSettings().settings;
  const { voices } = useSpeech();
  const download = useVoiceDownload(accent);
  const { formatSize } = useDownloadFormatter();
  const reportSave = useSaveReporter();
  const { progress, failureMessage, button } = useVoiceDownloadView();
  const removeVoice = (): void => reportSave(voices.removeVoice(accent));
  const voiceName = t('speech.voiceName', { accent: useSpeechFormatter().accentName });

  if (download?.state === 'complete') {
    return (
      <Card>
        <RemovableRow
          key={accent}
          title={voiceName}
          description={`${t('downloads.states.complete')}, ${formatSize(download.totalBytes)}`}
          removeLabel={t('speech.removeVoice')}
          question={t('speech.removeVoiceQuestion')}
          onRemove={removeVoice}
        />
        <SampleButton />
      </Card>
    );
  }
  return (
    <Card>
      <CardBlock>
        {progress ? (
          <ProgressBar {...progress} />
        ) : (
          <AppText color="mutedText">{t('speech.downloadVoiceDescription', { voice: voiceName })}</AppText>
        )}
        {failureMessage && <Note>{failureMessage}</Note>}
        <ButtonPair
          first={button}
          second={progress && { label: t('downloads.stop'), icon: 'stop', onPress: removeVoice }}
        />
      </CardBlock>
    </Card>
  );
}

function SampleButton(): ReactElement {
  const { t } = useLocalization();
  const { settings } = useSettings();
  const { sample } = useSpeech();
  const status = useSpeechValue((speech) => speech.sample.status);
  const isPlaying = status === 'playing';
  useEffect(() => () => sample.stopSample(), [sample, settings.accent, settings.speed]);
  return (
    <CardBlock>
      <Button
        label={t(isPlaying ? 'speech.stopSample' : 'speech.playSample')}
        icon={isPlaying ? 'stop' : 'volume-high-outline'}
        onPress={() => (isPlaying ? sample.stopSample() : void sample.playSample(settings))}
      />
      {status === 'failed' && <Note>{t('speech.failures.audioFailed')}</Note>}
    </CardBlock>
  );
}
