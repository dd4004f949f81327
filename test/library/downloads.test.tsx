import { screen, waitFor } from '@testing-library/react-native';

import {
  downloadGenesis,
  flushUpdates,
  getParagraph,
  moveToBackground,
  runCustomAction,
  getParagraphLabel,
  launchApp,
  openBook,
  pressButton,
  pressButtons,
  pressCycleChord,
  relaunchApp,
  setConnected,
} from '../driver';
import { createPhone } from '../fakes/phone';

async function startDownload(prepareDownloads) {
  const phone = createPhone();
  prepareDownloads(phone.downloads);
  await launchApp(phone);
  await openBook('Tanakh', 'Genesis');
  await pressButton(/^Download,/);
  return phone;
}

const startStalledDownload = () => startDownload((downloads) => downloads.stallAtFraction(0.45));

it('opens every layer of a downloaded book while every request hangs', async () => {
  const phone = await downloadGenesis();
  await phone.storage.connection.executeScript("DELETE FROM cached_documents WHERE key != 'catalog'");
  phone.server.mode = 'unresponsive';
  await relaunchApp(phone);
  await openBook('Tanakh', 'Genesis');
  await pressButtons('Start reading', '5 Targum');

  await pressCycleChord(3);

  expect(getParagraphLabel(3)).toBe('לשון ארמית');
  expect(screen.queryByLabelText(/not on your phone/i)).toBeNull();
});

it('fetches a commentary that is added to a cycle later', async () => {
  const phone = await downloadGenesis();
  const fileCount = phone.downloads.fileStore.files.size;
  await pressButtons('Start reading', '6 Empty', 'Build a cycle', 'Add a layer', 'Ramban', 'Back', 'Back');
  await waitFor(() => expect(phone.downloads.fileStore.files.size).toBe(fileCount + 1));
  await screen.findByLabelText(/^On your phone/);
  await setConnected(phone, false);
  await pressButtons('2', 'Previous');
  await screen.findByText(/^End of Genesis 1/);

  await pressCycleChord(3);

  expect(getParagraphLabel(3)).toBe('על דרך האמת');
});

it('shows Preparing while the server builds the book', async () => {
  await startDownload((downloads) => Object.assign(downloads, { isPreparing: true }));

  expect(await screen.findByLabelText('0%, Preparing')).toBeOnTheScreen();
});

it('labels progress in steps of ten per cent', async () => {
  await startStalledDownload();

  expect(await screen.findByLabelText('40%, Downloading')).toBeOnTheScreen();
});

it('counts the progress of a small book in kilobytes', async () => {
  await startStalledDownload();

  expect(await screen.findByText('0 of 2 kB', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('completes after Pause and Resume', async () => {
  const { downloads } = await startStalledDownload();
  await pressButton('Pause');
  await screen.findByLabelText(/Paused$/);
  downloads.releaseTransfer();

  await pressButton('Resume');

  expect(await screen.findByLabelText(/^On your phone/)).toBeOnTheScreen();
});

it('waits while the phone is offline', async () => {
  const phone = await startStalledDownload();
  await screen.findByLabelText('40%, Downloading');

  await setConnected(phone, false);

  expect(await screen.findByLabelText('40%, Waiting for a connection')).toBeOnTheScreen();
});

it('downloads a book that was requested offline once the phone reconnects', async () => {
  const phone = await launchApp();
  await pressButton(/^Tanakh/);
  await setConnected(phone, false);
  await pressButtons('Genesis', 'Download when connected');
  await screen.findByLabelText('0%, Waiting for a connection');

  await setConnected(phone, true);

  expect(await screen.findByLabelText(/^On your phone/)).toBeOnTheScreen();
});

it('deletes the partial files on Stop', async () => {
  const { downloads } = await startStalledDownload();
  await screen.findByLabelText('40%, Downloading');

  await pressButton('Stop');

  await screen.findByRole('button', { name: /^Download,/ });
  await waitFor(() => expect(downloads.fileStore.files.size).toBe(0));
});

it('names a full disk and offers Retry', async () => {
  await startDownload(({ fileStore }) => Object.assign(fileStore, { capacityBytes: 100 }));

  expect(await screen.findByText(/^Your phone is full/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('queues a whole category', async () => {
  await launchApp();

  await pressButtons(/^Tanakh/, 'Menu', /^Download all/, 'Download');

  await waitFor(() =>
    expect(screen.getAllByRole('button', { name: /^(Genesis|Psalms), .* MB$/ })).toHaveLength(2),
  );
});

it('removes a download in Storage', async () => {
  await downloadGenesis();

  await pressButtons('Back', 'Back', 'Settings', /^Storage/, 'Remove Genesis', 'Remove');

  expect(await screen.findByText('No downloads yet')).toBeOnTheScreen();
});

it('asks the server for a new commentary while the update of a download is stalled', async () => {
  const { downloads } = await downloadGenesis();
  downloads.stallAtByte(0);
  await pressButtons('Start reading', '6 Empty', 'Build a cycle', 'Add a layer', 'Ramban', 'Back');
  await flushUpdates();

  await pressCycleChord(3);

  expect(getParagraphLabel(3)).toBe('על דרך האמת');
});

it('stops all unfinished downloads at once', async () => {
  const phone = createPhone();
  phone.downloads.isPreparing = true;
  await launchApp(phone);
  await pressButtons(/^Tanakh/, 'Menu', /^Download all/, 'Download');

  await pressButtons('Stop all downloads', 'Stop');

  expect(await screen.findByText('No downloads yet')).toBeOnTheScreen();
});

it('keeps the position and a bookmark when an updated edition is installed', async () => {
  const phone = await downloadGenesis();
  await pressButton('Start reading');
  await screen.findByText(/^End of/);
  await runCustomAction(getParagraph(4), 'Bookmark');
  await screen.findByLabelText('Bookmarked');
  await moveToBackground(phone);
  phone.server.library.sections['genesis.1'].paragraphs[3].textHe = 'מהדורה חדשה';
  await phone.storage.connection.executeScript('UPDATE downloads SET checked_at = 0');

  await relaunchApp(phone);

  await waitFor(() => expect(getParagraphLabel(4)).toBe('מהדורה חדשה'));
  await pressButton('Table of contents');
  expect(await screen.findByRole('button', { name: '1:4 Genesis 1, paragraph 4' })).toBeOnTheScreen();
  expect(screen.getByText('Genesis 1, paragraph 4')).toBeOnTheScreen();
});
