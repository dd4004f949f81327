import type { Unsubscribe } from '@/services/device/observable';
import type { SectionSources } from '@/services/library/sections';
import type { ScanLibrary } from '@/services/scans/scanLibrary';
import type { Services } from '@/services/services';

import { BookVowelFetcher } from './BookVowelFetcher';
import { ListeningHistory } from './ListeningHistory';
import { PlaybackController, type PlaybackPreferences } from './PlaybackController';
import { SamplePlayer } from './SamplePlayer';
import { VoiceLibrary } from './VoiceLibrary';
import { VoicePackLoader } from './VoicePackLoader';

/** Everything about reading aloud. */
export interface Speech {
  controller: PlaybackController;
  sample: SamplePlayer;
  voices: VoiceLibrary;
  history: ListeningHistory;
  vowelFetcher: BookVowelFetcher;
  dispose(): void;
}

type SpeechServices = Services & SectionSources & { scans: ScanLibrary };

/** Reads the voices and listening positions, and continues an unfinished voice download. */
export async function openSpeech(
  services: SpeechServices,
  preferences: PlaybackPreferences,
): Promise<Speech> {
  const voices = new VoiceLibrary(services);
  const history = new ListeningHistory(services.database);
  await Promise.all([voices.restoreState(), history.restoreState()]);
  const voicePacks = new VoicePackLoader(services, voices.downloads);
  const controller = new PlaybackController({ ...services, voices, voicePacks, history }, preferences);
  voices.downloads.subscribe(() => controller.handleVoiceChange());
  const vowelFetcher = new BookVowelFetcher(services);
  // The scan's own write has already moved or deleted its stored rows.
  const unsubscribe = subscribeToScanChanges(services.scans, (bookId, isDeleted) => {
    if (controller.playback.getValue()?.position.bookId === bookId) controller.stopPlayback();
    vowelFetcher.cancelFetch(bookId);
    if (isDeleted) return history.deletePosition(bookId);
    history
      .restoreState()
      .catch((error: unknown) => console.warn('listening positions were not read', error));
  });
  return {
    controller,
    sample: new SamplePlayer(services.speaker, voicePacks, controller),
    voices,
    history,
    vowelFetcher,
    dispose() {
      unsubscribe();
      controller.stopPlayback();
      voices.dispose();
      vowelFetcher.dispose();
    },
  };
}

/** Calls `listener` for each scan that is revised or deleted. */
function subscribeToScanChanges(
  { store }: ScanLibrary,
  listener: (scanId: string, isDeleted: boolean) => void,
): Unsubscribe {
  let knownScans = store.getValue().scans;
  return store.subscribe(() => {
    const previousScans = knownScans;
    knownScans = store.getValue().scans;
    for (const { id, revision } of previousScans) {
      const scan = knownScans.find((known) => known.id === id);
      if (!scan || scan.revision !== revision) listener(id, !scan);
    }
  });
}
