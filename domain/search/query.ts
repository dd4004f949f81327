import { getFillerKind } from './fillers';
import { listTokens, type Token } from './tokens';

export interface QueryWord extends Token {
  /** Whether the word can be the start of a longer one: it is still being typed, or is marked as cut short. */
  isPrefix: boolean;
  /** Whether the word is matched only by its letters, and not by its sound. */
  isLiteral: boolean;
  /** The cost of ignoring the word. It is infinite unless the word is a filler. */
  skipCost: number;
}

const SKIP_COSTS = { connective: 0.5, classifier: 4, disambiguator: 10 };
const MIN_ABBREVIATION_LENGTH = 3;
/** No name and address is longer, and the time of a search grows with the word count. */
const MAX_WORD_COUNT = 14;
const MAX_WORD_LENGTH = 30;
/** Matching by sound takes most of the time of a pasted text. */
const MAX_PHONETIC_WORD_COUNT = 7;

export function parseQuery(query: string): QueryWord[] {
  const tokens = listTokens(query).slice(0, MAX_WORD_COUNT);
  return tokens.map((token, index) => {
    const fillerKind = getFillerKind(token.spelling);
    const isAbbreviation = token.suffix !== '' && token.spelling.length >= MIN_ABBREVIATION_LENGTH;
    return {
      ...token,
      spelling: token.spelling.slice(0, MAX_WORD_LENGTH),
      isPrefix: isAbbreviation || index === tokens.length - 1,
      isLiteral: index >= MAX_PHONETIC_WORD_COUNT,
      skipCost: fillerKind ? SKIP_COSTS[fillerKind] : Infinity,
    };
  });
}
