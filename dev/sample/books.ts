import { BIBLE_BOOKS } from './bibleBooks';
import { buildAltStruct, buildLeaf, buildNamedNode } from './schemas';
import type { SampleBook } from './types';

const ORACH_CHAYIM = 'Shulchan Arukh, Orach Chayim';

export const HEBREW_CATEGORY_NAMES: Record<string, string> = {
  Tanakh: 'תנ"ך',
  Torah: 'תורה',
  Prophets: 'נביאים',
  Writings: 'כתובים',
  Targum: 'תרגומים',
  Onkelos: 'אונקלוס',
  'Rishonim on Tanakh': 'ראשונים על התנ"ך',
  Rashi: 'רש"י',
  Ramban: 'רמב"ן',
  Mishnah: 'משנה',
  'Seder Zeraim': 'סדר זרעים',
  'Seder Moed': 'סדר מועד',
  'Rishonim on Mishnah': 'ראשונים על המשנה',
  Bartenura: 'ברטנורא',
  Talmud: 'תלמוד',
  Bavli: 'בבלי',
  'Rishonim on Talmud': 'ראשונים על התלמוד',
  Tosafot: 'תוספות',
  Halakhah: 'הלכה',
  'Shulchan Arukh': 'שולחן ערוך',
  Commentary: 'מפרשים',
  'Mishnah Berurah': 'משנה ברורה',
  Liturgy: 'סדר התפילה',
  Siddur: 'סידור',
};

const WEEKDAY_PRAYERS = buildNamedNode('Weekday', 'ימי חול', [
  buildNamedNode('Shacharit', 'תפילת שחרית', [
    buildNamedNode('Preparatory Prayers', 'הכנה לתפילה', [
      buildNamedNode('Modeh Ani', 'מודה אני'),
      buildNamedNode('Ma Tovu', 'מה טובו'),
    ]),
    buildNamedNode('Amidah', 'עמידה', [
      buildNamedNode('Patriarchs', 'אבות'),
      buildNamedNode('Divine Might', 'גבורות'),
      buildNamedNode('Holiness of God', 'קדושת השם'),
    ]),
  ]),
  buildNamedNode('Minchah', 'תפילת מנחה', [buildNamedNode('Ashrei', 'אשרי')]),
  buildNamedNode('Maariv', 'תפילת ערבית', [buildNamedNode('Barchu', 'ברכו')]),
]);

