import { ACCENTS, type Accent } from '@/domain/speech/accent';
import { fetchVoiceDescription } from '@/services/api/voices';
import type { NetworkMonitor } from '@/services/device/network';
import type { Unsubscribe } from '@/services/device/observable';
import { createObservableValue } from '@/services/device/observableValue';
import { getFailure } from '@/services/downloads/errors';
import { recordFailedAttempt, type RetryState } from '@/services/downloads/retries';
import type { DownloadFailure } from '@/services/downloads/types';
import { deleteVoice, readVoice, updateVoiceStatus } from '@/services/storage/voices';

import { transferVoice, type VoiceTransferProgress, type VoiceTransferServices } from './voiceTransfer';

export interface VoiceDownload extends VoiceTransferProgress {
  state: 'downloading' | 'waiting' | 'paused' | 'failed' | 'complete';
  failure: DownloadFailure | null;
}

interface VoiceServices extends VoiceTransferServices {
  network: NetworkMonitor;
}

const NEW_DOWNLOAD: VoiceDownload = { state: 'waiting', downloadedBytes: 0, totalBytes: 0, failure: null };

/** The state of each accent's download. */
export class VoiceLibrary {
  /** An accent with no entry is not downloaded. */
  readonly downloads = createObservableValue<Partial<Record<Accent, VoiceDownload>>>({});
  private readonly services: VoiceServices;
  private readonly attempts = new Map<Accent, { controller: AbortController; completion: Promise<void> }>();
  private readonly retryTimers = new Map<Accent, ReturnType<typeof setTimeout>>();
  private isOnline = true;
  private unsubscribe: Unsubscribe | undefined;

  constructor(services: VoiceServices) {
    this.services = services;
  }

  /** Reads the stored state, and continues the downloads that the last launch left unfinished. */
  async restoreState(): Promise<void> {
    const { database, voiceFileStore, network } = this.services;
    for (const accent of ACCENTS) {
      const row = await readVoice(database, accent);
      if (!row) continue;
      // A restored device backup can have the row without the file.
      const downloadedBytes = await voiceFileStore.getFileSize(row.sha256);
      const isComplete = row.status === 'complete' && downloadedBytes === row.byteCount;
      const state = isComplete ? 'complete' : row.status === 'paused' ? 'paused' : 'waiting';
      this.updateDownload(accent, { state, downloadedBytes, totalBytes: row.byteCount });
    }
    this.unsubscribe = network.subscribe((isConnected) => {
      this.isOnline = isConnected;
      this.continueWaitingDownloads();
    });
    this.continueWaitingDownloads();
  }

  /** Starts the download, or continues it after a pause or a failure. */
  downloadVoice(accent: Accent): void {
    const state = this.downloads.getValue()[accent]?.state;
    if (state === 'downloading' || state === 'complete') return;
    this.updateDownload(accent, { state: this.isOnline ? 'downloading' : 'waiting', failure: null });
    if (this.isOnline) this.startAttempt(accent, { retryCount: 0, maxStoredBytes: 0 });
  }

  async pauseDownload(accent: Accent): Promise<void> {
    this.updateDownload(accent, { state: 'paused' });
    await this.abortAttempt(accent);
    await updateVoiceStatus(this.services.database, accent, 'paused');
  }

  async removeVoice(accent: Accent): Promise<void> {
    const { database, voiceFileStore } = this.services;
    await this.abortAttempt(accent);
    const row = await readVoice(database, accent);
    if (row) await voiceFileStore.deleteFile(row.sha256);
    this.downloads.setValue({ ...this.downloads.getValue(), [accent]: undefined });
    await deleteVoice(database, accent);
  }

  /** Uses the network only for a voice that was never requested. */
  async loadLicense(accent: Accent, signal: AbortSignal): Promise<string> {
    const { api, database } = this.services;
    const voice = (await readVoice(database, accent)) ?? (await fetchVoiceDescription(api, accent, signal));
    return voice.license;
  }

  dispose(): void {
    this.unsubscribe?.();
    for (const accent of ACCENTS) void this.abortAttempt(accent);
  }

  private continueWaitingDownloads(): void {
    for (const accent of ACCENTS) {
      const download = this.downloads.getValue()[accent];
      // A connection can fail before the monitor reports its loss.
      if (download?.state === 'waiting' || download?.failure === 'network') this.downloadVoice(accent);
    }
  }

  private startAttempt(accent: Accent, retryState: RetryState): void {
    const controller = new AbortController();
    // An aborted attempt can still be writing to the file.
    const completion = this.abortAttempt(accent).then(() => this.runAttempt(accent, controller, retryState));
    this.attempts.set(accent, { controller, completion });
  }

  private async abortAttempt(accent: Accent): Promise<void> {
    clearTimeout(this.retryTimers.get(accent));
    const attempt = this.attempts.get(accent);
    attempt?.controller.abort();
    await attempt?.completion;
  }

  private async runAttempt(
    accent: Accent,
    controller: AbortController,
    retryState: RetryState,
  ): Promise<void> {
    const { signal } = controller;
    try {
      await transferVoice(this.services, accent, signal, (progress) => this.updateDownload(accent, progress));
      if (!signal.aborted) this.updateDownload(accent, { state: 'complete' });
    } catch (error) {
      if (!signal.aborted) this.handleFailure(accent, getFailure(error), retryState);
    } finally {
      // Closes a response that a failure left unread.
      controller.abort();
    }
  }

  private handleFailure(accent: Accent, failure: DownloadFailure, retryState: RetryState): void {
    if (!this.isOnline) return this.updateDownload(accent, { state: 'waiting' });
    const storedBytes = this.downloads.getValue()[accent]?.downloadedBytes ?? 0;
    const delayMs = recordFailedAttempt(retryState, failure, storedBytes);
    if (delayMs === undefined) return this.updateDownload(accent, { state: 'failed', failure });
    this.retryTimers.set(
      accent,
      setTimeout(() => this.startAttempt(accent, retryState), delayMs),
    );
  }

  private updateDownload(accent: Accent, changes: Partial<VoiceDownload>): void {
    const downloads = this.downloads.getValue();
    this.downloads.setValue({
      ...downloads,
      [accent]: { ...NEW_DOWNLOAD, ...downloads[accent], ...changes },
    });
  }
}
