import { formatPunctuatedNumeral } from '@/domain/hebrew/numerals';

import { BOOKS } from './tables/books.generated';
import type { ScheduleBook } from './tables/types';
import type { TextRange } from './textRange';
import type { PortionBoundary, PortionPart } from './types';

/** A comma and a no-break space. */
const LEVEL_SEPARATOR_HE = ',\u00A0';
const SIDE_NAMES_HE: Record<string, string> = { a: ' ע״א', b: ' ע״ב' };

export function getScheduleBook(title: string): ScheduleBook {
  const book = BOOKS[title];
  if (!book) throw new RangeError(`BOOKS has no entry for title "${title}"`);
  return book;
}

export function getShortNameHe({ nameHe }: ScheduleBook): string {
  return nameHe.replace(/^(משנה|ירושלמי|הלכות) /, '');
}

export function buildPart({ title, start, end }: TextRange): PortionPart {
  const book = getScheduleBook(title);
  // "7-8:1" would read as a range within one section, so its start is written as 7:1.
  const fullStart = start.length < end.length ? [...start, '1'] : start;
  const isOpenEnded = end.length < start.length;
  // A reference cannot say "to the end of the section", so it then names whole sections.
  const refStart = fullStart.slice(0, end.length);
  const spanEn = isOpenEnded
    ? `${start.join(':')} to the end of ${end.join(':')}`
    : formatSpan(fullStart, end, ':', '–');
  // Spaces keep the two addresses apart where each has a comma.
  const dashHe = end.length > 1 && start[0] !== end[0] ? ' – ' : '–';
  const spanHe = isOpenEnded
    ? `${toHebrewAddress(start).join(LEVEL_SEPARATOR_HE)} עד סוף ${toHebrewAddress(end).join(LEVEL_SEPARATOR_HE)}`
    : formatSpan(toHebrewAddress(fullStart), toHebrewAddress(end), LEVEL_SEPARATOR_HE, dashHe);
  return {
    bookId: book.nodeId.replace(/\..*/, ''),
    ref: `${title} ${formatSpan(refStart, end, ':', '-')}`,
    labelEn: `${book.nameEn} ${spanEn}`,
    labelHe: `${book.nameHe} ${spanHe}`,
    shortNameHe: getShortNameHe(book),
    categoryId: book.categoryId,
    start: buildBoundary(book, start),
    end: buildBoundary(book, end),
  };
}

function buildBoundary({ nodeId, sectionDepth }: ScheduleBook, address: string[]): PortionBoundary {
  return {
    sectionId: [nodeId, ...address.slice(0, sectionDepth)].join('.'),
    segmentNumber: address.length > sectionDepth ? Number(address[sectionDepth]) : null,
  };
}

/** Omits from `end` the leading levels that it shares with `start`, as the provider does. */
function formatSpan(start: string[], end: string[], levelSeparator: string, dash: string): string {
  const firstDifferentIndex = start.findIndex((level, index) => level !== end[index]);
  if (firstDifferentIndex === -1) return start.join(levelSeparator);
  return start.join(levelSeparator) + dash + end.slice(firstDifferentIndex).join(levelSeparator);
}

function toHebrewAddress(address: string[]): string[] {
  return address.map(
    (level) => formatPunctuatedNumeral(parseInt(level, 10)) + (SIDE_NAMES_HE[level.slice(-1)] ?? ''),
  );
}
