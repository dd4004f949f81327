import type { CyclesBySlot } from '@/domain/cycles/cycle';
import type { LibraryEdit } from '@/domain/library/arrangement';
import type { Settings } from '@/domain/settings/settings';
import { resolvePlaybackOptions, type PlaybackOptions } from '@/domain/speech/playback/options';
import { findNextParagraph, findPreviousParagraph } from '@/domain/speech/playback/passages';
import type { ListeningPosition } from '@/domain/speech/playback/position';
import { NO_SLEEP_TIMER } from '@/domain/speech/playback/sleepTimer';
import { isAppActive } from '@/services/device/foreground';
import { createObservableValue } from '@/services/device/observableValue';

import type { ListeningHistory } from './ListeningHistory';
import { PassageIterator, type PassageLocation } from './PassageIterator';
import type { ActivePlayback, FailedPlayback, Playback } from './playback';
import { SleepTimerStore } from './SleepTimerStore';
import type { Speaker, SpeechRequest } from './speaker';
import { loadSpeechSection, PlaybackError, type SpeechSources } from './speechSection';
import { createUtterance, getPassagePosition } from './utterances';
import type { VoiceLibrary } from './VoiceLibrary';
import type { VoicePackLoader } from './VoicePackLoader';

export interface PlaybackPreferences {
  settings: Settings;
  cycles: CyclesBySlot;
  edits: readonly LibraryEdit[];
}

interface PlaybackServices extends SpeechSources {
  speaker: Speaker;
  voices: VoiceLibrary;
  voicePacks: VoicePackLoader;
  history: ListeningHistory;
}

interface Session {
  controller: AbortController;
  options: PlaybackOptions;
  /** False while the text loads, when the speaker still holds the previous request. */
  isSpeaking: boolean;
}

/** Reads books aloud, whatever screen is open. It knows nothing of the Reader, its focus or its position. */
export class PlaybackController {
  readonly playback = createObservableValue<Playback>(null);
  readonly sleepTimer = new SleepTimerStore();
  private readonly services: PlaybackServices;
  private preferences: PlaybackPreferences;
  /** Undefined while the speaker has nothing to resume. */
  private session: Session | undefined;
  private isAutoStartEnabled = false;

  constructor(services: PlaybackServices, preferences: PlaybackPreferences) {
    this.services = services;
    this.preferences = preferences;
  }

  /** Restarts the current passage if the change affects it. */
  setPreferences(preferences: PlaybackPreferences): void {
    this.preferences = preferences;
    const playback = this.playback.getValue();
    if (playback?.status === 'failed' && playback.failure === 'voiceMissing') return this.handleVoiceChange();
    if (!playback || playback.status === 'failed' || !this.session) return;
    if (JSON.stringify(this.getOptions(playback.position)) === JSON.stringify(this.session.options)) return;
    if (playback.status === 'playing') void this.startPlayback(playback.position, playback.location);
    else this.releaseSpeaker();
  }

  /** Whether a playback that waits for its voice may start by itself. True only while its requester is on screen. */
  setAutoStart(isEnabled: boolean): void {
    this.isAutoStartEnabled = isEnabled;
  }

  /** Once its voice is on the phone, a waiting playback starts, or is left paused if nobody expects sound. */
  handleVoiceChange(): void {
    const playback = this.playback.getValue();
    if (playback?.status !== 'failed' || playback.failure !== 'voiceMissing') return;
    const download = this.services.voices.downloads.getValue()[this.preferences.settings.accent];
    if (download?.state !== 'complete') return;
    if (this.isAutoStartEnabled && isAppActive()) void this.startPlayback(playback.position);
    else this.playback.setValue({ status: 'paused', position: playback.position });
  }

  /** Resolves once the speaker has the text, or to the failure that prevents it. `location` is shown meanwhile. */
  async startPlayback(
    position: ListeningPosition,
    location?: PassageLocation,
  ): Promise<FailedPlayback | undefined> {
    const { speaker, voicePacks } = this.services;
    const options = this.getOptions(position);
    const controller = new AbortController();
    const { signal } = controller;
    // Paused and not stopped, so that the lock screen keeps its controls.
    speaker.pause();
    this.session?.controller.abort();
    this.session = { controller, options, isSpeaking: false };
    this.playback.setValue({ status: 'playing', position, location });
    try {
      const request = { position, options, edits: this.preferences.edits, signal };
      const iterator = new PassageIterator(
        this.services,
        request,
        await loadSpeechSection(this.services, request),
      );
      const voicePackBytes = await voicePacks.loadVoicePack(options.accent);
      if (!voicePackBytes) throw new PlaybackError('voiceMissing', position);
      if (signal.aborted) return undefined;
      this.session = { controller, options, isSpeaking: true };
      speaker.speak({ ...this.createCallbacks(iterator, signal), voicePackBytes, speed: options.speed });
      if (this.playback.getValue()?.status === 'paused') speaker.pause();
      return undefined;
    } catch (error) {
      return signal.aborted ? undefined : this.failPlayback(error, position);
    }
  }

