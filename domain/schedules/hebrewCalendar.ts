import { getWeekday, SATURDAY } from './dayNumbers';

export const HEBREW_MONTH_NAMES = {
  Tishrei: 'תשרי',
  Cheshvan: 'חשוון',
  Kislev: 'כסלו',
  Tevet: 'טבת',
  Shevat: 'שבט',
  Adar: 'אדר',
  'Adar I': 'אדר א׳',
  'Adar II': 'אדר ב׳',
  Nisan: 'ניסן',
  Iyar: 'אייר',
  Sivan: 'סיוון',
  Tammuz: 'תמוז',
  Av: 'אב',
  Elul: 'אלול',
};

export type HebrewMonth = keyof typeof HEBREW_MONTH_NAMES;

export interface HebrewDate {
  year: number;
  month: HebrewMonth;
  day: number;
  monthLength: number;
}

/** The day number of Monday, 1 Tishrei of year 1. */
const EPOCH_DAY_NUMBER = -2_092_590;
const MEAN_YEAR_DAYS = 365.2468;

// A part is 1/1080 hour. Days start at 18:00.
const PARTS_PER_HOUR = 1080;
const PARTS_PER_DAY = 24 * PARTS_PER_HOUR;
const PARTS_PER_MONTH = 29 * PARTS_PER_DAY + 12 * PARTS_PER_HOUR + 793;
const FIRST_MOLAD_PARTS = 5 * PARTS_PER_HOUR + 204;
const NOON_PARTS = 18 * PARTS_PER_HOUR;
const LATE_TUESDAY_MOLAD_PARTS = 9 * PARTS_PER_HOUR + 204;
const LATE_MONDAY_MOLAD_PARTS = 15 * PARTS_PER_HOUR + 589;

const MONDAY = 1;
const TUESDAY = 2;
/** Rosh Hashanah never falls on Sunday, Wednesday or Friday. */
const EXCLUDED_NEW_YEAR_WEEKDAYS = [0, 3, 5];
const DAYS_FROM_NINTH_OF_AV_TO_NEW_YEAR = 51;

/** A cycle of 19 years has 235 months. */
function countMonthsBeforeYear(year: number): number {
  return Math.floor((235 * year - 234) / 19);
}

function isLeapYear(year: number): boolean {
  return countMonthsBeforeYear(year + 1) - countMonthsBeforeYear(year) === 13;
}

/** Returns the day number of 1 Tishrei: the day of the molad, after the four rules of postponement. */
export function getNewYearDayNumber(year: number): number {
  const moladParts = FIRST_MOLAD_PARTS + countMonthsBeforeYear(year) * PARTS_PER_MONTH;
  const moladDayNumber = EPOCH_DAY_NUMBER + Math.floor(moladParts / PARTS_PER_DAY);
  const timeParts = moladParts % PARTS_PER_DAY;
  const weekday = getWeekday(moladDayNumber);
  const isPostponed =
    timeParts >= NOON_PARTS ||
    (weekday === TUESDAY && timeParts >= LATE_TUESDAY_MOLAD_PARTS && !isLeapYear(year)) ||
    (weekday === MONDAY && timeParts >= LATE_MONDAY_MOLAD_PARTS && isLeapYear(year - 1));
  const dayNumber = isPostponed ? moladDayNumber + 1 : moladDayNumber;
  return EXCLUDED_NEW_YEAR_WEEKDAYS.includes(getWeekday(dayNumber)) ? dayNumber + 1 : dayNumber;
}

export function getHebrewYear(dayNumber: number): number {
  let year = Math.floor((dayNumber - EPOCH_DAY_NUMBER) / MEAN_YEAR_DAYS);
  while (getNewYearDayNumber(year + 1) <= dayNumber) year += 1;
  return year;
}

function listMonthLengths(year: number): [HebrewMonth, number][] {
  // A year has 353 to 355 days, or 383 to 385.
  const lastLengthDigit = (getNewYearDayNumber(year + 1) - getNewYearDayNumber(year)) % 10;
  const adarMonths: [HebrewMonth, number][] = isLeapYear(year)
    ? [
        ['Adar I', 30],
        ['Adar II', 29],
      ]
    : [['Adar', 29]];
  return [
    ['Tishrei', 30],
    ['Cheshvan', lastLengthDigit === 5 ? 30 : 29],
    ['Kislev', lastLengthDigit === 3 ? 29 : 30],
    ['Tevet', 29],
    ['Shevat', 30],
    ...adarMonths,
    ['Nisan', 30],
    ['Iyar', 29],
    ['Sivan', 30],
    ['Tammuz', 29],
    ['Av', 30],
    ['Elul', 29],
  ];
}

/** Returns the Hebrew date of the daytime of `dayNumber`. */
export function getHebrewDate(dayNumber: number): HebrewDate {
  const year = getHebrewYear(dayNumber);
  let day = dayNumber - getNewYearDayNumber(year) + 1;
  for (const [month, monthLength] of listMonthLengths(year)) {
    if (day <= monthLength) return { year, month, day, monthLength };
    day -= monthLength;
  }
  throw new RangeError(`dayNumber ${dayNumber} is outside Hebrew year ${year}`);
}

/** Returns the day numbers of Yom Kippur and of Tisha B'Av, which moves from Saturday to Sunday. */
export function listMajorFastDayNumbers(year: number): number[] {
  const yomKippur = getNewYearDayNumber(year) + 9;
  const ninthOfAv = getNewYearDayNumber(year + 1) - DAYS_FROM_NINTH_OF_AV_TO_NEW_YEAR;
  return [yomKippur, getWeekday(ninthOfAv) === SATURDAY ? ninthOfAv + 1 : ninthOfAv];
}
