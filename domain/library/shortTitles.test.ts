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

it('keeps the last word of a title that starts another', () => {
  expect(listShortTitles(['Likutei Moharan', 'Likutei Moharan II'])).toEqual(['Moharan', 'Moharan II']);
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
