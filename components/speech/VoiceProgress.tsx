import type { ReactElement } from 'react';

import { Note } from '@/components/common/Note';
import { ProgressBar } from '@/components/common/ProgressBar';
import { useDownloadFormatter } from '@/components/downloads/useDownloadFormatter';
import { useLocalization } from '@/context/LanguageContext';
import { useSpeech } from '@/context/SpeechContext';
import type { Accent } from '@/domain/speech/accent';
import type { VoiceDownload } from '@/services/speech/VoiceLibrary';

import { ButtonPair } from './ButtonPair';

/** The state on screen is already right, and a toast must not appear in the Reader. */
function logFailure(error: unknown): void {
  console.warn('a change of a voice download was not written', error);
}

/** An unfinished voice download, with the controls that its state allows. */
export function VoiceProgress({
  accent,
  download,
}: {
  accent: Accent;
  download: VoiceDownload;
}): ReactElement {
  const { t } = useLocalization();
  const { voices } = useSpeech();
  const { formatProgress } = useDownloadFormatter();
  const { state, failure, downloadedBytes, totalBytes } = download;
  const isStopped = state === 'paused' || state === 'failed';
  return (
    <>
      <ProgressBar
        title={t(`downloads.states.${state}`)}
        detail={formatProgress(download)}
        fraction={totalBytes > 0 ? downloadedBytes / totalBytes : 0}
      />
      {failure && (
        <Note>
          {t(
            failure === 'server' || failure === 'noText'
              ? 'speech.voiceServerFailure'
              : `downloads.failures.${failure}`,
          )}
        </Note>
      )}
      <ButtonPair
        first={{
          label: t(state === 'failed' ? 'common.retry' : isStopped ? 'downloads.resume' : 'downloads.pause'),
          icon: isStopped ? 'refresh' : 'pause',
          onPress: () =>
            isStopped ? voices.downloadVoice(accent) : void voices.pauseDownload(accent).catch(logFailure),
        }}
        second={{
          label: t('downloads.stop'),
          icon: 'stop',
          onPress: () => void voices.removeVoice(accent).catch(logFailure),
        }}
      />
    </>
  );
}
