import * as fc from 'fast-check';

import { stripMarks } from '@/domain/hebrew/marks';

import { CHART_NAMES } from './charts';
import { UNKNOWN_SYMBOL } from './indicators';
import { createTranslator, translateToCells } from './translate';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 500 };

describe('the default chart', () => {
  it('writes the first word of Genesis in 8 cells', () => {
    expect(translateToCells('בְּרֵאשִׁ֖ית', 'default')).toBe('⠃⠄⠗⠌⠁⠩⠔⠹');
  });

  it.each([...'אבגדהזטיכךלמנספףצקרשת'])('writes %s with a dagesh as one cell', (letter) => {
    expect(translateToCells(`${letter}\u05BC`, 'default')).toHaveLength(1);
  });

  it.each(['\u05D1\u05BC\u05B0', '\u05D1\u05B0\u05BC', '\uFB31\u05B0'])(
    'writes bet with dagesh and sheva alike in the spelling %j',
    (text) => {
      expect(translateToCells(text, 'default')).toBe('⠃⠄');
    },
  );

  it('writes a vav with holam haser as a consonant and a vowel', () => {
    expect(translateToCells('\u05E2\u05B2\u05D5\u05BA\u05E0\u05B4\u05D9', 'default')).toBe('⠫⠒⠺⠕⠝⠔');
  });

  it.each([
    ['full', true, '⠃⠣⠗⠬⠡⠄⠆'],
    ['vowels', true, '⠃⠣⠗⠬⠡⠄'],
    ['vowels', false, '⠧⠣⠗⠬⠡⠄'],
    ['plain', true, '⠃⠗⠺⠡'],
    ['plain', false, '⠧⠗⠺⠡'],
  ])('follows the vowel mode %s with showDots %s', (vowelMode, showDots, expected) => {
    expect(translateToCells(stripMarks('בָּר֑וּךְ', { vowelMode, showDots }), 'default')).toBe(expected);
  });
});

