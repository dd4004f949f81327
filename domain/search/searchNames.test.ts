import * as fc from 'fast-check';

import { buildNameIndex, runToCompletion } from './nameIndex';
import { searchNames } from './searchNames';

const TRACTATES = 'talmud.bavli.seder-moed';
const COMMENTARIES = 'talmud.bavli.rishonim-on-talmud';

/** English title, Hebrew title, category id, and the other fields of the book's aliases. */
const BOOKS = [
  ['Rashi on Chullin', 'רש"י על חולין', COMMENTARIES, { units: 't\t3-283' }],
  ['Rashi on Genesis', 'רש"י על בראשית', 'tanakh.rishonim-on-tanakh', { units: 'i\t1-50' }],
  ['Mishnah Berakhot', 'משנה ברכות', 'mishnah.seder-zeraim', { units: 'i\t1-9' }],
  [
    'Mishnah Berurah',
    'משנה ברורה',
    'halakhah.shulchan-arukh.commentary.mishnah-berurah',
    { units: 'i\t1-697' },
  ],
  ['Mishnah Peah', 'משנה פאה', 'mishnah.seder-zeraim', { units: 'i\t1-8' }],
  [
    'Jerusalem Talmud Peah',
    'תלמוד ירושלמי פאה',
    'talmud.yerushalmi.seder-zeraim',
    { units: 'ii\t1:1-5 2:1-6' },
  ],
  [
    'Genesis',
    'בראשית',
    'tanakh.torah',
    {
      units: 'i\t1-50',
      headings: '\t0\t1\t6\tNoach\tנח\n\t0\t1\t12\tLech Lecha\tלך לך\n\t0\t1\t41\tMiketz\tמקץ',
    },
  ],
  [
    'Deuteronomy',
    'דברים',
    'tanakh.torah',
    { units: 'i\t1-34', headings: '\t0\t1\t16\tShoftim\tParashat Shoftim' },
  ],
  ['Judges', 'שופטים', 'tanakh.prophets', { units: 'i\t1-21' }],
  ['I Kings', 'מלכים א', 'tanakh.prophets', { units: 'i\t1-22' }],
  ['II Kings', 'מלכים ב', 'tanakh.prophets', { units: 'i\t1-25' }],
  ['Psalms', 'תהילים', 'tanakh.writings', { units: 'i\t1-150' }],
  [
    'Berakhot',
    'ברכות',
    TRACTATES,
    { units: 't\t3-127', headings: '\t0\t1\t3\tMeEimatai\n\t0\t1\t25\tHayah Kore' },
  ],
  ['Ketubot', 'כתובות', TRACTATES, { units: 't\t3-224' }],
  ['Gittin', 'גיטין', TRACTATES, { units: 't\t3-180' }],
  ['Bava Kamma', 'בבא קמא', TRACTATES, { units: 't\t3-238' }],
  ['Chullin', 'חולין', TRACTATES, { units: 't\t3-283' }],
  ['Tamid', 'תמיד', TRACTATES, { units: 't\t50-66' }],
  ['Shulchan Arukh, Orach Chayim', 'שולחן ערוך, אורח חיים', 'halakhah.shulchan-arukh', { units: 'i\t1-697' }],
  [
    'Mishneh Torah, Repentance',
    'משנה תורה, הלכות תשובה',
    'halakhah.mishneh-torah.sefer-madda',
    { units: 'i\t1-10' },
  ],
  ['Nefesh HaChayim', 'נפש החיים', 'jewish-thought', { units: 'i\t1-22', variants: ['Soul of Life'] }],
  [
    'Siddur Ashkenaz',
    'סידור אשכנז',
    'liturgy.siddur',
    {
      units:
        '\t\t.shacharit.amidah\t, Shacharit, Amidah\t, שחרית, עמידה\n\t\t.minchah.amidah\t, Minchah, Amidah\t, מנחה, עמידה',
      headings: '\t0\t1\t\tShacharit\n0\t0\t1\t\tAmidah\n\t1\t1\t\tMinchah\n2\t1\t1\t\tAmidah',
    },
  ],
];

function createId(title) {
  return title.toLowerCase().replace(/\W+/g, '-');
}

const books = BOOKS.map(([titleEn, titleHe, categoryId], order) => ({
  id: createId(titleEn),
  titleEn,
  titleHe,
  categoryId,
  order,
}));
const aliases = {
  isComplete: true,
  books: BOOKS.map(([titleEn, titleHe, , fields]) => ({
    id: createId(titleEn),
    titleEn,
    titleHe,
    ...fields,
  })),
};

