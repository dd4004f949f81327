import { DAGESH, HEBREW_MARKS, RAFE, SHEVA } from './charts/marks';
import { LATIN_WORD_CHARACTERS } from './latinWord';

export interface Token {
  kind: 'hebrew' | 'latin' | 'number' | 'symbol';
  text: string;
}

const HEBREW_LETTERS = '\\u05D0-\\u05EA\\u05F0-\\u05F2';
const GERSHAYIM = '\u05F4';

/** The variant forms that Unicode does not decompose. */
const VARIANT_FORMS = new Map([
  ['\u05C8', SHEVA], // emphasised sheva
  ['\u05C9', DAGESH], // emphasised dagesh
  ['\u05EF', 'ייי'], // yod triangle
  ['\uFB1E', RAFE], // varika
]);

/** Controls, the soft hyphen, joiners, directional marks, variation selectors and the byte order mark. */
const INVISIBLE_PATTERN =
  /[^\t-\r -~\u00A0-\uFFFF]|[\u00AD\u034F\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFE00-\uFE0F\uFEFF]/g;

/** Accented Latin and Greek letters, and Hebrew variant and presentation forms. */
const COMPOSED_PATTERN = /[\u00C0-\u024F\u0386-\u03CE\u05C8\u05C9\u05EF\u1E00-\u1FFC\uFB1D-\uFB4F]/g;

/** A quotation mark or two apostrophes between Hebrew letters. */
const ASCII_GERSHAYIM_PATTERN = new RegExp(
  `([${HEBREW_LETTERS}${HEBREW_MARKS}])(?:"|'')(?=[${HEBREW_LETTERS}])`,
  'g',
);

/** A number keeps its trailing full stops and commas, because they do not end numeric mode. */
const TOKEN_PATTERN = new RegExp(
  [
    `([${HEBREW_LETTERS}${HEBREW_MARKS}]+)`,
    `([${LATIN_WORD_CHARACTERS}]+)`,
    '((?:^\\.)?[0-9][0-9.,\\u2044]*)',
    '[\\uD800-\\uDBFF][\\uDC00-\\uDFFF]',
    '[^]',
  ].join('|'),
  'g',
);

/** Matches any character but ASCII and standard Hebrew, and the ASCII quotation marks. */
const UNNORMALIZED_PATTERN = /[^!#-&(-~\u0591-\u05C7\u05D0-\u05EA]/;

/** Decomposes one character at a time, because normalising a whole word would reorder its Hebrew marks. */
function normalizeWord(word: string): string {
  if (!UNNORMALIZED_PATTERN.test(word)) return word;
  return word
    .replace(INVISIBLE_PATTERN, '')
    .replace(COMPOSED_PATTERN, (character) => VARIANT_FORMS.get(character) ?? character.normalize('NFKD'))
    .replace(ASCII_GERSHAYIM_PATTERN, `$1${GERSHAYIM}`);
}

function getTokenKind(match: RegExpExecArray): Token['kind'] {
  if (match[1]) return 'hebrew';
  if (match[2]) return 'latin';
  return match[3] ? 'number' : 'symbol';
}

/** Splits `word` into runs of letters, numbers and single symbols. */
export function tokenizeWord(word: string): Token[] {
  const text = normalizeWord(word);
  const tokens: Token[] = [];
  for (let match = TOKEN_PATTERN.exec(text); match; match = TOKEN_PATTERN.exec(text)) {
    tokens.push({ kind: getTokenKind(match), text: match[0] });
  }
  return tokens;
}
