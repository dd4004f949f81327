import { MIN_DATE } from './dates';
import { DAYS_PER_WEEK, FRIDAY, getWeekday, parseDayNumber } from './dayNumbers';
import { getHebrewDate, getHebrewYear, getNewYearDayNumber } from './hebrewCalendar';
import { countStudyDays, getCycleUnit, type Schedule } from './schedule';
import { findYearEntry, getTableItem } from './tables/lookup';
import { SEDARIM, SEDER_DAYS, TANAKH_VOLUMES } from './tables/tanakh.generated';
import { mergeRanges, parseCitation, parseSpan } from './textRange';

const TANAKH_CHAPTER_COUNT = 929;
const TANAKH_929_CYCLE_DAY_COUNT = 186 * DAYS_PER_WEEK;
const FIRST_CYCLE_LAST_DAY_NUMBER = parseDayNumber('2018-04-18');
const SECOND_CYCLE_DAY_NUMBER = parseDayNumber('2018-07-15');

/** The traditional division of Psalms by day of the Hebrew month. */
const PSALM_SPANS = [
  ...['1-9', '10-17', '18-22', '23-28', '29-34', '35-38', '39-43', '44-48', '49-54', '55-59'],
  ...['60-65', '66-68', '69-71', '72-76', '77-78', '79-82', '83-87', '88-89', '90-96', '97-103'],
  ...['104-105', '106-107', '108-112', '113-118', '119:1-119:96', '119:97-119:176'],
  ...['120-134', '135-139', '140-144', '145-150'],
];

/** One chapter a day from Sunday to Thursday. Every cycle starts on a Sunday. */
export const TANAKH_929: Schedule = {
  firstDate: '2014-12-21',
  findAssignment({ dayNumber, elapsedDayCount }) {
    const isFirstCycle = dayNumber < SECOND_CYCLE_DAY_NUMBER;
    if (getWeekday(dayNumber) >= FRIDAY) return undefined;
    if (isFirstCycle && dayNumber > FIRST_CYCLE_LAST_DAY_NUMBER) return undefined;
    const chapterIndex = countStudyDays(
      isFirstCycle ? elapsedDayCount : (dayNumber - SECOND_CYCLE_DAY_NUMBER) % TANAKH_929_CYCLE_DAY_COUNT,
    );
    if (chapterIndex >= TANAKH_CHAPTER_COUNT) return undefined;
    return { ranges: [getCycleUnit(TANAKH_VOLUMES, chapterIndex)] };
  },
};

/** One Masoretic seder of the Prophets and Writings a day, except on Shabbat and festivals. */
export const TANAKH_YOMI: Schedule = {
  firstDate: '1948-10-26',
  findAssignment({ dayNumber }) {
    const year = getHebrewYear(dayNumber);
    const seder = findYearEntry(SEDARIM, SEDER_DAYS, year, dayNumber - getNewYearDayNumber(year));
    return (
      seder && { title: { en: seder.titleEn, he: seder.titleHe }, ranges: seder.citations.map(parseCitation) }
    );
  },
};

export const DAILY_PSALMS: Schedule = {
  firstDate: MIN_DATE,
  findAssignment({ dayNumber }) {
    const { day, monthLength } = getHebrewDate(dayNumber);
    // The last day of a 29-day month also takes the psalms of day 30.
    const spans = day === monthLength ? PSALM_SPANS.slice(day - 1) : [getTableItem(PSALM_SPANS, day - 1)];
    return { ranges: mergeRanges(spans.map((span) => parseSpan('Psalms', span))) };
  },
};
