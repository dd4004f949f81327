import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** A real server process on a free loopback port. */
export class ServerProcess {
  readonly url: string;
  private readonly child: ChildProcess;
  private readonly exit: Promise<unknown>;

  private constructor(url: string, child: ChildProcess, exit: Promise<unknown>) {
    this.url = url;
    this.child = child;
    this.exit = exit;
  }

  /** Resolves when the server listens. `command` is its executable, after any program that wraps it. */
  static start([file = '', ...args]: string[], settings: Record<string, string>): Promise<ServerProcess> {
    const env = { ...process.env, ...settings, PORT: '0', RUST_LOG: 'warn,nekudot_server=info' };
    const child = spawn(file, args, { env, stdio: ['ignore', 'pipe', 'inherit'] });
    const exit = once(child, 'exit');
    return new Promise((resolve, reject) => {
      exit.then(() => reject(new Error(`server exited with code ${child.exitCode} at start-up`)), reject);
      createInterface(child.stdout).on('line', (line) => {
        if (process.env.RUST_LOG) console.error(line);
        const url = /listening on (\S+)/.exec(line)?.[1];
        if (url) resolve(new ServerProcess(url, child, exit));
      });
    });
  }

  get processId(): number | undefined {
    return this.child.pid;
  }

  /** Returns the exit code, which is null if `signal` ended the process. */
  async stop(signal: 'SIGKILL' | 'SIGTERM'): Promise<number | null> {
    this.child.kill(signal);
    await this.exit;
    return this.child.exitCode;
  }
}
