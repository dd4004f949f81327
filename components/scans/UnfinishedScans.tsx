import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { useLocalization } from '@/context/LanguageContext';
import { useScans } from '@/context/ScansContext';
import { hasUnsavedPages } from '@/domain/scans/scan';

import { useScanFormatter } from './useScanFormatter';

/** Leads back to each scan that has pages still to be recognised, reviewed or saved. */
export function UnfinishedScans({ onOpen }: { onOpen: (scanId: string) => void }): ReactElement | null {
  const { t } = useLocalization();
  const { formatPageCount } = useScanFormatter();
  const scans = useScans((snapshot) => snapshot.scans).filter(hasUnsavedPages);
  if (scans.length === 0) return null;
  return (
    <Card>
      {scans.map(({ id, title, pageCount, savedPageCount }) => (
        <Row
          key={id}
          icon="scan-outline"
          title={title || t('scans.unfinished')}
          description={[title && t('scans.unfinished'), formatPageCount(pageCount - savedPageCount)]
            .filter(Boolean)
            .join(' · ')}
          onPress={() => onOpen(id)}
        />
      ))}
    </Card>
  );
}
