import type { TextSpan } from '@/domain/library/types';
import type { RichText } from '@/domain/text/richText';

/** A normalised word and its UTF-16 range in the original text. */
export interface Word {
  text: string;
  start: number;
  end: number;
}

const HEBREW_LETTERS = '\\u05D0-\\u05F2\\uFB1D-\\uFB28\\uFB2A-\\uFB4F';
/** Digits, and the Latin, Greek, Cyrillic and Arabic letters. */
const OTHER_LETTERS =
  '0-9A-Za-z\\u00C0-\\u00D6\\u00D8-\\u00F6\\u00F8-\\u024F\\u0386-\\u052F\\u0621-\\u064A\\u1E00-\\u1FBC\\uFB00-\\uFB06';
/** Accents, vowels, cantillation, the soft hyphen, joiners and direction marks. Maqaf and sof pasuq separate words. */
const MARKS =
  '\\u00AD\\u0300-\\u036F\\u0591-\\u05BD\\u05BF\\u05C1\\u05C2\\u05C4\\u05C5\\u05C7\\u064B-\\u065F\\u200C-\\u200F';
const APOSTROPHES = "'`\\u00B4\\u02B9\\u02BB\\u02BC\\u02BE\\u02BF\\u05F3\\u2018\\u2019\\u2032";
export const DOUBLE_QUOTES = '"\\u05F4\\u201C-\\u201F\\u2033';

const HEBREW_RUN = `[${HEBREW_LETTERS}][${HEBREW_LETTERS}${MARKS}]*`;
const OTHER_RUN = `[${OTHER_LETTERS}][${OTHER_LETTERS}${MARKS}]*`;
const HEBREW_WORD = `${HEBREW_RUN}(?:[${APOSTROPHES}${DOUBLE_QUOTES}]{1,2}${HEBREW_RUN})*`;
const OTHER_WORD = `${OTHER_RUN}(?:[${APOSTROPHES}]${OTHER_RUN})*`;
const WORD_PATTERN = new RegExp(`(${HEBREW_WORD})|${OTHER_WORD}`, 'g');

const NON_BASIC_HEBREW_PATTERN = /[^\u05D0-\u05EA]+/g;
const COMPOSED_HEBREW_PATTERN = /[\u05F0-\u05F2\uFB1D-\uFB4F]/;
const VARIANT_LETTER_PATTERN = /[ךםןףץװױײ]/g;
const BASIC_LETTERS: Readonly<Record<string, string>> = {
  ך: 'כ',
  ם: 'מ',
  ן: 'נ',
  ף: 'פ',
  ץ: 'צ',
  װ: 'וו',
  ױ: 'וי',
  ײ: 'יי',
};

const ASCII_WORD_PATTERN = /^[0-9a-z]+$/;
const POSSESSIVE_PATTERN = new RegExp(`[${APOSTROPHES}]s$`);
const NON_LETTER_PATTERN = new RegExp(`[${APOSTROPHES}]|[^${OTHER_LETTERS}]`, 'g');

function normalizeHebrewWord(word: string): string {
  const decomposedWord = COMPOSED_HEBREW_PATTERN.test(word) ? word.normalize('NFKD') : word;
  return decomposedWord
    .replace(VARIANT_LETTER_PATTERN, (letter) => BASIC_LETTERS[letter] ?? letter)
    .replace(NON_BASIC_HEBREW_PATTERN, '');
}

function normalizeOtherWord(word: string): string {
  const lowerCaseWord = word.toLowerCase();
  if (ASCII_WORD_PATTERN.test(lowerCaseWord)) return lowerCaseWord;
  return lowerCaseWord.replace(POSSESSIVE_PATTERN, '').normalize('NFKD').replace(NON_LETTER_PATTERN, '');
}

/** Splits `text` into words of letters and digits only, with no case, marks, quote marks or final letter forms. */
export function splitIntoWords(text: string): Word[] {
  const words: Word[] = [];
  for (const match of text.matchAll(WORD_PATTERN)) {
    const normalizedWord = match[1] ? normalizeHebrewWord(match[0]) : normalizeOtherWord(match[0]);
    if (normalizedWord) {
      words.push({ text: normalizedWord, start: match.index, end: match.index + match[0].length });
    }
  }
  return words;
}

/**
 * Returns the word sequences in which a phrase can match. The first is the text as printed. A text with qere
 * and ketiv has two more: one without the ketiv and one without the qere.
 */
export function listReadings({ text, spans }: RichText): [Word[], ...Word[][]] {
  const words = splitIntoWords(text);
  const variantReadings = (['ketiv', 'qere'] as const)
    .map((style) => spans.filter((span) => span.style === style))
    .filter((omittedSpans) => omittedSpans.length > 0)
    .map((omittedSpans) => words.filter((word) => !omittedSpans.some((span) => containsWord(span, word))));
  return [words, ...variantReadings];
}

function containsWord(span: TextSpan, word: Word): boolean {
  return span.start <= word.start && word.start < span.end;
}
