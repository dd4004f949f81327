import { CATALOG_MAX_AGE_MS } from '@/constants/config';
import { useArrangement } from '@/context/ArrangementContext';
import { useScans } from '@/context/ScansContext';
import { useServices } from '@/context/ServicesContext';
import { arrangeCatalog, type LibraryEdit } from '@/domain/library/arrangement';
import { punctuateCatalog } from '@/domain/library/catalog';
import type { Book, Catalog } from '@/domain/library/types';
import { addScanBooks } from '@/domain/scans/book';
import { fetchCatalog, type TaggedCatalog } from '@/services/api/books';

import { useCachedDocument, type Resource } from './useCachedDocument';

/** Many components read the catalogue, and they share one arranged copy. */
const arrangements = new WeakMap<Catalog, { edits: readonly LibraryEdit[]; catalog: Catalog }>();

function getArrangedCatalog(providerCatalog: Catalog, edits: readonly LibraryEdit[]): Catalog {
  const arrangement = arrangements.get(providerCatalog);
  if (arrangement?.edits === edits) return arrangement.catalog;
  const catalog = arrangeCatalog(punctuateCatalog(providerCatalog), edits);
  arrangements.set(providerCatalog, { edits, catalog });
  return catalog;
}

const mergedCatalogs = new WeakMap<
  readonly Book[],
  { serverCatalog: Catalog | undefined; catalog: Catalog | undefined }
>();

function getMergedCatalog(
  serverCatalog: Catalog | undefined,
  scanBooks: readonly Book[],
): Catalog | undefined {
  const merged = mergedCatalogs.get(scanBooks);
  if (merged && merged.serverCatalog === serverCatalog) return merged.catalog;
  const catalog = addScanBooks(serverCatalog, scanBooks);
  mergedCatalogs.set(scanBooks, { serverCatalog, catalog });
  return catalog;
}

export function useServerCatalog(maxAgeMs: number = CATALOG_MAX_AGE_MS): Resource<Catalog> {
  const { api } = useServices();
  return useCachedDocument<TaggedCatalog>('catalog', maxAgeMs, (cached) => ({
    fetchBody: () => fetchCatalog(api, cached),
  }));
}

/** Returns the server's catalogue with the user's scans, before the user's arrangement. */
export function useUnarrangedCatalog(): Resource<Catalog> {
  const resource = useServerCatalog();
  const scanBooks = useScans(({ books }) => books);
  return { ...resource, data: getMergedCatalog(resource.data, scanBooks) };
}

/** Returns the catalogue as it is shown: punctuated, and as the user has arranged it. */
export function useCatalog(): Resource<Catalog> {
  const { edits } = useArrangement();
  const resource = useUnarrangedCatalog();
  return { ...resource, data: resource.data && getArrangedCatalog(resource.data, edits) };
}
