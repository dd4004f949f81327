import {
  createBookmark,
  getBookmarkId,
  type Bookmark,
  type BookmarkLocation,
} from '@/domain/reader/bookmark';
import { deleteBookmark, readBookmarks, writeBookmark } from '@/services/storage/bookmarks';

import { useStoredList } from './useStoredList';

interface Bookmarks {
  bookmarks: readonly Bookmark[];
  findBookmark: (sectionId: string, paragraphIndex: number) => Bookmark | undefined;
  /** Bookmarks `location`. With no `label`, a bookmark that is already there keeps its own. */
  addBookmark: (location: BookmarkLocation, label?: string) => Promise<void>;
  restoreBookmark: (bookmark: Bookmark) => Promise<void>;
  removeBookmark: (id: string) => Promise<void>;
}

export function useBookmarks(): Bookmarks {
  const { items, applyWrite } = useStoredList('bookmarks', readBookmarks);
  const bookmarksById = new Map(items.map((bookmark) => [bookmark.id, bookmark]));
  const findBookmark: Bookmarks['findBookmark'] = (sectionId, paragraphIndex) =>
    bookmarksById.get(getBookmarkId(sectionId, paragraphIndex));
  const saveBookmark = (bookmark: Bookmark): Promise<void> =>
    applyWrite((database) => writeBookmark(database, bookmark));
  return {
    bookmarks: items,
    findBookmark,
    addBookmark(location, label) {
      const bookmark =
        findBookmark(location.sectionId, location.paragraphIndex) ?? createBookmark(location, new Date());
      return saveBookmark({ ...bookmark, label: label ?? bookmark.label });
    },
    restoreBookmark: saveBookmark,
    removeBookmark: (id) => applyWrite((database) => deleteBookmark(database, id)),
  };
}
