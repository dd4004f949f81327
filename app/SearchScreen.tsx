import { useRef, useState, type ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Group } from '@/components/common/Group';
import { Note } from '@/components/common/Note';
import { Screen, ScreenBody } from '@/components/common/Screen';
import { DownloadCard } from '@/components/downloads/DownloadCard';
import { NameSearch, type NameSearchHandle } from '@/components/search/NameSearch';
import { SearchField } from '@/components/search/SearchField';
import { WordResults } from '@/components/search/WordResults';
import { useSettingsEditor } from '@/components/settings/useSettingsEditor';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { useCycles } from '@/context/CyclesContext';
import { useInstalledRevision } from '@/context/InstalledBooksContext';
import { useLocalization } from '@/context/LanguageContext';
import { locateLayer } from '@/domain/reader/locateLayer';
import type { ReaderTarget } from '@/domain/reader/position';
import type { NameSearchResult } from '@/domain/search/types';
import { useBookTitleFormatter } from '@/hooks/useBookTitleFormatter';
import { useTargetFactory } from '@/hooks/useTargetFactory';
import type { WordHit } from '@/services/wordSearch/types';

import { openReader, type ScreenProps } from './routes';

const MAX_RECENT_COUNT = 6;

/** Searches names and words across the library, or with `bookId` only the words of that book. */
export function SearchScreen({ navigation, route }: ScreenProps<'Search'>): ReactElement {
  const bookId = route.params?.bookId;
  const { t } = useLocalization();
  const { cycles } = useCycles();
  const [{ recentSearches, textLang }, changeSettings] = useSettingsEditor();
  const { createTarget, createResumeTarget } = useTargetFactory();
  const formatBookTitle = useBookTitleFormatter();
  const isBookReadable = useInstalledRevision(bookId) !== undefined;
  const [text, setText] = useState('');
  const nameSearchRef = useRef<NameSearchHandle>(null);
  const isTooLong = text.length > MAX_NAME_LENGTH;
  const query = isTooLong ? '' : text.trim();

  function openTarget(target: ReaderTarget): void {
    changeSettings({ recentSearches: [...new Set([query, ...recentSearches])].slice(0, MAX_RECENT_COUNT) });
    openReader(navigation, target);
  }

  function openNameResult({ bookId: resultBookId, section }: NameSearchResult): void {
    openTarget(
      section
        ? createTarget(resultBookId, { sectionId: section.id, segmentNumber: section.segmentNumber })
        : createResumeTarget(resultBookId),
    );
  }

  function openWordHit({ bookId: hitBookId, sectionId, paragraphIndex, source }: WordHit): void {
    const target = createTarget(hitBookId, { sectionId, paragraphIndex });
    const textLayerKey = source.language === textLang ? 'base' : 'translation';
    const layerKey = source.kind === 'commentary' ? `commentary:${source.commentatorId}` : textLayerKey;
    const commentIndex = source.kind === 'commentary' ? source.commentIndex : 0;
    openTarget({ ...target, ...locateLayer(cycles, target.slot, layerKey), commentIndex });
  }

  return (
    <Screen>
      <SearchField
        label={t(bookId ? 'search.inBook' : 'search.placeholder')}
        query={text}
        onChange={setText}
        onSubmit={() => nameSearchRef.current?.openAddress()}
      />
      <ScreenBody>
        {isTooLong && (
          <AppText role="alert" variant="label" color="accent">
            {t('common.tooLong', { limit: MAX_NAME_LENGTH })}
          </AppText>
        )}
        {bookId && (
          <Group title={formatBookTitle(bookId)}>
            {isBookReadable ? <Note>{t('search.inBookNote')}</Note> : <DownloadCard bookId={bookId} />}
          </Group>
        )}
        {!bookId && (
          <NameSearch
            ref={nameSearchRef}
            query={query}
            onSelectSuggestion={setText}
            onOpen={openNameResult}
          />
        )}
        {query !== '' && <WordResults query={query} bookId={bookId} onOpen={openWordHit} />}
      </ScreenBody>
    </Screen>
  );
}
