import { parseDots, parseDotTable, type CellTable } from '../cells';
import type { Chart } from './chart';
import { DEFAULT_CHART, IHBC_CHART } from './ihbc';
import { IHBC_CANTILLATED_CHART } from './ihbcCantillated';
import { YIDDISH_CHART } from './yiddish';

export const CHART_NAMES = ['default', 'ihbc', 'ihbc-cantillated', 'yiddish'] as const;

export type ChartName = (typeof CHART_NAMES)[number];

/** A `Chart` with Unicode cells in place of dot notation, and maps in place of records. */
export type CompiledChart = { [Key in keyof Chart]: Chart[Key] extends string ? string : CellTable };

function compileChart(chart: Chart): CompiledChart {
  return {
    letters: parseDotTable(chart.letters),
    markedLetters: parseDotTable(chart.markedLetters),
    digraphs: new Map(Object.entries(chart.digraphs)),
    dageshPrefix: parseDots(chart.dageshPrefix),
    shuruk: parseDots(chart.shuruk),
    holamVav: parseDots(chart.holamVav),
    vowelLetters: parseDotTable(chart.vowelLetters),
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
