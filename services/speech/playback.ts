import type { ListeningPosition, PlaybackFailure } from '@/domain/speech/playback/position';

import type { PassageLocation } from './PassageIterator';

export interface ActivePlayback {
  status: 'playing' | 'paused';
  position: ListeningPosition;
  /** Absent until the first passage is heard. */
  location?: PassageLocation;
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
  return (
    playback.status !== 'failed' && !!(playback.location?.section.skipsEnglish || playback.hasEnglishFailed)
  );
}
