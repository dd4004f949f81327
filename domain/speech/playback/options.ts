import type { Cycle, Layer } from '@/domain/cycles/cycle';
import type { Language } from '@/domain/language';
import type { Settings } from '@/domain/settings/settings';

export interface PlaybackOptions extends Pick<Settings, 'accent' | 'speed'> {
  /** The layers that are spoken for each paragraph, in order. */
  layers: Layer[];
  textLang: Language;
  continueChapter: boolean;
}

/** The overrides of `cycle` win over `settings`. */
export function resolvePlaybackOptions(settings: Settings, cycle: Cycle): PlaybackOptions {
  const mode = cycle.readAloudMode === 'inherit' ? settings.readAloudMode : cycle.readAloudMode;
  return {
    accent: settings.accent,
    speed: settings.speed,
    layers: mode === 'textOnly' ? cycle.layers.slice(0, 1) : cycle.layers,
    textLang: settings.textLang,
    continueChapter: cycle.continueChapter ?? settings.continueChapter,
  };
}
