import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildParagraph } from '../builders';
import {
  downloadGenesis,
  getParagraph,
  getParagraphLabel,
  launchApp,
  openBook,
  openGenesis,
  pressButton,
  pressButtons,
  relaunchApp,
  runCustomAction,
  typeText,
} from '../driver';
import { createPhone } from '../fakes/phone';

async function renameTo(name) {
  await pressButton('Rename');
  await typeText('Name', name);
  await pressButton('Save');
}

const getRestoreSwitch = () => screen.getByRole('switch', { name: /^Restore library arrangement/ });

/** `toBeChecked` reads only `value`, which Android's native switch calls `on`. */
const isRestoreSwitchOn = () => getRestoreSwitch().props[Platform.OS === 'android' ? 'on' : 'value'];

async function turnOnRestore() {
  await pressButton('Settings');
  await fireEvent(getRestoreSwitch(), 'valueChange', true);
}

async function removeTalmud() {
  await launchApp();
  await pressButtons(/^Talmud/, 'Menu', 'Remove', 'Remove');
}

async function openPsalmMenu(number) {
  await launchApp();
  await openBook('Tanakh', 'Psalms');
  await fireEvent(await screen.findByRole('button', { name: number }), 'longPress');
}

it("opens a book's menu with a custom action", async () => {
  await launchApp();
  await pressButton(/^Tanakh/);

  await runCustomAction(await screen.findByRole('button', { name: 'Genesis' }), 'Menu');

  expect(screen.getByRole('button', { name: 'Rename' })).toBeOnTheScreen();
});

it("uses a book's new name in the Reader", async () => {
  await openGenesis();
  await pressButtons('Back', 'Menu');
  await renameTo('Bereishis');

  await pressButton('Continue where I left off');

  expect(await screen.findByText('End of Bereishis 1. 14 paragraphs.')).toBeOnTheScreen();
});

it("uses a chapter's new name in the Reader", async () => {
  await openPsalmMenu('23');
  await renameTo('The shepherd');

  await pressButton('The shepherd');

  await screen.findByText(/^End of/);
  expect(screen.getByRole('heading', { name: 'Psalms, The shepherd' })).toBeOnTheScreen();
});

it('skips a removed chapter with Next', async () => {
  await openPsalmMenu('2');
  await pressButtons('Remove', 'Remove', '1');

  await pressButton('Next');

  expect(await screen.findByText(/^End of Psalms 3/)).toBeOnTheScreen();
});

it('follows a moved chapter with Next', async () => {
  await openPsalmMenu('9');
  await pressButtons('Move', '1', '1');

  await pressButton('Next');

  expect(await screen.findByText(/^End of Psalms 9/)).toBeOnTheScreen();
});

it('keeps a moved book in its new category after the catalogue is refreshed', async () => {
  const phone = await launchApp();
  await openBook('Tanakh', 'Genesis');
  await pressButtons('Menu', 'Move', 'Halakhah', 'Move here');
  await screen.findByRole('heading', { name: 'Genesis, Halakhah' });
  await phone.storage.connection.executeScript('DELETE FROM cached_documents');

  await relaunchApp(phone);
  await pressButton(/^Halakhah/);

  expect(await screen.findByRole('button', { name: 'Genesis' })).toBeOnTheScreen();
});

it('does not offer a category as its own destination', async () => {
  await launchApp();

  await pressButtons(/^Tanakh/, 'Menu', 'Move');

  expect(screen.queryByRole('button', { name: 'Tanakh' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Halakhah' })).toBeOnTheScreen();
});

it('refuses an empty name', async () => {
  await openPsalmMenu('23');

  await renameTo('  ');

  expect(screen.getByLabelText('Enter a name.')).toBeOnTheScreen();
});

it('stores no edit when the name is saved unchanged', async () => {
  const phone = await launchApp();
  await openBook('Tanakh', 'Genesis');

  await pressButtons('Menu', 'Rename', 'Save');

  await screen.findByRole('button', { name: 'Start reading' });
  expect(await phone.storage.connection.queryRows('SELECT * FROM library_edits', [])).toEqual([]);
});

it('turns the vowels off in one book', async () => {
  const phone = createPhone();
  phone.server.library.sections['genesis.1'].paragraphs = [buildParagraph(0, { textHe: 'אָב' })];
  await openGenesis(phone);

  await pressButtons('Back', 'Menu', /^Off/, 'Back', 'Continue where I left off');
  await screen.findByText(/^End of/);

  expect(getParagraphLabel(1)).toBe('אב');
});

it('keeps the download, the bookmark and the position on restore', async () => {
  await downloadGenesis();
  await pressButton('Start reading');
  await screen.findByText(/^End of/);
  await runCustomAction(getParagraph(4), 'Bookmark');
  await screen.findByLabelText('Bookmarked');
  await pressButtons('Back', 'Menu', 'Remove', 'Remove', 'Back');

  await turnOnRestore();
  await pressButtons('Restore', 'Done', 'Back');
  await openBook('Tanakh', 'Genesis');

  expect(await screen.findByLabelText(/^On your phone/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '1:4 Genesis 1, paragraph 4' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue where I left off' })).toBeOnTheScreen();
});

it('leaves the restore switch off when the question is cancelled', async () => {
  await removeTalmud();
  await turnOnRestore();

  await pressButton('Cancel');

  expect(isRestoreSwitchOn()).toBe(false);
});

it('shows the restore switch on once the question is confirmed', async () => {
  await removeTalmud();
  await turnOnRestore();

  await pressButtons('Restore', 'Done');

  expect(isRestoreSwitchOn()).toBe(true);
});

it('closes the Reader of a book that is removed', async () => {
  await openGenesis();

  await pressButtons('Table of contents', 'Menu', 'Remove', 'Remove');

  expect(await screen.findByRole('heading', { name: 'Tanakh' })).toBeOnTheScreen();
});

it('offers Restore in a category that the user has emptied', async () => {
  await launchApp();
  await openBook('Talmud', 'Berakhot');

  await pressButtons('Menu', 'Remove', 'Remove');

  expect(await screen.findByRole('button', { name: 'Restore library arrangement' })).toBeOnTheScreen();
});

it('does not blame an edit of another book for a book with no text', async () => {
  const phone = createPhone();
  phone.server.library.contents.genesis.sections = [];
  await launchApp(phone);
  await openBook('Tanakh', 'Psalms');
  await pressButtons('Menu', 'Remove', 'Remove');

  await pressButton('Genesis');

  expect(await screen.findByRole('heading', { name: 'No text yet' })).toBeOnTheScreen();
});
