import {
  buildBook,
  buildContents,
  buildSection,
  buildSectionSummaries,
  buildSectionSummary,
} from '@/test/builders';

import {
  findSectionByNumber,
  getOwnOutline,
  listAddressableSections,
  listSectionRanges,
  punctuateContents,
} from './contents';

const TALMUD_SIDES = [
  buildSectionSummary(31, { labelEn: '31a', labelHe: 'לא ע״א' }),
  buildSectionSummary(31, { labelEn: '31b', labelHe: 'לא ע״ב' }),
];

it.each([
  ['31', '31a'],
  [' 031 ', '31a'],
  ['31 B', '31b'],
  ['ל"א', '31a'],
  ["לא ע''ב", '31b'],
  ['32', undefined],
  ['', undefined],
])('finds the side for the query "%s"', (query, expectedLabel) => {
  expect(findSectionByNumber(TALMUD_SIDES, query)?.labelEn).toBe(expectedLabel);
});

it('splits the sections by group', () => {
  const contents = buildContents({
    groups: [
      { level1: 1, labelEn: 'Bereshit', labelHe: 'בראשית' },
      { level1: 2, labelEn: 'Noach', labelHe: 'נח' },
    ],
    sections: [1, 1, 2].map((level1, index) => buildSectionSummary(index + 1, { level1 })),
  });

  const ranges = listSectionRanges(contents);

  expect(ranges.map(({ group, sections }) => [group.labelEn, sections.length])).toEqual([
    ['Bereshit', 2],
    ['Noach', 1],
  ]);
});

it('splits a long book with no groups into ranges of 50', () => {
  const ranges = listSectionRanges(buildContents({ sections: buildSectionSummaries(220) }));

  expect(ranges.map(({ sections }) => sections.length)).toEqual([50, 50, 50, 50, 20]);
});

it('offers no number field where numbers restart in each group', () => {
  const contents = buildContents({ sections: [...buildSectionSummaries(40), ...buildSectionSummaries(40)] });

  expect(listAddressableSections(contents)).toEqual([]);
});

it.each([
  ['provider', 'רש״י א'],
  ['scan', 'רש"י א'],
])('names a section of a %s book %s', (source, expectedRef) => {
  const sections = [buildSectionSummary(1, { refHe: 'רש"י א' })];

  const contents = punctuateContents(buildContents({ book: buildBook({ source }), sections }));

  expect(contents.sections[0].refHe).toBe(expectedRef);
});

it.each([
  ['rashi-on-genesis', 'רש״י א'],
  ['scan-00000000-0000-4000-8000-000000000000', 'רש"י א'],
])('names a section of %s %s without its contents', (bookId, expectedRef) => {
  expect(getOwnOutline(buildSection({ bookId, refHe: 'רש"י א' })).refHe).toBe(expectedRef);
});
