import { formatHebrewNumeral } from '@/domain/hebrew/numerals';

import {
  buildBook,
  buildCategory,
  buildComment,
  buildCommentary,
  buildContents,
  buildParagraphs,
  buildSection,
  buildSectionSummary,
} from '../builders';

const BOOKS = [
  { id: 'genesis', titleEn: 'Genesis', titleHe: 'בראשית', categoryId: 'tanakh', sectionCount: 2 },
  { id: 'psalms', titleEn: 'Psalms', titleHe: 'תהילים', categoryId: 'tanakh', sectionCount: 150 },
  { id: 'berakhot', titleEn: 'Berakhot', titleHe: 'ברכות', categoryId: 'talmud', sectionCount: 2 },
  {
    id: 'orach-chayim',
    titleEn: 'Orach Chayim',
    titleHe: 'אורח חיים',
    categoryId: 'halakhah',
    sectionCount: 697,
  },
];

function buildBookSections({ id, titleEn, titleHe, sectionCount }) {
  return Array.from({ length: sectionCount }, (_, index) =>
    buildSectionSummary(index + 1, {
      id: `${id}.${index + 1}`,
      bookId: id,
      ref: `${titleEn} ${index + 1}`,
      refHe: `${titleHe} ${formatHebrewNumeral(index + 1)}`,
      labelHe: formatHebrewNumeral(index + 1),
    }),
  );
}

/**
 * Four books whose sections have 14 paragraphs. In Genesis 1, paragraph 3 has two comments of Rashi and
 * one of Onkelos. Genesis 2 has two paragraphs.
 */
export function createLibrary() {
  const library = {
    catalog: {
      categories: [
        buildCategory(),
        buildCategory({ id: 'halakhah', titleEn: 'Halakhah', titleHe: 'הלכה', order: 1 }),
        buildCategory({ id: 'talmud', titleEn: 'Talmud', titleHe: 'תלמוד', order: 2 }),
      ],
      books: BOOKS.map(({ sectionCount, ...book }, order) => buildBook({ ...book, order })),
      commentators: [
        { id: 'abarbanel', nameEn: 'Abarbanel', nameHe: 'אברבנאל', bookCount: 30 },
        { id: 'onkelos', nameEn: 'Onkelos', nameHe: 'אונקלוס', bookCount: 5 },
        { id: 'ramban', nameEn: 'Ramban', nameHe: 'רמב"ן', bookCount: 20 },
        { id: 'rashi', nameEn: 'Rashi', nameHe: 'רש"י', bookCount: 70 },
      ],
    },
    contents: {},
    sections: {},
  };
  for (const [bookIndex, book] of BOOKS.entries()) {
    const sections = buildBookSections(book);
    library.contents[book.id] = buildContents({ book: library.catalog.books[bookIndex], sections });
    for (const [index, { id, bookId, ref, refHe }] of sections.entries()) {
      library.sections[id] = buildSection({
        id,
        bookId,
        ref,
        refHe,
        previousSectionId: sections[index - 1]?.id ?? null,
        nextSectionId: sections[index + 1]?.id ?? null,
      });
    }
  }
  library.contents.genesis.commentatorIds = ['onkelos', 'rashi', 'ramban'];
  library.sections['genesis.1'].commentaries = [
    buildCommentary('rashi', [
      buildComment(2, 'דיבור ראשון'),
      buildComment(2, 'דיבור שני', { segmentIndex: 1 }),
    ]),
    buildCommentary('onkelos', [buildComment(2, 'לשון ארמית')]),
    buildCommentary('ramban', [buildComment(2, 'על דרך האמת')]),
  ];
  library.sections['genesis.2'].paragraphs = buildParagraphs(2);
  return library;
}
