import { getAvailableVoicesAsync } from 'expo-speech';

import type { AudioOutput } from './audioOutput';
import { createExpoClipFileStore } from './expoClipFileStore';
import { createExpoEnglishVoice } from './expoEnglishVoice';
import { openExpoPlaylist } from './expoPlaylist';
import { PlaylistSpeaker } from './PlaylistSpeaker';
import type { Speaker } from './speaker';

export function createSystemSpeaker(): Speaker {
  const output: AudioOutput = {
    openPlaylist: openExpoPlaylist,
    clipFiles: createExpoClipFileStore(),
    englishVoice: createExpoEnglishVoice(getAvailableVoicesAsync),
  };
  return new PlaylistSpeaker(output);
}
