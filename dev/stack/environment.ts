import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';

export const REPOSITORY_ROOT = resolve(__dirname, '../..');

/** A missing prerequisite or a wrong setting. Its message is printed alone, with no stack trace. */
export class SetupError extends Error {}

/** Loads `.env`, runs `main` and reports its failure. Variables that are already set win over the file. */
export function runScript(main: () => Promise<void>): void {
  const path = join(REPOSITORY_ROOT, '.env');
  if (existsSync(path)) process.loadEnvFile(path);
  main().catch((error: unknown) => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exitCode = 1;
  });
}

/** Resolves `path` from the directory in which npm was run. */
export function resolveUserPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}

/** Returns the corpus inside SHARED_DATA_DIRECTORY, which the conformance tests and benchmarks read. */
export function getSharedCorpusDirectory(): string {
  const sharedDirectory = process.env.SHARED_DATA_DIRECTORY;
  if (!sharedDirectory) {
    throw new SetupError('Set SHARED_DATA_DIRECTORY to the directory that contains corpus/manifest.json.');
  }
  const corpusDirectory = resolveUserPath(join(sharedDirectory, 'corpus'));
  if (!existsSync(join(corpusDirectory, 'manifest.json'))) {
    throw new SetupError(`SHARED_DATA_DIRECTORY=${sharedDirectory} does not contain corpus/manifest.json.`);
  }
  return corpusDirectory;
}
