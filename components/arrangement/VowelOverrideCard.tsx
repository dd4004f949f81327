import type { ReactElement } from 'react';

import { SegmentedCard } from '@/components/common/SegmentedCard';
import { useSettingsEditor } from '@/components/settings/useSettingsEditor';
import { useLocalization } from '@/context/LanguageContext';
import { VOWEL_OVERRIDES } from '@/domain/settings/settings';

export function VowelOverrideCard({ bookId }: { bookId: string }): ReactElement {
  const { t } = useLocalization();
  const [{ vowelOverrides }, changeSettings] = useSettingsEditor();
  return (
    <SegmentedCard
      label={t('arrangement.vowels')}
      values={VOWEL_OVERRIDES}
      selectedValue={vowelOverrides[bookId] ?? 'inherit'}
      formatValue={(override) => t(`arrangement.vowelOverrides.${override}`)}
      onSelect={(override) => changeSettings({ vowelOverrides: { ...vowelOverrides, [bookId]: override } })}
    />
  );
}
