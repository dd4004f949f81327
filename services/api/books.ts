import type { BookContents, Catalog } from '@/domain/library/types';

import { rejectScanId, type ApiClient } from './client';

export async function fetchCatalog(client: ApiClient): Promise<Catalog> {
  const response = await client.get<Catalog>('/books');
  return response.data;
}

export async function fetchBookContents(client: ApiClient, bookId: string): Promise<BookContents> {
  rejectScanId(bookId);
  const response = await client.get<BookContents>(`/books/${encodeURIComponent(bookId)}/sections`);
  return response.data;
}
