import { restoreGershayim } from '@/domain/hebrew/gershayim';
import { isScanId } from '@/domain/scans/scan';

import { isPrayerBook, punctuateTitle } from './catalog';
import type { BookContents, Section, SectionGroup, SectionSummary } from './types';

/** Above this many sections the contents are shown as collapsed ranges. */
const MAX_EXPANDED_SECTION_COUNT = 180;
const MIN_SECTION_COUNT_FOR_NUMBER_FIELD = 60;
const UNGROUPED_RANGE_SIZE = 50;

/** Consecutive sections that are shown under one heading. */
export interface SectionRange {
  group: SectionGroup | undefined;
  sections: [SectionSummary, ...SectionSummary[]];
}

export type AdjacentSections = Pick<Section, 'previousSectionId' | 'nextSectionId'>;

/** What is known of a section without its text. */
export type SectionOutline = AdjacentSections &
  Pick<Section, 'ref' | 'refHe' | 'groupLabelEn' | 'groupLabelHe'> & {
    /** In a prayer book, the service or other group that the next section starts. */
    nextGroup?: SectionGroup;
  };

/** A prayer goes by its own name, because its reference is the whole path of menus that leads to it. */
export function getDisplayRefs(
  categoryId: string,
  section: Pick<Section, 'ref' | 'refHe' | 'labelEn' | 'labelHe'>,
): Pick<Section, 'ref' | 'refHe'> {
  return isPrayerBook(categoryId)
    ? { ref: section.labelEn, refHe: section.labelHe }
    : { ref: section.ref, refHe: section.refHe };
}

/** Gives the provider's Hebrew names gershayim for their ASCII quotes. A scan's names stay as typed. */
export function punctuateContents(contents: BookContents): BookContents {
  if (contents.book.source === 'scan') return contents;
  return {
    ...contents,
    book: punctuateTitle(contents.book),
    groups: contents.groups.map((group) => ({ ...group, labelHe: restoreGershayim(group.labelHe) })),
    sections: contents.sections.map((section) =>
      /["']/.test(section.refHe + section.labelHe)
        ? { ...section, refHe: restoreGershayim(section.refHe), labelHe: restoreGershayim(section.labelHe) }
        : section,
    ),
  };
}

/** Returns the punctuated outline of `section` itself, for use when its book's contents have not loaded. */
export function getOwnOutline(section: Section): SectionOutline {
  if (isScanId(section.bookId)) return section;
  const { refHe, groupLabelHe } = section;
  return {
    ...section,
    refHe: restoreGershayim(refHe),
    groupLabelHe: groupLabelHe && restoreGershayim(groupLabelHe),
  };
}

export function findSectionOutline(
  { book, groups, sections }: BookContents,
  sectionId: string,
): SectionOutline | undefined {
  const index = sections.findIndex((section) => section.id === sectionId);
  const section = sections[index];
  if (!section) return undefined;
  const group = groups.find(({ level1 }) => level1 === section.level1);
  const nextGroup = groups.find(({ level1 }) => level1 === sections[index + 1]?.level1);
  return {
    ...(isPrayerBook(book.categoryId) && nextGroup !== group && { nextGroup }),
    ...getDisplayRefs(book.categoryId, section),
    groupLabelEn: group?.labelEn ?? null,
    groupLabelHe: group?.labelHe ?? null,
    previousSectionId: sections[index - 1]?.id ?? null,
    nextSectionId: sections[index + 1]?.id ?? null,
  };
}

export function isCollapsedContents(contents: BookContents): boolean {
  return contents.sections.length > MAX_EXPANDED_SECTION_COUNT;
}

/** Splits the contents by group. In a long book, sections outside any group form ranges of a fixed size. */
export function listSectionRanges(contents: BookContents): SectionRange[] {
  const groupsByLevel = new Map(contents.groups.map((group) => [group.level1, group]));
  const ungroupedRangeSize = isCollapsedContents(contents) ? UNGROUPED_RANGE_SIZE : Infinity;
  const ranges: SectionRange[] = [];
  for (const section of contents.sections) {
    const group = groupsByLevel.get(section.level1);
    const range = ranges.at(-1);
    if (range && range.group === group && (group || range.sections.length < ungroupedRangeSize)) {
      range.sections.push(section);
    } else {
      ranges.push({ group, sections: [section] });
    }
  }
  return ranges;
}

/** Returns the numbered sections if the book is long and one number identifies a section, and otherwise none. */
export function listAddressableSections(contents: BookContents): SectionSummary[] {
  const sections = contents.sections.filter((section) => section.number !== null);
  const hasUniqueLabels = new Set(sections.map((section) => section.labelEn)).size === sections.length;
  return hasUniqueLabels && sections.length >= MIN_SECTION_COUNT_FOR_NUMBER_FIELD ? sections : [];
}

/** Finds the section that `query` names: `242`, `31b`, `רמ״ב` or `לא ע״ב`. A daf without a side is its first side. */
export function findSectionByNumber(
  sections: readonly SectionSummary[],
  query: string,
): SectionSummary | undefined {
  const normalizedQuery = normalizeLabel(query);
  return sections.find((section) => {
    const hebrewNumber = section.labelHe.replace(/ .*/, '');
    return [section.labelEn, section.labelHe, String(section.number), hebrewNumber].some(
      (label) => normalizeLabel(label) === normalizedQuery,
    );
  });
}

function normalizeLabel(label: string): string {
  return label
    .toLowerCase()
    .replace(/[\s'"`׳״‘’“”\u200E\u200F]/g, '')
    .replace(/^0+/, '');
}

/** A section's id is that of its book, a dot and its address. */
export function getSectionBookId(sectionId: string): string {
  return sectionId.replace(/\..*/, '');
}
