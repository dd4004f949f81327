import { z } from 'zod';

import { positionSchema } from '@/domain/reader/position';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

const snapshotSchema = z.object({
  settings: z.record(z.string(), z.unknown()).catch({}),
  lastPosition: positionSchema.nullable().catch(null),
  isReaderOpen: z.boolean().catch(false),
});

/** What the first frame needs before SQLite is open. SQLite stays authoritative for settings and positions. */
export type LaunchSnapshot = z.infer<typeof snapshotSchema>;

export async function readLaunchSnapshot(store: KeyValueStore): Promise<LaunchSnapshot> {
  const entries = await Promise.all(
    snapshotSchema.keyof().options.map(async (key) => [key, await readValue(store, key)]),
  );
  return snapshotSchema.parse(Object.fromEntries(entries));
}

async function readValue(store: KeyValueStore, key: string): Promise<unknown> {
  try {
    return JSON.parse((await store.getItem(key)) ?? 'null');
  } catch (error) {
    // The snapshot is only a copy, so an unreadable value must not prevent the launch.
    console.warn(`launch snapshot key ${key} is unreadable`, error);
    return null;
  }
}

export async function writeLaunchSnapshot<Key extends keyof LaunchSnapshot>(
  store: KeyValueStore,
  key: Key,
  value: LaunchSnapshot[Key],
): Promise<void> {
  try {
    await store.setItem(key, JSON.stringify(value));
  } catch (error) {
    console.warn(`launch snapshot key ${key} was not written`, error);
  }
}
