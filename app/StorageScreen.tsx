import { useState, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Group } from '@/components/common/Group';
import { InfoRow } from '@/components/common/InfoRow';
import { Note } from '@/components/common/Note';
import { Page } from '@/components/common/Page';
import { StateMessage } from '@/components/common/StateMessage';
import { useSaveReporter } from '@/components/common/useSaveReporter';
import { DownloadList } from '@/components/downloads/DownloadList';
import { useDownloadFormatter } from '@/components/downloads/useDownloadFormatter';
import { MAX_CACHE_BYTES } from '@/constants/limits';
import { useDownloadManager, useDownloads } from '@/context/DownloadsContext';
import { useLocalization } from '@/context/LanguageContext';
import { useBookTitleFormatter } from '@/hooks/useBookTitleFormatter';
import { useStorageSizes } from '@/hooks/useStorageSizes';

import type { ScreenProps } from './routes';

export function StorageScreen({ navigation }: ScreenProps<'Storage'>): ReactElement {
  const { t } = useLocalization();
  const manager = useDownloadManager();
  const downloads = Object.values(useDownloads((all) => all));
  const { cacheBytes, voiceBytes, vowelBytes, scanBytes } = useStorageSizes();
  const formatBookTitle = useBookTitleFormatter();
  const { formatSize } = useDownloadFormatter();
  const reportSave = useSaveReporter();
  const [bookIdsToRemove, setBookIdsToRemove] = useState<string[]>();
  const unfinishedDownloads = downloads.filter(({ revision }) => revision === null);
  const installedDownloads = downloads.filter(({ revision }) => revision !== null);
  const openBook = (bookId: string): void => navigation.push('BookDetail', { bookId });
  const askToRemove = (bookId: string): void => setBookIdsToRemove([bookId]);
  const bookBytes = downloads.reduce((sum, download) => sum + download.downloadedBytes, 0);

  function removeDownloads(bookIds: string[]): void {
    reportSave(manager.removeDownloads(bookIds));
    setBookIdsToRemove(undefined);
  }

  if (bookIdsToRemove) {
    const isStopAll = bookIdsToRemove.length > 1;
    return (
      <Page title={t('downloads.storage')}>
        <StateMessage
          icon="trash-outline"
          title={
            isStopAll
              ? t('downloads.stopQuestion', { count: bookIdsToRemove.length })
              : t('downloads.removeQuestion', { title: formatBookTitle(bookIdsToRemove[0] ?? '') })
          }
          message={t('downloads.removeMessage')}
          action={{
            label: t(isStopAll ? 'downloads.stop' : 'arrangement.remove'),
            onPress: () => removeDownloads(bookIdsToRemove),
          }}
          secondaryAction={{ label: t('common.cancel'), onPress: () => setBookIdsToRemove(undefined) }}
        />
      </Page>
    );
  }
  return (
    <Page title={t('downloads.storage')}>
      <Card>
        <InfoRow title={t('downloads.total')} description={formatSize(bookBytes + voiceBytes + vowelBytes)} />
        {voiceBytes > 0 && <InfoRow title={t('downloads.voices')} description={formatSize(voiceBytes)} />}
        {vowelBytes > 0 && <InfoRow title={t('downloads.vowels')} description={formatSize(vowelBytes)} />}
        {scanBytes > 0 && <InfoRow title={t('downloads.scans')} description={formatSize(scanBytes)} />}
        <InfoRow title={t('downloads.cache')} description={formatSize(cacheBytes)} />
      </Card>
      <Note>{t('downloads.cacheNote', { limit: formatSize(MAX_CACHE_BYTES) })}</Note>
      {downloads.length === 0 && (
        <StateMessage
          icon="cloud-download-outline"
          title={t('downloads.emptyTitle')}
          message={t('downloads.emptyMessage')}
          takesFocus={false}
          action={{ label: t('library.title'), onPress: () => navigation.popTo('Library') }}
        />
      )}
      {unfinishedDownloads.length > 0 && (
        <Group title={t('downloads.unfinished')}>
          <Note>{t('library.bookCount', { count: unfinishedDownloads.length })}</Note>
          {unfinishedDownloads.length > 1 && (
            <Button
              label={t('downloads.stopAll')}
              variant="outlined"
              onPress={() => setBookIdsToRemove(unfinishedDownloads.map(({ bookId }) => bookId))}
            />
          )}
          <DownloadList downloads={unfinishedDownloads} onOpen={openBook} onRemove={askToRemove} />
        </Group>
      )}
      {installedDownloads.length > 0 && (
        <Group title={t('downloads.books')}>
          <DownloadList downloads={installedDownloads} onOpen={openBook} onRemove={askToRemove} />
        </Group>
      )}
    </Page>
  );
}
