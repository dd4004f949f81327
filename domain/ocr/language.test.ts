import { detectScanLanguage } from './language';

it.each([
  ['דער מאַן איז געגאַנגען אין שול און האָט געלערנט.', 'yi'],
  ['משה קבל תורה מסיני ומסרה ליהושע', 'he'],
  ['מלכא די בבל די הוא שליט', 'he'],
  ['', 'he'],
])('detects the language of "%s" as %s', (text, expected) => {
  expect(detectScanLanguage(text)).toBe(expected);
});
