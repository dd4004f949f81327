import type { Token } from './tokens';

const LETTER_NAMES: Record<string, string> = {
  א: 'אַלֶף',
  ב: 'בֵּית',
  ג: 'גִּימְל',
  ד: 'דַּלֶד',
  ה: 'הֵא',
  ו: 'וָאו',
  ז: 'זַיִן',
  ח: 'חֶת',
  ט: 'טֶת',
  י: 'יוּד',
  כ: 'כָּף',
  ך: 'כָּף',
  ל: 'לַמֶד',
  מ: 'מֶם',
  ם: 'מֶם',
  נ: 'נוּן',
  ן: 'נוּן',
  ס: 'סַמֶךְ',
  ע: 'עַיִן',
  פ: 'פֵּא',
  ף: 'פֵּא',
  צ: 'צַדִּיק',
  ץ: 'צַדִּיק',
  ק: 'קוּף',
  ר: 'רֵישׁ',
  ש: 'שִׁין',
  ת: 'תָּו',
};

/** Hundreds, tens and units, in descending order. */
const NUMERAL_PATTERN = /^ת{0,2}[קרש]?(?:ט[וז]|[יכלמנסעפצ]?[א-ט]?)$/;
const LABEL_PATTERN =
  /^[ובלמהד]{0,2}(?:דף|פרק|סימן|סעיף|עמוד|פסוק|משנה|הלכה|מזמור|כלל|אות|חלק|שער|יום|שנת|סי|סק|פ)$/;
const COUNTED_NOUN_PATTERN = new RegExp(
  '^(?:ימים|ימי|שנים|חדשים|שעות|אמות|טפחים|אצבעות|מילין|מיל|פרסאות|פעמים|דברים|מינים|מיני|כוסות|רוחות|' +
    'כנפות|ציציות|חוטין|חוטים|קשרים|ברכות|פרשיות|פסוקים|תיבות|אותיות|בתים|מחיצות|סלעים|אנשים|מאות|אלפים)$',
);

const UNITS = ['', 'אַחַת', 'שְׁתַּיִם', 'שָׁלֹשׁ', 'אַרְבַּע', 'חָמֵשׁ', 'שֵׁשׁ', 'שֶׁבַע', 'שְׁמוֹנֶה', 'תֵּשַׁע'];
const CONSTRUCT_UNITS = ['', 'אַחַת', 'שְׁתֵּים', 'שְׁלֹשׁ', 'אַרְבַּע', 'חֲמֵשׁ', 'שֵׁשׁ', 'שְׁבַע', 'שְׁמוֹנֶה', 'תְּשַׁע'];
const TENS = ['', 'עֶשֶׂר', 'עֶשְׂרִים', 'שְׁלֹשִׁים', 'אַרְבָּעִים', 'חֲמִשִּׁים', 'שִׁשִּׁים', 'שִׁבְעִים', 'שְׁמוֹנִים', 'תִּשְׁעִים'];
const THOUSANDS = ['', '', '', 'שְׁלֹשֶׁת', 'אַרְבַּעַת', 'חֲמֵשֶׁת', 'שֵׁשֶׁת', 'שִׁבְעַת', 'שְׁמוֹנַת', 'תִּשְׁעַת', 'עֲשֶׂרֶת'];
const ZERO = 'אֶפֶס';
const MAX_NUMBER_LENGTH = 6;

export function isNumeral(letters: string): boolean {
  return NUMERAL_PATTERN.test(letters);
}

/** Returns whether `token` is a word such as daf or siman, directly before a number. */
export function isNumeralLabel(token: Token | undefined): boolean {
  return token?.boundary === 'word' && LABEL_PATTERN.test(token.letters);
}

export function isCountedNoun(token: Token | undefined): boolean {
  return COUNTED_NOUN_PATTERN.test(token?.letters ?? '');
}

/** Returns the names of `letters`. In a numeral, kaf is said as chof. */
export function readLetterNames(letters: string): string {
  const names = [...letters].map((letter) => LETTER_NAMES[letter]).join(' ');
  return isNumeral(letters) ? names.replace(LETTER_NAMES.כ ?? '', 'כָף') : names;
}

function readThousands(count: number): string {
  if (count <= 2) return count === 1 ? 'אֶלֶף' : 'אַלְפַּיִם';
  return count <= 10 ? `${THOUSANDS[count]} אֲלָפִים` : `${readNumber(count)} אֶלֶף`;
}

function readHundreds(count: number): string {
  if (count <= 2) return count === 1 ? 'מֵאָה' : 'מָאתַיִם';
  return `${CONSTRUCT_UNITS[count]} מֵאוֹת`;
}

function readNumber(value: number): string {
  const thousands = Math.floor(value / 1000);
  const hundreds = Math.floor(value / 100) % 10;
  const tens = Math.floor(value / 10) % 10;
  const units = value % 10;
  const parts = [
    thousands > 0 ? readThousands(thousands) : '',
    hundreds > 0 ? readHundreds(hundreds) : '',
    ...(tens === 1 && units > 0 ? [`${CONSTRUCT_UNITS[units]} עֶשְׂרֵה`] : [TENS[tens], UNITS[units]]),
  ].filter(Boolean);
  const lastPart = parts.pop() ?? ZERO;
  if (parts.length === 0) return lastPart;
  return `${parts.join(' ')} ${/^(מ|.\u05B0)/.test(lastPart) ? 'וּ' : 'וְ'}${lastPart}`;
}

/** Returns `digits` as a Hebrew number in the counting form, or digit by digit if it is long or starts with 0. */
export function readDigits(digits: string): string {
  const isCode = digits.length > MAX_NUMBER_LENGTH || digits.startsWith('0');
  return (isCode ? [...digits] : [digits]).map((number) => readNumber(Number(number))).join(' ');
}
