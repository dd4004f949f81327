import { TEXT_MAX_AGE_MS } from '@/constants/config';
import { useCycles } from '@/context/CyclesContext';
import { useServices } from '@/context/ServicesContext';
import { listCommentatorIds, type Slot } from '@/domain/cycles/cycle';
import type { Section } from '@/domain/library/types';
import type { ApiClient } from '@/services/api/client';
import { fetchSection, fetchSectionResponse } from '@/services/api/sections';

import { useCachedDocument, type Resource } from './useCachedDocument';

interface CachedSection {
  section: Section;
  /** The commentators that were requested, including those with no comment on this section. */
  commentatorIds: string[];
}

export interface SectionResource extends Resource<Section> {
  /** False while a commentary of the active cycle has not been fetched. */
  hasActiveLayers: boolean;
}

/**
 * Loads a section with the commentaries of the cycle in `slot`. Those of the other cycles follow in the
 * background, so that changing slot needs no network and works offline.
 */
export function useSection(sectionId: string, slot: Slot): SectionResource {
  const { api } = useServices();
  const { cycles } = useCycles();
  const activeIds = listCommentatorIds([cycles[slot]]);
  const allIds = listCommentatorIds(Object.values(cycles));

  const { data, error, retry } = useCachedDocument<CachedSection>(
    `section/${sectionId}`,
    TEXT_MAX_AGE_MS,
    (cached) => {
      if (!cached) return { variant: 'first', fetchBody: () => fetchFirstCopy(api, sectionId, activeIds) };
      const commentatorIds = includesCommentators(cached, activeIds)
        ? allIds
        : [...new Set([...cached.commentatorIds, ...activeIds])];
      return {
        variant: commentatorIds.join(),
        isRequired: !includesCommentators(cached, commentatorIds),
        fetchBody: async () => ({
          section: await fetchSection(api, sectionId, commentatorIds),
          commentatorIds,
        }),
      };
    },
  );
  return { data: data?.section, error, retry, hasActiveLayers: includesCommentators(data, activeIds) };
}

function includesCommentators(cached: CachedSection | undefined, commentatorIds: string[]): boolean {
  return !!cached && commentatorIds.every((commentatorId) => cached.commentatorIds.includes(commentatorId));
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
