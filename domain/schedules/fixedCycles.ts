// Cycles that advance by the same number of units every day.
import { getCycleUnit, type Schedule } from './schedule';
import { ARUKH_HASHULCHAN_VOLUMES } from './tables/arukhHaShulchan.generated';
import { MISHNAH_VOLUMES } from './tables/mishnah.generated';
import { RAMBAM_ONE_CHAPTER_VOLUMES, RAMBAM_THREE_CHAPTER_VOLUMES } from './tables/rambam.generated';
import type { Volume } from './tables/types';
import { mergeRanges } from './textRange';

const RAMBAM_FIRST_DATE = '1984-04-29';

function createFixedCycle(firstDate: string, volumes: readonly Volume[], unitsPerDay: number): Schedule {
  return {
    firstDate,
    findAssignment({ elapsedDayCount }) {
      const units = Array.from({ length: unitsPerDay }, (_, index) =>
        getCycleUnit(volumes, elapsedDayCount * unitsPerDay + index),
      );
      return { ranges: mergeRanges(units) };
    },
  };
}

export const MISHNAH_YOMIT = createFixedCycle('1947-05-20', MISHNAH_VOLUMES, 2);
export const RAMBAM_ONE_CHAPTER = createFixedCycle(RAMBAM_FIRST_DATE, RAMBAM_ONE_CHAPTER_VOLUMES, 1);
export const RAMBAM_THREE_CHAPTERS = createFixedCycle(RAMBAM_FIRST_DATE, RAMBAM_THREE_CHAPTER_VOLUMES, 3);
export const ARUKH_HASHULCHAN_YOMI = createFixedCycle('2020-05-29', ARUKH_HASHULCHAN_VOLUMES, 1);
