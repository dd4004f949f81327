import { formatPunctuatedNumeral } from '@/domain/hebrew/numerals';

import { getHebrewYear, listMajorFastDayNumbers } from './hebrewCalendar';
import { getScheduleBook } from './parts';
import { getCycleUnit, type Schedule } from './schedule';
import { YERUSHALMI_VOLUMES } from './tables/yerushalmi.generated';

/** Counts Yom Kippur and Tisha B'Av from the start of the calendar up to and including `dayNumber`. */
function countMajorFasts(dayNumber: number): number {
  const year = getHebrewYear(dayNumber);
  const fastDayNumbers = listMajorFastDayNumbers(year);
  return (year - 1) * fastDayNumbers.length + fastDayNumbers.filter((fast) => fast <= dayNumber).length;
}

/** One daf of the Vilna edition a day, except on the two major fasts. */
export const YERUSHALMI_YOMI: Schedule = {
  firstDate: '1980-02-02',
  findAssignment({ dayNumber, elapsedDayCount }) {
    if (listMajorFastDayNumbers(getHebrewYear(dayNumber)).includes(dayNumber)) return undefined;
    const skippedDayCount = countMajorFasts(dayNumber) - countMajorFasts(dayNumber - elapsedDayCount);
    const unit = getCycleUnit(YERUSHALMI_VOLUMES, elapsedDayCount - skippedDayCount);
    const { nameEn, nameHe } = getScheduleBook(unit.title);
    const daf = unit.unitIndex + 1;
    return {
      title: { en: `${nameEn} ${daf}`, he: `${nameHe} ${formatPunctuatedNumeral(daf)}` },
      ranges: [unit],
    };
  },
};
