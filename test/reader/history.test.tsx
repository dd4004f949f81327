import { screen, waitFor } from '@testing-library/react-native';

import { openDatabase } from '@/services/storage/database';
import { writePosition } from '@/services/storage/positions';
import { readVisits, recordVisit } from '@/services/storage/visits';

import {
  getFocusedLabel,
  getParagraphLabel,
  launchApp,
  moveToBackground,
  openGenesis,
  pressButton,
  pressButtons,
  pressCycleChord,
  typeText,
} from '../driver';
import { createPhone } from '../fakes/phone';
import { createFakeStorage } from '../fakes/storage';
import { POSITION } from '../resilience/device';

const DAY_MS = 86_400_000;

function listVisitLabels() {
  return screen
    .getAllByRole('button', { name: /^Genesis \d, Paragraph/ })
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
}

async function jumpFromParagraphThreeToNine() {
  await openGenesis();
  await pressCycleChord(3);
  await pressButtons('More', 'Go to paragraph');
  await typeText(/^Paragraph/, '9');
  await pressButtons('Go', 'More', /^History/);
}

it('lists each section with the paragraph on which it was left, the latest first', async () => {
  await openGenesis();
  await pressCycleChord(3);
  await pressButton('Next');
  await screen.findByText(/^End of Genesis 2/);

  await pressButtons('More', /^History/);

  await waitFor(() =>
    expect(listVisitLabels()).toEqual(['Genesis 2, Paragraph 1 of 2', 'Genesis 1, Paragraph 3 of 14']),
  );
});

it('returns to the paragraph from which the user jumped within a section', async () => {
  await jumpFromParagraphThreeToNine();

  await pressButton('Paragraph 3 of 14, Genesis 1');

  await waitFor(() => expect(getFocusedLabel()).toBe(getParagraphLabel(3)));
});

it('records each visit once when storage is slower than the user', async () => {
  const phone = await openGenesis();
  const { connection } = phone.storage;
  const { queryRows } = connection;
  const { promise, resolve } = Promise.withResolvers();
  connection.queryRows = (...args) => promise.then(() => queryRows(...args));
  for (const paragraphNumber of [2, 3]) {
    await pressCycleChord(paragraphNumber);
    await moveToBackground(phone);
  }

  resolve();

  await pressButtons('More', /^History/);
  await waitFor(() => expect(listVisitLabels()).toEqual(['Genesis 1, Paragraph 3 of 14']));
});

it('is empty once clearing is confirmed', async () => {
  await jumpFromParagraphThreeToNine();

  await pressButtons('Clear history', 'Clear history');

  expect(await screen.findByRole('heading', { name: 'No history yet' })).toBeOnTheScreen();
});

it('opens from Library, grouped by day', async () => {
  const phone = await launchApp(createPhone());
  await screen.unmount();
  const database = await openDatabase(phone.storage.connection);
  for (const time of [new Date(2020, 0, 5), Date.now() - DAY_MS, Date.now()]) {
    const position = { ...POSITION, updatedAt: new Date(time).toISOString() };
    await writePosition(database, position);
    await recordVisit(database, position, false);
  }
  await launchApp(phone);

  await pressButton('History');

  await screen.findByText('Today');
  const headings = screen.getAllByRole('heading', { name: /day$|2020$/ });
  expect(headings.map((heading) => heading.children[0])).toEqual(['Today', 'Yesterday', '5 January 2020']);
});

it('starts the rows of a long title with the words that differ', async () => {
  const phone = await launchApp(createPhone());
  await screen.unmount();
  const database = await openDatabase(phone.storage.connection);
  for (const chapter of [1, 2]) {
    const position = {
      ...POSITION,
      sectionId: `blessings.${chapter}`,
      ref: `Mishneh Torah, Blessings ${chapter}`,
    };
    await writePosition(database, position);
    await recordVisit(database, position, false);
  }
  await launchApp(phone);

  await pressButton('History');

  expect(await screen.findByRole('button', { name: /^Blessings 1, Mishneh Torah/ })).toBeOnTheScreen();
});

it('keeps the latest 100 visits', async () => {
  const database = await openDatabase(createFakeStorage().connection);

  for (let paragraphIndex = 0; paragraphIndex < 103; paragraphIndex += 1)
    await recordVisit(database, { ...POSITION, paragraphIndex }, true);

  const visits = await readVisits(database, 1000);
  expect([visits.length, visits.at(-1).paragraphIndex]).toEqual([100, 3]);
});
