import { useEffect, useMemo, useState } from 'react';

import { useArrangement } from '@/context/ArrangementContext';
import { listRemovedIds, type LibraryEdit } from '@/domain/library/arrangement';
import { getSectionBookId } from '@/domain/library/contents';
import type { Catalog } from '@/domain/library/types';
import { buildNameIndex, type NameIndex } from '@/domain/search/nameIndex';
import { searchNames } from '@/domain/search/searchNames';
import type { ExtraName, NameSearchResult } from '@/domain/search/types';

import { useAliases } from './useAliases';
import type { Resource } from './useCachedDocument';
import { useCatalog, useUnarrangedCatalog } from './useCatalog';
import { useScanHeadings } from './useScanHeadings';

const MAX_RESULT_COUNT = 20;
/** The index is built in slices of this length, so that typing stays responsive. */
const BUILD_SLICE_MS = 20;

/** Lists the user's names for sections, and the provider's titles of renamed books, which still find them. */
function listExtraNames(edits: readonly LibraryEdit[], providerCatalog: Catalog | undefined): ExtraName[] {
  return edits.flatMap(({ action, targetKind, targetId, value }): ExtraName[] => {
    if (action !== 'rename' || !value) return [];
    if (targetKind === 'section')
      return [{ bookId: getSectionBookId(targetId), sectionId: targetId, name: value }];
    const book = targetKind === 'book' ? providerCatalog?.books.find(({ id }) => id === targetId) : undefined;
    return book ? [value, book.titleEn, book.titleHe].map((name) => ({ bookId: book.id, name })) : [];
  });
}

/** Searches the names of books and sections, on the device. */
export function useNameSearch(query: string): Resource<NameSearchResult[]> {
  const { edits } = useArrangement();
  const { data: catalog, error, retry } = useCatalog();
  const providerCatalog = useUnarrangedCatalog().data;
  const aliases = useAliases();
  const scanHeadings = useScanHeadings();
  const [index, setIndex] = useState<NameIndex>();

  useEffect(() => {
    if (!catalog) return;
    const extraNames = [...listExtraNames(edits, providerCatalog), ...scanHeadings];
    const builder = buildNameIndex({ catalog, aliases, extraNames });
    function buildSlice(): void {
      const deadline = Date.now() + BUILD_SLICE_MS;
      let step = builder.next();
      while (!step.done && Date.now() < deadline) step = builder.next();
      if (step.done) setIndex(step.value);
      else timer = setTimeout(buildSlice, 0);
    }
    let timer = setTimeout(buildSlice, 0);
    return () => clearTimeout(timer);
  }, [catalog, providerCatalog, aliases, edits, scanHeadings]);

  const data = useMemo(() => {
    const removedIds = listRemovedIds(edits, 'section');
    return (
      index &&
      searchNames(index, query, MAX_RESULT_COUNT).filter(
        ({ section }) => !section || !removedIds.has(section.id),
      )
    );
  }, [index, query, edits]);
  return { data, error: catalog ? null : error, retry };
}
