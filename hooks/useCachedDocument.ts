import { onlineManager, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { useDatabase } from '@/context/ServicesContext';
import {
  readCachedDocument,
  writeCachedDocument,
  type CachedDocument,
} from '@/services/storage/cachedDocuments';

/** `data` and `error` can both be set: the cached copy is shown although its refresh failed. */
export interface Resource<Data> {
  data: Data | undefined;
  error: Error | null;
  retry: () => void;
}

interface DocumentRequest<Body> {
  /** Distinguishes different requests that fill the same cached document. */
  variant?: string;
  /** True if the cached document lacks something that this request would add. */
  isRequired?: boolean;
  /** True while a downloaded book supplies the document, so that the server is not asked. */
  isSuspended?: boolean;
  fetchBody: () => Promise<Body>;
}

/**
 * Reads `key` local first. A cached copy is returned without waiting for the network, and is replaced
 * in the background if the request is required, or if it is `maxAgeMs` old and the phone is online.
 * With no `key`, nothing is read.
 */
export function useCachedDocument<Body>(
  key: string | undefined,
  maxAgeMs: number,
  getRequest: (cachedBody: Body | undefined) => DocumentRequest<Body>,
): Resource<Body> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const cacheQueryKey = ['cachedDocument', key];
  const cacheQuery = useQuery({
    queryKey: cacheQueryKey,
    queryFn: key ? () => readCachedDocument<Body>(database, key) : skipToken,
  });
  const cached = cacheQuery.data;
  const request = getRequest(cached?.body);

  const fetchQuery = useQuery({
    queryKey: ['fetchedDocument', key, request.variant],
    enabled: () =>
      !cacheQuery.isPending &&
      !request.isSuspended &&
      (!cached ||
        !!request.isRequired ||
        (onlineManager.isOnline() && Date.now() - cached.fetchedAt >= maxAgeMs)),
    staleTime: 0,
    async queryFn() {
      if (!key) return null;
      const document: CachedDocument<Body> = { body: await request.fetchBody(), fetchedAt: Date.now() };
      queryClient.setQueryData(cacheQueryKey, document);
      if (document.body === cached?.body) return null;
      // A full disk must not stop the user from reading what has just arrived.
      await writeCachedDocument(database, key, document).catch((error: unknown) =>
        console.warn(`document ${key} was not cached`, error),
      );
      return null;
    },
  });

  return {
    data: cached?.body,
    error: fetchQuery.isFetching ? null : fetchQuery.error,
    retry: () => void fetchQuery.refetch(),
  };
}
