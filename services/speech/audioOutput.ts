import type { AudioPlaylist } from 'expo-audio';

export interface ClipFileStore {
  /** Resolves to the URI of a new WAV file. */
  writeClip(bytes: Uint8Array): Promise<string>;
  deleteClip(uri: string): void;
  /** Resolves in a later turn of the event loop, also while the screen is locked. */
  yieldThread(): Promise<void>;
}

export interface EnglishVoice {
  /** Looks for a suitable voice, which `speak` then uses. */
  detectVoice(): Promise<boolean>;
  /** `onEnd` is not called after `stop`. */
  speak(text: string, speed: number, onEnd: (hasFailed: boolean) => void): void;
  stop(): void;
}

/** What the production `Speaker` needs from the device. */
export interface AudioOutput {
  /** Configures the audio session for the background and creates an empty playlist. */
  openPlaylist(): Promise<AudioPlaylist>;
  clipFiles: ClipFileStore;
  englishVoice: EnglishVoice;
}
