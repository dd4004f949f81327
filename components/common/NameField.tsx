import { useState, type ReactElement, type ReactNode } from 'react';

import { MAX_NAME_LENGTH } from '@/constants/limits';
import { useLocalization } from '@/context/LanguageContext';

import { TextField } from './TextField';

interface NameFieldProps {
  label: string;
  placeholder?: string;
  name: string;
  onChange: (name: string) => void;
  onSubmit?: () => void;
  autoFocus?: boolean;
  accessory?: ReactNode;
}

/** A field whose every change is stored. Text over the limit stays in the field, with an error, and is not. */
export function NameField({ name, onChange, ...props }: NameFieldProps): ReactElement {
  const { t } = useLocalization();
  const [overlongText, setOverlongText] = useState<string>();

  function handleChange(text: string): void {
    const isOverlong = text.length > MAX_NAME_LENGTH;
    setOverlongText(isOverlong ? text : undefined);
    if (!isOverlong) onChange(text);
  }

  return (
    <TextField
      {...props}
      value={overlongText ?? name}
      error={overlongText && t('common.tooLong', { limit: MAX_NAME_LENGTH })}
      returnKeyType="done"
      onChangeText={handleChange}
    />
  );
}
