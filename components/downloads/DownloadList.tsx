import { useState, type ReactElement } from 'react';

import { ActionRow } from '@/components/common/ActionRow';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { useLocalization } from '@/context/LanguageContext';
import { useBookTitleFormatter } from '@/hooks/useBookTitleFormatter';
import type { BookDownload } from '@/services/downloads/types';

import { useDownloadFormatter } from './useDownloadFormatter';

/** A category can queue thousands of books, so rows are mounted a page at a time. */
const PAGE_SIZE = 25;

interface DownloadListProps {
  downloads: BookDownload[];
  onOpen: (bookId: string) => void;
  onRemove: (bookId: string) => void;
}

export function DownloadList({ downloads, onOpen, onRemove }: DownloadListProps): ReactElement {
  const { t } = useLocalization();
  const formatBookTitle = useBookTitleFormatter();
  const { formatSize } = useDownloadFormatter();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  return (
    <>
      <Card>
        {downloads.slice(0, rowCount).map(({ bookId, state, downloadedBytes }) => {
          const title = formatBookTitle(bookId);
          return (
            <ActionRow
              key={bookId}
              title={title}
              description={
                state === 'complete' ? formatSize(downloadedBytes) : t(`downloads.states.${state}`)
              }
              actions={[
                {
                  icon: 'trash-outline',
                  label: t('downloads.remove', { title }),
                  onPress: () => onRemove(bookId),
                },
              ]}
              onPress={() => onOpen(bookId)}
            />
          );
        })}
      </Card>
      {downloads.length > rowCount && (
        <Button
          label={t('search.more')}
          variant="outlined"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
