import { restoreGershayim } from './gershayim';

it.each([
  ['תנ"ך', 'תנ״ך'],
  ["דרשות מהר''ל", 'דרשות מהר״ל'],
  ['רד"ק על מלכים ב\'', 'רד״ק על מלכים ב׳'],
  ["בית ישראל (רוז'ין)", 'בית ישראל (רוז׳ין)'],
])('punctuates %s', (name, expected) => {
  expect(restoreGershayim(name)).toBe(expected);
});

it.each(["גיור 'כהלכתו' - מהו?", 'ספר "הישר"', "Rashi's"])('keeps the quotes of %s', (name) => {
  expect(restoreGershayim(name)).toBe(name);
});
