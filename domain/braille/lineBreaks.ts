import { parseDots } from './cells';

const HYPHEN = parseDots('36');

/** The macron ends with the cell of the hyphen, but belongs to the letter after it. */
const MACRON_PREFIX = parseDots('4');

/** Returns the end of the longest run of whole words from `start` within `width`, or `start` if none fits. */
export function findLineEnd(cells: string, start: number, width: number): number {
  if (cells.length - start <= width) return cells.length;
  for (let end = start + width; end > start; end -= 1) {
    if (cells[end] === ' ') return end;
    if (cells[end - 1] === HYPHEN && cells[end - 2] !== MACRON_PREFIX) return end;
  }
  return start;
}
