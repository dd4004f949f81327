import { DAGESH } from '../points';

/** The sequences of one-letter words that can be attached to the next word. */
const PREFIX_PATTERN = /^ו?(?:ד|ש|כש|כד)?[בלכמ]?ה?$/;
const MAX_PREFIX_LENGTH = 3;

const PREFIX_READINGS: Record<string, string> = {
  ו: 'וְ',
  ד: 'דְּ',
  ש: 'שֶׁ',
  ב: 'בְּ',
  ל: 'לְ',
  כ: 'כְּ',
  מ: 'מִ',
  ה: 'הַ',
};
/** Pairs in which the first prefix has another vowel than it has alone. */
const PAIR_READINGS: Record<string, string> = { מה: 'מֵהַ', וב: 'וּבְ', ומ: 'וּמִ', כד: 'כִּדְ' };

/** Returns the usual reading of an unpointed `prefix`. */
function pointPrefix(prefix: string): string {
  return prefix.replace(/מה|וב|ומ|כד|./g, (part) => PAIR_READINGS[part] ?? PREFIX_READINGS[part] ?? part);
}

/** Doubles the first letter after the article, so that the article is recognised and left unstressed. */
function attachPrefix(prefix: string, reading: string): string {
  const isDoubled = /[הש]$/.test(prefix) && !/^[אעהחרבכפת]/.test(reading);
  return pointPrefix(prefix) + (isDoubled ? reading.replace(/^./, `$&${DAGESH}`) : reading);
}

/** Returns the reading of unpointed `text` from `readStem`, with the shortest prefix that leaves a known stem. */
export function readWithPrefix(
  text: string,
  readStem: (stem: string) => string | undefined,
): string | undefined {
  for (let length = 0; length <= MAX_PREFIX_LENGTH && length < text.length; length += 1) {
    const prefix = text.slice(0, length);
    const reading = PREFIX_PATTERN.test(prefix) ? readStem(text.slice(length)) : undefined;
    if (reading) return attachPrefix(prefix, reading);
  }
  return undefined;
}
