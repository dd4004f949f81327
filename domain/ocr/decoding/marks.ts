import type { DecodedLine } from './types';

const LETTERS = /[\u05d0-\u05ea]/g;
const MARKS = /[\u05b0-\u05bc\u05bf\u05c1\u05c2]/g;
const MARKED_LETTERS = /[\u05d0-\u05ea][\u05b0-\u05bc\u05bf\u05c1\u05c2]+/g;
const POINTED_ALEFS = /א[\u05b7\u05b8]/g;
/** The marks of Yiddish spelling, standard and older: אַ אָ, בּ וּ כּ פּ תּ, בֿ כֿ פֿ, וֹ, יִ, ייַ ייֵ and שׂ. */
const YIDDISH_LETTER =
  /^(?:א[\u05b7\u05b8]|[בוכפת]\u05bc|[בכפ]\u05bf|ו\u05b9|י[\u05b4\u05b5\u05b7]|ש\u05c2)$/;

/** Marks for each letter. Fully pointed Hebrew has about 0.9, and Yiddish about 0.15. */
const POINTED_WORD_MARK_RATIO = 0.5;
const POINTED_LINE_MARK_RATIO = 0.35;
/** Pointed alefs for each letter. Yiddish has about 0.08. */
const YIDDISH_ALEF_RATIO = 0.015;
/** A single mark is more probably dirt, however short the text. */
const MIN_MARK_COUNT = 2;

function hasMarks(text: string, marks: RegExp, minRatio: number): boolean {
  const markCount = text.match(marks)?.length ?? 0;
  return markCount >= MIN_MARK_COUNT && markCount >= minRatio * (text.match(LETTERS)?.length ?? 0);
}

function getLineText(line: DecodedLine): string {
  return line.words.map((word) => word.text).join(' ');
}

function removeWordMarks(text: string, isYiddish: boolean): string {
  // Unpointed books point single words in full, to quote or to disambiguate them.
  if (hasMarks(text, MARKS, POINTED_WORD_MARK_RATIO)) return text;
  return text.replace(MARKED_LETTERS, (letter) =>
    isYiddish && YIDDISH_LETTER.test(letter) ? letter : letter.charAt(0),
  );
}

/** Drops the marks that dirt causes in unpointed text. `lines` is a whole page. */
export function removeStrayMarks(lines: DecodedLine[]): DecodedLine[] {
  const unpointedLines = new Set(
    lines.filter((line) => !hasMarks(getLineText(line), MARKS, POINTED_LINE_MARK_RATIO)),
  );
  const isYiddish = hasMarks(
    Array.from(unpointedLines, getLineText).join(' '),
    POINTED_ALEFS,
    YIDDISH_ALEF_RATIO,
  );
  return lines.map((line) => {
    if (!unpointedLines.has(line)) return line;
    return {
      ...line,
      words: line.words.map((word) => ({ ...word, text: removeWordMarks(word.text, isYiddish) })),
    };
  });
}
