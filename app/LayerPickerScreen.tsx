import { useState, type ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Group } from '@/components/common/Group';
import { Icon } from '@/components/common/Icon';
import { NameField } from '@/components/common/NameField';
import { Page } from '@/components/common/Page';
import { ResourceView } from '@/components/common/ResourceView';
import { Row } from '@/components/common/Row';
import { CommentatorList } from '@/components/cycles/CommentatorList';
import { useCycleEditor } from '@/components/cycles/useCycleEditor';
import { useLocalization } from '@/context/LanguageContext';
import { QUOTED_VERSES_LAYER, TRANSLATION_LAYER, type Layer } from '@/domain/cycles/cycle';
import { addLayer, hasLayer } from '@/domain/cycles/editing';
import { useBookContents } from '@/hooks/useBookContents';
import { useCatalog } from '@/hooks/useCatalog';
import { formatLayerName } from '@/i18n/formatters';

import type { ScreenProps } from './routes';

export function LayerPickerScreen({ navigation, route }: ScreenProps<'LayerPicker'>): ReactElement {
  const { slot, bookId } = route.params;
  const { t, language } = useLocalization();
  const [cycle, changeCycle] = useCycleEditor(slot);
  const [query, setQuery] = useState('');
  const catalog = useCatalog();
  const openBook = useBookContents(bookId).data;
  const textLayers = [TRANSLATION_LAYER, QUOTED_VERSES_LAYER].filter((layer) => !hasLayer(cycle, layer));

  function selectLayer(layer: Layer): void {
    changeCycle(addLayer(cycle, layer));
    navigation.popTo('CycleEditor', route.params);
  }

  return (
    <Page title={t('cycles.addLayer')}>
      <NameField
        label={t('cycles.search')}
        placeholder={t('cycles.searchExample')}
        name={query}
        onChange={setQuery}
      />
      {textLayers.length > 0 && query.trim() === '' && (
        <Group title={t('cycles.textLayers')}>
          <Card>
            {textLayers.map((layer) => (
              <Row
                key={layer.kind}
                title={formatLayerName(layer, language)}
                description={t(`cycles.layerDescriptions.${layer.kind}`)}
                accessory={<Icon name="add" />}
                onPress={() => selectLayer(layer)}
              />
            ))}
          </Card>
        </Group>
      )}
      <ResourceView resource={catalog} skeleton="rows">
        {({ commentators }) => (
          <CommentatorList
            commentators={commentators}
            openBook={openBook}
            cycle={cycle}
            query={query}
            onClearQuery={() => setQuery('')}
            onSelect={selectLayer}
          />
        )}
      </ResourceView>
    </Page>
  );
}
