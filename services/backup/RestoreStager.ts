import type { BackupRecord } from '@/domain/backup/records';
import { resetSendState } from '@/domain/backup/scanRows';
import type { Services } from '@/services/services';
import type { Database } from '@/services/storage/database';
import { stageRecords } from '@/services/storage/stagedRows';

import type { BackupSink } from './readBackup';

/** Few enough pages of text to encode within one time slice. */
const BATCH_RECORD_COUNT = 25;

type StagerServices = Pick<Services, 'scanFileStore' | 'createUuid'>;

/** Puts the content of a backup beside the user's data: rows in the staging table, and files under new names. */
export class RestoreStager implements BackupSink {
  private readonly services: StagerServices;
  private readonly database: Database;
  private readonly newNamesByFileName = new Map<string, string>();
  private readonly bufferedRecords: BackupRecord[] = [];

  constructor(services: StagerServices, database: Database) {
    this.services = services;
    this.database = database;
  }

  async addRecord(record: BackupRecord): Promise<void> {
    this.bufferedRecords.push(await this.convertRecord(record));
    if (this.bufferedRecords.length >= BATCH_RECORD_COUNT) await this.flushRecords();
  }

  async appendPageChunk(fileName: string, chunk: Uint8Array): Promise<void> {
    const newName = this.newNamesByFileName.get(fileName);
    if (!newName) throw new Error(`no staged page refers to the file ${fileName}`);
    await this.services.scanFileStore.appendBytes(newName, chunk);
  }

  flushRecords(): Promise<void> {
    return stageRecords(this.database, this.bufferedRecords.splice(0));
  }

  private async convertRecord(record: BackupRecord): Promise<BackupRecord> {
    if (record.kind === 'scan') return { ...record, row: resetSendState(record.row, new Date()) };
    if (record.kind !== 'scanPage') return record;
    const { fileName, pdfPageIndex } = record.row;
    const newName =
      this.newNamesByFileName.get(fileName) ??
      (await this.createPageFile(fileName, pdfPageIndex === null ? 'jpg' : 'pdf'));
    return { ...record, row: { ...record.row, fileName: newName } };
  }

  /** The file stays empty if the backup has no page files, so that a page never refers to a missing one. */
  private async createPageFile(fileName: string, extension: 'jpg' | 'pdf'): Promise<string> {
    const newName = `${this.services.createUuid()}.${extension}`;
    this.newNamesByFileName.set(fileName, newName);
    await this.services.scanFileStore.appendBytes(newName, new Uint8Array(0));
    return newName;
  }
}
