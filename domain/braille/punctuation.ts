import { SYMBOLS } from './charts/symbols';
import { GRADE_1_INDICATOR } from './indicators';
import type { Token } from './tokens';

/** The symbols that can stand between a space and the start of a word. */
const OPENING_SYMBOLS = '([{“‘«-–—';

/** Between two Latin letters, the cells of these symbols are contractions unless an indicator precedes them. */
const CONTRACTION_SYMBOLS = ',;:!';

function isLetters(token: Token | undefined): boolean {
  return token?.kind === 'latin' || token?.kind === 'hebrew';
}

function isAlphanumeric(token: Token | undefined): boolean {
  return token !== undefined && token.kind !== 'symbol';
}

function isWordStart(tokens: readonly Token[], index: number): boolean {
  const previous = tokens[tokens[index - 1]?.text === '"' ? index - 2 : index - 1];
  return !previous || OPENING_SYMBOLS.includes(previous.text);
}

/** Returns the directional form of the `"` at `index`, or `"` itself inside a word. */
function resolveDoubleQuote(tokens: readonly Token[], index: number): string {
  if (index === 0) return '“';
  if (isWordStart(tokens, index) && tokens.slice(index + 1).some(isAlphanumeric)) return '“';
  return isAlphanumeric(tokens[index + 1]) ? '"' : '”';
}

/** Returns whether the `’` at `index` is an apostrophe or geresh. After `s` it is read as a possessive. */
function isApostrophe(tokens: readonly Token[], index: number): boolean {
  const previous = tokens[index - 1];
  if (previous?.kind === 'hebrew') return true;
  if (previous?.kind !== 'latin') return false;
  return tokens[index + 1]?.kind === 'latin' || previous.text.endsWith('s');
}

function resolveSymbol(symbol: string, tokens: readonly Token[], index: number): string {
  if (symbol === '"') return resolveDoubleQuote(tokens, index);
  return symbol === '’' && isApostrophe(tokens, index) ? "'" : symbol;
}

function needsGrade1Indicator(symbol: string, tokens: readonly Token[], index: number): boolean {
  const previous = tokens[index - 1];
  const next = tokens[index + 1];
  // A question mark has the cell of the opening quotation mark.
  if (symbol === '?') return isWordStart(tokens, index) || (isLetters(previous) && isLetters(next));
  return previous?.kind === 'latin' && next?.kind === 'latin' && CONTRACTION_SYMBOLS.includes(symbol);
}

/** Translates `symbol`, the token at `index` of one word's `tokens`. Returns `undefined` if no table has it. */
export function translateSymbol(symbol: string, tokens: readonly Token[], index: number): string | undefined {
  const cells = SYMBOLS.get(resolveSymbol(symbol, tokens, index));
  if (cells === undefined) return undefined;
  return needsGrade1Indicator(symbol, tokens, index) ? GRADE_1_INDICATOR + cells : cells;
}
