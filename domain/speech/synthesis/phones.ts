import { CONSONANTS } from '../pronunciation/phonemes';

export const SILENCE = '#';
export const GLOTTAL_STOP = 'ʔ';
/** The end of a diphthong. */
export const GLIDE = 'ɪ';
const VOWEL_PHONES = ['a', 'ɛ', 'i', 'ɔ', 'u', 'ə'] as const;

/** The sounds that a pack records, in the order of its unit table. A change needs a new pack version. */
export const PHONES = [SILENCE, GLOTTAL_STOP, GLIDE, ...VOWEL_PHONES, ...CONSONANTS] as const;

export type Phone = (typeof PHONES)[number];

const VOWELS: ReadonlySet<Phone> = new Set(VOWEL_PHONES);
const STOPS: ReadonlySet<Phone> = new Set(['p', 't', 'k', 'b', 'd', 'g', 'ts']);
const UNVOICED_PHONES: ReadonlySet<Phone> = new Set([SILENCE, 'p', 't', 'k', 'ts', 'f', 's', 'ʃ', 'x']);

export function isVowel(phone: Phone): boolean {
  return VOWELS.has(phone);
}

export function isStop(phone: Phone): boolean {
  return STOPS.has(phone);
}

export function isVoiced(phone: Phone): boolean {
  return !UNVOICED_PHONES.has(phone);
}
