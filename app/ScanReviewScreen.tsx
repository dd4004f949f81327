import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { Page } from '@/components/common/Page';
import { StateMessage } from '@/components/common/StateMessage';
import { useSaveReporter } from '@/components/common/useSaveReporter';
import { RecognitionProgress } from '@/components/scans/RecognitionProgress';
import { RecognizedScan } from '@/components/scans/RecognizedScan';
import { useScanFormatter } from '@/components/scans/useScanFormatter';
import { useLocalization } from '@/context/LanguageContext';
import { useScan, useScanLibrary } from '@/context/ScansContext';

import { closeReader, type ScreenProps } from './routes';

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

  const [selectedIndex, setSelectedIndex] = useState<number>();

  // An edit moves paragraphs, and an open Reader would then save a position that no longer exists.
  useEffect(() => closeReader(navigation, scanId), [navigation, scanId]);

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
      onDiscard={() => setIsConfirmingDiscard(true)}
      onSaved={() => navigation.popTo('BookDetail', { bookId: scanId })}
      onRestart={() => navigation.replace('AddScan')}
    />
  );
}
