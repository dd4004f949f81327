import type { RichText } from '@/domain/text/richText';

export interface Utterance {
  /** Hebrew text has its vowels. */
  text: RichText;
  isYiddish: boolean;
  /** Shown on the lock screen. */
  title: string;
  subtitle: string;
  /** Called when the listener hears this utterance, which can be minutes after it was read. */
  onStart(): void;
}

export interface SpeechRequest {
  voicePackBytes: Uint8Array;
  speed: number;
  /** Resolves to undefined after the last utterance. After a rejection it can be called again. */
  readUtterance(): Promise<Utterance | undefined>;
  /** Called on a pause or a resumption from any source, and about once a second while audio plays. */
  onProgress(isPlaying: boolean): void;
  /** Called when the system voice fails on an English text, which is then skipped. */
  onEnglishError(): void;
  /** Called when a system control stops the player for good, which only a new request can undo. */
  onSystemStop(): void;
  /** Called when the audio has run out, with the error if one prevented more. */
  onEnd(error?: unknown): void;
}

/** Turns utterances into sound. It uses no JavaScript timer, since none fires while the screen is locked. */
export interface Speaker {
  hasEnglishVoice(): Promise<boolean>;
  /** Replaces the current request, which gets no further calls. */
  speak(request: SpeechRequest): void;
  pause(): void;
  resume(): void;
  /** Ends the request, deletes its audio and removes the lock screen's controls. */
  stop(): void;
}
