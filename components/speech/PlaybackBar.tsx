import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { useLocalization } from '@/context/LanguageContext';
import { usePlayback } from '@/context/SpeechContext';
import { createStylesHook } from '@/context/ThemeContext';
import { isEnglishSkipped, type FailedPlayback } from '@/services/speech/playback';
import { SIZE, SPACING } from '@/theme/layout';

import { PlaybackNotice } from './PlaybackNotice';
import { PlayerControls } from './PlayerControls';

type Navigation = NavigationProp<{ Listening: undefined; SendScan: { scanId: string } }>;

interface PlaybackBarProps {
  visibleSectionId?: string;
  /** A failure whose notice takes the screen reader's cursor. */
  focusedFailure?: FailedPlayback;
  paddingBottom?: number;
}

/** The player, or the reason why it cannot play. Nothing while there is no playback. */
export function PlaybackBar({
  visibleSectionId,
  focusedFailure,
  paddingBottom = 0,
}: PlaybackBarProps): ReactElement | null {
  const navigation = useNavigation<Navigation>();
  const { t } = useLocalization();
  const playback = usePlayback((current) => current);
  const styles = useStyles();
  if (!playback) return null;
  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <View style={styles.column}>
        {playback.status === 'failed' ? (
          <PlaybackNotice
            playback={playback}
            takesFocus={playback === focusedFailure}
            onSendScan={(scanId) => navigation.navigate('SendScan', { scanId })}
          />
        ) : (
          <>
            <PlayerControls
              playback={playback}
              visibleSectionId={visibleSectionId}
              onOpenPlayer={() => navigation.navigate('Listening')}
            />
            {visibleSectionId && isEnglishSkipped(playback) && (
              <AppText variant="caption" color="mutedText" style={styles.note}>
                {t('speech.englishSkipped')}
              </AppText>
            )}
          </>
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
  note: { paddingHorizontal: SPACING.md, paddingTop: SPACING.xxs },
}));
