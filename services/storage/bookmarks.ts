import { eq } from 'drizzle-orm';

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

export async function deleteBookmark(database: Database, id: string): Promise<void> {
  await database.delete(bookmarksTable).where(eq(bookmarksTable.id, id));
}
