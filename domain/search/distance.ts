/** The cost of a wrong, missing, extra or transposed letter that no pronunciation explains. */
export const TYPO_COST = 9;

const SYMBOL_COUNT = 128;

/** Pairs of phonemes that can stand for each other, by cost. The symbols are described in phonetics.ts. */
const SUBSTITUTIONS: readonly (readonly [cost: number, pairs: string])[] = [
  [0, 'Bb Bv Kk Kx Pp Pf S$ Tt Ts Wo Wu Wv Yi Yy Ye Aa Ae Ao Ea Ee Eo Hh'],
  [1, 'ao ei ou iy bv ts xh xH Ss Ai Au Ei Eu'],
  [2, 'ae xk cz pf'],
  [3, 's$ sz cs Kh KH AH Ah AE'],
  [4, 'ai au eo eu io iu ey'],
  [6, 'mn'],
];

/** Phonemes that one spelling of a word has and another lacks, by cost. */
const OMISSIONS: readonly (readonly [cost: number, phonemes: string])[] = [
  [0, 'H'],
  [1, 'e'],
  [2, 'aiyhWY'],
  [3, 'ouA'],
];

/** Between the scripts, the vowels of the Latin word have no counterpart. */
const CROSS_SCRIPT_OMISSIONS: typeof OMISSIONS = [
  [0, 'aeH'],
  [1, 'ioAEh'],
  [2, 'uyY'],
  [3, 'W'],
];

function buildSubstitutionCosts(): Uint8Array {
  const costs = new Uint8Array(SYMBOL_COUNT * SYMBOL_COUNT).fill(TYPO_COST);
  for (const [cost, pairs] of SUBSTITUTIONS) {
    for (const pair of pairs.split(' ')) {
      costs[pair.charCodeAt(0) * SYMBOL_COUNT + pair.charCodeAt(1)] = cost;
      costs[pair.charCodeAt(1) * SYMBOL_COUNT + pair.charCodeAt(0)] = cost;
    }
  }
  return costs;
}

function buildOmissionCosts(omissions: typeof OMISSIONS): Uint8Array {
  const costs = new Uint8Array(SYMBOL_COUNT).fill(TYPO_COST);
  for (const [cost, phonemes] of omissions) {
    for (const phoneme of phonemes) costs[phoneme.charCodeAt(0)] = cost;
  }
  return costs;
}

const SUBSTITUTION_COSTS = buildSubstitutionCosts();
const OMISSION_COSTS = buildOmissionCosts(OMISSIONS);
const CROSS_SCRIPT_OMISSION_COSTS = buildOmissionCosts(CROSS_SCRIPT_OMISSIONS);

/**
 * Returns the last row of the weighted edit distance table: element `n` is the cost of turning `query` into
 * the first `n` phonemes of `word`. Returns an empty array as soon as every cost exceeds `maxCost`.
 */
export function listPrefixDistances(
  query: string,
  word: string,
  isCrossScript: boolean,
  maxCost: number,
): number[] {
  const omissionCosts = isCrossScript ? CROSS_SCRIPT_OMISSION_COSTS : OMISSION_COSTS;
  const wordCodes: number[] = [];
  let row = [0];
  for (let column = 0; column < word.length; column += 1) {
    const code = word.charCodeAt(column);
    wordCodes[column] = code;
    row[column + 1] = (row[column] ?? 0) + (omissionCosts[code] ?? TYPO_COST);
  }

  let earlierRow = row;
  let previousCode = 0;
  for (let index = 0; index < query.length; index += 1) {
    const code = query.charCodeAt(index);
    const omissionCost = omissionCosts[code] ?? TYPO_COST;
    let cost = (row[0] ?? 0) + omissionCost;
    let lowestCost = cost;
    const nextRow = [cost];
    for (let column = 0; column < wordCodes.length; column += 1) {
      const wordCode = wordCodes[column] ?? 0;
      const substituted =
        (row[column] ?? 0) +
        (code === wordCode ? 0 : (SUBSTITUTION_COSTS[code * SYMBOL_COUNT + wordCode] ?? TYPO_COST));
      const omitted = (row[column + 1] ?? 0) + omissionCost;
      cost += omissionCosts[wordCode] ?? TYPO_COST;
      if (substituted < cost) cost = substituted;
      if (omitted < cost) cost = omitted;
      if (previousCode === wordCode && code === wordCodes[column - 1]) {
        cost = Math.min(cost, (earlierRow[column - 1] ?? 0) + TYPO_COST);
      }
      nextRow[column + 1] = cost;
      if (cost < lowestCost) lowestCost = cost;
    }
    if (lowestCost > maxCost) return [];
    earlierRow = row;
    row = nextRow;
    previousCode = code;
  }
  return row;
}

/** Whether one wrong, missing, extra or transposed letter turns `first` into `second`. */
export function isOneEditApart(first: string, second: string): boolean {
  const lengthDifference = first.length - second.length;
  if (lengthDifference > 1 || lengthDifference < -1) return false;
  let start = 0;
  while (start < first.length && first[start] === second[start]) start += 1;
  let firstEnd = first.length;
  let secondEnd = second.length;
  while (firstEnd > start && secondEnd > start && first[firstEnd - 1] === second[secondEnd - 1]) {
    firstEnd -= 1;
    secondEnd -= 1;
  }
  if (firstEnd - start <= 1 && secondEnd - start <= 1) return true;
  return (
    lengthDifference === 0 &&
    firstEnd - start === 2 &&
    first[start] === second[start + 1] &&
    first[start + 1] === second[start]
  );
}
