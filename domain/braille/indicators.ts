import { parseDots } from './cells';

export const CAPITAL_LETTER = parseDots('6');
export const CAPITAL_WORD = parseDots('6-6');
export const CAPITAL_PASSAGE = parseDots('6-6-6');
export const CAPITAL_TERMINATOR = parseDots('6-3');
export const GRADE_1_INDICATOR = parseDots('56');
export const NUMERIC_INDICATOR = parseDots('3456');

/** Stands for a character that has no braille. It is a transcriber-defined symbol that no chart can produce. */
export const UNKNOWN_SYMBOL = parseDots('456-3456-1456');
