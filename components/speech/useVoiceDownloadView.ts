import type { ComponentProps } from 'react';

import type { Button } from '@/components/common/Button';
import type { ProgressBar } from '@/components/common/ProgressBar';
import { useDownloadFormatter } from '@/components/downloads/useDownloadFormatter';
import { useLocalization } from '@/context/LanguageContext';
import { useSettings } from '@/context/SettingsContext';
import { useSpeech, useVoiceDownload } from '@/context/SpeechContext';

interface VoiceDownloadView {
  /** Absent until the download is requested. */
  progress?: ComponentProps<typeof ProgressBar>;
  failureMessage?: string;
  /** One button serves every state, so that the screen reader's cursor stays on it. */
  button: ComponentProps<typeof Button>;
}

/** The state on screen is already right, and a toast must not appear in the Reader. */
function logFailure(error: unknown): void {
  console.warn('the pause of a voice download was not written', error);
}

/** Describes the unfinished download of the chosen accent's voice. */
export function useVoiceDownloadView(): VoiceDownloadView {
  const { t } = useLocalization();
  const { accent } = useSettings().settings;
  const { voices } = useSpeech();
  const download = useVoiceDownload(accent);
  const { formatProgress } = useDownloadFormatter();
  const onPress = (): void => voices.downloadVoice(accent);
  if (!download) {
    return {
      button: {
        label: t('speech.downloadVoice'),
        icon: 'cloud-download-outline',
        variant: 'filled',
        onPress,
      },
    };
  }

  const { state, failure, downloadedBytes, totalBytes } = download;
  const progress = {
    title: t(state === 'downloading' ? 'speech.downloadingVoice' : `downloads.states.${state}`),
    detail: formatProgress(download),
    fraction: totalBytes > 0 ? downloadedBytes / totalBytes : 0,
  };
  if (failure) {
    const isServerFailure = failure === 'server' || failure === 'noText';
    return {
      progress,
      failureMessage: t(isServerFailure ? 'speech.voiceServerFailure' : `downloads.failures.${failure}`),
      button: { label: t('common.retry'), icon: 'refresh', onPress },
    };
  }
  if (state === 'paused') {
    return { progress, button: { label: t('downloads.resume'), icon: 'refresh', onPress } };
  }
  const pauseDownload = (): void => void voices.pauseDownload(accent).catch(logFailure);
  return { progress, button: { label: t('downloads.pause'), icon: 'pause', onPress: pauseDownload } };
}
