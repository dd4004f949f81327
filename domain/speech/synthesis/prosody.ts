import type { Accent } from '../accent';
import type { Phrase } from '../phrases';
import { GLIDE, GLOTTAL_STOP, SILENCE, type Phone } from './phones';
import {
  VOWEL_PHONEMES,
  type Pronunciation,
  type Syllable,
  type VowelPhoneme,
} from '../pronunciation/phonemes';

type Sound = Exclude<Phone, typeof SILENCE>;

/** A phone with its duration at speed 1 and the pitch at its end. */
export interface Segment {
  phone: Phone;
  durationMs: number;
  pitchHz: number;
}

// prettier-ignore
const DURATIONS_MS: Record<Sound, number> = {
  ʔ: 42, ɪ: 79, a: 132, ɛ: 121, i: 114, ɔ: 132, u: 114, ə: 72,
  p: 114, t: 108, k: 121, b: 90, d: 84, g: 90, ts: 151,
  f: 121, s: 139, ʃ: 145, x: 127, h: 84, v: 88, z: 103, m: 90, n: 84, l: 79, r: 72, j: 79,
};
const DURATION_FACTORS = {
  phraseOnset: 1.3,
  stressedOnset: 1.05,
  stressedVowel: 1.2,
  unstressedVowel: 0.9,
  diphthongStart: 0.9,
  finalRhyme: 1.25,
  finalOpenVowel: 1.35,
};

/** Near the speaker's own pitch, because a larger change distorts the recording. */
const BASE_PITCH_HZ = 135;
const STRESS_PITCH_FACTOR = 1.12;

interface Intonation {
  pauseMs: number;
  /** The share by which the pitch falls from the start of the phrase to its end. */
  fall: number;
  /** The share by which the pitch rises over the last syllable. */
  finalRise: number;
}

const INTONATIONS: Record<Phrase['boundary'], Intonation> = {
  word: { pauseMs: 45, fall: 0.07, finalRise: 0.04 },
  minor: { pauseMs: 180, fall: 0.1, finalRise: 0.1 },
  major: { pauseMs: 330, fall: 0.13, finalRise: 0.04 },
  sentence: { pauseMs: 600, fall: 0.165, finalRise: 0 },
  question: { pauseMs: 600, fall: 0.07, finalRise: 0.28 },
};

// prettier-ignore
const PHONES_BY_VOWEL: Record<VowelPhoneme, readonly Sound[]> = {
  a: ['a'], ɛ: ['ɛ'], i: ['i'], ɔ: ['ɔ'], u: ['u'], ə: ['ə'], aj: ['a', GLIDE], ej: ['ɛ', GLIDE], ɔj: ['ɔ', GLIDE],
};

interface SyllablePosition {
  isStressed: boolean;
  /** Whether a pause follows. */
  isFinal: boolean;
}

function createSegment(phone: Sound, durationFactor: number, isRaised = false): Segment {
  const pitchHz = BASE_PITCH_HZ * (isRaised ? STRESS_PITCH_FACTOR : 1);
  return { phone, durationMs: DURATIONS_MS[phone] * durationFactor, pitchHz };
}

function planSyllable(
  syllable: Syllable,
  accent: Accent,
  { isStressed, isFinal }: SyllablePosition,
): Segment[] {
  const vowelPhones = PHONES_BY_VOWEL[VOWEL_PHONEMES[accent][syllable.vowel]];
  const endsInGlide = vowelPhones.length === 1 && syllable.coda[0] === 'j';
  const nucleus: readonly Sound[] = endsInGlide ? [...vowelPhones, GLIDE] : vowelPhones;
  const coda = syllable.coda.slice(endsInGlide ? 1 : 0);

  const finalFactor = coda.length > 0 ? DURATION_FACTORS.finalRhyme : DURATION_FACTORS.finalOpenVowel;
  const rhymeFactor = isFinal ? finalFactor : 1;
  const vowelFactor = rhymeFactor * DURATION_FACTORS[isStressed ? 'stressedVowel' : 'unstressedVowel'];
  const onsetFactor = isStressed ? DURATION_FACTORS.stressedOnset : 1;
  return [
    ...syllable.onset.map((phone) => createSegment(phone, onsetFactor, isStressed)),
    ...nucleus.map((phone, index) => {
      const shareFactor = index < nucleus.length - 1 ? DURATION_FACTORS.diphthongStart : 1;
      return createSegment(phone, vowelFactor * shareFactor, isStressed);
    }),
    ...coda.map((phone) => createSegment(phone, rhymeFactor)),
  ];
}

/** Gives each phone of a phrase its duration and pitch, and adds the pause that `boundary` calls for. */
export function planSegments(
  words: readonly Pronunciation[],
  boundary: Phrase['boundary'],
  accent: Accent,
): Segment[] {
  const segments: Segment[] = [];
  let lastSyllableStart = 0;
  words.forEach(({ syllables, stressIndex }, wordIndex) => {
    const isLastWord = wordIndex === words.length - 1;
    syllables.forEach((syllable, index) => {
      // A word of one syllable leans on the next word.
      const isStressed = index === stressIndex && (syllables.length > 1 || isLastWord);
      const isFinal = isLastWord && index === syllables.length - 1 && boundary !== 'word';
      const planned = planSyllable(syllable, accent, { isStressed, isFinal });
      const previous = segments.at(-1);
      // Without a break, two like vowels would be heard as one.
      const isHiatus = syllable.onset.length === 0 && previous?.phone === planned[0]?.phone;
      if (isHiatus) segments.push(createSegment(GLOTTAL_STOP, 1));
      if (!previous && planned[0] && syllable.onset.length > 0)
        planned[0].durationMs *= DURATION_FACTORS.phraseOnset;
      lastSyllableStart = segments.length;
      segments.push(...planned);
    });
  });

  const { pauseMs, fall, finalRise } = INTONATIONS[boundary];
  segments.forEach((segment, index) => {
    const riseShare = Math.max(0, index + 1 - lastSyllableStart) / (segments.length - lastSyllableStart);
    segment.pitchHz *= (1 - (fall * (index + 1)) / segments.length) * (1 + finalRise * riseShare);
  });
  return [...segments, { phone: SILENCE, durationMs: pauseMs, pitchHz: BASE_PITCH_HZ }];
}
