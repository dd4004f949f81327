import type { TextSpan } from '@/domain/library/types';
import type { RichText } from '@/domain/text/richText';

import { findOccurrences } from './matching';
import type { WordQuery } from './query';
import { listReadings, type Word } from './words';

const LEADING_WORD_COUNT = 4;
const TRAILING_WORD_COUNT = 8;
const ELLIPSIS = '…';

/** Inclusive indices into the words of a text. */
interface WordRange {
  firstIndex: number;
  lastIndex: number;
}

/**
 * Returns the original text around the first occurrence of each phrase of `query`, with the matched words in
 * bold, or undefined if `richText` does not match.
 */
export function buildContext(richText: RichText, query: WordQuery): RichText | undefined {
  const readings = listReadings(richText);
  const [words] = readings;
  const occurrencesByPhrase = query.map((phrase) => findOccurrences(readings, phrase));
  if (occurrencesByPhrase.some((occurrences) => occurrences.length === 0)) return undefined;

  const matchedWords = new Set(occurrencesByPhrase.flat(2));
  const ranges = mergeRanges(
    occurrencesByPhrase.map(([occurrence = []]) => getRangeAround(words, occurrence)),
  );
  let text = '';
  const spans: TextSpan[] = [];
  for (const { firstIndex, lastIndex } of ranges) {
    const hasWordsBefore = firstIndex > 0;
    const hasWordsAfter = lastIndex < words.length - 1;
    const start = hasWordsBefore ? words[firstIndex]?.start : 0;
    const end = hasWordsAfter ? words[lastIndex]?.end : richText.text.length;
    if (hasWordsBefore) text += text ? ' ' : ELLIPSIS;
    const shift = text.length - (start ?? 0);
    for (const word of words.slice(firstIndex, lastIndex + 1)) {
      if (matchedWords.has(word))
        spans.push({ start: word.start + shift, end: word.end + shift, style: 'bold' });
    }
    text += richText.text.slice(start, end) + (hasWordsAfter ? ELLIPSIS : '');
  }
  return { language: richText.language, text, spans };
}

function getRangeAround(words: readonly Word[], occurrence: readonly Word[]): WordRange {
  const indices = occurrence.map((word) => words.indexOf(word));
  return {
    firstIndex: Math.max(0, Math.min(...indices) - LEADING_WORD_COUNT),
    lastIndex: Math.min(words.length - 1, Math.max(...indices) + TRAILING_WORD_COUNT),
  };
}

/** Sorts `ranges`, and joins those that overlap or touch. */
function mergeRanges(ranges: readonly WordRange[]): WordRange[] {
  const mergedRanges: WordRange[] = [];
  for (const range of [...ranges].sort((first, second) => first.firstIndex - second.firstIndex)) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange && range.firstIndex <= previousRange.lastIndex + 1) {
      previousRange.lastIndex = Math.max(previousRange.lastIndex, range.lastIndex);
    } else {
      mergedRanges.push({ ...range });
    }
  }
  return mergedRanges;
}
