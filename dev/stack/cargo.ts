import { join } from 'node:path';

import { readCommandOutput, runCommand } from './commands';
import { SetupError } from './environment';

export const MANIFEST_ARGUMENTS = ['--manifest-path', 'server/Cargo.toml'];

export type BuildProfile = 'dev' | 'release';

/** Builds the server and returns the path of its executable. */
export async function buildServer(profile: BuildProfile): Promise<string> {
  const exitCode = await runCommand('cargo', ['build', ...MANIFEST_ARGUMENTS, '--profile', profile]).catch(
    (error: NodeJS.ErrnoException) => {
      throw new SetupError(`Cannot run cargo (${error.code}). Install Rust 1.95 or later.`);
    },
  );
  if (exitCode !== 0) throw new SetupError('The server did not build. See the output of cargo above.');

  const metadata = await readCommandOutput('cargo', [
    'metadata',
    ...MANIFEST_ARGUMENTS,
    '--no-deps',
    '--format-version=1',
  ]);
  const { target_directory: targetDirectory } = JSON.parse(metadata) as { target_directory: string };
  return join(targetDirectory, profile === 'dev' ? 'debug' : profile, 'nekudot-server');
}
