import { DatabaseSync } from 'node:sqlite';

/** Real SQLite in memory, and a key-value store, that outlive a launch of the app. */
export function createFakeStorage() {
  const database = new DatabaseSync(':memory:', { returnArrays: true });
  const values = new Map();
  const storage = {
    /** One of `working`, `unresponsive`, `full` (writes fail) and `broken` (everything fails). */
    mode: 'working',
    /** Every SQL statement and every key that was written, in order. */
    operations: [],
    connection: {
      executeScript: (sql) => runOperation(sql, () => database.exec(sql)),
      queryRows: (sql, parameters) => runOperation(sql, () => database.prepare(sql).all(...parameters)),
    },
    keyValueStore: {
      getItem: async (key) => values.get(key) ?? null,
      setItem: (key, value) => runOperation(`set ${key}`, () => void values.set(key, value)),
    },
  };

  async function runOperation(description, operation) {
    storage.operations.push(description);
    if (storage.mode === 'unresponsive') return new Promise(() => {});
    if (
      storage.mode === 'broken' ||
      (storage.mode === 'full' && /^(insert|update|delete)/.test(description))
    ) {
      throw new Error('database or disk is full');
    }
    return operation();
  }
  return storage;
}
