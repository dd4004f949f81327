import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { Page } from '@/components/common/Page';
import { ResourceView } from '@/components/common/ResourceView';
import { StateMessage } from '@/components/common/StateMessage';
import { useSaveReporter } from '@/components/common/useSaveReporter';
import { RecognitionProgress } from '@/components/scans/RecognitionProgress';
import { ReviewForm } from '@/components/scans/ReviewForm';
import { useScanFormatter } from '@/components/scans/useScanFormatter';
import { useLocalization } from '@/context/LanguageContext';
import { useScan, useScanLibrary } from '@/context/ScansContext';
import { isSavedScan, type Scan } from '@/domain/scans/scan';
import { useReviewPages } from '@/hooks/useReviewPages';

import { type ScreenProps } from './routes';

type Navigation = ScreenProps<'ScanReview'>['navigation'];

/** Shows the progress of recognition, and then the review. */
export function ScanReviewScreen({ navigation, route }: ScreenProps<'ScanReview'>): ReactElement | null {
  const { scanId } = route.params;
  const { t } = useLocalization();
  const scan = useScan(scanId);
  const isFocused = useIsFocused();
  const { importer } = useScanLibrary();
  const { formatPageCount } = useScanFormatter();
  const reportSave = useSaveReporter();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  // A scan ends with its last page.
  useEffect(() => {
    if (!scan && isFocused) navigation.popToTop();
  }, [scan, isFocused, navigation]);

  if (!scan) return null;
  if (isConfirmingDiscard) {
    const discardPages = (): void =>
      reportSave(importer.removePages(scanId, 'unsaved').then(() => setIsConfirmingDiscard(false)));
    return (
      <Page title={t('scans.review.title')}>
        <StateMessage
          icon="trash-outline"
          title={t('scans.review.discardQuestion', {
            pages: formatPageCount(scan.pageCount - scan.savedPageCount),
          })}
          message={t('scans.review.discardMessage')}
          action={{ label: t('scans.delete'), onPress: discardPages }}
          secondaryAction={{ label: t('common.cancel'), onPress: () => setIsConfirmingDiscard(false) }}
        />
      </Page>
    );
  }
  if (scan.pendingPageCount > 0) {
    return (
      <Page title={t('scans.progress.title')}>
        <RecognitionProgress scan={scan} onDiscard={() => setIsConfirmingDiscard(true)} />
      </Page>
    );
  }
  return <Review scan={scan} navigation={navigation} onDiscard={() => setIsConfirmingDiscard(true)} />;
}

function Review({
  scan,
  navigation,
  onDiscard,
}: {
  scan: Scan;
  navigation: Navigation;
  onDiscard: () => void;
}): ReactElement {
  const { t } = useLocalization();
  const { importer } = useScanLibrary();
  const { formatFailure } = useScanFormatter();
  const reportSave = useSaveReporter();
  const pages = useReviewPages(scan.id);
  const scanId = scan.id;

  if (pages.data && (isSavedScan(scan) || pages.data.some(({ blockCount }) => blockCount > 0))) {
    return (
      <ReviewForm
        scan={scan}
        pages={pages.data}
        onEditBlock={(pageId, blockId) => navigation.navigate('ScanBlock', { pageId, blockId })}
        onRetakePage={(retakePageId) => navigation.navigate('Capture', { scanId, retakePageId })}
        onAddPages={() => navigation.navigate('AddScan', { scanId })}
        onDiscard={onDiscard}
        onSaved={() => navigation.popTo('BookDetail', { bookId: scanId })}
      />
    );
  }

  function startAgain(): void {
    navigation.replace('AddScan');
    reportSave(importer.removePages(scanId, 'all'));
  }

  return (
    <Page title={t('scans.review.title')} takesFocus={false}>
      <ResourceView resource={pages} skeleton="rows">
        {(emptyPages) => {
          const failure = emptyPages.every((page) => page.failure) && emptyPages[0]?.failure;
          return (
            <StateMessage
              icon="scan-outline"
              title={t(failure ? 'scans.verdicts.failed' : 'scans.verdicts.noText')}
              message={failure ? formatFailure(failure) : t('scans.review.noTextMessage')}
              action={{ label: t('scans.review.tryAgain'), onPress: startAgain }}
              secondaryAction={{
                label: t('scans.review.discard'),
                onPress: () => reportSave(importer.removePages(scanId, 'all')),
              }}
            />
          );
        }}
      </ResourceView>
    </Page>
  );
}
