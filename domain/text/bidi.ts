type Direction = 'ltr' | 'rtl';

/** Invisible strong characters. Android also takes a paragraph's direction from the first strong character. */
export const DIRECTION_MARKS: Record<Direction, string> = { ltr: '\u200E', rtl: '\u200F' };

const HEBREW_LETTERS = '\\u05D0-\\u05EA';
const LATIN_LETTERS = 'A-Za-z';

/** Matches from a foreign letter to the punctuation before a number that a word in the main script follows. */
function createTitlePattern(foreignLetters: string, mainLetters: string): RegExp {
  return new RegExp(
    `[${foreignLetters}][^${foreignLetters}${mainLetters}]*?(?=(?:[.,:]| ·) \\d[\\d.,]*\\s[${mainLetters}])`,
    'g',
  );
}

const TITLE_PATTERNS: Record<Direction, RegExp> = {
  ltr: createTitlePattern(HEBREW_LETTERS, LATIN_LETTERS),
  rtl: createTitlePattern(LATIN_LETTERS, HEBREW_LETTERS),
};

/**
 * Inserts the mark of `direction` after each title in the opposite script that precedes a count, as in
 * `End of ספר. 2 paragraphs.` Without it, the Unicode bidirectional algorithm adds the count to the title's run.
 */
export function isolateForeignTitles(text: string, direction: Direction): string {
  return text.replace(TITLE_PATTERNS[direction], `$&${DIRECTION_MARKS[direction]}`);
}
