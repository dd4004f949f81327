import type { Language } from '@/domain/language';
import { TIER_COUNT } from '@/domain/search/words/documents';
import { createYielder } from '@/domain/timeSlice';
import type { SqlConnection, SqlValue } from '@/services/storage/database';

import {
  BOOK_KEYS_PER_RANK,
  DOCUMENTS_PER_SECTION,
  getFirstRowId,
  getSectionKey,
  prepareSchema,
  runInTransaction,
  SECTION_KEY_COUNT,
} from './ftsSchema';
import { buildMatchExpression, encodeBookKey, encodeText } from './ftsTerms';
import type {
  DocumentFilter,
  DocumentLocation,
  IndexedBook,
  NewBook,
  NewSection,
  WordStore,
} from './wordStore';

export const WORD_INDEX_DATABASE_NAME = 'word-index.db';

/** Creates a store that calls `openConnection` on first use, and again after that call fails. */
export function createFtsWordStore(openConnection: () => Promise<SqlConnection>): WordStore {
  let connection: SqlConnection | undefined;
  let isSchemaPrepared = false;
  let queueTail: Promise<unknown> = Promise.resolve();

  /** Runs one operation at a time, because a transaction spans several calls on the one connection. */
  function enqueueOperation<Result>(
    operation: (connection: SqlConnection) => Promise<Result>,
  ): Promise<Result> {
    const result = queueTail.then(async () => {
      connection ??= await openConnection();
      if (!isSchemaPrepared) await prepareSchema(connection);
      isSchemaPrepared = true;
      return operation(connection);
    });
    queueTail = Promise.allSettled([result]);
    return result;
  }

  function enqueueTransaction(operation: (connection: SqlConnection) => Promise<void>): Promise<void> {
    return enqueueOperation((openedConnection) =>
      runInTransaction(openedConnection, () => operation(openedConnection)),
    );
  }

  const yieldIfDue = createYielder();
  return {
    listBooks: () => enqueueOperation(selectBooks),
    resetBook: (book) => enqueueTransaction((database) => replaceBook(database, book)),
    deleteBook: (bookId) => enqueueTransaction((database) => deleteBook(database, bookId)),
    async addSection(section) {
      // Encoding precedes the transaction, so that a search does not wait for it.
      const encodedTexts: string[] = [];
      for (const { richText } of section.documents) {
        await yieldIfDue();
        encodedTexts.push(encodeText(richText));
      }
      await enqueueTransaction((database) => insertSection(database, section, encodedTexts));
    },
    findDocuments: (filter) => enqueueOperation((database) => selectDocuments(database, filter)),
  };
}

async function selectBooks(connection: SqlConnection): Promise<IndexedBook[]> {
  const rows = await connection.queryRows(
    'SELECT book_id, revision, section_count, indexed_section_count FROM books',
    [],
  );
  return rows.map(([bookId, revision, sectionCount, indexedSectionCount]) => ({
    bookId: String(bookId),
    revision: String(revision),
    sectionCount: Number(sectionCount),
    indexedSectionCount: Number(indexedSectionCount),
  }));
}

async function selectBookKeys(connection: SqlConnection, bookIds: readonly string[]): Promise<number[]> {
  const rows = await connection.queryRows(
    'SELECT book_key FROM books WHERE book_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(bookIds)],
  );
  return rows.map(([bookKey]) => Number(bookKey));
}

