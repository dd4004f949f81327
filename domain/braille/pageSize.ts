export interface PageSize {
  cellsPerLine: number;
  linesPerPage: number;
}

export const PAGE_SIZE_LIMITS = {
  cellsPerLine: { min: 10, max: 80 },
  linesPerPage: { min: 5, max: 60 },
} as const;

export const DEFAULT_PAGE_SIZE: PageSize = { cellsPerLine: 40, linesPerPage: 25 };

export function validatePageSize(pageSize: PageSize): void {
  for (const name of ['cellsPerLine', 'linesPerPage'] as const) {
    const { min, max } = PAGE_SIZE_LIMITS[name];
    const value = pageSize[name];
    if (!Number.isInteger(value) || value < min || value > max) {
      throw new RangeError(`${name} must be an integer from ${min} to ${max}, received ${value}`);
    }
  }
}
