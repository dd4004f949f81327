import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { usePlayback, useSpeech } from '@/context/SpeechContext';
import { createStylesHook } from '@/context/ThemeContext';
import type { FailedPlayback } from '@/services/speech/playback';
import { SIZE, SPACING } from '@/theme/layout';

import { PlaybackNotice } from './PlaybackNotice';
import { PlayerControls } from './PlayerControls';

type Navigation = NavigationProp<{ Listening: undefined; SendScan: { scanId: string } }>;

interface PlaybackBarProps {
  visibleSectionId?: string;
  /** A failure whose notice takes the screen reader's cursor. */
  focusedFailure?: FailedPlayback;
  /** False on Now reading itself. */
  canOpenPlayer?: boolean;
  paddingBottom?: number;
}

/** The player, or the reason why it cannot play. Nothing while there is no playback. */
export function PlaybackBar({
  visibleSectionId,
  focusedFailure,
  canOpenPlayer = true,
  paddingBottom = 0,
}: PlaybackBarProps): ReactElement | null {
  const navigation = useNavigation<Navigation>();
  const playback = usePlayback((current) => current);
  const { controller } = useSpeech();
  const [retryFailure, setRetryFailure] = useState<FailedPlayback>();
  const styles = useStyles();
  if (!playback) return null;
  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <View style={styles.column}>
        {playback.status === 'failed' ? (
          <PlaybackNotice
            playback={playback}
            takesFocus={playback === focusedFailure || playback === retryFailure}
            onRetry={() => void controller.startPlayback(playback.position).then(setRetryFailure)}
            onSendScan={(scanId) => navigation.navigate('SendScan', { scanId })}
          />
        ) : (
          <PlayerControls
            playback={playback}
            visibleSectionId={visibleSectionId}
            onOpenPlayer={canOpenPlayer ? () => navigation.navigate('Listening') : undefined}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    alignItems: 'center',
    paddingTop: SPACING.xs,
    borderTopWidth: SIZE.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  column: { width: '100%', maxWidth: SIZE.maxColumnWidth },
}));
