import { formatBrailleLabel } from './label';

it.each([
  ['leaves Hebrew unchanged in text mode', 'text', 'בְּרֵאשִׁית', 'בְּרֵאשִׁית'],
  ['leaves a label with no Hebrew unchanged', 'cells', 'Genesis 1:1', 'Genesis 1:1'],
  ['keeps U+0020 between words', 'cells', 'אב גד', '⠁⠧ ⠛⠙'],
  [
    'leaves the English around Hebrew as text',
    'cells',
    'The word אור means light.',
    'The word ⠁⠺⠗ means light.',
  ],
  ['converts attached punctuation', 'cells', 'light (אור), day', 'light ⠐⠣⠁⠺⠗⠐⠜⠂ day'],
  ['converts digits between Hebrew words', 'cells', 'דף 2 עמוד', '⠙⠋ ⠼⠃ ⠫⠍⠺⠙'],
  ['writes lower-case letters in ascii mode', 'ascii', 'בְּרֵאשִׁית', "b'r/a%9?"],
  ['shifts the symbols that would gain dot 7 in ascii mode', 'ascii', 'תּוֹר', '|{r'],
])('%s', (_, mode, text, expected) => {
  expect(formatBrailleLabel(text, { mode, chartName: 'default' })).toBe(expected);
});

it('uses the selected chart', () => {
  expect(formatBrailleLabel('דּ', { mode: 'cells', chartName: 'ihbc' })).toBe('⠐⠙');
});
