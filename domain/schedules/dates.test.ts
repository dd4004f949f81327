import { addDays, formatCivilDate, formatHebrewDate, getCivilDate, isIsraelTimeZone } from './dates';

it.each([
  [0, 0],
  [23, 59],
])('returns the local date at %i:%i', (hour, minute) => {
  expect(getCivilDate(new Date(2027, 0, 5, hour, minute))).toBe('2027-01-05');
});

it.each([
  ['2028-02-28', 1, '2028-02-29'],
  ['2100-02-28', 1, '2100-03-01'],
  ['2027-01-01', -1, '2026-12-31'],
  ['1969-12-31', 7, '1970-01-07'],
])('adds to %s a count of %i days', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

it.each(['2027-02-30', '2027-13-01', '2027-1-5', '2027-01', 'today', ''])('rejects the date "%s"', (date) => {
  expect(() => addDays(date, 1)).toThrow(`date "${date}" is not a valid calendar date`);
});

it.each([
  ['2027-01-10', 'Sunday, 2 Shevat 5787', 'יום ראשון, ב׳ בשבט תשפ״ז'],
  ['2027-03-23', 'Tuesday, 14 Adar II 5787', 'יום שלישי, י״ד באדר ב׳ תשפ״ז'],
  ['2027-10-16', 'Shabbat, 15 Tishrei 5788', 'שבת, ט״ו בתשרי תשפ״ח'],
  ['1923-09-11', 'Tuesday, 1 Tishrei 5684', 'יום שלישי, א׳ בתשרי תרפ״ד'],
])('formats the Hebrew date of %s', (date, expectedEn, expectedHe) => {
  expect([formatHebrewDate(date, 'en'), formatHebrewDate(date, 'he')]).toEqual([expectedEn, expectedHe]);
});

it.each([
  ['en', '5 January 2027'],
  ['he', '5 בינואר 2027'],
] as const)('formats the civil date in language %s', (language, expected) => {
  expect(formatCivilDate('2027-01-05', language)).toBe(expected);
});

it.each([
  ['Asia/Jerusalem', true],
  ['Asia/Tel_Aviv', true],
  ['Asia/Amman', false],
  [null, false],
])('tells whether the time zone %s is in Israel', (timeZone, expected) => {
  expect(isIsraelTimeZone(timeZone)).toBe(expected);
});
