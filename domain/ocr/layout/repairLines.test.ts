import { buildCurve, type LineOptions } from '@/test/fakes/pageLayout';

import { runSteps } from '../steps';
import type { TextLine } from '../textLine';
import { repairLines } from './repairLines';

const HALVES = [{ right: -8 }, { left: 8 }];

function buildRows(ys: number[], spans: LineOptions[]): TextLine[] {
  return ys.flatMap((y) => spans.map((span) => buildCurve({ ...span, y })));
}

/** Returns the left and right end of each repaired line at y = 0. */
async function repairMiddleRow(lines: TextLine[]): Promise<number[][]> {
  const repaired = await runSteps(repairLines(lines));
  return repaired.filter((line) => line.y === 0).map((line) => [line.left, line.right]);
}

it('joins a line that broke at a wide space', async () => {
  const lines = [...buildRows([-20, 20], [{}]), ...buildRows([0], HALVES)];

  expect(await repairMiddleRow(lines)).toEqual([[-300, 300]]);
});

it('joins lines across a river of spaces', async () => {
  const lines = [...buildRows([-40, 60], [{}]), ...buildRows([-20, 0, 20, 40], HALVES)];

  expect(await repairMiddleRow(lines)).toEqual([[-300, 300]]);
});

it('does not join lines across a gutter', async () => {
  const lines = buildRows([-40, -20, 0, 20, 40], HALVES);

  expect(await repairMiddleRow(lines)).toEqual([
    [-300, -8],
    [8, 300],
  ]);
});

it('splits a line that crosses a gutter', async () => {
  const lines = [...buildRows([-140, -120, -100, -80, -60, -40, -20, 20, 40, 60], HALVES), buildCurve()];

  expect(await repairMiddleRow(lines)).toEqual([
    [-300, -8],
    [8, 300],
  ]);
});

it('does not split a headline between two sections of columns', async () => {
  const lines = [...buildRows([-80, -60, -40, 40, 60, 80], HALVES), buildCurve({ bodyHeight: 16 })];

  expect(await repairMiddleRow(lines)).toEqual([[-300, 300]]);
});
