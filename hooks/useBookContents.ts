import { TEXT_MAX_AGE_MS } from '@/constants/config';
import { useServices } from '@/context/ServicesContext';
import type { BookContents } from '@/domain/library/types';
import { fetchBookContents } from '@/services/api/books';

import { useCachedDocument, type Resource } from './useCachedDocument';

/** With no `bookId`, nothing is loaded. */
export function useBookContents(bookId: string | undefined): Resource<BookContents> {
  const { api } = useServices();
  return useCachedDocument(bookId && `contents/${bookId}`, TEXT_MAX_AGE_MS, () => ({
    fetchBody: () => fetchBookContents(api, bookId ?? ''),
  }));
}
