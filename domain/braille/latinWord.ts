import { OTHER_MODIFIER, UEB_LETTERS, UEB_MODIFIERS } from './charts/uebLetters';
import { CAPITAL_LETTER, CAPITAL_TERMINATOR, CAPITAL_WORD } from './indicators';

/** The contents of a regular expression class for the characters that `translateLatinWord` accepts. */
export const LATIN_WORD_CHARACTERS = 'A-Za-zÆŒØŁĐÐÞæœßøłđðþıΑ-ΡΣ-Ωα-ω\\u0300-\\u036F';

interface Letter {
  cells: string;
  isCapital: boolean;
}

function parseLetters(word: string): Letter[] {
  const letters: Letter[] = [];
  for (let index = 0; index < word.length; index += 1) {
    const character = word.charAt(index);
    const lowerCaseCells = UEB_LETTERS.get(character);
    const cells = lowerCaseCells ?? UEB_LETTERS.get(character.toLowerCase());
    if (cells) {
      letters.push({ cells, isCapital: !lowerCaseCells });
    } else {
      const base = letters.pop() ?? { cells: '', isCapital: false };
      letters.push({ ...base, cells: (UEB_MODIFIERS.get(character) ?? OTHER_MODIFIER) + base.cells });
    }
  }
  return letters;
}

function getCapitalIndicator(letters: readonly Letter[], index: number): string {
  const followsCapital = letters[index - 1]?.isCapital;
  if (!letters[index]?.isCapital) {
    return followsCapital && letters[index - 2]?.isCapital ? CAPITAL_TERMINATOR : '';
  }
  if (followsCapital) return '';
  return letters[index + 1]?.isCapital ? CAPITAL_WORD : CAPITAL_LETTER;
}

/** Translates `word`, which holds only letters and combining marks, to UEB grade 1. */
export function translateLatinWord(word: string): string {
  const letters = parseLetters(word);
  let cells = '';
  letters.forEach((letter, index) => {
    cells += getCapitalIndicator(letters, index) + letter.cells;
  });
  return cells;
}
