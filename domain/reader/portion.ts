import type { Section } from '@/domain/library/types';

import type { PortionMark } from './position';

/** Returns the index of the first paragraph at or after the provider's `segmentNumber`. */
export function findSegmentIndex({ paragraphs }: Section, segmentNumber: number): number {
  const index = paragraphs.findIndex(({ number }) => number >= segmentNumber);
  return index >= 0 ? index : Math.max(0, paragraphs.length - 1);
}

/** Returns the index of the last paragraph of `portion`, if it ends in `section`. */
export function findPortionEndIndex(section: Section, portion: PortionMark | null): number | undefined {
  if (portion?.endSectionId !== section.id) return undefined;
  const endNumber = portion.endSegmentNumber ?? Infinity;
  return Math.max(0, section.paragraphs.filter(({ number }) => number <= endNumber).length - 1);
}
