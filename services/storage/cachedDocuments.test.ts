import { createFakeStorage } from '@/test/fakes/storage';

import { readCachedDocument, writeCachedDocument } from './cachedDocuments';
import { openDatabase } from './database';

it('evicts the oldest section beyond the limit, and never the catalogue', async () => {
  const database = await openDatabase(createFakeStorage().connection);
  const keys = ['catalog', 'section/a', 'section/b', 'section/c'];

  for (const [fetchedAt, key] of keys.entries()) {
    await writeCachedDocument(database, key, { body: 'x'.repeat(100), fetchedAt }, 250);
  }

  const documents = await Promise.all(keys.map((key) => readCachedDocument(database, key)));
  expect(documents.map(Boolean)).toEqual([true, false, true, true]);
});
