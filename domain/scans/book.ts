import { formatHebrewNumeral } from '@/domain/hebrew/numerals';
import type { Book, BookContents, Catalog, Category, Section, SectionSummary } from '@/domain/library/types';
import type { ExtraName } from '@/domain/search/types';

import type { BlockAddress, OutlineSection, ScanOutline } from './outline';
import type { Scan, ScanPage } from './scan';

const SCANS_CATEGORY: Category = {
  id: 'my-scans',
  parentId: null,
  titleEn: 'My scans',
  titleHe: 'הסריקות שלי',
  order: -1,
  source: 'scan',
};

const EMPTY_CATALOG: Catalog = { categories: [], books: [], commentators: [] };

type ScanName = Pick<Scan, 'id' | 'title'>;

export function buildScanBook({ id, title }: ScanName, order = 0): Book {
  return { id, titleEn: title, titleHe: title, categoryId: SCANS_CATEGORY.id, order, source: 'scan' };
}

/** Adds "My scans" to the server's catalogue, which is undefined until the phone has been online once. */
export function addScanBooks(catalog: Catalog | undefined, scanBooks: readonly Book[]): Catalog | undefined {
  if (scanBooks.length === 0) return catalog;
  const { categories, books, commentators } = catalog ?? EMPTY_CATALOG;
  return { categories: [SCANS_CATEGORY, ...categories], books: [...books, ...scanBooks], commentators };
}

export function formatScanSectionId(scanId: string, section: OutlineSection): string {
  return `${scanId}.${section.key}`;
}

export function describeScanSection(
  { title }: ScanName,
  outline: ScanOutline,
  { label, partNumber, pageNumber, groupIndex }: OutlineSection,
): Pick<SectionSummary, 'ref' | 'refHe' | 'labelEn' | 'labelHe' | 'number'> {
  if (!outline.hasHeadings) {
    const labelEn = String(pageNumber);
    const labelHe = formatHebrewNumeral(pageNumber);
    return { labelEn, labelHe, ref: `${title} ${labelEn}`, refHe: `${title} ${labelHe}`, number: pageNumber };
  }
  const suffix = partNumber > 1 ? ` (${partNumber})` : '';
  const groupLabel = groupIndex === null ? undefined : outline.groupLabels[groupIndex];
  const ref = [...new Set([title, groupLabel, label])].filter(Boolean).join(', ') + suffix;
  const sectionLabel = (label ?? title) + suffix;
  return { labelEn: sectionLabel, labelHe: sectionLabel, ref, refHe: ref, number: null };
}

export function buildScanContents(scan: ScanName, outline: ScanOutline): BookContents {
  const hasGroups = outline.groupLabels.length > 0;
  const sections: SectionSummary[] = [];
  for (const [order, section] of outline.sections.entries()) {
    const level1 = hasGroups ? (section.groupIndex ?? -1) + 1 : order + 1;
    const previous = sections.at(-1);
    const level2 = previous?.level1 === level1 ? (previous.level2 ?? 0) + 1 : 1;
    sections.push({
      id: formatScanSectionId(scan.id, section),
      bookId: scan.id,
      order,
      level1,
      level2: hasGroups ? level2 : null,
      ...describeScanSection(scan, outline, section),
    });
  }
  return {
    book: buildScanBook(scan),
    descriptionEn: null,
    descriptionHe: null,
    headingLevels: hasGroups ? 2 : 1,
    sectionNameEn: outline.hasHeadings ? null : 'Page',
    sectionNameHe: outline.hasHeadings ? null : 'עמוד',
    commentatorIds: [],
    groups: outline.groupLabels.map((label, index) => ({
      level1: index + 1,
      labelEn: label,
      labelHe: label,
    })),
    sections,
  };
}

/** Lists each heading of a scan with the section that it starts. Page numbers are no headings. */
export function listScanHeadings({ book, groups, sections }: BookContents): ExtraName[] {
  return sections.flatMap(({ id, ref, labelHe, number, level1, level2 }) => {
    if (number !== null) return [];
    const group = level2 === 1 ? groups.find((candidate) => candidate.level1 === level1) : undefined;
    return [...new Set([labelHe, group?.labelHe ?? labelHe])]
      .filter((name) => name !== book.titleHe)
      .map((name) => ({ bookId: book.id, sectionId: id, name, ref }));
  });
}

/** `pages` must include every page of the section. */
export function listParagraphTexts(section: OutlineSection, pages: readonly ScanPage[]): string[] {
  const getText = ({ pageId, blockId }: BlockAddress): string | undefined =>
    pages.find(({ id }) => id === pageId)?.blocks.find(({ id }) => id === blockId)?.text;
  return section.paragraphs.map((addresses) => addresses.map(getText).join(' '));
}

export function buildScanSection(
  scan: ScanName,
  outline: ScanOutline,
  section: OutlineSection,
  paragraphTexts: readonly string[],
): Section {
  const id = formatScanSectionId(scan.id, section);
  const { ref, refHe, labelEn, labelHe } = describeScanSection(scan, outline, section);
  const groupLabel = (section.groupIndex !== null && outline.groupLabels[section.groupIndex]) || null;
  const getAdjacentId = (offset: number): string | null => {
    const adjacent = outline.sections[outline.sections.indexOf(section) + offset];
    return adjacent ? formatScanSectionId(scan.id, adjacent) : null;
  };
  return {
    id,
    bookId: scan.id,
    ref,
    refHe,
    labelEn,
    labelHe,
    bookTitleEn: scan.title,
    bookTitleHe: scan.title,
    categoryId: SCANS_CATEGORY.id,
    groupLabelEn: groupLabel,
    groupLabelHe: groupLabel,
    previousSectionId: getAdjacentId(-1),
    nextSectionId: getAdjacentId(1),
    editionHe: null,
    editionEn: null,
    paragraphs: paragraphTexts.map((textHe, index) => ({
      id: `${id}.${index + 1}`,
      index,
      number: index + 1,
      ref: `${ref}:${index + 1}`,
      headingEn: null,
      headingHe: null,
      quotedVerseRefs: [],
      textHe,
      textEn: null,
      spansHe: [],
      spansEn: [],
    })),
    commentaries: [],
    quotedVerses: [],
  };
}
