import * as fc from 'fast-check';

import { BASE_LAYER, createCommentaryLayer, TRANSLATION_LAYER } from '@/domain/cycles/cycle';
import {
  buildComment,
  buildCommentary,
  buildParagraph,
  buildParagraphs,
  buildSection,
} from '@/test/builders';
import { extractBodyCells, parseBrfPages, parsePefPages } from '@/test/conformance/brailleFiles';

import { CHART_NAMES } from './charts';
import { createBrailleExport, formatExportFileName, PAGE_SIZE_LIMITS } from './export';
import { translateToCells } from './translate';

function exportSections(sections, { creditLines = [], ...overrides } = {}) {
  const brailleExport = createBrailleExport({
    format: 'brf',
    cellsPerLine: 20,
    linesPerPage: 10,
    chartName: 'default',
    marks: { vowelMode: 'full', showDots: true },
    textLang: 'he',
    layers: [BASE_LAYER],
    formatLayerName: (layer) => layer.commentator?.nameEn ?? layer.kind,
    title: 'book',
    identifier: 'book',
    language: 'he',
    ...overrides,
  });
  for (const section of sections) brailleExport.addSection(section, section.ref);
  return brailleExport.finish(creditLines);
}

function buildTextSection(textHe, overrides = {}) {
  return buildSection({ ref: 'book', paragraphs: [buildParagraph(0, { textHe, ...overrides })] });
}

/** Returns the non-empty lines between the title and the page number of a BRF file of one page. */
function listBodyLines(file) {
  return file.split('\r\n').slice(1, -2).filter(Boolean);
}

