import { array, assert, boolean, constantFrom, property, record, tuple } from 'fast-check';

import { VOWEL_MODES } from '@/domain/settings/settings';

import { stripMarks, stripRichTextMarks } from './marks';

const parseHex = (codes) => String.fromCodePoint(...codes.split(' ').map((code) => parseInt(code, 16)));
const listCharacters = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, index) => String.fromCodePoint(first + index));

it.each([
  ['a maqaf', 'plain', false, 'עַל־פְּנֵי', 'על-פני'],
  ['qamats qatan', 'plain', true, parseHex('5DB 5BC 5C7 5DC'), parseHex('5DB 5BC 5DC')],
  ['qamats qatan', 'plain', false, parseHex('5DB 5BC 5C7 5DC'), 'כל'],
  ['a paseq between spaces', 'plain', true, 'אור\u2009׀ יום', 'אור יום'],
  ['a paseq with no spaces', 'plain', true, 'אור׀יום', 'אור יום'],
  ['sof pasuq', 'plain', true, 'אור׃', 'אור:'],
  ['a grapheme joiner', 'full', true, parseHex('5DC 5B7 34F 5B4 5DD'), parseHex('5DC 5B7 34F 5B4 5DD')],
  ['a grapheme joiner', 'plain', true, parseHex('5DC 5B7 34F 5B4 5DD'), 'לם'],
  ['an accent and a meteg', 'vowels', true, parseHex('5D0 5B8 5BD 591'), parseHex('5D0 5B8 5BD')],
  ['shuruk', 'vowels', false, parseHex('5D1 5BC 5D5 596 5BC'), parseHex('5D1 5D5 5BC')],
  ['shuruk', 'plain', true, parseHex('5D1 5BC 5D5 5BC'), parseHex('5D1 5BC 5D5')],
  ['a vav with dagesh before its vowel', 'full', false, parseHex('5D5 5BC 5B8'), parseHex('5D5 5B8')],
  ['a vav with dagesh after its vowel', 'plain', true, parseHex('5D5 5B8 5BC'), parseHex('5D5 5BC')],
  ['a doubled vav before shuruk', 'vowels', false, parseHex('5D5 5BC 5D5 5BC'), parseHex('5D5 5D5 5BC')],
  ['a presentation form', 'plain', true, parseHex('FB2C FB4B'), parseHex('5E9 5BC 5C1 5D5')],
  ['shin dot and rafe', 'full', false, parseHex('5E9 5C1 591 5E4 5BF'), parseHex('5E9 591 5E4')],
])('converts %s in %s mode with dots %s', (_description, vowelMode, showDots, input, expected) => {
  expect(stripMarks(input, { vowelMode, showDots })).toBe(expected);
});

describe('spans', () => {
  const PLAIN = { vowelMode: 'plain', showDots: false };

  it('cover the same word after conversion', () => {
    const richText = { language: 'he', text: 'אָב גַן', spans: [{ start: 4, end: 7, style: 'bold' }] };

    expect(stripRichTextMarks(richText, PLAIN).spans).toEqual([{ start: 3, end: 5, style: 'bold' }]);
  });

  it('leave one space where a paseq had its own span', () => {
    const richText = { language: 'he', text: 'אב ׀ גן', spans: [{ start: 3, end: 4, style: 'small' }] };

    expect(stripRichTextMarks(richText, PLAIN)).toMatchObject({ text: 'אב גן', spans: [] });
  });
});

describe('for any text', () => {
  const marks = [...listCharacters(0x591, 0x5bd), ...'\u05BF\u05C1\u05C2\u05C4\u05C5\u05C7\u034F\u200D'];
  const cluster = tuple(
    constantFrom(...listCharacters(0x5d0, 0x5ea), 'ו', 'ו', ...listCharacters(0xfb2a, 0xfb36)),
    array(constantFrom(...marks, '\u05BC'), { maxLength: 4 }),
  );
  const word = tuple(
    array(cluster, { minLength: 1, maxLength: 6 }),
    constantFrom(' ', '־', ' ׀ ', '׀', '׃ ', ' ׆ '),
  );
  const text = array(word).map((words) => words.flat(Infinity).join(''));
  const options = record({ vowelMode: constantFrom(...VOWEL_MODES), showDots: boolean() });
  const listWords = (input) =>
    input
      .normalize('NFKD')
      .replace(/[\p{Mn}\u200D]/gu, '')
      .match(/[א-ת]+/g);

  it('no mode changes a letter or merges two words', async () => {
    await assert(
      property(text, options, (input, markOptions) => {
        expect(listWords(stripMarks(input, markOptions))).toEqual(listWords(input));
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  it('plain mode with the dots off leaves nothing in U+0591 to U+05C7', async () => {
    await assert(
      property(text, (input) => {
        expect(stripMarks(input, { vowelMode: 'plain', showDots: false })).not.toMatch(/[\u0591-\u05C7]/);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
