import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Touchable } from '@/components/common/Touchable';
import { useLocalization } from '@/context/LanguageContext';
import { createStylesHook } from '@/context/ThemeContext';
import { RADIUS, SPACING } from '@/theme/layout';

const SHUTTER_SIZE = 76;

interface CaptureControlsProps {
  isReady: boolean;
  isTorchOn: boolean;
  canFinish: boolean;
  onTakePhoto: () => void;
  onToggleTorch: () => void;
  onDone: () => void;
}

export function CaptureControls({
  isReady,
  isTorchOn,
  canFinish,
  onTakePhoto,
  onToggleTorch,
  onDone,
}: CaptureControlsProps): ReactElement {
  const { t } = useLocalization();
  const styles = useStyles();
  return (
    <View style={styles.controls}>
      <View style={styles.start}>
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          variant={isTorchOn ? 'filled' : 'outlined'}
          label={t(isTorchOn ? 'scans.capture.torchOff' : 'scans.capture.torchOn')}
          onPress={onToggleTorch}
        />
      </View>
      <Touchable
        role="button"
        label={t('scans.capture.shutter')}
        isDisabled={!isReady}
        onPress={onTakePhoto}
        style={styles.shutter}
      >
        <Icon name="camera" color="onAccent" size={32} />
      </Touchable>
      <View style={styles.end}>
        <Button
          label={t('common.done')}
          variant="outlined"
          isDisabled={!canFinish}
          onPress={onDone}
          style={styles.done}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isLargeText }) => ({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  start: { flex: isLargeText ? undefined : 1, alignItems: 'flex-start' },
  end: { flex: isLargeText ? undefined : 1, alignItems: 'flex-end' },
  done: { paddingHorizontal: isLargeText ? SPACING.sm : SPACING.lg },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.accent,
  },
}));
