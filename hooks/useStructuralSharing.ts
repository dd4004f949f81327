import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';

/** Returns a memoised `value` in which each part that equals that of the previous value keeps its identity. */
export function useStructuralSharing<Value>(value: Value): Value {
  const [latest, setLatest] = useState({ source: value, shared: value });
  if (latest.source === value) return latest.shared;
  const shared = replaceEqualDeep(latest.shared, value);
  setLatest({ source: value, shared });
  return shared;
}
