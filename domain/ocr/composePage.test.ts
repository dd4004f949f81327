import * as fc from 'fast-check';

import { buildColumn, buildCurve, buildLine, composeLines, summarizeBlocks } from '@/test/fakes/pageLayout';

const RIGHT = { left: 10, right: 300 };
const LEFT = { left: -300, right: -10 };
const CENTER = { left: -50, right: 50 };

describe('reading order', () => {
  it('continues a paragraph from the right column into the left', async () => {
    const page = await composeLines([...buildColumn('שמאל', 5, LEFT), ...buildColumn('ימין', 5, RIGHT)]);

    expect(summarizeBlocks(page)).toEqual(['ימין שמאל']);
  });

  it('does not cut columns at white space that crosses both', async () => {
    const page = await composeLines([
      ...buildColumn('אחד', 4, RIGHT),
      ...buildColumn('שנים', 4, { ...RIGHT, y: 150 }),
      ...buildColumn('שלשה', 4, LEFT),
      ...buildColumn('ארבעה', 4, { ...LEFT, y: 150 }),
    ]);

    expect(summarizeBlocks(page).join(' ')).toBe('אחד שנים שלשה ארבעה');
  });

  it.each([
    [
      'a headline',
      [buildLine('כותרת', { ...CENTER, y: 105, bodyHeight: 16 })],
      [],
      'אחד שנים כותרת שלשה ארבעה',
    ],
    ['a rule', [], [buildCurve({ y: 105 })], 'אחד שנים שלשה ארבעה'],
  ])('finishes both columns above %s that spans them', async (_, headlines, rules, expected) => {
    const columns = [
      ...buildColumn('אחד', 4, RIGHT),
      ...buildColumn('שנים', 4, LEFT),
      ...buildColumn('שלשה', 4, { ...RIGHT, y: 150 }),
      ...buildColumn('ארבעה', 4, { ...LEFT, y: 150 }),
    ];

    const page = await composeLines([...columns, ...headlines], rules);

    expect(summarizeBlocks(page).join(' ')).toBe(expected);
  });

  it('keeps each L-shaped commentary of a Talmud page in one piece', async () => {
    const page = await composeLines([
      ...buildColumn('רשי', 4, RIGHT),
      ...buildColumn('רשי', 8, { left: 160, right: 300, y: 80 }),
      ...buildColumn('תוספות', 4, LEFT),
      ...buildColumn('תוספות', 8, { left: -300, right: -160, y: 80 }),
      ...buildColumn('גמרא', 7, { left: -140, right: 140, y: 90, bodyHeight: 13 }),
    ]);

    expect(summarizeBlocks(page)).toEqual(['רשי', 'גמרא', 'תוספות']);
  });

  it('reads footnotes as a paragraph after the columns', async () => {
    const page = await composeLines([
      ...buildColumn('הערה', 2, { y: 130, bodyHeight: 7 }),
      ...buildColumn('ימין', 5, RIGHT),
      ...buildColumn('שמאל', 5, LEFT),
    ]);

    expect(summarizeBlocks(page)).toEqual(['ימין שמאל', 'הערה']);
  });
});

describe('paragraphs', () => {
  it('ends a paragraph at a short line', async () => {
    const page = await composeLines([
      ...buildColumn('אחד', 3),
      buildLine('סוף הדברים.', { y: 60, left: 200 }),
      ...buildColumn('שנים', 3, { y: 80 }),
    ]);

    expect(summarizeBlocks(page)).toEqual(['אחד סוף הדברים.', 'שנים']);
  });

  it('starts a paragraph at an indent', async () => {
    const page = await composeLines([
      ...buildColumn('אחד', 3),
      ...buildColumn('שנים', 1, { y: 60, right: 275 }),
      ...buildColumn('שנים', 3, { y: 80 }),
    ]);

    expect(summarizeBlocks(page)).toEqual(['אחד', 'שנים']);
  });

  it.each([
    [-300, true],
    [100, false],
  ])('with a last line that ends at %d, reports endsMidParagraph %s', async (left, expected) => {
    const page = await composeLines([...buildColumn('אחד', 4), buildLine('שורה אחרונה', { y: 80, left })]);

    expect(page.endsMidParagraph).toBe(expected);
  });

  it.each([
    ['keeps a Hebrew maqaf', 'ויבאו אל ארץ־', 'ישראל בשלום', 'ויבאו אל ארץ־ישראל בשלום'],
    ['rejoins a divided Yiddish word', 'ער איז אין גע-', 'זאנג און שפיל', 'ער איז אין געזאנג און שפיל'],
  ])('%s at the end of a line', async (_, first, second, expected) => {
    const page = await composeLines([buildLine(first), buildLine(second, { y: 20 })]);

    expect(page.blocks[0]?.text).toBe(expected);
  });

  it('gives the offsets of a doubtful word on a later line', async () => {
    const page = await composeLines([buildLine('אחד שנים'), buildLine('שלשה ארבעה?', { y: 20 })]);

    expect(page.blocks[0]?.doubtfulWords).toEqual([{ start: 14, end: 19 }]);
  });

  it('puts a label in the right margin before its line', async () => {
    const page = await composeLines([...buildColumn('אחד', 5), buildLine('יב', { left: 315, right: 335 })]);

    expect(summarizeBlocks(page)).toEqual(['יב אחד']);
  });
});

