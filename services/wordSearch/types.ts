import type { Language } from '@/domain/language';
import type { RichText } from '@/domain/text/richText';
import type { Observable } from '@/services/device/observable';

export type WordHitSource =
  | { kind: 'text'; language: Language }
  | {
      kind: 'commentary';
      commentatorId: string;
      nameEn: string;
      nameHe: string;
      /** The index of the comment among this commentator's comments on the paragraph. */
      commentIndex: number;
      language: Language;
    };

export interface WordHit {
  bookId: string;
  sectionId: string;
  /** The reference of the section. */
  ref: string;
  refHe: string;
  paragraphIndex: number;
  paragraphNumber: number;
  source: WordHitSource;
  /** A short excerpt of the original text, with the matched words as bold spans. */
  context: RichText;
}

export interface WordSearchOptions {
  /** Absent for all indexed books. */
  bookIds?: readonly string[];
  limit: number;
}

export interface WordSearchResult {
  hits: WordHit[];
  hasMore: boolean;
}

export interface WordIndexStatus {
  /** The installed books whose index is missing, incomplete or outdated. */
  pendingBookCount: number;
  hasFailed: boolean;
}

export interface WordSearch {
  /** Any `query` is valid. Rejects only if the index or a downloaded book is unreadable. */
  searchWords(query: string, options: WordSearchOptions): Promise<WordSearchResult>;
  status: Observable<WordIndexStatus>;
  dispose(): Promise<void>;
}
