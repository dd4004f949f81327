import { useQuery } from '@tanstack/react-query';

import { useCycles } from '@/context/CyclesContext';
import { useSettings } from '@/context/SettingsContext';
import { listCommentatorIds } from '@/domain/cycles/cycle';
import { addDays } from '@/domain/schedules/dates';
import { getPortion } from '@/domain/schedules/portions';
import { prefetchPortionParts } from '@/services/library/portions';

import { useSectionSources } from './useSectionSources';
import { useToday } from './useToday';

/** Today and the seven days after it. */
const DAY_COUNT = 8;

/** Keeps the coming week's pinned portions on the phone, with the layers of all cycles. A failure is retried on reconnection. */
export function usePortionPrefetch(): void {
  const sources = useSectionSources();
  const { pinnedSchedules, isIsrael, rite } = useSettings().settings;
  const commentatorIds = listCommentatorIds(Object.values(useCycles().cycles));
  const today = useToday();
  useQuery({
    queryKey: ['portionPrefetch', today, pinnedSchedules, isIsrael, rite, commentatorIds],
    async queryFn({ signal }) {
      const parts = Array.from({ length: DAY_COUNT }, (_, dayOffset) => addDays(today, dayOffset)).flatMap(
        (date) =>
          pinnedSchedules.flatMap(
            (scheduleId) => getPortion(scheduleId, date, { isIsrael, rite })?.parts ?? [],
          ),
      );
      await prefetchPortionParts(sources, parts, commentatorIds, signal);
      return null;
    },
  });
}