function buildIndex({ catalogBooks = books, ...overrides } = {}) {
  const catalog = { categories: [], commentators: [], books: catalogBooks };
  return runToCompletion(buildNameIndex({ catalog, aliases, extraNames: [], ...overrides }));
}

const defaultIndex = buildIndex();

function listResultIds(query, index = defaultIndex) {
  return searchNames(index, query, 10).map(({ bookId, section }) => section?.id ?? bookId);
}

describe('titles', () => {
  it.each([
    ['Brachos', 'berakhot'],
    ['Kesuvos', 'ketubot'],
    ['Gitin', 'gittin'],
    ['Guitin', 'gittin'],
    ['Ḥullin', 'chullin'],
    ['Baba Qamma', 'bava-kamma'],
  ])('finds the spelling %s by its sound', (query, expectedId) => {
    expect(listResultIds(query)[0]).toBe(expectedId);
  });

  it.each(['ב"ק', 'ב״ק', "ב''ק", 'ב”ק', 'בק'])('ignores the kind of quote in %s', (query) => {
    expect(listResultIds(query)[0]).toBe('bava-kamma');
  });

  it.each(['תהילימ', 'תהלים', 'תְּהִלִּ֑ים', '\u200Fתהילים '])('normalises the Hebrew spelling %s', (query) => {
    expect(listResultIds(query)[0]).toBe('psalms');
  });

  it('matches a transliteration with the Hebrew title', () => {
    expect(listResultIds('Bereishis')[0]).toBe('genesis');
  });

  it.each(['Genisis', 'Gensis', 'Geneiss', 'Genesiks', 'Henesis'])('allows the typo in %s', (query) => {
    expect(listResultIds(query)[0]).toBe('genesis');
  });

  it('offers a book whose name is followed by an unknown word', () => {
    expect(listResultIds('Genesis xyzzy')[0]).toBe('genesis');
  });

  it('offers nothing for a typo that is followed by an unknown word', () => {
    expect(listResultIds('Henesis xyzzy')).toEqual([]);
  });

  it('completes the last word', () => {
    expect(listResultIds('bava k')[0]).toBe('bava-kamma');
  });

  it('expands an acronym that no table lists', () => {
    expect(listResultIds('נפה"ח')[0]).toBe('nefesh-hachayim');
  });

  it("finds the provider's variant", () => {
    expect(listResultIds('soul of life')[0]).toBe('nefesh-hachayim');
  });

  it('combines a nickname with a part of the title', () => {
    expect(listResultIds('Rambam Teshuva')[0]).toBe('mishneh-torah-repentance');
  });

  it.each(['Rashi Bereishis', 'rashi on genesis', 'Genesis Rashi', 'רשי בראשית'])(
    'finds the commentary %s',
    (query) => {
      expect(listResultIds(query)[0]).toBe('rashi-on-genesis');
    },
  );

  it.each(['', '  ', '"', 'zzzz', '😀'])('has no result for "%s"', (query) => {
    expect(listResultIds(query)).toEqual([]);
  });
});

describe('ranking', () => {
  it('lists a section of the base text before its commentary', () => {
    expect(listResultIds('חולין קיח ב')).toEqual(['chullin.118b', 'rashi-on-chullin.118b']);
  });

  it('lists the Bavli before the Mishnah', () => {
    expect(listResultIds('Berakhot').slice(0, 2)).toEqual(['berakhot', 'mishnah-berakhot']);
  });

  it('lists the Mishnah before the Yerushalmi', () => {
    expect(listResultIds('Peah').slice(0, 2)).toEqual(['mishnah-peah', 'jerusalem-talmud-peah']);
  });

  it('lists a book before a parasha of the same name', () => {
    expect(listResultIds('שופטים')[0]).toBe('judges');
  });

  it('returns no more results than the limit', () => {
    expect(searchNames(defaultIndex, 'Berakhot', 1)).toHaveLength(1);
  });
});

