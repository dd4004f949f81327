import { NUMBER_CHARACTERS } from './charts/symbols';
import type { HebrewWordTranslator } from './hebrewWord';
import { CAPITAL_PASSAGE, GRADE_1_INDICATOR, NUMERIC_INDICATOR, UNKNOWN_SYMBOL } from './indicators';
import { translateLatinWord } from './latinWord';
import { translateSymbol } from './punctuation';
import { tokenizeWord, type Token } from './tokens';

/** The position of a word in a passage of capitals, whose one indicator replaces those of its words. */
export type PassagePosition = 'outside' | 'first' | 'inside';

const DIGIT_CELLS = new Set(Array.from('0123456789', (digit) => NUMBER_CHARACTERS.get(digit)));
const SIX_DOT_CELL_PATTERN = /^[\u2801-\u283F]$/;

function translateNumber(number: string): string {
  return NUMERIC_INDICATOR + Array.from(number, (character) => NUMBER_CHARACTERS.get(character)).join('');
}

/** Translates a character that no table has through its compatibility form, such as `1⁄2` for `½`. */
function translateUnlistedCharacter(character: string, translateHebrewWord: HebrewWordTranslator): string {
  if (SIX_DOT_CELL_PATTERN.test(character)) return character;
  const decomposed = character.normalize('NFKD');
  if (decomposed === character) return UNKNOWN_SYMBOL;
  return translateTokens(tokenizeWord(decomposed.replace(/ /g, '')), translateHebrewWord, 'outside');
}

function translateToken(
  { kind, text }: Token,
  tokens: readonly Token[],
  index: number,
  translateHebrewWord: HebrewWordTranslator,
): string {
  switch (kind) {
    case 'hebrew':
      return translateHebrewWord(text) ?? UNKNOWN_SYMBOL;
    case 'latin':
      return translateLatinWord(text);
    case 'number':
      return translateNumber(text);
    case 'symbol':
      return translateSymbol(text, tokens, index) ?? translateUnlistedCharacter(text, translateHebrewWord);
  }
}

/** Translates the `tokens` of one word, which is the text between two spaces. */
export function translateTokens(
  tokens: readonly Token[],
  translateHebrewWord: HebrewWordTranslator,
  passagePosition: PassagePosition,
): string {
  const passageStartIndex =
    passagePosition === 'first' ? tokens.findIndex(({ kind }) => kind === 'latin') : -1;
  let cells = '';
  tokens.forEach((token, index) => {
    const isInPassage = passagePosition !== 'outside' && token.kind === 'latin';
    const tokenCells = isInPassage
      ? translateLatinWord(token.text.toLowerCase())
      : translateToken(token, tokens, index, translateHebrewWord);
    if (index === passageStartIndex) {
      cells += CAPITAL_PASSAGE;
    } else if (tokens[index - 1]?.kind === 'number' && DIGIT_CELLS.has(tokenCells.charAt(0))) {
      cells += GRADE_1_INDICATOR;
    }
    cells += tokenCells;
  });
  return cells;
}
