import { getSum } from './statistics';
import { getWidth, type RecognizedLine } from './textLine';
import type { PageQuality } from './types';

const MIN_READABLE_CONFIDENCE = 0.88;
/** A page in Latin script yields a few Hebrew letters by mistake. */
const MIN_HEBREW_TO_LATIN_RATIO = 0.1;
const MIN_HEBREW_LETTER_COUNT = 3;

/** Returns the mean confidence of `lines`. Specks and wood grain, being short or nearly empty, weigh little. */
export function getPageConfidence(lines: readonly RecognizedLine[]): number {
  const getWeight = (line: RecognizedLine): number => (getWidth(line) / line.bodyHeight) * line.words.length;
  return getSum(lines.map((line) => line.confidence * getWeight(line))) / getSum(lines.map(getWeight)) || 0;
}

/** `detectedLines` includes those that could not be read; `text` is what was kept of them. */
export function judgeLegibility(
  detectedLines: readonly RecognizedLine[],
  text: string,
): PageQuality['legibility'] {
  const hebrewCount = text.replace(/[^\u05D0-\u05EA]+/g, '').length;
  const latinCount = text.replace(/[^a-z]+/gi, '').length;
  if (hebrewCount < Math.max(MIN_HEBREW_LETTER_COUNT, MIN_HEBREW_TO_LATIN_RATIO * latinCount))
    return 'noText';
  return getPageConfidence(detectedLines) >= MIN_READABLE_CONFIDENCE ? 'readable' : 'unclear';
}
