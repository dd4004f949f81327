import { removeStrayMarks } from './marks';

function cleanPage(texts: string[]): string[] {
  const lines = texts.map((text) => ({
    words: text
      .split(' ')
      .map((word) => ({ text: word, confidence: 1, isDoubtful: false, startX: 0, endX: 0 })),
    confidence: 1,
  }));
  return removeStrayMarks(lines).map((line) => line.words.map((word) => word.text).join(' '));
}

it.each([
  ['drops single marks from unpointed Hebrew', ['אמר רבִי יהודה', 'לנוּ'], ['אמר רבי יהודה', 'לנו']],
  ['drops a lone pointed alef from Hebrew', ['אָמר רבי יהודה'], ['אמר רבי יהודה']],
  ['keeps a pointed line', ['אמר רבי יהודה', 'לֹא תִרְצָח'], ['אמר רבי יהודה', 'לֹא תִרְצָח']],
  ['keeps a pointed word in an unpointed line', ['ויש גורסים כאן סֵפֶר'], ['ויש גורסים כאן סֵפֶר']],
  ['keeps the marks of Yiddish spelling', ['דאָס איז אַ פֿייַנער פּרוּוו'], ['דאָס איז אַ פֿייַנער פּרוּוו']],
  ['drops other marks from Yiddish', ['איךָ האָב אַ קעלֿבעל'], ['איך האָב אַ קעלבעל']],
  ['does not take a pointed quotation for Yiddish', ['אַל אָמַר אָדָם', 'ופּירש בזה'], ['אַל אָמַר אָדָם', 'ופירש בזה']],
  ['accepts an empty page', [], []],
])('%s', (_, texts, expected) => {
  expect(cleanPage(texts)).toEqual(expected);
});
