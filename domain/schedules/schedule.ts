import { DAYS_PER_WEEK } from './dayNumbers';
import { getTableItem, locateCycleUnit } from './tables/lookup';
import type { Volume } from './tables/types';
import { parseSpan, type TextRange } from './textRange';
import type { PortionOptions } from './types';

export const STUDY_DAYS_PER_WEEK = 5;

/** What a schedule assigns to one day. */
export interface Assignment {
  ranges: TextRange[];
  /** The default is the labels of `ranges`. */
  title?: { en: string; he: string };
  /** Follows the title in parentheses. */
  remark?: { en: string; he: string };
  /** The last one is the maftir. */
  aliyot?: TextRange[];
}

export interface ScheduleDay {
  dayNumber: number;
  /** The number of days since the schedule's `firstDate`, never negative. */
  elapsedDayCount: number;
}

export interface Schedule {
  firstDate: string;
  findAssignment: (day: ScheduleDay, options: PortionOptions) => Assignment | undefined;
}

/** Returns the range at `position` of the cycle through `volumes`, and its index within its book. */
export function getCycleUnit(
  volumes: readonly Volume[],
  position: number,
): TextRange & { unitIndex: number } {
  const { item, unitIndex } = locateCycleUnit(volumes, (volume) => volume.spans.length, position);
  return { ...parseSpan(item.title, getTableItem(item.spans, unitIndex)), unitIndex };
}

/** Counts the days from Sunday to Thursday among the first `dayCount` days, starting on a Sunday. */
export function countStudyDays(dayCount: number): number {
  return (
    Math.floor(dayCount / DAYS_PER_WEEK) * STUDY_DAYS_PER_WEEK +
    Math.min(dayCount % DAYS_PER_WEEK, STUDY_DAYS_PER_WEEK)
  );
}
