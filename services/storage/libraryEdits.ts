import { libraryEditSchema, type LibraryEdit } from '@/domain/library/arrangement';

import type { Database } from './database';
import { libraryEditsTable } from './schema';

export async function readLibraryEdits(database: Database): Promise<LibraryEdit[]> {
  const rows = await database.select().from(libraryEditsTable).orderBy(libraryEditsTable.id);
  return rows.map((row) => libraryEditSchema.parse(row));
}

export async function appendLibraryEdit(database: Database, edit: LibraryEdit): Promise<void> {
  await database.insert(libraryEditsTable).values(edit);
}

export async function deleteLibraryEdits(database: Database): Promise<void> {
  await database.delete(libraryEditsTable);
}
