import { isRetryable } from './errors';
import type { DownloadFailure } from './types';

/** One delay per retry. The failure after the last retry is final. */
const RETRY_DELAYS_MS = [1000, 5000, 15_000];

export interface RetryState {
  retryCount: number;
  /** The most bytes that any failed attempt has reached. */
  maxStoredBytes: number;
}

/** Records a failed attempt in `state`. Returns the delay before the next one, or undefined if `failure` is final. */
export function recordFailedAttempt(
  state: RetryState,
  failure: DownloadFailure,
  storedBytes: number,
): number | undefined {
  // An attempt that got further than any before it is not a failed retry.
  if (storedBytes > state.maxStoredBytes) {
    state.maxStoredBytes = storedBytes;
    state.retryCount = 0;
  }
  const delayMs = isRetryable(failure) ? RETRY_DELAYS_MS[state.retryCount] : undefined;
  if (delayMs !== undefined) state.retryCount += 1;
  return delayMs;
}