/** Every book of the sample library, in catalogue order. */
export const SAMPLE_BOOKS: SampleBook[] = [
  ...BIBLE_BOOKS,
  {
    title: 'Onkelos Genesis',
    heTitle: 'תרגום אונקלוס על בראשית',
    categories: ['Tanakh', 'Targum', 'Onkelos', 'Torah'],
    schema: buildLeaf('Chapter', 'Verse'),
    commentary: {
      dependence: 'Targum',
      nameEn: 'Onkelos',
      nameHe: 'תרגום אונקלוס',
      baseTitle: 'Genesis',
      mapping: 'one_to_one',
    },
  },
  {
    title: 'Rashi on Genesis',
    heTitle: 'רש"י על בראשית',
    categories: ['Tanakh', 'Rishonim on Tanakh', 'Rashi', 'Torah'],
    schema: buildLeaf('Chapter', 'Verse', 'Comment'),
    commentary: {
      dependence: 'Commentary',
      nameEn: 'Rashi',
      nameHe: 'רש"י',
      baseTitle: 'Genesis',
      mapping: 'many_to_one',
    },
  },
  {
    title: 'Ramban on Genesis',
    heTitle: 'רמב"ן על בראשית',
    categories: ['Tanakh', 'Rishonim on Tanakh', 'Ramban', 'Torah'],
    schema: {
      nodes: [
        buildNamedNode('Introduction', 'הקדמה'),
        { ...buildLeaf('Chapter', 'Verse', 'Comment'), key: 'default', default: true },
      ],
    },
    commentary: {
      dependence: 'Commentary',
      nameEn: 'Ramban',
      nameHe: 'רמב"ן',
      baseTitle: 'Genesis',
      mapping: 'many_to_one_default_only',
    },
  },
  {
    title: 'Mishnah Berakhot',
    heTitle: 'משנה ברכות',
    categories: ['Mishnah', 'Seder Zeraim'],
    description: { en: 'The Shema, prayer and blessings.', he: 'קריאת שמע, תפילה וברכות.' },
    schema: buildLeaf('Chapter', 'Mishnah'),
  },
  {
    title: 'Bartenura on Mishnah Berakhot',
    heTitle: 'ברטנורא על משנה ברכות',
    categories: ['Mishnah', 'Rishonim on Mishnah', 'Bartenura', 'Seder Zeraim'],
    schema: buildLeaf('Chapter', 'Mishnah', 'Comment'),
    commentary: {
      dependence: 'Commentary',
      nameEn: 'Bartenura',
      nameHe: 'ברטנורא',
      baseTitle: 'Mishnah Berakhot',
      mapping: 'many_to_one',
    },
  },
  {
    title: 'Berakhot',
    heTitle: 'ברכות',
    categories: ['Talmud', 'Bavli', 'Seder Zeraim'],
    description: { en: 'The Shema, prayer and blessings.', he: 'קריאת שמע, תפילה וברכות.' },
    variants: ['Berachos', 'Brachot'],
    schema: buildLeaf('Daf', 'Line'),
    altStructs: { Chapters: buildAltStruct('Berakhot', [['Chapter 1; MeEimatai', 'מאימתי', '2a:1-2b:3']]) },
  },
  // This book has no text, so that the app's state for such a book can be tried.
  {
    title: 'Shabbat',
    heTitle: 'שבת',
    categories: ['Talmud', 'Bavli', 'Seder Moed'],
    variants: ['Shabbos'],
    schema: buildLeaf('Daf', 'Line'),
  },
  {
    title: 'Rashi on Berakhot',
    heTitle: 'רש"י על ברכות',
    categories: ['Talmud', 'Bavli', 'Rishonim on Talmud', 'Rashi', 'Seder Zeraim'],
    schema: buildLeaf('Daf', 'Line', 'Comment'),
    commentary: {
      dependence: 'Commentary',
      nameEn: 'Rashi',
      nameHe: 'רש"י',
      baseTitle: 'Berakhot',
      mapping: 'many_to_one',
    },
  },
  {
    title: 'Tosafot on Berakhot',
    heTitle: 'תוספות על ברכות',
    categories: ['Talmud', 'Bavli', 'Rishonim on Talmud', 'Tosafot', 'Seder Zeraim'],
    schema: buildLeaf('Daf', 'Line', 'Comment'),
    commentary: {
      dependence: 'Commentary',
      nameEn: 'Tosafot',
      nameHe: 'תוספות',
      baseTitle: 'Berakhot',
      mapping: 'many_to_one',
    },
  },
  {
    title: ORACH_CHAYIM,
    heTitle: 'שולחן ערוך, אורח חיים',
    categories: ['Halakhah', 'Shulchan Arukh'],
    description: { en: 'Laws of daily life, Shabbat and festivals.', he: 'הלכות סדר היום, שבת ומועדים.' },
    schema: buildLeaf('Siman', 'Seif'),
    altStructs: {
      Topic: buildAltStruct(ORACH_CHAYIM, [
        ['Laws of Morning Conduct', 'הלכות הנהגת אדם בבוקר', '1-7'],
        ['Laws of Tzitzit', 'הלכות ציצית', '8-24'],
      ]),
    },
  },
  {
    title: 'Mishnah Berurah',
    heTitle: 'משנה ברורה',
    categories: ['Halakhah', 'Shulchan Arukh', 'Commentary', 'Mishnah Berurah'],
    schema: buildLeaf('Siman', 'Seif Katan'),
    commentary: {
      dependence: 'Commentary',
      nameEn: 'Mishnah Berurah',
      nameHe: 'משנה ברורה',
      baseTitle: ORACH_CHAYIM,
    },
  },
  {
    title: 'Siddur Ashkenaz',
    heTitle: 'סידור אשכנז',
    categories: ['Liturgy', 'Siddur'],
    description: { en: 'Prayers of the Ashkenazi rite.', he: 'סדר התפילות בנוסח אשכנז.' },
    schema: { nodes: [WEEKDAY_PRAYERS] },
  },
];