describe('IHBC', () => {
  it.each([
    ['a dagesh before its letter', 'שַׁבָּת הַזֶּה', '⠩⠉⠃⠣⠹ ⠓⠉⠐⠵⠑⠓'],
    ['mappiq before he', 'בָּהּ', '⠃⠣⠘⠓'],
    ['shuruk as one cell', 'סוּס', '⠎⠬⠎'],
    ['holam on the vav as one cell', 'ק\u05D5\u05B9ל', '⠟⠪⠇'],
    ['holam before the vav as one cell', 'ק\u05B9\u05D5ל', '⠟⠪⠇'],
    ['a doubled vav before shuruk as a consonant', 'קַוּוּ', '⠟⠉⠐⠺⠬'],
    ['tsere and yod as one cell', 'בֵּית', '⠃⠼⠹'],
    ['a pointed yod after hiriq as a consonant', 'חִיָה', '⠭⠊⠚⠣⠓'],
    ['zaqef qatan before a maqaf', 'לָ֔ךְ־לֹא', '⠇⠣⠡⠄⠂⠤⠇⠕⠁'],
    ['geresh', 'ר׳', '⠗⠄'],
    ['a question mark', 'מה?', '⠍⠓⠦'],
    ['an indicator between a digit and a letter with the cell of a digit', '2א', '⠼⠃⠰⠁'],
    ['English by UEB', 'רש (Rashi)', '⠗⠩ ⠐⠣⠠⠗⠁⠎⠓⠊⠐⠜'],
  ])('writes %s', (_, text, expected) => {
    expect(translateToCells(text, 'ihbc')).toBe(expected);
  });

  it.each(['רש״י', 'רש"י', "רש''י"])('writes the gershayim of %s as one cell', (text) => {
    expect(translateToCells(text, 'ihbc')).toBe('⠗⠩⠴⠚');
  });

  it('gives the same cells for every order of the marks of a letter', async () => {
    const marks = ['\u05BC', '\u05C2', '\u05B8', '\u0591', '\u05BD'];
    await fc.assert(
      fc.property(fc.shuffledSubarray(marks, { minLength: marks.length }), (shuffled) => {
        expect(translateToCells(`ש${shuffled.join('')}ם`, 'ihbc')).toBe('⠐⠱⠣⠍⠆');
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('IHBC with cantillation', () => {
  it('writes an accent after its vowel', () => {
    expect(translateToCells('בָּרָ֣א', 'ihbc-cantillated')).toBe('⠃⠣⠗⠣⠨⠥⠁');
  });

  it('writes an accent before the cell of hiriq and yod', () => {
    expect(translateToCells('לִ֑י', 'ihbc-cantillated')).toBe('⠇⠆⠔');
  });
});

describe('Yiddish', () => {
  it.each([
    ['וואָרט', '⠧⠷⠗⠞'],
    ['\u05F0אָרט', '⠧⠷⠗⠞'],
    ['הויז', '⠓⠪⠵'],
    ['וויי\u05B7ן', '⠧⠴⠝'],
    ['וו\uFB1Fן', '⠧⠴⠝'],
    ['יי\u05B4דיש', '⠚⠚⠙⠚⠩'],
    ['רוי\u05B4ק', '⠗⠬⠚⠟'],
    ['ווו\u05BC', '⠧⠬'],
    ['פֿאַרב', '⠋⠯⠗⠃'],
  ])('writes %s', (text, expected) => {
    expect(translateToCells(text, 'yiddish')).toBe(expected);
  });
});

describe('UEB grade 1', () => {
  it.each([
    ['a capital letter', 'Noah', '⠠⠝⠕⠁⠓'],
    ['a word in capitals', 'the LORD', '⠞⠓⠑ ⠠⠠⠇⠕⠗⠙'],
    ['a terminator before a lower-case suffix', 'CDs', '⠠⠠⠉⠙⠠⠄⠎'],
    ['a passage of three words in capitals', 'I AM HE, yes', '⠠⠠⠠⠊ ⠁⠍ ⠓⠑⠂⠠⠄ ⠽⠑⠎'],
    ['a letter after a digit', '2a 2k', '⠼⠃⠰⠁ ⠼⠃⠅'],
    ['a decimal point and a colon', '1.5:3', '⠼⠁⠲⠑⠒⠼⠉'],
    ['a fraction', '1½', '⠼⠁⠼⠁⠌⠃'],
    ['straight quotation marks', '("go"?)', '⠐⠣⠦⠛⠕⠴⠦⠐⠜'],
    ['single quotation marks and an apostrophe', '‘it’s me’', '⠠⠦⠊⠞⠄⠎ ⠍⠑⠠⠴'],
    ['a question mark alone', '?', '⠰⠦'],
    ['a comma between letters', 'a,b', '⠁⠰⠂⠃'],
    ['an accent before its letter', 'É', '⠠⠘⠌⠑'],
    ['a dot below', 'ḥ', '⠘⠸⠂⠓'],
    ['an ellipsis', 'a…', '⠁⠲⠲⠲'],
    ['any white space as a space', 'a\u00A0b\nc', '⠁ ⠃ ⠉'],
    ['nothing for a directional mark', 'a\u200Fb', '⠁⠃'],
    ['one symbol for a character with no braille', '😀', '⠸⠼⠹'],
  ])('writes %s', (_, text, expected) => {
    expect(translateToCells(text, 'ueb')).toBe(expected);
  });

  it('does not carry the cells of a passage over to a later text', () => {
    const translateText = createTranslator('ueb');
    translateText('I AM HE');

    expect(translateText('AM')).toBe('⠠⠠⠁⠍');
  });
});

describe.each(CHART_NAMES)('the chart %s', (chartName) => {
  it('has cells for every Hebrew letter, mark and presentation form', () => {
    const characters = Array.from({ length: 0xfb50 }, (_, code) => String.fromCharCode(code)).filter(
      (character) => /\p{Script=Hebrew}/u.test(character),
    );

    expect(
      characters.filter((character) => translateToCells(character, chartName).includes(UNKNOWN_SYMBOL)),
    ).toEqual([]);
  });

  it('writes only six-dot cells and spaces for any text', async () => {
    await fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        expect(translateToCells(text, chartName)).toMatch(/^[ \u2801-\u283F]*$/);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
