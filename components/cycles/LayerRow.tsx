import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewInstance } from 'react-native';

import { ActionRow } from '@/components/common/ActionRow';
import { IconButton } from '@/components/common/IconButton';
import { NameField } from '@/components/common/NameField';
import { NumberBadge } from '@/components/common/NumberBadge';
import { useLocalization } from '@/context/LanguageContext';
import { useTheme } from '@/context/ThemeContext';
import type { Cycle, Layer } from '@/domain/cycles/cycle';
import { canMoveLayer, moveLayer, renameLayer } from '@/domain/cycles/editing';
import { useFocusRequest } from '@/hooks/useFocusRequest';
import { formatDefaultLayerName, formatLayerName } from '@/i18n/formatters';
import { SPACING } from '@/theme/layout';

interface LayerRowProps {
  cycle: Cycle;
  layer: Layer;
  layerIndex: number;
  onChange: (cycle: Cycle) => void;
  onDelete: () => void;
}

/** A layer in the Cycle Editor. Pressing it opens its name field. */
export function LayerRow({ cycle, layer, layerIndex, onChange, onDelete }: LayerRowProps): ReactElement {
  const { t, language } = useLocalization();
  const { isLargeText } = useTheme();
  const [isRenaming, setIsRenaming] = useState(false);
  const rowRef = useRef<ViewInstance>(null);
  const focusRow = useFocusRequest(rowRef);
  const name = formatLayerName(layer, language);
  const defaultName = formatDefaultLayerName(layer, language);

  function closeNameField(): void {
    setIsRenaming(false);
    requestAnimationFrame(focusRow);
  }

  const allActions = [
    {
      icon: 'arrow-up',
      label: t('cycles.moveUp', { name }),
      isDisabled: !canMoveLayer(cycle, layerIndex, -1),
      onPress: () => onChange(moveLayer(cycle, layerIndex, -1)),
    },
    {
      icon: 'arrow-down',
      label: t('cycles.moveDown', { name }),
      isDisabled: !canMoveLayer(cycle, layerIndex, 1),
      onPress: () => onChange(moveLayer(cycle, layerIndex, 1)),
    },
    { icon: 'trash-outline', label: t('cycles.deleteLayer', { name }), isDisabled: false, onPress: onDelete },
  ] as const;
  const actions = layer.kind === 'base' ? [] : allActions;

  return (
    <View>
      <ActionRow
        ref={rowRef}
        title={name}
        description={name === defaultName ? t(`cycles.layerDescriptions.${layer.kind}`) : defaultName}
        stateLabel={`${t('cycles.layerNumber', { number: layerIndex + 1, total: cycle.layers.length })}, ${t('cycles.renameLayer')}`}
        leading={!isLargeText && <NumberBadge number={layerIndex + 1} />}
        actions={actions}
        onPress={() => setIsRenaming(!isRenaming)}
      />

      {isRenaming && (
        <View style={styles.field}>
          <NameField
            autoFocus
            label={t('cycles.layerName')}
            placeholder={defaultName}
            name={layer.name}
            onChange={(newName) => onChange(renameLayer(cycle, layerIndex, newName))}
            onSubmit={closeNameField}
            accessory={
              <IconButton
                icon="checkmark"
                variant="filled"
                label={t('common.done')}
                onPress={closeNameField}
              />
            }
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { paddingBottom: SPACING.md } });
