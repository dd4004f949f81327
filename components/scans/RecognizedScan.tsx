import type { ComponentProps, ReactElement } from 'react';

import { Page } from '@/components/common/Page';
import { ResourceView } from '@/components/common/ResourceView';
import { StateMessage } from '@/components/common/StateMessage';
import { useSaveReporter } from '@/components/common/useSaveReporter';
import { useLocalization } from '@/context/LanguageContext';
import { useScanLibrary } from '@/context/ScansContext';
import { isSavedScan } from '@/domain/scans/scan';
import { useReviewPages } from '@/hooks/useReviewPages';

import { ReviewForm } from './ReviewForm';
import { useScanFormatter } from './useScanFormatter';

interface RecognizedScanProps extends Omit<ComponentProps<typeof ReviewForm>, 'pages'> {
  /** Leaves the screen for a new scan. */
  onRestart: () => void;
}

/** The review of a scan whose pages are all recognised, or the reason that it has no text. */
export function RecognizedScan({ onRestart, ...formProps }: RecognizedScanProps): ReactElement {
  const { scan } = formProps;
  const { t } = useLocalization();
  const { importer, recognition } = useScanLibrary();
  const { formatFailure } = useScanFormatter();
  const reportSave = useSaveReporter();
  const pages = useReviewPages(scan.id);

  function restartScan(): void {
    onRestart();
    reportSave(importer.removePages(scan.id, 'all'));
  }

  if (pages.data && (isSavedScan(scan) || pages.data.some(({ blockCount }) => blockCount > 0))) {
    return <ReviewForm {...formProps} pages={pages.data} />;
  }
  return (
    <Page title={t('scans.review.title')} takesFocus={false}>
      <ResourceView resource={pages} skeleton="rows">
        {(emptyPages) => {
          const failure = emptyPages.every((page) => page.failure) && emptyPages[0]?.failure;
          const retryPages = (): void => reportSave(recognition.retryFailedPages(scan.id));
          return (
            <StateMessage
              icon="scan-outline"
              title={t(failure ? 'scans.qualities.failed' : 'scans.qualities.noText')}
              message={failure ? formatFailure(failure) : t('scans.review.noTextMessage')}
              action={{
                label: t(failure === 'recognitionFailed' ? 'common.retry' : 'scans.review.scanAgain'),
                onPress: failure === 'recognitionFailed' ? retryPages : restartScan,
              }}
              secondaryAction={{ label: t('scans.review.discard'), onPress: formProps.onDiscard }}
            />
          );
        }}
      </ResourceView>
    </Page>
  );
}
