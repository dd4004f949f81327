import { extractLetters, normalizeWord } from '../points';

/** What follows a word, from the weakest break to the strongest. `joined` is a maqaf. */
const BOUNDARIES = ['joined', 'word', 'minor', 'major', 'sentence', 'question'] as const;

export type Boundary = (typeof BOUNDARIES)[number];

export interface Token {
  kind: 'word' | 'abbreviation' | 'digits';
  /** Normalised. An abbreviation has ASCII quotes for its geresh or gershayim. */
  text: string;
  letters: string;
  boundary: Boundary;
  isBracketed: boolean;
}

const LETTER = '[א-תװ-ײ\\uFB1D-\\uFB28\\uFB2A-\\uFB4F]';
const MARK = '[\\u0591-\\u05BD\\u05BF\\u05C1\\u05C2\\u05C4\\u05C5\\u05C7\\u034F\\u00AD\\u200C-\\u200F]';
const LETTERS = `${LETTER}(?:${LETTER}|${MARK})*`;
const GERSHAYIM = `(?:["״”“]|['׳’]{2})`;
const GERESH = `['׳’]`;

/** Groups: a word with any quotes inside it, its closing geresh, and a number. */
const TOKEN_PATTERN = new RegExp(
  `(${LETTERS}(?:(?:${GERSHAYIM}|${GERESH})${LETTERS})*)(${GERESH}(?!${GERESH}))?|(\\d{1,3}(?:,\\d{3})+(?!\\d)|\\d+)`,
  'g',
);
/** Gershayim elsewhere in a word opens a quotation after a prefix. */
const FINAL_GERSHAYIM_PATTERN = new RegExp(`${GERSHAYIM}(${LETTER}${MARK}*)$`);
const QUOTE_PATTERN = /["״”“'׳’]/g;

const ETNACHTA_PATTERN = /\u0591/;
/** Zakef, or segolta on the last letter. On an earlier letter, some siddurim use segolta to mark a sheva na. */
const MINOR_ACCENT_PATTERN = /[\u0594\u0595]|\u0592[^א-ת]*$/;

const PUNCTUATION_BOUNDARIES: readonly (readonly [RegExp, Boundary])[] = [
  [/\?/, 'question'],
  [/[.:!\u05C3\n…]/, 'sentence'],
  [/[;—–]|\s-\s/, 'major'],
  [/[,()[\]{}]/, 'minor'],
  [/^[\u05BE\-‑]$/, 'joined'],
];
const LAST_BRACKET_PATTERN = /[()[\]](?=[^()[\]]*$)/;

function getStrongerBoundary(first: Boundary, second: Boundary): Boundary {
  return BOUNDARIES.indexOf(first) > BOUNDARIES.indexOf(second) ? first : second;
}

function getBoundary(word: string, separator: string): Boundary {
  const boundary =
    separator === ' '
      ? 'word'
      : (PUNCTUATION_BOUNDARIES.find(([pattern]) => pattern.test(separator))?.[1] ?? 'word');
  if (ETNACHTA_PATTERN.test(word)) return getStrongerBoundary(boundary, 'major');
  return MINOR_ACCENT_PATTERN.test(word) ? getStrongerBoundary(boundary, 'minor') : boundary;
}

function parseWord(word: string, hasGeresh: boolean): Pick<Token, 'kind' | 'text'> {
  const unquoted = word.replace(QUOTE_PATTERN, '');
  const gershayim = unquoted === word ? null : FINAL_GERSHAYIM_PATTERN.exec(word);
  if (gershayim) {
    const stem = word.slice(0, gershayim.index).replace(QUOTE_PATTERN, '');
    return { kind: 'abbreviation', text: normalizeWord(`${stem}"${gershayim[1]}`) };
  }
  const text = normalizeWord(unquoted);
  return hasGeresh ? { kind: 'abbreviation', text: `${text}'` } : { kind: 'word', text };
}

/** Lists the Hebrew words and the numbers of `text`. Everything else only sets the boundaries between them. */
export function listTokens(text: string): Token[] {
  const tokens: Token[] = [];
  let isBracketed = /^[^א-ת)\]]*[([]/.test(text);
  TOKEN_PATTERN.lastIndex = 0;
  let match = TOKEN_PATTERN.exec(text);
  while (match) {
    const [source, word, geresh] = match;
    const nextMatch = TOKEN_PATTERN.exec(text);
    const separator = text.slice(match.index + source.length, nextMatch?.index);
    const { kind, text: tokenText } = word
      ? parseWord(word, Boolean(geresh))
      : { kind: 'digits' as const, text: source.replace(/,/g, '') };
    const boundary = getBoundary(source, separator);
    tokens.push({ kind, text: tokenText, letters: extractLetters(tokenText), boundary, isBracketed });

    const bracket = separator === ' ' ? undefined : LAST_BRACKET_PATTERN.exec(separator)?.[0];
    if (bracket) isBracketed = bracket === '(' || bracket === '[';
    match = nextMatch;
  }
  return tokens;
}

/** Returns the tokens on either side of `index`, unless a sentence ends between them. */
export function getNeighbors(tokens: readonly Token[], index: number): Neighbors {
  const isContinued = (token: Token | undefined): boolean =>
    token !== undefined && token.boundary !== 'sentence' && token.boundary !== 'question';
  return {
    previous: isContinued(tokens[index - 1]) ? tokens[index - 1] : undefined,
    next: isContinued(tokens[index]) ? tokens[index + 1] : undefined,
  };
}

export interface Neighbors {
  previous?: Token;
  next?: Token;
}