describe('layout', () => {
  it('writes the title, heading, numbered paragraph, licence and page number', () => {
    const section = { ...buildTextSection('אב'), ref: 'part 1' };

    const file = exportSections([section], { linesPerPage: 7, creditLines: ['free', 'free'] });

    expect(file).toBe(
      '        BOOK\r\n\r\n      PART #A\r\n  #A AV\r\n\r\n  FREE\r\n                  #A\r\n\f',
    );
  });

  it('starts each section on a new page', () => {
    const file = exportSections([buildTextSection('אב'), { ...buildTextSection('גד'), ref: 'next' }]);

    expect(file.split('\f')[1]).toMatch(/^ {8}NEXT\r\n {2}#A GD\r\n/);
  });

  it('writes each layer after its paragraph, under its name', () => {
    const section = {
      ...buildTextSection('אב', { textEn: 'dad' }),
      commentaries: [buildCommentary('rashi', [buildComment(0, 'גד'), buildComment(0, 'הז')])],
    };
    const layers = [BASE_LAYER, createCommentaryLayer('rashi', 'rashi', 'רשי'), TRANSLATION_LAYER];

    const file = exportSections([section], { layers });

    expect(listBodyLines(file)).toEqual(['  #A AV', '  RASHI3', 'GD', '  HZ', '  TRANSLATION3 DAD']);
  });

  it('centres the heading of a prayer', () => {
    const file = exportSections([buildTextSection('אב', { headingHe: 'אבות' })]);

    expect(listBodyLines(file)).toEqual(['        AVW?', '  #A AV']);
  });

  it('starts a new line for each language, with its own punctuation', () => {
    const file = exportSections([buildTextSection('say (אב) now')]);

    expect(listBodyLines(file)).toEqual(['  #A SAY', '"<AV">', 'NOW']);
  });

  it('applies the vowel mode', () => {
    const file = exportSections([buildTextSection('אָב')], { marks: { vowelMode: 'plain', showDots: true } });

    expect(listBodyLines(file)).toEqual(['  #A AV']);
  });

  it('wraps after a maqaf', () => {
    const file = exportSections([buildTextSection('אבג־דהזחט')], { cellsPerLine: 10 });

    expect(listBodyLines(file)).toEqual(['  #A AVG-', 'DHZXT']);
  });

  it('divides a word that is longer than a line', () => {
    const file = exportSections([buildTextSection('abcdefghijkl')], { cellsPerLine: 10 });

    expect(listBodyLines(file)).toEqual(['  #A', 'ABCDEFGHIJ', 'KL']);
  });

  it.each([
    [{ cellsPerLine: 9 }, 'cellsPerLine must be an integer from 10 to 80, received 9'],
    [{ cellsPerLine: 40.5 }, 'cellsPerLine must be an integer from 10 to 80, received 40.5'],
    [{ linesPerPage: NaN }, 'linesPerPage must be an integer from 5 to 60, received NaN'],
  ])('rejects the page size %j', (pageSize, message) => {
    expect(() => exportSections([], pageSize)).toThrow(message);
  });
});

describe('volumes', () => {
  const listVolumes = (file) => file.split('<volume ').slice(1).map(parsePefPages);

  it('ends a volume between sections', () => {
    const file = exportSections(Array(170).fill(buildTextSection('אב')), { format: 'pef' });

    expect(listVolumes(file).map((pages) => pages.length)).toEqual([160, 10]);
  });

  it('ends a volume inside a long section on the back of a sheet', () => {
    const file = exportSections([buildSection({ paragraphs: buildParagraphs(2200) })], { format: 'pef' });

    expect(listVolumes(file)[0]).toHaveLength(190);
  });

  it('opens a later volume with the title and its number', () => {
    const file = exportSections(Array(170).fill(buildTextSection('אב')), { format: 'pef' });

    expect(listVolumes(file)[1][0][0].trim()).toBe('⠃⠕⠕⠅ ⠐⠣⠼⠃⠐⠜');
  });
});

describe('PEF metadata', () => {
  it('holds the licence', () => {
    const file = exportSections([], { format: 'pef', creditLines: ['CC BY-SA'] });

    expect(file).toContain('<dc:rights>CC BY-SA</dc:rights>');
  });

  it('escapes markup and drops the characters that XML forbids', () => {
    const file = exportSections([], { format: 'pef', title: '<b>&\u0000\uD800😀' });

    expect(file).toContain('<dc:title>&lt;b&gt;&amp;😀</dc:title>');
  });
});

describe('properties', () => {
  const hebrewText = fc.string({
    unit: fc.constantFrom(...'אבוישת\u05B4\u05B9\u05BC\u0591־׃"(1   '),
    maxLength: 300,
    size: 'max',
  });
  const englishText = fc.string({ unit: fc.constantFrom(...'abzAé-—,.2   '), maxLength: 300, size: 'max' });
  const sectionTexts = fc.array(fc.array(fc.oneof(hebrewText, englishText), { maxLength: 6 }), {
    minLength: 1,
    maxLength: 4,
  });
  const exportOptions = fc.record({
    cellsPerLine: fc.integer(PAGE_SIZE_LIMITS.cellsPerLine),
    linesPerPage: fc.integer(PAGE_SIZE_LIMITS.linesPerPage),
    chartName: fc.constantFrom(...CHART_NAMES),
  });

  async function assertProperty(check) {
    const property = fc.property(sectionTexts, exportOptions, (textsBySection, options) => {
      const sections = textsBySection.map((texts) =>
        buildSection({
          ref: 'part',
          paragraphs: texts.map((textHe, index) => buildParagraph(index, { textHe, textEn: null })),
        }),
      );
      check({ sections, options, file: exportSections(sections, options) });
    });
    await fc.assert(property, { seed: 20270110, numRuns: 200 });
  }

  it('no row overflows', async () => {
    await assertProperty(({ file, options }) => {
      const rows = parseBrfPages(file).flat();
      expect(rows.filter((row) => row.length > options.cellsPerLine)).toEqual([]);
    });
  });

  it('every page has exactly linesPerPage rows', async () => {
    await assertProperty(({ file, options }) => {
      expect(parseBrfPages(file).filter((rows) => rows.length !== options.linesPerPage)).toEqual([]);
    });
  });

  it('every page ends with its number after three blank cells', async () => {
    await assertProperty(({ file }) => {
      parseBrfPages(file).forEach((rows, index) => {
        expect(rows.at(-1)).toMatch(new RegExp(` {3}${translateToCells(`${index + 1}`, 'ueb')}$`));
      });
    });
  });

  it('no cell is lost, added or moved', async () => {
    await assertProperty(({ file, sections, options }) => {
      const texts = sections.flatMap(({ ref, paragraphs }) => [
        ref,
        ...paragraphs.map(({ number, textHe }) => `${number} ${textHe}`),
      ]);
      const expected = ['book', ...texts].map((text) => translateToCells(text, options.chartName)).join('');
      expect(extractBodyCells(parseBrfPages(file))).toBe(expected.replaceAll(' ', ''));
    });
  });

  it('BRF and PEF hold the same cells', async () => {
    await assertProperty(({ file, sections, options }) => {
      expect(parsePefPages(exportSections(sections, { ...options, format: 'pef' }))).toEqual(
        parseBrfPages(file),
      );
    });
  });

  it('BRF holds only Braille ASCII, line endings and form feeds', async () => {
    await assertProperty(({ file }) => {
      expect(file).toMatch(/^(([ -_]*\r\n)+\f)+$/);
    });
  });
});

describe('formatExportFileName', () => {
  it.each([
    ['Genesis 1', 'Genesis 1.brf'],
    ['בראשית א׳', 'בראשית א׳.brf'],
    ['../a/b:c?#%\u202E', 'a b c.brf'],
    ['...', 'Nekudot.brf'],
    ['CON', 'Nekudot CON.brf'],
    ['א'.repeat(200), `${'א'.repeat(80)}.brf`],
  ])('names the export of %j', (title, expected) => {
    expect(formatExportFileName(title, 'brf')).toBe(expected);
  });
});
