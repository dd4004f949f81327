import { restoreGershayim } from '@/domain/hebrew/gershayim';

import type { Book, Catalog, Category } from './types';

/** The `categoryId` of a book that the user has moved to the top level. */
export const ROOT_CATEGORY_ID = '';

export type CatalogEntry = { kind: 'category'; category: Category } | { kind: 'book'; book: Book };

/** Returns the categories and books directly under `categoryId` (`null` for the root), in display order. */
export function listCatalogEntries(catalog: Catalog, categoryId: string | null): CatalogEntry[] {
  const categories = catalog.categories
    .filter((category) => category.parentId === categoryId)
    .map((category): CatalogEntry => ({ kind: 'category', category }));
  const books = catalog.books
    .filter((book) => book.categoryId === (categoryId ?? ROOT_CATEGORY_ID))
    .map((book): CatalogEntry => ({ kind: 'book', book }));
  return [...categories, ...books].sort(
    (first, second) => getEntryItem(first).order - getEntryItem(second).order,
  );
}

export function getEntryItem(entry: CatalogEntry): Book | Category {
  return entry.kind === 'book' ? entry.book : entry.category;
}

/** Returns the category with `categoryId` and its ancestors, outermost first. */
export function listCategoryPath(catalog: Catalog, categoryId: string | null): Category[] {
  const category = catalog.categories.find((candidate) => candidate.id === categoryId);
  return category ? [...listCategoryPath(catalog, category.parentId), category] : [];
}

/** Returns the number of books in each category, those of its subcategories included. */
export function countBooksByCategory(catalog: Catalog): Map<string, number> {
  const parentIds = new Map(catalog.categories.map((category) => [category.id, category.parentId]));
  const bookCounts = new Map<string, number>();
  for (const book of catalog.books) {
    let categoryId: string | null | undefined = book.categoryId;
    while (categoryId) {
      bookCounts.set(categoryId, (bookCounts.get(categoryId) ?? 0) + 1);
      categoryId = parentIds.get(categoryId);
    }
  }
  return bookCounts;
}

/** A category id is the slugs of its path joined by dots, so the first slug names the top-level category. */
export function getRootCategoryId(categoryId: string): string {
  return categoryId.replace(/\..*/, '');
}

/** Returns the book with the longest English title that starts `ref`; titles may contain commas. */
export function findBookByRef(catalog: Catalog, ref: string): Book | undefined {
  return catalog.books
    .filter((book) => ref.toLowerCase().startsWith(book.titleEn.toLowerCase()))
    .filter((book) => /^($|[ ,])/.test(ref.slice(book.titleEn.length)))
    .sort((first, second) => second.titleEn.length - first.titleEn.length)[0];
}

/** Returns the ids of the books in the category with `categoryId` and in its subcategories, in display order. */
export function listBookIdsInCategory(catalog: Catalog, categoryId: string): string[] {
  return listCatalogEntries(catalog, categoryId).flatMap((entry) =>
    entry.kind === 'book' ? entry.book.id : listBookIdsInCategory(catalog, entry.category.id),
  );
}

export function isPrayerBook(categoryId: string): boolean {
  return /^liturgy\.siddur($|\.)/.test(categoryId);
}

export function punctuateTitle<Item extends Book | Category>(item: Item): Item {
  // Most titles have no quote, and this test is much faster than the replacement.
  const hasQuote = item.titleHe.includes('"') || item.titleHe.includes("'");
  return hasQuote && item.source !== 'scan' ? { ...item, titleHe: restoreGershayim(item.titleHe) } : item;
}

/** Gives the provider's Hebrew titles gershayim for their ASCII quotes. */
export function punctuateCatalog(catalog: Catalog): Catalog {
  return {
    ...catalog,
    categories: catalog.categories.map(punctuateTitle),
    books: catalog.books.map(punctuateTitle),
  };
}
