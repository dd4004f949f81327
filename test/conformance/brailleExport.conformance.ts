import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { describe, it } from 'node:test';

import { readCommandOutput } from '@/dev/stack/commands';
import { getSharedCorpusDirectory } from '@/dev/stack/environment';
import { createBrailleExport, DEFAULT_PAGE_SIZE } from '@/domain/braille/export';
import { UNKNOWN_SYMBOL } from '@/domain/braille/indicators';
import { BASE_LAYER, QUOTED_VERSES_LAYER, TRANSLATION_LAYER } from '@/domain/cycles/cycle';
import type { Section } from '@/domain/library/types';
import { formatCredits, formatLayerName } from '@/i18n/formatters';

import { extractBodyCells, parseBrfPages, parsePefPages } from './brailleFiles';
import { fetchSections } from './support/api';
import { booksWithText } from './support/corpus';

const LAYERS = [BASE_LAYER, TRANSLATION_LAYER, QUOTED_VERSES_LAYER];

function exportPef(title: string, sections: Section[]): string {
  const brailleExport = createBrailleExport({
    ...DEFAULT_PAGE_SIZE,
    format: 'pef',
    chartName: 'ihbc-cantillated',
    marks: { vowelMode: 'full', showDots: true },
    textLang: 'he',
    layers: LAYERS,
    formatLayerName: (layer) => formatLayerName(layer, 'en'),
    title,
    identifier: title,
    language: 'he',
  });
  for (const section of sections) brailleExport.addSection(section, section.refHe);
  return brailleExport.finish(sections.flatMap((section) => formatCredits(section, LAYERS, 'en')));
}

function assertValidPef(file: string): void {
  const schemaPath = join(getSharedCorpusDirectory(), '../braille/pef/pef-2008-1.rng');
  const { status, stderr, error } = spawnSync('xmllint', ['--noout', '--relaxng', schemaPath, '-'], {
    input: file,
    encoding: 'utf8',
  });
  assert.equal(status, 0, error?.message ?? stderr);
}

function runExportCommand(ref: string, format: string): Promise<string> {
  return readCommandOutput('npm', ['run', '-s', 'inspect', '--', 'export-braille', ref, '--format', format]);
}

describe('the export of a whole book with its translation and quoted verses', () => {
  for (const { title } of booksWithText) {
    it(`is valid PEF with no unknown character for ${title}`, async () => {
      const file = exportPef(title, await fetchSections(title));

      assertValidPef(file);
      assert.ok(
        !extractBodyCells(parsePefPages(file)).includes(UNKNOWN_SYMBOL),
        'The file has an unknown character',
      );
    });
  }
});

describe('PEF', () => {
  it('is valid with markup and control characters in the title', () => {
    assertValidPef(exportPef('</dc:title>]]>&\u0001\uFFFF', []));
  });

  it('is valid with no text at all', () => {
    assertValidPef(exportPef('', []));
  });
});

describe('inspect export-braille', () => {
  it('prints valid PEF for a section', async () => {
    assertValidPef(await runExportCommand('Berakhot 2a', 'pef'));
  });

  it('prints the same pages in both formats for a whole book', async () => {
    const brfPages = parseBrfPages(await runExportCommand('Ruth', 'brf'));

    assert.ok(brfPages.length >= 4, 'Ruth has four chapters, each from a new page');
    assert.deepEqual(parsePefPages(await runExportCommand('Ruth', 'pef')), brfPages);
  });
});
