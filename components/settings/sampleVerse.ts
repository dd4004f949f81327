import type { BilingualText } from '@/domain/text/richText';

/** From Genesis 1:3. It has vowels, accents and a dagesh, and fits one line per language at 1×. */
export const SAMPLE_VERSE: BilingualText = {
  textHe: 'וַיֹּ֥אמֶר אֱלֹהִ֖ים יְהִ֣י א֑וֹר',
  textEn: 'God said: ‘Let there be light.’',
  spansHe: [],
  spansEn: [],
};

/** Short enough for both languages to share one line at the largest size. */
export const SAMPLE_WORD: BilingualText = { textHe: 'שַׁבָּ֖ת', textEn: 'rest', spansHe: [], spansEn: [] };
