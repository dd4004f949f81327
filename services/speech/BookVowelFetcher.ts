import type { BookContents } from '@/domain/library/types';
import { isYiddishPublisherSection } from '@/domain/speech/playback/yiddish';
import { RequestError } from '@/services/api/client';
import { createObservableValue } from '@/services/device/observableValue';
import { getFailure } from '@/services/downloads/errors';
import type { DownloadFailure } from '@/services/downloads/types';
import { loadSection, prefetchSection, type SectionSources } from '@/services/library/sections';
import { markBookVowelled } from '@/services/storage/vowels';

import { prefetchVowels } from './vowels';

export interface VowelFetch {
  finishedCount: number;
  sectionCount: number;
  failure: DownloadFailure | null;
}

/** Fetches whole books' vowels, whatever screen is open. A new attempt skips the sections that are stored. */
export class BookVowelFetcher {
  /** By book id. An entry exists while its fetch runs, and after a failure. */
  readonly fetches = createObservableValue<Readonly<Record<string, VowelFetch | undefined>>>({});
  private readonly sources: SectionSources;
  private readonly controllersByBookId = new Map<string, AbortController>();

  constructor(sources: SectionSources) {
    this.sources = sources;
  }

  async fetchBookVowels({ book, sections }: BookContents, commentatorIds: string[]): Promise<void> {
    this.controllersByBookId.get(book.id)?.abort();
    const controller = new AbortController();
    const { signal } = controller;
    this.controllersByBookId.set(book.id, controller);
    let progress: VowelFetch = { finishedCount: 0, sectionCount: sections.length, failure: null };
    try {
      for (const [finishedCount, { id }] of sections.entries()) {
        progress = { ...progress, finishedCount };
        this.setFetch(book.id, progress);
        await this.fetchSectionVowels(id, commentatorIds, signal);
        if (signal.aborted) return;
      }
      await markBookVowelled(this.sources.database, book.id, commentatorIds);
      this.setFetch(book.id, undefined);
    } catch (error) {
      if (!signal.aborted) this.setFetch(book.id, { ...progress, failure: getFailure(error) });
    }
  }

  /** Keeps the sections that have arrived. */
  cancelFetch(bookId: string): void {
    this.controllersByBookId.get(bookId)?.abort();
    this.setFetch(bookId, undefined);
  }

  dispose(): void {
    for (const controller of this.controllersByBookId.values()) controller.abort();
  }

  private async fetchSectionVowels(
    sectionId: string,
    commentatorIds: string[],
    signal: AbortSignal,
  ): Promise<void> {
    try {
      // Vowels are of no use offline without their text.
      await prefetchSection(this.sources, sectionId, commentatorIds);
    } catch (error) {
      if (error instanceof RequestError && error.code === 'no_text') return;
      throw error;
    }
    const section = await loadSection(this.sources, sectionId, commentatorIds);
    if (!isYiddishPublisherSection(section)) await prefetchVowels(this.sources, section, signal);
  }

  private setFetch(bookId: string, fetch: VowelFetch | undefined): void {
    this.fetches.setValue({ ...this.fetches.getValue(), [bookId]: fetch });
  }
}
