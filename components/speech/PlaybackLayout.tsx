import { createContext, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRequiredContext } from '@/context/requiredContext';
import { usePlayback, useSpeech } from '@/context/SpeechContext';
import type { FailedPlayback } from '@/services/speech/playback';
import { SPACING } from '@/theme/layout';

import { MagicTapRegion } from './MagicTapRegion';
import { PlaybackBar } from './PlaybackBar';

interface PlaybackLayoutProps {
  route: { name: string };
  children: ReactElement;
}

type FocusFailure = (failure: FailedPlayback | undefined) => void;

const FailureFocusContext = createContext<FocusFailure | null>(null);

/** Returns a function that moves the screen reader's cursor to the notice of a failure, under this screen. */
export function useFailureFocus(): FocusFailure {
  return useRequiredContext(FailureFocusContext, 'PlaybackLayout');
}

/** The navigator's `screenLayout`. The Reader places the player itself, above its preset bar. */
export function renderPlaybackLayout({ route, children }: PlaybackLayoutProps): ReactElement {
  return route.name === 'Reader' ? children : <PlaybackLayout route={route}>{children}</PlaybackLayout>;
}

/** Puts the player under a screen, so that speech can be stopped from anywhere. */
function PlaybackLayout({ route, children }: PlaybackLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { controller } = useSpeech();
  const [focusedFailure, setFocusedFailure] = useState<FailedPlayback>();
  const canTogglePause = usePlayback((playback) => !!playback && playback.status !== 'failed');
  const hasBar = usePlayback((playback) => {
    if (playback?.status !== 'failed') return playback !== null;
    // That screen offers the voice itself.
    return route.name !== 'SpeechSettings' || playback.failure !== 'voiceMissing';
  });
  return (
    <MagicTapRegion isEnabled={canTogglePause} onMagicTap={() => controller.togglePause()}>
      <SafeAreaInsetsContext value={hasBar ? { ...insets, bottom: 0 } : insets}>
        <FailureFocusContext value={setFocusedFailure}>{children}</FailureFocusContext>
      </SafeAreaInsetsContext>
      {hasBar && (
        <View role="complementary">
          <PlaybackBar
            focusedFailure={focusedFailure}
            canOpenPlayer={route.name !== 'Listening'}
            paddingBottom={insets.bottom + SPACING.xs}
          />
        </View>
      )}
    </MagicTapRegion>
  );
}
