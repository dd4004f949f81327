import type { ClipFileStore } from '@/services/speech/audioOutput';
import { createExpoEnglishVoice } from '@/services/speech/expoEnglishVoice';
import { openExpoPlaylist } from '@/services/speech/expoPlaylist';
import { PlaylistSpeaker } from '@/services/speech/PlaylistSpeaker';

/** Object URLs stand in for files, and a message for a native call. */
const blobClipFiles: ClipFileStore = {
  writeClip: async (bytes) => URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: 'audio/wav' })),
  deleteClip: (uri) => URL.revokeObjectURL(uri),
  yieldThread: () =>
    new Promise((resolve) => {
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = () => resolve();
      port2.postMessage(null);
    }),
};

// The first call makes the browser load its voices. expo-speech would wait for ever where there are none.
speechSynthesis.getVoices();

/** The app's own speaker and expo-audio's playlist, so that the preview plays the sound that a phone would. */
export const browserSpeaker = new PlaylistSpeaker({
  openPlaylist: openExpoPlaylist,
  clipFiles: blobClipFiles,
  englishVoice: createExpoEnglishVoice(async () =>
    speechSynthesis
      .getVoices()
      .filter(({ localService }) => localService)
      .map(({ voiceURI, name, lang }) => ({ identifier: voiceURI, name, language: lang })),
  ),
});
