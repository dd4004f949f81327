import { DAGESH, HIRIQ, HOLAM, KAMATZ, PATACH, SEGOL, SHEVA, SIN_DOT, TSERE, VOWEL_POINT } from '../points';
import type { Consonant } from './phonemes';

/** A consonant of a Hebrew word with the vowel that follows it. Letters that only spell a vowel are merged in. */
export interface Letter {
  character: string;
  /** The vowel point, `SHURUK`, or empty. */
  vowel: string;
  hasDagesh: boolean;
  isSin: boolean;
}

export const SHURUK = `ו${DAGESH}`;

const LETTER_PATTERN = /[א-ת][^א-ת]*/g;
const VOWEL_PATTERN = new RegExp(VOWEL_POINT);

/** Spellings that are always read otherwise: hi, Yerushalayim and Yissachar. */
const PERPETUAL_QERE: readonly (readonly [RegExp, string])[] = [
  [new RegExp(`(ה${HIRIQ})וא$`), '$1יא'],
  [new RegExp(`ל([${SHEVA}${HIRIQ}])([${PATACH}${KAMATZ}])(?=[םמ])`), 'ל$2י$1'],
  [/(י[^א-ת]*ש[^א-ת]*)ש\u05C2?(?=כ[^א-ת]*ר$)/, '$1'],
];

// prettier-ignore
const CONSONANTS_BY_LETTER: Record<string, Consonant> = {
  ב: 'v', ג: 'g', ד: 'd', ה: 'h', ו: 'v', ז: 'z', ח: 'x', ט: 't', י: 'j', כ: 'x', ך: 'x', ל: 'l', מ: 'm',
  ם: 'm', נ: 'n', ן: 'n', ס: 's', פ: 'f', ף: 'f', צ: 'ts', ץ: 'ts', ק: 'k', ר: 'r', ש: 'ʃ', ת: 's',
};
const STOPS_BY_LETTER: Record<string, Consonant> = { ב: 'b', כ: 'k', ך: 'k', פ: 'p', ף: 'p', ת: 't' };

/** Returns the sound of `letter`; alef and ayin have none. */
export function getConsonant({ character, hasDagesh, isSin }: Omit<Letter, 'vowel'>): Consonant | undefined {
  if (isSin) return 's';
  return (hasDagesh ? STOPS_BY_LETTER[character] : undefined) ?? CONSONANTS_BY_LETTER[character];
}

function parseLetter(source: string): Letter {
  return {
    character: source.charAt(0),
    vowel: VOWEL_PATTERN.exec(source)?.[0] ?? '',
    hasDagesh: source.includes(DAGESH),
    isSin: source.includes(SIN_DOT),
  };
}

function isBare(letter: Letter | undefined, character: string): boolean {
  return letter?.character === character && !letter.vowel && !letter.hasDagesh;
}

/** Returns the vowel that a vav spells when the letter before it has none. Some editions omit the holam. */
function getVavVowel(vav: Letter, next: Letter | undefined): string | undefined {
  if (vav.vowel === HOLAM) return vav.hasDagesh ? undefined : HOLAM;
  if (vav.vowel) return undefined;
  if (vav.hasDagesh) return SHURUK;
  return next?.character === 'ו' ? undefined : HOLAM;
}

/** Returns whether a yod with no points is silent: a vowel letter, in the suffix -av, or half of a double yod. */
function isSilentYod(previous: Letter, next: Letter | undefined, isNextLast: boolean): boolean {
  if (next?.character === 'ו' && !isBare(next, 'ו')) return next.vowel !== '' && next.vowel !== HOLAM;
  if (next?.character === 'ו') return isNextLast && previous.vowel !== SHEVA;
  if (['', HIRIQ, TSERE, SEGOL].includes(previous.vowel)) return true;
  return next?.character === 'י' || (previous.character === 'י' && next !== undefined);
}

function isSilent(letter: Letter, previous: Letter, next: Letter | undefined, isNextLast: boolean): boolean {
  if (letter.vowel || letter.hasDagesh) return false;
  const isBeforeVowelVav = next?.character === 'ו' && getVavVowel(next, undefined) !== undefined;
  switch (letter.character) {
    case 'א':
      return !isBeforeVowelVav || (isNextLast && isBare(next, 'ו') && previous.vowel === KAMATZ);
    case 'ה':
      return !isBeforeVowelVav && (previous.vowel !== '' || !next);
    case 'י':
      return isSilentYod(previous, next, isNextLast);
    case 'ו':
      if (next?.character === 'ו') return !isBeforeVowelVav;
      return previous.character === 'ו' && previous.vowel !== '';
    default:
      return false;
  }
}

/** Returns whether the holam of `vav` is typed on the letter before it. */
function isAfterOwnHolam(vav: Letter, previous: Letter): boolean {
  return isBare(vav, 'ו') && previous.vowel === HOLAM && previous.character !== 'ו';
}

function mergeVowelLetters(written: readonly Letter[]): Letter[] {
  const letters: Letter[] = [];
  written.forEach((letter, index) => {
    const previous = letters.at(-1);
    const next = written[index + 1];
    const vavVowel = letter.character === 'ו' ? getVavVowel(letter, next) : undefined;
    if (!previous) {
      const isConjunction = vavVowel === SHURUK;
      letters.push(isConjunction ? { ...letter, character: 'א', vowel: SHURUK, hasDagesh: false } : letter);
    } else if (vavVowel && !previous.vowel) {
      previous.vowel = vavVowel;
    } else if (isSilent(letter, previous, next, index + 2 === written.length)) {
      const spellsVowel = !previous.vowel && written[index - 1] === previous && letter.character !== 'ו';
      if (spellsVowel) previous.vowel = letter.character === 'י' ? HIRIQ : HOLAM;
    } else if (!isAfterOwnHolam(letter, previous)) {
      const isShuruk = vavVowel === SHURUK && next?.character !== 'ו';
      letters.push(isShuruk ? { ...letter, vowel: SHURUK } : letter);
    }
  });
  return letters;
}

/** Some editions omit the holam, above all where it shares its dot with a shin, and others the silent sheva. */
function restoreOmittedVowels(letters: readonly Letter[]): void {
  letters.forEach((letter, index) => {
    const previous = letters[index - 1];
    const next = letters[index + 1];
    if (letter.vowel || !next) return;
    const isGlide = previous !== undefined && 'יו'.includes(letter.character);
    const closesSyllable = [HIRIQ, SEGOL, PATACH].includes(previous?.vowel ?? '') && next.vowel !== '';
    if (letter.hasDagesh || !(isGlide || closesSyllable)) letter.vowel = HOLAM;
  });
}

/** Parses a normalised, pointed word. */
export function parseLetters(word: string): Letter[] {
  const spelling = PERPETUAL_QERE.reduce((text, [pattern, qere]) => text.replace(pattern, qere), word);
  const letters = mergeVowelLetters((spelling.match(LETTER_PATTERN) ?? []).map(parseLetter));
  restoreOmittedVowels(letters);
  return letters;
}
