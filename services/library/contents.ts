import type { BookContents } from '@/domain/library/types';
import { fetchBookContents } from '@/services/api/books';
import { readCachedDocument, writeCachedDocument } from '@/services/storage/cachedDocuments';

import type { SectionSources } from './sections';

export function getContentsCacheKey(bookId: string): string {
  return `contents/${bookId}`;
}

/** Returns the provider's contents of a book: from its download, else the cache, else the server, and then cached. */
export async function loadBookContents(
  { api, database, books }: SectionSources,
  bookId: string,
): Promise<BookContents> {
  const key = getContentsCacheKey(bookId);
  const localContents =
    (await books.readContents(bookId)) ?? (await readCachedDocument<BookContents>(database, key))?.body;
  if (localContents) return localContents;
  const body = await fetchBookContents(api, bookId);
  await writeCachedDocument(database, key, { body, fetchedAt: Date.now() });
  return body;
}
