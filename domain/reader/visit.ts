import { z } from 'zod';

import { getCivilDate } from '@/domain/schedules/dates';

import { positionSchema, type Position } from './position';

/** One stay in a section, with the paragraph on which the user left it. */
export const visitSchema = positionSchema
  .omit({ layerIndex: true, commentIndex: true })
  .extend({ id: z.int().positive() });

export type Visit = z.infer<typeof visitSchema>;

export interface VisitDay {
  /** `YYYY-MM-DD` in the phone's time zone. */
  date: string;
  visits: Visit[];
}

function getVisitDate({ updatedAt }: Pick<Visit, 'updatedAt'>): string {
  return getCivilDate(new Date(updatedAt));
}

/** False if `position` starts a new visit: in another section, on another day, or after a jump to another paragraph. */
export function continuesVisit(visit: Visit, position: Position, isJump: boolean): boolean {
  if (visit.sectionId !== position.sectionId || getVisitDate(visit) !== getVisitDate(position)) return false;
  return !isJump || visit.paragraphIndex === position.paragraphIndex;
}

/** Keeps the order of `visits`, both within a day and among the days. */
export function groupVisitsByDay(visits: readonly Visit[]): VisitDay[] {
  const visitsByDate = new Map<string, Visit[]>();
  for (const visit of visits) {
    const date = getVisitDate(visit);
    visitsByDate.set(date, [...(visitsByDate.get(date) ?? []), visit]);
  }
  return Array.from(visitsByDate, ([date, dayVisits]) => ({ date, visits: dayVisits }));
}
