import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { DecoratedTouchable } from '@/components/common/DecoratedTouchable';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { useLocalization } from '@/context/LanguageContext';
import { useSettings } from '@/context/SettingsContext';
import { useSpeech, useSpeechValue } from '@/context/SpeechContext';
import { createStylesHook, useTheme } from '@/context/ThemeContext';
import { useRefFormatter } from '@/hooks/useRefFormatter';
import type { ActivePlayback } from '@/services/speech/playback';
import { formatPassageTitle } from '@/services/speech/utterances';
import { SIZE, SPACING } from '@/theme/layout';

import { formatSpeed, useSpeechFormatter } from './useSpeechFormatter';

interface PlayerControlsProps {
  playback: ActivePlayback;
  /** The section that the screen shows, which need not be named again. */
  visibleSectionId: string | undefined;
  onOpenPlayer: () => void;
}

/** What is being read, and the buttons that pause, skip and stop it. */
export function PlayerControls({
  playback,
  visibleSectionId,
  onOpenPlayer,
}: PlayerControlsProps): ReactElement {
  const { status, position, location } = playback;
  const { t, language } = useLocalization();
  const { isLargeText } = useTheme();
  const { speed } = useSettings().settings;
  const { controller } = useSpeech();
  const sleepTimer = useSpeechValue((speech) => speech.controller.sleepTimer);
  const { accentName, formatSleepTimer } = useSpeechFormatter();
  const formatRef = useRefFormatter();
  const styles = useStyles();
  const isPlaying = status === 'playing';
  const title = location ? formatPassageTitle(location, language) : t('speech.preparing');
  const timerText = formatSleepTimer(sleepTimer);
  const subtitle =
    position.sectionId === visibleSectionId ? `${accentName} · ${formatSpeed(speed)}` : formatRef(position);

  return (
    <View style={styles.controls}>
      <View style={styles.summary}>
        {/* The label never changes, since a screen reader would speak each change over the voice. */}
        <DecoratedTouchable
          label={`${t('speech.nowPlaying')}, ${t('speech.options')}`}
          onPress={onOpenPlayer}
          style={styles.texts}
        >
          <View style={styles.line}>
            <AppText variant="barTitle" numberOfLines={1} ellipsizeMode="middle" style={styles.text}>
              {title}
            </AppText>
            <Icon name="chevron-up" color="mutedText" size={16} />
          </View>
          {!isLargeText && (
            <View style={styles.line}>
              {timerText && <Icon name="moon-outline" size={14} />}
              <AppText variant="caption" color="mutedText" numberOfLines={1} style={styles.text}>
                {timerText ?? subtitle}
              </AppText>
            </View>
          )}
        </DecoratedTouchable>
      </View>
      <IconButton
        icon="play-skip-back"
        label={t('speech.previous')}
        isDisabled={!location}
        onPress={() => controller.skipParagraph('previous')}
      />
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        variant="filled"
        label={t(isPlaying ? 'speech.pause' : 'speech.play')}
        onPress={() => controller.togglePause()}
      />
      <IconButton
        icon="play-skip-forward"
        label={t('speech.next')}
        isDisabled={!location}
        onPress={() => controller.skipParagraph('next')}
      />
      <IconButton icon="close" label={t('speech.stop')} onPress={() => controller.stopPlayback()} />
    </View>
  );
}

const useStyles = createStylesHook(({ isLargeText }) => ({
  controls: {
    flexDirection: 'row',
    flexWrap: isLargeText ? 'wrap' : 'nowrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingStart: SPACING.md,
    paddingEnd: isLargeText ? SPACING.md : SPACING.xs,
  },
  summary: isLargeText ? { width: '100%' } : { flex: 1 },
  texts: { minHeight: SIZE.minTarget, justifyContent: 'center', gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs },
  text: { flexShrink: 1 },
}));
