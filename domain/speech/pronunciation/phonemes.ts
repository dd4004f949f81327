import type { Accent } from '../accent';

// prettier-ignore
export const CONSONANTS = [
  'p', 't', 'k', 'b', 'd', 'g', 'ts', 'f', 's', 'ʃ', 'x', 'h', 'v', 'z', 'm', 'n', 'l', 'r', 'j',
] as const;

export type Consonant = (typeof CONSONANTS)[number];
export type VowelPhoneme = 'a' | 'ɛ' | 'i' | 'ɔ' | 'u' | 'ə' | 'aj' | 'ej' | 'ɔj';
export type Phoneme = Consonant | VowelPhoneme;

/** The vowels of the pointing, divided as finely as any accent needs. */
export type Vowel =
  | 'patach'
  | 'openKamatz'
  | 'closedKamatz'
  | 'segol'
  | 'stressedOpenSegol'
  | 'tsere'
  | 'hiriq'
  | 'holam'
  | 'shuruk'
  | 'sheva';

export interface Syllable {
  onset: Consonant[];
  vowel: Vowel;
  coda: Consonant[];
}

/** A word in either accent. */
export interface Pronunciation {
  syllables: Syllable[];
  stressIndex: number;
}

export const VOWEL_PHONEMES: Record<Accent, Record<Vowel, VowelPhoneme>> = {
  litvish: {
    patach: 'a',
    openKamatz: 'ɔ',
    closedKamatz: 'ɔ',
    segol: 'ɛ',
    stressedOpenSegol: 'ɛ',
    tsere: 'ej',
    hiriq: 'i',
    holam: 'ɔj',
    shuruk: 'u',
    sheva: 'ə',
  },
  chassidish: {
    patach: 'a',
    openKamatz: 'u',
    closedKamatz: 'ɔ',
    segol: 'ɛ',
    stressedOpenSegol: 'ej',
    tsere: 'aj',
    hiriq: 'i',
    holam: 'ɔj',
    shuruk: 'i',
    sheva: 'ə',
  },
};

export function listPhonemes({ onset, vowel, coda }: Syllable, accent: Accent): Phoneme[] {
  return [...onset, VOWEL_PHONEMES[accent][vowel], ...coda];
}

/** Returns the word in IPA. A word of one syllable has no stress mark. */
export function formatIpa({ syllables, stressIndex }: Pronunciation, accent: Accent): string {
  return syllables
    .map((syllable, index) => {
      const stressMark = index === stressIndex && syllables.length > 1 ? 'ˈ' : '';
      return stressMark + listPhonemes(syllable, accent).join('');
    })
    .join('');
}
