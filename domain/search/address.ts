import { parseHebrewNumeral, parseLetterName, parseSimpleNumber } from './numbers';
import type { Token } from './tokens';

export type Side = 'a' | 'b';

/** An address as typed, before it is known how the book is numbered. */
export interface Address {
  /** Outermost first. Empty if only a unit's name was typed so far. */
  numbers: number[];
  /** The side, if the first number is a daf. */
  side: Side;
  /** What the query says that the first number counts. */
  unit: 'daf' | 'chapter' | 'unstated';
}

// The patterns are matched against `Token.spelling`, which has no final letter forms.
const DAF_PATTERN = /^(?:daf|daff|daph|blatt?|folio|fol|page|דפ)$/;
const SIDE_PATTERN = /^(?:[ao]m+(?:u|oo|ou)d|side|עמוד|עמ)$/;
const CHAPTER_PATTERN = /^(?:pere[kq]|peirek|chapter|chap|ch|kapit+e?l|mizmor|psalm|פרק|מזמור)$/;
const OTHER_UNIT_PATTERN =
  /^(?:sim+[aeo]n|si|section|pa?o?ss?uk|verse|se+if|sif|katan|sk|mishn[ao]h?|hala[ck]?hah?|mitzvah?|klal|torah|סימנ|סי|פסוק|סעיפ|סע|סק|קטנ|משנה|הלכה|הל|מצוו?ה|כלל|אות|תורה)$/;
/** The initial of a unit and a numeral in one word: `פ"ב`, `מ"ג`, `הי"א`. */
const ABBREVIATED_UNIT_PATTERN = /^(?:סק|[פמהס])(.+)$/;

const SIDE_BY_SPELLING = new Map<string, Side>([
  ['a', 'a'],
  ['b', 'b'],
  ['עא', 'a'],
  ['עב', 'b'],
]);

function parseNumber({ spelling }: Token): number | undefined {
  return parseSimpleNumber(spelling) ?? parseHebrewNumeral(spelling);
}

function parseAbbreviatedUnit({ spelling }: Token): number | undefined {
  return parseHebrewNumeral(ABBREVIATED_UNIT_PATTERN.exec(spelling)?.[1] ?? '');
}

/** Whether `value` is the next digit of the spelled-out numeral that ended with `previousValue`. */
function continuesNumeral(previousValue: number, value: number): boolean {
  const isFifteenOrSixteen = previousValue === 9 && (value === 6 || value === 7);
  return isFifteenOrSixteen || previousValue === 400 || `${value}`.length < `${previousValue}`.length;
}

function parseFollowingTokens(address: Address, tokens: readonly Token[]): Address | undefined {
  const { numbers } = address;
  let previousLetterValue = 0;
  let expectsSide = false;
  for (const token of tokens) {
    const { spelling } = token;
    const letterValue = parseLetterName(spelling) ?? 0;
    const side = numbers.length === 1 ? SIDE_BY_SPELLING.get(spelling) : undefined;
    if (side) {
      address.side = side;
      // After a chapter, ע"ב is verse 72.
      if (address.unit === 'unstated' && spelling.length === 1) address.unit = 'daf';
    } else if (DAF_PATTERN.test(spelling) || SIDE_PATTERN.test(spelling)) {
      address.unit = 'daf';
      expectsSide = numbers.length === 1;
    } else if (CHAPTER_PATTERN.test(spelling)) {
      if (numbers.length === 0) address.unit = 'chapter';
    } else if (
      letterValue > 0 &&
      previousLetterValue > 0 &&
      continuesNumeral(previousLetterValue, letterValue)
    ) {
      numbers.push((numbers.pop() ?? 0) + letterValue);
    } else if (!OTHER_UNIT_PATTERN.test(spelling)) {
      const number = parseNumber(token) ?? (numbers.length > 0 ? parseAbbreviatedUnit(token) : undefined);
      if (number === undefined) return undefined;
      // A second number in digits is a line or a mishnah, and one in letters is a side.
      const isSecondSide = numbers.length === 1 && number === 2 && (expectsSide || spelling !== '2');
      const endsWithColon = numbers.length === 0 && token.suffix === ':' && token === tokens.at(-1);
      if (isSecondSide || endsWithColon) address.side = 'b';
      numbers.push(number);
    }
    previousLetterValue = letterValue;
  }
  return address;
}

/** Returns the readings of `tokens` as an address, likeliest first: `פ"ב` is 82, or else chapter 2. */
export function parseAddresses(tokens: readonly Token[]): Address[] {
  const addresses = [parseFollowingTokens({ numbers: [], side: 'a', unit: 'unstated' }, tokens)];
  const [firstToken, ...otherTokens] = tokens;
  const chapter = firstToken?.spelling.startsWith('פ') ? parseAbbreviatedUnit(firstToken) : undefined;
  if (chapter !== undefined) {
    const numbers = [chapter, ...otherTokens.flatMap((token) => parseAbbreviatedUnit(token) ?? [])];
    if (numbers.length === tokens.length || addresses[0])
      addresses.push({ numbers, side: 'a', unit: 'chapter' });
  }
  return addresses.filter((address) => address !== undefined);
}
