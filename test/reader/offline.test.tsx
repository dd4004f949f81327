import { screen, waitFor } from '@testing-library/react-native';

import { buildParagraphs } from '../builders';
import {
  getFocusedLabel,
  getParagraphLabel,
  moveToBackground,
  openGenesis,
  pressButton,
  pressCycleChord,
  relaunchApp,
  setConnected,
} from '../driver';

async function expireCache({ storage }) {
  await storage.connection.executeScript('UPDATE cached_documents SET fetched_at = 0');
}

it.each(['offline', 'unresponsive', 'provider_unavailable'])(
  'opens a section that was read before, with the layers of every cycle, while the server is %s',
  async (serverMode) => {
    const phone = await openGenesis();
    await moveToBackground(phone);
    await expireCache(phone);
    phone.server.mode = serverMode;

    await relaunchApp(phone);
    await pressButton('5 Targum');
    await pressCycleChord(3);

    expect(getParagraphLabel(3)).toBe('לשון ארמית');
  },
);

it('makes no request for a section that was cached recently', async () => {
  const phone = await openGenesis();
  await moveToBackground(phone);
  phone.server.requestPaths.length = 0;

  await relaunchApp(phone);
  await screen.findByText(/^End of/);

  // Every launch revalidates the catalogue.
  expect(phone.server.requestPaths).toEqual(['/books']);
});

it('replaces an expired section in the background', async () => {
  const phone = await openGenesis();
  await moveToBackground(phone);
  await expireCache(phone);
  phone.server.library.sections['genesis.1'].paragraphs = buildParagraphs(15);

  await relaunchApp(phone);

  expect(await screen.findByText('End of Genesis 1. 15 paragraphs.')).toBeOnTheScreen();
});

it.each([
  ['offline', 'Not on your phone yet'],
  ['provider_unavailable', 'The library is not answering'],
  ['no_text', 'No text yet'],
  ['a_code_from_a_newer_server', 'Something went wrong'],
])('explains an unread section that fails with %s', async (serverMode, expectedTitle) => {
  const phone = await openGenesis();
  phone.server.mode = serverMode;

  await pressButton('Next');

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

it('loads the section on Retry', async () => {
  const phone = await openGenesis();
  phone.server.mode = 'offline';
  await pressButton('Next');
  await screen.findByRole('heading', { name: 'Not on your phone yet' });
  phone.server.mode = 'online';

  await pressButton('Retry');

  expect(await screen.findByText(/^End of Genesis 2/)).toBeOnTheScreen();
});

it('loads the section by itself when the connection returns', async () => {
  const phone = await openGenesis();
  await setConnected(phone, false);
  await pressButton('Next');
  await screen.findByRole('heading', { name: 'Not on your phone yet' });

  await setConnected(phone, true);

  expect(await screen.findByText(/^End of Genesis 2/)).toBeOnTheScreen();
});

it('names the section while it loads', async () => {
  const phone = await openGenesis();
  phone.server.mode = 'unresponsive';

  await pressButton('Next');

  await waitFor(() => expect(screen.getByRole('heading', { name: 'Genesis 2' })).toBeOnTheScreen());
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('offers the contents for a section with no paragraphs', async () => {
  const phone = await openGenesis();
  phone.server.library.sections['genesis.2'].paragraphs = [];

  await pressButton('Next');

  expect(await screen.findByRole('heading', { name: 'Nothing on this page' })).toBeOnTheScreen();
});

it('moves the screen reader to the failure', async () => {
  const phone = await openGenesis();
  phone.server.mode = 'offline';

  await pressButton('Next');

  await waitFor(() => expect(getFocusedLabel()).toBe('Not on your phone yet'));
});

it('returns with Previous from a section that is not on the phone', async () => {
  const phone = await openGenesis();
  phone.server.mode = 'offline';
  await pressButton('Next');

  await pressButton('Previous');

  expect(await screen.findByText(/^End of Genesis 1/)).toBeOnTheScreen();
});

it('shows a section that arrived without its commentaries, and says so', async () => {
  const phone = await openGenesis();
  phone.server.responseHeaders = { 'cache-control': 'no-store' };

  await pressButton('Next');

  expect(await screen.findByLabelText(/commentaries are not on your phone yet/)).toBeOnTheScreen();
  expect(screen.getByText(/^End of Genesis 2/)).toBeOnTheScreen();
});
