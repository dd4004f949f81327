import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import getPort from 'get-port';

import { startMailCatcher } from '@/dev/publisher/mailCatcher';
import { seedPublisher } from '@/dev/publisher/seed';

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
  /** Leaves out the test login, the sample book and the sample scans. */
  skipsPublisherSeed?: boolean;
}

export interface Backend {
  apiUrl: string;
  mailInboxUrl: string;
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

/** Starts the server, its provider and its mail catcher, and resolves when the publisher's side is seeded. */
export async function startBackend(options: BackendOptions): Promise<Backend> {
  const { source, databaseUrl, host, port } = options;
  const executable = await prepareServer(databaseUrl, options.profile);
  const processes = new ProcessGroup();
  try {
    const providerSettings =
      source.kind === 'mock'
        ? await startMockProvider(processes, source.corpusDirectory)
        : { SEFARIA_BASE_URL: source.baseUrl };
    const mailCatcher = await startMailCatcher(processes);
    const apiUrl = buildLoopbackUrl(port);
    const serverProcessId = processes.start('server', executable, [], {
      env: {
        ...options.settings,
        ...providerSettings,
        ...mailCatcher.settings,
        PUBLISHER_SIGNING_KEY: process.env.PUBLISHER_SIGNING_KEY || randomBytes(32).toString('hex'),
        PUBLIC_URL: apiUrl,
        DATABASE_URL: databaseUrl.href,
        HOST: host,
        PORT: `${port}`,
      },
    });
    await processes.waitUntilReady(`${apiUrl}/health`);
    if (!options.skipsPublisherSeed) await seedPublisher(executable, databaseUrl, apiUrl);
    return { apiUrl, mailInboxUrl: mailCatcher.inboxUrl, serverProcessId, processes };
  } catch (error) {
    await processes.stop();
    throw error;
  }
}

/** Returns the settings that point the server at the mock provider. */
export async function startMockProvider(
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

type TemporaryBackendOptions = Partial<
  Pick<BackendOptions, 'port' | 'profile' | 'settings' | 'skipsPublisherSeed'>
> & {
  corpusDirectory: string;
};

/** Runs `task` against the mock provider and a server on a new database and data directory, both deleted afterwards. */
export async function runWithTemporaryBackend(
  options: TemporaryBackendOptions,
  task: (backend: Backend) => Promise<void>,
): Promise<void> {
  const databaseUrl = getDatabaseUrl(`tmp_${randomBytes(4).toString('hex')}`);
  const dataDirectory = await mkdtemp(join(tmpdir(), 'nekudot-data-'));
  let backend: Backend | undefined;
  try {
    backend = await startBackend({
      source: { kind: 'mock', corpusDirectory: options.corpusDirectory },
      databaseUrl,
      host: LOOPBACK_HOST,
      port: options.port ?? (await getPort({ host: LOOPBACK_HOST })),
      profile: options.profile ?? 'dev',
      settings: {
        RUST_LOG: process.env.RUST_LOG ?? 'warn',
        DATA_DIRECTORY: dataDirectory,
        // On the whole corpus, training takes a core for most of a minute and disturbs measurements.
        TRAIN_VOWELIZER: 'false',
        ...options.settings,
      },
      skipsPublisherSeed: options.skipsPublisherSeed,
    });
    await task(backend);
  } finally {
    await backend?.processes.stop();
    await rm(dataDirectory, { recursive: true, force: true });
    await dropDatabase(databaseUrl);
  }
}
