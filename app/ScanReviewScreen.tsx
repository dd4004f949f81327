import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { Page } from '@/components/common/Page';
import { DeletionQuestion, type DeletionTarget } from '@/components/scans/DeletionQuestion';
import { RecognitionProgress } from '@/components/scans/RecognitionProgress';
import { RecognizedScan } from '@/components/scans/RecognizedScan';
import { useLocalization } from '@/context/LanguageContext';
import { useScan } from '@/context/ScansContext';

import { closeReader, type ScreenProps } from './routes';

/** Shows the progress of recognition, and then the review. */
export function ScanReviewScreen({ navigation, route }: ScreenProps<'ScanReview'>): ReactElement | null {
  const { scanId } = route.params;
  const { t } = useLocalization();
  const scan = useScan(scanId);
  const isFocused = useIsFocused();
  const [deletionTarget, setDeletionTarget] = useState<DeletionTarget>();
  const [selectedIndex, setSelectedIndex] = useState<number>();

  // An edit moves paragraphs, and an open Reader would then save a position that no longer exists.
  useEffect(() => closeReader(navigation, scanId), [navigation, scanId]);

  // A scan ends with its last page.
  useEffect(() => {
    if (!scan && isFocused) navigation.popToTop();
  }, [scan, isFocused, navigation]);

  if (!scan) return null;
  if (deletionTarget) {
    const closeQuestion = (): void => setDeletionTarget(undefined);
    return (
      <Page title={t('scans.review.title')}>
        <DeletionQuestion target={deletionTarget} onDeleted={closeQuestion} onCancel={closeQuestion} />
      </Page>
    );
  }
  const confirmDiscard = (): void =>
    setDeletionTarget({ scope: 'unsaved', scanId, pageCount: scan.pageCount - scan.savedPageCount });
  if (scan.pendingPageCount > 0) {
    return (
      <Page takesFocusOnMount title={t('scans.progress.title')}>
        <RecognitionProgress
          scan={scan}
          onDiscard={confirmDiscard}
          onDiscardPending={() =>
            setDeletionTarget({ scope: 'pending', scanId, pageCount: scan.pendingPageCount })
          }
        />
      </Page>
    );
  }
  return (
    <RecognizedScan
      scan={scan}
      selectedIndex={selectedIndex}
      onSelectPage={setSelectedIndex}
      onEditBlock={(pageId, blockId) => navigation.navigate('ScanBlock', { pageId, blockId })}
      onRetakePage={(retakePageId) => navigation.navigate('Capture', { scanId, retakePageId })}
      onAddPages={() => {
        setSelectedIndex(undefined);
        navigation.navigate('AddScan', { scanId });
      }}
      onDeletePage={(pageId, number) => setDeletionTarget({ scope: 'page', pageId, number })}
      onDiscard={confirmDiscard}
      onSaved={() => navigation.popTo('BookDetail', { bookId: scanId })}
      onRestart={() => navigation.replace('AddScan')}
    />
  );
}
