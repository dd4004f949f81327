/** One word or number of a name or query. */
export interface Token {
  /** In lower case, without marks, quotes or final letter forms. */
  spelling: string;
  /** Whether a quote stands before the last letter of a Hebrew word: `ב"ק`. */
  isAcronym: boolean;
  /** The quote, `.` or `:` that ends the token, or an empty string. */
  suffix: string;
}

/** Latin accents, Hebrew vowels and cantillation, joiners and direction marks. */
const MARK_PATTERN =
  /[\u0300-\u036F\u0591-\u05BD\u05BF\u05C1\u05C2\u05C4\u05C5\u05C7\u200B-\u200F\u202A-\u202E\u2066-\u2069\uFB1E\uFEFF]/g;
const QUOTE_PATTERN = /["`\u00B4\u02B9-\u02BF\u05F3\u05F4\u2018-\u201F\u2032\u2033]/g;
/** A number, a Latin word, a Hebrew word or a word in another script, then any ordinal suffix and punctuation. */
const TOKEN_PATTERN =
  /(\d+|[a-z][a-z']*|[א-ת][א-ת']*|[\u00C0-\u058F\u0600-\u1FFF\u3040-\uD7FF]+)(?:(?:st|nd|rd|th)\b)?([.:]?)/g;
const FINAL_LETTERS = 'ךםןףץ';
const FINAL_LETTER_PATTERN = new RegExp(`[${FINAL_LETTERS}]`, 'g');
const PLAIN_LATIN_WORD_PATTERN = /^[A-Za-z]+$/;
const PLAIN_HEBREW_WORD_PATTERN = /^[א-יכלמנ-עפצ-ת]*[א-ת]$/;

/** Each final form directly precedes its ordinary form in Unicode. */
function getOrdinaryForm(finalLetter: string): string {
  return String.fromCharCode(finalLetter.charCodeAt(0) + 1);
}

export function listTokens(text: string): Token[] {
  const normalizedText = text
    .replace(QUOTE_PATTERN, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(MARK_PATTERN, '')
    .replace(FINAL_LETTER_PATTERN, getOrdinaryForm);
  const tokens: Token[] = [];
  for (let match = TOKEN_PATTERN.exec(normalizedText); match; match = TOKEN_PATTERN.exec(normalizedText)) {
    const word = match[1] ?? '';
    tokens.push({
      spelling: word.split("'").join(''),
      isAcronym: /'[א-ת]$/.test(word),
      suffix: match[2] || (word.endsWith("'") ? "'" : ''),
    });
  }
  return tokens;
}

export function isHebrewSpelling(spelling: string): boolean {
  return spelling >= 'א' && spelling < '\u05EB';
}

export function listSpellings(text: string): string[] {
  // Most words of the catalogue take one of these two paths, which are ten times faster on Hermes.
  if (PLAIN_LATIN_WORD_PATTERN.test(text)) return [text.toLowerCase()];
  if (PLAIN_HEBREW_WORD_PATTERN.test(text)) {
    const lastLetter = text.slice(-1);
    return [FINAL_LETTERS.includes(lastLetter) ? text.slice(0, -1) + getOrdinaryForm(lastLetter) : text];
  }
  return listTokens(text).map((token) => token.spelling);
}
