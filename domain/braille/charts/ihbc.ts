import type { Chart } from './chart';
import * as mark from './marks';

/** The letters whose dagesh or dot selects another cell. */
const ONE_CELL_MARKED_LETTERS = {
  [`ב${mark.DAGESH}`]: '12',
  [`כ${mark.DAGESH}`]: '13',
  [`ך${mark.DAGESH}`]: '13',
  [`פ${mark.DAGESH}`]: '1234',
  [`ף${mark.DAGESH}`]: '1234',
  [`ת${mark.DAGESH}`]: '1256',
  [`ש${mark.SIN_DOT}`]: '156',
};

/** The International Hebrew Braille Code. */
export const IHBC_CHART: Chart = {
  letters: {
    א: '1',
    ב: '1236',
    ג: '1245',
    ד: '145',
    ה: '125',
    ו: '2456',
    ז: '1356',
    ח: '1346',
    ט: '2345',
    י: '245',
    כ: '16',
    ך: '16',
    ל: '123',
    מ: '134',
    ם: '134',
    נ: '1345',
    ן: '1345',
    ס: '234',
    ע: '1246',
    פ: '124',
    ף: '124',
    צ: '2346',
    ץ: '2346',
    ק: '12345',
    ר: '1235',
    ש: '146',
    ת: '1456',
    װ: '2456-2456',
    ױ: '2456-245',
    ײ: '245-245',
  },
  markedLetters: { ...ONE_CELL_MARKED_LETTERS, [`ה${mark.DAGESH}`]: '45-125' },
  digraphs: {},
  dageshPrefix: '5',
  shuruk: '346',
  holamVav: '246',
  vowelLetters: {
    [`${mark.HIRIQ}י`]: '35',
    [`${mark.TSERE}י`]: '3456',
    [`${mark.HOLAM}ו`]: '246',
    [`${mark.HOLAM_HASER}ו`]: '246',
  },
  marks: {
    [mark.SHEVA]: '3',
    [mark.HATAF_SEGOL]: '26',
    [mark.HATAF_PATAH]: '25',
    [mark.HATAF_QAMATS]: '345',
    [mark.HIRIQ]: '24',
    [mark.TSERE]: '34',
    [mark.SEGOL]: '15',
    [mark.PATAH]: '14',
    [mark.QAMATS]: '126',
    [mark.QAMATS_QATAN]: '126',
    [mark.HOLAM]: '135',
    [mark.HOLAM_HASER]: '135',
    [mark.QUBUTS]: '136',
    [mark.UPPER_DOT]: '456-5',
    [mark.LOWER_DOT]: '456-56',
  },
  wordFinalMarks: { [mark.ETNAHTA]: '23', [mark.ZAQEF_QATAN]: '2' },
};

/** IHBC without its separate dagesh and mappiq cells, so that every letter with a dagesh is one cell. */
export const DEFAULT_CHART: Chart = {
  ...IHBC_CHART,
  markedLetters: ONE_CELL_MARKED_LETTERS,
  dageshPrefix: '',
};
