import type { BookContents, Catalog, SectionSummary } from '@/domain/library/types';
import type { AliasCatalog, BookAliases } from '@/domain/search/types';

/** Returns the number that the server gives `section`, where Talmud side 2a is 3, or null if it is named. */
function getSectionNumber({ id, number }: SectionSummary): number | null {
  if (number === null || !/\d[ab]$/.test(id)) return number;
  return id.endsWith('a') ? number * 2 - 1 : number * 2;
}

function buildStructure({ book, groups, sections }: BookContents): Pick<BookAliases, 'units' | 'headings'> {
  const numbered = sections.filter((section) => section.number !== null);
  const named = sections.filter((section) => section.number === null);
  const levels = numbered.some(({ id }) => /\d[ab]$/.test(id)) ? 't' : 'i';
  const runs = numbered.map(getSectionNumber).map((number) => `${number}-${number}`);
  const units = named.map(({ id, ref, refHe }) => [
    '',
    '',
    id.slice(book.id.length),
    ref.slice(book.titleEn.length),
    refHe.slice(book.titleHe.length),
  ]);
  const headings = named.map(({ labelEn, labelHe }, unitIndex) => ['', unitIndex, 1, '', labelEn, labelHe]);
  for (const { level1, labelEn, labelHe } of groups) {
    const first = numbered.find((section) => section.level1 === level1);
    if (first) headings.push(['', units.length, 1, `${getSectionNumber(first)}`, labelEn, labelHe]);
  }
  if (numbered.length > 0) units.push([levels, runs.join(' ')]);
  const joinRows = (rows: unknown[][]): string => rows.map((row) => row.join('\t')).join('\n');
  return { units: joinRows(units), headings: joinRows(headings) };
}

/**
 * Builds the complete body of `GET /aliases` for `catalog`. A book's named sections and groups become its
 * headings. `variantsByBookId` adds title variants.
 */
export function buildAliasCatalog(
  catalog: Catalog,
  contentsByBookId: Record<string, BookContents>,
  variantsByBookId: Record<string, string[]> = {},
): AliasCatalog {
  const books = catalog.books.map(({ id, titleEn, titleHe }) => {
    const contents = contentsByBookId[id];
    const structure = contents ? buildStructure(contents) : { units: '' };
    return { id, titleEn, titleHe, variants: variantsByBookId[id], ...structure };
  });
  return { isComplete: true, books };
}
