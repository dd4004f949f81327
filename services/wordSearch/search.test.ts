import * as fc from 'fast-check';

import { createMemoryWordStore } from '@/dev/standIns/wordStore';
import { createInstalledBooks } from '@/services/library/installedBooks';
import {
  buildBook,
  buildComment,
  buildCommentary,
  buildContents,
  buildParagraph,
  buildSection,
  buildSectionSummary,
} from '@/test/builders';
import { createFakeDownloadedBooks } from '@/test/fakes/downloadedBooks';
import { createFakeStorage } from '@/test/fakes/storage';

import { createFtsWordStore } from './ftsWordStore';
import { openWordSearch } from './wordSearch';

const LIMIT = { limit: 20 };

function buildParagraphs(...textsHe) {
  return textsHe.map((textHe, index) => buildParagraph(index, { textHe, textEn: null }));
}

function buildInstalledBook(book, ...sectionOverrides) {
  const sections = sectionOverrides.map((overrides, index) =>
    buildSection({ id: `${book.id}.${index + 1}`, bookId: book.id, ...overrides }),
  );
  const summaries = sections.map(({ id }, index) => buildSectionSummary(index + 1, { id }));
  return {
    contents: buildContents({ book, commentatorIds: ['rashi', 'ramban'], sections: summaries }),
    sections,
  };
}

