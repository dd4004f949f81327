import { useDatabase } from '@/context/ServicesContext';
import type { ReaderTarget } from '@/domain/reader/position';
import type { PortionPart, ScheduleId } from '@/domain/schedules/types';
import { readPortionPosition } from '@/services/storage/positions';

import { useTargetFactory } from './useTargetFactory';

/** Returns a function that finds where to open a portion: where the user left that portion, or at its start. */
export function usePortionTargets(): (scheduleId: ScheduleId, part: PortionPart) => Promise<ReaderTarget> {
  const database = useDatabase();
  const { createTarget } = useTargetFactory();
  return async (scheduleId, { bookId, ref, start, end }) => {
    const key = `${scheduleId}:${ref}`;
    return (
      (await readPortionPosition(database, key, new Date())) ??
      createTarget(bookId, {
        sectionId: start.sectionId,
        segmentNumber: start.segmentNumber ?? undefined,
        portion: {
          key,
          startSectionId: start.sectionId,
          endSectionId: end.sectionId,
          endSegmentNumber: end.segmentNumber,
        },
      })
    );
  };
}
