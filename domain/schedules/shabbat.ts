import type { Rite } from '@/domain/prayer/types';

import { MIN_DATE } from './dates';
import { DAYS_PER_WEEK, getWeekday, SATURDAY } from './dayNumbers';
import { getHebrewYear, getNewYearDayNumber } from './hebrewCalendar';
import type { Schedule } from './schedule';
import { findYearEntry } from './tables/lookup';
import { DIASPORA_WEEKS, ISRAEL_WEEKS, SHABBAT_READINGS } from './tables/shabbat.generated';
import type { ShabbatReading } from './tables/types';
import { parseCitation } from './textRange';

/** Returns the reading of the Shabbat on or after `dayNumber`. On a festival it is the festival's. */
function findShabbatReading(dayNumber: number, isIsrael: boolean): ShabbatReading | undefined {
  const shabbatDayNumber = dayNumber + SATURDAY - getWeekday(dayNumber);
  const year = getHebrewYear(shabbatDayNumber);
  const weekIndex = Math.floor((shabbatDayNumber - getNewYearDayNumber(year)) / DAYS_PER_WEEK);
  return findYearEntry(SHABBAT_READINGS, isIsrael ? ISRAEL_WEEKS : DIASPORA_WEEKS, year, weekIndex);
}

function selectHaftarah({ ashkenazi, sephardi, chabad }: ShabbatReading['haftarah'], rite: Rite): string[] {
  switch (rite) {
    // Sefard is the Hasidic rite, whose communities read the Ashkenazi haftarah.
    case 'ashkenaz':
    case 'sefard':
      return ashkenazi;
    case 'ari':
      return chabad ?? sephardi ?? ashkenazi;
    case 'mizrach':
      return sephardi ?? ashkenazi;
  }
}

export const WEEKLY_PORTION: Schedule = {
  firstDate: MIN_DATE,
  findAssignment({ dayNumber }, { isIsrael }) {
    const reading = findShabbatReading(dayNumber, isIsrael);
    return (
      reading && {
        title: { en: reading.titleEn, he: reading.titleHe },
        ranges: reading.citations.map(parseCitation),
        aliyot: reading.aliyot.map(parseCitation),
      }
    );
  },
};

export const HAFTARAH: Schedule = {
  firstDate: MIN_DATE,
  findAssignment({ dayNumber }, { isIsrael, rite }) {
    const reading = findShabbatReading(dayNumber, isIsrael);
    return reading && { ranges: selectHaftarah(reading.haftarah, rite).map(parseCitation) };
  },
};
