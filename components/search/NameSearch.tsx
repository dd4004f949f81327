import { useImperativeHandle, type ReactElement, type Ref } from 'react';

import { Group } from '@/components/common/Group';
import { ResourceView } from '@/components/common/ResourceView';
import { useLocalization } from '@/context/LanguageContext';
import type { NameSearchResult } from '@/domain/search/types';
import { useNameSearch } from '@/hooks/useNameSearch';

import { NameResults } from './NameResults';
import { SearchNote } from './SearchNote';
import { SearchSuggestions } from './SearchSuggestions';

export interface NameSearchHandle {
  /** Opens the result under "Go to", if there is one. */
  openAddress: () => void;
}

interface NameSearchProps {
  ref: Ref<NameSearchHandle>;
  query: string;
  onSelectSuggestion: (query: string) => void;
  onOpen: (result: NameSearchResult) => void;
}

/** The books and sections that `query` names. The index is built from the first render, before anything is typed. */
export function NameSearch({ ref, query, onSelectSuggestion, onOpen }: NameSearchProps): ReactElement {
  const { t } = useLocalization();
  const names = useNameSearch(query);
  useImperativeHandle(ref, () => ({
    openAddress() {
      const bestResult = names.data?.[0];
      if (bestResult?.section) onOpen(bestResult);
    },
  }));
  if (query === '') return <SearchSuggestions onSelect={onSelectSuggestion} />;
  return (
    <ResourceView resource={names} skeleton="rows">
      {(results) =>
        results.length > 0 ? (
          <NameResults results={results} onOpen={onOpen} />
        ) : (
          <Group title={t('library.books')}>
            <SearchNote icon="search-outline">{t('search.noNames')}</SearchNote>
          </Group>
        )
      }
    </ResourceView>
  );
}
