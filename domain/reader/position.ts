import { z } from 'zod';

import { slotSchema, type Slot } from '@/domain/cycles/cycle';

const indexSchema = z.int().nonnegative();

export const positionSchema = z.object({
  bookId: z.string(),
  sectionId: z.string(),
  paragraphIndex: indexSchema,
  layerIndex: indexSchema,
  commentIndex: indexSchema,
  slot: slotSchema,
  /** Copied from the section, so that Library can describe the position without loading it. */
  ref: z.string(),
  refHe: z.string(),
  paragraphCount: indexSchema,
  updatedAt: z.iso.datetime(),
});

export type Position = z.infer<typeof positionSchema>;

/** The part of a position that the Reader needs in order to open there. */
export type ReaderTarget = Omit<Position, 'ref' | 'refHe' | 'paragraphCount' | 'updatedAt'>;

export function createSectionTarget(bookId: string, sectionId: string, slot: Slot): ReaderTarget {
  return { bookId, sectionId, slot, paragraphIndex: 0, layerIndex: 0, commentIndex: 0 };
}

/** Prefers the stored position, unless its copy is newer: the app can be killed between the two writes. */
export function getLatestPosition(stored: Position | undefined, copy: Position | null): Position | undefined {
  return copy && (!stored || copy.updatedAt > stored.updatedAt) ? copy : stored;
}
