import type { ReactElement } from 'react';

import { useItemTitle } from '@/components/arrangement/useItemTitle';
import { NameForm } from '@/components/common/NameForm';
import { Page } from '@/components/common/Page';
import { useArrangement } from '@/context/ArrangementContext';
import { useLocalization } from '@/context/LanguageContext';

import type { ScreenProps } from './routes';

export function RenameScreen({ route }: ScreenProps<'Rename'>): ReactElement {
  const { targetKind, targetId } = route.params.item;
  const { t } = useLocalization();
  const { addEdit } = useArrangement();
  const { name } = useItemTitle(route.params.item);

  async function saveName(value: string): Promise<void> {
    // A rename applies to both languages, so saving the unchanged name would replace the other one.
    if (value !== name) await addEdit({ targetKind, targetId, action: 'rename', value });
  }

  return (
    <Page title={t('arrangement.rename')} takesFocus={false}>
      <NameForm label={t('cycles.name')} initialName={name} isRequired onSave={saveName} />
    </Page>
  );
}
