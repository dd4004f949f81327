import { useState, type ReactElement } from 'react';

import { MAX_NAME_LENGTH } from '@/constants/limits';
import { useLocalization } from '@/context/LanguageContext';

import { Button } from './Button';
import { TextField } from './TextField';
import { useDiscardGuard } from './useDiscardGuard';

interface NameFormProps {
  label: string;
  initialName: string;
  isRequired: boolean;
  /** Stores the name. The screen closes when this resolves. */
  onSave: (name: string) => Promise<void>;
}

/** One name field and its Save button. Leaving with unsaved text asks first. */
export function NameForm({ label, initialName, isRequired, onSave }: NameFormProps): ReactElement {
  const { t } = useLocalization();
  const [text, setText] = useState(initialName);
  const [error, setError] = useState<string>();
  const { isAsking, closeScreen } = useDiscardGuard(text !== initialName);

  function saveName(): void {
    const name = text.replace(/\s+/g, ' ').trim();
    if (name.length > MAX_NAME_LENGTH) return setError(t('common.tooLong', { limit: MAX_NAME_LENGTH }));
    if (name === '' && isRequired) return setError(t('common.nameRequired'));
    onSave(name).then(closeScreen, () => setError(t('common.saveFailed')));
  }

  return (
    <>
      <TextField
        autoFocus
        label={label}
        value={text}
        returnKeyType="done"
        error={error ?? (isAsking ? t('common.unsaved') : undefined)}
        onChangeText={(newText) => {
          setText(newText);
          setError(undefined);
        }}
        onSubmit={saveName}
      />
      <Button label={t('common.save')} onPress={saveName} />
      {isAsking && <Button label={t('common.discard')} variant="outlined" onPress={closeScreen} />}
    </>
  );
}
