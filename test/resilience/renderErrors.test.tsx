import { screen, waitFor } from '@testing-library/react-native';

import * as appCommands from '@/app/useAppCommands';
import * as continueReadingCard from '@/components/library/ContinueReadingCard';
import * as presetBar from '@/components/reader/PresetBar';

import { moveToBackground, openGenesis, pressButton, pressButtons, relaunchApp } from '../driver';

jest.mock('@/components/library/ContinueReadingCard', () =>
  mockWithSpy('@/components/library/ContinueReadingCard'),
);
jest.mock('@/components/reader/PresetBar', () => mockWithSpy('@/components/reader/PresetBar'));
jest.mock('@/app/useAppCommands', () => mockWithSpy('@/app/useAppCommands'));

/** Returns the real module with writable exports. */
function mockWithSpy(path) {
  return { __esModule: true, ...jest.requireActual(path) };
}

let failingSpy;
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => failingSpy.mockRestore());

const findRecoveryScreen = () => screen.findByRole('heading', { name: 'This screen did not open' });

/** Closes the app in the Reader, and launches it with an export of `module` that throws. */
async function relaunchWithFailure(module, exportName) {
  const phone = await openGenesis();
  await moveToBackground(phone);
  failingSpy = jest.spyOn(module, exportName).mockImplementation(() => {
    throw new Error(`${exportName} failed to render`);
  });
  await relaunchApp(phone);
  return phone;
}

it('leads from a Reader that fails at launch to Library', async () => {
  await relaunchWithFailure(presetBar, 'PresetBar');

  await pressButton('Go to Library');

  expect(await screen.findByRole('button', { name: /^Genesis 1, Continue/ })).toBeOnTheScreen();
});

it('does not reopen a Reader that has failed', async () => {
  const phone = await relaunchWithFailure(presetBar, 'PresetBar');
  await findRecoveryScreen();

  await relaunchApp(phone);

  expect(await screen.findByRole('button', { name: /^Genesis 1, Continue/ })).toBeOnTheScreen();
});

it('shows the screen on Retry once the error is gone', async () => {
  await relaunchWithFailure(presetBar, 'PresetBar');
  await findRecoveryScreen();
  failingSpy.mockRestore();

  await pressButton('Retry');

  expect(await screen.findByText(/^End of Genesis 1\./)).toBeOnTheScreen();
});

it('can still make a backup when Library itself fails', async () => {
  const phone = await relaunchWithFailure(continueReadingCard, 'ContinueReadingCard');

  await pressButtons('Back', 'Settings', /^Backup/, /^Save a backup/);

  await waitFor(() => expect(phone.sharedFiles).toHaveLength(1));
});

it('reloads on Library after an error outside the screens', async () => {
  await relaunchWithFailure(appCommands, 'useAppCommands');
  await findRecoveryScreen();
  failingSpy.mockRestore();

  await pressButton('Go to Library');

  expect(await screen.findByRole('button', { name: /^Genesis 1, Continue/ })).toBeOnTheScreen();
});
