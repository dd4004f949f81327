import type { ReactElement } from 'react';

import { Page } from '@/components/common/Page';
import { ResourceView } from '@/components/common/ResourceView';
import { ExportForm } from '@/components/export/ExportForm';
import { useCycles } from '@/context/CyclesContext';
import { useLocalization } from '@/context/LanguageContext';
import { getInitialSlot } from '@/domain/cycles/defaultCycles';
import { findBookPosition } from '@/domain/reader/position';
import { useBookContents } from '@/hooks/useBookContents';
import { usePositions } from '@/hooks/usePositions';

import type { ScreenProps } from './routes';

export function ExportScreen({ route }: ScreenProps<'Export'>): ReactElement {
  const { bookId, sectionId, slot } = route.params;
  const { t } = useLocalization();
  const { cycles } = useCycles();
  const contents = useBookContents(bookId);
  const position = findBookPosition(usePositions(), bookId);
  return (
    <Page title={t('brailleExport.title')}>
      <ResourceView resource={contents} skeleton="rows">
        {(data) => (
          <ExportForm
            contents={data}
            page={data.sections.find(({ id }) => id === (sectionId ?? position?.sectionId))}
            isPageSelected={!!sectionId}
            cycle={cycles[slot ?? position?.slot ?? getInitialSlot(data.book.categoryId, cycles)]}
          />
        )}
      </ResourceView>
    </Page>
  );
}
