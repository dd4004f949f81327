import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { CardBlock } from '@/components/common/CardBlock';
import { FocusedMessage } from '@/components/common/FocusedMessage';
import { Group } from '@/components/common/Group';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { StepperRow } from '@/components/common/StepperRow';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useSettingsEditor } from '@/components/settings/useSettingsEditor';
import { useLocalization } from '@/context/LanguageContext';
import { useServices } from '@/context/ServicesContext';
import { CELL_COUNTS, findDisplayModel, KEYBOARD_TYPES } from '@/domain/display/models';

export function DisplayProfileCard(): ReactElement {
  const { t } = useLocalization();
  const { brailleDisplay } = useServices();
  const [settings, changeSettings] = useSettingsEditor();
  const [detectionResult, setDetectionResult] = useState<string>();

  async function detectDisplay(): Promise<void> {
    const devices = await brailleDisplay.listPairedDeviceNames();
    const model = devices.status === 'listed' ? findDisplayModel(devices.names) : undefined;
    if (!model) {
      setDetectionResult(t(devices.status === 'denied' ? 'braille.detectionDenied' : 'braille.notDetected'));
      return;
    }
    const { name, ...profile } = model;
    changeSettings(profile);
    setDetectionResult(t('braille.detected', { name, cellCount: profile.cellCount }));
  }

  return (
    <Group title={t('braille.yourDisplay')}>
      <Card>
        <StepperRow
          title={t('braille.cellCount')}
          values={CELL_COUNTS}
          value={settings.cellCount}
          formatValue={String}
          onChange={(cellCount) => changeSettings({ cellCount })}
        />
        <CardBlock>
          <AppText aria-hidden variant="rowTitle">
            {t('braille.keyboard')}
          </AppText>
          <SegmentedControl
            label={t('braille.keyboard')}
            values={KEYBOARD_TYPES}
            selectedValue={settings.keyboardType}
            formatValue={(type) => t(`braille.keyboardTypes.${type}`)}
            onSelect={(keyboardType) => changeSettings({ keyboardType })}
          />
        </CardBlock>
        <SwitchRow
          title={t('braille.routingKeys')}
          isOn={settings.hasRoutingKeys}
          onChange={(hasRoutingKeys) => changeSettings({ hasRoutingKeys })}
        />
      </Card>
      {/* iOS does not tell an app which accessories are paired. */}
      {Platform.OS !== 'ios' && (
        <Button
          label={t('braille.detect')}
          icon="bluetooth-outline"
          variant="outlined"
          onPress={() => detectDisplay().catch(() => setDetectionResult(t('braille.notDetected')))}
        />
      )}
      {detectionResult && (
        <FocusedMessage variant="caption" color="mutedText">
          {detectionResult}
        </FocusedMessage>
      )}
    </Group>
  );
}
