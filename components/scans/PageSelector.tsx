import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { TextField } from '@/components/common/TextField';
import { useLocalization } from '@/context/LanguageContext';
import { SPACING } from '@/theme/layout';

const MIN_PAGE_COUNT_FOR_NUMBER_FIELD = 10;

interface PageSelectorProps {
  pageIndex: number;
  pageCount: number;
  onSelect: (pageIndex: number) => void;
}

export function PageSelector({ pageIndex, pageCount, onSelect }: PageSelectorProps): ReactElement | null {
  const { t } = useLocalization();
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);
  const position = { number: pageIndex + 1, total: pageCount };

  function selectTypedPage(): void {
    const number = Number(text);
    const isValid = Number.isInteger(number) && number >= 1 && number <= pageCount;
    setIsInvalid(!isValid);
    if (isValid) onSelect(number - 1);
  }

  if (pageCount < 2) return null;
  return (
    <>
      {pageCount >= MIN_PAGE_COUNT_FOR_NUMBER_FIELD && (
        <TextField
          label={t('scans.review.goToPage')}
          value={text}
          inputMode="numeric"
          returnKeyType="go"
          error={isInvalid ? t('scans.review.noSuchPage', { total: pageCount }) : undefined}
          accessory={
            <IconButton
              icon="arrow-forward"
              variant="filled"
              label={t('scans.review.go')}
              onPress={selectTypedPage}
            />
          }
          onChangeText={setText}
          onSubmit={selectTypedPage}
        />
      )}
      {/* Each label ends with the position, so that a 14-cell braille line shows the result of a press. */}
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          variant="outlined"
          label={t('scans.review.previousPage', position)}
          isDisabled={pageIndex === 0}
          onPress={() => onSelect(pageIndex - 1)}
        />
        <AppText aria-hidden variant="strong" isCentered style={styles.position}>
          {t('scans.pageOf', position)}
        </AppText>
        <IconButton
          icon="chevron-forward"
          variant="outlined"
          label={t('scans.review.nextPage', position)}
          isDisabled={pageIndex === pageCount - 1}
          onPress={() => onSelect(pageIndex + 1)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  position: { flex: 1 },
});
