const TIME_SLICE_MS = 10;

/** Returns a function for a long task to await between its steps. It yields to the event loop once per time slice. */
export function createYielder(): () => Promise<void> {
  let sliceStartMs = Date.now();
  return async function yieldIfDue() {
    if (Date.now() - sliceStartMs < TIME_SLICE_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartMs = Date.now();
  };
}
