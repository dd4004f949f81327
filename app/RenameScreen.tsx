import type { ReactElement } from 'react';

import { useItemTitle } from '@/components/arrangement/useItemTitle';
import { NameForm } from '@/components/common/NameForm';
import { Page } from '@/components/common/Page';
import { useArrangement } from '@/context/ArrangementContext';
import { useLocalization } from '@/context/LanguageContext';
import { useScanLibrary } from '@/context/ScansContext';
import { findName } from '@/domain/library/arrangement';
import { isScanId } from '@/domain/scans/scan';

import type { ScreenProps } from './routes';

export function RenameScreen({ route }: ScreenProps<'Rename'>): ReactElement {
  const { targetKind, targetId } = route.params.item;
  const { t } = useLocalization();
  const { edits, addEdit } = useArrangement();
  const { editor } = useScanLibrary();
  const { name } = useItemTitle(route.params.item);

  async function saveName(value: string): Promise<void> {
    if (targetKind === 'book' && isScanId(targetId)) {
      await editor.setTitle(targetId, value);
      // An existing rename edit, as from a backup, would hide the new title unless another follows it.
      if (findName(edits, targetKind, targetId) === undefined) return;
    }
    // A rename applies to both languages, so saving the unchanged name would replace the other one.
    if (value !== name) await addEdit({ targetKind, targetId, action: 'rename', value });
  }

  return (
    <Page title={t('arrangement.rename')} takesFocus={false}>
      <NameForm label={t('cycles.name')} initialName={name} isRequired onSave={saveName} />
    </Page>
  );
}
