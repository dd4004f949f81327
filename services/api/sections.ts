import type { Section } from '@/domain/library/types';

import type { ApiClient } from './client';

export async function fetchSection(
  client: ApiClient,
  sectionId: string,
  commentatorIds: readonly string[],
): Promise<Section> {
  // Sorted, so that readers with the same commentators share one URL in HTTP caches.
  const commentators = [...commentatorIds].sort().join(',');
  const response = await client.get<Section>(`/sections/${encodeURIComponent(sectionId)}`, {
    params: commentators ? { commentators } : {},
  });
  return response.data;
}
