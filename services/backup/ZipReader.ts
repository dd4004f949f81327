// fflate's streaming reader verifies no checksum, and finds the end of a streamed entry by searching for a
// signature, which a photo can contain. This reader follows the central directory (PKWARE APPNOTE 4.3) instead.
import { buf as computeCrc32 } from 'crc-32';
import { strFromU8 } from 'fflate';

import { BackupError } from '@/domain/backup/errors';
import { checkLimit, MAX_BACKUP_BYTE_COUNT, MAX_ENTRY_COUNT } from '@/domain/backup/format';

import type { BackupTask } from './BackupTask';
import { listSlices, readChunks, type ByteRange, type ChunkListener, type StoredFile } from './fileChunks';

const LOCAL_HEADER = { signature: 0x04034b50, byteCount: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, byteCount: 46 };
const END_RECORD = { signature: 0x06054b50, byteCount: 22 };
const STORED_METHOD = 0;
const MAX_DIRECTORY_BYTE_COUNT = 200 * MAX_ENTRY_COUNT;

export interface ZipEntry {
  name: string;
  method: number;
  crc32: number;
  /** Of the decompressed content. */
  byteCount: number;
  headerOffset: number;
}

function viewHeader(bytes: Uint8Array, offset: number, header: typeof LOCAL_HEADER): DataView {
  const view =
    offset + header.byteCount <= bytes.length && new DataView(bytes.buffer, bytes.byteOffset + offset);
  if (view && view.getUint32(0, true) === header.signature) return view;
  throw new BackupError('damaged', `zip header with signature ${header.signature.toString(16)} is missing`);
}

/** Reads the archives of `ZipWriter`. It never decompresses, so no entry can be larger than the file. */
export class ZipReader {
  private readonly file: StoredFile;
  private readonly fileByteCount: number;
  private readonly task: BackupTask;

  constructor(file: StoredFile, fileByteCount: number, task: BackupTask) {
    this.file = file;
    this.fileByteCount = fileByteCount;
    this.task = task;
  }

  /** Needs no directory, so it also identifies an archive that is truncated. */
  async startsWithEntry(name: string): Promise<boolean> {
    const range = { offset: LOCAL_HEADER.byteCount, byteCount: name.length };
    return this.containsRange(range) && strFromU8(await this.readRange(range)) === name;
  }

  async readDirectory(): Promise<Map<string, ZipEntry>> {
    const endRecord = await this.readHeader(this.fileByteCount - END_RECORD.byteCount, END_RECORD);
    const entryCount = endRecord.getUint16(10, true);
    const range = { byteCount: endRecord.getUint32(12, true), offset: endRecord.getUint32(16, true) };
    if (entryCount > MAX_ENTRY_COUNT || range.byteCount > MAX_DIRECTORY_BYTE_COUNT) {
      throw new BackupError('damaged', `zip directory has ${entryCount} entries in ${range.byteCount} bytes`);
    }
    const directory = await this.readRange(range);
    const entries = new Map<string, ZipEntry>();
    let totalByteCount = 0;
    for (let entryIndex = 0, offset = 0; entryIndex < entryCount; entryIndex += 1) {
      const header = viewHeader(directory, offset, DIRECTORY_HEADER);
      const nameOffset = offset + DIRECTORY_HEADER.byteCount;
      const nameEnd = nameOffset + header.getUint16(28, true);
      const entry = {
        name: strFromU8(directory.subarray(nameOffset, nameEnd)),
        method: header.getUint16(10, true),
        crc32: header.getInt32(16, true),
        byteCount: header.getUint32(24, true),
        headerOffset: header.getUint32(42, true),
      };
      entries.set(entry.name, entry);
      totalByteCount += entry.byteCount;
      // The extra field and the comment follow the name.
      offset = nameEnd + header.getUint16(30, true) + header.getUint16(32, true);
      await this.task.completeStep();
    }
    // Entries can overlap, so their sum can exceed the file's size even without compression.
    checkLimit('byte count of all entries', totalByteCount, MAX_BACKUP_BYTE_COUNT);
    return entries;
  }

  /** Rejects after the last chunk if the content does not match its checksum. */
  async readEntry(entry: ZipEntry, onChunk?: ChunkListener): Promise<void> {
    const { name, method, headerOffset, byteCount } = entry;
    if (method !== STORED_METHOD) throw new BackupError('damaged', `entry ${name} has method ${method}`);
    const header = await this.readHeader(headerOffset, LOCAL_HEADER);
    const nameAndExtraByteCount = header.getUint16(26, true) + header.getUint16(28, true);
    const range = { offset: headerOffset + LOCAL_HEADER.byteCount + nameAndExtraByteCount, byteCount };
    this.checkRange(range);
    let crc32 = 0;
    await readChunks(this.file, range, async (chunk) => {
      for (const slice of listSlices(chunk)) {
        crc32 = computeCrc32(slice, crc32);
        await this.task.completeStep(slice.length);
      }
      await onChunk?.(chunk);
    });
    if (crc32 !== entry.crc32) throw new BackupError('damaged', `entry ${name} does not match its CRC-32`);
  }

  private async readHeader(offset: number, header: typeof LOCAL_HEADER): Promise<DataView> {
    return viewHeader(await this.readRange({ offset, byteCount: header.byteCount }), 0, header);
  }

  private readRange(range: ByteRange): Promise<Uint8Array> {
    this.checkRange(range);
    return this.file.fileStore.readBytes(this.file.fileName, range.offset, range.byteCount);
  }

  private containsRange({ offset, byteCount }: ByteRange): boolean {
    return offset >= 0 && offset + byteCount <= this.fileByteCount;
  }

  private checkRange(range: ByteRange): void {
    if (this.containsRange(range)) return;
    throw new BackupError(
      'damaged',
      `${range.byteCount} bytes at offset ${range.offset} are outside the file`,
    );
  }
}
