import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import { buildSpawnOptions, type CommandOptions } from './commands';
import { SetupError } from './environment';

const START_TIMEOUT_MS = 120_000;
const STOP_TIMEOUT_MS = 5_000;
const POLL_INTERVAL_MS = 100;

/** Long-running child processes that stop together: on `stop`, SIGINT or SIGTERM, or when one of them exits. */
export class ProcessGroup {
  private readonly controller = new AbortController();
  private readonly exits: Promise<void>[] = [];
  private failure: string | undefined;

  constructor() {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => this.controller.abort());
  }

  get signal(): AbortSignal {
    return this.controller.signal;
  }

  /** Starts `file` and returns its process id. */
  start(name: string, file: string, args: string[], options: CommandOptions = {}): number | undefined {
    const child = spawn(
      file,
      args,
      buildSpawnOptions({ stdio: ['ignore', 'inherit', 'inherit'], ...options }),
    );
    this.signal.addEventListener('abort', () => {
      child.kill();
      AbortSignal.timeout(STOP_TIMEOUT_MS).addEventListener('abort', () => child.kill('SIGKILL'));
    });
    this.exits.push(
      once(child, 'exit').then(
        () => {
          // Ctrl-C reaches the children too, possibly before it reaches this process.
          const isClean = child.exitCode === 0 || child.signalCode === 'SIGINT';
          const cause = child.signalCode ?? `exit code ${child.exitCode}`;
          this.handleExit(isClean ? undefined : `The ${name} process stopped (${cause}).`);
        },
        (error: Error) => this.handleExit(`The ${name} process did not start (${error.message}).`),
      ),
    );
    return child.pid;
  }

  private handleExit(failure: string | undefined): void {
    if (!this.signal.aborted) this.failure = failure;
    this.controller.abort();
  }

  /** Polls `url` until it answers with a success status. */
  async waitUntilReady(url: string): Promise<void> {
    const timeout = AbortSignal.timeout(START_TIMEOUT_MS);
    while (!this.signal.aborted) {
      if (timeout.aborted) throw new SetupError(`${url} did not answer within ${START_TIMEOUT_MS} ms.`);
      const signal = AbortSignal.any([timeout, this.signal]);
      const response = await fetch(url, { signal }).catch(() => undefined);
      await response?.body?.cancel();
      if (response?.ok) return;
      await setTimeout(POLL_INTERVAL_MS);
    }
    throw new SetupError(this.failure ?? `Stopped before ${url} was ready.`);
  }

  /** Resolves when every process has exited. Rejects if one of them failed by itself. */
  async waitUntilStopped(): Promise<void> {
    await Promise.all(this.exits);
    if (this.failure) throw new SetupError(this.failure);
  }

  async stop(): Promise<void> {
    this.controller.abort();
    await Promise.all(this.exits);
  }
}
