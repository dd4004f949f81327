import type { ReactElement } from 'react';

import { StateMessage } from '@/components/common/StateMessage';
import { useSaveReporter } from '@/components/common/useSaveReporter';
import { DownloadCard } from '@/components/downloads/DownloadCard';
import { useDownloadManager, useDownloads } from '@/context/DownloadsContext';
import { useLocalization } from '@/context/LanguageContext';

/** Stands in for a book's contents or section that the phone does not have while it is offline. */
export function OfflineBookState({ bookId, onRetry }: { bookId: string; onRetry: () => void }): ReactElement {
  const { t } = useLocalization();
  const manager = useDownloadManager();
  const hasDownload = useDownloads((downloads) => bookId in downloads);
  const reportSave = useSaveReporter();
  const downloadAction = {
    label: t('downloads.downloadLater'),
    onPress: () => reportSave(manager.queueBooks([bookId])),
  };
  return (
    <>
      {hasDownload && <DownloadCard bookId={bookId} />}
      <StateMessage
        icon="cloud-offline-outline"
        title={t('errors.offline.title')}
        message={t('errors.offline.message')}
        action={{ label: t('common.retry'), onPress: onRetry }}
        secondaryAction={hasDownload ? undefined : downloadAction}
      />
    </>
  );
}
