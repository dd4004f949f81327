import { CATALOG_MAX_AGE_MS } from '@/constants/config';
import { useArrangement } from '@/context/ArrangementContext';
import { useServices } from '@/context/ServicesContext';
import { arrangeCatalog, type LibraryEdit } from '@/domain/library/arrangement';
import type { Catalog } from '@/domain/library/types';
import { fetchCatalog } from '@/services/api/books';

import { useCachedDocument, type Resource } from './useCachedDocument';

/** Many components read the catalogue, and they share one arranged copy. */
const arrangements = new WeakMap<Catalog, { edits: readonly LibraryEdit[]; catalog: Catalog }>();

function getArrangedCatalog(providerCatalog: Catalog, edits: readonly LibraryEdit[]): Catalog {
  const arrangement = arrangements.get(providerCatalog);
  if (arrangement?.edits === edits) return arrangement.catalog;
  const catalog = arrangeCatalog(providerCatalog, edits);
  arrangements.set(providerCatalog, { edits, catalog });
  return catalog;
}

export function useProviderCatalog(): Resource<Catalog> {
  const { api } = useServices();
  return useCachedDocument('catalog', CATALOG_MAX_AGE_MS, () => ({ fetchBody: () => fetchCatalog(api) }));
}

/** Returns the catalogue as the user has arranged it. */
export function useCatalog(): Resource<Catalog> {
  const { edits } = useArrangement();
  const resource = useProviderCatalog();
  return { ...resource, data: resource.data && getArrangedCatalog(resource.data, edits) };
}
