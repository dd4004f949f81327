import { createContext, useEffect, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';

import type { Accent } from '@/domain/speech/accent';
import type { ListeningPosition } from '@/domain/speech/playback/position';
import type { Observable } from '@/services/device/observable';
import type { Playback } from '@/services/speech/playback';
import type { Speech } from '@/services/speech/speech';
import type { VoiceDownload } from '@/services/speech/VoiceLibrary';

import { useArrangement } from './ArrangementContext';
import { useCycles } from './CyclesContext';
import { useRequiredContext } from './requiredContext';
import { useSettings } from './SettingsContext';

const SpeechContext = createContext<Speech | null>(null);

/** Provides `speech`, and passes it each change of the settings, the cycles and the arrangement. */
export function SpeechProvider({ speech, children }: { speech: Speech; children: ReactNode }): ReactElement {
  const { settings } = useSettings();
  const { cycles } = useCycles();
  const { edits } = useArrangement();
  useEffect(
    () => speech.controller.setPreferences({ settings, cycles, edits }),
    [speech, settings, cycles, edits],
  );
  return <SpeechContext value={speech}>{children}</SpeechContext>;
}

export function useSpeech(): Speech {
  return useRequiredContext(SpeechContext, 'SpeechProvider');
}

/** Returns the value of the store that `getStore` picks, and renders the caller when it changes. */
export function useSpeechValue<Value>(getStore: (speech: Speech) => Observable<Value>): Value {
  const store = getStore(useSpeech());
  return useSyncExternalStore(store.subscribe, store.getValue);
}

/** Renders the caller only when the selected value changes, since the playback changes with every passage. */
export function usePlayback<Selected>(select: (playback: Playback) => Selected): Selected {
  const { playback } = useSpeech().controller;
  return useSyncExternalStore(playback.subscribe, () => select(playback.getValue()));
}

/** Returns where listening stopped in a book, and whether that book is being read now. */
export function useBookListening(bookId: string): {
  listeningPosition: ListeningPosition | undefined;
  isPlaying: boolean;
} {
  const positions = useSpeechValue(({ history }) => history);
  const isPlaying = usePlayback(
    (playback) => playback?.status === 'playing' && playback.position.bookId === bookId,
  );
  return { listeningPosition: positions.find((position) => position.bookId === bookId), isPlaying };
}

export function useVoiceDownload(accent: Accent): VoiceDownload | undefined {
  return useSpeechValue(({ voices }) => voices.downloads)[accent];
}
