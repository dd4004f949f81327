import type { DecodedLine } from './types';

const LETTERS = /[\u05d0-\u05ea]/g;
const MARKS = /[\u05b0-\u05bc\u05bf\u05c1\u05c2]/g;
const POINTED_ALEFS = /א[\u05b7\u05b8]/g;

/** Fully pointed Hebrew has about 0.9 marks for each letter. */
const POINTED_WORD_MARK_RATIO = 0.5;
const POINTED_LINE_MARK_RATIO = 0.25;
/** Yiddish has about 0.08 pointed alefs for each letter. */
const YIDDISH_ALEF_RATIO = 0.015;

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

function getLineText(line: DecodedLine): string {
  return line.words.map((word) => word.text).join(' ');
}

function isPointedLine(text: string): boolean {
  const markCount = countMatches(text, MARKS);
  return markCount >= 3 && markCount >= POINTED_LINE_MARK_RATIO * countMatches(text, LETTERS);
}

/** Unpointed books point single words in full, to quote or to disambiguate them. */
function isPointedWord(text: string): boolean {
  const markCount = countMatches(text, MARKS);
  return markCount >= 2 && markCount >= POINTED_WORD_MARK_RATIO * countMatches(text, LETTERS);
}

function isYiddish(text: string): boolean {
  const alefCount = countMatches(text, POINTED_ALEFS);
  return alefCount >= 2 && alefCount >= YIDDISH_ALEF_RATIO * countMatches(text, LETTERS);
}

/** Drops the marks that dirt causes in unpointed text. `lines` is a whole page. */
export function removeStrayMarks(lines: DecodedLine[]): DecodedLine[] {
  const texts = lines.map(getLineText);
  const isYiddishPage = isYiddish(texts.filter((text) => !isPointedLine(text)).join(' '));
  return lines.map((line, index) => {
    if (isYiddishPage || isPointedLine(texts[index] ?? '')) return line;
    const words = line.words.map((word) =>
      isPointedWord(word.text) ? word : { ...word, text: word.text.replace(MARKS, '') },
    );
    return { ...line, words };
  });
}
