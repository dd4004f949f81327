/** A computation that yields wherever the JavaScript thread may be released. */
export type Steps<Result> = Generator<void, Result>;

const MAX_SLICE_MS = 10;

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

/** Runs `steps`, releasing the thread after every `MAX_SLICE_MS`. Rejects once `signal` aborts. */
export async function runSteps<Result>(steps: Steps<Result>, signal?: AbortSignal): Promise<Result> {
  let sliceStartMs = Date.now();
  for (;;) {
    throwIfAborted(signal);
    const step = steps.next();
    if (step.done) return step.value;
    if (Date.now() - sliceStartMs < MAX_SLICE_MS) continue;
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartMs = Date.now();
  }
}
