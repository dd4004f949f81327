import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { InfoRow } from '@/components/common/InfoRow';
import { Row } from '@/components/common/Row';
import { Skeleton } from '@/components/common/Skeleton';
import { useSaveReporter } from '@/components/common/useSaveReporter';
import { useLocalization } from '@/context/LanguageContext';
import { useScanLibrary } from '@/context/ScansContext';
import { needsRetake } from '@/domain/scans/qualityStatus';
import { useScanPage } from '@/hooks/useScanPages';
import type { PageSummary } from '@/services/storage/scanPages';

import { BlockRow } from './BlockRow';
import { useScanFormatter } from './useScanFormatter';

interface ReviewPageProps {
  scanId: string;
  summary: PageSummary;
  number: number;
  onEditBlock: (blockId: number) => void;
  onRetake: () => void;
  onDelete: () => void;
}

/** The headings and paragraphs of one page, or the reason that it has none. */
export function ReviewPage({
  scanId,
  summary,
  number,
  onEditBlock,
  onRetake,
  onDelete,
}: ReviewPageProps): ReactElement {
  const { t } = useLocalization();
  const { editor, recognition } = useScanLibrary();
  const { formatFailure, formatQuality } = useScanFormatter();
  const reportSave = useSaveReporter();
  const page = useScanPage(summary.id);
  const isPhoto = summary.pdfPageIndex === null;
  // Only a camera cuts a page off; a PDF's text may simply run to its edge.
  const hasWarning = isPhoto ? needsRetake(summary) : summary.blockCount === 0;

  if (!page) return <Skeleton shape="rows" />;
  return (
    <Card>
      {hasWarning && (
        <InfoRow
          title={formatQuality(summary)}
          description={summary.failure ? formatFailure(summary.failure) : t('scans.page', { number })}
        />
      )}
      {page.blocks.map((block) => (
        <BlockRow
          key={block.id}
          block={block}
          onPress={() => onEditBlock(block.id)}
          onChangeKind={(kind) =>
            reportSave(editor.editBlock(scanId, page.id, block.id, { kind, text: block.text }))
          }
        />
      ))}
      {summary.failure === 'recognitionFailed' && (
        <Row
          icon="refresh"
          title={t('scans.review.readAgain')}
          accessory={false}
          onPress={() => reportSave(recognition.retryFailedPages(scanId))}
        />
      )}
      {isPhoto && summary.state !== 'saved' && (
        <Row
          icon="camera-reverse-outline"
          title={t('scans.capture.retakePage', { number })}
          onPress={onRetake}
        />
      )}
      <Row
        icon="trash-outline"
        title={t('scans.capture.deletePage', { number })}
        accessory={false}
        onPress={onDelete}
      />
    </Card>
  );
}
