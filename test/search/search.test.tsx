import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  downloadGenesis,
  getFocusedLabel,
  getParagraphLabel,
  launchApp,
  openBook,
  openGenesis,
  pressButton,
  pressButtons,
  pressCycleChord,
  relaunchApp,
  typeText,
} from '../driver';

async function searchFor(query) {
  await pressButton(/^Search,/);
  await typeText('Book, daf or chapter', query);
}

it('opens the Reader at an address', async () => {
  await launchApp();
  await searchFor('tehilim 23');

  await pressButton('Psalms 23, Tanakh');

  expect(await screen.findByText(/^End of Psalms 23/)).toBeOnTheScreen();
});

it('opens the Reader on the verse of an address', async () => {
  await launchApp();
  await searchFor('Genesis 1:5');

  await pressButton('Genesis 1, Tanakh');

  await waitFor(() => expect(getFocusedLabel()).toBe('פסקה 5'));
});

it('opens an address with the Enter key', async () => {
  await launchApp();
  await searchFor('tehilim 23');
  await screen.findByText('Go to');

  await fireEvent(screen.getByLabelText('Book, daf or chapter'), 'submitEditing');

  expect(await screen.findByText(/^End of Psalms 23/)).toBeOnTheScreen();
});

it('opens an unread book at its first section', async () => {
  await launchApp();
  await searchFor('Psalms');

  await pressButton('Psalms, Tanakh');

  expect(await screen.findByText(/^End of Psalms 1\./)).toBeOnTheScreen();
});

it('opens a book where the user left off', async () => {
  await openGenesis();
  await pressCycleChord(7);
  await pressButtons('Back', 'Back', 'Back');
  await searchFor('Genesis');

  await pressButton('Genesis, Tanakh');

  await waitFor(() => expect(getParagraphLabel(7)).toBe('Paragraph 7'));
});

it('offers the book for an address out of range, and says so', async () => {
  await launchApp();

  await searchFor('Psalms 200');

  expect(
    await screen.findByRole('button', { name: /^Psalms, This book has no such page/ }),
  ).toBeOnTheScreen();
});

it('finds an address offline, and sends no query', async () => {
  const phone = await launchApp();
  await waitFor(() => expect(phone.server.requestPaths).toContain('/aliases'));
  await screen.findByText('Books');
  await relaunchApp(phone);
  await waitFor(() => expect(phone.server.requestPaths.filter((path) => path === '/books')).toHaveLength(2));
  phone.server.mode = 'offline';
  phone.server.requestPaths.length = 0;

  await searchFor('תהילים כג');

  expect(await screen.findByRole('button', { name: 'Psalms 23, Tanakh' })).toBeOnTheScreen();
  expect(phone.server.requestPaths).toEqual([]);
});

it("does not move the screen reader's cursor while results change", async () => {
  await launchApp();
  await searchFor('Psa');
  await screen.findByRole('button', { name: 'Psalms, Tanakh' });
  jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mockClear();

  await typeText('Book, daf or chapter', 'keyboard layout');

  expect(screen.getByText(/^No book by that name/)).toBeOnTheScreen();
  expect(AccessibilityInfo.sendAccessibilityEvent).not.toHaveBeenCalled();
});

it('finds a book by the name that the user gave it', async () => {
  await launchApp();
  await openBook('Tanakh', 'Psalms');
  await pressButtons('Menu', 'Rename');
  await typeText('Name', 'Songs for the road');
  await pressButton('Save');
  await screen.findByRole('heading', { name: /^Songs/ });
  await pressButtons('Back', 'Back');

  await searchFor('songs for');

  expect(await screen.findByRole('button', { name: 'Songs for the road, Tanakh' })).toBeOnTheScreen();
});

it('leaves out a removed book', async () => {
  await launchApp();
  await openBook('Tanakh', 'Psalms');
  await pressButtons('Menu', 'Remove', 'Remove', 'Back');

  await searchFor('Psalms');

  expect(await screen.findByText(/^No book by that name/)).toBeOnTheScreen();
});

it('lists a search among the recent ones once a result was opened', async () => {
  await launchApp();
  await searchFor('tehilim 23');

  await pressButtons('Psalms 23, Tanakh', 'Back', 'Clear the search');

  expect(screen.getByRole('button', { name: 'tehilim 23' })).toBeOnTheScreen();
});

it('names the limit for a query that is too long', async () => {
  await launchApp();

  await searchFor('a'.repeat(201));

  expect(screen.getByText('Use at most 200 characters.')).toBeOnTheScreen();
});

it('opens a word hit at its paragraph and layer, on a cycle that has the layer', async () => {
  await downloadGenesis();
  await pressButtons('Menu', 'Search this book');
  await typeText('Search this book', 'ארמית');

  await pressButton(/^Genesis 1:3 · onkelos/);

  await waitFor(() => expect(getParagraphLabel(3)).toBe('לשון ארמית'));
});
