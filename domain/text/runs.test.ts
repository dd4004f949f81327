import { splitIntoRuns } from './runs';

it('splits at overlapping styles', () => {
  const spans = [
    { start: 0, end: 4, style: 'bold' },
    { start: 2, end: 6, style: 'italic' },
  ];

  const runs = splitIntoRuns({ language: 'en', text: 'abcdefgh', spans });

  expect(runs.map(({ text, styles }) => [text, styles])).toEqual([
    ['ab', ['bold']],
    ['cd', ['bold', 'italic']],
    ['ef', ['italic']],
    ['gh', []],
  ]);
});

it('keeps a Hebrew phrase in one run and gives the closing full stop to the English', () => {
  const runs = splitIntoRuns({ language: 'en', text: 'Say שְׁמַע יִשְׂרָאֵל.', spans: [] });

  expect(runs.map(({ text, script }) => [text, script])).toEqual([
    ['Say ', 'latin'],
    ['שְׁמַע יִשְׂרָאֵל', 'hebrew'],
    ['.', 'latin'],
  ]);
});
