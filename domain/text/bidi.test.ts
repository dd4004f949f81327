import { isolateForeignTitles } from './bidi';

it.each([
  ['ltr', 'End of ספר, פרק א. 2 paragraphs.', 'End of ספר, פרק א\u200E. 2 paragraphs.'],
  ['ltr', 'End of ספר 3. 2 paragraphs.', 'End of ספר 3\u200E. 2 paragraphs.'],
  ['ltr', 'ספר · 12 pages', 'ספר\u200E · 12 pages'],
  ['rtl', 'נמצא Focus 14, 14 תאים.', 'נמצא Focus 14\u200F, 14 תאים.'],
])('separates a foreign title from the count after it in %s text: %s', (direction, text, expected) => {
  expect(isolateForeignTitles(text, direction)).toBe(expected);
});

it.each([
  ['ltr', 'End of Genesis 1. 31 paragraphs.'],
  ['ltr', 'סוף בראשית א. 31 פסקאות.'],
  ['rtl', 'סוף בראשית א. 31 פסקאות.'],
])('adds no mark to %s text in one script: %s', (direction, text) => {
  expect(isolateForeignTitles(text, direction)).toBe(text);
});
