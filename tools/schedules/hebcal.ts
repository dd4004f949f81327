// Conversions from hebcal's values to the formats of domain/schedules/tables/types.ts.
import { HDate, Locale } from '@hebcal/core/dist/esm/index';

import { parseDayNumber } from '@/domain/schedules/dayNumbers';

/** hebcal's absolute day of 1970-01-01. */
const ABSOLUTE_DAY_OF_EPOCH = 719_163;

export function toHebcalDate(date: string): HDate {
  return new HDate(parseDayNumber(date) + ABSOLUTE_DAY_OF_EPOCH);
}

export function listDays(firstDay: HDate, dayCount: number): HDate[] {
  return Array.from({ length: dayCount }, (_, index) => new HDate(firstDay.abs() + index));
}

export function listYearDays(year: number): HDate[] {
  return listDays(new HDate(1, 'Tishrei', year), HDate.daysInYear(year));
}

export function translateName(name: string): string {
  const nameHe = Locale.lookupTranslation(name, 'he-x-NoNikud');
  if (!nameHe) throw new Error(`hebcal has no Hebrew translation of name "${name}"`);
  return nameHe.replaceAll('־', ' ');
}

/** Completes the end of an abbreviated span: `1.1.10-2.5` becomes `1:1:10-1:2:5`. */
export function expandSpan(span: string): string {
  const [start = [], end] = span.split('-').map((address) => address.split(/[.:]/));
  if (!end) return start.join(':');
  return `${start.join(':')}-${[...start.slice(0, start.length - end.length), ...end].join(':')}`;
}

/** Returns the expanded span at the end of a link to the provider. */
export function extractUrlSpan(url: string): string {
  return expandSpan(new URL(url).pathname.replace(/^[^.]*\./, ''));
}
