import { useState, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Group } from '@/components/common/Group';
import { NameField } from '@/components/common/NameField';
import { Note } from '@/components/common/Note';
import { Page } from '@/components/common/Page';
import { UndoBar } from '@/components/common/UndoBar';
import { LayerRow } from '@/components/cycles/LayerRow';
import { ReadAloudOverrides } from '@/components/cycles/ReadAloudOverrides';
import { useCycleEditor } from '@/components/cycles/useCycleEditor';
import { MAX_LAYER_COUNT } from '@/constants/limits';
import { useLocalization } from '@/context/LanguageContext';
import { createEmptyCycle, getLayerKey, isEmptyCycle, type Cycle } from '@/domain/cycles/cycle';
import { isFullCycle, removeLayer } from '@/domain/cycles/editing';
import { formatLayerName } from '@/i18n/formatters';

import type { ScreenProps } from './routes';

interface Deletion {
  message: string;
  previousCycle: Cycle;
  /** Undo is offered only while this is still the cycle, so that it cannot discard a later edit. */
  resultingCycle: Cycle;
}

export function CycleEditorScreen({ navigation, route }: ScreenProps<'CycleEditor'>): ReactElement {
  const { slot } = route.params;
  const { t, language } = useLocalization();
  const [cycle, changeCycle] = useCycleEditor(slot);
  const [deletion, setDeletion] = useState<Deletion>();
  const title = t('cycles.unnamed', { slot });
  const isEmpty = isEmptyCycle(cycle);

  function applyDeletion(resultingCycle: Cycle, message: string): void {
    setDeletion({ message, previousCycle: cycle, resultingCycle });
    changeCycle(resultingCycle);
  }

  return (
    <Page
      title={title}
      bottom={
        deletion?.resultingCycle === cycle && (
          <UndoBar message={deletion.message} onUndo={() => changeCycle(deletion.previousCycle)} />
        )
      }
    >
      <NameField
        label={t('cycles.name')}
        placeholder={title}
        name={cycle.presetId ? t(`cycles.presets.${cycle.presetId}`) : cycle.name}
        onChange={(name) => changeCycle({ ...cycle, name, presetId: null })}
      />
      <Group title={t('cycles.layersInOrder')}>
        <Card>
          {cycle.layers.map((layer, layerIndex) => (
            <LayerRow
              key={getLayerKey(layer)}
              cycle={cycle}
              layer={layer}
              layerIndex={layerIndex}
              onChange={changeCycle}
              onDelete={() =>
                applyDeletion(
                  removeLayer(cycle, layerIndex),
                  t('cycles.layerDeleted', { name: formatLayerName(layer, language) }),
                )
              }
            />
          ))}
        </Card>
        <Note>{t(isEmpty ? 'cycles.emptyMessage' : 'cycles.renameNote')}</Note>
        <Button
          label={t('cycles.addLayer')}
          icon="add"
          variant={isEmpty ? 'filled' : 'outlined'}
          isDisabled={isFullCycle(cycle)}
          onPress={() => navigation.navigate('LayerPicker', route.params)}
        />
        {isFullCycle(cycle) && <Note>{t('cycles.layerLimit', { limit: MAX_LAYER_COUNT })}</Note>}
      </Group>
      {!isEmpty && (
        <>
          <ReadAloudOverrides cycle={cycle} onChange={changeCycle} />
          <Button
            label={t('cycles.clear')}
            icon="trash-outline"
            variant="outlined"
            onPress={() => applyDeletion(createEmptyCycle(slot), t('cycles.cleared'))}
          />
        </>
      )}
    </Page>
  );
}
