import { readFileSync } from 'node:fs';

import type { Phrase } from '@/domain/speech/phrases';
import { synthesizePhrase } from '@/domain/speech/synthesizer';
import { parseVoicePack } from '@/domain/speech/voicePack';

const litvish = parseVoicePack(readFileSync('server/assets/voices/litvish.pack'));
const chassidish = parseVoicePack(readFileSync('server/assets/voices/chassidish.pack'));

function buildPhrase(text: string, boundary: Phrase['boundary'] = 'sentence'): Phrase {
  return { language: 'he', words: text.split(' '), boundary };
}

function measurePauseMs(samples: Int16Array): number {
  return ((samples.length - samples.findLastIndex(Boolean)) / litvish.sampleRate) * 1000;
}

describe('synthesizePhrase', () => {
  const phrase = buildPhrase('בָּרוּךְ אַתָּה');

  it.each([0.5, 2])('divides the duration by a speed of %d', (speed) => {
    const ratio =
      synthesizePhrase(litvish, phrase, 1).length / synthesizePhrase(litvish, phrase, speed).length;

    expect(ratio).toBeCloseTo(speed, 2);
  });

  it.each([0.4, 2.1, Number.NaN])('rejects a speed of %d', (speed) => {
    expect(() => synthesizePhrase(litvish, phrase, speed)).toThrow(`speed is ${speed}`);
  });

  it.each([
    ['word', 0],
    ['minor', 200],
    ['major', 300],
    ['sentence', 600],
  ] as const)('ends a phrase at a %s boundary with about %d ms of silence', (boundary, expectedMs) => {
    expect(measurePauseMs(synthesizePhrase(litvish, buildPhrase('שָׁם', boundary), 1))).toBeCloseTo(
      expectedMs,
      -2,
    );
  });

  it('speaks in the accent of the pack', () => {
    expect(synthesizePhrase(chassidish, phrase, 1)).not.toEqual(synthesizePhrase(litvish, phrase, 1));
  });

  it('has different sounds for chet and he', () => {
    expect(synthesizePhrase(litvish, buildPhrase('חֵן'), 1)).not.toEqual(
      synthesizePhrase(litvish, buildPhrase('הֵן'), 1),
    );
  });

  it('has another intonation for a question', () => {
    expect(synthesizePhrase(litvish, buildPhrase('לָמָּה', 'question'), 1)).not.toEqual(
      synthesizePhrase(litvish, buildPhrase('לָמָּה', 'sentence'), 1),
    );
  });
});
