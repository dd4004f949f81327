import type { ReactElement } from 'react';

import { Page } from '@/components/common/Page';
import { BlockForm } from '@/components/scans/BlockForm';
import { PageImage } from '@/components/scans/PageImage';
import { useLocalization } from '@/context/LanguageContext';
import { useScanPage } from '@/hooks/useScanPages';

import type { ScreenProps } from './routes';

export function ScanBlockScreen({ route }: ScreenProps<'ScanBlock'>): ReactElement {
  const { pageId, blockId } = route.params;
  const { t } = useLocalization();
  const page = useScanPage(pageId);
  return (
    <Page title={t('scans.block.title')}>
      {page && <BlockForm page={page} blockId={blockId} />}
      {page && <PageImage page={page} />}
    </Page>
  );
}
