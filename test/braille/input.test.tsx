import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  getFocusedLabel,
  getParagraph,
  getParagraphLabel,
  moveCursor,
  moveToBackground,
  openGenesis,
  pressButton,
  pressButtons,
  pressCycleChord,
  relaunchApp,
  runCustomAction,
  typeText,
} from '../driver';

const getActiveSlotLabel = () => screen.getByRole('button', { selected: true }).props.accessibilityLabel;

function listActionLabels(paragraphNumber) {
  return getParagraph(paragraphNumber).props.accessibilityActions.flatMap(({ label }) => label ?? []);
}

it('offers the same custom actions on the text and on a layer', async () => {
  await openGenesis();

  await pressCycleChord(3);

  expect(listActionLabels(3)).toEqual(listActionLabels(1));
  expect(listActionLabels(1)).toHaveLength(11);
});

it.each([
  ['Previous layer', 'דיבור ראשון דיבור שני'],
  ['Base text', 'פסקה 3'],
  ['Where am I', 'Translation, Genesis 1, Paragraph 3 of 14, 1 Chumash'],
  ['Bookmark', 'Bookmarked'],
])('runs the action %s with no announcement', async (action, expectedLabel) => {
  await openGenesis();
  await pressCycleChord(3, 2);

  await runCustomAction(getParagraph(3), action);

  await waitFor(() => expect(getFocusedLabel()).toBe(expectedLabel));
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

it('returns to the same layer on the first press after Where am I', async () => {
  await openGenesis();
  await pressCycleChord(3, 2);
  await runCustomAction(getParagraph(3), 'Where am I');

  await pressCycleChord(3);

  expect(getParagraphLabel(3)).toBe('Paragraph 3');
});

it('skips empty slots on the way to the previous cycle', async () => {
  await openGenesis();

  await runCustomAction(getParagraph(1), 'Previous cycle');

  expect(getActiveSlotLabel()).toBe('5 Targum');
});

describe('after a step to the next cycle', () => {
  async function selectNextCycle() {
    await openGenesis();
    await pressCycleChord(3);
    await runCustomAction(getParagraph(3), 'Next cycle');
  }

  it('starts the label with the name of that cycle', async () => {
    await selectNextCycle();

    await waitFor(() => expect(getFocusedLabel()).toBe('2 Gemara: פסקה 3'));
  });

  it('shows the first layer on the next press', async () => {
    await selectNextCycle();

    await pressCycleChord(3);

    expect(getParagraphLabel(3)).toBe('דיבור ראשון דיבור שני');
  });
});

it("says in Where am I that the cycle's commentaries are missing", async () => {
  const phone = await openGenesis();
  phone.server.mode = 'offline';
  await pressButtons('Edit cycle 1', 'Add a layer', 'Ramban', 'Back');
  await screen.findByLabelText(/^This cycle’s commentaries/);

  await runCustomAction(getParagraph(1), 'Where am I');

  expect(getParagraphLabel(1)).toMatch(/1 Chumash, This cycle’s commentaries are not on your phone yet\.$/);
});

it('selects the next cycle with the rotor', async () => {
  await openGenesis();

  await fireEvent(screen.getByTestId('readerView'), 'rotorStep', { nativeEvent: { direction: 'next' } });

  expect(getActiveSlotLabel()).toBe('2 Gemara');
});

it("opens the next section on the screen reader's page swipe", async () => {
  await openGenesis();

  await fireEvent(screen.getByTestId('readerView'), 'pageSwipe', { nativeEvent: { direction: 'left' } });

  expect(await screen.findByText(/^End of Genesis 2/)).toBeOnTheScreen();
});

it('focuses the paragraph typed in Go to paragraph', async () => {
  await openGenesis();
  await runCustomAction(getParagraph(1), 'Go to paragraph');

  await typeText('Paragraph, from 1 to 14', '12');
  await pressButton('Go');

  await waitFor(() => expect(getFocusedLabel()).toBe('פסקה 12'));
});

it("saves the paragraph under the screen reader's cursor", async () => {
  const phone = await openGenesis();
  await moveCursor(1);

  await moveCursor(7);
  await moveToBackground(phone);
  await relaunchApp(phone);

  await waitFor(() => expect(getFocusedLabel()).toBe('פסקה 7'));
});

it("does not let the screen reader's initial focus overwrite the position", async () => {
  const phone = await openGenesis();
  await pressCycleChord(7, 2);
  await moveToBackground(phone);
  await relaunchApp(phone);
  await screen.findByText(/^End of/);

  await moveCursor(1);
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /Paragraph 7 of 14$/ })).toBeOnTheScreen();
});

it('puts Next directly after the end marker', async () => {
  await openGenesis();
  await pressButton('Next');
  await screen.findByText(/^End of Genesis 2/);
  await pressButton('Back');
  await pressButton('Back');
  await pressButton('Psalms');
  await pressButton('2');

  const buttons = await screen.findAllByRole('button', { name: /^(Next|Previous)$/ });

  expect(buttons.map((button) => button.props.accessibilityLabel)).toEqual(['Next', 'Previous']);
});
