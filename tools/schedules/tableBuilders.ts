import type { Volume, YearTable } from '@/domain/schedules/tables/types';

export interface Unit {
  title: string;
  span: string;
}

export function groupVolumes(units: readonly Unit[]): Volume[] {
  return [...Map.groupBy(units, ({ title }) => title)].map(([title, bookUnits]) => ({
    title,
    spans: bookUnits.map(({ span }) => span),
  }));
}

/** A list of distinct JSON values, in order of first use. */
export class ValuePool<Value> {
  readonly values: Value[] = [];
  private readonly indexesByJson = new Map<string, number>();

  /** Returns the index of `value`, which is appended if it is new. */
  addValue(value: Value): number {
    const json = JSON.stringify(value);
    const index = this.indexesByJson.get(json) ?? this.values.push(value) - 1;
    this.indexesByJson.set(json, index);
    return index;
  }
}

export function buildYearTable(
  firstYear: number,
  lastYear: number,
  listEntryIndexes: (year: number) => number[],
): YearTable {
  const patterns = new ValuePool<number[]>();
  const patternIndexes = Array.from({ length: lastYear - firstYear + 1 }, (_, index) =>
    patterns.addValue(listEntryIndexes(firstYear + index)),
  );
  return { firstYear, patternIndexes, patterns: patterns.values };
}
