import type { ReactElement } from 'react';

import { StepperRow } from '@/components/common/StepperRow';
import { useSettingsEditor } from '@/components/settings/useSettingsEditor';
import { useLocalization } from '@/context/LanguageContext';
import { SPEECH_SPEEDS } from '@/domain/settings/settings';

import { formatSpeed } from './useSpeechFormatter';

export function SpeedRow(): ReactElement {
  const { t } = useLocalization();
  const [settings, changeSettings] = useSettingsEditor();
  return (
    <StepperRow
      title={t('speech.speed')}
      values={SPEECH_SPEEDS}
      value={settings.speed}
      formatValue={formatSpeed}
      onChange={(speed) => changeSettings({ speed })}
    />
  );
}
