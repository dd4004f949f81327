import type { Phrase } from './phrases';
import { pronouncePhrase } from './pronunciation/pronounce';
import { renderSegments } from './synthesis/overlapAdd';
import { planSegments } from './synthesis/prosody';
import type { VoicePack } from './voicePack';

const MIN_SPEED = 0.5;
const MAX_SPEED = 2;

/** Returns the samples of `phrase` and of the pause after it. `speed` scales the durations, not the pitch. */
export function synthesizePhrase(voice: VoicePack, phrase: Phrase, speed: number): Int16Array {
  if (!(speed >= MIN_SPEED && speed <= MAX_SPEED)) {
    throw new RangeError(`speed is ${speed}; expected a number from ${MIN_SPEED} to ${MAX_SPEED}.`);
  }
  return renderSegments(voice, planSegments(pronouncePhrase(phrase), phrase.boundary, voice.accent), speed);
}
