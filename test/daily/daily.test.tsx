import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildBook, buildContents, buildParagraphs, buildSection, buildSectionSummary } from '../builders';
import {
  flushUpdates,
  getFocusedLabel,
  getParagraphLabel,
  launchApp,
  pressButton,
  pressButtons,
  pressCycleChord,
  setConnected,
} from '../driver';
import { createPhone } from '../fakes/phone';

/** 2 Shevat 5787. Daily Psalms is Psalms 10–17. */
const SUNDAY = new Date(2027, 0, 10, 9);
/** 26 Shevat, on which Daily Psalms is the second half of Psalms 119, from verse 97. */
const PSALM_119_DAY = new Date(2027, 1, 3, 9);

async function openDaily(now, phone = createPhone()) {
  jest.useFakeTimers({
    now,
    advanceTimers: true,
    doNotFake: [
      'setTimeout',
      'clearTimeout',
      'requestAnimationFrame',
      'cancelAnimationFrame',
      'nextTick',
      'setImmediate',
      'queueMicrotask',
    ],
  });
  await launchApp(phone);
  await pressButton(/^Daily learning/);
  return phone;
}

async function pinDailyPsalms() {
  await pressButton('Schedules and rite');
  await fireEvent(screen.getByLabelText('Daily Psalms'), 'valueChange', true);
  await pressButton('Back');
}

it('shows the Hebrew and the civil date, and the next day on request', async () => {
  await openDaily(SUNDAY);

  await pressButton(/^Next day/);

  expect(screen.getByLabelText('Monday, 3 Shevat 5787, 11 January 2027')).toBeOnTheScreen();
});

it('returns to today with the cursor on the date', async () => {
  await openDaily(SUNDAY);

  await pressButtons(/^Next day/, 'Back to today');

  await waitFor(() => expect(getFocusedLabel()).toBe('Sunday, 2 Shevat 5787, 10 January 2027'));
});

it('follows midnight', async () => {
  await openDaily(new Date(2027, 0, 10, 23, 59, 30));

  await act(() => jest.advanceTimersByTime(60_000));
  await flushUpdates();

  expect(screen.getByLabelText(/11 January 2027$/)).toBeOnTheScreen();
});

it('follows a change of time zone that Date does not report, as on Hermes', async () => {
  const phone = await openDaily(new Date('2027-01-10T12:00Z'));
  const { DateTimeFormat } = Intl;
  const formatSpy = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locale, options) =>
      DateTimeFormat(locale, { ...options, timeZone: 'Pacific/Auckland' }),
    );

  await act(() => phone.appStateListeners.forEach((listener) => listener('active')));
  await flushUpdates();
  formatSpy.mockRestore();

  expect(screen.getByLabelText(/11 January 2027$/)).toBeOnTheScreen();
});

it('shows the weekly portion of Israel once that is chosen', async () => {
  await openDaily(new Date(2027, 5, 26, 9));
  await screen.findByRole('button', { name: /^Beha.alotcha, Weekly Portion/ });

  await pressButtons('Schedules and rite', /^Israel/, 'Back');

  expect(screen.getByRole('button', { name: /^Sh.lach, Weekly Portion/ })).toBeOnTheScreen();
});

it('shows the Haftarah of the chosen rite', async () => {
  await openDaily(new Date(2027, 0, 17, 9));
  await screen.findByRole('button', { name: 'Judges 4:4–5:31, Haftarah' });

  await pressButtons('Schedules and rite', 'Edot HaMizrach', 'Back');

  expect(screen.getByRole('button', { name: 'Judges 5:1–31, Haftarah' })).toBeOnTheScreen();
});

it('offers the next portion on a day that has none', async () => {
  await openDaily(new Date(2027, 0, 9, 9));

  expect(
    screen.getByRole('button', { name: /^929, No portion on this day\. Next: .*, on 10 January 2027$/ }),
  ).toBeOnTheScreen();
});

it('lists the aliyot of the weekly portion', async () => {
  await openDaily(SUNDAY);

  await pressButton('Bo, Weekly Portion · Exodus 10:1–13:16');

  expect(screen.getAllByRole('button', { name: /aliyah, Exodus/ })).toHaveLength(7);
});

it('opens a portion at its first paragraph', async () => {
  const phone = createPhone();
  phone.server.library.sections['psalms.119'].paragraphs = buildParagraphs(176);
  await openDaily(PSALM_119_DAY, phone);

  await pressButton(/Daily Psalms$/);

  await waitFor(() => expect(getFocusedLabel()).toBe('פסקה 97'));
});

