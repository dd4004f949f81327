// An address is `3`, `3:1`, `3:1:5` or `2a`. A span is one address, or two complete addresses joined by `-`.
// A citation is a key of `BOOKS`, a space and a span.

export interface ScheduleBook {
  /** The book id, followed by the node's slug in a book of several nodes. It starts every section id. */
  nodeId: string;
  nameEn: string;
  nameHe: string;
  categoryId: string;
  /** The number of address levels that name a section. The next level is the segment. */
  sectionDepth: number;
}

/** The consecutive units of a cycle that lie in one book. */
export interface Volume {
  title: string;
  spans: string[];
}

export interface Tractate {
  title: string;
  /** A side number is twice the daf, plus 1 for side b. */
  firstSideNumber: number;
  sideCount: number;
}

export interface NamedReading {
  titleEn: string;
  titleHe: string;
  citations: string[];
}

export interface ShabbatReading extends NamedReading {
  /** The last one is the maftir. */
  aliyot: string[];
  haftarah: { ashkenazi: string[]; sephardi?: string[]; chabad?: string[] };
}

/** Assigns entries to the days or weeks of each Hebrew year. Years of the same shape share a pattern. */
export interface YearTable {
  firstYear: number;
  /** One index into `patterns` for each year. */
  patternIndexes: number[];
  /** One entry index for each day or week, or -1 for none. */
  patterns: number[][];
}
