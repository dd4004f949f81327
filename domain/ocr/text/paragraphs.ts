// Distances are in body heights.
import { findDivisionRank } from '../headings';
import type { Region } from '../layout/regions';
import { getRatio } from '../statistics';
import type { Steps } from '../steps';
import { getLineText, getOverlap, getWidth, type RecognizedLine } from '../textLine';
import { isHeadingLine } from './headingLines';
import { endsSentence, isCentered, isFull, measureLineFits, type LineFit } from './lineFit';

export interface Paragraph {
  lines: RecognizedLine[];
  isHeading: boolean;
  /** Whether the last line reaches the left edge of its column. */
  isOpen: boolean;
}

const MIN_INDENT = 0.9;
const MAX_FIRST_LINE_INDENT = 4;
/** In mid-sentence, a line must stop this much earlier still to end its paragraph. */
const MID_SENTENCE_MARGIN = 2.5;
const MAX_JUSTIFIED_SLACK = 0.6;
const MAX_REGION_GAP = 2;
const MAX_SIZE_RATIO = 1.2;
const MAX_COLUMN_WIDTH_RATIO = 1.5;

/** Whether the line of `fit` stops short, and not merely because the first word of `next` is too long for it. */
function endsEarly(fit: LineFit, next: LineFit): boolean {
  // A date or a signature is set against the left edge.
  if (isFull(fit)) return fit.indent > getWidth(fit.line) / fit.line.bodyHeight;
  if (isCentered(fit) && isCentered(next)) return endsSentence(fit.line);
  const { line } = next;
  const firstWordShare = (line.words[0]?.text.length ?? 0) / getLineText(line).length;
  const firstWordWidth = (firstWordShare * getWidth(line)) / line.bodyHeight;
  if (!endsSentence(fit.line)) return fit.slack > firstWordWidth + MID_SENTENCE_MARGIN;
  return fit.slack > firstWordWidth || next.slack < MAX_JUSTIFIED_SLACK;
}

function startsWithIndent(previous: LineFit, fit: LineFit, next: LineFit | undefined): boolean {
  if (fit.indent < MIN_INDENT || fit.indent < previous.indent - MIN_INDENT) return false;
  if (!isFull(previous)) return !(isCentered(previous) && isCentered(fit));
  // Other indented lines are those of a hanging paragraph, one beside a large opening word, and a centred last line.
  const isHanging = next !== undefined && isFull(fit) && Math.abs(next.indent - fit.indent) < MIN_INDENT;
  if (isHanging) return false;
  const isTypicalFirstLine =
    previous.indent < MIN_INDENT && fit.indent < MAX_FIRST_LINE_INDENT && isFull(fit);
  return endsSentence(previous.line) || isTypicalFirstLine;
}

/** Whether a paragraph can run on from the end of `previous` into `region`. */
function canRunOn(previous: Region, region: Region, lastLine: RecognizedLine): boolean {
  const isSameSize = getRatio(previous.bodyHeight, region.bodyHeight) < MAX_SIZE_RATIO;
  const isNextColumn = getOverlap(previous, region) < 0 || region.top < previous.top;
  if (isNextColumn)
    return isSameSize && getRatio(getWidth(previous), getWidth(region)) < MAX_COLUMN_WIDTH_RATIO;
  return (
    isSameSize &&
    !endsSentence(lastLine) &&
    region.top - previous.bottom < MAX_REGION_GAP * previous.bodyHeight
  );
}

function continuesHeading(previous: RecognizedLine, line: RecognizedLine): boolean {
  return (
    getRatio(previous.bodyHeight, line.bodyHeight) < MAX_SIZE_RATIO &&
    findDivisionRank(getLineText(line)) === null
  );
}

/** Splits `regions`, which are in reading order, into paragraphs and headings. */
export function* findParagraphs(regions: readonly Region[], pageBodyHeight: number): Steps<Paragraph[]> {
  const paragraphs: Paragraph[] = [];
  let previous: { fit: LineFit; region: Region; paragraph: Paragraph } | undefined;
  for (const region of regions) {
    const fits = measureLineFits(region, regions);
    for (const [index, fit] of fits.entries()) {
      const isHeading = isHeadingLine(fit, fits[index - 1], region, pageBodyHeight);
      let paragraph: Paragraph = { lines: [], isHeading, isOpen: false };
      if (previous?.paragraph.isHeading === isHeading) {
        const continues = isHeading
          ? index > 0 && continuesHeading(previous.fit.line, fit.line)
          : (index > 0 || canRunOn(previous.region, region, previous.fit.line)) &&
            !endsEarly(previous.fit, fit) &&
            !startsWithIndent(previous.fit, fit, fits[index + 1]);
        if (continues) paragraph = previous.paragraph;
      }
      if (paragraph.lines.length === 0) paragraphs.push(paragraph);
      paragraph.lines.push(fit.line);
      // A line on its own may be all that defines the width of its column.
      paragraph.isOpen = !isHeading && isFull(fit) && (fits.length > 1 || !endsSentence(fit.line));
      previous = { fit, region, paragraph };
      yield;
    }
  }
  return paragraphs;
}