it('marks where a portion ends', async () => {
  await openDaily(SUNDAY);
  await pressButton(/Daily Psalms$/);
  await pressButtons(...Array(6).fill('Next'));
  await screen.findByText(/^End of Psalms 16/);
  expect(screen.queryByText('End of this portion.')).toBeNull();

  await pressButton('Next');

  expect(await screen.findByText('End of this portion.')).toBeOnTheScreen();
});

it('resumes a portion after other reading in the same book', async () => {
  await openDaily(SUNDAY);
  await pressButtons(/Daily Psalms$/, 'Next');
  await screen.findByText(/^End of Psalms 11/);
  await pressCycleChord(5);
  await pressButtons('Table of contents', '90');
  await screen.findByText(/^End of Psalms 90/);

  await pressButtons('Back', /Daily Psalms$/);

  await screen.findByText(/^End of Psalms 11/);
  expect(getParagraphLabel(5)).toBe('Paragraph 5');
});

it("shows the first pinned portion on Library's card", async () => {
  await openDaily(SUNDAY);

  await pinDailyPsalms();
  await pressButton('Back');

  expect(
    screen.getByRole('button', { name: /^Daily learning, Daily Psalms: Psalms 10.17$/ }),
  ).toBeOnTheScreen();
});

it('opens a pinned portion of the coming week offline', async () => {
  const phone = await openDaily(SUNDAY);
  await pinDailyPsalms();
  await waitFor(() => expect(phone.server.requestPaths).toContain('/sections/psalms.54'));
  await setConnected(phone, false);

  await pressButtons(...Array(6).fill(/^Next day/), /Daily Psalms$/);

  expect(await screen.findByText(/^End of Psalms 44/)).toBeOnTheScreen();
});

async function openSefardPrayerBook() {
  const phone = createPhone();
  const bookId = 'siddur-sefard';
  const names = {
    id: `${bookId}.weekday-shacharit.hodu`,
    bookId,
    ref: 'Siddur Sefard, Weekday Shacharit, Hodu',
    labelEn: 'Hodu',
  };
  phone.server.library.sections[names.id] = buildSection(names);
  phone.server.library.contents[bookId] = buildContents({
    book: buildBook({ id: bookId, titleEn: 'Siddur Sefard', categoryId: 'liturgy.siddur' }),
    groups: [
      { level1: 1, labelEn: 'Weekday Shacharit', labelHe: 'שחרית' },
      { level1: 2, labelEn: 'Weekday Mincha', labelHe: 'מנחה' },
    ],
    sections: [
      buildSectionSummary(1, { ...names, number: null }),
      buildSectionSummary(2, {
        id: `${bookId}.weekday-mincha.ashrei`,
        bookId,
        ref: 'Siddur Sefard, Weekday Mincha, Ashrei',
        labelEn: 'Ashrei',
        number: null,
      }),
    ],
  });
  await openDaily(SUNDAY, phone);
  await pressButtons('Schedules and rite', 'Nusach Sefard', 'Back', /^Prayer Book/);
}

it('opens the prayer book of the chosen rite through its menus', async () => {
  await openSefardPrayerBook();

  await pressButtons('Weekday', 'Morning', 'Hodu');

  expect(await screen.findByText('End of Hodu. 14 paragraphs.')).toBeOnTheScreen();
});

it('starts a weekday service from the first menu of the prayer book', async () => {
  await openSefardPrayerBook();

  await pressButton('Morning, From Hodu');

  expect(await screen.findByText('End of Hodu. 14 paragraphs.')).toBeOnTheScreen();
});

it('names the next service on Next after the last prayer of a service', async () => {
  await openSefardPrayerBook();

  await pressButton('Morning, From Hodu');

  expect(await screen.findByRole('button', { name: 'Next: Weekday Mincha' })).toBeOnTheScreen();
});

it("leaves the user's own position in the book alone", async () => {
  await openDaily(SUNDAY);
  await pressButtons('Back', /^Tanakh/, 'Psalms', '100');
  await screen.findByText(/^End of Psalms 100/);
  await pressButtons('Back', 'Back', 'Back', /^Daily learning/, /Daily Psalms$/);
  await screen.findByText(/^End of Psalms 10\./);

  await pressButton('Table of contents');

  expect(await screen.findByText('Psalms 100, paragraph 1')).toBeOnTheScreen();
});

it('does not resume a portion beyond its end', async () => {
  await openDaily(SUNDAY);
  await pressButtons(/Daily Psalms$/, ...Array(9).fill('Next'));
  await screen.findByText(/^End of Psalms 19/);

  await pressButtons('Back', /Daily Psalms$/);

  expect(await screen.findByText(/^End of Psalms 17/)).toBeOnTheScreen();
});
