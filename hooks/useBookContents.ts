import { useMemo } from 'react';

import { TEXT_MAX_AGE_MS } from '@/constants/config';
import { useArrangement } from '@/context/ArrangementContext';
import { useServices } from '@/context/ServicesContext';
import { arrangeContents } from '@/domain/library/arrangement';
import { punctuateContents } from '@/domain/library/contents';
import type { BookContents } from '@/domain/library/types';
import { fetchBookContents } from '@/services/api/books';
import { getContentsCacheKey } from '@/services/library/contents';

import { useCachedDocument, type Resource } from './useCachedDocument';
import { useInstalledDocument } from './useInstalledDocument';

/** Returns a book's contents, punctuated and as the user has arranged them, always with `openSectionId`. With no `bookId`, nothing is loaded. */
export function useBookContents(bookId: string | undefined, openSectionId?: string): Resource<BookContents> {
  const { api } = useServices();
  const { edits } = useArrangement();
  const key = bookId && getContentsCacheKey(bookId);
  const downloaded = useInstalledDocument(bookId, key, '', (books) => books.readContents(bookId ?? ''));
  const cached = useCachedDocument(key, TEXT_MAX_AGE_MS, () => ({
    isSuspended: !downloaded.isAbsent,
    fetchBody: () => fetchBookContents(api, bookId ?? ''),
  }));
  const contents = downloaded.body ?? cached.data;
  const data = useMemo(
    () => contents && arrangeContents(punctuateContents(contents), edits, openSectionId),
    [contents, edits, openSectionId],
  );
  return { ...cached, data };
}
