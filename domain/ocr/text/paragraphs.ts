// Distances are in body heights.
import { findDivisionRank } from '../headings';
import type { Region } from '../layout/regions';
import { getRatio } from '../statistics';
import type { Steps } from '../steps';
import { getLineText, getOverlap, getWidth, type RecognizedLine } from '../textLine';
import { measureLineFits, type LineFit } from './lineFit';

export interface Paragraph {
  lines: RecognizedLine[];
  isHeading: boolean;
  /** Whether the last line reaches the left edge of its column. */
  isOpen: boolean;
}

const SENTENCE_END = /[.:!?׃—][\s"'״”“)\]]*$/;
const MIN_INDENT = 0.9;
const MAX_FULL_LINE_SLACK = 1.5;
const MAX_HEADING_WORD_COUNT = 10;
const MAX_HEADING_LINE_COUNT = 3;
const LARGE_SIZE = 1.25;
const MAX_SIZE_RATIO = 1.2;

function isCentered({ indent, slack }: LineFit): boolean {
  return Math.min(indent, slack) > 2 && Math.abs(indent - slack) < 1.5 + 0.15 * (indent + slack);
}

function isHeading(
  fit: LineFit,
  region: Region,
  previous: LineFit | undefined,
  pageBodyHeight: number,
): boolean {
  const { line, slack } = fit;
  const text = getLineText(line);
  if (line.words.length > MAX_HEADING_WORD_COUNT || !/[\u05D0-\u05EA]/.test(text)) return false;
  const isApart = region.lines.length <= MAX_HEADING_LINE_COUNT;
  const relativeSize = line.bodyHeight / (isApart ? pageBodyHeight : region.bodyHeight);
  const isLarge = relativeSize > LARGE_SIZE;
  if (isApart && isLarge && (region.lines.length < MAX_HEADING_LINE_COUNT || isCentered(fit))) return true;

  // The last line of a paragraph can be centred too, or start with a division word.
  const followsBreak =
    line === region.lines[0] ||
    !previous ||
    previous.slack > MAX_FULL_LINE_SLACK ||
    SENTENCE_END.test(getLineText(previous.line));
  if (!followsBreak || relativeSize < 0.85) return false;
  const isDivision = findDivisionRank(text) !== null;
  if (isDivision && line.words.length <= 3 && slack > 4) return true;
  if (isCentered(fit)) {
    const isShort = line.words.length <= 5 && fit.indent > 5;
    return isLarge || isDivision || (isApart && isShort) || (isShort && !SENTENCE_END.test(text));
  }
  return (
    region.lines.length === 1 &&
    fit.indent < 4 &&
    slack > 4 &&
    relativeSize > 1.12 &&
    !SENTENCE_END.test(text)
  );
}

/** Whether the line of `fit` stops early, although the first word of `next` would have fitted on it. */
function endsEarly(fit: LineFit, next: RecognizedLine): boolean {
  const text = getLineText(next);
  const firstWordWidth = (getWidth(next) * (next.words[0]?.text.length ?? 0)) / text.length / next.bodyHeight;
  const margin = SENTENCE_END.test(getLineText(fit.line)) ? 0 : 2.5;
  return fit.slack > Math.max(MAX_FULL_LINE_SLACK, firstWordWidth + margin);
}

function startsParagraph(previous: LineFit, fit: LineFit, next: LineFit | undefined): boolean {
  if (endsEarly(previous, fit.line)) return true;
  const endsSentence = SENTENCE_END.test(getLineText(previous.line));
  const isIndented = fit.indent > MIN_INDENT && fit.indent > previous.indent - MIN_INDENT;
  // Under a large opening word or a hanging first line, the indent follows a full line in mid-sentence.
  if (isIndented && previous.slack > MAX_FULL_LINE_SLACK) return true;
  const isHanging =
    next !== undefined && fit.slack < MAX_FULL_LINE_SLACK && Math.abs(next.indent - fit.indent) < MIN_INDENT;
  if (
    isIndented &&
    !isHanging &&
    (endsSentence ||
      (previous.indent < MIN_INDENT &&
        fit.indent < 5 &&
        next !== undefined &&
        next.indent < MIN_INDENT &&
        fit.slack < MAX_FULL_LINE_SLACK))
  )
    return true;
  return (
    endsSentence &&
    previous.slack > MAX_FULL_LINE_SLACK &&
    next !== undefined &&
    fit.slack < 0.5 &&
    next.slack < 0.5
  );
}

/** Whether a paragraph can run on from the end of `previous` into `region`. */
function canContinue(previous: Region, region: Region, previousLine: RecognizedLine): boolean {
  if (
    getRatio(previous.bodyHeight, region.bodyHeight) > MAX_SIZE_RATIO &&
    region.top - previous.bottom > 1.5 * previous.bodyHeight
  )
    return false;
  const isNextColumn = getOverlap(previous, region) < 0 || region.top < previous.top;
  if (isNextColumn)
    return (
      getRatio(previous.bodyHeight, region.bodyHeight) < MAX_SIZE_RATIO &&
      getRatio(getWidth(previous), getWidth(region)) < 1.5
    );
  return (
    !SENTENCE_END.test(getLineText(previousLine)) && region.top - previous.bottom < 2 * previous.bodyHeight
  );
}

/** Splits `regions`, which are in reading order, into paragraphs and headings. */
export function* findParagraphs(regions: readonly Region[], pageBodyHeight: number): Steps<Paragraph[]> {
  const paragraphs: Paragraph[] = [];
  let previous: { fit: LineFit; region: Region } | undefined;
  for (const region of regions) {
    const fits = measureLineFits(region, regions);
    for (const [index, fit] of fits.entries()) {
      const isHeadingLine = isHeading(fit, region, previous?.fit, pageBodyHeight);
      let paragraph = paragraphs.at(-1);
      let continues = false;
      if (previous && paragraph?.isHeading === isHeadingLine) {
        continues = isHeadingLine
          ? index > 0 && findDivisionRank(getLineText(fit.line)) === null
          : (index > 0 || canContinue(previous.region, region, previous.fit.line)) &&
            !startsParagraph(previous.fit, fit, fits[index + 1]);
      }
      if (!paragraph || !continues) {
        paragraph = { lines: [], isHeading: isHeadingLine, isOpen: false };
        paragraphs.push(paragraph);
      }
      paragraph.lines.push(fit.line);
      paragraph.isOpen = !isHeadingLine && fit.slack < MAX_FULL_LINE_SLACK;
      previous = { fit, region };
      yield;
    }
  }
  return paragraphs;
}
