import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { FocusedMessage } from '@/components/common/FocusedMessage';
import { Icon, type IconName } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { ProgressBar } from '@/components/common/ProgressBar';
import { useLocalization } from '@/context/LanguageContext';
import { useScans } from '@/context/ScansContext';
import { useSpeech } from '@/context/SpeechContext';
import { createStylesHook, useTheme } from '@/context/ThemeContext';
import { getSendStatus } from '@/domain/scans/scan';
import type { PlaybackFailure } from '@/domain/speech/playback/position';
import type { FailedPlayback } from '@/services/speech/playback';
import { SIZE, SPACING } from '@/theme/layout';

import { useSpeechFormatter } from './useSpeechFormatter';
import { useVoiceDownloadView } from './useVoiceDownloadView';

/** A longer message scrolls, so that the buttons and some of the page stay in view. */
const MAX_MESSAGE_WINDOW_SHARE = 1 / 3;
/** The buttons move under a message that would be narrower than this. */
const MIN_MESSAGE_WIDTH = 300;

const FAILURE_ICONS: Record<PlaybackFailure, IconName> = {
  voiceMissing: 'volume-high-outline',
  vowelsNeeded: 'cloud-offline-outline',
  textUnavailable: 'cloud-offline-outline',
  awaitingApproval: 'hourglass-outline',
  noEnglishVoice: 'language-outline',
  audioFailed: 'alert-circle-outline',
};

interface PlaybackNoticeProps {
  playback: FailedPlayback;
  takesFocus: boolean;
  onRetry: () => void;
  onSendScan: (scanId: string) => void;
}

/** Why nothing is being read, and the next action. */
export function PlaybackNotice({
  playback,
  takesFocus,
  onRetry,
  onSendScan,
}: PlaybackNoticeProps): ReactElement {
  const { failure, position } = playback;
  const { t } = useLocalization();
  const { isLargeText } = useTheme();
  const { controller } = useSpeech();
  const voiceDownload = useVoiceDownloadView();
  const { formatFailure } = useSpeechFormatter();
  const isScanSent = useScans(({ scans }) =>
    scans.some((scan) => scan.id === position.bookId && ['queued', 'sent'].includes(getSendStatus(scan))),
  );
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * MAX_MESSAGE_WINDOW_SHARE;
  const download = failure === 'voiceMissing' ? voiceDownload : undefined;
  // A download can fail long after the press, when the cursor must not be pulled from the text.
  const Message = takesFocus && !download?.failureMessage ? FocusedMessage : AppText;

  function getButton(): ComponentProps<typeof Button> {
    if (download) return download.button;
    if (failure !== 'awaitingApproval')
      return { label: t('common.retry'), icon: 'refresh', onPress: onRetry };
    const onPress = (): void => {
      controller.stopPlayback();
      onSendScan(position.bookId);
    };
    if (isScanSent) return { label: t('speech.checkApproval'), onPress };
    return { label: t('speech.sendScan'), icon: 'paper-plane-outline', variant: 'filled', onPress };
  }

  return (
    <View style={styles.notice}>
      <ScrollView style={[styles.content, { maxHeight }]}>
        {download?.progress && !download.failureMessage ? (
          <ProgressBar {...download.progress} />
        ) : (
          <View style={styles.row}>
            {!isLargeText && (
              <Icon name={download?.failureMessage ? 'alert-circle-outline' : FAILURE_ICONS[failure]} />
            )}
            <Message variant={isLargeText ? 'caption' : 'body'} style={styles.message}>
              {download?.failureMessage ?? formatFailure(failure)}
            </Message>
          </View>
        )}
      </ScrollView>
      <View style={styles.buttons}>
        <Button variant="outlined" {...getButton()} style={styles.button} />
        <IconButton
          icon="close"
          variant="outlined"
          label={t('speech.dismiss')}
          onPress={() => controller.stopPlayback()}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(() => ({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.xxs,
  },
  // On a shared line the message takes nearly all of the spare width.
  content: { flexBasis: MIN_MESSAGE_WIDTH, flexGrow: 100, flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  message: { flex: 1 },
  buttons: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  button: { flexGrow: 1, flexShrink: 1, minHeight: SIZE.minTarget, paddingVertical: SPACING.xxs },
}));
