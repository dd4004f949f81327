import type { ReactElement } from 'react';

import { CategoryPicker } from '@/components/arrangement/CategoryPicker';
import { useItemTitle } from '@/components/arrangement/useItemTitle';
import { TableOfContents } from '@/components/book/TableOfContents';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Page } from '@/components/common/Page';
import { ResourceView } from '@/components/common/ResourceView';
import { useSaveReporter } from '@/components/common/useSaveReporter';
import { useArrangement } from '@/context/ArrangementContext';
import { useLocalization } from '@/context/LanguageContext';
import { useBookContents } from '@/hooks/useBookContents';
import { useCatalog } from '@/hooks/useCatalog';

import type { ScreenProps } from './routes';

export function MoveScreen({ navigation, route }: ScreenProps<'Move'>): ReactElement {
  const { item } = route.params;
  const { targetKind, targetId } = item;
  const { t } = useLocalization();
  const { addEdit } = useArrangement();
  const catalog = useCatalog();
  const contents = useBookContents(item.bookId);
  const { title } = useItemTitle(item);
  const reportSave = useSaveReporter();

  function moveItem(value: string | null): void {
    navigation.goBack();
    if (value !== targetId) reportSave(addEdit({ targetKind, targetId, action: 'move', value }));
  }

  return (
    <Page title={t('arrangement.moveTitle', { title })}>
      {targetKind === 'section' ? (
        <ResourceView resource={contents} skeleton="tiles">
          {(data) => (
            <>
              <Button
                label={t('arrangement.moveToStart')}
                variant="outlined"
                onPress={() => moveItem(null)}
              />
              <AppText color="mutedText">{t('arrangement.choosePredecessor')}</AppText>
              <TableOfContents
                contents={data}
                currentSectionId={targetId}
                onOpenSection={({ id }) => moveItem(id)}
              />
            </>
          )}
        </ResourceView>
      ) : (
        <ResourceView resource={catalog} skeleton="rows">
          {(data) => <CategoryPicker catalog={data} target={item} onSelect={moveItem} />}
        </ResourceView>
      )}
    </Page>
  );
}
