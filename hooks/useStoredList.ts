import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useDatabase } from '@/context/ServicesContext';
import type { Database } from '@/services/storage/database';

export interface StoredList<Item> {
  /** Empty until the first read has finished. */
  items: readonly Item[];

  /** Runs `write`, and then rereads the list for every screen that shows it. */
  applyWrite: (write: (database: Database) => Promise<unknown>) => Promise<void>;
}

const NO_ITEMS = [] as const;

/** Shares one SQLite table, read by `readItems`, between screens under `key`. */
export function useStoredList<Item>(
  key: string,
  readItems: (database: Database) => Promise<Item[]>,
): StoredList<Item> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { data } = useQuery({ queryKey: [key], queryFn: () => readItems(database) });
  return {
    items: data ?? NO_ITEMS,

    async applyWrite(write) {
      await write(database);
      await queryClient.invalidateQueries({ queryKey: [key] });
    },
  };
}
