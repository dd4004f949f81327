import { setTimeout } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

import { waitUntil } from './polling';
import { fetchReference, fetchUncached, type Answer } from './requests';

const CLIENT_COUNT = 6;
const REQUEST_INTERVAL_MS = 50;

/** Sends one request, and returns `right` or a description of any other outcome. */
export type Probe = () => Promise<string>;

export function describeAnswer({ status, body }: Answer, expectedBody: unknown): string {
  if (status !== 200) return `${status} ${String(body.code)}`;
  return isDeepStrictEqual(body, expectedBody) ? 'right' : `wrong: ${JSON.stringify(body).slice(0, 200)}`;
}

/** Returns a probe that compares the first chapter of `bookId` with that of the reference server. */
export async function createSectionProbe(apiUrl: string, bookId: string): Promise<Probe> {
  const path = `/sections/${bookId}.1`;
  const expected = await fetchReference(path);
  return async () => describeAnswer(await fetchUncached(apiUrl, path), expected.body);
}

/** Concurrent clients that run the probes in turn until `stop`. */
export class Load {
  private readonly outcomes: string[] = [];
  private readonly probes: Probe[];
  private readonly clients: Promise<void>[];
  private requestCount = 0;
  private isStopped = false;

  constructor(probes: Probe[]) {
    this.probes = probes;
    this.clients = Array.from({ length: CLIENT_COUNT }, () => this.runClient());
  }

  /** Waits for `count` further outcomes that equal `expected`, or of any kind if it is omitted. */
  waitForOutcomes(count: number, expected?: string): Promise<void> {
    const firstIndex = this.outcomes.length;
    const isExpected = (outcome: string): boolean => outcome === (expected ?? outcome);
    return waitUntil(
      `${count} requests have the outcome ${expected ?? 'any'}`,
      () => this.outcomes.slice(firstIndex).filter(isExpected).length >= count,
    );
  }

  /** Waits until two rounds of the probes have had only right answers. */
  async waitUntilRecovered(): Promise<void> {
    const count = 2 * this.probes.length + CLIENT_COUNT;
    await this.waitForOutcomes(count);
    await waitUntil('every probe succeeds', () =>
      this.outcomes.slice(-count).every((outcome) => outcome === 'right'),
    );
  }

  /** Returns the distinct outcomes, sorted. */
  async stop(): Promise<string[]> {
    this.isStopped = true;
    await Promise.all(this.clients);
    return [...new Set(this.outcomes)].sort();
  }

  private async runClient(): Promise<void> {
    while (!this.isStopped) {
      const probe = this.probes[this.requestCount++ % this.probes.length];
      if (probe) this.outcomes.push(await probe().catch((error: Error) => `no answer: ${error.message}`));
      await setTimeout(REQUEST_INTERVAL_MS);
    }
  }
}
