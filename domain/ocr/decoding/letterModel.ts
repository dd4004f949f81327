const ALEF = 0x5d0;
const TAV = 0x5ea;
const APOSTROPHE = 0x27;
const QUOTATION_MARK = 0x22;

/** The word boundary, which is token 0, and the 27 letter forms. */
const TOKEN_COUNT = 28;
const CONTEXT_COUNT = TOKEN_COUNT ** 3;
const COST_UNITS_PER_NAT = 16;
/** The exponent of the letter model's probabilities, relative to those of the network. */
const LETTER_MODEL_WEIGHT = 0.5;
/** About the mean cost of a letter. Without it the search would prefer to drop letters. */
const NEUTRAL_COST_NATS = 2.5;

const FACTORS_BY_COST = Array.from({ length: 256 }, (_, cost) =>
  Math.exp(LETTER_MODEL_WEIGHT * (NEUTRAL_COST_NATS - cost / COST_UNITS_PER_NAT)),
);

/** A context is the last three letters of the word, as digits in base `TOKEN_COUNT`. */
export const WORD_START_CONTEXT = 0;

export function isHebrewLetter(codePoint: number): boolean {
  return codePoint >= ALEF && codePoint <= TAV;
}

function isAbbreviationSign(codePoint: number): boolean {
  return codePoint === APOSTROPHE || codePoint === QUOTATION_MARK;
}

export function getNextContext(context: number, codePoint: number): number {
  if (isHebrewLetter(codePoint)) return (context * TOKEN_COUNT + codePoint - ALEF + 1) % CONTEXT_COUNT;
  return isAbbreviationSign(codePoint) ? context : WORD_START_CONTEXT;
}

/** Returns the factor by which the letter 4-gram model scales the score of `codePoint` after `context`. */
export function getLetterFactor(letterCosts: Uint8Array, context: number, codePoint: number): number {
  const isLetter = isHebrewLetter(codePoint);
  if (!isLetter && (context === WORD_START_CONTEXT || isAbbreviationSign(codePoint))) return 1;
  const token = isLetter ? codePoint - ALEF + 1 : 0;
  return FACTORS_BY_COST[letterCosts[context * TOKEN_COUNT + token] ?? 0] ?? 1;
}
