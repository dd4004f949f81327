import { TEXT_MAX_AGE_MS } from '@/constants/config';

import { getFailure } from './errors';
import { checkForUpdate, installEdition, type InstallerContext } from './installer';
import type { DownloadRecord } from './recordStore';
import { recordFailedAttempt, type RetryState } from './retries';
import type { DownloadFailure } from './types';

const FIRST_POLL_DELAY_MS = 500;
const MAX_POLL_DELAY_MS = 5000;
const UPDATE_CHECK_RETRY_DELAY_MS = 60 * 60 * 1000;
/** Only the head of the queue contacts the server, so that a category does not start hundreds of builds. */
const MAX_STARTED_BOOK_COUNT = 3;

interface Backoff extends RetryState {
  dueAt: number;
  pollCount: number;
}

interface Attempt {
  record: DownloadRecord;
  controller: AbortController;
  completion: Promise<void>;
}

/** Runs one attempt at a time: the first queued book that is due, or else a check for an updated edition. */
export class DownloadScheduler {
  private readonly context: InstallerContext;
  private readonly backoffsByBookId = new Map<string, Backoff>();
  private attempt: Attempt | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isEnabled = false;

  constructor(context: InstallerContext) {
    this.context = context;
    context.store.addListener(() => this.scheduleAttempt());
  }

  /** Continues at once with all retries restored, since earlier failures can be due to the interruption. */
  startAttempts(): void {
    this.isEnabled = true;
    this.backoffsByBookId.clear();
    this.scheduleAttempt();
  }

  stopAttempts(): void {
    this.isEnabled = false;
    this.scheduleAttempt();
  }

  /** Resolves when no attempt writes to the files of `bookId`. */
  async waitForAttempt(bookId: string): Promise<void> {
    if (this.attempt?.record.bookId === bookId) await this.attempt.completion;
  }

  private scheduleAttempt(): void {
    const { store } = this.context;
    clearTimeout(this.timer);
    for (const bookId of this.backoffsByBookId.keys()) {
      if (store.getRecord(bookId)?.status !== 'active') this.backoffsByBookId.delete(bookId);
    }
    const queue = store.listRecords().filter(({ status }) => status === 'active');
    if (this.attempt) {
      if (this.isObsolete(this.attempt, queue)) this.attempt.controller.abort();
      return;
    }
    if (!this.isEnabled) return;
    if (queue.length > 0) this.scheduleDownload(queue.slice(0, MAX_STARTED_BOOK_COUNT));
    else this.scheduleUpdateCheck();
  }

  /** A download gives way to a pause or a removal, and an update check also to any download. */
  private isObsolete({ record }: Attempt, queue: DownloadRecord[]): boolean {
    if (!this.isEnabled || this.context.store.getRecord(record.bookId)?.status !== record.status) return true;
    return record.status === 'complete' && queue.length > 0;
  }

  private scheduleDownload(records: DownloadRecord[]): void {
    const delaysMs = records.map(({ bookId }) => this.getBackoff(bookId).dueAt - Date.now());
    const dueRecord = records[delaysMs.findIndex((delayMs) => delayMs <= 0)];
    if (dueRecord) this.runAttempt(dueRecord, (signal) => this.downloadBook(dueRecord, signal));
    else this.timer = setTimeout(() => this.scheduleAttempt(), Math.min(...delaysMs));
  }

  /** Sets no timer: a launch, a reconnection and a return to the foreground are frequent enough. */
  private scheduleUpdateCheck(): void {
    const isDue = ({ status, checkedAt }: DownloadRecord): boolean =>
      status === 'complete' && Date.now() - checkedAt > TEXT_MAX_AGE_MS;
    const record = this.context.store.listRecords().find(isDue);
    if (record) this.runAttempt(record, (signal) => this.checkBook(record, signal));
  }

  private runAttempt(record: DownloadRecord, task: (signal: AbortSignal) => Promise<void>): void {
    const controller = new AbortController();
    const completion = task(controller.signal).finally(() => {
      // Closes a response that a failure left unread.
      controller.abort();
      this.attempt = undefined;
      this.context.progress.publishSnapshot();
      this.scheduleAttempt();
    });
    this.attempt = { record, controller, completion };
  }

  private async downloadBook(record: DownloadRecord, signal: AbortSignal): Promise<void> {
    try {
      if ((await installEdition(this.context, record, signal)) === 'ready') return;
      const backoff = this.getBackoff(record.bookId);
      backoff.dueAt = Date.now() + Math.min(FIRST_POLL_DELAY_MS * 2 ** backoff.pollCount, MAX_POLL_DELAY_MS);
      backoff.pollCount += 1;
    } catch (error) {
      if (!signal.aborted) await this.handleFailure(record.bookId, getFailure(error));
    }
  }

  /** The installed edition stays usable, so a failed check is only postponed. */
  private async checkBook(record: DownloadRecord, signal: AbortSignal): Promise<void> {
    const outcome = await checkForUpdate(this.context, record, signal).catch(getFailure);
    if (outcome === 'ready' || signal.aborted) return;
    const checkedAt = Date.now() - TEXT_MAX_AGE_MS + UPDATE_CHECK_RETRY_DELAY_MS;
    await this.context.store.updateRecordsInMemory(
      [record.bookId],
      (current) => current && { ...current, checkedAt },
    );
  }

  private async handleFailure(bookId: string, failure: DownloadFailure): Promise<void> {
    const { store, progress } = this.context;
    const backoff = this.getBackoff(bookId);
    const delayMs = recordFailedAttempt(backoff, failure, progress.getStoredBytes(bookId));
    if (delayMs !== undefined) {
      backoff.dueAt = Date.now() + delayMs;
      return;
    }
    const markFailed = (record: DownloadRecord | undefined): DownloadRecord | undefined =>
      record?.status === 'active' ? { ...record, status: 'failed', failure } : undefined;
    // A full disk can refuse this write too, and the user must still see the failure.
    await store
      .updateRecords([bookId], markFailed)
      .catch(() => store.updateRecordsInMemory([bookId], markFailed));
  }

  private getBackoff(bookId: string): Backoff {
    const backoff = this.backoffsByBookId.get(bookId) ?? {
      dueAt: 0,
      pollCount: 0,
      retryCount: 0,
      maxStoredBytes: 0,
    };
    this.backoffsByBookId.set(bookId, backoff);
    return backoff;
  }
}
