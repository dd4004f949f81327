import { parseDots, parseDotTable, type CellTable } from '../cells';
import type { Chart } from './chart';
import { DEFAULT_CHART, IHBC_CHART } from './ihbc';
import { IHBC_CANTILLATED_CHART } from './ihbcCantillated';
import { YIDDISH_CHART } from './yiddish';

export const CHART_NAMES = ['default', 'ihbc', 'ihbc-cantillated', 'yiddish'] as const;

export type ChartName = (typeof CHART_NAMES)[number];

/** Cells by the first, then the second character of a pair, so that a lookup builds no string. */
type PairTable = ReadonlyMap<string, CellTable>;

/** A `Chart` with Unicode cells in place of dot notation, and maps in place of records. */
export interface CompiledChart {
  letters: CellTable;
  markedLetters: PairTable;
  digraphs: ReadonlyMap<string, string>;
  dageshPrefix: string;
  shuruk: string;
  holamVav: string;
  vowelLetters: PairTable;
  marks: CellTable;
  wordFinalMarks: CellTable;
}

function parsePairTable(dotsByPair: Readonly<Record<string, string>>): PairTable {
  const table = new Map<string, Map<string, string>>();
  for (const [pair, cells] of parseDotTable(dotsByPair)) {
    const cellsBySecond = table.get(pair.charAt(0)) ?? new Map<string, string>();
    table.set(pair.charAt(0), cellsBySecond.set(pair.charAt(1), cells));
  }
  return table;
}

function compileChart(chart: Chart): CompiledChart {
  return {
    letters: parseDotTable(chart.letters),
    markedLetters: parsePairTable(chart.markedLetters),
    digraphs: new Map(Object.entries(chart.digraphs)),
    dageshPrefix: parseDots(chart.dageshPrefix),
    shuruk: parseDots(chart.shuruk),
    holamVav: parseDots(chart.holamVav),
    vowelLetters: parsePairTable(chart.vowelLetters),
    marks: parseDotTable(chart.marks),
    wordFinalMarks: parseDotTable(chart.wordFinalMarks),
  };
}

export const CHARTS: Record<ChartName, CompiledChart> = {
  default: compileChart(DEFAULT_CHART),
  ihbc: compileChart(IHBC_CHART),
  'ihbc-cantillated': compileChart(IHBC_CANTILLATED_CHART),
  yiddish: compileChart(YIDDISH_CHART),
};
