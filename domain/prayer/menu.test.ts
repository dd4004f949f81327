import { arrangeContents } from '@/domain/library/arrangement';
import { buildBook, buildContents, buildSectionSummary } from '@/test/builders';

import { buildPrayerMenu } from './menu';

/** Builds a prayer book with one section for each path of node titles. */
function buildPrayerBook(paths: string[]) {
  const nodes = paths.map((path, index) => ({ level1: index + 1, titles: path.split(' > ') }));
  return buildContents({
    book: buildBook({ id: 'siddur' }),
    groups: nodes
      .filter(({ titles }) => titles.length > 1)
      .map(({ level1, titles }) => ({
        level1,
        labelEn: titles.slice(0, -1).join(' · '),
        labelHe: titles.slice(0, -1).fill('תפילה').join(' · '),
      })),
    sections: nodes.map(({ level1, titles }) =>
      buildSectionSummary(level1, {
        id: ['siddur', ...titles].join('.').toLowerCase().replaceAll(' ', '-'),
        bookId: 'siddur',
        labelEn: titles.at(-1),
      }),
    ),
  });
}

function listPaths(items) {
  return items.flatMap((item) =>
    item.kind === 'menu' ? listPaths(item.items).map((path) => `${item.labelEn} > ${path}`) : item.labelEn,
  );
}

it('renames the services and keeps the menus inside them', () => {
  const contents = buildPrayerBook([
    'Weekday > Shacharit > Preparatory Prayers > Modeh Ani',
    'Weekday > Shacharit > Amidah',
    'Weekday > Minchah > Ashrei',
    'Weekday > Maariv > Barchu',
  ]);

  expect(listPaths(buildPrayerMenu('ashkenaz', contents).items)).toEqual([
    'Weekday > Morning > Preparatory Prayers > Modeh Ani',
    'Weekday > Morning > Amidah',
    'Weekday > Afternoon > Ashrei',
    'Weekday > Evening > Barchu',
  ]);
});

it('puts the prayers on waking at the start of the morning service', () => {
  const contents = buildPrayerBook(['Upon Arising > Modeh Ani', 'Weekday Shacharit > Hodu']);

  expect(listPaths(buildPrayerMenu('sefard', contents).items)).toEqual([
    'Weekday > Morning > Upon Arising > Modeh Ani',
    'Weekday > Morning > Hodu',
  ]);
});

it('moves a node that lies between two services below Weekday', () => {
  const contents = buildPrayerBook(['Shacharit > Hodu', 'Blessings > Birkat HaMazon', 'Maariv']);

  expect(listPaths(buildPrayerMenu('ari', contents).items)).toEqual([
    'Weekday > Morning > Hodu',
    'Weekday > Evening > Maariv',
    'Blessings > Birkat HaMazon',
  ]);
});

it('gathers the sections of one node into one menu', () => {
  const contents = buildPrayerBook(['Shabbat > Maariv > Barchu', 'Shabbat > Havdalah']);

  expect(buildPrayerMenu('ashkenaz', contents).items).toMatchObject([
    {
      id: 'siddur.shabbat',
      labelHe: 'תפילה',
      items: [{ id: 'siddur.shabbat.maariv' }, { kind: 'section', sectionId: 'siddur.shabbat.havdalah' }],
    },
  ]);
});

it.each([
  ['Shabbat > Havdalah', false],
  ['Festivals > Hallel', true],
])('tells whether a book with "%s" is weekday only', (path, expected) => {
  const contents = buildPrayerBook(['Weekday > Maariv > Barchu', path]);

  expect(buildPrayerMenu('ashkenaz', contents).isWeekdayOnly).toBe(expected);
});

it.each([
  [
    'after a prayer of another service',
    'siddur.weekday.shacharit.ending.aleinu',
    [
      'Weekday > Morning > Hodu',
      'Weekday > Morning > Ending > Aleinu',
      'Weekday > Morning > Ending > Ashrei',
    ],
  ],
  [
    'to the start of the book',
    null,
    ['Weekday > Morning > Ashrei', 'Weekday > Morning > Hodu', 'Weekday > Morning > Ending > Aleinu'],
  ],
])('lists a prayer that was moved %s in its new menu', (_description, predecessorId, expected) => {
  const contents = buildPrayerBook([
    'Weekday > Shacharit > Hodu',
    'Weekday > Shacharit > Ending > Aleinu',
    'Weekday > Minchah > Ashrei',
  ]);
  const targetId = 'siddur.weekday.minchah.ashrei';
  const edits = [{ targetKind: 'section', targetId, action: 'move', value: predecessorId }] as const;

  const { items } = buildPrayerMenu('ashkenaz', arrangeContents(contents, edits), edits);

  expect(listPaths(items)).toEqual(expected);
});
