import { useLocalization } from '@/context/LanguageContext';
import { useSettings } from '@/context/SettingsContext';
import type { PlaybackFailure } from '@/domain/speech/playback/position';
import { getRemainingMinutes, type SleepTimer } from '@/domain/speech/playback/sleepTimer';

export function formatSpeed(speed: number): string {
  return `${speed}×`;
}

interface SpeechFormatter {
  accentName: string;
  formatFailure: (failure: PlaybackFailure) => string;
  /** Undefined while the timer is off. */
  formatSleepTimer: (timer: SleepTimer) => string | undefined;
}

export function useSpeechFormatter(): SpeechFormatter {
  const { t } = useLocalization();
  const accentName = t(`speech.accents.${useSettings().settings.accent}`);
  return {
    accentName,
    formatFailure: (failure) => t(`speech.failures.${failure}`, { accent: accentName }),
    formatSleepTimer(timer) {
      if (timer.kind === 'sectionEnd') return t('speech.sleepSectionEnd');
      const minutes = getRemainingMinutes(timer);
      return minutes === undefined ? undefined : t('speech.sleepRemaining', { minutes });
    },
  };
}
