import { createBookmark } from '@/domain/reader/bookmark';
import { writeBookmark } from '@/services/storage/bookmarks';
import { writeKeyBinding } from '@/services/storage/keyBindings';
import { writePosition } from '@/services/storage/positions';
import { readVisits, recordVisit } from '@/services/storage/visits';
import { markBookVowelled, writeVowelledTexts } from '@/services/storage/vowels';

import { finishBackgroundWork, launchDevice, NOW, POSITION, saveScan, SCAN_ID } from '../resilience/device';

/** A device whose user has read, heard and bookmarked the second paragraph of a scan. */
async function createDeviceWithReadScan() {
  const device = await launchDevice();
  await saveScan(device, ['ראשון\nשני']);
  const { database } = device;
  const [{ id: sectionId }] = (await device.scans.books.readContents(SCAN_ID)).sections;
  const position = { ...POSITION, bookId: SCAN_ID, sectionId, paragraphIndex: 1 };
  await writePosition(database, position);
  await recordVisit(database, position, true);
  await writeBookmark(database, createBookmark(position, NOW));
  await writeKeyBinding(database, { keyName: 'F2', command: { type: 'openBook', bookId: SCAN_ID } });
  await writeVowelledTexts(database, { sectionId, bookId: SCAN_ID, texts: [] });
  await markBookVowelled(database, SCAN_ID, []);
  device.speech.history.savePosition(position);
  return device;
}

async function listTablesWithRows({ connection }) {
  const tableRows = await connection.queryRows(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
    [],
  );
  const rowLists = await Promise.all(
    tableRows.map(([name]) => connection.queryRows(`SELECT 1 FROM ${name}`, [])),
  );
  return tableRows.flat().filter((_, index) => rowLists[index].length > 0);
}

it('leaves no row in any table', async () => {
  const device = await createDeviceWithReadScan();

  await device.scans.importer.removePages(SCAN_ID, 'all');
  await finishBackgroundWork();

  expect(await listTablesWithRows(device.phone.storage)).toEqual([]);
});

it('no longer offers to resume listening', async () => {
  const device = await createDeviceWithReadScan();

  await device.scans.importer.removePages(SCAN_ID, 'all');

  expect(device.speech.history.getValue()).toEqual([]);
});

it('moves a visit with its paragraph when an earlier one is deleted', async () => {
  const device = await createDeviceWithReadScan();

  await device.scans.editor.editBlock(SCAN_ID, 1, 0, { kind: 'paragraph', text: '' });

  expect(await readVisits(device.database)).toMatchObject([{ paragraphIndex: 0, paragraphCount: 1 }]);
});

it('moves the listening position with its paragraph when a heading starts a new section', async () => {
  const device = await createDeviceWithReadScan();

  await device.scans.editor.editBlock(SCAN_ID, 1, 0, { kind: 'heading1', text: 'ראשון' });
  await finishBackgroundWork();

  const { sections } = await device.scans.books.readContents(SCAN_ID);
  expect(device.speech.history.getValue()).toMatchObject([{ sectionId: sections[0].id, paragraphIndex: 0 }]);
});
