export interface BookmarkLocation {
  bookId: string;
  sectionId: string;
  paragraphIndex: number;
  /** The provider's references of the section, so that a list needs no section loaded. */
  ref: string;
  refHe: string;
}

export interface Bookmark extends BookmarkLocation {
  id: string;
  label: string;
  createdAt: string;
}

export function getBookmarkId(sectionId: string, paragraphIndex: number): string {
  return `${sectionId}#${paragraphIndex}`;
}

export function createBookmark(
  { bookId, sectionId, paragraphIndex, ref, refHe }: BookmarkLocation,
  now: Date,
): Bookmark {
  const id = getBookmarkId(sectionId, paragraphIndex);
  return { id, bookId, sectionId, paragraphIndex, ref, refHe, label: '', createdAt: now.toISOString() };
}
