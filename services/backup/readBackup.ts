import { strFromU8 } from 'fflate';

import { BackupError } from '@/domain/backup/errors';
import {
  checkLimit,
  getPageEntryName,
  MANIFEST_ENTRY_NAME,
  MAX_BACKUP_BYTE_COUNT,
  MAX_DOCUMENT_BYTE_COUNT,
  parseManifest,
  RECORDS_ENTRY_NAME,
  type BackupManifest,
} from '@/domain/backup/format';
import { RecordParser, type BackupRecord, type RecordCounts } from '@/domain/backup/records';
import { concatenateBytes } from '@/services/concatenateBytes';

import { BackupTask, type TaskOptions } from './BackupTask';
import type { StoredFile } from './fileChunks';
import { ZipReader, type ZipEntry } from './ZipReader';

const LINE_FEED = 0x0a;

export interface BackupSummary extends BackupManifest {
  byteCount: number;
  counts: RecordCounts;
}

/** Receives the content of a backup, which is valid only if `readBackup` then resolves. */
export interface BackupSink {
  addRecord(record: BackupRecord): Promise<void>;
  /** `fileName` is that of a page's record. It comes from the archive and must never be used as a path. */
  appendPageChunk(fileName: string, chunk: Uint8Array): Promise<void>;
}

/** Validates every record and page file of a backup, and rejects with a `BackupError` that names the cause. */
export async function readBackup(
  file: StoredFile,
  options: TaskOptions,
  sink?: BackupSink,
): Promise<BackupSummary> {
  const byteCount = await file.fileStore.getFileSize(file.fileName);
  checkLimit('byte count of the backup', byteCount, MAX_BACKUP_BYTE_COUNT);
  const task = new BackupTask(options, byteCount);
  const zip = new ZipReader(file, byteCount, task);
  if (!(await zip.startsWithEntry(MANIFEST_ENTRY_NAME))) {
    throw new BackupError('notBackup', `file does not start with the zip entry ${MANIFEST_ENTRY_NAME}`);
  }
  const entries = await zip.readDirectory();
  const manifest = await readManifest(zip, getEntry(entries, MANIFEST_ENTRY_NAME));

  const parser = new RecordParser();
  await readLines(zip, getEntry(entries, RECORDS_ENTRY_NAME), async (line) => {
    const record = parser.parseLine(line);
    await sink?.addRecord(record);
    await task.completeStep();
  });
  for (const fileName of manifest.hasPageFiles ? parser.pageFileNames : []) {
    const entry = getEntry(entries, getPageEntryName(fileName));
    await zip.readEntry(entry, async (chunk) => sink?.appendPageChunk(fileName, chunk));
  }
  return { ...manifest, byteCount, counts: parser.counts };
}

function getEntry(entries: Map<string, ZipEntry>, name: string): ZipEntry {
  const entry = entries.get(name);
  if (!entry) throw new BackupError('damaged', `entry ${name} is missing`);
  return entry;
}

function checkDocumentSize({ name }: ZipEntry, byteCount: number): void {
  if (byteCount <= MAX_DOCUMENT_BYTE_COUNT) return;
  throw new BackupError('damaged', `a document in ${name} exceeds ${MAX_DOCUMENT_BYTE_COUNT} bytes`);
}

async function readManifest(zip: ZipReader, entry: ZipEntry): Promise<BackupManifest> {
  checkDocumentSize(entry, entry.byteCount);
  const chunks: Uint8Array[] = [];
  await zip.readEntry(entry, async (chunk) => void chunks.push(chunk));
  return parseManifest(strFromU8(concatenateBytes(chunks)));
}

async function readLines(
  zip: ZipReader,
  entry: ZipEntry,
  onLine: (line: string) => Promise<void>,
): Promise<void> {
  let remainder: Uint8Array = new Uint8Array(0);
  await zip.readEntry(entry, async (chunk) => {
    remainder = concatenateBytes([remainder, chunk]);
    for (let end = remainder.indexOf(LINE_FEED); end >= 0; end = remainder.indexOf(LINE_FEED)) {
      checkDocumentSize(entry, end);
      await onLine(strFromU8(remainder.subarray(0, end)));
      remainder = remainder.subarray(end + 1);
    }
    checkDocumentSize(entry, remainder.length);
  });
  if (remainder.length > 0) throw new BackupError('damaged', `the last line of ${entry.name} is incomplete`);
}
