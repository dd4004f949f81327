import type { Settings } from '@/domain/settings/settings';
import type { RichText } from '@/domain/text/richText';
import { getTranslator } from '@/i18n/translator';
import { createObservableValue } from '@/services/device/observableValue';

import type { PlaybackController } from './PlaybackController';
import type { Speaker, Utterance } from './speaker';
import type { VoicePackLoader } from './VoicePackLoader';

/** From Avot 1:2. It has each vowel in which the accents differ, and no Divine Name. */
export const SAMPLE_TEXT: RichText = {
  language: 'he',
  text: 'עַל שְׁלֹשָׁה דְבָרִים הָעוֹלָם עוֹמֵד, עַל הַתּוֹרָה וְעַל הָעֲבוֹדָה וְעַל גְּמִילוּת חֲסָדִים.',
  spans: [],
};

/** Plays one sentence in the chosen accent and speed. A book that is being read pauses for it. */
export class SamplePlayer {
  readonly status = createObservableValue<'idle' | 'playing' | 'failed'>('idle');
  private readonly speaker: Speaker;
  private readonly voicePacks: VoicePackLoader;
  private readonly controller: PlaybackController;

  constructor(speaker: Speaker, voicePacks: VoicePackLoader, controller: PlaybackController) {
    this.speaker = speaker;
    this.voicePacks = voicePacks;
    this.controller = controller;
    controller.playback.subscribe(() => {
      if (controller.playback.getValue()?.status !== 'paused') this.status.setValue('idle');
    });
  }

  async playSample({ accent, speed, uiLang }: Settings): Promise<void> {
    this.controller.releaseSpeaker();
    this.status.setValue('playing');
    const voicePackBytes = await this.voicePacks.loadVoicePack(accent).catch(() => undefined);
    if (this.status.getValue() !== 'playing') return;
    if (!voicePackBytes) return this.status.setValue('failed');
    const t = getTranslator(uiLang);
    const title = t('speech.sample');
    const subtitle = t(`speech.accents.${accent}`);
    const utterances: Utterance[] = [{ text: SAMPLE_TEXT, isYiddish: false, title, subtitle, onStart() {} }];
    this.speaker.speak({
      voicePackBytes,
      speed,
      readUtterance: async () => utterances.shift(),
      onProgress() {},
      onEnglishError() {},
      onSystemStop: () => this.stopSample(),
      onEnd: (error) => this.stopSample(error ? 'failed' : 'idle'),
    });
  }

  stopSample(status: 'idle' | 'failed' = 'idle'): void {
    if (this.status.getValue() !== 'playing') return;
    this.speaker.stop();
    this.status.setValue(status);
  }
}
