import { DOUBLE_QUOTES, splitIntoWords } from './words';

/** Normalised words that must be adjacent and in this order. A single word is a phrase too. */
export type Phrase = readonly string[];

/** A text matches if it contains every phrase. */
export type WordQuery = readonly Phrase[];

const DOUBLE_QUOTE_PATTERN = new RegExp(`[${DOUBLE_QUOTES}«»]`, 'g');

/** Groups the words of `input`: those between a pair of quote marks form one phrase, and each other word its own. */
function splitIntoPhrases(input: string): Phrase[] {
  const words = splitIntoWords(input);
  // A quote mark inside a word is the gershayim of an abbreviation.
  const quoteOffsets = Array.from(input.matchAll(DOUBLE_QUOTE_PATTERN), (match) => match.index).filter(
    (offset) => !words.some((word) => word.start < offset && offset < word.end),
  );
  const phrases: string[][] = [];
  let previousQuoteCount = 0;
  for (const word of words) {
    const quoteCount = quoteOffsets.filter((offset) => offset < word.start).length;
    const isQuoted = quoteCount % 2 === 1 && quoteCount < quoteOffsets.length;
    if (isQuoted && quoteCount === previousQuoteCount) {
      phrases.at(-1)?.push(word.text);
    } else {
      phrases.push([word.text]);
    }
    previousQuoteCount = quoteCount;
  }
  return phrases;
}

/**
 * Returns the queries for the typed `input`, in the order in which their hits are listed: all the words as one
 * phrase, then the words and quoted phrases in any order. Returns none if `input` has no word.
 */
export function parseWordQueries(input: string): WordQuery[] {
  const phrases = splitIntoPhrases(input);
  if (phrases.length === 0) return [];
  return phrases.length === 1 ? [phrases] : [[phrases.flat()], phrases];
}
