import { getCivilDate } from './dates';
import { findNextPortion, getPortion } from './portions';
import { SCHEDULE_IDS } from './types';

const DIASPORA = { isIsrael: false, rite: 'ashkenaz' } as const;

function listRefs(scheduleId, date, options = {}) {
  return getPortion(scheduleId, date, { ...DIASPORA, ...options })?.parts.map((part) => part.ref);
}

describe('Daf Yomi', () => {
  it('opens Middot 34 in the Mishnah', () => {
    expect(getPortion('dafYomi', '2019-10-21', DIASPORA)).toMatchObject({
      titleEn: 'Middot 34',
      titleHe: 'מדות ל״ד',
      parts: [{ categoryId: 'mishnah', start: { sectionId: 'mishnah-middot.1', segmentNumber: 1 } }],
    });
  });

  it('opens Shekalim 2 in the Jerusalem Talmud', () => {
    expect(getPortion('dafYomi', '2021-03-23', DIASPORA)).toMatchObject({
      titleEn: 'Shekalim 2',
      parts: [{ start: { sectionId: 'jerusalem-talmud-shekalim.1.1', segmentNumber: 1 } }],
    });
  });

  it('follows the local date just after midnight', () => {
    const date = getCivilDate(new Date(2018, 7, 2, 0, 20));

    expect(getPortion('dafYomi', date, DIASPORA)?.titleEn).toBe('Zevachim 111');
  });

  it.each([
    ['1923-09-11', ['Berakhot 2a-2b']],
    ['2020-03-07', ['Berakhot 64a']],
    ['2027-03-12', ['Meilah 22a', 'Mishnah Kinnim 1:1-4']],
    ['2027-03-15', ['Mishnah Kinnim 3:5-6', 'Tamid 25b']],
    ['2027-06-08', ['Berakhot 2a-2b']],
  ])('lists the sides that exist on %s', (date, expectedRefs) => {
    expect(listRefs('dafYomi', date)).toEqual(expectedRefs);
  });
});

describe('the weekly portion', () => {
  it.each([
    [true, "Sh'lach"],
    [false, "Beha'alotcha"],
  ])('depends on isIsrael %s after a Shavuot that ends on Shabbat', (isIsrael, expectedTitle) => {
    expect(getPortion('weeklyPortion', '2027-06-26', { ...DIASPORA, isIsrael })?.titleEn).toBe(expectedTitle);
  });

  it('joins a double portion', () => {
    expect(getPortion('weeklyPortion', '2027-07-25', DIASPORA)).toMatchObject({
      titleEn: 'Matot-Masei',
      titleHe: 'מטות–מסעי',
      parts: [{ ref: 'Numbers 30:2-36:13' }],
    });
  });

  it("is the festival's reading when Shabbat is a festival", () => {
    expect(getPortion('weeklyPortion', '2027-04-20', DIASPORA)?.titleEn).toBe('Shabbat Chol HaMoed Pesach');
  });

  it('lists seven aliyot and the maftir', () => {
    const labels = getPortion('weeklyPortion', '2027-03-14', DIASPORA)?.aliyot.map(
      ({ nameEn, labelEn }) => `${nameEn}: ${labelEn}`,
    );

    expect([labels?.length, labels?.[0], labels?.[7]]).toEqual([
      8,
      'First aliyah: Leviticus 1:1–13',
      'Maftir: Deuteronomy 25:17–19',
    ]);
  });
});

it.each([
  ['ashkenaz', 'Judges 4:4-5:31'],
  ['sefard', 'Judges 4:4-5:31'],
  ['ari', 'Judges 4:4-5:31'],
  ['mizrach', 'Judges 5:1-31'],
])('selects the haftarah of rite %s', (rite, expectedRef) => {
  expect(listRefs('haftarah', '2027-01-23', { rite })).toEqual([expectedRef]);
});

it.each([
  ['Yom Kippur', '2027-10-11', false],
  ["Tisha B'Av", '2027-08-12', false],
  ['9 Av on Shabbat', '2029-07-21', true],
  ['the postponed fast', '2029-07-22', false],
])('skips only the fast itself in Yerushalmi Yomi: %s', (_, date, hasPortion) => {
  expect(getPortion('yerushalmiYomi', date, DIASPORA) !== undefined).toBe(hasPortion);
});

