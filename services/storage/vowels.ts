import { eq, sql } from 'drizzle-orm';

import type { HebrewText } from '@/domain/speech/playback/vowelledTexts';

import type { Database } from './database';
import { vowelledBooksTable, vowelledSectionsTable } from './speechSchema';

export interface StoredBookVowels {
  /** The commentators with which the whole book was fetched. */
  commentatorIds: string[];
  byteCount: number;
}

export async function readVowelledTexts(database: Database, sectionId: string): Promise<HebrewText[]> {
  const [row] = await database
    .select()
    .from(vowelledSectionsTable)
    .where(eq(vowelledSectionsTable.sectionId, sectionId));
  return row?.texts ?? [];
}

export async function writeVowelledTexts(
  database: Database,
  row: typeof vowelledSectionsTable.$inferInsert,
): Promise<void> {
  await database
    .insert(vowelledSectionsTable)
    .values(row)
    .onConflictDoUpdate({ target: vowelledSectionsTable.sectionId, set: { texts: sql`excluded.texts` } });
}

/** Resolves to null unless the book's vowels were fetched whole. */
export async function readBookVowels(database: Database, bookId: string): Promise<StoredBookVowels | null> {
  const [book] = await database
    .select()
    .from(vowelledBooksTable)
    .where(eq(vowelledBooksTable.bookId, bookId));
  if (!book) return null;
  const [sizes] = await database
    .select({ byteCount: sql<number>`TOTAL(octet_length(texts))` })
    .from(vowelledSectionsTable)
    .where(eq(vowelledSectionsTable.bookId, bookId));
  return { commentatorIds: book.commentatorIds, byteCount: sizes?.byteCount ?? 0 };
}

export async function measureVowelBytes(database: Database): Promise<number> {
  const [row] = await database
    .select({ byteCount: sql<number>`TOTAL(octet_length(texts))` })
    .from(vowelledSectionsTable);
  return row?.byteCount ?? 0;
}

export async function markBookVowelled(
  database: Database,
  bookId: string,
  commentatorIds: string[],
): Promise<void> {
  await database
    .insert(vowelledBooksTable)
    .values({ bookId, commentatorIds })
    .onConflictDoUpdate({ target: vowelledBooksTable.bookId, set: { commentatorIds } });
}

export async function deleteBookVowels(database: Database, bookId: string): Promise<void> {
  await database.delete(vowelledBooksTable).where(eq(vowelledBooksTable.bookId, bookId));
  await database.delete(vowelledSectionsTable).where(eq(vowelledSectionsTable.bookId, bookId));
}
