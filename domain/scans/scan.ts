import type { ScanInputErrorCode } from '@/domain/ocr/errors';
import type { HeadingStyle, PageQuality, RecognizedPage, TextRange } from '@/domain/ocr/types';

const SCAN_ID_PREFIX = 'scan-';

export const SCAN_LANGUAGES = ['he', 'yi'] as const;
export type ScanLanguage = (typeof SCAN_LANGUAGES)[number];

export const BLOCK_KINDS = ['heading1', 'heading2', 'paragraph'] as const;
export type BlockKind = (typeof BLOCK_KINDS)[number];

/** `rejected`: the server refused the upload. `declined`: the publisher refused or deleted the scan. */
export const SEND_STATES = ['queued', 'rejected', 'sent', 'approved', 'declined'] as const;
export type SendState = (typeof SEND_STATES)[number];

/** In order. Heading levels are assigned on entering `inReview`, and only `saved` pages are part of the book. */
export const PAGE_STATES = ['pending', 'recognized', 'inReview', 'saved'] as const;
export type PageState = (typeof PAGE_STATES)[number];

export type PageFailure = ScanInputErrorCode | 'recognitionFailed';

export interface Scan {
  /** Also the id of the book. */
  id: string;
  title: string;
  language: ScanLanguage;
  /** Increases with every change of the saved text. */
  revision: number;
  isPaused: boolean;
  sendState: SendState | null;
  /** The revision that the user agreed to send, to which `sendState` applies. */
  sentRevision: number | null;
  pageCount: number;
  pendingPageCount: number;
  savedPageCount: number;
}

export interface ScanBlock {
  /** Unique within the page, and unchanged by edits. */
  id: number;
  kind: BlockKind;
  text: string;
  doubtfulWords: TextRange[];
  /** Set if the recogniser found a heading. */
  headingStyle: HeadingStyle | null;
}

export interface ScanPage {
  /** Increases in page order. */
  id: number;
  scanId: string;
  fileName: string;
  /** Null for a photo. */
  pdfPageIndex: number | null;
  state: PageState;
  failure: PageFailure | null;
  quality: PageQuality | null;
  quarterTurns: RecognizedPage['quarterTurns'];
  endsMidParagraph: boolean;
  blocks: ScanBlock[];
}

export function formatScanId(uuid: string): string {
  return SCAN_ID_PREFIX + uuid;
}

/** True for the id of a scan, and for the id of one of its sections. */
export function isScanId(id: string): boolean {
  return /^scan-[0-9a-f]{8}-/.test(id);
}

export function isSavedScan(scan: Scan): boolean {
  return scan.savedPageCount > 0;
}

export function hasUnsavedPages(scan: Scan): boolean {
  return scan.savedPageCount < scan.pageCount;
}

/** Returns `changed` if the text was edited after the user agreed to send it. */
export function getSendStatus({ sendState, sentRevision, revision }: Scan): SendState | 'unsent' | 'changed' {
  if (!sendState) return 'unsent';
  return sentRevision === revision ? sendState : 'changed';
}
