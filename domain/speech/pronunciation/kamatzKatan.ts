import { HATAF_KAMATZ, KAMATZ, KAMATZ_KATAN, SHEVA } from '../points';
import type { Letter } from './letters';

/** Three letters of which the first has a kamatz katan when the second has a sheva, as in chochmah. */
const STEM_PATTERN = new RegExp(
  '^(?:אזנ|ארח|ארכ|אמנ|אפנ|בשת|גבה|גדל|גפר|גרנ|דפנ|חדש|חכמ|חלי|חמר|חפנ|חפש|חרב|חרמ|חשכ|טמא|יפי|ישר|כתנ|' +
    'מתנ|נכר|עמק|עני|ערל|ערמ|ערפ|עצמ|עשר|צרכ|קדק|קדש|קרב|קרח|רחב|רבע|שרש|תכנ)',
);
/** A past-tense or participle ending, before which the kamatz of those stems is long: kadshu, arkhu. */
const VERB_ENDING_PATTERN = /^(?:ארכ|גדל|גבה|חרב|חשכ|ישר|עצמ|קדש|קרב|רחב|עמק|אמנ)$/;
const DOUBLED_STEM_PATTERN = /^(?:חנ[נן]|עז|רנ)/;
const FINAL_FORMS: Record<string, string> = { ך: 'כ', ם: 'מ', ן: 'נ', ף: 'פ', ץ: 'צ' };
const STOP_LETTERS = 'בגדכפת';

function isListedStem(letters: readonly Letter[], index: number): boolean {
  const ending = letters
    .slice(index)
    .map(({ character }) => FINAL_FORMS[character] ?? character)
    .join('');
  if (letters[index + 1]?.vowel !== SHEVA) {
    return letters[index + 1]?.hasDagesh === true && DOUBLED_STEM_PATTERN.test(ending);
  }
  const lastVowel = letters.at(-1)?.vowel ?? '';
  const isVerb = VERB_ENDING_PATTERN.test(ending) && (lastVowel === KAMATZ || lastVowel.startsWith('ו'));
  return STEM_PATTERN.test(ending) && !isVerb;
}

/** Returns whether the letter at `index` has a short kamatz. Most editions print it like the long one. */
export function hasKamatzKatan(letters: readonly Letter[], index: number): boolean {
  const [letter, next, afterNext] = letters.slice(index);
  if (letter?.vowel !== KAMATZ) return letter?.vowel === KAMATZ_KATAN;
  if (next?.vowel === HATAF_KAMATZ) return letter.character !== 'ה' || index > 1;
  // A stop after a sheva shows that the syllable is closed, as in korban. The suffix -ti follows a long kamatz.
  const isClosed =
    next?.vowel === SHEVA &&
    afterNext?.hasDagesh === true &&
    STOP_LETTERS.includes(afterNext.character) &&
    afterNext.character !== 'ת';
  return isClosed || isListedStem(letters, index);
}
