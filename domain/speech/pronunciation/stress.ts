import { HATAF_KAMATZ, KAMATZ, PATACH, SEGOL, SHEVA } from '../points';
import type { Letter } from './letters';

const PREFIX_LETTERS = 'ושבלכמד';
const GUTTURALS = 'אעהחר';
/** Words that only look as if they began with the article. */
const FALSE_ARTICLE_PATTERN = /^(?:כמ|למ|במ|כל|כלת|כפ[יתמםו]?|כדי?[םן]?|בד[יםו]|הרי?ם?|הגד|בת[ים])$/;

function isArticle(letters: readonly Letter[], index: number): boolean {
  const [letter, next] = letters.slice(index);
  if (!letter || !next) return false;
  const isGuttural = GUTTURALS.includes(next.character);
  const isDoubled = [PATACH, KAMATZ].includes(letter.vowel) && next.hasDagesh;
  const hasArticleVowel =
    letter.character === 'ה'
      ? isDoubled || (isGuttural && [KAMATZ, PATACH, SEGOL].includes(letter.vowel))
      : isDoubled && 'בלכ'.includes(letter.character);
  if (!hasArticleVowel) return false;
  const spelling = letters.slice(index).map(({ character }) => character);
  return !FALSE_ARTICLE_PATTERN.test(spelling.join(''));
}

function isRelativeShin(letters: readonly Letter[], index: number): boolean {
  const [letter, next] = letters.slice(index);
  if (letter?.character !== 'ש' || !next) return false;
  const isBeforeWord = next.hasDagesh || (GUTTURALS.includes(next.character) && next.vowel !== SEGOL);
  return letter.vowel === SEGOL && isBeforeWord;
}

/** Returns the number of leading letters that are an article or a conjunction, with the prefixes before them. */
export function countUnstressedLetters(letters: readonly Letter[], startsWithVav: boolean): number {
  let count = 0;
  for (const [index, { character, vowel }] of letters.entries()) {
    if (isArticle(letters, index)) return index + 1;
    const isVav = index === 0 && startsWithVav;
    if (isVav || isRelativeShin(letters, index)) count = index + 1;
    else if (
      !PREFIX_LETTERS.includes(character) ||
      (vowel !== SHEVA && letters[index + 1]?.character !== 'ה')
    )
      break;
  }
  return count;
}

/** Sheva and the hataf vowels are not counted in finding the penultimate syllable. */
export function isReducedVowel(vowel: string): boolean {
  return vowel >= SHEVA && vowel <= HATAF_KAMATZ;
}
