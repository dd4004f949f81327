import type { Section } from '@/domain/library/types';

import type { ApiClient } from './client';

/** Resolves to `section` and its commentaries with vowels added. Only ids are sent, never text. */
export async function fetchVowelledSection(
  client: ApiClient,
  { bookId, id, commentaries }: Section,
  signal: AbortSignal,
): Promise<Section> {
  const commentatorIds = commentaries.map(({ commentatorId }) => commentatorId).sort();
  const response = await client.post<Section>(
    '/vowelise',
    { bookId, sectionId: id, commentatorIds },
    { signal },
  );
  return response.data;
}
