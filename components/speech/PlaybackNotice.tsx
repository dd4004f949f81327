import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { FocusedMessage } from '@/components/common/FocusedMessage';
import { Icon, type IconName } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { useLocalization } from '@/context/LanguageContext';
import { useSettings } from '@/context/SettingsContext';
import { useSpeech, useVoiceDownload } from '@/context/SpeechContext';
import { useTheme } from '@/context/ThemeContext';
import type { PlaybackFailure } from '@/domain/speech/playback/position';
import type { FailedPlayback } from '@/services/speech/playback';
import { SPACING } from '@/theme/layout';

import { useSpeechFormatter } from './useSpeechFormatter';
import { VoiceProgress } from './VoiceProgress';

/** In large type the notice scrolls instead of taking the page. */
const MAX_WINDOW_SHARE = 0.45;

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
  onSendScan: (scanId: string) => void;
}

/** Why nothing is being read, and the next action. */
export function PlaybackNotice({ playback, takesFocus, onSendScan }: PlaybackNoticeProps): ReactElement {
  const { failure, position } = playback;
  const { t } = useLocalization();
  const { isLargeText } = useTheme();
  const { accent } = useSettings().settings;
  const { controller, voices } = useSpeech();
  const download = useVoiceDownload(accent);
  const { formatFailure } = useSpeechFormatter();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_SHARE;
  const Message = takesFocus ? FocusedMessage : AppText;

  function renderAction(): ReactElement {
    if (failure === 'awaitingApproval') {
      return (
        <Button
          label={t('speech.sendScan')}
          icon="send-outline"
          onPress={() => {
            controller.stopPlayback();
            onSendScan(position.bookId);
          }}
        />
      );
    }
    if (failure !== 'voiceMissing') {
      return (
        <Button
          label={t('common.retry')}
          icon="refresh"
          variant="outlined"
          onPress={() => void controller.startPlayback(position)}
        />
      );
    }
    if (download) return <VoiceProgress accent={accent} download={download} />;
    return (
      <Button
        label={t('speech.downloadVoice')}
        icon="cloud-download-outline"
        onPress={() => voices.downloadVoice(accent)}
      />
    );
  }

  return (
    <ScrollView style={{ maxHeight }} contentContainerStyle={styles.notice}>
      <View style={styles.heading}>
        {!isLargeText && <Icon name={FAILURE_ICONS[failure]} />}
        <Message variant={isLargeText ? 'caption' : 'body'} style={styles.message}>
          {formatFailure(failure)}
        </Message>
        <IconButton icon="close" label={t('speech.dismiss')} onPress={() => controller.stopPlayback()} />
      </View>
      {renderAction()}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.xs, paddingHorizontal: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginEnd: -SPACING.xs },
  message: { flex: 1 },
});
