import type { BilingualText } from '@/domain/text/richText';

/** Genesis 1:3, which has vowels, accents, a dagesh and a maqaf. */
export const SAMPLE_VERSE: BilingualText = {
  textHe: 'וַיֹּ֥אמֶר אֱלֹהִ֖ים יְהִ֣י א֑וֹר וַֽיְהִי־אֽוֹר׃',
  textEn: 'And God said: ‘Let there be light.’',
  spansHe: [],
  spansEn: [],
};
