import { isPointed } from '../points';
import { readAbbreviation } from './abbreviations';
import { readDivineName } from './divineNames';
import { isNumeral, isNumeralLabel, readDigits, readLetterNames } from './numerals';
import { getNeighbors, type Neighbors, type Token } from './tokens';

/** Citations write their numerals with no geresh: after a label, as one letter, or last in brackets. */
function isBareNumeral({ text, letters, boundary, isBracketed }: Token, { previous }: Neighbors): boolean {
  if (isPointed(text)) return false;
  const endsCitation = isBracketed && boundary !== 'word';
  return letters.length === 1 || ((isNumeralLabel(previous) || endsCitation) && isNumeral(letters));
}

/** Returns the words that a reader says for the token at `index`, separated by spaces. */
export function readToken(tokens: readonly Token[], index: number): string {
  const token = tokens[index];
  if (!token) return '';
  if (token.kind === 'digits') return readDigits(token.text);
  const neighbors = getNeighbors(tokens, index);
  const name = readDivineName(token, neighbors);
  if (name) return name;
  if (token.kind === 'abbreviation') return readAbbreviation(token, neighbors);
  return isBareNumeral(token, neighbors) ? readLetterNames(token.letters) : token.text;
}
