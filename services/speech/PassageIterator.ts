import { findPassageIndex, type Passage } from '@/domain/speech/playback/passages';
import type { ListeningPosition } from '@/domain/speech/playback/position';

import {
  loadSpeechSection,
  PlaybackError,
  type SpeechSection,
  type SpeechSectionRequest,
  type SpeechSources,
} from './speechSection';

/** A passage in its section. */
export interface PassageLocation {
  section: SpeechSection;
  passage: Passage;
}

/** Yields the passages from a position on, and loads each next section when its turn comes. */
export class PassageIterator {
  /** The section that is being read. */
  section: SpeechSection;
  private readonly sources: SpeechSources;
  private readonly request: SpeechSectionRequest;
  private passageIndex: number;

  constructor(sources: SpeechSources, request: SpeechSectionRequest, section: SpeechSection) {
    this.sources = sources;
    this.request = request;
    this.section = section;
    this.passageIndex = findPassageIndex(section.passages, request.position);
  }

  /** Resolves to undefined after the last passage. A rejection consumes nothing. */
  async readNextPassage(): Promise<PassageLocation | undefined> {
    const { options, signal } = this.request;
    while (this.passageIndex >= this.section.passages.length) {
      if (!options.continueChapter || signal.aborted) return undefined;
      const position = await this.loadNextStart();
      if (!position) return undefined;
      this.section = await loadSpeechSection(this.sources, { ...this.request, position });
      this.passageIndex = 0;
    }
    const passage = this.section.passages[this.passageIndex];
    this.passageIndex += 1;
    return passage && { section: this.section, passage };
  }

  /** Requests the contents again if they did not load. Resolves to undefined only at the end of the book. */
  private async loadNextStart(): Promise<ListeningPosition | undefined> {
    if (this.section.hasContents) return this.section.nextStart;
    const { start, passages } = this.section;
    const position = { ...start, paragraphIndex: passages.at(-1)?.paragraphIndex ?? 0 };
    const section = await loadSpeechSection(this.sources, { ...this.request, position });
    if (!section.hasContents) throw new PlaybackError('textUnavailable', position);
    this.section = section;
    return section.nextStart;
  }
}
