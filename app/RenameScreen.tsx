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
  return (
    <Page title={t('arrangement.rename')} takesFocus={false}>
      <NameForm
        label={t('cycles.name')}
        initialName={name}
        isRequired
        onSave={(value) => addEdit({ targetKind, targetId, action: 'rename', value })}
      />
    </Page>
  );
}
