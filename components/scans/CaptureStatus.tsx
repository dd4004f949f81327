import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { FocusedMessage } from '@/components/common/FocusedMessage';
import { Icon, type IconName } from '@/components/common/Icon';
import { useLocalization } from '@/context/LanguageContext';
import { useTheme } from '@/context/ThemeContext';
import { getQualityStatus } from '@/domain/scans/qualityStatus';
import { SIZE, SPACING } from '@/theme/layout';

import { QUALITY_ICONS } from './icons';
import type { Photo } from './PhotoList';
import { useScanFormatter } from './useScanFormatter';

export interface CaptureNotice {
  icon: IconName;
  message: string;
}

interface CaptureStatusProps {
  /** Replaces the status of the photos, after a failure or a deletion. */
  notice: CaptureNotice | undefined;
  retakeNumber: number | undefined;
  lastPhoto: Photo | undefined;
  /** The numbers of the other photos that were not readable. */
  problemNumbers: number[];
}

/** Says in words what the viewfinder cannot show a blind user. A result takes the screen reader's cursor. */
export function CaptureStatus({
  notice,
  retakeNumber,
  lastPhoto,
  problemNumbers,
}: CaptureStatusProps): ReactElement {
  const { t } = useLocalization();
  const { isLargeText } = useTheme();
  const { formatQuality } = useScanFormatter();

  function describeStatus(): CaptureNotice & { takesFocus: boolean } {
    if (notice) return { ...notice, takesFocus: true };
    if (retakeNumber) {
      const message = t('scans.capture.retaking', { number: retakeNumber });
      return { icon: 'camera-reverse-outline', message, takesFocus: true };
    }
    if (!lastPhoto) return { icon: 'scan-outline', message: t('scans.capture.hint'), takesFocus: false };
    const status = getQualityStatus(lastPhoto);
    // The next photo may be taken before the result of the last, which must still be reported.
    const problems =
      problemNumbers.length > 0
        ? t('scans.capture.earlierProblems', { numbers: problemNumbers.join(', ') })
        : undefined;
    const page = t('scans.page', { number: lastPhoto.number });
    return {
      icon: QUALITY_ICONS[status],
      message: [`${formatQuality(lastPhoto)}. ${page}.`, problems ?? t(`scans.advice.${status}`)].join(' '),
      takesFocus: status !== 'pending' || !!problems,
    };
  }

  const { icon, message, takesFocus } = describeStatus();
  const Message = takesFocus ? FocusedMessage : AppText;
  return (
    <View style={styles.status}>
      {!isLargeText && <Icon name={icon} size={28} />}
      <Message style={styles.message}>{message}</Message>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    minHeight: SIZE.minTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  message: { flex: 1 },
});
