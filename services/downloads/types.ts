import type { BookContents, Section } from '@/domain/library/types';
import type { Observable } from '@/services/device/observable';

/** `preparing`: the server is building the files. `waiting`: the device is offline, which uses no retry. */
export type DownloadState =
  'preparing' | 'queued' | 'downloading' | 'waiting' | 'paused' | 'complete' | 'failed';

export type DownloadFailure =
  'network' | 'diskFull' | 'corruptFile' | 'rangeUnsupported' | 'noText' | 'server';

export interface BookDownload {
  bookId: string;
  state: DownloadState;
  /** Bytes of the book's files on the device. Equals `totalBytes` in the state `complete`. */
  downloadedBytes: number;
  /** 0 until the server has listed the book's files. */
  totalBytes: number;
  /** Set only in the state `failed`. */
  failure: DownloadFailure | null;
  /** Identifies the installed edition's files, also while an update is being fetched. Null until the book is readable. */
  revision: string | null;
}

export interface DownloadedSection {
  section: Section;
  /** The requested commentators that apply to this book but are not installed yet. */
  missingCommentatorIds: string[];
}

export interface DownloadManager {
  /** By book id; a book with no entry is not downloaded. Unchanged entries keep their identity between snapshots. */
  downloads: Observable<Readonly<Record<string, BookDownload>>>;
  /** Resolves once the books are queued. Paused and failed books resume; installed books are left as they are. */
  queueBooks(bookIds: readonly string[]): Promise<void>;
  pauseDownload(bookId: string): Promise<void>;
  /** Continues a paused download, or retries a failed one. */
  resumeDownload(bookId: string): Promise<void>;
  /** Stops the downloads and deletes the books' files, including an installed edition. */
  removeDownloads(bookIds: readonly string[]): Promise<void>;
  /** Sets the commentators of the user's cycles, and fetches those that installed books lack. Call it at launch and after each edit. */
  setCommentatorIds(commentatorIds: readonly string[]): void;
  /** Resolves to undefined if the book is not installed. Never uses the network. */
  readContents(bookId: string): Promise<BookContents | undefined>;
  /** Resolves to undefined if the section's book is not installed. Never uses the network. */
  readSection(sectionId: string, commentatorIds: readonly string[]): Promise<DownloadedSection | undefined>;
  dispose(): void;
}

/** Access to the files of one flat directory that the operating system does not purge. */
export interface FileStore {
  listFileNames(): Promise<string[]>;
  /** Resolves to 0 if the file does not exist. */
  getFileSize(fileName: string): Promise<number>;
  /** Creates the file if it does not exist. Rejects with `DownloadError('diskFull')` if there is no space. */
  appendBytes(fileName: string, bytes: Uint8Array): Promise<void>;
  readBytes(fileName: string, offset: number, byteCount: number): Promise<Uint8Array>;
  /** Resolves to the SHA-256 of the file in lower-case hexadecimal. */
  computeSha256(fileName: string): Promise<string>;
  /** Does nothing if the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
  /** Resolves in a later turn of the event loop, also while the screen is locked. */
  yieldThread(): Promise<void>;
}

export interface RangeResponse {
  status: number;
  contentRange: string | null;
  /** Resolves to the next bytes of the body, or to undefined at its end. Rejects if the connection is lost. */
  readChunk(): Promise<Uint8Array | undefined>;
}

export interface Transport {
  /** Sends a GET and resolves when the response headers arrive. Rejects if the connection fails. */
  requestRange(url: string, headers: Record<string, string>, signal: AbortSignal): Promise<RangeResponse>;
}
