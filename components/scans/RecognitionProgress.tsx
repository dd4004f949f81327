import { useSyncExternalStore, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { CardBlock } from '@/components/common/CardBlock';
import { Note } from '@/components/common/Note';
import { ProgressBar } from '@/components/common/ProgressBar';
import { StateMessage } from '@/components/common/StateMessage';
import { useSaveReporter } from '@/components/common/useSaveReporter';
import { useLocalization } from '@/context/LanguageContext';
import { useScanLibrary } from '@/context/ScansContext';
import { isSavedScan, type Scan } from '@/domain/scans/scan';

interface RecognitionProgressProps {
  scan: Scan;
  onDiscard: () => void;
  onDiscardPending: () => void;
}

export function RecognitionProgress({
  scan,
  onDiscard,
  onDiscardPending,
}: RecognitionProgressProps): ReactElement {
  const { t } = useLocalization();
  const { recognition } = useScanLibrary();
  const reportSave = useSaveReporter();
  const queueState = useSyncExternalStore(recognition.state.subscribe, recognition.state.getValue);
  const total = scan.pageCount - scan.savedPageCount;
  const finishedCount = total - scan.pendingPageCount;
  const setPaused = (isPaused: boolean): void => reportSave(recognition.setPaused(scan.id, isPaused));
  const discardAction = {
    label: t(isSavedScan(scan) ? 'scans.review.discardNew' : 'scans.review.discard'),
    onPress: onDiscard,
  };

  if (queueState === 'stalled' && !scan.isPaused) {
    return (
      <StateMessage
        icon="alert-circle-outline"
        title={t('scans.progress.stalledTitle')}
        message={t('scans.progress.stalledMessage')}
        action={{ label: t('common.retry'), onPress: () => setPaused(false) }}
        secondaryAction={discardAction}
      />
    );
  }
  return (
    <>
      <Card>
        <CardBlock>
          <ProgressBar
            title={t(scan.isPaused ? 'scans.progress.stoppedAt' : 'scans.pageOf', {
              number: finishedCount + 1,
              total,
            })}
            detail={`${Math.floor((100 * finishedCount) / total)}%`}
            fraction={finishedCount / total}
          />
          {!scan.isPaused && <Note>{t('scans.progress.note')}</Note>}
        </CardBlock>
      </Card>
      <Button
        label={t(scan.isPaused ? 'scans.progress.resume' : 'common.cancel')}
        variant={scan.isPaused ? 'filled' : 'outlined'}
        onPress={() => setPaused(!scan.isPaused)}
      />
      {scan.isPaused && finishedCount > 0 && (
        <Button label={t('scans.progress.keepRead')} variant="outlined" onPress={onDiscardPending} />
      )}
      {scan.isPaused && <Button {...discardAction} variant="outlined" />}
    </>
  );
}
