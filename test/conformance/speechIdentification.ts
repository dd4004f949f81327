// Measures intelligibility: PocketSphinx's American English model picks each spoken word from a list of 500.
import { execFileSync } from 'node:child_process';
import { mkdtempDisposableSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Accent } from '@/domain/speech/accent';
import { splitPhrases, type Phrase } from '@/domain/speech/phrases';
import { isPointed } from '@/domain/speech/points';
import { listPhonemes, type Phoneme } from '@/domain/speech/pronunciation/phonemes';
import { pronouncePhrase } from '@/domain/speech/pronunciation/pronounce';
import { synthesizePhrase } from '@/domain/speech/synthesizer';
import type { VoicePack } from '@/domain/speech/voicePack';
import { resampleAudio } from '@/tools/voices/resample';

export interface TestWord {
  phrase: Phrase;
  phonemes: Phoneme[];
}

/** The voice was tuned on less frequent words only, so none of these influenced it. */
export const VOCABULARY_SIZE = 500;
const MIN_PHONE_COUNT = 4;
const MAX_PHONE_COUNT = 8;
const RECOGNIZER_SAMPLE_RATE = 16000;
const PADDING_SAMPLE_COUNT = 0.1 * RECOGNIZER_SAMPLE_RATE;
/** Uniform noise about 60 dB under the speech, because the recogniser cannot take digital silence. */
const NOISE_AMPLITUDE = 8;
const MODEL_DIRECTORY = '/usr/share/pocketsphinx/model/en-us/en-us';
const SEARCH_OPTIONS = '-remove_silence no -bestpath no -beam 1e-80 -pbeam 1e-80 -wbeam 1e-60'.split(' ');

// prettier-ignore
const ARPABET: Record<Exclude<Phoneme, 'x'>, string> = {
  a: 'AA', ɛ: 'EH', i: 'IY', ɔ: 'AO', u: 'UW', ə: 'AH', aj: 'AY', ej: 'EY', ɔj: 'OY', p: 'P', t: 'T', k: 'K',
  b: 'B', d: 'D', g: 'G', ts: 'T S', f: 'F', s: 'S', ʃ: 'SH', h: 'HH', v: 'V', z: 'Z', m: 'M', n: 'N', l: 'L',
  r: 'R', j: 'Y',
};
/** English has no x, so a word is listed with each of these in its place. */
const X_SUBSTITUTES = ['HH', 'K'];

/** Returns the `count` most frequent pointed words of 4 to 8 phones that sound different in `accent`. */
export function listFrequentWords(counts: Map<string, number>, accent: Accent, count: number): TestWord[] {
  const words = new Map<string, TestWord>();
  for (const [text] of [...counts].sort((first, second) => second[1] - first[1])) {
    if (words.size === count) break;
    const [phrase] = splitPhrases({ language: 'he', text, spans: [] });
    if (!isPointed(text) || phrase?.words.length !== 1) continue;
    const syllables = pronouncePhrase(phrase).flatMap((word) => word.syllables);
    const phonemes = syllables.flatMap((syllable) => listPhonemes(syllable, accent));
    const key = phonemes.join('');
    if (phonemes.length < MIN_PHONE_COUNT || phonemes.length > MAX_PHONE_COUNT || words.has(key)) continue;
    words.set(key, { phrase: { ...phrase, boundary: 'sentence' }, phonemes });
  }
  return [...words.values()];
}

function formatDictionaryEntries({ phonemes }: TestWord, index: number): string[] {
  const spellings = X_SUBSTITUTES.map((substitute) =>
    phonemes
      .map((phoneme) => (phoneme === 'x' ? substitute : ARPABET[phoneme]))
      .join(' ')
      .replace(/AA Y(?! [AEIOU])/g, 'AY'),
  );
  return [...new Set(spellings)].map((spelling, variant) => `w${index}${variant ? '(2)' : ''} ${spelling}`);
}

/** Returns the word without its pause, at the recogniser's rate, padded and with repeatable noise. */
function recordWord(voice: VoicePack, { phrase }: TestWord, speed: number): Int16Array {
  const samples = synthesizePhrase(voice, phrase, speed);
  const speech = samples.subarray(0, samples.findLastIndex(Boolean) + 1);
  const resampled = resampleAudio(speech, voice.sampleRate, RECOGNIZER_SAMPLE_RATE);
  const clip = new Int16Array(resampled.length + 2 * PADDING_SAMPLE_COUNT);
  clip.set(resampled, PADDING_SAMPLE_COUNT);
  let seed = resampled.length;
  for (let index = 0; index < clip.length; index += 1) {
    seed = (seed * 48271) % 2147483647;
    clip[index] = (clip[index] ?? 0) + Math.round((seed / 2 ** 30 - 1) * NOISE_AMPLITUDE);
  }
  return clip;
}

/** Speaks each of `spokenWords`, and returns the word of `vocabulary` that the recogniser chose for it. */
export function recognizeWords(
  voice: VoicePack,
  vocabulary: readonly TestWord[],
  spokenWords: readonly TestWord[],
  speed: number,
): (TestWord | undefined)[] {
  const directory = mkdtempDisposableSync(join(tmpdir(), 'nekudot-speech-'));
  const writeFile = (name: string, content: string | Int16Array): void =>
    writeFileSync(join(directory.path, name), content);
  try {
    const alternatives = vocabulary.map((_, index) => `w${index}`).join(' | ');
    writeFile('words.jsgf', `#JSGF V1.0;\ngrammar words;\npublic <word> = ${alternatives};\n`);
    writeFile('words.dict', `${vocabulary.flatMap(formatDictionaryEntries).join('\n')}\n`);
    writeFile('clips.txt', spokenWords.map((_, index) => `${index}\n`).join(''));
    spokenWords.forEach((word, index) => writeFile(`${index}.raw`, recordWord(voice, word, speed)));

    const files = '-jsgf words.jsgf -dict words.dict -ctl clips.txt -hyp results.txt -logfn log.txt';
    const input = '-adcin yes -cepdir . -cepext .raw';
    const options = ['-hmm', MODEL_DIRECTORY, ...`${files} ${input}`.split(' '), ...SEARCH_OPTIONS];
    execFileSync('pocketsphinx_batch', options, { cwd: directory.path });

    const results = readFileSync(join(directory.path, 'results.txt'), 'utf8').split('\n');
    return spokenWords.map((_, index) => vocabulary[Number(/^w(\d+)/.exec(results[index] ?? '')?.[1])]);
  } finally {
    directory.remove();
  }
}

/** Returns the share of `spokenWords` that the recogniser identifies. */
export function measureIdentification(
  voice: VoicePack,
  vocabulary: readonly TestWord[],
  spokenWords: readonly TestWord[],
  speed: number,
): number {
  const recognized = recognizeWords(voice, vocabulary, spokenWords, speed);
  return spokenWords.filter((word, index) => recognized[index] === word).length / spokenWords.length;
}
