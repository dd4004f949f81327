// Compares the schedules with the calendar that the provider ships in its own app.
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { addDays } from '@/domain/schedules/dates';
import { getWeekday, parseDayNumber, SATURDAY } from '@/domain/schedules/dayNumbers';
import { getPortion } from '@/domain/schedules/portions';
import type { Portion, PortionOptions, PortionPart, ScheduleId } from '@/domain/schedules/types';

import { readCorpusJson } from './support/corpus';

interface CalendarItem {
  order: number;
  refs: string[];
  subs: { en: string }[];
  extraDetails?: { aliyot: string[] };
}

interface Comparison {
  date: string;
  item: CalendarItem;
  portion: Portion | undefined;
}

const CALENDAR_ORDERS = {
  weeklyPortion: 1,
  haftarah: 2,
  dafYomi: 3,
  tanakh929: 4,
  mishnahYomit: 5,
  rambamOneChapter: 6,
  rambamThreeChapters: 7,
  dafAWeek: 8,
  arukhHaShulchanYomi: 10,
  tanakhYomi: 11,
  yerushalmiYomi: 16,
} satisfies Partial<Record<ScheduleId, number>>;

/** The calendar's keys: `d` is the default, and the others hold only the items that differ from it. */
const OPTIONS_BY_VARIANT = {
  d: { isIsrael: false, rite: 'ashkenaz' },
  '0|a': { isIsrael: true, rite: 'ashkenaz' },
  '1|s': { isIsrael: false, rite: 'mizrach' },
  '0|s': { isIsrael: true, rite: 'mizrach' },
} satisfies Record<string, PortionOptions>;

type CalendarScheduleId = keyof typeof CALENDAR_ORDERS;
type Variant = keyof typeof OPTIONS_BY_VARIANT;

const calendarDays = Object.entries(
  readCorpusJson<Record<string, Partial<Record<Variant, CalendarItem[]>>>>('catalog/calendar.json'),
).filter(([key]) => key !== 'metadata');

function listComparisons(scheduleId: CalendarScheduleId, variant: Variant = 'd'): Comparison[] {
  const comparisons = calendarDays.flatMap(([date, variants]) => {
    const items = [...(variants[variant] ?? []), ...(variants.d ?? [])];
    const item = items.find(({ order }) => order === CALENDAR_ORDERS[scheduleId]);
    return item ? { date, item, portion: getPortion(scheduleId, date, OPTIONS_BY_VARIANT[variant]) } : [];
  });
  assert.ok(comparisons.length >= 230, `The calendar has ${comparisons.length} days of ${scheduleId}`);
  return comparisons;
}

/** Lists the days with a portion on which `isEqual` is false. */
function listDisagreements(
  comparisons: Comparison[],
  isEqual: (portion: Portion, item: CalendarItem) => boolean,
): string[] {
  return comparisons.flatMap(({ date, item, portion }) => (portion && !isEqual(portion, item) ? date : []));
}

function listSkippedDates(scheduleId: CalendarScheduleId): string[] {
  return listComparisons(scheduleId).flatMap(({ date, portion }) => (portion ? [] : date));
}

function listWeekDates(sunday: string): string[] {
  return Array.from({ length: 7 }, (_, index) => addDays(sunday, index));
}

function hasEqualRefs({ parts }: Portion, { refs }: CalendarItem): boolean {
  return parts.map(({ ref }) => ref).join() === refs.join();
}

/** Returns the complete start and end addresses of `ref`, padded so that they compare as strings. */
function parseAddresses(ref: string): [start: string, end: string] {
  const [start = [], end = start] = ref
    .replace(/.* /, '')
    .split('-')
    .map((address) => address.split(':').map((level) => level.padStart(3, '0')));
  return [start.join(), [...start.slice(0, start.length - end.length), ...end].join()];
}

/** The address of a boundary in the form of `parseAddresses`. A whole section sorts after its segments. */
function formatBoundary({ sectionId, segmentNumber }: PortionPart['start']): string {
  const levels = [...sectionId.split('.').slice(1), `${segmentNumber ?? 999}`];
  return levels.map((level) => level.padStart(3, '0')).join();
}

