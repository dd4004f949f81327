import { findLineEnd } from './lineBreaks';
import type { PageSize } from './pageSize';
import { translateToCells } from './translate';

const PARAGRAPH_INDENT = 2;
const PAGE_NUMBER_GAP = 3;

/** `indented` starts a paragraph, and `flush` continues one on a new line. */
export type Alignment = 'indented' | 'flush' | 'centered';

export interface PageLayout {
  /** Writes `cells` from a new line, wrapping over lines and pages. */
  writeCells(cells: string, alignment: Alignment): void;
  /** Writes an empty line, except at the top of a page. */
  writeBlankLine(): void;
  /** Ends the page unless `lineCount` lines remain above its last line. */
  reserveLines(lineCount: number): void;
  /** Ends the current page, if it has any line. */
  endPage(): void;
  /** Ends the current page, and adds an empty one if the next page would be the back of a sheet. */
  endSheet(): void;
}

/** Lays out cells on numbered pages, and passes the rows of each completed page to `onPage`. */
export function createPageLayout(
  { cellsPerLine, linesPerPage }: PageSize,
  onPage: (rows: readonly string[]) => void,
): PageLayout {
  let rows: string[] = [];
  let completedPageCount = 0;

  function formatPageNumber(): string {
    return translateToCells(String(completedPageCount + 1), 'ueb');
  }

  function writeRow(row: string): void {
    if (rows.length < linesPerPage - 1) {
      rows.push(row);
      return;
    }
    const pageNumber = formatPageNumber();
    onPage([...rows, row.padEnd(cellsPerLine - pageNumber.length) + pageNumber]);
    rows = [];
    completedPageCount += 1;
  }

  function writeCells(source: string, alignment: Alignment): void {
    const cells = source.replace(/ {2,}/g, ' ').trim();
    const hasRoomForIndent = findLineEnd(cells, 0, cellsPerLine - PARAGRAPH_INDENT) > 0;
    const firstLineIndent = alignment === 'indented' && hasRoomForIndent ? PARAGRAPH_INDENT : 0;
    let start = 0;
    while (start < cells.length) {
      const indent = start === 0 ? firstLineIndent : 0;
      const isLastLine = rows.length === linesPerPage - 1;
      const width = cellsPerLine - indent - (isLastLine ? formatPageNumber().length + PAGE_NUMBER_GAP : 0);
      let end = findLineEnd(cells, start, width);
      if (isLastLine && (end === start || alignment === 'centered')) {
        writeRow('');
        continue;
      }
      // Only a word that is longer than a whole line is divided.
      if (end === start) end = start + width;
      const margin = alignment === 'centered' ? Math.floor((cellsPerLine - (end - start)) / 2) : indent;
      writeRow(' '.repeat(margin) + cells.slice(start, end));
      start = cells[end] === ' ' ? end + 1 : end;
    }
  }

  function endPage(): void {
    while (rows.length > 0) writeRow('');
  }

  return {
    writeCells,
    writeBlankLine() {
      if (rows.length > 0) writeRow('');
    },
    reserveLines(lineCount) {
      if (rows.length + lineCount >= linesPerPage) endPage();
    },
    endPage,
    endSheet() {
      endPage();
      if (completedPageCount % 2 === 0) return;
      writeRow('');
      endPage();
    },
  };
}
