import { useQuery } from '@tanstack/react-query';

import { CATALOG_MAX_AGE_MS } from '@/constants/config';
import { useDatabase, useServices } from '@/context/ServicesContext';
import type { AliasCatalog } from '@/domain/search/types';
import { fetchAliases } from '@/services/api/aliases';
import { hasCachedDocument, writeCachedDocument } from '@/services/storage/cachedDocuments';

import { useCachedDocument } from './useCachedDocument';

const CACHE_KEY = 'aliases';

export function useAliases(): AliasCatalog | undefined {
  const { api } = useServices();
  return useCachedDocument<AliasCatalog>(CACHE_KEY, CATALOG_MAX_AGE_MS, (cached) => ({
    isRequired: cached?.isComplete === false,
    fetchBody: () => fetchAliases(api),
  })).data;
}

/** Fetches the aliases once, so that the first search works offline. Later launches do not parse them. */
export function useAliasPrefetch(): void {
  const { api } = useServices();
  const database = useDatabase();
  useQuery({
    queryKey: ['aliasPrefetch'],
    async queryFn() {
      if (await hasCachedDocument(database, CACHE_KEY)) return null;
      await writeCachedDocument(database, CACHE_KEY, {
        body: await fetchAliases(api),
        fetchedAt: Date.now(),
      });
      return null;
    },
  });
}
