import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, it } from 'node:test';

import { defaultTreeAdapter, parseFragment, type DefaultTreeAdapterTypes } from 'parse5';

import { getSharedCorpusDirectory } from '@/dev/stack/environment';
import type { ChartName } from '@/domain/braille/charts';
import { SHEVA, ZAQEF_QATAN } from '@/domain/braille/charts/marks';
import { translateToCells } from '@/domain/braille/translate';

import { translateWithLiblouis } from './brailleLiblouis';
import { assertNoProblems } from './support/assertions';
import { readCorpusJson } from './support/corpus';

const MIN_UEB_MATCH_RATE = 0.995;
const JPS_1917 = 'The Holy Scriptures A New Translation (JPS 1917)';
const JPS_GENDER_SENSITIVE = 'THE JPS TANAKH Gender-Sensitive Edition';

/** Returns the mismatches among the vectors of `tableName`. */
function checkVectors(
  fileName: string,
  tableName: string,
  translateText: (input: string) => string,
): string[] {
  const vectors = readFileSync(join(getSharedCorpusDirectory(), '../braille/vectors', fileName), 'utf8')
    .split('\n')
    .map((row) => row.split('\t'))
    .filter(([, , table]) => table === tableName);
  assert.ok(vectors.length > 0, `${fileName} has no vector for ${tableName}`);
  return vectors
    .filter(([input = '', expected]) => translateText(input) !== expected)
    .map(([input = '', expected]) => `${input}: expected ${expected}, received ${translateText(input)}`);
}

function collectText(node: DefaultTreeAdapterTypes.ChildNode): string {
  if (defaultTreeAdapter.isTextNode(node)) return node.value;
  if (!defaultTreeAdapter.isElementNode(node)) return '';
  if (node.tagName === 'br') return ' ';
  const isFootnote = node.attrs.some(({ name, value }) => name === 'class' && value.startsWith('footnote'));
  return isFootnote ? '' : node.childNodes.map(collectText).join('');
}

function readEnglishVerses(title: string, edition: string): string[] {
  return readCorpusJson<{ text: string[][] }>(`texts/${title}/en/${edition}.json`)
    .text.flat()
    .map((html) => parseFragment(html).childNodes.map(collectText).join('').replace(/\s+/g, ' ').trim());
}

describe('the liblouis vectors', () => {
  const cases: [string, string, ChartName][] = [
    ['hbo.tsv', 'hbo.utb', 'ihbc'],
    ['hbo.tsv', 'hbo-cantillated.utb', 'ihbc-cantillated'],
    ['yi.tsv', 'yi.utb', 'yiddish'],
  ];
  for (const [fileName, tableName, chartName] of cases) {
    it(`of ${tableName} all match the chart ${chartName}`, () => {
      assertNoProblems(checkVectors(fileName, tableName, (input) => translateToCells(input, chartName)));
    });
  }

  it('of the Katz code all match the default chart without sheva and zaqef qatan', () => {
    const translateText = (input: string): string =>
      translateToCells(input.replaceAll(ZAQEF_QATAN, ''), 'default').replaceAll(
        translateToCells(SHEVA, 'default'),
        '',
      );
    assertNoProblems(checkVectors('hbo.tsv', 'hbo-slim.utb', translateText));
  });
});

describe('UEB grade 1', () => {
  const editions = [
    ['Genesis', JPS_1917],
    ['Genesis', JPS_GENDER_SENSITIVE],
    ['Exodus', JPS_1917],
    ['Isaiah', JPS_1917],
    ['Psalms', JPS_1917],
  ] as const;
  for (const [title, edition] of editions) {
    it(`matches lou_translate on at least 99.5% of the verses of ${title}, ${edition}`, (context) => {
      const verses = readEnglishVerses(title, edition);
      const expected = translateWithLiblouis(verses, 'en-ueb-g1.ctb');

      const matchCount = verses.filter(
        (verse, index) => translateToCells(verse, 'ueb') === expected[index],
      ).length;

      context.diagnostic(`${matchCount} of ${verses.length} verses match`);
      assert.ok(matchCount / verses.length >= MIN_UEB_MATCH_RATE);
    });
  }
});