describe('addresses', () => {
  it.each([
    ['brachos 26b', 'berakhot.26b'],
    ['brachos 26', 'berakhot.26a'],
    ['brachos daf 31 amud beis', 'berakhot.31b'],
    ['brachos daf lamed aleph', 'berakhot.31a'],
    ['ברכות ב.', 'berakhot.2a'],
    ['ברכות ב:', 'berakhot.2b'],
    ['ברכות ב ע״ב', 'berakhot.2b'],
    ['כתובות ע"ב', 'ketubot.72a'],
    ['Tamid 25', 'tamid.25b'],
    ['Berakhot perek 2', 'berakhot.13a'],
    ['Genesis 12:3-5', 'genesis.12'],
    ['תהלים פ"ב', 'psalms.82'],
    ['פאה פ"ב', 'mishnah-peah.2'],
    ['שוע אוח רמב', 'shulchan-arukh-orach-chayim.242'],
    ['2 Kings 5', 'ii-kings.5'],
    ['Melachim Beis 5', 'ii-kings.5'],
    ['Yerushalmi Peah 2:3', 'jerusalem-talmud-peah.2.3'],
  ])('resolves %s', (query, expectedId) => {
    expect(listResultIds(query)[0]).toBe(expectedId);
  });

  it('leaves out a loosely matched book that cannot have the address', () => {
    expect(listResultIds('Brachos 2b')).not.toContain('genesis');
  });

  it('formats both references as the server does', () => {
    expect(searchNames(defaultIndex, 'Chullin 118b', 1)[0].section).toEqual({
      id: 'chullin.118b',
      ref: 'Chullin 118b',
      refHe: 'חולין קיח ע״ב',
    });
  });

  it.each([
    ['Berakhot 64b', 'berakhot'],
    ['Berakhot 1a', 'berakhot'],
    ['Psalms 151', 'psalms'],
    ['Psalms 0', 'psalms'],
    ['Yerushalmi Peah 1:6', 'jerusalem-talmud-peah'],
  ])('offers the book for %s, which is out of range', (query, bookId) => {
    expect(searchNames(defaultIndex, query, 1)).toEqual([
      { bookId, section: null, isAddressOutOfRange: true },
    ]);
  });

  it('offers the book while only the name of a unit is typed', () => {
    expect(searchNames(defaultIndex, 'Berakhot daf', 1)).toEqual([
      { bookId: 'berakhot', section: null, isAddressOutOfRange: false },
    ]);
  });
});

describe('headings', () => {
  it.each([
    ['Mikeitz', 'genesis.41'],
    ['lechlecha', 'genesis.12'],
    ['בראשית נח', 'genesis.6'],
    ['parshas shoftim', 'deuteronomy.16'],
    ['perek hayah kore', 'berakhot.13a'],
    ['Rashi Noach', 'rashi-on-genesis.6'],
    ['siddur mincha amidah', 'siddur-ashkenaz.minchah.amidah'],
  ])('resolves %s', (query, expectedId) => {
    expect(listResultIds(query)[0]).toBe(expectedId);
  });
});

describe("the user's library", () => {
  const renamedBooks = books.map((book) =>
    book.id === 'psalms' ? { ...book, titleEn: 'Evening Songs' } : book,
  );

  it('leaves out a removed book and its headings', () => {
    const index = buildIndex({ catalogBooks: books.filter((book) => book.id !== 'genesis') });

    expect([...listResultIds('Genesis', index), ...listResultIds('Miketz', index)]).toEqual([
      'rashi-on-genesis',
    ]);
  });

  it.each(['Evening Songs 23', 'Psalms 23'])('finds a renamed book as %s', (query) => {
    expect(listResultIds(query, buildIndex({ catalogBooks: renamedBooks }))[0]).toBe('psalms.23');
  });

  it('finds a section by an extra name', () => {
    const index = buildIndex({ extraNames: [{ bookId: 'psalms', sectionId: 'psalms.23', name: 'Любимый' }] });

    expect(listResultIds('любим', index)).toEqual(['psalms.23']);
  });

  it('ignores an extra name of a book outside the catalogue', () => {
    const index = buildIndex({ extraNames: [{ bookId: 'removed', name: 'Zzzz' }] });

    expect(listResultIds('Zzzz', index)).toEqual([]);
  });
});

describe('without aliases', () => {
  it.each([
    ['brachos 26b', 'berakhot.26b'],
    ['Tehillim 23', 'psalms.23'],
    ['mishna berura 9', 'mishnah-berurah.9'],
    ['Nefesh HaChayim 3', 'nefesh-hachayim'],
  ])('resolves %s as far as the category allows', (query, expectedId) => {
    expect(listResultIds(query, buildIndex({ aliases: undefined }))[0]).toBe(expectedId);
  });
});

it('returns only books of the catalogue for any text', async () => {
  const bookIds = books.map((book) => book.id);
  const word = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom('rashi', 'ב', 'daf', '3', 'on', 'constructor'),
  );

  await fc.assert(
    fc.property(fc.array(word), (words) =>
      searchNames(defaultIndex, words.join(' '), 10).every(({ bookId }) => bookIds.includes(bookId)),
    ),
    { seed: 20270111 },
  );
});
