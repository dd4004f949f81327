import type { EditTarget } from '@/domain/library/arrangement';

/** A category, book or section whose menu is open. */
export interface MenuItem extends EditTarget {
  /** The book of a section. */
  bookId?: string;
}
