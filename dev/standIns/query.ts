import type { Observable } from '@/services/device/observable';

/** Stands in for a system setting with the query parameter `name`, which is fixed until the page reloads. */
export function observeQueryParameter<Value>(
  name: string,
  parseValue: (text: string | null) => Value,
): Observable<Value> {
  const value = parseValue(new URLSearchParams(window.location.search).get(name));
  return { getValue: () => value, subscribe: () => () => {} };
}
