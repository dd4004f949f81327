import { act, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { buildParagraphs } from '../builders';
import {
  getFocusedLabel,
  getParagraphLabel,
  launchApp,
  layOutParagraphs,
  moveToBackground,
  openBook,
  openGenesis,
  pressButton,
  pressCycleChord,
  relaunchApp,
  scrollSection,
} from '../driver';
import { createPhone } from '../fakes/phone';

function countPositionWrites({ storage }) {
  return storage.operations.filter((operation) => operation.startsWith('insert into "positions"')).length;
}

it('writes the position once, 500 ms after the last move', async () => {
  const phone = await openGenesis();
  await waitFor(() => expect(countPositionWrites(phone)).toBe(1));
  jest.useFakeTimers();

  await pressCycleChord(2);
  await act(() => jest.advanceTimersByTimeAsync(400));
  await pressCycleChord(3);
  await act(() => jest.advanceTimersByTimeAsync(499));
  const countBeforeTimeout = countPositionWrites(phone);
  await act(() => jest.advanceTimersByTimeAsync(1));

  expect([countBeforeTimeout, countPositionWrites(phone)]).toEqual([1, 2]);
});

it('reopens on the same layer and slot', async () => {
  const phone = await openGenesis();
  await pressButton('5 Targum');
  await pressCycleChord(3);
  await moveToBackground(phone);

  await relaunchApp(phone);

  await waitFor(() => expect(getParagraphLabel(3)).toBe('לשון ארמית'));
});

it('scrolls to the restored paragraph', async () => {
  const phone = await openGenesis();
  await pressCycleChord(7);
  await moveToBackground(phone);
  await relaunchApp(phone);
  await screen.findByText(/^End of/);

  await layOutParagraphs(100);

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 600, animated: false });
});

it('scrolls the first line of a layer into view when its paragraph starts at the bottom edge', async () => {
  await openGenesis();
  await layOutParagraphs(290);

  await pressCycleChord(3);

  await waitFor(() =>
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 76, animated: false }),
  );
});

it('has Library behind a reopened Reader', async () => {
  const phone = await openGenesis();
  await pressCycleChord(7);
  await moveToBackground(phone);
  await relaunchApp(phone);

  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: 'Genesis 1, Continue reading, Paragraph 7 of 14' }),
  ).toBeOnTheScreen();
});

it('opens on Library if the app was closed outside the Reader', async () => {
  const phone = await openGenesis();
  await pressButton('Back');

  await relaunchApp(phone);

  expect(await screen.findByRole('heading', { name: 'Library' })).toBeOnTheScreen();
});

it('saves the first visible paragraph when there is no screen reader', async () => {
  await openGenesis(createPhone({ isScreenReaderEnabled: false }));
  await layOutParagraphs(100);

  await scrollSection(410);
  await pressButton('Back');

  expect(await screen.findByText('Genesis 1, paragraph 5')).toBeOnTheScreen();
});

it('continues where the user left off from Book Detail', async () => {
  await openGenesis();
  await pressCycleChord(7);
  await pressButton('Back');

  await pressButton('Continue where I left off');

  await waitFor(() => expect(getParagraphLabel(7)).toBe('Paragraph 7'));
});

it('opens at the last paragraph if a newer edition has fewer than the position expects', async () => {
  const phone = await openGenesis();
  await pressCycleChord(14, 2);
  await moveToBackground(phone);
  await phone.storage.connection.executeScript('DELETE FROM cached_documents');
  phone.server.library.sections['genesis.1'].paragraphs = buildParagraphs(5);

  await relaunchApp(phone);

  await waitFor(() => expect(getFocusedLabel()).toBe('פסקה 5'));
});

it('first opens a book on the slot that suits its category', async () => {
  await launchApp();
  await openBook('Halakhah', 'Orach Chayim');

  await pressButton('Start reading');

  expect(await screen.findByRole('button', { name: '4 Halakhah', selected: true })).toBeOnTheScreen();
});

it('says so when the position cannot be saved', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const phone = await openGenesis();
  phone.storage.mode = 'full';

  await pressCycleChord(3);

  expect(await screen.findByLabelText(/^Your place could not be saved/)).toBeOnTheScreen();
});

it('retries a failed write when the user leaves the Reader', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const phone = await openGenesis();
  phone.storage.mode = 'full';
  await pressCycleChord(7);
  await screen.findByLabelText(/^Your place could not be saved/);
  phone.storage.mode = 'working';

  await pressButton('Back');

  expect(await screen.findByText('Genesis 1, paragraph 7')).toBeOnTheScreen();
});
