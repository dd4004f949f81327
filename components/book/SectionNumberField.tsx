import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { TextField } from '@/components/common/TextField';
import { useLocalization } from '@/context/LanguageContext';
import { useTheme } from '@/context/ThemeContext';
import { findSectionByNumber } from '@/domain/library/contents';
import type { SectionSummary } from '@/domain/library/types';

interface SectionNumberFieldProps {
  sections: SectionSummary[];
  unitName: string | null;
  onOpenSection: (section: SectionSummary) => void;
}

export function SectionNumberField({
  sections,
  unitName,
  onOpenSection,
}: SectionNumberFieldProps): ReactElement {
  const { t, localizeValue } = useLocalization();
  const { isLargeText } = useTheme();
  const [query, setQuery] = useState('');
  const [error, setError] = useState<string>();
  const [first = '', last = ''] = [sections[0], sections.at(-1)].map((section) =>
    localizeValue(section?.labelEn, section?.labelHe),
  );
  const hasOnlyDigits = /^\d+$/.test(`${first}${last}`);

  function openSection(): void {
    const section = findSectionByNumber(sections, query);
    if (section) {
      onOpenSection(section);
    } else {
      setError(
        t(query.trim() ? 'book.numberNotFound' : 'book.numberMissing', { query: query.trim(), first, last }),
      );
    }
  }

  return (
    <TextField
      label={t('book.goTo', { unit: unitName?.toLowerCase() ?? t('book.defaultUnit') })}
      value={query}
      placeholder={isLargeText ? undefined : `${first} – ${last}`}
      inputMode={hasOnlyDigits ? 'numeric' : 'text'}
      autoCapitalize="none"
      returnKeyType="go"
      error={error}
      onChangeText={(text) => {
        setQuery(text);
        setError(undefined);
      }}
      onSubmit={openSection}
      accessory={
        <IconButton icon="arrow-forward" variant="filled" label={t('book.go')} onPress={openSection} />
      }
    />
  );
}
