import { isPointed } from '../points';
import { ABBREVIATION_READINGS } from './abbreviationTable';
import { isCountedNoun, isNumeral, isNumeralLabel, readLetterNames } from './numerals';
import { readWithPrefix } from './prefixes';
import type { Neighbors, Token } from './tokens';

const POINT_PATTERN = /[^א-ת"']/g;
/** A longer word that ends in a geresh has only lost its last letter or two, and is read as written. */
const MAX_SPELLED_TRUNCATION_LENGTH = 2;

function readNumeral(stem: string): string | undefined {
  const letters = stem.replace(/["']/, '');
  return letters && isNumeral(letters) ? readLetterNames(letters) : undefined;
}

function findReading(stem: string): string | undefined {
  return ABBREVIATION_READINGS.get(stem);
}

/** Returns the words that are said for an abbreviation, an acronym or a letter numeral. */
export function readAbbreviation({ text, letters }: Token, { previous, next }: Neighbors): string {
  const key = text.replace(POINT_PATTERN, '');
  if (isNumeralLabel(previous) && isNumeral(letters)) return readLetterNames(letters);
  const count = isCountedNoun(next) ? readWithPrefix(key, readNumeral) : undefined;
  // A numeral is not split into a prefix and a shorter abbreviation.
  const reading = count ?? (isNumeral(letters) ? findReading(key) : readWithPrefix(key, findReading));
  if (reading) return reading;

  const isTruncated = text.endsWith("'") && letters.length > MAX_SPELLED_TRUNCATION_LENGTH;
  if (isPointed(text) && letters.length > 1) return text.replace(/["']/, '');
  if (isTruncated && !isNumeral(letters)) return letters;
  return readWithPrefix(key, readNumeral) ?? readLetterNames(letters);
}
