import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { useArrangement } from '@/context/ArrangementContext';
import { useInstalledBooks } from '@/context/InstalledBooksContext';
import { useWordSearch } from '@/context/WordSearchContext';
import { listRemovedIds } from '@/domain/library/arrangement';
import type { WordHit } from '@/services/wordSearch/types';

import { useCatalog } from './useCatalog';

const DEBOUNCE_MS = 200;
const PAGE_SIZE = 20;

interface WordHits {
  /** Undefined until the first search for a query has finished. */
  hits: WordHit[] | undefined;
  hasDownloads: boolean;
  isIndexing: boolean;
  hasFailed: boolean;
  /** Undefined if there are no more hits. */
  showMore: (() => void) | undefined;
}

/** Searches the text of the installed books that the user has not removed, or of the book with `bookId`. */
export function useWordHits(query: string, bookId: string | undefined): WordHits {
  const wordSearch = useWordSearch();
  const { edits } = useArrangement();
  const catalog = useCatalog().data;
  const status = useSyncExternalStore(wordSearch.status.subscribe, wordSearch.status.getValue);
  const { revisions } = useInstalledBooks();
  const installedIds = Object.keys(useSyncExternalStore(revisions.subscribe, revisions.getValue));
  const listedIds = new Set(catalog?.books.map(({ id }) => id));
  const bookIds = installedIds.filter((id) => (bookId ? id === bookId : listedIds.has(id)));

  const [request, setRequest] = useState({ query, limit: PAGE_SIZE });
  useEffect(() => {
    const timer = setTimeout(() => setRequest({ query, limit: PAGE_SIZE }), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [query]);

  const { data, isError } = useQuery({
    queryKey: ['wordHits', request, bookIds, status.pendingBookCount],
    queryFn: () => wordSearch.searchWords(request.query, { bookIds, limit: request.limit }),
    enabled: bookIds.length > 0 && request.query.trim() !== '',
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const removedIds = listRemovedIds(edits, 'section');
  return {
    hits: data?.hits.filter(({ sectionId }) => !removedIds.has(sectionId)),
    hasDownloads: bookIds.length > 0,
    isIndexing: status.pendingBookCount > 0,
    hasFailed: isError || status.hasFailed,
    showMore: data?.hasMore ? () => setRequest({ ...request, limit: request.limit + PAGE_SIZE }) : undefined,
  };
}
