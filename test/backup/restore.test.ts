import { getTableName } from 'drizzle-orm';
import { unzipSync } from 'fflate';

import { RecordParser } from '@/domain/backup/records';
import { getSendStatus } from '@/domain/scans/scan';
import { restoreBackup, shareBackup } from '@/services/backup/backups';
import { refreshApproval } from '@/services/scans/approvals';
import { TABLES_BY_KIND } from '@/services/storage/backupRecords';
import { writeSettings } from '@/services/storage/settings';

import { editArchive, editRecords, editRows, listArchiveRecords } from './archives';
import {
  countLeftovers,
  createBackupBytes,
  createDeviceWithData,
  createTaskOptions,
  dumpUserData,
  finishBackgroundWork,
  launchDevice,
  openBackupBytes,
  relaunchDevice,
  restoreBackupBytes,
  saveScan,
  SCAN_ID,
} from '../resilience/device';

const MANIFEST = 'nekudot-backup.json';
const HOUR_MS = 3_600_000;

const getPageEntryName = (bytes) => Object.keys(unzipSync(bytes)).find((name) => name.startsWith('pages/'));

/** A device with data of its own, and the backup of another. */
async function createTarget() {
  const source = await createDeviceWithData();
  const bytes = await createBackupBytes(source);
  const device = await launchDevice();
  await writeSettings(device.database, { font: 'rashi' });
  await saveScan(device, ['ישן'], SCAN_ID.replace('6f', '00'));
  return { source, bytes, device, initialData: await dumpUserData(device.phone) };
}

async function expectUnchanged({ phone }, initialData) {
  expect(await dumpUserData(phone)).toEqual(initialData);
  expect(await countLeftovers(phone)).toBe(0);
}

it('replaces every table and page file with those of the backup', async () => {
  const { source, bytes, device } = await createTarget();

  await restoreBackupBytes(device, bytes);

  await expectUnchanged(device, await dumpUserData(source.phone));
});

it('leaves out only the tables that can be fetched again', async () => {
  const { phone } = await launchDevice();
  const backedUpNames = Object.values(TABLES_BY_KIND).map(getTableName);

  const rows = await phone.storage.connection.queryRows(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite%' ORDER BY name",
    [],
  );

  expect(rows.flat().filter((name) => !backedUpNames.includes(name))).toEqual([
    'cached_documents',
    'downloads',
    'staged_rows',
    'voices',
    'vowelled_books',
    'vowelled_sections',
  ]);
});

it('declares every column of every table in its record', async () => {
  const records = listArchiveRecords(await createBackupBytes(await createDeviceWithData()));
  const parser = new RecordParser();

  const parsedRecords = records.map((record) => parser.parseLine(JSON.stringify(record)));

  expect(Object.keys(parser.counts)).toEqual(Object.keys(TABLES_BY_KIND));
  expect(parsedRecords).toEqual(records);
});

it('restores a page file of several chunks that is full of zip signatures', async () => {
  const device = await createDeviceWithData();
  const { files } = device.phone.scanning.fileStore;
  const content = Buffer.alloc(2_500_000, 'PK\x07\x08PK\x03\x04PK\x05\x06!');
  files.set([...files.keys()][0], content);

  await restoreBackupBytes(device, await createBackupBytes(device));

  expect([...files.values()].map((bytes) => bytes.equals(content))).toEqual([true]);
});

it('never uses a name from the archive as a path', async () => {
  const { bytes, device } = await createTarget();
  const renamed = editRows(bytes, 'scanPage', { fileName: '../SQLite/nekudot.db' });

  await restoreBackupBytes(device, editArchive(renamed, { 'pages/../SQLite/nekudot.db': 'page' }));

  expect([...device.phone.scanning.fileStore.files.keys()]).toEqual([
    expect.stringMatching(/^[0-9a-f-]{36}\.pdf$/),
  ]);
});

/** Sets the decompressed size that the central directory declares for its last entry. */
function declareLastEntrySize(bytes, byteCount) {
  const copy = Buffer.from(bytes);
  copy.writeUInt32LE(byteCount, copy.lastIndexOf('PK\x01\x02') + 24);
  return copy;
}

it.each([
  ['an empty file', 'notBackup', () => Buffer.alloc(0)],
  ['a PDF', 'notBackup', () => Buffer.alloc(500, '%PDF-1.7')],
  ['another zip', 'notBackup', (bytes) => editArchive(bytes, { [MANIFEST]: undefined })],
  ['a newer version', 'newerVersion', (bytes) => editArchive(bytes, { [MANIFEST]: '{"version":2}' })],
  ['a truncated file', 'damaged', (bytes) => bytes.subarray(0, -1)],
  [
    'a changed page byte',
    'damaged',
    (bytes) => Buffer.from(bytes).fill(0, bytes.indexOf('scan source'), bytes.indexOf('scan source') + 1),
  ],
  ['a missing page file', 'damaged', (bytes) => editArchive(bytes, { [getPageEntryName(bytes)]: undefined })],
  ['compressed entries', 'damaged', (bytes) => editArchive(bytes, {}, { level: 9 })],
  ['an entry that claims 4 GB', 'tooLarge', (bytes) => declareLastEntrySize(bytes, 4e9)],
  ['a line of 3 MB', 'damaged', (bytes) => editRows(bytes, 'bookmark', { label: 'a'.repeat(3e6) })],
  ['a repeated row', 'damaged', (bytes) => editRecords(bytes, (records) => [...records, records[0]])],
  ['a page without a scan', 'damaged', (bytes) => editRows(bytes, 'scanPage', { scanId: 'other' })],
  [
    'a cycle without the text',
    'damaged',
    (bytes) => editRows(bytes, 'cycle', { layers: [{ kind: 'translation', name: '' }] }),
  ],
  [
    'a scan id that is a path',
    'damaged',
    (bytes) => editRows(editRows(bytes, 'scan', { id: '../a' }), 'scanPage', { scanId: '../a' }),
  ],
])('refuses %s as %s', async (_description, code, createFile) => {
  const { bytes, device, initialData } = await createTarget();

  await expect(openBackupBytes(device, createFile(bytes))).rejects.toMatchObject({ code });

  await expectUnchanged(device, initialData);
});

