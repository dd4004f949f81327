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

/** Moves the patach of a final guttural before that letter. */
function moveFurtivePatach(letters: Letter[], word: string): void {
  const last = letters.at(-1);
  if (letters.length < 2 || last?.vowel !== points.PATACH) return;
  const isGuttural = 'חע'.includes(last.character) || (last.character === 'ה' && last.hasDagesh);
  if (!isGuttural || !points.extractLetters(word).endsWith(last.character)) return;
  letters.splice(-1, 1, { ...last, character: 'א' }, { ...last, vowel: '' });
}

/** Returns whether the letter at `index` has a segol that is not closed by a doubled letter or a hataf vowel. */
function hasOpenSegol(letters: readonly Letter[], index: number): boolean {
  const next = letters[index + 1];
  return letters[index]?.vowel === points.SEGOL && !next?.hasDagesh && !isReducedVowel(next?.vowel ?? '');
}

/** Returns the syllables, each with the index of the letter that has its vowel. */
function listSyllables(letters: readonly Letter[]): (Syllable & { letterIndex: number })[] {
  const syllables: (Syllable & { letterIndex: number })[] = [];
  let onset: Consonant[] = [];
  letters.forEach((letter, letterIndex) => {
    const consonant = getConsonant(letter);
    const vowel = getVowel(letters, letterIndex);
    const last = syllables.at(-1);
    if (vowel) {
      syllables.push({ onset: consonant ? [...onset, consonant] : onset, vowel, coda: [], letterIndex });
      onset = [];
      return;
    }
    const repeatsGlide = consonant === 'j' && (last?.vowel === 'holam' || last?.vowel === 'tsere');
    if (consonant && !repeatsGlide) (last?.coda ?? onset).push(consonant);
  });
  return syllables.length > 0 ? syllables : [{ onset, vowel: 'sheva', coda: [], letterIndex: 0 }];
}

/** Returns the pronunciation of a normalised, pointed Hebrew or Aramaic word. */
export function pronounceHebrew(word: string): Pronunciation {
  const letters = parseLetters(word);
  moveFurtivePatach(letters, word);
  const syllables = listSyllables(letters);

  const unstressedCount = countUnstressedLetters(letters, word.startsWith('ו'));
  const candidates = syllables.filter(
    ({ letterIndex }) => letterIndex >= unstressedCount && !isReducedVowel(letters[letterIndex]?.vowel ?? ''),
  );
  const last = syllables.at(-1);
  const stressed = candidates.at(-2) ?? candidates.at(-1) ?? last;

  if (last?.vowel === 'openKamatz' && last.coda.length > 0) last.vowel = 'closedKamatz';
  if (stressed?.coda.length === 0 && hasOpenSegol(letters, stressed.letterIndex)) {
    stressed.vowel = 'stressedOpenSegol';
  }
  return { syllables, stressIndex: syllables.findIndex((syllable) => syllable === stressed) };
}
