import { CONSONANTS } from '../pronunciation/phonemes';

export const SILENCE = '#';
export const VOWEL_PHONES = ['a', 'ɛ', 'i', 'ɔ', 'u', 'ə'] as const;

/** The sounds that a pack records, in the order of its unit table. A change needs a new pack version. */
export const PHONES = [SILENCE, ...VOWEL_PHONES, ...CONSONANTS] as const;

export type Phone = (typeof PHONES)[number];

const UNVOICED_PHONES: ReadonlySet<Phone> = new Set([SILENCE, 'p', 't', 'k', 'ts', 'f', 's', 'ʃ', 'x']);

export function isVoiced(phone: Phone): boolean {
  return !UNVOICED_PHONES.has(phone);
}
