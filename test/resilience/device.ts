// The app's services without its screens, on fake timers.
import { getTableName } from 'drizzle-orm';

import { createBookmark } from '@/domain/reader/bookmark';
import { openBackup, restoreBackup, shareBackup } from '@/services/backup/backups';
import { TABLES_BY_KIND } from '@/services/storage/backupRecords';
import { writeBookmark } from '@/services/storage/bookmarks';
import { writeCycle } from '@/services/storage/cycles';
import { openDatabase } from '@/services/storage/database';
import { writeKeyBinding } from '@/services/storage/keyBindings';
import { appendLibraryEdit } from '@/services/storage/libraryEdits';
import { writeListeningPosition } from '@/services/storage/listeningPositions';
import { writePosition } from '@/services/storage/positions';
import { writeSettings } from '@/services/storage/settings';
import { recordVisit } from '@/services/storage/visits';
import { openUserData } from '@/services/userData';

import { createLibrary } from '../fakes/library';
import { createPhone } from '../fakes/phone';
import { buildRecognizedPage } from '../fakes/scanning';

export const NOW = new Date('2027-01-10T12:00:00Z');
export const SCAN_ID = 'scan-6f1c0a52-93d4-4b7e-8a10-2c5e7d9b3f41';

export const POSITION = {
  bookId: 'genesis',
  sectionId: 'genesis.1',
  paragraphIndex: 2,
  layerIndex: 0,
  commentIndex: 0,
  slot: 1,
  ref: 'Genesis 1',
  refHe: 'בראשית א',
  paragraphCount: 5,
  portion: null,
  updatedAt: NOW.toISOString(),
};

/** Built once, because no test here changes it and each creates many phones. */
const LIBRARY = createLibrary();
const PORTION = {
  key: 'parashah',
  startSectionId: 'genesis.1',
  endSectionId: 'genesis.2',
  endSegmentNumber: 3,
};
const CYCLE = {
  slot: 6,
  name: 'Night seder',
  presetId: null,
  layers: [
    { kind: 'base', name: '' },
    { kind: 'translation', name: 'English' },
  ],
  readAloudMode: 'textOnly',
  continueChapter: false,
};

/** By table, a write that adds one row to it. */
export const SAMPLE_WRITES = {
  settings: (database) => writeSettings(database, { theme: 'dark' }),
  cycles: (database) => writeCycle(database, CYCLE),
  key_bindings: (database) => writeKeyBinding(database, { keyName: 'F2', command: { type: 'nextCycle' } }),
  bookmarks: (database) =>
    writeBookmark(database, { ...createBookmark(POSITION, NOW), label: 'אור "ראשון"' }),
  positions: (database) => writePosition(database, POSITION),
  portion_positions: (database) => writePosition(database, { ...POSITION, portion: PORTION }),
  listening_positions: (database) => {
    const { bookId, sectionId, slot, ref, refHe } = POSITION;
    return writeListeningPosition(database, { bookId, sectionId, paragraphIndex: 1, slot, ref, refHe });
  },
  visits: (database) => recordVisit(database, POSITION, true),
  library_edits: (database) =>
    appendLibraryEdit(database, {
      targetKind: 'book',
      targetId: 'berakhot',
      action: 'rename',
      value: 'Brachos',
    }),
};

export function createTaskOptions(overrides = {}) {
  return { signal: new AbortController().signal, onProgress: () => {}, ...overrides };
}

/** Lets the background work that needs no long timer finish. */
export function finishBackgroundWork() {
  return jest.advanceTimersByTimeAsync(1000);
}

export function createFrozenPhone() {
  jest.useFakeTimers({ now: NOW });
  return createPhone({ library: LIBRARY });
}

export async function launchDevice(phone = createFrozenPhone(), services = phone.services) {
  const userData = await openUserData(services, await openDatabase(await services.openSqlConnection()));
  return { ...services, ...userData, phone };
}

export async function relaunchDevice(device) {
  await Promise.all([device.dispose(), finishBackgroundWork()]);
  const nextDevice = await launchDevice(device.phone);
  await finishBackgroundWork();
  return nextDevice;
}

/** Each line of a page's text is a paragraph. */
export async function importScan(device, pageTexts, scanId = SCAN_ID) {
  device.phone.scanning.queuePdf(pageTexts.map((text) => buildRecognizedPage(text.split('\n'))));
  await device.scans.importer.addPdf(scanId, await device.filePicker.pickFile());
}

export async function saveScan(device, pageTexts, scanId = SCAN_ID) {
  await importScan(device, pageTexts, scanId);
  await finishBackgroundWork();
  await device.scans.editor.prepareReview(scanId);
  await device.scans.editor.saveScan(scanId, 'Sefer');
}

/** A device with one row in each table of the user's data, and a scan of two pages. */
export async function createDeviceWithData() {
  const device = await launchDevice();
  for (const writeRow of Object.values(SAMPLE_WRITES)) await writeRow(device.database);
  await saveScan(device, ['יסוד החסידות', 'ענין הזהירות']);
  return device;
}

export async function createBackupBytes(device, hasPageFiles = true) {
  await shareBackup(device, hasPageFiles, createTaskOptions());
  return device.phone.sharedFiles.at(-1).content;
}

export async function openBackupBytes(device, bytes, options = createTaskOptions()) {
  device.phone.scanning.queueFile('backup.zip', bytes);
  return openBackup(device, await device.filePicker.pickFile(), options);
}

export async function restoreBackupBytes(device, bytes, options = createTaskOptions()) {
  await restoreBackup(device, await openBackupBytes(device, bytes), options);
}

/** Returns the rows of the user's data by table, with a file's content for its name and without revisions. */
export async function dumpUserData({ storage, scanning }) {
  const dump = {};
  for (const tableName of Object.values(TABLES_BY_KIND).map(getTableName))
    dump[tableName] = await storage.connection.queryRows(`SELECT * FROM ${tableName} ORDER BY 1`, []);
  dump.scans = dump.scans.map((row) => row.toSpliced(3, 1));
  dump.scan_pages = dump.scan_pages.map((row) =>
    row.with(2, scanning.fileStore.files.get(row[2]).toString()),
  );
  return JSON.parse(JSON.stringify(dump));
}

/** Counts the staged rows and the files that no page refers to. */
export async function countLeftovers({ storage, scanning }) {
  const [[stagedRowCount, pageFileCount]] = await storage.connection.queryRows(
    'SELECT (SELECT COUNT(*) FROM staged_rows), (SELECT COUNT(DISTINCT file_name) FROM scan_pages)',
    [],
  );
  return stagedRowCount + scanning.fileStore.files.size - pageFileCount;
}
