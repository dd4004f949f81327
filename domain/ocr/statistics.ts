export function getSum(values: readonly number[]): number {
  let sum = 0;
  for (const value of values) sum += value;
  return sum;
}

export function getMean(values: readonly number[]): number {
  return getSum(values) / values.length;
}

export function getMedian(values: readonly number[]): number {
  return [...values].sort((a, b) => a - b)[values.length >> 1] ?? Number.NaN;
}

/** Returns the smallest value at which the cumulative weight of `items` reaches `fraction` of the total. */
export function getWeightedQuantile<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
  getWeight: (item: Item) => number,
  fraction: number,
): number {
  const entries = items.map((item) => ({ value: getValue(item), weight: getWeight(item) }));
  let remainingWeight = fraction * getSum(entries.map((entry) => entry.weight));
  for (const { value, weight } of entries.sort((a, b) => a.value - b.value)) {
    remainingWeight -= weight;
    if (remainingWeight <= 0) return value;
  }
  return Number.NaN;
}

/** Returns the larger of two positive numbers divided by the smaller. */
export function getRatio(a: number, b: number): number {
  return a > b ? a / b : b / a;
}
