// The Hebrew points, for use in patterns. In canonical order a vowel precedes dagesh, and dagesh the shin dot.
export const SHEVA = '\u05B0';
export const HATAF_SEGOL = '\u05B1';
export const HATAF_PATACH = '\u05B2';
export const HATAF_KAMATZ = '\u05B3';
export const HIRIQ = '\u05B4';
export const TSERE = '\u05B5';
export const SEGOL = '\u05B6';
export const PATACH = '\u05B7';
export const KAMATZ = '\u05B8';
export const HOLAM = '\u05B9';
export const KUBUTZ = '\u05BB';
export const DAGESH = '\u05BC';
export const RAFE = '\u05BF';
export const SHIN_DOT = '\u05C1';
export const SIN_DOT = '\u05C2';
export const KAMATZ_KATAN = '\u05C7';

export const VOWEL_POINT = '[\\u05B0-\\u05BB\\u05C7]';
/** The points of one letter in a normalised word. */
export const POINTS = '[^א-ת]*';

const POINTED_PATTERN = new RegExp(`${VOWEL_POINT}|ו${DAGESH}`);
const NON_LETTER_PATTERN = /[^א-ת]+/g;
/** Cantillation, meteg, the upper and lower dots, the soft hyphen and the invisible format characters. */
const SILENT_MARK_PATTERN = /[\u0591-\u05AF\u05BD\u05C4\u05C5\u034F\u00AD\u200C-\u200F\uFB1E]+/g;
const HOLAM_FOR_VAV_PATTERN = /\u05BA/g;
const LIGATURE_PATTERN = /[װױײ]/g;
const LIGATURE_LETTERS: Record<string, string> = { װ: 'וו', ױ: 'וי', ײ: 'יי' };

/** Removes the marks that have no sound, splits ligatures and puts the points of each letter in canonical order. */
export function normalizeWord(word: string): string {
  return word
    .replace(SILENT_MARK_PATTERN, '')
    .replace(HOLAM_FOR_VAV_PATTERN, HOLAM)
    .normalize('NFKD')
    .replace(LIGATURE_PATTERN, (ligature) => LIGATURE_LETTERS[ligature] ?? ligature);
}

export function isPointed(word: string): boolean {
  return POINTED_PATTERN.test(word);
}

export function extractLetters(word: string): string {
  return word.replace(NON_LETTER_PATTERN, '');
}
