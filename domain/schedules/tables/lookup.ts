import type { YearTable } from './types';

/** Finds the unit at `position` of an endlessly repeated cycle, in which each item has `countUnits` units. */
export function locateCycleUnit<Item>(
  items: readonly Item[],
  countUnits: (item: Item) => number,
  position: number,
): { item: Item; unitIndex: number } {
  const cycleLength = items.reduce((unitCount, item) => unitCount + countUnits(item), 0);
  let unitIndex = position % cycleLength;
  for (const item of items) {
    if (unitIndex < countUnits(item)) return { item, unitIndex };
    unitIndex -= countUnits(item);
  }
  throw new RangeError(`position ${position} is outside a cycle of ${cycleLength} units`);
}

/** Returns the entry that `table` assigns to day or week `unitIndex` of the Hebrew `year`. */
export function findYearEntry<Entry>(
  entries: readonly Entry[],
  table: YearTable,
  year: number,
  unitIndex: number,
): Entry | undefined {
  const pattern = table.patterns[table.patternIndexes[year - table.firstYear] ?? -1];
  return entries[pattern?.[unitIndex] ?? -1];
}

/** Returns `table[index]`, which the tables guarantee to exist. */
export function getTableItem<Item>(table: Readonly<Record<number, Item>>, index: number): Item {
  const item = table[index];
  if (item === undefined) throw new RangeError(`schedule table has no item at index ${index}`);
  return item;
}
