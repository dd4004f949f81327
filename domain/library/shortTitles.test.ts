import { listShortTitles } from './shortTitles';

it('drops the opening words that fill a short braille line', () => {
  const titles = ['Mishneh Torah, Sabbath', 'Mishneh Torah, Sabbatical Year', 'Commentary'];

  expect(listShortTitles(titles)).toEqual(['Sabbath', 'Sabbatical Year', 'Commentary']);
});

it('keeps titles that differ within 14 characters', () => {
  expect(listShortTitles(['Rashi on Genesis', 'Rashi on Exodus'])).toEqual([
    'Rashi on Genesis',
    'Rashi on Exodus',
  ]);
});

it('shortens a whole series when some of it needs that', () => {
  const titles = ['Ibn Ezra on Genesis', 'Ibn Ezra on Job', 'Ibn Ezra on Joel'];

  expect(listShortTitles(titles)).toEqual(['Genesis', 'Job', 'Joel']);
});

it.each([
  ['Shulchan Arukh', 'Shulchan Arukh HaRav'],
  ['Responsa of Rema', 'Responsa of Rashi'],
])('splits no name to distinguish "%s" from "%s"', (...titles) => {
  expect(listShortTitles(titles)).toEqual(titles);
});

it('drops the words that most rows start with', () => {
  const titles = ['Job', 'Psalms', 'Proverbs', 'Ruth'].map((name) => `Aramaic Targum to ${name}`);

  expect(listShortTitles(titles)).toEqual(['Job', 'Psalms', 'Proverbs', 'Ruth']);
});

it('keeps the name that three tractates share', () => {
  const titles = ['Kamma', 'Metzia', 'Batra'].map((name) => `Rashba on Bava ${name}`);

  expect(listShortTitles(titles)).toEqual(['Bava Kamma', 'Bava Metzia', 'Bava Batra']);
});

it.each([
  [
    ['Noda BiYehudah I', 'Noda BiYehudah II'],
    ['I', 'II'],
  ],
  [
    ['Mishnah Berurah 242', 'Mishnah Berurah 243'],
    ['242', '243'],
  ],
])('returns the number where only that distinguishes %j', (titles, expected) => {
  expect(listShortTitles(titles)).toEqual(expected);
});

it('keeps the word before a volume number', () => {
  expect(listShortTitles(['רש״י על שמואל א', 'רש״י על שמואל ב'])).toEqual(['שמואל א', 'שמואל ב']);
});

it('keeps a title that two rows share', () => {
  expect(listShortTitles(['My own long title', 'My own long title'])).toEqual([
    'My own long title',
    'My own long title',
  ]);
});
