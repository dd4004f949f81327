import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Group } from '@/components/common/Group';
import { Icon } from '@/components/common/Icon';
import { NumberBadge } from '@/components/common/NumberBadge';
import { Page } from '@/components/common/Page';
import { Row } from '@/components/common/Row';
import { SegmentedCard } from '@/components/common/SegmentedCard';
import { useSettingsEditor } from '@/components/settings/useSettingsEditor';
import { useCycles } from '@/context/CyclesContext';
import { useLocalization } from '@/context/LanguageContext';
import { isEmptyCycle, SLOTS } from '@/domain/cycles/cycle';
import { GRANULARITIES } from '@/domain/settings/settings';
import { usePositions } from '@/hooks/usePositions';
import { formatCycleName, formatLayerName } from '@/i18n/formatters';

import type { ScreenProps } from './routes';

export function CyclesScreen({ navigation }: ScreenProps<'Cycles'>): ReactElement {
  const { t, language } = useLocalization();
  const { cycles } = useCycles();
  const [{ granularity }, changeSettings] = useSettingsEditor();
  const bookId = usePositions()?.[0]?.bookId;
  return (
    <Page title={t('cycles.title')}>
      <AppText color="mutedText">{t('cycles.introduction')}</AppText>
      <Group title={t('cycles.slots')}>
        <Card>
          {SLOTS.map((slot) => {
            const cycle = cycles[slot];
            const isEmpty = isEmptyCycle(cycle);
            const layerNames = cycle.layers.slice(1).map((layer) => formatLayerName(layer, language));
            return (
              <Row
                key={slot}
                labelPrefix={String(slot)}
                title={formatCycleName(cycle, language)}
                description={isEmpty ? t('cycles.buildPrompt') : layerNames.join(', ')}
                leading={<NumberBadge number={slot} />}
                accessory={isEmpty ? <Icon name="add" /> : undefined}
                onPress={() => navigation.navigate('CycleEditor', { slot, bookId })}
              />
            );
          })}
        </Card>
      </Group>
      <SegmentedCard
        label={t('cycles.granularity')}
        values={GRANULARITIES}
        selectedValue={granularity}
        formatValue={(value) => t(`cycles.granularities.${value}`)}
        onSelect={(value) => changeSettings({ granularity: value })}
        note={t(`cycles.granularityDescriptions.${granularity}`)}
      />
    </Page>
  );
}
