import type { Accent } from '../accent';
import type { Phrase } from '../phrases';
import { SILENCE, type Phone } from './phones';
import { listPhonemes, type Pronunciation } from '../pronunciation/phonemes';

/** A phone with its duration at speed 1 and the pitch at its end. */
export interface Segment {
  phone: Phone;
  durationMs: number;
  pitchHz: number;
}

// prettier-ignore
const DURATIONS_MS: Record<Phone, number> = {
  '#': 10, a: 120, ɛ: 110, i: 105, ɔ: 120, u: 105, ə: 65, p: 95, t: 90, k: 100, b: 75, d: 70, g: 75, ts: 125,
  f: 100, s: 115, ʃ: 120, x: 105, h: 70, v: 65, z: 85, m: 75, n: 70, l: 65, r: 60, j: 65,
};
const PAUSES_MS: Record<Phrase['boundary'], number> = {
  word: 10,
  minor: 150,
  major: 300,
  sentence: 550,
  question: 550,
};

export function planSegments(
  words: readonly Pronunciation[],
  boundary: Phrase['boundary'],
  accent: Accent,
): Segment[] {
  const segments: Segment[] = [];
  for (const { syllables, stressIndex } of words) {
    syllables.forEach((syllable, index) => {
      for (const phoneme of listPhonemes(syllable, accent)) {
        const phones = (phoneme === 'ts' ? [phoneme] : [...phoneme.replace('e', 'ɛ')]) as Phone[];
        for (const phone of phones) {
          const isStressed = index === stressIndex;
          segments.push({
            phone,
            durationMs: DURATIONS_MS[phone] * (isStressed ? 1.1 : 0.9),
            pitchHz: isStressed ? 145 : 130,
          });
        }
      }
    });
  }
  segments.forEach((segment, index) => {
    segment.pitchHz *= 1.04 - (0.17 * index) / segments.length;
  });
  return [
    { phone: SILENCE, durationMs: DURATIONS_MS[SILENCE], pitchHz: 130 },
    ...segments,
    { phone: SILENCE, durationMs: PAUSES_MS[boundary], pitchHz: 115 },
  ];
}