// docs/schedules.md explains every date that is expected to disagree.
const ASHKENAZI_HAFTARAH_DATES = ['2027-04-25', '2027-10-03'].flatMap(listWeekDates);
const SEPHARDI_HAFTARAH_DATES = ['03-14', '03-21', '03-28', '05-02', '07-25', '10-03'].flatMap((day) =>
  listWeekDates(`2027-${day}`),
);
const SHAVUOT_DATES = listWeekDates('2027-06-06');
/** The calendar ends on the Friday of this week. */
const SIMCHAT_TORAH_DATES = listWeekDates('2027-10-17').slice(0, -1);
const EXPECTED_DISAGREEMENTS: [CalendarScheduleId, Variant, string[]][] = [
  ['weeklyPortion', 'd', []],
  ['weeklyPortion', '0|a', SIMCHAT_TORAH_DATES],
  ['haftarah', 'd', ASHKENAZI_HAFTARAH_DATES],
  ['haftarah', '0|a', [...ASHKENAZI_HAFTARAH_DATES, ...SIMCHAT_TORAH_DATES]],
  ['haftarah', '1|s', [...SEPHARDI_HAFTARAH_DATES, ...SHAVUOT_DATES].sort()],
  ['haftarah', '0|s', [...SEPHARDI_HAFTARAH_DATES, ...SIMCHAT_TORAH_DATES]],
  ['dafYomi', 'd', []],
  ['dafAWeek', 'd', listWeekDates('2027-02-28')],
  ['tanakh929', 'd', []],
  ['mishnahYomit', 'd', []],
  ['rambamOneChapter', 'd', []],
  ['rambamThreeChapters', 'd', ['2027-01-11']],
  ['arukhHaShulchanYomi', 'd', []],
];

describe("the provider's calendar", () => {
  for (const [scheduleId, variant, expectedDates] of EXPECTED_DISAGREEMENTS) {
    it(`has the references of ${scheduleId} in variant ${variant}, except on ${expectedDates.length} days`, () => {
      assert.deepEqual(listDisagreements(listComparisons(scheduleId, variant), hasEqualRefs), expectedDates);
    });
  }

  it('has the same aliyot, except in Terumah', () => {
    const dates = listDisagreements(
      listComparisons('weeklyPortion'),
      ({ aliyot }, { extraDetails }) =>
        aliyot.map(({ ref }) => parseAddresses(ref)).join() ===
        extraDetails?.aliyot.map(parseAddresses).join(),
    );

    assert.deepEqual(dates, listWeekDates('2027-02-07'));
  });

  it('has the first book of each seder, or its first verse where the book ends', () => {
    const dates = listDisagreements(
      listComparisons('tanakhYomi'),
      ({ parts }, { refs }) =>
        parts[0].ref === refs.join() || (parts.length > 1 && parts[0].ref.split('-')[0] === refs.join()),
    );

    assert.deepEqual(dates, []);
  });

  it('has the same Yerushalmi daf', () => {
    const dates = listDisagreements(
      listComparisons('yerushalmiYomi'),
      ({ titleEn }, { subs }) => titleEn.replace('Yerushalmi', 'Jerusalem Talmud') === subs[0]?.en,
    );

    assert.deepEqual(dates, []);
  });

  it('starts each Yerushalmi daf at the same segment, unless a chapter starts on its first side', () => {
    const dates = listDisagreements(listComparisons('yerushalmiYomi'), ({ parts }, { refs }) => {
      const start = formatBoundary(parts[0].start);
      return start === parseAddresses(refs.join())[0] || start.endsWith(',001,001');
    });

    assert.deepEqual(dates, []);
  });

  it('ends no Yerushalmi daf after ours ends', () => {
    const dates = listDisagreements(
      listComparisons('yerushalmiYomi'),
      ({ parts }, { refs }) => formatBoundary(parts[0].end) >= parseAddresses(refs.join())[1],
    );

    assert.deepEqual(dates, []);
  });

  it('has an entry on a day that we skip only in 929 and Tanakh Yomi', () => {
    const scheduleIds = Object.keys(CALENDAR_ORDERS) as CalendarScheduleId[];

    assert.deepEqual(
      scheduleIds.filter((scheduleId) => listSkippedDates(scheduleId).length > 0),
      ['tanakh929', 'tanakhYomi'],
    );
  });

  it('fills only Friday and Shabbat in 929', () => {
    const weekdays = listSkippedDates('tanakh929').map((date) => getWeekday(parseDayNumber(date)));

    assert.deepEqual([...new Set(weekdays)], [5, 6]);
  });

  it('fills only Shabbat and eight festivals and fasts in Tanakh Yomi', () => {
    const dates = listSkippedDates('tanakhYomi').filter(
      (date) => getWeekday(parseDayNumber(date)) !== SATURDAY,
    );

    assert.deepEqual(
      dates.map((date) => date.replace('2027-', '')),
      ['03-23', '04-22', '04-28', '05-12', '06-11', '08-12', '10-03', '10-11'],
    );
  });
});
