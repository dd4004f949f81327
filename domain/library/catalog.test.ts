import { buildBook, buildCategory } from '@/test/builders';

import { countBooksByCategory, findBookByRef, listCatalogEntries, punctuateCatalog } from './catalog';

const CATALOG = {
  categories: [buildCategory(), buildCategory({ id: 'tanakh.targum', parentId: 'tanakh', order: 1 })],
  books: [
    buildBook({ id: 'job', titleEn: 'Job', order: 2 }),
    buildBook({ id: 'tur', titleEn: 'Tur', order: 0 }),
    buildBook({ id: 'tur-haarokh', titleEn: 'Tur HaArokh', categoryId: 'tanakh.targum' }),
  ],
  commentators: [],
};

it('interleaves categories and books in display order', () => {
  const entries = listCatalogEntries(CATALOG, 'tanakh');

  expect(entries.map((entry) => (entry.book ?? entry.category).id)).toEqual(['tur', 'tanakh.targum', 'job']);
});

it('counts the books of subcategories too', () => {
  expect(countBooksByCategory(CATALOG).get('tanakh')).toBe(3);
});

it.each([
  ['Tur, Orach Chayim 1', 'tur'],
  ['Tur HaArokh 1', 'tur-haarokh'],
  ['job 3', 'job'],
  ['Jobs 3', undefined],
])('finds the book of the reference "%s"', (ref, expectedId) => {
  expect(findBookByRef(CATALOG, ref)?.id).toBe(expectedId);
});

it.each([
  ['provider', 'רש״י'],
  ['scan', 'רש"י'],
])('titles a book from a %s %s', (source, expected) => {
  const catalog = { categories: [], books: [buildBook({ source, titleHe: 'רש"י' })] };

  expect(punctuateCatalog(catalog).books[0].titleHe).toBe(expected);
});
