import { useState, type ReactElement } from 'react';

import { useItemTitle } from '@/components/arrangement/useItemTitle';
import { VowelOverrideCard } from '@/components/arrangement/VowelOverrideCard';
import { Card } from '@/components/common/Card';
import { Page } from '@/components/common/Page';
import { Row } from '@/components/common/Row';
import { StateMessage } from '@/components/common/StateMessage';
import { useSaveReporter } from '@/components/common/useSaveReporter';
import { useArrangement } from '@/context/ArrangementContext';
import { useDownloadManager } from '@/context/DownloadsContext';
import { useLocalization } from '@/context/LanguageContext';
import { listBookIdsInCategory } from '@/domain/library/catalog';
import { useCatalog } from '@/hooks/useCatalog';

import { closeItemScreens, type ScreenProps } from './routes';

/** The menu of a category, a book or a section. */
export function ItemMenuScreen({ navigation, route }: ScreenProps<'ItemMenu'>): ReactElement {
  const { item } = route.params;
  const { targetKind, targetId } = item;
  const { t } = useLocalization();
  const { addEdit } = useArrangement();
  const manager = useDownloadManager();
  const catalog = useCatalog().data;
  const { title } = useItemTitle(item);
  const reportSave = useSaveReporter();
  const [question, setQuestion] = useState<'remove' | 'download'>();
  const bookIds = targetKind === 'category' && catalog ? listBookIdsInCategory(catalog, targetId) : [];
  const cancelAction = { label: t('common.cancel'), onPress: () => setQuestion(undefined) };

  function removeItem(): void {
    closeItemScreens(navigation, item);
    reportSave(addEdit({ targetKind, targetId, action: 'remove', value: null }));
  }

  function downloadBooks(): void {
    navigation.replace('Storage');
    reportSave(manager.queueBooks(bookIds));
  }

  return (
    <Page title={title}>
      {question === 'remove' && (
        <StateMessage
          icon="eye-off-outline"
          title={t('arrangement.removeQuestion', { title })}
          message={t('arrangement.removeMessage')}
          action={{ label: t('arrangement.remove'), onPress: removeItem }}
          secondaryAction={cancelAction}
        />
      )}
      {question === 'download' && (
        <StateMessage
          icon="cloud-download-outline"
          title={t('downloads.categoryQuestion', {
            books: t('library.bookCount', { count: bookIds.length }),
          })}
          message={t('downloads.categoryMessage')}
          action={{ label: t('downloads.download'), onPress: downloadBooks }}
          secondaryAction={cancelAction}
        />
      )}
      {!question && (
        <>
          <Card>
            <Row
              icon="pencil-outline"
              title={t('arrangement.rename')}
              onPress={() => navigation.replace('Rename', { item })}
            />
            <Row
              icon="swap-vertical-outline"
              title={t('arrangement.move')}
              onPress={() => navigation.replace('Move', { item })}
            />
            <Row
              icon="eye-off-outline"
              title={t('arrangement.remove')}
              onPress={() => setQuestion('remove')}
            />
          </Card>
          {bookIds.length > 0 && (
            <Card>
              <Row
                icon="cloud-download-outline"
                title={t('downloads.downloadAll')}
                description={t('library.bookCount', { count: bookIds.length })}
                onPress={() => setQuestion('download')}
              />
            </Card>
          )}
          {targetKind === 'book' && (
            <>
              <Card>
                <Row
                  icon="search-outline"
                  title={t('search.inBook')}
                  onPress={() => navigation.replace('Search', { bookId: targetId })}
                />
                <Row
                  icon="list-outline"
                  title={t('arrangement.sections')}
                  onPress={() => navigation.replace('ArrangeSections', { bookId: targetId })}
                />
                <Row
                  icon="share-outline"
                  title={t('brailleExport.title')}
                  description={t('brailleExport.description')}
                  onPress={() => navigation.replace('Export', { bookId: targetId })}
                />
              </Card>
              <VowelOverrideCard bookId={targetId} />
            </>
          )}
        </>
      )}
    </Page>
  );
}
