import { eq, sql } from 'drizzle-orm';

import { MAX_CACHE_BYTES } from '@/constants/limits';

import type { Database } from './database';
import { cachedDocumentsTable } from './schema';

/** Documents about one book have keys such as `section/ID`. The catalogue and aliases have none, and are never evicted. */
const IS_EVICTABLE = sql`key LIKE '%/%'`;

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

export async function hasCachedDocument(database: Database, key: string): Promise<boolean> {
  return (await database.$count(cachedDocumentsTable, eq(cachedDocumentsTable.key, key))) > 0;
}

/** Stores `document`, and evicts the least recently fetched ones beyond `maxBytes`. */
export async function writeCachedDocument(
  database: Database,
  key: string,
  document: CachedDocument<unknown>,
  maxBytes: number = MAX_CACHE_BYTES,
): Promise<void> {
  await database
    .insert(cachedDocumentsTable)
    .values({ key, ...document })
    .onConflictDoUpdate({
      target: cachedDocumentsTable.key,
      // Referring to the inserted row avoids serialising a large body twice.
      set: { body: sql`excluded.body`, fetchedAt: document.fetchedAt },
    });
  // `octet_length` reads a value's size without loading the value.
  await database.delete(cachedDocumentsTable).where(sql`key IN (
    SELECT key FROM (
      SELECT key, SUM(octet_length(body)) OVER (ORDER BY fetched_at DESC, key) AS total_bytes
      FROM cached_documents WHERE ${IS_EVICTABLE}
    ) WHERE total_bytes > ${maxBytes}
  )`);
}

export async function measureCacheBytes(database: Database): Promise<number> {
  const [row] = await database
    .select({ byteCount: sql<number>`TOTAL(octet_length(body))` })
    .from(cachedDocumentsTable)
    .where(IS_EVICTABLE);
  return row?.byteCount ?? 0;
}
