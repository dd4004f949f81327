import { screen, waitFor } from '@testing-library/react-native';

import { editArchive } from './archives';
import { getFocusedLabel, launchApp, openGenesis, pressButton, pressButtons, relaunchApp } from '../driver';
import { createPhone } from '../fakes/phone';
import { listRenderedText } from '../renderedText';
import { saveScan } from '../scans/driver';

const findHeading = (name) => screen.findByRole('heading', { name });

async function saveBackup(phone) {
  await pressButtons('Settings', /^Backup/, /^Save a backup/);
  await findHeading('Backup made');
  return phone.sharedFiles.at(-1);
}

/** The file of a user with one bookmark, who stopped in Genesis 1. */
let backupFile;
beforeAll(async () => {
  const phone = await openGenesis();
  await pressButtons('More', /^Bookmark/, 'Save', 'More');
  backupFile = await saveBackup(phone);
  await screen.unmount();
});

async function pickFile(bytes, byteCount = bytes.length) {
  const phone = await launchApp();
  phone.scanning.queueFile('backup.zip', bytes, byteCount);
  await pressButtons('Settings', /^Backup/, /^Restore from/);
  return phone;
}

it('shares one zip file that is named by its date', () => {
  expect(backupFile).toMatchObject({
    name: expect.stringMatching(/^Nekudot \d{4}-\d\d-\d\d\.zip$/),
    mimeType: 'application/zip',
  });
});

it('asks, with what the backup holds beside what the phone holds', async () => {
  await pickFile(backupFile.content);

  expect(await screen.findByLabelText('Bookmarks, 1 in the backup, 0 on this phone')).toBeOnTheScreen();
  await waitFor(() => expect(getFocusedLabel()).toMatch(/^Restore the backup of /));
});

it('deletes its copy of the file if the user declines', async () => {
  const phone = await pickFile(backupFile.content);
  await findHeading(/^Restore the backup/);

  await pressButton('Cancel');

  expect(phone.scanning.fileStore.files.size).toBe(0);
});

it('puts the cursor on the heading if the user declines', async () => {
  await pickFile(backupFile.content);
  await findHeading(/^Restore the backup/);

  await pressButton('Cancel');

  await waitFor(() => expect(getFocusedLabel()).toBe('Backup'));
});

it('shows the restored data with no restart', async () => {
  await pickFile(backupFile.content);

  await pressButtons('Restore', 'Go to Library');

  expect(await screen.findByRole('button', { name: /^Genesis 1, Continue reading/ })).toBeOnTheScreen();
});

it('asks in Hebrew, and then returns in the language of the backup', async () => {
  const phone = await launchApp(createPhone({ language: 'he' }));
  const records = '{"kind":"setting","row":{"key":"uiLang","value":"en"}}\n';
  phone.scanning.queueFile('backup.zip', editArchive(backupFile.content, { 'records.jsonl': records }));
  await pressButtons('הגדרות', /^גיבוי/, /^שחזור מגיבוי/);
  await findHeading(/^לשחזר/);
  const latinText = listRenderedText().filter((text) => /[A-Za-z]/.test(text));

  await pressButton('שחזור');

  expect(latinText).toEqual([]);
  expect(await findHeading('Backup restored')).toBeOnTheScreen();
});

it.each([
  ['Not a Nekudot backup', () => [Buffer.from('a letter')]],
  ['This backup is damaged', (bytes) => [bytes.subarray(0, 200)]],
  ['Update Nekudot first', (bytes) => [editArchive(bytes, { 'nekudot-backup.json': '{"version":2}' })]],
  ['This file is too large', (bytes) => [bytes, 500_000_001]],
])('refuses a file with the message "%s"', async (title, describeFile) => {
  await pickFile(...describeFile(backupFile.content));

  expect(await findHeading(title)).toBeOnTheScreen();
});

it('says that nothing has changed when the disk is full', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const phone = await pickFile(backupFile.content);
  await findHeading(/^Restore the backup/);
  phone.storage.mode = 'full';

  await pressButton('Restore');

  expect(await screen.findByText(/^Free some space.*Nothing on your phone has changed\.$/)).toBeOnTheScreen();
});

it('saves a backup without pictures on a phone that has no room for them', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const phone = await saveScan();
  await relaunchApp(phone);
  const { fileStore } = phone.scanning;
  for (const fileName of fileStore.files.keys()) fileStore.files.set(fileName, Buffer.alloc(100_000));
  fileStore.capacityBytes = fileStore.countStoredBytes() + 50_000;

  await pressButtons('Settings', /^Backup/, /^Save a backup/, 'Save without pictures');

  expect(await findHeading('Backup made')).toBeOnTheScreen();
});

it('shares nothing after Cancel', async () => {
  const phone = await launchApp();
  const { promise, resolve } = Promise.withResolvers();
  jest.spyOn(phone.scanning.fileStore, 'getFileSize').mockImplementationOnce(async (fileName) => {
    await promise;
    return phone.scanning.fileStore.files.get(fileName).length;
  });
  await pressButtons('Settings', /^Backup/, /^Save a backup/);
  await waitFor(() => expect(phone.scanning.fileStore.files.size).toBe(1));

  await pressButton('Cancel');
  resolve();

  await waitFor(() => expect(phone.scanning.fileStore.files.size).toBe(0));
  expect(phone.sharedFiles).toEqual([]);
});

it('keeps the text of scans that are too large for a backup with their pictures', async () => {
  const phone = await saveScan();
  await relaunchApp(phone);
  jest.spyOn(phone.scanning.fileStore, 'getFileSize').mockResolvedValueOnce(500_000_001);
  await pressButtons('Settings', /^Backup/, /^Save a backup/, 'Save without pictures');
  await findHeading('Backup made');
  await screen.unmount();
  await pickFile(phone.sharedFiles[0].content);
  await screen.findByLabelText(/^Pictures of pages, None in this backup/);

  await pressButtons('Restore', 'Go to Library', /^My scans/, 'Sefer', 'Start reading');

  expect(await screen.findByRole('article', { name: 'יסוד החסידות' })).toBeOnTheScreen();
});
