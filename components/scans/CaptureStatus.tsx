import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { FocusedMessage } from '@/components/common/FocusedMessage';
import { Icon, type IconName } from '@/components/common/Icon';
import { useLocalization } from '@/context/LanguageContext';
import { getPageVerdict, type JudgedPage, type PageVerdict } from '@/domain/scans/verdict';
import { SIZE, SPACING } from '@/theme/layout';

import { useScanFormatter } from './useScanFormatter';

export const VERDICT_ICONS: Record<PageVerdict, IconName> = {
  pending: 'hourglass-outline',
  readable: 'checkmark-circle-outline',
  unclear: 'alert-circle-outline',
  cutOff: 'crop-outline',
  noText: 'alert-circle-outline',
  failed: 'alert-circle-outline',
};

interface CaptureStatusProps {
  error: string | undefined;
  retakeNumber: number | undefined;
  lastPhoto: (JudgedPage & { number: number }) | undefined;
}

/** Says in words what the viewfinder cannot show a blind user. A result takes the screen reader's cursor. */
export function CaptureStatus({ error, retakeNumber, lastPhoto }: CaptureStatusProps): ReactElement {
  const { t } = useLocalization();
  const { formatVerdict } = useScanFormatter();

  function describeStatus(): { icon: IconName; message: string; takesFocus: boolean } {
    if (error) return { icon: 'alert-circle-outline', message: error, takesFocus: true };
    if (retakeNumber) {
      const message = t('scans.capture.retaking', { number: retakeNumber });
      return { icon: 'camera-reverse-outline', message, takesFocus: true };
    }
    if (!lastPhoto) return { icon: 'scan-outline', message: t('scans.capture.hint'), takesFocus: false };
    const verdict = getPageVerdict(lastPhoto);
    const page = t('scans.page', { number: lastPhoto.number });
    return {
      icon: VERDICT_ICONS[verdict],
      message: `${formatVerdict(lastPhoto)}. ${page}. ${t(`scans.advice.${verdict}`)}`,
      takesFocus: verdict !== 'pending',
    };
  }

  const { icon, message, takesFocus } = describeStatus();
  const Message = takesFocus ? FocusedMessage : AppText;
  return (
    <View style={styles.status}>
      <Icon name={icon} size={28} />
      <Message style={styles.message}>{message}</Message>
    </View>
  );
}

const styles = StyleSheet.create({
  // Tall enough for three lines, so that the shutter stays put between messages.
  status: {
    minHeight: SIZE.minRowHeight + SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  message: { flex: 1 },
});
