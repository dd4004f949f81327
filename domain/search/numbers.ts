import { formatHebrewNumeral } from '@/domain/hebrew/numerals';

import { listSpellings } from './tokens';

const HEBREW_LETTERS = 'אבגדהוזחטיכלמנסעפצקרשת';

/** The names of `HEBREW_LETTERS`, in their order. */
const LETTER_NAMES = [
  'aleph alef',
  'beis bet beth beit bais beys bays',
  'gimmel gimel guimel',
  'daled dalet daleth dales',
  'hey hei he heh hay',
  'vav vov waw',
  'zayin zain',
  'ches chet het khet',
  'tes tet',
  'yud yod',
  'chof chaf kaf khaf',
  'lamed lammed',
  'mem',
  'nun',
  'samech samekh samach',
  'ayin ain',
  'pey pei peh pe fey',
  'tzadi tzaddi tzadik tzaddik tsadi',
  'kuf kof qof',
  'reish resh raish',
  'shin',
  'tav taf tof sof',
];

/** The words for 1 to 10. */
const NUMBER_WORDS = [
  'i one first rishon ראשון',
  'ii two second sheni sheini שני',
  'iii three third shlishi shelishi שלישי',
  'iv four fourth revii רביעי',
  'v five fifth chamishi חמישי',
  'vi six sixth shishi שישי ששי',
  'vii seven seventh shevii shvii שביעי',
  'viii eight eighth shemini shmini שמיני',
  'ix nine ninth teshii תשיעי',
  'x ten tenth asiri עשירי',
];

/** Numerals that are customarily reordered, so as not to spell an ill-omened word. */
const REORDERED_NUMERALS = new Set(['ער', 'ערב', 'עדר', 'ערה', 'רחצ', 'דש', 'שדמ', 'תרחצ']);

function getLetterValue(letterIndex: number): number {
  return ((letterIndex % 9) + 1) * 10 ** Math.floor(letterIndex / 9);
}

function indexSpellings(rows: string[], getValue: (rowIndex: number) => number): Map<string, number> {
  const valuesBySpelling = new Map<string, number>();
  rows.forEach((row, rowIndex) => {
    for (const spelling of listSpellings(row)) valuesBySpelling.set(spelling, getValue(rowIndex));
  });
  return valuesBySpelling;
}

const VALUES_BY_LETTER = indexSpellings([...HEBREW_LETTERS], getLetterValue);
const VALUES_BY_LETTER_NAME = indexSpellings(LETTER_NAMES, getLetterValue);
const VALUES_BY_NUMBER_WORD = indexSpellings(NUMBER_WORDS, (rowIndex) => rowIndex + 1);

/** Parses a spelled-out letter, which can be one of several in a numeral: `lamed` in `lamed aleph`. */
export function parseLetterName(spelling: string): number | undefined {
  return VALUES_BY_LETTER_NAME.get(spelling);
}

/** Parses digits, a number word, a Hebrew letter or its name: the forms in which a volume is numbered. */
export function parseSimpleNumber(spelling: string): number | undefined {
  if (spelling < 'a') return Number(spelling);
  return VALUES_BY_NUMBER_WORD.get(spelling) ?? VALUES_BY_LETTER.get(spelling) ?? parseLetterName(spelling);
}

/** Lists the ways to write the volume number that `spelling` is: `2`, `ii`, `second`, `ב` and `beis`. */
export function listNumberSynonyms(spelling: string): string[] {
  const index = (parseSimpleNumber(spelling) ?? 0) - 1;
  const numberWords = NUMBER_WORDS[index];
  if (!numberWords) return [];
  return listSpellings(`${index + 1} ${numberWords} ${HEBREW_LETTERS[index]} ${LETTER_NAMES[index]}`);
}

/** Only letters in the order of a numeral count, or every Hebrew word would be a number. */
export function parseHebrewNumeral(spelling: string): number | undefined {
  let value = 0;
  for (const letter of spelling) value += VALUES_BY_LETTER.get(letter) ?? 0;
  const isNumeral =
    value > 0 && (formatHebrewNumeral(value) === spelling || REORDERED_NUMERALS.has(spelling));
  return isNumeral ? value : undefined;
}
