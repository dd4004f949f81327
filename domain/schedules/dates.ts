import { formatPunctuatedNumeral } from '@/domain/hebrew/numerals';
import type { Language } from '@/domain/language';

import { formatDayNumber, getWeekday, parseDayNumber } from './dayNumbers';
import { getHebrewDate, HEBREW_MONTH_NAMES } from './hebrewCalendar';

/** The first day of Daf Yomi, the oldest of the cycles. */
export const MIN_DATE = '1923-09-11';
export const MAX_DATE = '2100-12-31';

const ISRAEL_TIME_ZONES = ['Asia/Jerusalem', 'Asia/Tel_Aviv', 'Israel', 'Asia/Hebron', 'Asia/Gaza'];

const WEEKDAY_NAMES: Record<Language, string[]> = {
  en: ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Shabbat'],
  he: ['יום ראשון', 'יום שני', 'יום שלישי', 'יום רביעי', 'יום חמישי', 'יום שישי', 'שבת'],
};

const CIVIL_MONTH_NAMES: Record<Language, string[]> = {
  en: 'January February March April May June July August September October November December'.split(' '),
  he: 'ינואר פברואר מרץ אפריל מאי יוני יולי אוגוסט ספטמבר אוקטובר נובמבר דצמבר'.split(' '),
};

/** Returns the date of `now` in the phone's time zone. */
export function getCivilDate(now: Date): string {
  const month = String(now.getMonth() + 1).padStart(2, '0');
  const day = String(now.getDate()).padStart(2, '0');
  return `${now.getFullYear()}-${month}-${day}`;
}

/**
 * Returns today's date in the phone's present time zone. Hermes caches the zone of `Date`'s local getters until
 * `resetTimezoneCache`, which React Native never calls, whereas a new `Intl.DateTimeFormat` asks the system.
 */
export function getCurrentCivilDate(): string {
  const format = new Intl.DateTimeFormat('en-US', { year: 'numeric', month: '2-digit', day: '2-digit' });
  const now = new Date();
  const [, month, day, year] = /(\d\d)\/(\d\d)\/(\d{4})/.exec(format.format(now)) ?? [];
  return year ? `${year}-${month}-${day}` : getCivilDate(now);
}

export function addDays(date: string, dayCount: number): string {
  return formatDayNumber(parseDayNumber(date) + dayCount);
}

export function formatHebrewDate(date: string, language: Language): string {
  const dayNumber = parseDayNumber(date);
  const { year, month, day } = getHebrewDate(dayNumber);
  const weekdayName = WEEKDAY_NAMES[language][getWeekday(dayNumber)];
  if (language === 'en') return `${weekdayName}, ${day} ${month} ${year}`;
  // By custom the thousands of the year are omitted.
  const yearNumeral = formatPunctuatedNumeral(year % 1000);
  return `${weekdayName}, ${formatPunctuatedNumeral(day)} ב${HEBREW_MONTH_NAMES[month]} ${yearNumeral}`;
}

export function formatCivilDate(date: string, language: Language): string {
  const [year, month, day] = date.split('-');
  const monthName = CIVIL_MONTH_NAMES[language][Number(month) - 1];
  return `${Number(day)} ${language === 'he' ? 'ב' : ''}${monthName} ${year}`;
}

/** `timeZone` is an IANA name, or absent if the phone reports none. */
export function isIsraelTimeZone(timeZone: string | null | undefined): boolean {
  return ISRAEL_TIME_ZONES.includes(timeZone ?? '');
}
