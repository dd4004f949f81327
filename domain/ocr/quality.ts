import { getSum } from './statistics';
import { getLineText, getWidth, type RecognizedLine } from './textLine';
import type { PageQuality } from './types';

const MIN_LINE_CONFIDENCE = 0.25;
/** A speck or an ornament reads as a character or two, so a short line needs more confidence. */
const MIN_SHORT_LINE_CONFIDENCE = 0.5;
const MAX_SHORT_LINE_LENGTH = 3;
const MIN_READABLE_CONFIDENCE = 0.7;
const MIN_HEBREW_LETTER_COUNT = 3;

export function isText(line: RecognizedLine): boolean {
  const { length } = getLineText(line).replace(/[^\u05D0-\u05EA\da-z]/gi, '');
  return (
    length > 0 &&
    line.confidence >= (length > MAX_SHORT_LINE_LENGTH ? MIN_LINE_CONFIDENCE : MIN_SHORT_LINE_CONFIDENCE)
  );
}

/** Returns the mean confidence of `lines`, weighted by their length. */
export function getPageConfidence(lines: readonly RecognizedLine[]): number {
  const getLength = (line: RecognizedLine): number => getWidth(line) / line.bodyHeight;
  return getSum(lines.map((line) => line.confidence * getLength(line))) / getSum(lines.map(getLength)) || 0;
}

/** `detectedLines` includes those that could not be read; `text` is what was kept of them. */
export function judgeLegibility(
  detectedLines: readonly RecognizedLine[],
  text: string,
): PageQuality['legibility'] {
  if ((text.match(/[\u05D0-\u05EA]/g)?.length ?? 0) < MIN_HEBREW_LETTER_COUNT) return 'noText';
  return getPageConfidence(detectedLines) >= MIN_READABLE_CONFIDENCE ? 'readable' : 'unclear';
}
