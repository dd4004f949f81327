import { TEXT_MAX_AGE_MS } from '@/constants/config';
import { useCycles } from '@/context/CyclesContext';
import { useServices } from '@/context/ServicesContext';
import { listCommentatorIds, type Slot } from '@/domain/cycles/cycle';
import type { Section } from '@/domain/library/types';
import type { ApiClient } from '@/services/api/client';
import { fetchSection, fetchSectionResponse } from '@/services/api/sections';
import { getSectionCacheKey, includesCommentators, type CachedSection } from '@/services/library/sections';

import { useCachedDocument, type Resource } from './useCachedDocument';
import { useInstalledDocument } from './useInstalledDocument';

export interface SectionResource extends Resource<Section> {
  /** True if a commentary of the active cycle is not on the phone and is not about to arrive. */
  lacksActiveLayers: boolean;
}

/**
 * Loads a section from its downloaded book, else the cache, else the server. The commentaries of the cycle
 * in `slot` come first and those of the other cycles follow, so that changing slot needs no network.
 */
export function useSection(bookId: string, sectionId: string | undefined, slot: Slot): SectionResource {
  const { api } = useServices();
  const { cycles } = useCycles();
  const activeIds = listCommentatorIds([cycles[slot]]);
  const allIds = listCommentatorIds(Object.values(cycles));
  const key = sectionId && getSectionCacheKey(sectionId);
  const id = sectionId ?? '';

  const downloaded = useInstalledDocument(bookId, key, allIds.join(), (books) =>
    books.readSection(id, allIds),
  );
  // A download that still lacks a commentary of the active cycle is shown while the server is asked for it.
  const isDownloadPartial = !!downloaded.body?.missingCommentatorIds.some((missingId) =>
    activeIds.includes(missingId),
  );
  const isSuspended = !downloaded.isAbsent && !isDownloadPartial;
  const { data, error, retry } = useCachedDocument<CachedSection>(key, TEXT_MAX_AGE_MS, (cached) => {
    if (!cached)
      return { variant: 'first', isSuspended, fetchBody: () => fetchFirstCopy(api, id, activeIds) };
    const commentatorIds = includesCommentators(cached, activeIds)
      ? allIds
      : [...new Set([...cached.commentatorIds, ...activeIds])];
    return {
      variant: commentatorIds.join(),
      isSuspended,
      isRequired: !includesCommentators(cached, commentatorIds),
      fetchBody: async () => ({ section: await fetchSection(api, id, commentatorIds), commentatorIds }),
    };
  });

  const hasActiveLayers = includesCommentators(data, activeIds);
  if (downloaded.body && !(isDownloadPartial && hasActiveLayers)) {
    return { data: downloaded.body.section, error, retry, lacksActiveLayers: isDownloadPartial && !!error };
  }
  return { data: data?.section, error, retry, lacksActiveLayers: !!error && !hasActiveLayers };
}

/** With nothing cached, a section that lacks a layer is better than none; its commentators are requested again. */
async function fetchFirstCopy(
  api: ApiClient,
  sectionId: string,
  commentatorIds: string[],
): Promise<CachedSection> {
  const { section, isComplete } = await fetchSectionResponse(api, sectionId, commentatorIds);
  return { section, commentatorIds: isComplete ? commentatorIds : [] };
}
