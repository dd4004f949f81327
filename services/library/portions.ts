import type { PortionPart } from '@/domain/schedules/types';

import { loadBookContents } from './contents';
import { prefetchSection, type SectionSources } from './sections';

/** Caches every section of `parts`, in order. One failure does not stop the others, and is thrown at the end. */
export async function prefetchPortionParts(
  sources: SectionSources,
  parts: readonly PortionPart[],
  commentatorIds: string[],
  signal: AbortSignal,
): Promise<void> {
  const errors: unknown[] = [];
  // A weekly schedule repeats its parts on each day.
  for (const { bookId, start, end } of new Map(parts.map((part) => [part.ref, part])).values()) {
    try {
      const sectionIds = (await loadBookContents(sources, bookId)).sections.map(({ id }) => id);
      const startIndex = sectionIds.indexOf(start.sectionId);
      if (startIndex < 0) continue;
      for (const sectionId of sectionIds.slice(
        startIndex,
        Math.max(startIndex, sectionIds.indexOf(end.sectionId)) + 1,
      )) {
        if (signal.aborted) return;
        await prefetchSection(sources, sectionId, commentatorIds);
      }
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) throw errors[0];
}
