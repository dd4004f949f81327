const HEBREW = '\\u0591-\\u05F4\\uFB1D-\\uFB4F';
const LATIN = 'A-Za-z\\u00C0-\\u00D6\\u00D8-\\u00F6\\u00F8-\\u024F\\u1E00-\\u1EFF';
const ATTACHED = `[^\\s${LATIN}]*`;

const HEBREW_PATTERN = new RegExp(`[${HEBREW}]`);
const LATIN_PATTERN = new RegExp(`[${LATIN}]`);

/** Hebrew up to the next Latin letter, with the punctuation and digits inside it or attached to either end. */
const HEBREW_RANGE_PATTERN = new RegExp(
  `([^\\s${LATIN}${HEBREW}]*[${HEBREW}](?:[^${LATIN}]*[${HEBREW}])?${ATTACHED})`,
  'g',
);

export function replaceHebrewRanges(text: string, replaceRange: (range: string) => string): string {
  return text.replace(HEBREW_RANGE_PATTERN, replaceRange);
}

/** Splits `text` at each change between Hebrew and Latin letters. The parts concatenate to `text`. */
export function splitByScript(text: string): string[] {
  if (!LATIN_PATTERN.test(text) || !HEBREW_PATTERN.test(text)) return [text];
  const parts: string[] = [];
  let leadingText = '';
  for (const part of text.split(HEBREW_RANGE_PATTERN)) {
    if (LATIN_PATTERN.test(part) || HEBREW_PATTERN.test(part)) {
      parts.push(leadingText + part);
      leadingText = '';
    } else if (parts.length > 0) {
      parts[parts.length - 1] += part;
    } else {
      leadingText += part;
    }
  }
  return parts;
}
