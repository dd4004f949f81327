import type { Unsubscribe } from '@/services/device/observable';
import type { SectionSources } from '@/services/library/sections';
import type { ScanLibrary } from '@/services/scans/scanLibrary';
import type { Services } from '@/services/services';
import { deleteBookVowels } from '@/services/storage/vowels';

import { BookVowelFetcher } from './BookVowelFetcher';
import { ListeningHistory } from './ListeningHistory';
import { PlaybackController, type PlaybackPreferences } from './PlaybackController';
import { SamplePlayer } from './SamplePlayer';
import { VoiceLibrary } from './VoiceLibrary';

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
  const controller = new PlaybackController({ ...services, voices, history }, preferences);
  voices.downloads.subscribe(() => controller.resumeWithVoice());
  const vowelFetcher = new BookVowelFetcher(services);
  const unsubscribe = subscribeToScanDeletions(services.scans, (bookId) => {
    if (controller.playback.getValue()?.position.bookId === bookId) controller.stopPlayback();
    vowelFetcher.cancelFetch(bookId);
    history.deletePosition(bookId);
    deleteBookVowels(services.database, bookId).catch((error: unknown) =>
      console.warn(`vowels of ${bookId} were not deleted`, error),
    );
  });
  return {
    controller,
    sample: new SamplePlayer(services.speaker, voices, controller),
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

function subscribeToScanDeletions({ store }: ScanLibrary, listener: (scanId: string) => void): Unsubscribe {
  let knownScans = store.getValue().scans;
  return store.subscribe(() => {
    const { scans } = store.getValue();
    const deletedScans = knownScans.filter((known) => !scans.some(({ id }) => id === known.id));
    knownScans = scans;
    for (const { id } of deletedScans) listener(id);
  });
}
