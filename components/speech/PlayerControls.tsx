import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { useLocalization } from '@/context/LanguageContext';
import { useSpeech } from '@/context/SpeechContext';
import { SPACING } from '@/theme/layout';

import { PlayerSummary, type PlayerSummaryProps } from './PlayerSummary';

/** What is being read, and the buttons that pause, skip and stop it, in one row at any text size. */
export function PlayerControls(props: PlayerSummaryProps): ReactElement {
  const { status, location } = props.playback;
  const { t } = useLocalization();
  const { controller } = useSpeech();
  const isPlaying = status === 'playing';
  return (
    <View style={styles.controls}>
      <PlayerSummary {...props} />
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

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingStart: SPACING.md,
    paddingEnd: SPACING.xs,
  },
});
