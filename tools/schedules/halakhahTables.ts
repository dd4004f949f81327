import { HDate } from '@hebcal/core/dist/esm/index';
import {
  arukhHaShulchanYomi,
  dailyRambam1,
  dailyRambam3,
  dirshuDafHalacha,
  dirshuDafHalachaEnd,
  dirshuDafHalachaStart,
  kitzurShulchanAruch,
  type RambamReading,
} from '@hebcal/learning';

import type { HebrewMonth } from '@/domain/schedules/hebrewCalendar';
import type { Volume } from '@/domain/schedules/tables/types';

import type { BookRegistry } from './books';
import { expandSpan, listDays, listYearDays, toHebcalDate } from './hebcal';
import { KITZUR_CORRECTIONS } from './kitzurCorrections';
import { groupVolumes } from './tableBuilders';

const RAMBAM_CHAPTER_COUNT = 1017;
const ARUKH_HASHULCHAN_DAY_COUNT = 1719;

/** Years in which Cheshvan and Kislev both have 30 days. */
const COMPLETE_COMMON_YEAR = 5785;
const COMPLETE_LEAP_YEAR = 5787;
const MONTH_SPELLINGS: Record<string, HebrewMonth> = { "Sh'vat": 'Shevat', Iyyar: 'Iyar', Tamuz: 'Tammuz' };

export function buildRambamVolumes(registry: BookRegistry, chaptersPerDay: 1 | 3): Volume[] {
  const days = listDays(toHebcalDate('1984-04-29'), RAMBAM_CHAPTER_COUNT / chaptersPerDay);
  const readings = days.flatMap((day): RambamReading[] =>
    chaptersPerDay === 1 ? [dailyRambam1(day)] : dailyRambam3(day),
  );
  return groupVolumes(
    readings.map(({ name, perek }) => ({ title: registry.registerBook('rambam', name), span: `${perek}` })),
  );
}

export function buildArukhHaShulchanVolumes(registry: BookRegistry): Volume[] {
  const readings = listDays(toHebcalDate('2020-05-29'), ARUKH_HASHULCHAN_DAY_COUNT).map((day) =>
    arukhHaShulchanYomi(day),
  );
  return groupVolumes(
    readings.map(({ k, v }) => ({ title: registry.registerBook('arukhHaShulchan', k), span: expandSpan(v) })),
  );
}

export function buildMishnahBerurahSpans(): string[] {
  const days = listDays(new HDate(dirshuDafHalachaStart), dirshuDafHalachaEnd - dirshuDafHalachaStart + 1);
  return days.flatMap((day) => {
    const reading = dirshuDafHalacha(day);
    if (!reading || reading.review) return [];
    return reading.e ? `${reading.b}-${reading.e}` : reading.b;
  });
}

function findKitzurSpan(day: HDate): string | null {
  // In Adar II, option A and the Klalim in Elul are appendices that the provider lacks.
  const reading = kitzurShulchanAruch(day, 'B');
  if (!reading || reading.b === 'Klalim') return null;
  const span = `${reading.b}-${reading.e}`;
  return (KITZUR_CORRECTIONS[span] ?? span).replace(/:E$/, '');
}

export function buildKitzurSpans(): Record<string, (string | null)[]> {
  const months = [COMPLETE_COMMON_YEAR, COMPLETE_LEAP_YEAR].flatMap((year) => [
    ...Map.groupBy(listYearDays(year), (day) => day.getMonthName()),
  ]);
  return Object.fromEntries(
    months.map(([name, days]) => [MONTH_SPELLINGS[name] ?? name, days.map(findKitzurSpan)]),
  );
}
