import { Zip, ZipPassThrough } from 'fflate';

import { checkLimit, MAX_BACKUP_BYTE_COUNT } from '@/domain/backup/format';
import { concatenateBytes } from '@/services/concatenateBytes';

import type { BackupTask } from './BackupTask';
import { CHUNK_BYTE_COUNT, listSlices, type ChunkListener, type StoredFile } from './fileChunks';

/** Streams a zip archive into a file. Entries are not compressed, since photos and PDF files already are. */
export class ZipWriter {
  private readonly file: StoredFile;
  private readonly task: BackupTask;
  private readonly zip: Zip;
  private bufferedParts: Uint8Array[] = [];
  private byteCount = 0;
  private flushedByteCount = 0;

  constructor(file: StoredFile, task: BackupTask) {
    this.file = file;
    this.task = task;
    // Stored entries call back synchronously, so an error reaches the caller of `push`.
    this.zip = new Zip((error, bytes) => {
      if (error) throw error;
      this.bufferedParts.push(bytes);
      this.byteCount += bytes.length;
    });
  }

  /** Adds an entry with the bytes that `writeContent` passes to its argument. */
  async addEntry(name: string, writeContent: (appendChunk: ChunkListener) => Promise<void>): Promise<void> {
    const entry = new ZipPassThrough(name);
    this.zip.add(entry);
    await writeContent(async (chunk) => {
      for (const slice of listSlices(chunk)) {
        entry.push(slice);
        await this.task.completeStep(slice.length);
      }
      if (this.byteCount - this.flushedByteCount >= CHUNK_BYTE_COUNT) await this.flushBuffer();
    });
    entry.push(new Uint8Array(0), true);
  }

  async finishArchive(): Promise<void> {
    this.zip.end();
    await this.flushBuffer();
  }

  private async flushBuffer(): Promise<void> {
    checkLimit('byte count of the backup', this.byteCount, MAX_BACKUP_BYTE_COUNT);
    await this.file.fileStore.appendBytes(this.file.fileName, concatenateBytes(this.bufferedParts));
    this.bufferedParts = [];
    this.flushedByteCount = this.byteCount;
  }
}
