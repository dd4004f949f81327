import {
  DAGESH,
  HATAF_SEGOL,
  HIRIQ,
  HOLAM,
  isPointed,
  KAMATZ,
  PATACH,
  POINTS,
  SEGOL,
  SHIN_DOT,
  TSERE,
} from '../points';
import { isCountedNoun, isNumeralLabel } from './numerals';
import type { Neighbors, Token } from './tokens';

const HASHEM = 'הַשֵּׁם';
const ELOKIM = 'אֱלֹקִים';
const PREFIX = `((?:[ובלכמשד]${POINTS}){0,3})`;
const NAME_PREFIX_READINGS: Record<string, string> = {
  ו: 'וַ',
  ב: 'בַּ',
  ל: 'לַ',
  כ: 'כַּ',
  מ: 'מֵ',
  ש: 'שֶׁ',
  ד: 'דַּ',
};

/** The letters of any word that can be a Name. Most words fail this test, and the slower ones are skipped. */
const CANDIDATE_PATTERN = /(?:יהוה|יי|אדו?ני|אלי?|יה|שדי|צבאות)$|אלו?ה/;
const TETRAGRAMMATON_PATTERN = new RegExp(`^${PREFIX}י${POINTS}ה${POINTS}ו(${POINTS})ה${POINTS}$`);
const DOUBLE_YOD_PATTERN = new RegExp(`^${PREFIX}(?:י${POINTS}י${KAMATZ}|ייי?)$`);
const ADONAI_PATTERN = new RegExp(`^${PREFIX}א${POINTS}ד${POINTS}(?:ו${POINTS})?נ${KAMATZ}י$`);
const ELOHIM_LETTERS_PATTERN = /^[ובלכמשדה]{0,3}אלו?ה(?:ים|י|יך|יו|יה|ינו|יכ[םןי]|יה[םן]|ימו|ות[וך]?)?$/;
const ELOHIM_PATTERN = new RegExp(`(א${POINTS}ל(?:${HOLAM}|ו${HOLAM}?)|א${HATAF_SEGOL}ל${KAMATZ}?)ה`);
const FOREIGN_GOD_PATTERN = /^ה?(?:אחרים|אחר|נכר|עמים|גוים|כסף|זהב|מסכה)$/;
const EL_PATTERN = new RegExp(`^((?:ש${SEGOL}${POINTS}|[ובלכמה]${POINTS}){0,3})א(${TSERE}ל(?:${HIRIQ}י)?)$`);
const YAH_PATTERN = new RegExp(`^((?:[ובלה]${POINTS}|ו${DAGESH})*)י${KAMATZ}${DAGESH}?ה${DAGESH}$`);
const SHADDAI_PATTERN = new RegExp(
  `^${PREFIX}ש${PATACH}${DAGESH}?${SHIN_DOT}?ד([${PATACH}${KAMATZ}])${DAGESH}י$`,
);
const ABBREVIATED_NAME_PATTERN = /^([ובלכמשד]{0,2})([הד])$/;
/** A dalet with a geresh is nearly always four, so it is the Name only beside one of these words. */
const WORD_BEFORE_NAME_PATTERN = /^ו?(?:אתה|ברוך|אני|אנכי|יאמר|ידבר|יברכך|נאם|צוה|לפני|עבד|יראת|אנא)$/;
const WORD_AFTER_NAME_PATTERN = /^(?:אלו?[הק]י.*|אחד|צבאות|מלך|ימלו?ך|יתברך)$/;

function pointNamePrefix(prefix: string): string {
  return isPointed(prefix)
    ? prefix
    : prefix.replace(/[א-ת]/g, (letter) => NAME_PREFIX_READINGS[letter] ?? '');
}

function readAbbreviatedName({ text, letters }: Token, { previous, next }: Neighbors): string | undefined {
  const [, prefix = '', letter] = ABBREVIATED_NAME_PATTERN.exec(letters) ?? [];
  if (!letter || !text.endsWith("'") || isNumeralLabel(previous) || isCountedNoun(next)) return undefined;
  const isName =
    letter === 'ה' ||
    WORD_BEFORE_NAME_PATTERN.test(previous?.letters ?? '') ||
    WORD_AFTER_NAME_PATTERN.test(next?.letters ?? '');
  return isName ? pointNamePrefix(prefix) + HASHEM : undefined;
}

/** Returns the reading of a Name that is replaced by another word. */
function readReplacedName({ text, letters }: Token, { previous, next }: Neighbors): string | undefined {
  const tetragrammaton = TETRAGRAMMATON_PATTERN.exec(text);
  if (tetragrammaton) {
    const [, prefix = '', vavPoints = ''] = tetragrammaton;
    const isElokim = vavPoints.includes(HIRIQ) || (!isPointed(text) && previous?.letters === 'אדני');
    return pointNamePrefix(prefix) + (isElokim ? ELOKIM : HASHEM);
  }
  if (text === 'אדני' && next?.letters === 'יהוה') return HASHEM;
  const name = letters.endsWith('יי') ? DOUBLE_YOD_PATTERN.exec(text) : ADONAI_PATTERN.exec(text);
  return name ? pointNamePrefix(name[1] ?? '') + HASHEM : undefined;
}

function isEhyehName({ previous, next }: Neighbors): boolean {
  const isInFormula = next?.letters === 'אשר' || (previous?.letters === 'אשר' && next?.letters !== 'עמך');
  return isInFormula || next?.letters === 'שלחני' || previous?.letters === 'שם';
}

/** Returns the reading of a Name in which one letter is said as k. */
function readAlteredName({ text, letters }: Token, neighbors: Neighbors): string | undefined {
  const { previous, next } = neighbors;
  if (letters === 'אהיה') return isEhyehName(neighbors) ? 'אֶקְיֶה' : undefined;
  if (letters === 'הללויה') return 'הַלְלוּקָהּ';
  if (letters.endsWith('צבאות')) {
    const isAfterName = previous !== undefined && readDivineName(previous, {}) !== undefined;
    return isAfterName ? (letters.startsWith('ה') ? 'הַצְּבָקוֹת' : 'צְבָקוֹת') : undefined;
  }
  if (FOREIGN_GOD_PATTERN.test(next?.letters ?? '')) return undefined;
  if (!isPointed(text)) {
    const isName = ELOHIM_LETTERS_PATTERN.test(letters) && /אלו?הי/.test(letters);
    return isName ? letters.replace(/אלו?ה/, 'אלוק') : undefined;
  }
  const reading = text
    .replace(ELOHIM_PATTERN, '$1ק')
    .replace(EL_PATTERN, `$1ק${DAGESH}$2`)
    .replace(YAH_PATTERN, '$1קָהּ')
    .replace(SHADDAI_PATTERN, '$1שַׁק$2י');
  return reading === text ? undefined : reading;
}

/** Returns the substitute that is said for `token` in study, or nothing if it is not a Divine Name. */
export function readDivineName(token: Token, neighbors: Neighbors): string | undefined {
  if (token.kind === 'abbreviation') return readAbbreviatedName(token, neighbors);
  if (!CANDIDATE_PATTERN.test(token.letters)) return undefined;
  return readReplacedName(token, neighbors) ?? readAlteredName(token, neighbors);
}
