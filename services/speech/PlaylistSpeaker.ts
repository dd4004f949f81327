import type { AudioPlaylist } from 'expo-audio';

import { parseVoicePack, type VoicePack } from '@/domain/speech/voicePack';

import type { AudioOutput } from './audioOutput';
import { ClipQueue } from './ClipQueue';
import { ClipRenderer } from './ClipRenderer';
import type { Speaker, SpeechRequest, Utterance } from './speaker';

const LOCK_SCREEN_OPTIONS = { showNextTrack: true, showPreviousTrack: true };

/**
 * Synthesises speech into files and plays them. One playlist serves every request until `stop`, because
 * Android cannot start its playback service again while the screen is locked.
 */
export class PlaylistSpeaker implements Speaker {
  private readonly output: AudioOutput;
  private readonly voicePacksByBytes = new WeakMap<Uint8Array, VoicePack>();
  private playlist: Promise<AudioPlaylist> | undefined;
  private request: SpeechRequest | undefined;
  private queue: ClipQueue | undefined;
  private isPaused = false;
  private isOnLockScreen = false;

  constructor(output: AudioOutput) {
    this.output = output;
  }

  hasEnglishVoice(): Promise<boolean> {
    return this.output.englishVoice.detectVoice();
  }

  speak(request: SpeechRequest): void {
    this.replaceRequest(request);
    this.startQueue(request).catch((error: unknown) => {
      if (this.request === request) request.onEnd(error);
    });
  }

  pause(): void {
    this.isPaused = true;
    this.queue?.setPaused(true);
  }

  resume(): void {
    this.isPaused = false;
    this.queue?.setPaused(false);
  }

  stop(): void {
    this.replaceRequest(undefined);
    // A playlist that failed to open was reported to its request.
    this.playlist?.then(releasePlaylist, () => {});
    this.playlist = undefined;
    this.isOnLockScreen = false;
  }

  private replaceRequest(request: SpeechRequest | undefined): void {
    const { queue } = this;
    this.queue = undefined;
    this.request = request;
    this.isPaused = false;
    queue?.dispose();
  }

  private async startQueue(request: SpeechRequest): Promise<void> {
    this.playlist ??= this.openPlaylist();
    const playlist = await this.playlist;
    if (this.request !== request) return;
    const { clipFiles, englishVoice } = this.output;
    this.queue = new ClipQueue({
      request,
      playlist,
      englishVoice,
      renderer: new ClipRenderer(request, this.getVoicePack(request.voicePackBytes), clipFiles),
      showMetadata: (utterance) => this.showMetadata(playlist, utterance),
    });
    if (this.isPaused) this.queue.setPaused(true);
    await this.queue.fillQueue();
  }

  private async openPlaylist(): Promise<AudioPlaylist> {
    const playlist = await this.output.openPlaylist();
    playlist.addListener('playlistStatusUpdate', (status) => this.queue?.handleStatus(status));
    return playlist;
  }

  private getVoicePack(bytes: Uint8Array): VoicePack {
    const voicePack = this.voicePacksByBytes.get(bytes) ?? parseVoicePack(bytes);
    this.voicePacksByBytes.set(bytes, voicePack);
    return voicePack;
  }

  private showMetadata(playlist: AudioPlaylist, { title, subtitle }: Utterance): void {
    const metadata = { title, artist: subtitle };
    if (this.isOnLockScreen) playlist.updateLockScreenMetadata(metadata);
    else playlist.setActiveForLockScreen(true, metadata, LOCK_SCREEN_OPTIONS);
    this.isOnLockScreen = true;
  }
}

/** `destroy` unregisters the playlist, and only `release` frees its native player at once. */
function releasePlaylist(playlist: AudioPlaylist): void {
  playlist.removeAllListeners('playlistStatusUpdate');
  playlist.destroy();
  playlist.release();
}