async function deleteBook(connection: SqlConnection, bookId: string): Promise<void> {
  const [bookKey] = await selectBookKeys(connection, [bookId]);
  if (bookKey === undefined) return;
  const startKey = getSectionKey(bookKey, 0);
  const endKey = getSectionKey(bookKey + 1, 0);
  for (let tier = 0; tier < TIER_COUNT; tier += 1) {
    const bounds = [getFirstRowId(tier, startKey), getFirstRowId(tier, endKey) - 1];
    // The drivers can bind a number as a float, and FTS5 narrows a scan only by integer bounds.
    await connection.queryRows(
      'DELETE FROM documents WHERE rowid BETWEEN CAST(? AS INTEGER) AND CAST(? AS INTEGER)',
      bounds,
    );
    await connection.queryRows('DELETE FROM addresses WHERE document_id BETWEEN ? AND ?', bounds);
  }
  await connection.queryRows('DELETE FROM sections WHERE section_key BETWEEN ? AND ?', [
    startKey,
    endKey - 1,
  ]);
  await connection.queryRows('DELETE FROM books WHERE book_key = ?', [bookKey]);
}

async function replaceBook(connection: SqlConnection, book: NewBook): Promise<void> {
  await deleteBook(connection, book.bookId);
  let bookKey = book.rank * BOOK_KEYS_PER_RANK;
  const rows = await connection.queryRows('SELECT book_key FROM books WHERE book_key >= ?', [bookKey]);
  const usedKeys = new Set(rows.map(([usedKey]) => usedKey));
  while (usedKeys.has(bookKey)) bookKey += 1;
  await connection.queryRows('INSERT INTO books VALUES (?, ?, ?, ?, 0)', [
    bookKey,
    book.bookId,
    book.revision,
    book.sectionCount,
  ]);
}

async function insertSection(
  connection: SqlConnection,
  { bookId, sectionId, sectionIndex, documents }: NewSection,
  encodedTexts: readonly string[],
): Promise<void> {
  const [bookKey] = await selectBookKeys(connection, [bookId]);
  if (bookKey === undefined) throw new Error(`word index has no book with bookId ${bookId}`);
  const sectionKey = getSectionKey(bookKey, sectionIndex);
  const documentRows: SqlValue[][] = [];
  const addressRows: SqlValue[][] = [];
  for (const [documentIndex, { address, tier }] of documents.entries()) {
    const rowId = getFirstRowId(tier, sectionKey) + documentIndex;
    documentRows.push([rowId, `${encodeBookKey(bookKey)} ${encodedTexts[documentIndex]}`]);
    addressRows.push([
      rowId,
      address.paragraphIndex,
      address.commentatorId,
      address.commentIndex,
      address.language,
    ]);
  }
  await connection.queryRows(
    'INSERT INTO documents (rowid, terms) SELECT value ->> 0, value ->> 1 FROM json_each(?)',
    [JSON.stringify(documentRows)],
  );
  await connection.queryRows(
    'INSERT INTO addresses SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?)',
    [JSON.stringify(addressRows)],
  );
  await connection.queryRows('INSERT INTO sections VALUES (?, ?)', [sectionKey, sectionId]);
  await connection.queryRows('UPDATE books SET indexed_section_count = ? WHERE book_key = ?', [
    sectionIndex + 1,
    bookKey,
  ]);
}

async function selectDocuments(
  connection: SqlConnection,
  { query, bookIds, offset, limit }: DocumentFilter,
): Promise<DocumentLocation[]> {
  const bookKeys = bookIds && (await selectBookKeys(connection, bookIds));
  if (bookKeys?.length === 0) return [];
  const rows = await connection.queryRows(
    `SELECT section_id, paragraph_index, commentator_id, comment_index, language
     FROM documents
     CROSS JOIN addresses ON document_id = documents.rowid
     CROSS JOIN sections ON section_key = document_id / ${DOCUMENTS_PER_SECTION} % ${SECTION_KEY_COUNT}
     WHERE documents MATCH ? ORDER BY documents.rowid LIMIT ? OFFSET ?`,
    [buildMatchExpression(query, bookKeys), limit, offset],
  );
  return rows.map(([sectionId, paragraphIndex, commentatorId, commentIndex, language]) => ({
    sectionId: String(sectionId),
    paragraphIndex: Number(paragraphIndex),
    commentatorId: commentatorId as string | null,
    commentIndex: Number(commentIndex),
    language: language as Language,
  }));
}
