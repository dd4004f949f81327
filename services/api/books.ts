import type { BookContents, Catalog } from '@/domain/library/types';

import { rejectScanId, type ApiClient } from './client';

export interface TaggedCatalog extends Catalog {
  etag?: string;
}

/** Resolves to `cached` itself if the server's catalogue has not changed. */
export async function fetchCatalog(client: ApiClient, cached?: TaggedCatalog): Promise<TaggedCatalog> {
  const response = await client.get<Catalog>('/books', {
    headers: { 'If-None-Match': cached?.etag },
    validateStatus: (status) => status === 200 || status === 304,
  });
  return response.status === 304 && cached ? cached : { ...response.data, etag: response.headers.etag };
}

export async function fetchBookContents(client: ApiClient, bookId: string): Promise<BookContents> {
  rejectScanId(bookId);
  const response = await client.get<BookContents>(`/books/${encodeURIComponent(bookId)}/sections`);
  return response.data;
}
