import { screen, waitFor } from '@testing-library/react-native';

import {
  getFocusedLabel,
  getParagraph,
  openGenesis,
  pressButton,
  pressButtons,
  pressCycleChord,
  runCustomAction,
  typeText,
} from '../driver';

async function addLabelledBookmark() {
  await openGenesis();
  await pressCycleChord(9);
  await pressButtons('More', /^Bookmark/);
  await typeText('Label (optional)', 'The gathering');
  await pressButton('Save');
  await screen.findByText(/^End of/);
}

it('opens a bookmark at its paragraph', async () => {
  await addLabelledBookmark();
  await pressButtons('Next', 'Back');

  await pressButton('The gathering, Genesis 1, paragraph 9');

  await waitFor(() => expect(getFocusedLabel()).toBe('פסקה 9'));
});

it('keeps the label when the same paragraph is bookmarked again', async () => {
  await addLabelledBookmark();

  await runCustomAction(getParagraph(9), 'Bookmark');
  await pressButton('Back');

  expect(await screen.findAllByRole('button', { name: /^The gathering/ })).toHaveLength(1);
});

it('restores a deleted bookmark with Undo', async () => {
  await addLabelledBookmark();
  await pressButtons('Back', 'Delete The gathering');

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: /^The gathering/ })).toBeOnTheScreen();
});

it('asks before it discards a typed label', async () => {
  await openGenesis();
  await pressButtons('More', /^Bookmark/);
  await typeText('Label (optional)', 'Unsaved');

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});
