import { randomBytes } from 'node:crypto';

import getPort from 'get-port';

import { buildServer, type BuildProfile } from './cargo';
import { runCommand, TYPESCRIPT_ARGUMENTS } from './commands';
import { assertDatabaseReachable, dropDatabase, getDatabaseUrl } from './database';
import { SetupError } from './environment';
import { buildLoopbackUrl, LOOPBACK_HOST } from './network';
import { ProcessGroup } from './ProcessGroup';

const MOCK_REQUESTS_PER_MINUTE = 6_000_000;

/** Where the server gets its texts: the mock provider over a directory, or a provider that already runs. */
export type TextSource = { kind: 'mock'; corpusDirectory: string } | { kind: 'provider'; baseUrl: string };

interface BackendOptions {
  source: TextSource;
  databaseUrl: URL;
  host: string;
  port: number;
  profile: BuildProfile;
  /** Further environment variables for the server. */
  settings?: Record<string, string>;
}

export interface Backend {
  apiUrl: string;
  serverProcessId: number | undefined;
  processes: ProcessGroup;
}

/** Builds the server, has it create the database of `databaseUrl`, and returns its executable. */
export async function prepareServer(databaseUrl: URL, profile: BuildProfile): Promise<string> {
  await assertDatabaseReachable(databaseUrl);
  const executable = await buildServer(profile);
  const exitCode = await runCommand(executable, ['create-database'], {
    env: { DATABASE_URL: databaseUrl.href },
  });
  if (exitCode !== 0) throw new SetupError(`Cannot create the database ${databaseUrl.pathname.slice(1)}.`);
  return executable;
}

/** Starts the server and its provider, and resolves when the server answers. */
export async function startBackend(options: BackendOptions): Promise<Backend> {
  const { source, databaseUrl, host, port } = options;
  const executable = await prepareServer(databaseUrl, options.profile);
  const processes = new ProcessGroup();
  try {
    const providerSettings =
      source.kind === 'mock'
        ? await startMockProvider(processes, source.corpusDirectory)
        : { SEFARIA_BASE_URL: source.baseUrl };
    const serverProcessId = processes.start('server', executable, [], {
      env: {
        ...options.settings,
        ...providerSettings,
        DATABASE_URL: databaseUrl.href,
        HOST: host,
        PORT: `${port}`,
      },
    });
    const apiUrl = buildLoopbackUrl(port);
    await processes.waitUntilReady(`${apiUrl}/health`);
    return { apiUrl, serverProcessId, processes };
  } catch (error) {
    await processes.stop();
    throw error;
  }
}

/** Returns the settings that point the server at the mock provider. */
async function startMockProvider(
  processes: ProcessGroup,
  corpusDirectory: string,
): Promise<Record<string, string>> {
  const port = await getPort({ host: LOOPBACK_HOST });
  processes.start('mock provider', process.execPath, [...TYPESCRIPT_ARGUMENTS, 'dev/provider/main.ts'], {
    env: { CORPUS_DIRECTORY: corpusDirectory, MOCK_PROVIDER_PORT: `${port}` },
  });
  const baseUrl = buildLoopbackUrl(port);
  await processes.waitUntilReady(`${baseUrl}/api/index`);
  return { SEFARIA_BASE_URL: baseUrl, SEFARIA_REQUESTS_PER_MINUTE: `${MOCK_REQUESTS_PER_MINUTE}` };
}

type TemporaryBackendOptions = Partial<Pick<BackendOptions, 'port' | 'profile' | 'settings'>> & {
  corpusDirectory: string;
};

/** Runs `task` against the mock provider and a server on a new database, which is dropped afterwards. */
export async function runWithTemporaryBackend(
  options: TemporaryBackendOptions,
  task: (backend: Backend) => Promise<void>,
): Promise<void> {
  const databaseUrl = getDatabaseUrl(`tmp_${randomBytes(4).toString('hex')}`);
  let backend: Backend | undefined;
  try {
    backend = await startBackend({
      source: { kind: 'mock', corpusDirectory: options.corpusDirectory },
      databaseUrl,
      host: LOOPBACK_HOST,
      port: options.port ?? (await getPort({ host: LOOPBACK_HOST })),
      profile: options.profile ?? 'dev',
      settings: { RUST_LOG: process.env.RUST_LOG ?? 'warn', ...options.settings },
    });
    await task(backend);
  } finally {
    await backend?.processes.stop();
    await dropDatabase(databaseUrl);
  }
}
