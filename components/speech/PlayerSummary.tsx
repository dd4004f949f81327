import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { DecoratedTouchable } from '@/components/common/DecoratedTouchable';
import { Icon } from '@/components/common/Icon';
import { useLocalization } from '@/context/LanguageContext';
import { useSettings } from '@/context/SettingsContext';
import { useSpeechValue } from '@/context/SpeechContext';
import { useTheme } from '@/context/ThemeContext';
import { useColumnWidth } from '@/hooks/useColumnWidth';
import { useRefFormatter } from '@/hooks/useRefFormatter';
import { isEnglishSkipped, type ActivePlayback } from '@/services/speech/playback';
import { formatPassageTitle } from '@/services/speech/utterances';
import { SIZE, SPACING } from '@/theme/layout';

import { formatSpeed, useSpeechFormatter } from './useSpeechFormatter';

/** In a narrower column, a title in large type does not fit beside the buttons. */
const MIN_LARGE_TITLE_COLUMN_WIDTH = 480;

export interface PlayerSummaryProps {
  playback: ActivePlayback;
  /** The section that the screen shows, which need not be named again. */
  visibleSectionId: string | undefined;
  /** Absent on Now reading itself. */
  onOpenPlayer: (() => void) | undefined;
}

/** What is being read, in the height of one button. It opens Now reading, which has the rest. */
export function PlayerSummary({
  playback,
  visibleSectionId,
  onOpenPlayer,
}: PlayerSummaryProps): ReactElement | null {
  const { position, location } = playback;
  const { t, language } = useLocalization();
  const { isLargeText } = useTheme();
  const { speed } = useSettings().settings;
  const sleepTimer = useSpeechValue((speech) => speech.controller.sleepTimer);
  const { accentName, formatSleepTimer } = useSpeechFormatter();
  const formatRef = useRefFormatter();
  const hasTitle = useColumnWidth() >= MIN_LARGE_TITLE_COLUMN_WIDTH || !isLargeText;
  if (!hasTitle && !onOpenPlayer) return null;
  const timerText = formatSleepTimer(sleepTimer);
  const warning = isEnglishSkipped(playback) ? t('speech.englishSkipped') : undefined;
  // The left-to-right marks keep the sign after the number in a Hebrew line.
  const voiceText = `${accentName} · \u200E${formatSpeed(speed)}\u200E`;
  const subtitle = position.sectionId === visibleSectionId ? voiceText : formatRef(position);

  const content = (
    <>
      <View style={styles.line}>
        {hasTitle && (
          <AppText variant="barTitle" numberOfLines={1} ellipsizeMode="middle" style={styles.text}>
            {location ? formatPassageTitle(location, language) : t('speech.preparing')}
          </AppText>
        )}
        {onOpenPlayer && <Icon name="chevron-up" size={isLargeText ? SIZE.icon : 16} />}
        {isLargeText && warning && <Icon name="alert-circle-outline" />}
        {isLargeText && timerText && <Icon name="moon-outline" />}
      </View>
      {!isLargeText && (
        <View style={styles.line}>
          {timerText && <Icon name="moon-outline" size={14} />}
          <AppText variant="caption" color="mutedText" numberOfLines={1} style={styles.text}>
            {timerText ?? warning ?? subtitle}
          </AppText>
        </View>
      )}
    </>
  );
  if (!onOpenPlayer) {
    return (
      <View aria-hidden style={[styles.frame, styles.summary]}>
        {content}
      </View>
    );
  }
  // The label omits the passage, since a screen reader would speak each change over the voice.
  const label = [t('speech.nowPlaying'), warning, t('speech.options')].filter(Boolean).join(', ');
  return (
    <View style={styles.frame}>
      <DecoratedTouchable label={label} onPress={onOpenPlayer} style={styles.summary}>
        {content}
      </DecoratedTouchable>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  summary: { minHeight: SIZE.minTarget, justifyContent: 'center', gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs },
  text: { flexShrink: 1 },
});
