import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempDisposableSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, it } from 'node:test';

import { ACCENTS } from '@/domain/speech/accent';
import { splitPhrases, type Phrase, type SpeechLanguage } from '@/domain/speech/phrases';
import { transcribePhrases } from '@/domain/speech/pronunciation/pronounce';
import { synthesizePhrase } from '@/domain/speech/synthesizer';
import type { VoicePack } from '@/domain/speech/voicePack';
import { encodeWav } from '@/domain/speech/wav';
import { readVoicePack } from '@/tools/voices/packFiles';

import { countCorpusWords } from './speechCorpus';
import { listFrequentWords, measureIdentification, VOCABULARY_SIZE } from './speechIdentification';
import { assertNoProblems } from './support/assertions';
import { readCorpusJson } from './support/corpus';

/** Every fifth word is spoken. `npm run bench -- speechIdentification` speaks them all, at three speeds. */
const SAMPLING_INTERVAL = 5;
const MIN_IDENTIFICATION_RATE = 0.88;
const SPEEDS = [0.5, 1, 2];
const VERSE_COUNT = 3;
const MAX_DURATION_ERROR = 0.05;
const IPA_WORD_PATTERN = /^[a-zʃɛɔəˈ]*[aeiuɛɔə][a-zʃɛɔəˈ]*$/;
const PARAGRAPH_SIGN_PATTERN = /[({[][פס][)}\]]|\u05C3[פס]$/g;
const PITCH_SCRIPT = `Read from file: "speech.wav"
To Pitch: 0, 60, 400
median = Get quantile: 0, 0, 0.5, "Hertz"
writeInfoLine: median
`;

const wordCounts = { he: countCorpusWords('he'), yi: countCorpusWords('yi') };

function splitText(text: string, language: SpeechLanguage = 'he'): Phrase[] {
  return splitPhrases({ language: 'he', text, spans: [] }, { language });
}

function speakGenesis(voice: VoicePack, speed: number): Int16Array[] {
  const [verses = []] = readCorpusJson<{ text: string[][] }>(
    "texts/Genesis/he/Tanach with Ta'amei Hamikra.json",
  ).text;
  const phrases = splitText(verses.slice(0, VERSE_COUNT).join(' '));
  return phrases.map((phrase) => synthesizePhrase(voice, phrase, speed));
}

function measureMedianPitchHz(wav: Uint8Array): number {
  const directory = mkdtempDisposableSync(join(tmpdir(), 'nekudot-pitch-'));
  try {
    writeFileSync(join(directory.path, 'speech.wav'), wav);
    writeFileSync(join(directory.path, 'pitch.praat'), PITCH_SCRIPT);
    return Number(
      execFileSync('praat', ['--run', join(directory.path, 'pitch.praat')], { encoding: 'utf8' }),
    );
  } finally {
    directory.remove();
  }
}

function countSamples(chunks: readonly Int16Array[]): number {
  return chunks.reduce((sum, chunk) => sum + chunk.length, 0);
}

describe('every word of the corpus', () => {
  for (const language of ['he', 'yi'] as const) {
    it(`in the language ${language} yields phonemes with a vowel`, (context) => {
      const words = [...wordCounts[language].keys()].filter((word) =>
        /[א-ת]/.test(word.replace(PARAGRAPH_SIGN_PATTERN, '')),
      );

      const problems = words.flatMap((word) => {
        const ipa = transcribePhrases(splitText(word, language), 'chassidish');
        return ipa.split(' ').every((part) => IPA_WORD_PATTERN.test(part)) ? [] : [`${word}: "${ipa}"`];
      });

      context.diagnostic(`${words.length} distinct words`);
      assertNoProblems(problems);
    });
  }
});

for (const accent of ACCENTS) {
  describe(`the ${accent} voice`, () => {
    const voice = readVoicePack(accent);

    it('has at least 88% of its words identified', (context) => {
      const vocabulary = listFrequentWords(wordCounts.he, accent, VOCABULARY_SIZE);
      const spokenWords = vocabulary.filter((_, index) => index % SAMPLING_INTERVAL === 0);

      const rate = measureIdentification(voice, vocabulary, spokenWords, 1);

      context.diagnostic(`${(100 * rate).toFixed(1)}% of ${spokenWords.length} words`);
      assert.ok(rate >= MIN_IDENTIFICATION_RATE);
    });

    for (const speed of SPEEDS) {
      it(`has a median pitch of 110 to 140 Hz at speed ${speed}`, (context) => {
        const pitchHz = measureMedianPitchHz(encodeWav(speakGenesis(voice, speed), voice.sampleRate));

        context.diagnostic(`${pitchHz.toFixed(1)} Hz`);
        assert.ok(pitchHz >= 110 && pitchHz <= 140);
      });

      it(`divides its duration by the speed ${speed}`, () => {
        const ratio =
          (countSamples(speakGenesis(voice, speed)) * speed) / countSamples(speakGenesis(voice, 1));

        assert.ok(Math.abs(ratio - 1) <= MAX_DURATION_ERROR, `The ratio is ${ratio}.`);
      });

      it(`is loud enough and does not clip at speed ${speed}`, () => {
        const peaks = speakGenesis(voice, speed).map((chunk) =>
          chunk.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0),
        );

        assert.ok(
          Math.min(...peaks) > 8000 && Math.max(...peaks) < 32767,
          `The peaks are ${peaks.join(', ')}.`,
        );
      });
    }
  });
}