describe.each([
  ['FTS5', () => createFtsWordStore(async () => createFakeStorage().connection)],
  ['memory', createMemoryWordStore],
])('word search on the %s store', (_name, createStore) => {
  async function indexBooks(...books) {
    const downloads = createFakeDownloadedBooks();
    for (const { contents, sections } of books) downloads.installBook(contents, sections);
    const wordSearch = openWordSearch({ store: createStore(), books: createInstalledBooks(downloads) });
    await new Promise((resolve) => {
      wordSearch.status.subscribe(() => wordSearch.status.getValue().pendingBookCount === 0 && resolve());
    });
    return wordSearch;
  }

  function indexSection(overrides) {
    return indexBooks(buildInstalledBook(buildBook(), overrides));
  }

  async function findParagraphIndices(paragraphs, query) {
    const { hits } = await (await indexSection({ paragraphs })).searchWords(query, LIMIT);
    return hits.map((hit) => hit.paragraphIndex);
  }

  it.each([
    ['vowels and cantillation in the text', 'בְּרֵאשִׁ֖ית בָּרָ֣א', 'בראשית'],
    ['vowels in the query', 'בראשית ברא', 'בָּרָא'],
    ['final letters', 'שלום', 'שלומ'],
    ['a maqaf in the text', 'עַל־פְּנֵ֣י תְה֑וֹם', '"על פני"'],
    ['a maqaf in the query', 'על פני תהום', '"על־פני"'],
    ['gershayim in the text', 'כתב הרמב״ם', 'רמבם'],
    ['an ASCII quote mark in the query', 'כתב הרמב״ם', 'רמב"ם'],
    ['a geresh', 'אמר ר׳ יוחנן', '"ר יוחנן"'],
    ['presentation forms', '\uFB2Aלום', 'שלום'],
    ['case', 'In the Beginning', 'BEGINNING'],
    ['accents', 'Rabbi Yoḥanan said', 'yohanan'],
    ['an apostrophe', 'Rabbi Ya’akov said', 'yaakov'],
    ['a possessive', 'God’s word', 'god'],
  ])('ignores %s', async (_difference, text, query) => {
    expect(await findParagraphIndices(buildParagraphs('אחר', text), query)).toEqual([1]);
  });

  it.each(['ומלך', 'המלך', 'במלך', 'כמלך', 'למלך', 'ממלך', 'שמלך', 'דמלך', 'ומהמלך', 'וכשהמלך', 'דלמלך'])(
    'finds a word in its prefixed form %s',
    async (text) => {
      expect(await findParagraphIndices(buildParagraphs(text), 'מלך')).toEqual([0]);
    },
  );

  it.each([
    ['after letters that form no prefix', 'בהמה', 'מה'],
    ['after letters that form no prefix, in a phrase', 'בהמה טובה', 'מה טובה'],
    ['after another letter', 'ימלך', 'מלך'],
    ['with a suffix', 'מלכים', 'מלך'],
    ['without the prefix that was typed', 'מלך', 'המלך'],
    ['of one letter after a prefix', 'לה', 'ה'],
  ])('does not find a word %s', async (_condition, text, query) => {
    expect(await findParagraphIndices(buildParagraphs(text), query)).toEqual([]);
  });

  it('allows a prefix on each word of a phrase', async () => {
    expect(await findParagraphIndices(buildParagraphs('ובבית המקדש'), '"בית מקדש"')).toEqual([0]);
  });

  it.each(['לעבדיך', 'לעבדך', '"חלמא לעבדיך ופשרא"', '"חלמא לעבדך ופשרא"', '"(לעבדיך) [לעבדך]"'])(
    'finds %s in a verse with qere and ketiv',
    async (query) => {
      const paragraph = buildParagraph(0, {
        textHe: 'חלמא (לעבדיך) [לעבדך] ופשרא',
        spansHe: [
          { start: 5, end: 13, style: 'ketiv' },
          { start: 14, end: 21, style: 'qere' },
        ],
      });

      expect(await findParagraphIndices([paragraph], query)).toEqual([0]);
    },
  );

  it.each([
    ['lists the phrase before the separate words', 'שמע ישראל', [2, 0]],
    ['lists only the phrase if it is quoted', '"שמע ישראל"', [2]],
    ['accepts typographic quote marks', '“שמע ישראל”', [2]],
    ['accepts gershayim as quote marks', '״שמע ישראל״', [2]],
    ['ignores an unpaired quote mark', '"שמע ישראל', [2, 0]],
    ['combines a quoted phrase with another word', 'היום "שמע ישראל"', [2]],
  ])('%s', async (_behavior, query, expectedIndices) => {
    const paragraphs = buildParagraphs('ישראל לא שמע היום', 'שמע בני', 'שמע ישראל אתה עובר היום');

    expect(await findParagraphIndices(paragraphs, query)).toEqual(expectedIndices);
  });

  it.each([
    ['day AND night', [0]],
    ['day OR night', []],
    ['NOT day', []],
    ['da*', []],
    ['NEAR(day night)', []],
    ['terms: day', []],
    ['^night -day', [0]],
    ['__0', []],
    ['"', []],
    ['', []],
  ])('treats %j as plain text', async (query, expectedIndices) => {
    expect(await findParagraphIndices(buildParagraphs('day and night', 'day'), query)).toEqual(
      expectedIndices,
    );
  });

  it('resolves for any typed text', async () => {
    const wordSearch = await indexSection({});
    const unit = fc.oneof(
      fc.constantFrom(...'"\'*()+-:^{}_ \0אבוה״ְ', 'AND', 'NEAR'),
      fc.string({ unit: 'binary', maxLength: 1 }),
    );

    await fc.assert(
      fc.asyncProperty(fc.string({ unit, maxLength: 200 }), async (query) => {
        await expect(wordSearch.searchWords(query, LIMIT)).resolves.toHaveProperty('hits');
      }),
      { seed: 20270111 },
    );
  });

  it('describes a hit in a comment', async () => {
    const comments = [buildComment(0, 'אחר'), buildComment(2, 'ראשון'), buildComment(2, 'אָמַר רַבִּי')];
    const wordSearch = await indexSection({ commentaries: [buildCommentary('rashi', comments)] });

    const { hits } = await wordSearch.searchWords('רבי', LIMIT);

    expect(hits).toEqual([
      {
        bookId: 'genesis',
        sectionId: 'genesis.1',
        ref: 'Genesis 1',
        refHe: 'בראשית א׳',
        paragraphIndex: 2,
        paragraphNumber: 3,
        source: {
          kind: 'commentary',
          commentatorId: 'rashi',
          nameEn: 'rashi',
          nameHe: 'מפרש',
          commentIndex: 1,
          language: 'he',
        },
        context: { language: 'he', text: 'אָמַר רַבִּי', spans: [{ start: 6, end: 12, style: 'bold' }] },
      },
    ]);
  });

  it('lists base text, then translation, then commentary', async () => {
    const wordSearch = await indexBooks(
      buildInstalledBook(
        buildBook(),
        { commentaries: [buildCommentary('rashi', [buildComment(0, 'אור')])] },
        { paragraphs: [buildParagraph(0, { textEn: 'The word אור' })] },
        { paragraphs: buildParagraphs('אור') },
      ),
    );

    const { hits } = await wordSearch.searchWords('אור', LIMIT);

    expect(hits.map((hit) => hit.sectionId)).toEqual(['genesis.3', 'genesis.2', 'genesis.1']);
  });

  it('lists the comments of several commentators by paragraph', async () => {
    const wordSearch = await indexSection({
      commentaries: [
        buildCommentary('rashi', [buildComment(0, 'אור'), buildComment(2, 'אור')]),
        buildCommentary('ramban', [buildComment(1, 'אור')]),
      ],
    });

    const { hits } = await wordSearch.searchWords('אור', LIMIT);

    expect(hits.map((hit) => hit.paragraphIndex)).toEqual([0, 1, 2]);
  });

  describe('in several books', () => {
    const books = [
      buildBook({ id: 'berakhot', categoryId: 'talmud.bavli.seder-zeraim' }),
      buildBook({ id: 'exodus', categoryId: 'tanakh.torah', order: 1 }),
      buildBook({ id: 'genesis', categoryId: 'tanakh.torah' }),
      buildBook({ id: 'tanya', categoryId: 'chasidut' }),
      buildBook({ id: 'zohar', categoryId: 'kabbalah' }),
    ].map((book) => buildInstalledBook(book, { paragraphs: buildParagraphs('אור') }));

    it.each([
      [undefined, ['genesis', 'exodus', 'berakhot', 'tanya', 'zohar']],
      [
        ['berakhot', 'exodus'],
        ['exodus', 'berakhot'],
      ],
      [['shabbat'], []],
      [[], []],
    ])('lists the hits of bookIds %j in library order', async (bookIds, expectedBookIds) => {
      const { hits } = await (await indexBooks(...books)).searchWords('אור', { bookIds, limit: 20 });

      expect(hits.map((hit) => hit.bookId)).toEqual(expectedBookIds);
    });

    it.each([
      [4, true],
      [5, false],
    ])('with a limit of %i on five hits, reports hasMore as %s', async (limit, hasMore) => {
      const result = await (await indexBooks(...books)).searchWords('אור', { limit });

      expect([result.hits.length, result.hasMore]).toEqual([limit, hasMore]);
    });
  });

  it('finds a phrase after more than a page of rejected candidates', async () => {
    const paragraphs = buildParagraphs(...Array(100).fill('בהמה טובה'), 'מה טובה');

    expect(await findParagraphIndices(paragraphs, '"מה טובה"')).toEqual([100]);
  });
});
