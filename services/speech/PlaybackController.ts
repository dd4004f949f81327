import type { CyclesBySlot } from '@/domain/cycles/cycle';
import type { LibraryEdit } from '@/domain/library/arrangement';
import type { Settings } from '@/domain/settings/settings';
import { resolvePlaybackOptions, type PlaybackOptions } from '@/domain/speech/playback/options';
import { findNextParagraph, findPreviousParagraph } from '@/domain/speech/playback/passages';
import type { ListeningPosition } from '@/domain/speech/playback/position';
import { NO_SLEEP_TIMER } from '@/domain/speech/playback/sleepTimer';

import type { ListeningHistory } from './ListeningHistory';
import type { ActivePlayback, FailedPlayback, Playback } from './playback';
import { loadScript, PlaybackError, type ScriptSources } from './script';
import { ScriptReader, type Cue } from './ScriptReader';
import { SleepTimerStore } from './SleepTimerStore';
import type { Speaker, SpeechRequest } from './speaker';
import { createUtterance, getCuePosition } from './utterances';
import { ValueStore } from './ValueStore';
import type { VoiceLibrary } from './VoiceLibrary';

export interface PlaybackPreferences {
  settings: Settings;
  cycles: CyclesBySlot;
  edits: readonly LibraryEdit[];
}

interface PlaybackServices extends ScriptSources {
  speaker: Speaker;
  voices: VoiceLibrary;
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
  readonly playback = new ValueStore<Playback>(null);
  readonly sleepTimer = new SleepTimerStore();
  private readonly services: PlaybackServices;
  private preferences: PlaybackPreferences;
  /** Undefined while the speaker has nothing to resume. */
  private session: Session | undefined;

  constructor(services: PlaybackServices, preferences: PlaybackPreferences) {
    this.services = services;
    this.preferences = preferences;
  }

  /** Restarts the current passage if the change affects it. */
  setPreferences(preferences: PlaybackPreferences): void {
    this.preferences = preferences;
    const playback = this.playback.getValue();
    if (playback?.status === 'failed' && playback.failure === 'voiceMissing') return this.resumeWithVoice();
    if (!playback || playback.status === 'failed' || !this.session) return;
    if (JSON.stringify(this.getOptions(playback.position)) === JSON.stringify(this.session.options)) return;
    if (playback.status === 'playing') void this.startPlayback(playback.position, playback.cue);
    else this.releaseSpeaker();
  }

  /** Starts the playback that waits for a voice, if that voice is now on the phone. */
  resumeWithVoice(): void {
    const playback = this.playback.getValue();
    if (playback?.status !== 'failed' || playback.failure !== 'voiceMissing') return;
    const download = this.services.voices.downloads.getValue()[this.preferences.settings.accent];
    if (download?.state === 'complete') void this.startPlayback(playback.position);
  }

  /** Resolves once the speaker has the text, or to the failure that prevents it. `cue` is shown meanwhile. */
  async startPlayback(position: ListeningPosition, cue?: Cue): Promise<FailedPlayback | undefined> {
    const { speaker, voices } = this.services;
    const options = this.getOptions(position);
    const controller = new AbortController();
    const { signal } = controller;
    // Paused and not stopped, so that the lock screen keeps its controls.
    speaker.pause();
    this.session?.controller.abort();
    this.session = { controller, options, isSpeaking: false };
    this.playback.setValue({ status: 'playing', position, cue });
    try {
      const request = { position, options, edits: this.preferences.edits, signal };
      const reader = new ScriptReader(this.services, request, await loadScript(this.services, request));
      const voicePackBytes = await voices.readVoicePack(options.accent);
      if (!voicePackBytes) throw new PlaybackError('voiceMissing', position);
      if (signal.aborted) return undefined;
      this.session = { controller, options, isSpeaking: true };
      speaker.speak({ ...this.createCallbacks(reader, signal), voicePackBytes, speed: options.speed });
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
      void this.startPlayback(playback.position, playback.cue);
    }
    return true;
  }

  /** After the last paragraph comes the next section, whether or not speech would continue there by itself. */
  skipParagraph(direction: 'next' | 'previous'): void {
    const playback = this.playback.getValue();
    if (playback?.status === 'failed' || !playback?.cue) return;
    const { script } = playback.cue;
    const findParagraph = direction === 'next' ? findNextParagraph : findPreviousParagraph;
    const passage = findParagraph(script.passages, playback.position.paragraphIndex);
    if (passage) void this.startPlayback(getCuePosition({ script, passage }), { script, passage });
    else if (script.nextStart) void this.startPlayback(script.nextStart);
    else this.stopPlayback();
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
    reader: ScriptReader,
    signal: AbortSignal,
  ): Omit<SpeechRequest, 'voicePackBytes' | 'speed'> {
    return {
      readUtterance: async () => {
        const cue = await reader.readCue();
        const { uiLang } = this.preferences.settings;
        return cue && createUtterance(cue, uiLang, () => signal.aborted || this.handleCue(cue));
      },
      onProgress: (isPlaying) => {
        if (signal.aborted) return;
        this.updatePlayback({ status: isPlaying ? 'playing' : 'paused' });
        if (this.sleepTimer.recordProgress(isPlaying)) this.pausePlayback();
      },
      onEnglishError: () => signal.aborted || this.updatePlayback({ hasEnglishFailed: true }),
      onEnd: (error) => signal.aborted || this.handleEnd(reader, error),
    };
  }

  private handleCue(cue: Cue): void {
    const position = getCuePosition(cue);
    const isNewSection = this.playback.getValue()?.position.sectionId !== position.sectionId;
    this.updatePlayback({ position, cue });
    this.services.history.savePosition(position);
    if (isNewSection && this.sleepTimer.recordSectionEnd()) this.pausePlayback();
  }

  private handleEnd({ script }: ScriptReader, error: unknown): void {
    const { history } = this.services;
    if (error) {
      history.savePosition(
        this.failPlayback(error, this.playback.getValue()?.position ?? script.start).position,
      );
      return;
    }
    if (script.nextStart) history.savePosition(script.nextStart);
    else history.deletePosition(script.start.bookId);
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
