import { useState, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Page } from '@/components/common/Page';
import { TextField } from '@/components/common/TextField';
import { useLocalization } from '@/context/LanguageContext';
import { findParagraphIndex } from '@/domain/reader/position';

import { openReader, type ScreenProps } from './routes';

export function GoToParagraphScreen({ navigation, route }: ScreenProps<'GoToParagraph'>): ReactElement {
  const { position } = route.params;
  const { t, localizeValue } = useLocalization();
  const [query, setQuery] = useState('');
  const [error, setError] = useState<string>();

  function openParagraph(): void {
    const paragraphIndex = findParagraphIndex(query, position.paragraphCount);
    if (paragraphIndex === undefined) {
      setError(t('book.numberMissing', { first: 1, last: position.paragraphCount }));
    } else {
      openReader(navigation, { ...position, paragraphIndex, layerIndex: 0, commentIndex: 0 });
    }
  }

  return (
    <Page title={t('reader.actions.goToParagraph')} takesFocus={false}>
      <TextField
        autoFocus
        label={t('reader.paragraphNumber', { total: position.paragraphCount })}
        value={query}
        inputMode={localizeValue('numeric', 'text')}
        returnKeyType="go"
        error={error}
        onChangeText={(text) => {
          setQuery(text);
          setError(undefined);
        }}
        onSubmit={openParagraph}
      />
      <Button label={t('book.go')} onPress={openParagraph} />
    </Page>
  );
}
