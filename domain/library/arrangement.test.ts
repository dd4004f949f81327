import { buildBook, buildCategory, buildContents, buildSectionSummaries } from '@/test/builders';

import { arrangeCatalog, arrangeContents } from './arrangement';

const CATALOG = {
  categories: [
    buildCategory(),
    buildCategory({ id: 'tanakh.torah', parentId: 'tanakh' }),
    buildCategory({ id: 'musar' }),
  ],
  books: [buildBook({ categoryId: 'tanakh.torah' })],
  commentators: [],
};
const CONTENTS = buildContents({ sections: buildSectionSummaries(3) });

const buildEdit = (action, targetKind, targetId, value = null) => ({ action, targetKind, targetId, value });

it('removes everything inside a removed category', () => {
  const { categories, books } = arrangeCatalog(CATALOG, [buildEdit('remove', 'category', 'tanakh')]);

  expect([...categories, ...books].map(({ id }) => id)).toEqual(['musar']);
});

it('keeps a book that was moved out of a removed category', () => {
  const edits = [buildEdit('move', 'book', 'genesis', 'musar'), buildEdit('remove', 'category', 'tanakh')];

  expect(arrangeCatalog(CATALOG, edits).books).toMatchObject([{ id: 'genesis', categoryId: 'musar' }]);
});

it.each(['tanakh', 'tanakh.torah', 'withdrawn'])('ignores a move of a category to %s', (destinationId) => {
  const { categories } = arrangeCatalog(CATALOG, [buildEdit('move', 'category', 'tanakh', destinationId)]);

  expect(categories[0].parentId).toBeNull();
});

it('does not confuse a book with a category of the same id', () => {
  expect(arrangeCatalog(CATALOG, [buildEdit('remove', 'book', 'musar')]).categories).toHaveLength(3);
});

it('uses the latest name of a book in its references', () => {
  const edits = [
    buildEdit('rename', 'book', 'genesis', 'First'),
    buildEdit('rename', 'book', 'genesis', '$& Bereishis'),
  ];

  expect(arrangeContents(CONTENTS, edits).sections[0].ref).toBe('$& Bereishis 1');
});

it.each([
  ['genesis.3', null, [3, 1, 2]],
  ['genesis.1', 'genesis.2', [2, 1, 3]],
  ['genesis.1', 'genesis.99', [1, 2, 3]],
])('moves %s after %s', (sectionId, predecessorId, expectedNumbers) => {
  const { sections } = arrangeContents(CONTENTS, [buildEdit('move', 'section', sectionId, predecessorId)]);

  expect(sections.map(({ number }) => number)).toEqual(expectedNumbers);
});
