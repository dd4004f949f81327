import { getTypicalBodyHeight } from '../textLine';
import type { RecognizedBlock, TextRange } from '../types';
import type { Paragraph } from './paragraphs';

const TRAILING_HYPHEN = /[\u05B0-\u05EA][-\u05BE]$/;
const FINAL_LETTER_BEFORE_HYPHEN = /[ךםןףץ][\u05B0-\u05C7]*.$/;
const MEDIAL_LETTER_BEFORE_HYPHEN = /[כמנצ][\u05B0-\u05C7]*.$/;

/** Yiddish divides words between lines. Hebrew rarely does, so its hyphen joins two words and stays. */
function isDividedWord(word: string, language: 'he' | 'yi'): boolean {
  return language === 'yi' ? !FINAL_LETTER_BEFORE_HYPHEN.test(word) : MEDIAL_LETTER_BEFORE_HYPHEN.test(word);
}

export function createBlock(
  { lines, isHeading }: Paragraph,
  language: 'he' | 'yi',
  pageBodyHeight: number,
): RecognizedBlock {
  let text = '';
  let previousWord = '';
  const doubtfulWords: TextRange[] = [];
  for (const line of lines) {
    for (const [index, word] of line.words.entries()) {
      if (index > 0 || !TRAILING_HYPHEN.test(previousWord)) text += text ? ' ' : '';
      else if (isDividedWord(previousWord, language)) text = removeLastCharacter(text, doubtfulWords);
      if (word.isDoubtful) doubtfulWords.push({ start: text.length, end: text.length + word.text.length });
      text += word.text;
      previousWord = word.text;
    }
  }
  return {
    text,
    doubtfulWords,
    heading: isHeading ? { relativeSize: getTypicalBodyHeight(lines) / pageBodyHeight } : null,
  };
}

/** Also shortens the last of `ranges` if it covers that character. */
function removeLastCharacter(text: string, ranges: TextRange[]): string {
  const lastRange = ranges.at(-1);
  if (lastRange?.end === text.length) lastRange.end -= 1;
  return text.slice(0, -1);
}
