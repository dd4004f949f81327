const LETTER_VALUES: readonly (readonly [letters: string, value: number])[] = [
  ['ת', 400],
  ['ש', 300],
  ['ר', 200],
  ['ק', 100],
  ['צ', 90],
  ['פ', 80],
  ['ע', 70],
  ['ס', 60],
  ['נ', 50],
  ['מ', 40],
  ['ל', 30],
  ['כ', 20],
  ['י', 10],
  ['ט', 9],
  ['ח', 8],
  ['ז', 7],
  ['ו', 6],
  ['ה', 5],
  ['ד', 4],
  ['ג', 3],
  ['ב', 2],
  ['א', 1],
];

/** Formats a positive integer in letters, with no geresh or gershayim. */
export function formatHebrewNumeral(value: number): string {
  let numeral = '';
  let remainder = value;
  for (const [letter, letterValue] of LETTER_VALUES) {
    numeral += letter.repeat(Math.floor(remainder / letterValue));
    remainder %= letterValue;
  }
  // By custom 15 and 16 are written 9 + 6 and 9 + 7, so as not to spell a Divine Name.
  return numeral.replace(/יה$/, 'טו').replace(/יו$/, 'טז');
}

/** Formats `value` in letters, with a geresh after a single letter or the thousands, or gershayim before the last letter. */
export function formatPunctuatedNumeral(value: number): string {
  const letters = formatHebrewNumeral(value % 1000);
  if (value >= 1000) return `${formatHebrewNumeral(Math.floor(value / 1000))}׳${letters}`;
  return letters.length === 1 ? `${letters}׳` : `${letters.slice(0, -1)}״${letters.slice(-1)}`;
}
