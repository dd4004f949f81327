import { screen, waitFor } from '@testing-library/react-native';

import { getFocusedLabel, openGenesis, pressButton, pressCycleChord, swipeSection } from '../driver';
import { createPhone } from '../fakes/phone';

it('opens the next section with the Next button while a screen reader is on', async () => {
  await openGenesis();

  await pressButton('Next');

  expect(await screen.findByText('End of Genesis 2. 2 paragraphs.')).toBeOnTheScreen();
});

it('focuses the base text of the first paragraph after a turn', async () => {
  await openGenesis();
  await pressCycleChord(2);
  await waitFor(() => expect(getFocusedLabel()).toBe('Paragraph 2'));

  await pressButton('Next');

  await waitFor(() => expect(getFocusedLabel()).toBe('פסקה 1'));
});

it('opens the previous section with the Previous button', async () => {
  await openGenesis();
  await pressButton('Next');

  await pressButton('Previous');

  expect(await screen.findByText('End of Genesis 1. 14 paragraphs.')).toBeOnTheScreen();
});

it('has no Previous button in the first section', async () => {
  await openGenesis();

  expect(screen.queryByRole('button', { name: 'Previous' })).toBeNull();
});

it('opens the next section on a swipe to the left', async () => {
  await openGenesis();

  await swipeSection(-120);

  expect(await screen.findByText('End of Genesis 2. 2 paragraphs.')).toBeOnTheScreen();
});

it('stays on the section after a short swipe', async () => {
  await openGenesis();

  await swipeSection(-30);

  expect(screen.getByText('End of Genesis 1. 14 paragraphs.')).toBeOnTheScreen();
});

it('opens a section chosen through the contents button', async () => {
  await openGenesis();
  await pressButton('Table of contents');

  await pressButton('2');

  expect(await screen.findByText('End of Genesis 2. 2 paragraphs.')).toBeOnTheScreen();
});

it('names the edition and its licence', async () => {
  await openGenesis();

  expect(screen.getByText(/Test Edition · CC BY-SA/)).toBeOnTheScreen();
});

it('does not credit the provider for a text with no edition, such as a scan', async () => {
  const phone = createPhone();
  Object.assign(phone.server.library.sections['genesis.1'], {
    editionHe: null,
    editionEn: null,
    commentaries: [],
  });

  await openGenesis(phone);

  expect(screen.queryByText(/Sefaria/)).toBeNull();
});
