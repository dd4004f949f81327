import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Group } from '@/components/common/Group';
import { Note } from '@/components/common/Note';
import { OptionRow } from '@/components/common/OptionRow';
import { useSettingsEditor } from '@/components/settings/useSettingsEditor';
import { useLocalization } from '@/context/LanguageContext';
import { formatBrailleLabel, HEBREW_OUTPUT_MODES } from '@/domain/braille/label';
import { translateToCells } from '@/domain/braille/translate';

const SAMPLE_WORD = 'בְּרֵאשִׁית';

/** Each choice's label starts with a sample word in that mode, so that the reader can compare them by touch. */
export function HebrewOutputCard(): ReactElement {
  const { t } = useLocalization();
  const [{ hebrewOutput, brailleChart }, changeSettings] = useSettingsEditor();
  const sampleCells = translateToCells(SAMPLE_WORD, brailleChart);
  return (
    <Group title={t('braille.hebrewOutput')}>
      <Note>{t('braille.sampleNote', { cells: sampleCells, cellCount: sampleCells.length })}</Note>
      <Card>
        {HEBREW_OUTPUT_MODES.map((mode) => (
          <OptionRow
            key={mode}
            verbatimLabelPrefix={formatBrailleLabel(SAMPLE_WORD, { mode, chartName: brailleChart })}
            title={t(`braille.outputModes.${mode}`)}
            description={t(`braille.outputDescriptions.${mode}`)}
            isSelected={mode === hebrewOutput}
            onPress={() => changeSettings({ hebrewOutput: mode })}
          />
        ))}
      </Card>
    </Group>
  );
}
