// The files in test/fixtures/v1 are what version 1 of the app stored. Never regenerate them; see docs/formats.md.
import { readdirSync, readFileSync } from 'node:fs';

import { parseVoicePack } from '@/domain/speech/voicePack';
import { readBookmarks } from '@/services/storage/bookmarks';
import { readKeyBindings } from '@/services/storage/keyBindings';
import { readLaunchSnapshot } from '@/services/storage/launchSnapshot';
import { readPositions } from '@/services/storage/positions';
import { readVisits } from '@/services/storage/visits';

import { createFrozenPhone, launchDevice, relaunchDevice, restoreBackupBytes, SCAN_ID } from './device';

const DIRECTORY = 'test/fixtures/v1';

const EXPECTED_USER_DATA = {
  settings: { theme: 'dark' },
  cycle: { name: 'Night seder', layers: [{ kind: 'base' }, { kind: 'translation', name: 'English' }] },
  keyBindings: [{ keyName: 'F2', command: { type: 'nextCycle' } }],
  bookmarks: [{ sectionId: 'genesis.1', paragraphIndex: 2, label: 'אור "ראשון"' }],
  positions: [
    { sectionId: 'genesis.1', paragraphIndex: 2, portion: null },
    { sectionId: 'genesis.1', paragraphIndex: 2, portion: { key: 'parashah' } },
  ],
  listeningPositions: [{ sectionId: 'genesis.1', paragraphIndex: 1 }],
  visits: [{ sectionId: 'genesis.1', paragraphIndex: 2 }],
  edits: [{ targetId: 'berakhot', action: 'rename', value: 'Brachos' }],
  scanTexts: ['יסוד החסידות', 'ענין הזהירות'],
  pageFiles: ['scan source 0'],
};

async function readUserData({ database, settings, cycles, edits, speech, scans, phone }) {
  const contents = await scans.books.readContents(SCAN_ID);
  const sections = await Promise.all(contents.sections.map(({ id }) => scans.books.readSection(id)));
  return {
    settings,
    cycle: cycles[6],
    keyBindings: await readKeyBindings(database),
    bookmarks: await readBookmarks(database),
    positions: await readPositions(database),
    listeningPositions: speech.history.getValue(),
    visits: await readVisits(database),
    edits,
    scanTexts: sections.flatMap(({ paragraphs }) => paragraphs.map(({ textHe }) => textHe)),
    pageFiles: [...phone.scanning.fileStore.files.values()].map(String),
  };
}

function loadFiles(fileStore, directoryName) {
  for (const fileName of readdirSync(`${DIRECTORY}/${directoryName}`))
    fileStore.files.set(fileName, readFileSync(`${DIRECTORY}/${directoryName}/${fileName}`));
}

async function launchOfflineOnFixtures() {
  const phone = createFrozenPhone();
  phone.server.mode = 'offline';
  await phone.storage.connection.executeScript(readFileSync(`${DIRECTORY}/database.sql`, 'utf8'));
  await phone.storage.connection.queryRows(
    "INSERT INTO downloads VALUES ('berakhot', 'complete', NULL, ?, NULL, 1799582401000)",
    [readFileSync(`${DIRECTORY}/serverBook.json`, 'utf8')],
  );
  loadFiles(phone.downloads.fileStore, 'downloads');
  loadFiles(phone.downloads.fileStore, 'serverBook');
  loadFiles(phone.scanning.fileStore, 'scans');
  return launchDevice(phone);
}

it('opens the database whole', async () => {
  const device = await launchOfflineOnFixtures();

  expect(await readUserData(device)).toMatchObject(EXPECTED_USER_DATA);
});

it('opens every section of the downloaded book, with its commentary', async () => {
  const { downloads } = await launchOfflineOnFixtures();

  const contents = await downloads.readContents('genesis');
  const results = await Promise.all(contents.sections.map(({ id }) => downloads.readSection(id, ['rashi'])));

  expect(results.map(({ section }) => section.paragraphs.length)).toEqual([14, 2]);
  expect(results[0].section.commentaries[0].comments.map(({ textHe }) => textHe)).toEqual([
    'דיבור ראשון',
    'דיבור שני',
  ]);
});

it('opens a book that the server built, with its spans, quoted verses and commentaries', async () => {
  const { downloads } = await launchOfflineOnFixtures();

  const contents = await downloads.readContents('berakhot');
  const { section } = await downloads.readSection('berakhot.2a', ['rashi', 'tosafot']);

  expect(contents.sections.map(({ id }) => id)).toEqual(['berakhot.2a', 'berakhot.2b']);
  expect(section.paragraphs).toHaveLength(14);
  expect(section.paragraphs[0]).toMatchObject({
    textEn: expect.stringMatching(/^From what time may the Shema be read/),
    spansHe: [{ start: 0, end: 10, style: 'bold' }],
    spansEn: [{ start: 103, end: 110, style: 'italic' }],
  });
  expect(section.quotedVerses[0].ref).toBe('Leviticus 22:6');
  expect(section.commentaries.map(({ comments }) => comments.length)).toEqual([8, 3]);
});

it('opens the launch snapshot whole', async () => {
  const values = JSON.parse(readFileSync(`${DIRECTORY}/launchSnapshot.json`, 'utf8'));

  expect(await readLaunchSnapshot({ getItem: async (key) => values[key] })).toMatchObject({
    settings: { theme: 'dark' },
    lastPosition: { sectionId: 'genesis.1', paragraphIndex: 2, slot: 1 },
    isReaderOpen: true,
  });
});

it('opens the voice pack whole', () => {
  const pack = parseVoicePack(readFileSync(`${DIRECTORY}/voice.pack`));

  expect(pack).toMatchObject({ accent: 'litvish', sampleRate: 22_050, license: '© Nekudot test data' });
  expect([...pack.units.subarray(-3)]).toEqual([0, 1, 2]);
  expect([...pack.marks]).toEqual([0, 2, 4]);
  expect([...pack.samples]).toEqual([0, 32_767, 0, -32_768, 0]);
});

it('restores the backup whole', async () => {
  const device = await launchDevice();

  await restoreBackupBytes(device, readFileSync(`${DIRECTORY}/backup.zip`));

  expect(await readUserData(await relaunchDevice(device))).toMatchObject(EXPECTED_USER_DATA);
});
