import { useState, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Note } from '@/components/common/Note';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { TextField } from '@/components/common/TextField';
import { useDiscardGuard } from '@/components/common/useDiscardGuard';
import { useLocalization } from '@/context/LanguageContext';
import { useScanLibrary } from '@/context/ScansContext';
import { listDoubtfulWords } from '@/domain/scans/blocks';
import { BLOCK_KINDS, type ScanPage } from '@/domain/scans/scan';

import { useBlockTextStyle } from './useBlockTextStyle';

/** Edits the text and kind of one block. Leaving with unsaved changes asks first. */
export function BlockForm({ page, blockId }: { page: ScanPage; blockId: number }): ReactElement {
  const { t } = useLocalization();
  const { editor } = useScanLibrary();
  // Read once, because saving an empty text deletes the block while this form is still open.
  const [block] = useState(() => page.blocks.find(({ id }) => id === blockId));
  const [kind, setKind] = useState(block?.kind ?? 'paragraph');
  const [text, setText] = useState(block?.text ?? '');
  const [hasFailed, setHasFailed] = useState(false);
  const { isAsking, closeScreen } = useDiscardGuard(text !== block?.text || kind !== block.kind);
  const textStyle = useBlockTextStyle('paragraph', block?.text ?? '');
  const words = block && listDoubtfulWords(block).join(', ');
  const error = hasFailed ? t('common.saveFailed') : isAsking && t('common.unsaved');

  return (
    <>
      <SegmentedControl
        label={t('scans.block.kind')}
        values={BLOCK_KINDS}
        selectedValue={kind}
        formatValue={(value) => t(`scans.kinds.${value}`)}
        onSelect={setKind}
      />
      {!!words && <Note>{t('scans.review.check', { words })}</Note>}
      <TextField
        multiline
        label={t('scans.block.text')}
        value={text}
        error={error || undefined}
        textStyle={textStyle}
        onChangeText={setText}
      />
      <Note>{t('scans.block.note')}</Note>
      <Button
        label={t('common.save')}
        onPress={() =>
          editor
            .editBlock(page.scanId, page.id, blockId, { kind, text })
            .then(closeScreen, () => setHasFailed(true))
        }
      />
      {isAsking && <Button label={t('common.discard')} variant="outlined" onPress={closeScreen} />}
    </>
  );
}
