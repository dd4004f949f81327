import { eq, sql } from 'drizzle-orm';

import type { Database } from './database';
import { cachedDocumentsTable } from './schema';

export interface CachedDocument<Body> {
  body: Body;
  /** Milliseconds since the Unix epoch. */
  fetchedAt: number;
}

export async function readCachedDocument<Body>(
  database: Database,
  key: string,
): Promise<CachedDocument<Body> | null> {
  const [row] = await database.select().from(cachedDocumentsTable).where(eq(cachedDocumentsTable.key, key));
  return row ? { body: row.body as Body, fetchedAt: row.fetchedAt } : null;
}

export async function writeCachedDocument(
  database: Database,
  key: string,
  document: CachedDocument<unknown>,
): Promise<void> {
  await database
    .insert(cachedDocumentsTable)
    .values({ key, ...document })
    .onConflictDoUpdate({
      target: cachedDocumentsTable.key,
      // Referring to the inserted row avoids serialising a large body twice.
      set: { body: sql`excluded.body`, fetchedAt: document.fetchedAt },
    });
}
