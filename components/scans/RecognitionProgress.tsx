import { useSyncExternalStore, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { CardBlock } from '@/components/common/CardBlock';
import { FocusedMessage } from '@/components/common/FocusedMessage';
import { Note } from '@/components/common/Note';
import { ProgressBar } from '@/components/common/ProgressBar';
import { useSaveReporter } from '@/components/common/useSaveReporter';
import { useLocalization } from '@/context/LanguageContext';
import { useScanLibrary } from '@/context/ScansContext';
import { isSavedScan, type Scan } from '@/domain/scans/scan';

export function RecognitionProgress({
  scan,
  onDiscard,
}: {
  scan: Scan;
  onDiscard: () => void;
}): ReactElement {
  const { t } = useLocalization();
  const { importer, recognition } = useScanLibrary();
  const reportSave = useSaveReporter();
  const isStalled =
    useSyncExternalStore(recognition.state.subscribe, recognition.state.getValue) === 'stalled';
  const total = scan.pageCount - scan.savedPageCount;
  const finishedCount = total - scan.pendingPageCount;
  const pageLabel = t('scans.pageOf', { number: finishedCount + 1, total });

  return (
    <>
      <Card>
        <CardBlock>
          <ProgressBar
            title={pageLabel}
            detail={t(scan.isPaused || isStalled ? 'scans.progress.paused' : 'scans.progress.running')}
            fraction={finishedCount / total}
          />
          {!scan.isPaused && !isStalled && <Note>{t('scans.progress.note')}</Note>}
        </CardBlock>
      </Card>
      {isStalled && (
        <>
          <FocusedMessage role="alert" variant="strong" color="accent">
            {t('scans.progress.stalled')}
          </FocusedMessage>
          <Button label={t('common.retry')} onPress={() => recognition.retryRecognition()} />
        </>
      )}
      <Button
        label={t(scan.isPaused ? 'scans.progress.resume' : 'common.cancel')}
        variant={scan.isPaused ? 'filled' : 'outlined'}
        onPress={() => reportSave(importer.setPaused(scan.id, !scan.isPaused))}
      />
      {scan.isPaused && finishedCount > 0 && (
        <Button
          label={t('scans.progress.keepRead')}
          variant="outlined"
          onPress={() => reportSave(importer.removePages(scan.id, 'pending'))}
        />
      )}
      {(scan.isPaused || isStalled) && (
        <Button
          label={t(isSavedScan(scan) ? 'scans.review.discardNew' : 'scans.review.discard')}
          variant="outlined"
          onPress={onDiscard}
        />
      )}
    </>
  );
}
