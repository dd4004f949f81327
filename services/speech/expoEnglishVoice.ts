import { speak, stop } from 'expo-speech';
import { Platform } from 'react-native';

import { findEnglishVoiceId, type SystemVoice } from '@/domain/speech/playback/english';

import type { EnglishVoice } from './audioOutput';

/** On iOS the rates from 1 to 2 cover the speeds from normal to about four times that. */
const IOS_SPEED_PER_RATE = 3;

function getSystemRate(speed: number): number {
  return Platform.OS === 'ios' && speed > 1 ? 1 + (speed - 1) / IOS_SPEED_PER_RATE : speed;
}

export function createExpoEnglishVoice(listVoices: () => Promise<SystemVoice[]>): EnglishVoice {
  let voiceId: string | undefined;
  let stopCount = 0;

  function speakText(text: string, speed: number, onEnd: (hasFailed: boolean) => void): void {
    const initialStopCount = stopCount;
    const guardCallback = (callback: () => void) => (): void => {
      if (stopCount === initialStopCount) callback();
    };
    speak(text, {
      language: 'en',
      voice: voiceId,
      rate: getSystemRate(speed),
      // The app's session is the one that may play in the background and in silent mode.
      useApplicationAudioSession: true,
      onDone: guardCallback(() => onEnd(false)),
      onError: guardCallback(() => onEnd(true)),
      // TalkBack cuts off the speech of other apps that share its engine, and no text must be lost.
      onStopped: guardCallback(() => speakText(text, speed, onEnd)),
    });
  }

  return {
    async detectVoice() {
      // Not cached, because the user can install or remove a voice at any time.
      voiceId = findEnglishVoiceId(await listVoices().catch(() => []));
      return voiceId !== undefined;
    },
    speak: speakText,
    stop() {
      stopCount += 1;
      void stop();
    },
  };
}
