import type { components } from '@/domain/api.generated';
import type { Section } from '@/domain/library/types';

import type { ApiClient } from './client';

/** Resolves to `section` and its commentaries with vowels added. Only ids are sent, never text. */
export async function fetchVowelledSection(
  client: ApiClient,
  { bookId, id, commentaries }: Section,
  signal: AbortSignal,
): Promise<Section> {
  const commentatorIds = commentaries.map(({ commentatorId }) => commentatorId).sort();
  const body: components['schemas']['VowelizeRequest'] = { bookId, sectionId: id, commentatorIds };
  const response = await client.post<Section>('/vowelise', body, { signal });
  return response.data;
}
