import { listCommentatorIds } from '@/domain/cycles/cycle';
import { arrangeContents, type LibraryEdit } from '@/domain/library/arrangement';
import { getRootCategoryId } from '@/domain/library/catalog';
import { findSectionOutline, getDisplayRefs } from '@/domain/library/contents';
import type { BookContents, Section } from '@/domain/library/types';
import type { PlaybackOptions } from '@/domain/speech/playback/options';
import { listPassages, type Passage } from '@/domain/speech/playback/passages';
import {
  getParagraphStart,
  type ListeningPosition,
  type PlaybackFailure,
} from '@/domain/speech/playback/position';
import { isYiddishPublisherSection } from '@/domain/speech/playback/yiddish';
import { RequestError } from '@/services/api/client';
import { loadBookContents } from '@/services/library/contents';
import { loadSection, prefetchSection, type SectionSources } from '@/services/library/sections';
import type { ScanLibrary } from '@/services/scans/scanLibrary';

import type { Speaker } from './speaker';
import { loadVowelledPassages } from './vowels';

export interface SpeechSources extends SectionSources {
  scans: Pick<ScanLibrary, 'getSpeechPermission'>;
  speaker: Pick<Speaker, 'hasEnglishVoice'>;
}

/** Everything that is spoken of one section. */
export interface SpeechSection {
  start: ListeningPosition;
  /** The start of the next section in the user's arrangement. */
  nextStart: ListeningPosition | undefined;
  /** False if the book's contents did not load. An undefined `nextStart` is then not the end of the book. */
  hasContents: boolean;
  /** With the user's own names applied. */
  names: Pick<Section, 'ref' | 'refHe'>;
  passages: Passage[];
  hasVerses: boolean;
  isYiddish: boolean;
  /** True if English passages were left out for lack of a system voice. */
  skipsEnglish: boolean;
}

export interface SpeechSectionRequest {
  position: ListeningPosition;
  options: PlaybackOptions;
  edits: readonly LibraryEdit[];
  signal: AbortSignal;
}

export class PlaybackError extends Error {
  readonly failure: PlaybackFailure;
  /** Where a retry starts. */
  readonly position: ListeningPosition;

  constructor(failure: PlaybackFailure, position: ListeningPosition, cause?: unknown) {
    super(`cannot speak section ${position.sectionId}: ${failure}`, { cause });
    this.failure = failure;
    this.position = position;
  }
}

/** Rejects with a `PlaybackError` unless the section at `position` may be spoken and has all its vowels. */
export async function loadSpeechSection(
  sources: SpeechSources,
  request: SpeechSectionRequest,
): Promise<SpeechSection> {
  const { position, options, edits, signal } = request;
  const rejectWith = (failure: PlaybackFailure) => (cause: unknown) => {
    throw new PlaybackError(failure, position, cause);
  };
  const permission = sources.scans.getSpeechPermission(position.bookId);
  if (permission.kind !== 'allowed') throw new PlaybackError('awaitingApproval', position);

  const [section, contents] = await Promise.all([
    loadSpokenSection(sources, request).catch(rejectWith('textUnavailable')),
    // Without the contents the section is still spoken.
    loadBookContents(sources, position.bookId).catch(() => undefined),
  ]);
  const isYiddish = permission.language === 'yi' || isYiddishPublisherSection(section);
  const allPassages = isYiddish
    ? listPassages(section, options)
    : await loadVowelledPassages(sources, section, options, signal).catch(rejectWith('vowelsNeeded'));
  const hebrewPassages = allPassages.filter(({ text }) => text.language !== 'en');
  const skipsEnglish =
    hebrewPassages.length < allPassages.length && !(await sources.speaker.hasEnglishVoice());
  if (skipsEnglish && hebrewPassages.length === 0) throw new PlaybackError('noEnglishVoice', position);

  const outline = contents && findSectionOutline(arrangeContents(contents, edits, section.id), section.id);
  const start = { ...getParagraphStart(position, 0), ...getDisplayRefs(section.categoryId, section) };
  return {
    start,
    nextStart: contents && findSectionStart(contents, outline?.nextSectionId, start),
    hasContents: !!contents,
    names: outline ?? start,
    passages: skipsEnglish ? hebrewPassages : allPassages,
    hasVerses: getRootCategoryId(section.categoryId) === 'tanakh',
    isYiddish,
    skipsEnglish,
  };
}

/** A cached section can have more commentaries than are spoken, and those are not worth vowelising. */
async function loadSpokenSection(
  sources: SectionSources,
  { position, options }: SpeechSectionRequest,
): Promise<Section> {
  const commentatorIds = listCommentatorIds([options]);
  // Cached, because a skip or a change of speed loads the section again, perhaps with no connection.
  await prefetchSection(sources, position.sectionId, commentatorIds).catch((error: unknown) => {
    if (error instanceof RequestError) throw error;
    console.warn(`section ${position.sectionId} was not cached`, error);
  });
  const section = await loadSection(sources, position.sectionId, commentatorIds);
  const commentaries = section.commentaries.filter(({ commentatorId }) =>
    commentatorIds.includes(commentatorId),
  );
  return { ...section, commentaries };
}

function findSectionStart(
  { book, sections }: BookContents,
  sectionId: string | null | undefined,
  start: ListeningPosition,
): ListeningPosition | undefined {
  const section = sections.find(({ id }) => id === sectionId);
  return section && { ...start, sectionId: section.id, ...getDisplayRefs(book.categoryId, section) };
}
