import { act, screen, waitFor } from '@testing-library/react-native';

import {
  getParagraphLabel,
  launchApp,
  openGenesis,
  openLink,
  pressButton,
  pressButtons,
  pressCycleChord,
  pressKey,
  relaunchApp,
} from '../driver';

const CONTROL = { hasControl: true };

async function openKeyCapture(commandName) {
  const phone = await openGenesis();
  await pressCycleChord(7);
  await pressButtons('More', 'Settings', /^Assigned keys/, commandName);
  return phone;
}

async function assignControlK(commandName) {
  const phone = await openKeyCapture(commandName);
  await pressKey(phone, 'KeyK', CONTROL);
  await screen.findByLabelText(`Ctrl+K, ${commandName}`);
  return phone;
}

it('opens a book where the user left off with an assigned key, after a relaunch', async () => {
  const phone = await assignControlK('Open Genesis');
  await relaunchApp(phone);
  await pressButton('Settings');

  await pressKey(phone, 'KeyK', CONTROL);

  await waitFor(() => expect(getParagraphLabel(7)).toBe('Paragraph 7'));
});

it('returns to the Reader on the cycle of an assigned key', async () => {
  const phone = await assignControlK('Cycle 5, Targum');

  await pressKey(phone, 'KeyK', CONTROL);

  expect(await screen.findByRole('button', { name: '5 Targum', selected: true })).toBeOnTheScreen();
});

it('shows a conflict with an assigned key', async () => {
  const phone = await assignControlK('Next cycle');
  await pressButton('Previous cycle');

  await pressKey(phone, 'KeyK', CONTROL);

  expect(screen.getByText('It now runs “Next cycle”.')).toBeOnTheScreen();
});

it('replaces a number key after the conflict is confirmed', async () => {
  const phone = await openKeyCapture('Next cycle');
  await pressKey(phone, 'Digit3');

  await pressButton('Replace');

  expect(await screen.findByLabelText('3, Next cycle')).toBeOnTheScreen();
});

it('removes an assigned key', async () => {
  await assignControlK('Next cycle');

  await pressButton('Remove Ctrl+K');

  await waitFor(() => expect(screen.queryByLabelText('Ctrl+K, Next cycle')).toBeNull());
});

it('explains a key that the screen reader kept', async () => {
  await launchApp();
  await pressButtons('Settings', /^Assigned keys/);
  jest.useFakeTimers();
  await pressButton('Next cycle');

  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(screen.getByText(/^The screen reader keeps chords/)).toBeOnTheScreen();
});

it('selects a slot with a link', async () => {
  const phone = await openGenesis();

  await openLink(phone, 'nekudot://cycle/4');

  expect(screen.getByRole('button', { name: '4 Halakhah', selected: true })).toBeOnTheScreen();
});

it('explains a link that it does not know', async () => {
  const phone = await launchApp();

  await openLink(phone, 'nekudot://cycle/12');

  expect(await screen.findByText(/does not know the link nekudot:\/\/cycle\/12/)).toBeOnTheScreen();
});
