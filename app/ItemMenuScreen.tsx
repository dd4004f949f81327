import { useState, type ReactElement } from 'react';

import { useItemTitle } from '@/components/arrangement/useItemTitle';
import { VowelOverrideCard } from '@/components/arrangement/VowelOverrideCard';
import { Card } from '@/components/common/Card';
import { Page } from '@/components/common/Page';
import { Row } from '@/components/common/Row';
import { StateMessage } from '@/components/common/StateMessage';
import { useSaveReporter } from '@/components/common/useSaveReporter';
import { ScanCard } from '@/components/scans/ScanCard';
import { useArrangement } from '@/context/ArrangementContext';
import { useDownloadManager } from '@/context/DownloadsContext';
import { useLocalization } from '@/context/LanguageContext';
import { useScan, useScanLibrary } from '@/context/ScansContext';
import { listBookIdsInCategory } from '@/domain/library/catalog';
import { isScanId } from '@/domain/scans/scan';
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
  const [question, setQuestion] = useState<'remove' | 'download' | 'delete'>();
  const scan = useScan(targetId);
  const { importer } = useScanLibrary();
  const bookIds =
    targetKind === 'category' && catalog
      ? listBookIdsInCategory(catalog, targetId).filter((id) => !isScanId(id))
      : [];
  const cancelAction = { label: t('common.cancel'), onPress: () => setQuestion(undefined) };

  function removeItem(): void {
    closeItemScreens(navigation, item);
    reportSave(addEdit({ targetKind, targetId, action: 'remove', value: null }));
  }

  function deleteScan(): void {
    navigation.popToTop();
    reportSave(importer.removePages(targetId, 'all'));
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
      {question === 'delete' && (
        <StateMessage
          icon="trash-outline"
          title={t('scans.deleteQuestion', { title })}
          message={t('scans.deleteMessage')}
          action={{ label: t('scans.delete'), onPress: deleteScan }}
          secondaryAction={cancelAction}
        />
      )}
      {!question && (
        <>
          <Card>
            <Row
              icon="create-outline"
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
          {scan && (
            <ScanCard
              scan={scan}
              onOpen={(screenName) => navigation.replace(screenName, { scanId: scan.id })}
            />
          )}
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
              {scan && (
                <Card>
                  <Row
                    icon="trash-outline"
                    title={t('scans.delete')}
                    description={t('scans.deleteDescription')}
                    onPress={() => setQuestion('delete')}
                  />
                </Card>
              )}
            </>
          )}
        </>
      )}
    </Page>
  );
}
