import { screen, waitFor } from '@testing-library/react-native';

import {
  downloadGenesis,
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
  await downloadGenesis();
  await pressButtons('Start reading', '6 Empty', 'Build a cycle', 'Add a layer', 'Ramban', 'Back');
  await waitFor(() => expect(screen.queryByLabelText(/not on your phone/i)).toBeNull());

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