it('changes nothing when it is cancelled', async () => {
  const { bytes, device, initialData } = await createTarget();
  const controller = new AbortController();
  const onProgress = (percent) => percent > 60 && controller.abort();

  const restore = restoreBackupBytes(device, bytes, { signal: controller.signal, onProgress });

  await expect(restore).rejects.toThrow('cancelled');
  await expectUnchanged(device, initialData);
});

it('changes nothing when the disk fills up during the page files', async () => {
  const { bytes, device, initialData } = await createTarget();
  const backup = await openBackupBytes(device, bytes);
  const { fileStore } = device.phone.scanning;
  fileStore.capacityBytes = fileStore.countStoredBytes() + 1;

  await expect(restoreBackup(device, backup, createTaskOptions())).rejects.toThrow('no space');

  await expectUnchanged(device, initialData);
});

it('changes nothing when SQLite runs out of space in the middle of the replacement', async () => {
  const { bytes, device, initialData } = await createTarget();
  const [{ row }] = listArchiveRecords(bytes).filter(({ kind }) => kind === 'scanPage');
  const blocks = [{ ...row.blocks[0], text: 'a'.repeat(100_000) }];
  const { connection, operations } = device.phone.storage;
  const [[pageCount]] = await connection.queryRows('PRAGMA page_count', []);
  // The staged copy of the two pages takes 50 database pages, and the final one as many again.
  await connection.executeScript(`PRAGMA max_page_count = ${pageCount + 75}`);

  await expect(restoreBackupBytes(device, editRows(bytes, 'scanPage', { blocks }))).rejects.toThrow();

  expect(operations).toContainEqual(expect.stringContaining('TRIGGER'));
  await expectUnchanged(device, initialData);
});

it('shares no backup that a restore would refuse', async () => {
  const device = await createDeviceWithData();
  await device.phone.storage.connection.executeScript('UPDATE bookmarks SET paragraph_index = -1');

  await expect(shareBackup(device, true, createTaskOptions())).rejects.toMatchObject({ code: 'damaged' });

  expect(device.phone.sharedFiles).toEqual([]);
});

describe('a scan that was sent', () => {
  const getStatus = ({ scans }) => getSendStatus(scans.store.findScan(SCAN_ID));

  async function sendScan({ scans }) {
    await scans.sender.queueScan(scans.store.findScan(SCAN_ID));
    await finishBackgroundWork();
  }

  async function approveScan(device) {
    await sendScan(device);
    device.phone.publisher.decideScan('approved');
    await refreshApproval(
      device.phone.services.api,
      device.scans.store,
      device.scans.store.findScan(SCAN_ID),
    );
  }

  async function editScan({ scans }, text) {
    jest.advanceTimersByTime(HOUR_MS);
    await scans.editor.editBlock(SCAN_ID, 1, 0, { kind: 'paragraph', text });
  }

  async function restoreAndRelaunch(device, bytes) {
    await restoreBackupBytes(device, bytes);
    return relaunchDevice(device);
  }

  /** Restores an approved text after a later one was approved too. */
  async function restoreOlderText() {
    const device = await createDeviceWithData();
    await approveScan(device);
    const bytes = await createBackupBytes(device);
    await editScan(device, 'נוסח שני');
    await approveScan(device);
    return restoreAndRelaunch(device, bytes);
  }

  const listUploadedRevisions = ({ phone }) =>
    phone.publisher.uploads.map(({ manifest }) => manifest.revision);

  it('is not uploaded if it was only queued', async () => {
    const source = await createDeviceWithData();
    source.phone.server.mode = 'offline';
    await sendScan(source);

    const device = await restoreAndRelaunch(await launchDevice(), await createBackupBytes(source));

    expect(device.phone.publisher.uploads).toEqual([]);
    expect(getStatus(device)).toBe('unsent');
  });

  it('is approved again once the server confirms it', async () => {
    const device = await createDeviceWithData();
    await approveScan(device);

    const restoredDevice = await restoreAndRelaunch(device, await createBackupBytes(device));

    expect(getStatus(restoredDevice)).toBe('approved');
  });

  it('is not approved on the word of the file', async () => {
    const device = await createDeviceWithData();
    await sendScan(device);
    const bytes = editRows(await createBackupBytes(device), 'scan', { sendState: 'approved' });

    const restoredDevice = await restoreAndRelaunch(device, bytes);

    expect(getStatus(restoredDevice)).toBe('sent');
  });

  it('does not inherit the approval of a later text', async () => {
    const device = await restoreOlderText();

    expect(device.scans.getSpeechPermission(SCAN_ID).kind).toBe('awaitingApproval');
  });

  it('never reuses the revision of a later text when it is edited', async () => {
    const device = await restoreOlderText();

    await editScan(device, 'נוסח שלישי');
    await sendScan(device);

    const [, laterRevision, newRevision] = listUploadedRevisions(device);
    expect(newRevision).toBeGreaterThan(laterRevision);
  });

  it('is sent again under a revision above that of a later text', async () => {
    const device = await restoreOlderText();

    await sendScan(device);

    const [, laterRevision, newRevision] = listUploadedRevisions(device);
    expect(newRevision).toBeGreaterThan(laterRevision);
  });
});
