import { setTimeout } from 'node:timers/promises';

const WAIT_TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 100;

export async function waitUntil(description: string, isMet: () => boolean | Promise<boolean>): Promise<void> {
  const timeout = AbortSignal.timeout(WAIT_TIMEOUT_MS);
  while (!(await isMet())) {
    if (timeout.aborted)
      throw new Error(`timed out after ${WAIT_TIMEOUT_MS} ms waiting until ${description}`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}