describe('headings', () => {
  it.each([
    ['large type', buildLine('דיני ציצית', { left: 200, y: -50, bodyHeight: 15 }), { relativeSize: 1.5 }],
    ['a centred line', buildLine('דיני ציצית', { ...CENTER, y: -50 }), { relativeSize: 1 }],
    ['a division word', buildLine('סימן ח', { left: 240, y: -20 }), { relativeSize: 1 }],
    ['the end of a paragraph', buildLine('וכן עיקר.', { left: 220, y: -20 }), null],
  ])('classifies %s', async (_, line, expected) => {
    const page = await composeLines([line, ...buildColumn('אחד', 5)]);

    expect(page.blocks[0]?.heading).toEqual(expected);
  });

  it('does not take the centred last line of a paragraph for a heading', async () => {
    const page = await composeLines([...buildColumn('אחד', 5), buildLine('עד כאן', { ...CENTER, y: 100 })]);

    expect(summarizeBlocks(page)).toEqual(['אחד עד כאן']);
  });
});

describe('margins', () => {
  it.each([
    [
      'a running head and its page number',
      [buildLine('הלכות שבת', { ...CENTER, y: -50 }), buildLine('קכג', { left: 270, y: -50 })],
    ],
    ['a page number at the foot', [buildLine('- 17 -', { left: -20, right: 20, y: 130 })]],
    ['a catchword', [buildLine('אמר', { right: -270, y: 100 })]],
    ['a verse number', [buildLine('17', { left: -325, right: -310, y: 40 })]],
    ['a speck', [buildLine('י', { left: 0, right: 4, y: 600, bodyHeight: 4 })]],
    ['the strip of a facing page', buildColumn('זר', 5, { left: 400, right: 500 })],
  ])('leaves out %s', async (_, lines) => {
    const page = await composeLines([...buildColumn('אחד', 5), ...lines]);

    expect(summarizeBlocks(page)).toEqual(['אחד']);
  });
});

describe('quality', () => {
  it('keeps a commentary that reads badly under a text that reads well', async () => {
    const page = await composeLines([
      ...buildColumn('אחד', 5),
      ...buildColumn('פירוש', 5, { y: 300, bodyHeight: 5, confidence: 0.6 }),
    ]);

    expect(summarizeBlocks(page)).toEqual(['אחד', 'פירוש']);
  });

  it.each([
    [{}, []],
    [{ left: -500 }, ['left']],
    [{ right: 500, y: -690 }, ['top', 'right']],
    [{ y: 610 }, ['bottom']],
  ])('with a column at %j, reports the cut edges %j', async (options, expected) => {
    const page = await composeLines(buildColumn('אחד', 5, options));

    expect(page.quality.cutOffEdges).toEqual(expected);
  });

  it('reports a second column that the edge cuts', async () => {
    const page = await composeLines([
      ...buildColumn('אחד', 5),
      ...buildColumn('שנים', 5, { left: -500, right: -320 }),
    ]);

    expect(page.quality.cutOffEdges).toEqual(['left']);
  });

  it.each([
    ['readable', buildColumn('אחד', 5)],
    ['unclear', buildColumn('אחד', 5, { confidence: 0.6 })],
    ['noText', buildColumn('English', 5)],
    ['noText', []],
  ])('judges a page %s', async (expected, lines) => {
    const page = await composeLines(lines);

    expect(page.quality.legibility).toBe(expected);
  });
});

it('never repeats a line, however the lines overlap', async () => {
  const placement = fc.record({
    left: fc.integer({ min: -500, max: 400 }),
    width: fc.integer({ min: 3, max: 600 }),
    y: fc.integer({ min: -200, max: 200 }),
    bodyHeight: fc.integer({ min: 4, max: 40 }),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(placement, { maxLength: 40, size: 'max' }), async (placements) => {
      const lines = placements.map((options, index) =>
        buildLine(`שורה${index}ארוכה`, { ...options, right: options.left + options.width }),
      );

      const words = (await composeLines(lines)).blocks.flatMap((block) => block.text.split(' '));

      expect(new Set(words).size).toBe(words.length);
    }),
    { seed: 20270111 },
  );
});
