import type { AudioPlaylist, AudioPlaylistStatus } from 'expo-audio';
import { Platform } from 'react-native';

import type { EnglishVoice } from './audioOutput';
import type { Clip, ClipRenderer } from './ClipRenderer';
import type { SpeechRequest, Utterance } from './speaker';

/** Covers a slow request for the next chapter. iOS suspends the app soon after the audio runs out. */
const QUEUE_SECONDS = 300;
/** The lock screen's Next and Previous move by one clip. */
const CLIP_SECONDS = 20;
/** Played clips that stay on disk for the lock screen's Previous. */
const RETAINED_CLIP_COUNT = 10;

interface ClipQueueDependencies {
  request: SpeechRequest;
  playlist: AudioPlaylist;
  renderer: ClipRenderer;
  englishVoice: EnglishVoice;
  showMetadata(utterance: Utterance): void;
}

/**
 * On Android, a car's Stop key or a dismissed media notification leaves ExoPlayer idle, and expo-audio never
 * prepares it again. On iOS the same fields describe a paused clip that is still loading.
 */
function isPlayerStopped({ playing, isLoaded, isBuffering }: AudioPlaylistStatus): boolean {
  return Platform.OS === 'android' && !playing && !isLoaded && !isBuffering;
}

/**
 * Plays one request. The native playlist advances and obeys the lock screen by itself; this class follows
 * its status events, and refills it from them.
 */
export class ClipQueue {
  private readonly dependencies: ClipQueueDependencies;
  /** Mirrors the playlist. */
  private clips: Clip[] = [];
  private currentIndex = -1;
  private firstRetainedIndex = 0;
  private utterance: Utterance | undefined;
  private spokenClip: Clip | undefined;
  /** True while playback waits for the clip after `currentIndex`. */
  private isStarved = true;
  private isPaused = false;
  private isFilling = false;
  private isDisposed = false;

  constructor(dependencies: ClipQueueDependencies) {
    this.dependencies = dependencies;
  }

  /** A failure is reported only once the queued audio has run out. Until then each new clip retries. */
  async fillQueue(): Promise<void> {
    if (this.isFilling) return;
    this.isFilling = true;
    const { request, renderer, playlist } = this.dependencies;
    let failure: unknown;
    try {
      while (!this.isDisposed && this.getQueuedSeconds() < QUEUE_SECONDS) {
        // While the listener waits, one phrase is enough.
        const clip = await renderer.renderClip(this.isStarved ? 0 : CLIP_SECONDS);
        if (!clip || this.isDisposed) break;
        this.clips.push(clip);
        playlist.add({ uri: clip.uri });
        if (this.isStarved) this.playClip(this.clips.length - 1);
      }
    } catch (error) {
      failure = error;
    }
    this.isFilling = false;
    if (this.isStarved && !this.isDisposed) request.onEnd(failure);
  }

  setPaused(isPaused: boolean): void {
    const { playlist } = this.dependencies;
    this.isPaused = isPaused;
    if (isPaused) playlist.pause();
    else if (!this.isStarved) playlist.play();
    this.updateEnglishVoice();
  }

  handleStatus(event: AudioPlaylistStatus): void {
    const { request, playlist } = this.dependencies;
    // Android adds this undeclared field when a file cannot be played.
    if ('error' in event) return request.onEnd(new Error(`playback failed: ${JSON.stringify(event.error)}`));
    // An event alone can show a finished playlist as not loaded, and the status alone can precede an error event.
    if (isPlayerStopped(event) && isPlayerStopped(playlist.currentStatus)) return request.onSystemStop();
    if (this.isStarved) return;
    if (event.didJustFinish && event.trackCount === this.currentIndex + 1) {
      this.isPaused = false;
      return this.playClip(event.trackCount);
    }
    // An event can predate the last command, so the status is read afresh.
    const { currentIndex, playing, isLoaded, isBuffering } = playlist.currentStatus;
    if (playing || (isLoaded && !isBuffering)) this.isPaused = !playing;
    if (currentIndex !== this.currentIndex) this.enterClip(currentIndex);
    this.updateEnglishVoice();
    if (!this.isDisposed) request.onProgress(!this.isPaused);
  }

  dispose(): void {
    this.isDisposed = true;
    this.updateEnglishVoice();
    this.dependencies.playlist.clear();
    this.dependencies.renderer.dispose();
  }

  private getQueuedSeconds(): number {
    return this.clips.slice(this.currentIndex + 1).reduce((sum, clip) => sum + clip.durationSeconds, 0);
  }

  /** Plays the clip at `index`, or waits for it if it has not been rendered. */
  private playClip(index: number): void {
    const { playlist } = this.dependencies;
    this.isStarved = index >= this.clips.length;
    if (this.isStarved) {
      void this.fillQueue();
    } else {
      playlist.skipTo(index);
      if (!this.isPaused) playlist.play();
      this.enterClip(index);
    }
    this.updateEnglishVoice();
  }

  private enterClip(index: number): void {
    const clip = this.clips[index];
    if (!clip) return;
    if (index <= this.firstRetainedIndex && this.firstRetainedIndex > 0) return this.dropDeletedClips();
    this.currentIndex = index;
    const expiredClips = this.clips.slice(this.firstRetainedIndex, Math.max(0, index - RETAINED_CLIP_COUNT));
    for (const expiredClip of expiredClips) this.dependencies.renderer.deleteClip(expiredClip);
    this.firstRetainedIndex += expiredClips.length;
    if (clip.utterance !== this.utterance) {
      this.utterance = clip.utterance;
      this.dependencies.showMetadata(clip.utterance);
      clip.utterance.onStart();
    }
    void this.fillQueue();
  }

  /** Restarts at the oldest retained clip, so that Previous cannot reach a deleted file. */
  private dropDeletedClips(): void {
    const { playlist } = this.dependencies;
    this.clips = this.clips.slice(this.firstRetainedIndex);
    this.firstRetainedIndex = 0;
    playlist.clear();
    for (const { uri } of this.clips) playlist.add({ uri });
    this.playClip(0);
  }

  /** The system voice speaks over a silent clip, which keeps the app running and the lock screen in control. */
  private updateEnglishVoice(): void {
    const { request, englishVoice } = this.dependencies;
    const isAudible = !this.isPaused && !this.isStarved && !this.isDisposed;
    const currentClip = this.clips[this.currentIndex];
    const clip = isAudible && currentClip?.englishText ? currentClip : undefined;
    if (clip === this.spokenClip) return;
    if (this.spokenClip) englishVoice.stop();
    this.spokenClip = clip;
    if (!clip?.englishText) return;
    englishVoice.speak(clip.englishText, request.speed, (hasFailed) => {
      this.spokenClip = undefined;
      if (hasFailed) request.onEnglishError();
      this.playClip(this.currentIndex + 1);
    });
  }
}
