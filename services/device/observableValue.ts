import type { Observable } from './observable';

export interface ObservableValue<Value> extends Observable<Value> {
  setValue(value: Value): void;
}

export function createObservableValue<Value>(initialValue: Value): ObservableValue<Value> {
  const listeners = new Set<() => void>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setValue(value) {
      currentValue = value;
      for (const listener of listeners) listener();
    },
  };
}
