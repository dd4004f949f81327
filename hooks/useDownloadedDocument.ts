import { skipToken, useQuery } from '@tanstack/react-query';

import { useDownloadManager, useDownloads } from '@/context/DownloadsContext';
import type { DownloadManager } from '@/services/downloads/types';

interface DownloadedDocument<Body> {
  body: Body | undefined;
  /** True once it is known that no download has the document, so that the cache and the server must supply it. */
  isAbsent: boolean;
}

/** Reads the document `key` of a downloaded book, again whenever its installed files or `variant` change. */
export function useDownloadedDocument<Body>(
  bookId: string | undefined,
  key: string | undefined,
  variant: string,
  readBody: (manager: DownloadManager) => Promise<Body | undefined>,
): DownloadedDocument<Body> {
  const manager = useDownloadManager();
  const edition = useDownloads((downloads) => {
    const download = bookId ? downloads[bookId] : undefined;
    return download?.isReadable ? `${download.state === 'complete' && download.totalBytes}` : undefined;
  });
  const isInstalled = edition !== undefined && key !== undefined;
  const query = useQuery({
    queryKey: ['downloadedDocument', key, edition, variant],
    queryFn: isInstalled ? async () => (await readBody(manager)) ?? null : skipToken,
    // The same document stays on screen while it is read again.
    placeholderData: (previous, previousQuery) => (previousQuery?.queryKey[1] === key ? previous : undefined),
    gcTime: 0,
  });
  const body = isInstalled ? (query.data ?? undefined) : undefined;
  return { body, isAbsent: !isInstalled || (!query.isPending && !body) };
}
