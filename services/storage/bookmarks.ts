import { eq, sql } from 'drizzle-orm';

import type { Bookmark } from '@/domain/reader/bookmark';

import type { Database } from './database';
import { bookmarksTable } from './schema';

export function readBookmarks(database: Database): Promise<Bookmark[]> {
  return database.select().from(bookmarksTable).orderBy(bookmarksTable.createdAt).execute();
}

export async function writeBookmark(database: Database, bookmark: Bookmark): Promise<void> {
  await database
    .insert(bookmarksTable)
    .values(bookmark)
    .onConflictDoUpdate({ target: bookmarksTable.id, set: bookmark });
}

/** Writes all in one statement, so that a kill cannot leave one overwritten by another that takes its id. */
export async function writeMovedBookmarks(database: Database, bookmarks: Bookmark[]): Promise<void> {
  if (bookmarks.length === 0) return;
  await database
    .insert(bookmarksTable)
    .values(bookmarks)
    .onConflictDoUpdate({
      target: bookmarksTable.id,
      set: {
        ref: sql`excluded.ref`,
        refHe: sql`excluded.ref_he`,
        label: sql`excluded.label`,
        createdAt: sql`excluded.created_at`,
      },
    });
}

export async function deleteBookmark(database: Database, id: string): Promise<void> {
  await database.delete(bookmarksTable).where(eq(bookmarksTable.id, id));
}