  /** Returns false if there is nothing to pause or resume. */
  togglePause(): boolean {
    const playback = this.playback.getValue();
    if (!playback || playback.status === 'failed') return false;
    if (playback.status === 'playing') {
      this.pausePlayback();
    } else if (this.session) {
      this.updatePlayback({ status: 'playing' });
      if (this.session.isSpeaking) this.services.speaker.resume();
    } else {
      void this.startPlayback(playback.position, playback.location);
    }
    return true;
  }

  /** After the last paragraph comes the next section, whether or not speech would continue there by itself. */
  skipParagraph(direction: 'next' | 'previous'): void {
    const playback = this.playback.getValue();
    if (playback?.status === 'failed' || !playback?.location) return;
    const { section } = playback.location;
    const findParagraph = direction === 'next' ? findNextParagraph : findPreviousParagraph;
    const passage = findParagraph(section.passages, playback.position.paragraphIndex);
    if (passage) void this.startPlayback(getPassagePosition({ section, passage }), { section, passage });
    else if (section.nextStart) void this.startPlayback(section.nextStart);
    else if (section.hasContents) this.stopPlayback();
    else this.failPlayback(new PlaybackError('textUnavailable', playback.position), playback.position);
  }

  stopPlayback(): void {
    this.releaseSpeaker();
    this.sleepTimer.setTimer(NO_SLEEP_TIMER);
    this.playback.setValue(null);
  }

  /** Pauses and frees the speaker for another use. Resuming then restarts the current passage. */
  releaseSpeaker(): void {
    this.session?.controller.abort();
    this.session = undefined;
    this.services.speaker.stop();
    this.updatePlayback({ status: 'paused' });
  }

  private pausePlayback(): void {
    this.updatePlayback({ status: 'paused' });
    this.sleepTimer.recordProgress(false);
    this.services.speaker.pause();
  }

  private getOptions({ slot }: ListeningPosition): PlaybackOptions {
    return resolvePlaybackOptions(this.preferences.settings, this.preferences.cycles[slot]);
  }

  private createCallbacks(
    iterator: PassageIterator,
    signal: AbortSignal,
  ): Omit<SpeechRequest, 'voicePackBytes' | 'speed'> {
    return {
      readUtterance: async () => {
        const location = await iterator.readNextPassage();
        const { uiLang } = this.preferences.settings;
        return (
          location &&
          createUtterance(location, uiLang, () => signal.aborted || this.handlePassageStart(location))
        );
      },
      onProgress: (isPlaying) => {
        if (signal.aborted) return;
        this.updatePlayback({ status: isPlaying ? 'playing' : 'paused' });
        if (this.sleepTimer.recordProgress(isPlaying)) this.pausePlayback();
      },
      onEnglishError: () => signal.aborted || this.updatePlayback({ hasEnglishFailed: true }),
      onSystemStop: () => signal.aborted || this.releaseSpeaker(),
      onEnd: (error) => signal.aborted || this.handleEnd(iterator, error),
    };
  }

  private handlePassageStart(location: PassageLocation): void {
    const position = getPassagePosition(location);
    const isNewSection = this.playback.getValue()?.position.sectionId !== position.sectionId;
    this.updatePlayback({ position, location });
    this.services.history.savePosition(position);
    if (isNewSection && this.sleepTimer.recordSectionEnd()) this.pausePlayback();
  }

  private handleEnd({ section }: PassageIterator, error: unknown): void {
    const { history } = this.services;
    if (error) {
      history.savePosition(
        this.failPlayback(error, this.playback.getValue()?.position ?? section.start).position,
      );
      return;
    }
    if (section.nextStart) history.savePosition(section.nextStart);
    else if (section.hasContents) history.deletePosition(section.start.bookId);
    this.stopPlayback();
  }

  private failPlayback(error: unknown, currentPosition: ListeningPosition): FailedPlayback {
    if (!(error instanceof PlaybackError)) console.warn('speech failed', error);
    const { failure, position } =
      error instanceof PlaybackError ? error : new PlaybackError('audioFailed', currentPosition);
    const playback: FailedPlayback = { status: 'failed', position, failure };
    this.playback.setValue(playback);
    this.releaseSpeaker();
    return playback;
  }

  private updatePlayback(changes: Partial<ActivePlayback>): void {
    const playback = this.playback.getValue();
    if (!playback || playback.status === 'failed' || playback.status === changes.status) return;
    this.playback.setValue({ ...playback, ...changes });
  }
}
