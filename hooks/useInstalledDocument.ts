import { skipToken, useQuery } from '@tanstack/react-query';

import { useInstalledBooks, useInstalledRevision } from '@/context/InstalledBooksContext';
import type { InstalledBooks } from '@/services/library/installedBooks';

interface InstalledDocument<Body> {
  body: Body | undefined;
  /** True once it is known that no installed book has the document, so that the cache and the server must supply it. */
  isAbsent: boolean;
}

/** Reads the document `key` of a downloaded book or a scan, again whenever the book or `variant` changes. */
export function useInstalledDocument<Body>(
  bookId: string | undefined,
  key: string | undefined,
  variant: string,
  readBody: (books: InstalledBooks) => Promise<Body | undefined>,
): InstalledDocument<Body> {
  const books = useInstalledBooks();
  const revision = useInstalledRevision(bookId);
  const isInstalled = revision !== undefined && key !== undefined;
  const query = useQuery({
    queryKey: ['installedDocument', key, revision, variant],
    queryFn: isInstalled ? async () => (await readBody(books)) ?? null : skipToken,
    // The same document stays on screen while it is read again.
    placeholderData: (previous, previousQuery) => (previousQuery?.queryKey[1] === key ? previous : undefined),
    gcTime: 0,
  });
  const body = isInstalled ? (query.data ?? undefined) : undefined;
  return { body, isAbsent: !isInstalled || (!query.isPending && !body) };
}
