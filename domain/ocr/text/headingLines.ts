// Distances are in body heights.
import { findDivisionRank } from '../headings';
import type { Region } from '../layout/regions';
import { getLineText } from '../textLine';
import { endsSentence, isCentered, isFull, type LineFit } from './lineFit';

const MAX_WORD_COUNT = 10;
const MAX_SHORT_WORD_COUNT = 5;
const MAX_DIVISION_WORD_COUNT = 3;
const MAX_LINE_COUNT = 3;
const MIN_SHORT_LINE_SLACK = 4;

/** Body heights relative to that of the text around. */
const RELATIVE_SIZES = { min: 0.85, raised: 1.12, large: 1.25 };

/** `previous` is the line before that of `fit` in `region`. */
export function isHeadingLine(
  fit: LineFit,
  previous: LineFit | undefined,
  region: Region,
  pageBodyHeight: number,
): boolean {
  const { line } = fit;
  const text = getLineText(line);
  const wordCount = line.words.length;
  if (wordCount > MAX_WORD_COUNT || !/[\u05D0-\u05EA]/.test(text)) return false;
  const isApart = region.lines.length <= MAX_LINE_COUNT;
  const relativeSize = line.bodyHeight / (isApart ? pageBodyHeight : region.bodyHeight);
  const isLarge = relativeSize > RELATIVE_SIZES.large;
  if (isApart && isLarge) {
    // Above a commentary, the main text is a few lines of large type that fill the column.
    const isRunningText =
      region.lines.length > 1 && region.lines.some((other) => other.words.length > MAX_SHORT_WORD_COUNT);
    return isCentered(fit) || !(isRunningText || text.includes('׃'));
  }

  // The last line of a paragraph can be centred too, or start with a division word.
  const isMidSentence = previous !== undefined && isFull(previous) && !endsSentence(previous.line);
  if (isMidSentence || relativeSize < RELATIVE_SIZES.min || fit.slack < MIN_SHORT_LINE_SLACK) return false;
  const isDivision = findDivisionRank(text) !== null;
  if (isCentered(fit)) {
    const isAlone = region.lines.length === 1;
    return isLarge || isDivision || (wordCount <= MAX_SHORT_WORD_COUNT && (isAlone || !endsSentence(line)));
  }
  if (isDivision && wordCount <= MAX_DIVISION_WORD_COUNT) return true;
  const isAtStart = region.lines.length === 1 && fit.indent < MIN_SHORT_LINE_SLACK;
  return isAtStart && relativeSize > RELATIVE_SIZES.raised && !endsSentence(line);
}
