import { createYielder } from '@/domain/timeSlice';

/** A computation that yields wherever the JavaScript thread may be released. */
export type Steps<Result> = Generator<void, Result>;

export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Error('recognition was aborted');
}

export function* mapInSteps<Item, Result>(
  items: readonly Item[],
  map: (item: Item) => Result,
): Steps<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(map(item));
    yield;
  }
  return results;
}

/** Runs `steps`, releasing the thread once per time slice. Rejects once `signal` aborts. */
export async function runSteps<Result>(steps: Steps<Result>, signal?: AbortSignal): Promise<Result> {
  const yieldIfDue = createYielder();
  for (;;) {
    throwIfAborted(signal);
    const step = steps.next();
    if (step.done) return step.value;
    await yieldIfDue();
  }
}
