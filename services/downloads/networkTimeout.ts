import { API_TIMEOUT_MS } from '@/constants/config';
import { RequestError } from '@/services/api/client';

import { DownloadError } from './errors';

/** Awaits a network `operation`, but rejects as soon as `signal` aborts or the connection stalls. */
export function waitForNetwork<Result>(operation: Promise<Result>, signal: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => rejectWith(`no data arrived for ${API_TIMEOUT_MS} ms`), API_TIMEOUT_MS);
    const handleAbort = (): void => rejectWith('request was aborted');

    function removeListeners(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', handleAbort);
    }

    function rejectWith(message: string, cause?: unknown): void {
      removeListeners();
      reject(cause instanceof RequestError ? cause : new DownloadError('network', message, cause));
    }

    signal.addEventListener('abort', handleAbort);
    if (signal.aborted) handleAbort();
    operation.then(
      (result) => {
        removeListeners();
        resolve(result);
      },
      (error: unknown) => rejectWith('connection failed', error),
    );
  });
}
