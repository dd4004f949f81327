import type { Section } from '@/domain/library/types';

import { rejectScanId, RequestError, type ApiClient } from './client';

interface SectionResponse {
  section: Section;
  /** False if the provider failed for a commentary or a quoted verse, which is then left out. */
  isComplete: boolean;
}

export async function fetchSectionResponse(
  client: ApiClient,
  sectionId: string,
  commentatorIds: readonly string[],
): Promise<SectionResponse> {
  rejectScanId(sectionId);
  // Sorted, so that readers with the same commentators share one URL in HTTP caches.
  const commentators = [...commentatorIds].sort().join(',');
  const response = await client.get<Section>(`/sections/${encodeURIComponent(sectionId)}`, {
    params: commentators ? { commentators } : {},
  });
  return { section: response.data, isComplete: response.headers['cache-control'] !== 'no-store' };
}

/** Rejects unless the section arrives with all its layers. */
export async function fetchSection(
  client: ApiClient,
  sectionId: string,
  commentatorIds: readonly string[],
): Promise<Section> {
  const { section, isComplete } = await fetchSectionResponse(client, sectionId, commentatorIds);
  if (!isComplete)
    throw new RequestError('provider_unavailable', `section ${sectionId} arrived without some of its layers`);
  return section;
}
