export type Unsubscribe = () => void;

/** A value of the device that can change while the app runs, in the form that `useSyncExternalStore` takes. */
export interface Observable<Value> {
  getValue(): Value;
  subscribe(listener: () => void): Unsubscribe;
}
