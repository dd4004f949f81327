import * as points from '../points';
import { hasKamatzKatan } from './kamatzKatan';
import { getConsonant, parseLetters, SHURUK, type Letter } from './letters';
import type { Consonant, Pronunciation, Syllable, Vowel } from './phonemes';
import { countUnstressedLetters, isReducedVowel } from './stress';

const VOWELS_BY_POINT: Record<string, Vowel> = {
  [points.SHEVA]: 'sheva',
  [points.HATAF_SEGOL]: 'segol',
  [points.HATAF_PATACH]: 'patach',
  [points.HATAF_KAMATZ]: 'closedKamatz',
  [points.HIRIQ]: 'hiriq',
  [points.TSERE]: 'tsere',
  [points.SEGOL]: 'segol',
  [points.PATACH]: 'patach',
  [points.KAMATZ]: 'openKamatz',
  [points.HOLAM]: 'holam',
  [points.KUBUTZ]: 'shuruk',
  [SHURUK]: 'shuruk',
};

function isShevaNa(letters: readonly Letter[], index: number): boolean {
  const letter = letters[index];
  const previous = letters[index - 1];
  const next = letters[index + 1];
  if (!letter) return false;
  // Shtayim and shtei are the only words that begin with two consonants.
  if (!previous) return !(letter.character === 'ש' && next?.character === 'ת' && next.hasDagesh);
  if (!next || (next.vowel === points.SHEVA && index + 2 === letters.length)) return false;
  if (previous.vowel === points.SHEVA) return index > 1 || letter.hasDagesh || next.vowel !== points.SHEVA;
  return (letter.hasDagesh && previous.vowel !== '') || next.character === letter.character;
}

function getVowel(letters: readonly Letter[], index: number): Vowel | undefined {
  const vowel = letters[index]?.vowel ?? '';
  if (vowel === points.SHEVA && !isShevaNa(letters, index)) return undefined;
  return hasKamatzKatan(letters, index) ? 'closedKamatz' : VOWELS_BY_POINT[vowel];
}

function hasFurtivePatach(letters: readonly Letter[], word: string): boolean {
  const last = letters.at(-1);
  const isGuttural =
    last?.character === 'ח' || last?.character === 'ע' || (last?.character === 'ה' && last.hasDagesh);
  const isWrittenLast = points.extractLetters(word).endsWith(last?.character ?? '');
  return isGuttural && isWrittenLast && last.vowel === points.PATACH && letters.length > 1;
}

/** Returns the pronunciation of a normalised, pointed Hebrew or Aramaic word. */
export function pronounceHebrew(word: string): Pronunciation {
  const letters = parseLetters(word);
  if (hasFurtivePatach(letters, word)) {
    const [guttural] = letters.splice(-1, 1, {
      character: 'א',
      vowel: points.PATACH,
      hasDagesh: false,
      isSin: false,
    });
    if (guttural) letters.push({ ...guttural, vowel: '' });
  }

  const unstressedCount = countUnstressedLetters(letters, word.startsWith('ו'));
  const syllables: Syllable[] = [];
  const stressableIndexes: number[] = [];
  const openSegolIndexes: number[] = [];
  let onset: Consonant[] = [];
  letters.forEach((letter, index) => {
    const consonant = getConsonant(letter);
    const vowel = getVowel(letters, index);
    const last = syllables.at(-1);
    if (!vowel) {
      const isRepeatedGlide = consonant === 'j' && (last?.vowel === 'holam' || last?.vowel === 'tsere');
      if (consonant && !isRepeatedGlide) (last?.coda ?? onset).push(consonant);
      return;
    }
    if (index >= unstressedCount && !isReducedVowel(letter.vowel)) stressableIndexes.push(syllables.length);
    if (letter.vowel === points.SEGOL && !letters[index + 1]?.hasDagesh)
      openSegolIndexes.push(syllables.length);
    syllables.push({ onset: consonant ? [...onset, consonant] : onset, vowel, coda: [] });
    onset = [];
  });

  const last = syllables.at(-1);
  if (!last) return { syllables: [{ onset, vowel: 'sheva', coda: [] }], stressIndex: 0 };
  if (last.vowel === 'openKamatz' && last.coda.length > 0) last.vowel = 'closedKamatz';
  const stressIndex = stressableIndexes.at(-2) ?? stressableIndexes.at(-1) ?? syllables.length - 1;
  const stressed = syllables[stressIndex];
  if (stressed?.coda.length === 0 && openSegolIndexes.includes(stressIndex))
    stressed.vowel = 'stressedOpenSegol';
  return { syllables, stressIndex };
}
