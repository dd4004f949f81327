/** Appends `value` to the list at `key`, and returns the list's new length. */
export function appendToList<Key, Value>(listsByKey: Map<Key, Value[]>, key: Key, value: Value): number {
  const list = listsByKey.get(key);
  if (list) return list.push(value);
  listsByKey.set(key, [value]);
  return 1;
}
