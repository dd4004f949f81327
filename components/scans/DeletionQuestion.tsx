import type { ReactElement } from 'react';

import { StateMessage } from '@/components/common/StateMessage';
import { useSaveReporter } from '@/components/common/useSaveReporter';
import { useLocalization } from '@/context/LanguageContext';
import { useScanLibrary } from '@/context/ScansContext';

import { useScanFormatter } from './useScanFormatter';

export type DeletionTarget =
  | { scope: 'page'; pageId: number; number: number }
  | { scope: 'unsaved' | 'pending'; scanId: string; pageCount: number };

interface DeletionQuestionProps {
  target: DeletionTarget;
  onDeleted: () => void;
  onCancel: () => void;
}

/** Asks before pages of a scan are deleted, and deletes them. */
export function DeletionQuestion({ target, onDeleted, onCancel }: DeletionQuestionProps): ReactElement {
  const { t } = useLocalization();
  const { importer } = useScanLibrary();
  const { formatPageCount } = useScanFormatter();
  const reportSave = useSaveReporter();

  function deletePages(): void {
    const deletion =
      target.scope === 'page'
        ? importer.removePage(target.pageId)
        : importer.removePages(target.scanId, target.scope);
    reportSave(deletion.then(onDeleted));
  }

  return (
    <StateMessage
      icon="trash-outline"
      title={
        target.scope === 'page'
          ? t('scans.deletePageQuestion', { number: target.number })
          : t('scans.deletePagesQuestion', { pages: formatPageCount(target.pageCount) })
      }
      message={t('scans.deletePagesMessage')}
      action={{ label: t('scans.delete'), onPress: deletePages }}
      secondaryAction={{ label: t('common.cancel'), onPress: onCancel }}
    />
  );
}
