import { CATALOG_MAX_AGE_MS } from '@/constants/config';
import { useServices } from '@/context/ServicesContext';
import type { Catalog } from '@/domain/library/types';
import { fetchCatalog } from '@/services/api/books';

import { useCachedDocument, type Resource } from './useCachedDocument';

export function useCatalog(): Resource<Catalog> {
  const { api } = useServices();
  return useCachedDocument('catalog', CATALOG_MAX_AGE_MS, () => ({ fetchBody: () => fetchCatalog(api) }));
}
