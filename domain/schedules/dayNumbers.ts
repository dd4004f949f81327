// A day number counts civil days from 1970-01-01. It has no time of day, so no time zone affects it.

const MS_PER_DAY = 86_400_000;
const EPOCH_WEEKDAY = 4;

export const DAYS_PER_WEEK = 7;
export const FRIDAY = 5;
export const SATURDAY = 6;

export function formatDayNumber(dayNumber: number): string {
  return new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

export function parseDayNumber(date: string): number {
  const dayNumber = Date.parse(`${date}T00:00:00Z`) / MS_PER_DAY;
  // Date.parse accepts 30 February, so the result must format as the input.
  if (Number.isNaN(dayNumber) || formatDayNumber(dayNumber) !== date) {
    throw new RangeError(`date "${date}" is not a valid calendar date in the form YYYY-MM-DD`);
  }
  return dayNumber;
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(dayNumber: number): number {
  return (((dayNumber + EPOCH_WEEKDAY) % DAYS_PER_WEEK) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}
