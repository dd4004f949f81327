import { needsVowels } from './vowelCoverage';

describe('needsVowels', () => {
  it.each([
    ['unpointed text', 'מאימתי קורין את שמע בערבין'],
    ['an unpointed comment on pointed words', 'בְּרֵאשִׁית. אמר רבי יצחק'],
    ['text with dagesh alone', 'בּראשׁית בּרא'],
  ])('is true for %s', (_, text) => {
    expect(needsVowels(text)).toBe(true);
  });

  it.each([
    ['pointed text', 'מֵאֵימָתַי קוֹרִין אֶת שְׁמַע'],
    ['one unpointed word among many', 'מֵאֵימָתַי קוֹרִין אֶת שְׁמַע בערבין'],
    ['abbreviations and numerals', 'עַיֵּן רש״י סי׳ כ״ג ב 12 וכו׳'],
    ['an unpointed Name', 'בָּרוּךְ יי'],
    ['text with no Hebrew', 'Chapter 1'],
  ])('is false for %s', (_, text) => {
    expect(needsVowels(text)).toBe(false);
  });
});