it("opens Rambam's introduction, a book of one section, at a paragraph", () => {
  expect(getPortion('rambamOneChapter', '1984-04-30', DIASPORA)?.parts[0]).toMatchObject({
    start: { sectionId: 'mishneh-torah-transmission-of-the-oral-law', segmentNumber: 22 },
    end: { sectionId: 'mishneh-torah-transmission-of-the-oral-law', segmentNumber: 33 },
  });
});

it("reads the last two chapters of Rambam's order of prayer on one day", () => {
  expect(listRefs('rambamOneChapter', '2023-08-08')).toEqual(['Mishneh Torah, The Order of Prayer 4-5']);
});

it.each([
  ['a month of 29 days', '2027-01-08', 'Psalms 140-150'],
  ['a month of 30 days', '2027-02-06', 'Psalms 140-144'],
])('reads Psalms on day 29 of %s', (_, date, expectedRef) => {
  expect(listRefs('dailyPsalms', date)).toEqual([expectedRef]);
});

it('continues a seder into the next book', () => {
  expect(listRefs('tanakhYomi', '2027-05-21')).toEqual(['Obadiah 1:21', 'Jonah 1:1-4:11']);
});

it('ends at a whole section when the last segment is unknown', () => {
  expect(getPortion('kitzurYomi', '2027-10-10', DIASPORA)?.parts[0]).toMatchObject({
    ref: 'Kitzur Shulchan Arukh 135',
    labelEn: 'Kitzur Shulchan Arukh 135:13 to the end of 135',
    start: { sectionId: 'kitzur-shulchan-arukh.135', segmentNumber: 13 },
    end: { sectionId: 'kitzur-shulchan-arukh.135', segmentNumber: null },
  });
});

it.each([
  ['2022-02-25', 'Orach Chayim 1:1–2:5 (review)'],
  ['2027-08-31', 'Orach Chayim 514:8–11'],
  ['2027-09-01', 'Orach Chayim 514 (estimated)'],
  ['2029-01-18', 'Orach Chayim 697 (estimated)'],
  ['2029-01-21', 'Orach Chayim 1:1 (estimated)'],
])("marks reviews and estimates in the title of Daf HaYomi B'Halacha on %s", (date, expectedTitle) => {
  expect(getPortion('dafHaYomiBHalacha', date, DIASPORA)?.titleEn).toBe(expectedTitle);
});

it.each(SCHEDULE_IDS)('still has a portion of %s in the last week of 2100', (scheduleId) => {
  expect(getPortion(scheduleId, '2100-12-28', DIASPORA)).toBeDefined();
});

it.each([
  ['amudYomi', '2023-10-15'],
  ['dafYomi', '1923-09-10'],
  ['dafYomi', '2101-01-01'],
] as const)('has no portion of %s on %s, outside its range', (scheduleId, date) => {
  expect(getPortion(scheduleId, date, DIASPORA)).toBeUndefined();
});

it.each([
  ['tanakh929', '2027-01-08', '2027-01-10'],
  ['dafYomi', '2027-01-08', '2027-01-09'],
  ['amudYomi', '1950-01-01', '2023-10-16'],
  ['dafYomi', '2100-12-31', undefined],
] as const)('finds the next portion of %s after %s', (scheduleId, date, expectedDate) => {
  expect(findNextPortion(scheduleId, date, DIASPORA)?.date).toBe(expectedDate);
});

it.each([
  ['dailyPsalms', 'תהילים י״ח–כ״ב'],
  ['haftarah', 'ירמיהו מ״ו, י״ג–כ״ח'],
  ['weeklyPortion', 'שמות י׳, א׳ – י״ג, ט״ז'],
] as const)('writes the range of %s as a Hebrew citation', (scheduleId, expected) => {
  expect(getPortion(scheduleId, '2027-01-11', DIASPORA)?.parts[0].labelHe.replaceAll('\u00A0', ' ')).toBe(
    expected,
  );
});
