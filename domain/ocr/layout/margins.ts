// Running heads, page numbers and catchwords. Distances are in body heights.
import { findDivisionRank } from '../headings';
import { getCenterX, getLineText, getOverlap, getWidth, type RecognizedLine } from '../textLine';
import { createRegion, getBoundingBox, type Region } from './regions';

const ARABIC_PAGE_NUMBER = /^[^\u05D0-\u05EAa-z]*\d[^\u05D0-\u05EAa-z]*$/i;
/** Hundreds, tens and units in that order, so that most short words do not match. */
const HEBREW_NUMERAL = /^(דף)?(?=.)ת{0,2}[קרש]?(ט[וז]|[יכלמנסעפצ]?[א-ט]?)(ע[אב])?$/;
const ROW_TOLERANCE = 1.5;
const MAX_WATERMARK_WORD_COUNT = 4;
const MAX_CORNER_MARK_WIDTH = 4;
const MAX_HEAD_WORD_COUNT = 8;

export interface PageParts {
  header: RecognizedLine[];
  body: Region[];
  footer: RecognizedLine[];
}

function isPageNumber(line: RecognizedLine): boolean {
  const text = getLineText(line);
  return ARABIC_PAGE_NUMBER.test(text) || HEBREW_NUMERAL.test(text.replace(/[^\u05D0-\u05EA]/g, ''));
}

/** Returns the short lines that are level with the top or bottom of the page's text, from right to left. */
function listOuterRow(
  regions: readonly Region[],
  edge: 'top' | 'bottom',
  bodyHeight: number,
): RecognizedLine[] {
  const outerY = getBoundingBox(regions)[edge];
  return regions
    .filter((region) => Math.abs(region[edge] - outerY) < ROW_TOLERANCE * bodyHeight)
    .flatMap((region) => {
      const [first, second] = region.lines;
      // A running head set close to the text is grouped with it.
      const isInset = first && edge === 'top' && region.right - first.right > getWidth(region) / 5;
      return first && (!second || isInset) ? [first] : [];
    })
    .sort((a, b) => b.right - a.right);
}

function findHeader(regions: readonly Region[], bodyHeight: number): RecognizedLine[] {
  const row = listOuterRow(regions, 'top', bodyHeight).filter(
    (line) => line.words.length <= MAX_HEAD_WORD_COUNT,
  );
  const [first] = row;
  if (!first) return [];
  const text = getLineText(first);
  if (row.length > 1)
    return row.length > 2 || row.some((line) => isPageNumber(line) || isCornerMark(line, regions)) ? row : [];
  // A line on its own may be a heading, and losing one is worse than keeping a running head.
  const hasOuterNumber = /^\d+ |\D \d+$/.test(text) && findDivisionRank(text) === null;
  const isSmall = first.bodyHeight < 0.88 * bodyHeight && findDivisionRank(text) === null;
  const isNumber = ARABIC_PAGE_NUMBER.test(text) || (isPageNumber(first) && !isCentered(first, regions));
  return isNumber || isSmall || (hasOuterNumber && first.bodyHeight < 1.1 * bodyHeight) ? row : [];
}

/** A library's mark under a scanned page, such as "Digitized by Google". */
function isWatermark(line: RecognizedLine): boolean {
  return (
    line.words.length <= MAX_WATERMARK_WORD_COUNT &&
    !/[\u05D0-\u05EA]{3}/.test(getLineText(line)) &&
    /[a-z]{3}/i.test(getLineText(line))
  );
}

function isCentered(line: RecognizedLine, regions: readonly Region[]): boolean {
  const page = getBoundingBox(regions);
  return Math.abs(getCenterX(line) - getCenterX(page)) < 0.3 * getWidth(page);
}

/** A page number that may have been misread. */
function isCornerMark(line: RecognizedLine, regions: readonly Region[]): boolean {
  return getWidth(line) < MAX_CORNER_MARK_WIDTH * line.bodyHeight && !isCentered(line, regions);
}

/** A catchword is the next page's first word, alone under the left end of the last line. */
function isCatchword(line: RecognizedLine, regions: readonly Region[]): boolean {
  if (line.words.length !== 1 || /[.:!?׃]$/.test(getLineText(line))) return false;
  const hasTextBelow = regions.some(
    (region) => region.bottom > line.y + line.bodyHeight && getOverlap(region, line) > 0,
  );
  const isUnderLeftEnd = (region: Region): boolean =>
    region.lines.length > 1 &&
    getWidth(region) > 3 * getWidth(line) &&
    line.left > region.left - line.bodyHeight &&
    line.right < region.left + getWidth(region) / 3 &&
    Math.abs(region.bottom - line.y) < 4 * line.bodyHeight;
  return !hasTextBelow && regions.some(isUnderLeftEnd);
}

function removeLines(regions: readonly Region[], removed: readonly RecognizedLine[]): Region[] {
  return regions.flatMap((region) => {
    const lines = region.lines.filter((line) => !removed.includes(line));
    if (lines.length === region.lines.length) return [region];
    return lines.length > 0 ? [createRegion(lines)] : [];
  });
}

/** Separates running heads, page numbers and catchwords from the text. */
export function separateMargins(regions: readonly Region[], bodyHeight: number): PageParts {
  if (!regions.some((region) => region.lines.length > 1))
    return { header: [], body: [...regions], footer: [] };
  const header = findHeader(regions, bodyHeight);
  const pageBottom = getBoundingBox(regions).bottom;
  const lastLines = regions.flatMap((region) => region.lines.slice(-1));
  const footNumbers = lastLines.filter(
    (line) => line.y > pageBottom - 2 * bodyHeight && ARABIC_PAGE_NUMBER.test(getLineText(line)),
  );
  // The last word of a paragraph can look like a Hebrew numeral, but it is not centred.
  const footMarks = listOuterRow(regions, 'bottom', bodyHeight).filter(
    (line) => (isPageNumber(line) && isCentered(line, regions)) || isWatermark(line),
  );
  const numbers = [...new Set([...footNumbers, ...footMarks])];
  const remaining = removeLines(regions, [...header, ...numbers]);
  const catchwords = remaining
    .flatMap((region) => region.lines.slice(-1))
    .filter((line) => isCatchword(line, remaining));
  return { header, body: removeLines(remaining, catchwords), footer: [...catchwords, ...numbers] };
}
