import type { AliasCatalog } from '@/domain/search/types';

import type { ApiClient } from './client';

export async function fetchAliases(client: ApiClient): Promise<AliasCatalog> {
  const response = await client.get<AliasCatalog>('/aliases');
  return response.data;
}
