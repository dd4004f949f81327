import * as fc from 'fast-check';

import { splitByScript } from './scripts';

it('keeps a leading number and a trailing dash with the neighbouring script', () => {
  expect(splitByScript('1 אב cd הו —')).toEqual(['1 אב', ' cd ', 'הו —']);
});

it('loses no character of mixed text', async () => {
  await fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'אב\u05B4ab1(". ') }), (text) => {
      expect(splitByScript(text).join('')).toBe(text);
    }),
    { seed: 20270110, numRuns: 1000 },
  );
});
