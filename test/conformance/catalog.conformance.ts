import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { fetchCatalog } from './support/api';
import { booksWithText, catalogBooks } from './support/corpus';

async function fetchProviderBooks() {
  const { books } = await fetchCatalog();
  return books.filter(({ source }) => source === 'provider');
}

describe('GET /books', () => {
  it('lists 6,606 of the provider’s books with distinct ids', async () => {
    const books = await fetchProviderBooks();

    assert.equal(new Set(books.map(({ id }) => id)).size, 6606);
  });

  it("lists exactly the titles of the provider's table of contents", async () => {
    const books = await fetchProviderBooks();

    assert.deepEqual(
      books.map(({ titleEn }) => titleEn).sort(),
      catalogBooks.map(({ title }) => title).sort(),
    );
  });

  it('puts every book in a listed category', async () => {
    const { books, categories } = await fetchCatalog();

    const categoryIds = new Set(categories.map(({ id }) => id));
    assert.deepEqual(
      books.filter(({ categoryId }) => !categoryIds.has(categoryId)),
      [],
    );
  });
});

describe('the corpus', () => {
  it('has text for 132 books', () => {
    assert.equal(booksWithText.length, 132);
  });
});
