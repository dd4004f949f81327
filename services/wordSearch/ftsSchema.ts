import type { SqlConnection } from '@/services/storage/database';

/** Increment after any change of the tables, the row ids, the terms or the normalisation; the index is then rebuilt. */
const INDEX_VERSION = 1;

const RECREATE_TABLES_SCRIPT = `
  DROP TABLE IF EXISTS books;
  DROP TABLE IF EXISTS sections;
  DROP TABLE IF EXISTS documents;
  DROP TABLE IF EXISTS addresses;
  CREATE TABLE books (
    book_key INTEGER PRIMARY KEY,
    book_id TEXT NOT NULL UNIQUE,
    revision TEXT NOT NULL,
    section_count INTEGER NOT NULL,
    indexed_section_count INTEGER NOT NULL
  );
  CREATE TABLE sections (section_key INTEGER PRIMARY KEY, section_id TEXT NOT NULL);
  CREATE TABLE addresses (
    document_id INTEGER PRIMARY KEY,
    paragraph_index INTEGER NOT NULL,
    commentator_id TEXT,
    comment_index INTEGER NOT NULL,
    language TEXT NOT NULL
  );
  CREATE VIRTUAL TABLE documents USING fts5(
    terms, content = '', contentless_delete = 1, tokenize = "ascii tokenchars '_'"
  );
  -- A Hebrew word is looked up in all its prefixed forms, which is faster in few segments of small pages.
  INSERT INTO documents (documents, rank) VALUES ('automerge', 2), ('pgsz', 1000);
  PRAGMA user_version = ${INDEX_VERSION};`;

// A row id of `documents` is made of a tier, a book key, a section index and a document index, most significant
// first. FTS5 yields rows in that order without sorting, so a search stops at its limit. All ids are below 2⁵³.
export const BOOK_KEYS_PER_RANK = 2 ** 5;
const BOOK_KEY_COUNT = 2 ** 18;
export const SECTIONS_PER_BOOK = 2 ** 16;
export const DOCUMENTS_PER_SECTION = 2 ** 17;
export const SECTION_KEY_COUNT = BOOK_KEY_COUNT * SECTIONS_PER_BOOK;

export function getSectionKey(bookKey: number, sectionIndex: number): number {
  return bookKey * SECTIONS_PER_BOOK + sectionIndex;
}

export function getFirstRowId(tier: number, sectionKey: number): number {
  return (tier * SECTION_KEY_COUNT + sectionKey) * DOCUMENTS_PER_SECTION;
}

export async function runInTransaction(connection: SqlConnection, task: () => Promise<void>): Promise<void> {
  await connection.executeScript('BEGIN');
  try {
    await task();
    await connection.executeScript('COMMIT');
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back and rejects the statement.
    await connection
      .executeScript('ROLLBACK')
      .catch((rollbackError: unknown) => console.warn('word index ROLLBACK failed', rollbackError));
    throw error;
  }
}

/** Creates empty tables unless the database already has `INDEX_VERSION`. */
export async function prepareSchema(connection: SqlConnection): Promise<void> {
  // In WAL mode this can lose only the last transactions at a power cut, and those are indexed again.
  await connection.executeScript('PRAGMA synchronous = NORMAL');
  const versionRows = await connection.queryRows('PRAGMA user_version', []);
  if (versionRows[0]?.[0] === INDEX_VERSION) return;
  await runInTransaction(connection, () => connection.executeScript(RECREATE_TABLES_SCRIPT));
}
