import type { ListeningPosition, PlaybackFailure } from '@/domain/speech/playback/position';

import type { Cue } from './ScriptReader';

export interface ActivePlayback {
  status: 'playing' | 'paused';
  position: ListeningPosition;
  /** Absent until the first passage is heard. */
  cue?: Cue;
  hasEnglishFailed?: boolean;
}

export interface FailedPlayback {
  status: 'failed';
  position: ListeningPosition;
  failure: PlaybackFailure;
}

/** Null while nothing is being read. */
export type Playback = ActivePlayback | FailedPlayback | null;

export function isEnglishSkipped(playback: NonNullable<Playback>): boolean {
  return playback.status !== 'failed' && !!(playback.cue?.script.skipsEnglish || playback.hasEnglishFailed);
}
