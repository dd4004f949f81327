// The entries of a backup file, which docs/formats.md specifies.
import { z } from 'zod';

import { MAX_BACKUP_MEGABYTES } from '@/constants/limits';

import { BackupError } from './errors';

export const BACKUP_VERSION = 1;
export const MANIFEST_ENTRY_NAME = 'nekudot-backup.json';
export const RECORDS_ENTRY_NAME = 'records.jsonl';

export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1_000_000;
/** These bound the memory and the longest synchronous step of a restore, far above what a user can accumulate. */
export const MAX_DOCUMENT_BYTE_COUNT = 2_000_000;
export const MAX_RECORD_COUNT = 200_000;
export const MAX_ENTRY_COUNT = 20_000;

const versionSchema = z.object({ version: z.int().positive() });
const manifestSchema = versionSchema.extend({ createdAt: z.iso.datetime(), hasPageFiles: z.boolean() });

export type BackupManifest = z.infer<typeof manifestSchema>;

export function getPageEntryName(fileName: string): string {
  return `pages/${fileName}`;
}

/** Throws a `BackupError` with the code `tooLarge` if `count` exceeds `limit`. */
export function checkLimit(description: string, count: number, limit: number): void {
  if (count > limit) throw new BackupError('tooLarge', `${description} is ${count}; the limit is ${limit}`);
}

/** Throws a `BackupError` with the code `damaged` unless `text` is JSON that matches `schema`. */
export function parseDocument<Output>(schema: z.ZodType<Output>, text: string, description: string): Output {
  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    throw new BackupError('damaged', `${description} is invalid`, error);
  }
}

/** Reads the version first, because a newer format may have other fields. */
export function parseManifest(text: string): BackupManifest {
  const { version } = parseDocument(versionSchema, text, MANIFEST_ENTRY_NAME);
  if (version > BACKUP_VERSION) {
    throw new BackupError('newerVersion', `backup has version ${version}; expected ${BACKUP_VERSION}`);
  }
  return parseDocument(manifestSchema, text, MANIFEST_ENTRY_NAME);
}
