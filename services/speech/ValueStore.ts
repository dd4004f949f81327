import type { Observable, Unsubscribe } from '@/services/device/observable';

export class ValueStore<Value> implements Observable<Value> {
  private readonly listeners = new Set<() => void>();
  private value: Value;

  constructor(initialValue: Value) {
    this.value = initialValue;
  }

  // Arrow functions, because `useSyncExternalStore` calls them unbound.
  readonly getValue = (): Value => this.value;

  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setValue(value: Value): void {
    this.value = value;
    for (const listener of this.listeners) listener();
  }
}
