import { z } from 'zod';

import { slotSchema } from '@/domain/cycles/cycle';
import { formatHebrewNumeral } from '@/domain/hebrew/numerals';

const indexSchema = z.int().nonnegative();

/** The daily portion in which the user is reading, and its extent. */
const portionMarkSchema = z.object({
  key: z.string(),
  startSectionId: z.string(),
  endSectionId: z.string(),
  endSegmentNumber: indexSchema.nullable(),
});

export type PortionMark = z.infer<typeof portionMarkSchema>;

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
  portion: portionMarkSchema.nullable(),
  updatedAt: z.iso.datetime(),
});

export type Position = z.infer<typeof positionSchema>;

export type UnsavedPosition = Omit<Position, 'updatedAt'>;

/** The part of a position that the Reader needs in order to open there. */
export interface ReaderTarget extends Pick<
  Position,
  'bookId' | 'slot' | 'paragraphIndex' | 'layerIndex' | 'commentIndex'
> {
  /** Absent for the first section of the book. */
  sectionId?: string;
  /** The provider's number of the paragraph, for a caller that cannot know its index. It overrides `paragraphIndex`. */
  segmentNumber?: number;
  portion?: PortionMark | null;
}

/** Prefers the stored position, unless its copy is newer: the app can be killed between the two writes. */
export function getLatestPosition(stored: Position | undefined, copy: Position | null): Position | undefined {
  return copy && (!stored || copy.updatedAt > stored.updatedAt) ? copy : stored;
}

/** Returns the index of the paragraph whose number, in digits or Hebrew letters, is `query`. */
export function findParagraphIndex(query: string, paragraphCount: number): number | undefined {
  const numeral = query.replace(/[^א-ת]/g, '');
  return Array.from({ length: paragraphCount }, (_, index) => index).find(
    (index) => index + 1 === Number(query) || formatHebrewNumeral(index + 1) === numeral,
  );
}

/** Returns where the user left off in a book, which is a daily portion only if they have read nothing else in it. */
export function findBookPosition(
  positions: readonly Position[] | undefined,
  bookId: string,
): Position | undefined {
  const bookPositions = positions?.filter((position) => position.bookId === bookId) ?? [];
  return bookPositions.find(({ portion }) => !portion) ?? bookPositions[0];
}
