// Translates texts and queries into FTS5 terms. A normalised word has only letters and digits, so no typed
// character reaches the query syntax, and the terms with an underscore cannot collide with a word.
import { acceptsPrefixes, listWordForms, PREFIX_LETTERS } from '@/domain/search/words/prefixes';
import type { Phrase, WordQuery } from '@/domain/search/words/query';
import { listReadings } from '@/domain/search/words/words';
import type { RichText } from '@/domain/text/richText';

const HEBREW_WORD_PATTERN = /^[א-ת]/;
/** Stops a phrase from continuing from one reading into the next. */
const READING_SEPARATOR = ' __ ';

/**
 * Moves the leading prefix letters of a Hebrew word to its end, reversed: והארצ becomes ארצ_הו. The term of a
 * word then starts the terms of all its prefixed forms, which lets a phrase match them with FTS5's `*`.
 */
function encodeWord(word: string): string {
  if (!HEBREW_WORD_PATTERN.test(word)) return word;
  let reversedLetters = '';
  for (const letter of word) {
    if (!PREFIX_LETTERS.includes(letter)) break;
    reversedLetters = letter + reversedLetters;
  }
  return `${word.slice(reversedLetters.length)}_${reversedLetters}`;
}

export function encodeText(richText: RichText): string {
  return listReadings(richText)
    .map((words) => words.map((word) => encodeWord(word.text)).join(' '))
    .join(READING_SEPARATOR);
}

/** Every document has the term of its book, so that FTS5 can skip the other books without scanning them. */
export function encodeBookKey(bookKey: number): string {
  return `__${bookKey}`;
}

function joinAlternatives(terms: readonly string[]): string {
  return `(${terms.map((term) => `"${term}"`).join(' OR ')})`;
}

/** Accepts any prefix letters in any order, because an FTS5 phrase cannot contain `OR`. */
function buildPhraseExpression(phrase: Phrase): string {
  return phrase.map((word) => `"${encodeWord(word)}"${acceptsPrefixes(word) ? '*' : ''}`).join(' + ');
}

/** Returns the operand of `MATCH` for `query`, restricted to `bookKeys` if they are given. */
export function buildMatchExpression(query: WordQuery, bookKeys: readonly number[] | undefined): string {
  const words = query.flat();
  // Looking up every form is exact but slow for each word. Several words together leave few false candidates.
  const conditions =
    words.length === 1
      ? [joinAlternatives(words.flatMap(listWordForms).map(encodeWord))]
      : [...new Set(query.map(buildPhraseExpression))];
  if (bookKeys) conditions.push(joinAlternatives(bookKeys.map(encodeBookKey)));
  return conditions.join(' AND ');
}
