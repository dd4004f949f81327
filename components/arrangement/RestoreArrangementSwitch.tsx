import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useArrangement } from '@/context/ArrangementContext';
import { useLocalization } from '@/context/LanguageContext';

/**
 * On while the library has no edits. A toggle changes nothing by itself: `onToggle` opens the screen that asks
 * before restoring, or that explains how to make an edit.
 */
export function RestoreArrangementSwitch({ onToggle }: { onToggle: () => void }): ReactElement {
  const { t } = useLocalization();
  const editCount = useArrangement().edits.length;
  return (
    <Card>
      <SwitchRow
        title={t('arrangement.restore')}
        description={
          editCount === 0 ? t('arrangement.restoreOn') : t('arrangement.restoreOff', { count: editCount })
        }
        isOn={editCount === 0}
        onChange={onToggle}
      />
    </Card>
  );
}
