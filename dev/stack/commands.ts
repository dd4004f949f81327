import { execFile, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';

import { REPOSITORY_ROOT } from './environment';

/** Arguments that make `process.execPath` load TypeScript. */
export const TYPESCRIPT_ARGUMENTS = ['--import', 'tsx'];

export type CommandOptions = Pick<SpawnOptions, 'cwd' | 'stdio' | 'signal'> & {
  /** Added to this process's environment. */
  env?: Record<string, string>;
};

export function buildSpawnOptions(options: CommandOptions): SpawnOptions {
  return { cwd: REPOSITORY_ROOT, stdio: 'inherit', ...options, env: { ...process.env, ...options.env } };
}

/** Runs `file` on this process's standard streams and returns its exit code. */
export async function runCommand(
  file: string,
  args: string[],
  options: CommandOptions = {},
): Promise<number> {
  const [exitCode] = (await once(spawn(file, args, buildSpawnOptions(options)), 'exit')) as [number | null];
  return exitCode ?? 1;
}

/** Runs `file` and returns its standard output. Rejects when it fails. */
export async function readCommandOutput(file: string, args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(file, args, { cwd: REPOSITORY_ROOT, maxBuffer: Infinity });
  return stdout;
}
