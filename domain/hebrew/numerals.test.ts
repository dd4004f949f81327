import { formatHebrewNumeral } from './numerals';

it.each([
  [1, 'א'],
  [15, 'טו'],
  [16, 'טז'],
  [116, 'קטז'],
  [242, 'רמב'],
  [697, 'תרצז'],
  [850, 'תתנ'],
])('formats %i as %s', (value, expected) => {
  expect(formatHebrewNumeral(value)).toBe(expected);
});
