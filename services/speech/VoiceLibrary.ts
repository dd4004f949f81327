import { eq } from 'drizzle-orm';

import { ACCENTS, type Accent } from '@/domain/speech/accent';
import type { ApiClient } from '@/services/api/client';
import { fetchVoiceDescription, getVoiceUrl } from '@/services/api/voices';
import type { NetworkMonitor } from '@/services/device/network';
import type { Unsubscribe } from '@/services/device/observable';
import { getFailure } from '@/services/downloads/errors';
import { transferFile } from '@/services/downloads/fileTransfer';
import type { DownloadFailure, FileStore, Transport } from '@/services/downloads/types';
import type { Database } from '@/services/storage/database';
import { voicesTable } from '@/services/storage/speechSchema';

import { ValueStore } from './ValueStore';

/** Progress is published in steps of this size, so that a fast connection does not flood the screen. */
const PROGRESS_STEP_BYTES = 100_000;

export interface VoiceDownload {
  state: 'downloading' | 'waiting' | 'paused' | 'failed' | 'complete';
  downloadedBytes: number;
  /** 0 until the server has described the voice. */
  totalBytes: number;
  failure: DownloadFailure | null;
}

interface VoiceServices {
  api: ApiClient;
  database: Database;
  transport: Transport;
  voiceFileStore: FileStore;
  network: NetworkMonitor;
}

type VoiceRow = typeof voicesTable.$inferSelect;

const NEW_DOWNLOAD: VoiceDownload = { state: 'waiting', downloadedBytes: 0, totalBytes: 0, failure: null };

/** The voice packs on the phone, and their downloads. */
export class VoiceLibrary {
  /** An accent with no entry is not downloaded. */
  readonly downloads = new ValueStore<Partial<Record<Accent, VoiceDownload>>>({});
  private readonly services: VoiceServices;
  private readonly attempts = new Map<Accent, { controller: AbortController; completion: Promise<void> }>();
  private loadedPack: { sha256: string; bytes: Uint8Array } | undefined;
  private isOnline = true;
  private unsubscribe: Unsubscribe | undefined;

  constructor(services: VoiceServices) {
    this.services = services;
  }

  /** Reads the stored state, and continues the downloads that the last launch left unfinished. */
  async restoreState(): Promise<void> {
    const { voiceFileStore, network } = this.services;
    for (const accent of ACCENTS) {
      const row = await this.findRow(accent);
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
    if (!this.isOnline) return;
    const controller = new AbortController();
    // An aborted attempt can still be writing to the file.
    const completion = this.abortAttempt(accent).then(() => this.runAttempt(accent, controller));
    this.attempts.set(accent, { controller, completion });
  }

  async pauseDownload(accent: Accent): Promise<void> {
    this.updateDownload(accent, { state: 'paused' });
    await this.abortAttempt(accent);
    await this.writeStatus(accent, 'paused');
  }

  async removeVoice(accent: Accent): Promise<void> {
    const { database, voiceFileStore } = this.services;
    await this.abortAttempt(accent);
    const row = await this.findRow(accent);
    if (row) await voiceFileStore.deleteFile(row.sha256);
    this.loadedPack = undefined;
    this.downloads.setValue({ ...this.downloads.getValue(), [accent]: undefined });
    await database.delete(voicesTable).where(eq(voicesTable.accent, accent));
  }

  /** Resolves to undefined unless the download is complete. Never uses the network. */
  async readVoicePack(accent: Accent): Promise<Uint8Array | undefined> {
    const row = await this.findRow(accent);
    if (!row || this.downloads.getValue()[accent]?.state !== 'complete') return undefined;
    const { sha256, byteCount } = row;
    if (this.loadedPack?.sha256 === sha256) return this.loadedPack.bytes;
    const bytes = await this.services.voiceFileStore.readBytes(sha256, 0, byteCount);
    this.loadedPack = { sha256, bytes };
    return bytes;
  }

  /** Uses the network only for a voice that was never requested. */
  async loadLicense(accent: Accent, signal: AbortSignal): Promise<string> {
    return ((await this.findRow(accent)) ?? (await fetchVoiceDescription(this.services.api, accent, signal)))
      .license;
  }

  dispose(): void {
    this.unsubscribe?.();
    for (const { controller } of this.attempts.values()) controller.abort();
  }

  private continueWaitingDownloads(): void {
    for (const accent of ACCENTS) {
      const download = this.downloads.getValue()[accent];
      // A connection can fail before the monitor reports its loss.
      if (download?.state === 'waiting' || download?.failure === 'network') this.downloadVoice(accent);
    }
  }

  private async abortAttempt(accent: Accent): Promise<void> {
    const attempt = this.attempts.get(accent);
    attempt?.controller.abort();
    await attempt?.completion;
  }

  private async runAttempt(accent: Accent, controller: AbortController): Promise<void> {
    const { signal } = controller;
    try {
      await this.transferVoice(accent, signal);
    } catch (error) {
      if (signal.aborted) return;
      this.updateDownload(
        accent,
        this.isOnline ? { state: 'failed', failure: getFailure(error) } : { state: 'waiting' },
      );
    } finally {
      // Closes a response that a failure left unread.
      controller.abort();
    }
  }

  private async transferVoice(accent: Accent, signal: AbortSignal): Promise<void> {
    const { api, database, transport, voiceFileStore: fileStore } = this.services;
    const file = await fetchVoiceDescription(api, accent, signal);
    const previousRow = await this.findRow(accent);
    if (previousRow && previousRow.sha256 !== file.sha256) await fileStore.deleteFile(previousRow.sha256);
    const row: VoiceRow = { ...file, status: 'active' };
    await database
      .insert(voicesTable)
      .values(row)
      .onConflictDoUpdate({ target: voicesTable.accent, set: row });

    let downloadedBytes = await fileStore.getFileSize(file.sha256);
    this.updateDownload(accent, { downloadedBytes, totalBytes: file.byteCount });
    const onProgress = (byteCount: number): void => {
      const previousStep = Math.floor(downloadedBytes / PROGRESS_STEP_BYTES);
      downloadedBytes += byteCount;
      if (Math.floor(downloadedBytes / PROGRESS_STEP_BYTES) !== previousStep) {
        this.updateDownload(accent, { downloadedBytes });
      }
    };
    await transferFile({ transport, fileStore, url: getVoiceUrl(api, accent), file, signal, onProgress });
    await this.writeStatus(accent, 'complete');
    if (!signal.aborted) this.updateDownload(accent, { state: 'complete', downloadedBytes });
  }

  private async findRow(accent: Accent): Promise<VoiceRow | undefined> {
    return (await this.services.database.select().from(voicesTable).where(eq(voicesTable.accent, accent)))[0];
  }

  private async writeStatus(accent: Accent, status: VoiceRow['status']): Promise<void> {
    await this.services.database.update(voicesTable).set({ status }).where(eq(voicesTable.accent, accent));
  }

  private updateDownload(accent: Accent, changes: Partial<VoiceDownload>): void {
    const downloads = this.downloads.getValue();
    this.downloads.setValue({
      ...downloads,
      [accent]: { ...NEW_DOWNLOAD, ...downloads[accent], ...changes },
    });
  }
}
