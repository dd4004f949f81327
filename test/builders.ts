const NO_SPANS = { spansHe: [], spansEn: [] };

export function buildParagraph(index, overrides = {}) {
  return {
    id: `paragraph.${index}`,
    index,
    number: index + 1,
    ref: `Genesis 1:${index + 1}`,
    headingEn: null,
    headingHe: null,
    quotedVerseRefs: [],
    textHe: `פסקה ${index + 1}`,
    textEn: `Paragraph ${index + 1}`,
    ...NO_SPANS,
    ...overrides,
  };
}

export function buildParagraphs(paragraphCount) {
  return Array.from({ length: paragraphCount }, (_, index) => buildParagraph(index));
}

export function buildComment(paragraphIndex, textHe, overrides = {}) {
  return { paragraphIndex, segmentIndex: 0, textHe, textEn: null, ...NO_SPANS, ...overrides };
}

export function buildCommentary(commentatorId, comments) {
  return { commentatorId, nameEn: commentatorId, nameHe: 'מפרש', editionHe: null, editionEn: null, comments };
}

export function buildQuotedVerse(overrides = {}) {
  return {
    ref: 'Deuteronomy 6:7',
    refHe: 'דברים ו׳:ז׳',
    textHe: 'ובשכבך ובקומך',
    textEn: 'When you lie down',
    editionHe: null,
    editionEn: null,
    ...NO_SPANS,
    ...overrides,
  };
}

export function buildSection(overrides = {}) {
  return {
    id: 'genesis.1',
    bookId: 'genesis',
    ref: 'Genesis 1',
    refHe: 'בראשית א׳',
    labelEn: '1',
    labelHe: 'א',
    bookTitleEn: 'Genesis',
    bookTitleHe: 'בראשית',
    categoryId: 'tanakh',
    groupLabelEn: null,
    groupLabelHe: null,
    previousSectionId: null,
    nextSectionId: null,
    editionHe: { title: 'Test Edition', titleHe: null, license: 'CC-BY-SA' },
    editionEn: null,
    paragraphs: buildParagraphs(14),
    commentaries: [],
    quotedVerses: [],
    ...overrides,
  };
}

export function buildSectionSummary(number, overrides = {}) {
  return {
    id: `genesis.${number}`,
    bookId: 'genesis',
    ref: `Genesis ${number}`,
    refHe: `בראשית ${number}`,
    order: number,
    level1: number,
    level2: null,
    labelEn: String(number),
    labelHe: String(number),
    number,
    ...overrides,
  };
}

export function buildSectionSummaries(sectionCount) {
  return Array.from({ length: sectionCount }, (_, index) => buildSectionSummary(index + 1));
}

export function buildBook(overrides = {}) {
  return {
    id: 'genesis',
    titleEn: 'Genesis',
    titleHe: 'בראשית',
    categoryId: 'tanakh',
    order: 0,
    source: 'provider',
    ...overrides,
  };
}

export function buildCategory(overrides = {}) {
  return {
    id: 'tanakh',
    parentId: null,
    titleEn: 'Tanakh',
    titleHe: 'תנ״ך',
    order: 0,
    source: 'provider',
    ...overrides,
  };
}

export function buildContents(overrides = {}) {
  return {
    book: buildBook(),
    descriptionEn: null,
    descriptionHe: null,
    headingLevels: 1,
    sectionNameEn: 'Chapter',
    sectionNameHe: 'פרק',
    commentatorIds: [],
    groups: [],
    sections: buildSectionSummaries(2),
    ...overrides,
  };
}
