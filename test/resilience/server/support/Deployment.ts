import { randomBytes } from 'node:crypto';
import { globSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { env } from 'node:process';
import { after, before } from 'node:test';

import { createConnection } from 'mysql2/promise';

import { ConsoleClient } from '@/dev/publisher/ConsoleClient';
import { createTestLogin } from '@/dev/publisher/seed';
import { readCommandOutput } from '@/dev/stack/commands';
import { dropDatabase, getDatabaseUrl } from '@/dev/stack/database';

import { FaultProxy } from './FaultProxy';
import { ServerProcess } from './ServerProcess';

const SERVER_SETTINGS = {
  HOST: '127.0.0.1',
  PUBLIC_URL: 'http://127.0.0.1',
  PUBLISHER_SIGNING_KEY: randomBytes(32).toString('hex'),
  // Low enough that the background import leaves the processor to the tests.
  SEFARIA_REQUESTS_PER_MINUTE: '1200',
  TRAIN_VOWELIZER: 'false',
  // Lets a test be many clients, through X-Forwarded-For.
  TRUSTED_PROXY_COUNT: '1',
};

type ServiceName = 'database' | 'provider' | 'mail';

export function requireVariable(name: string): string {
  const value = env[name];
  if (!value) throw new Error(`${name} is not set. Run "npm run test:resilience".`);
  return value;
}

/** A new database and data directory, and servers that reach each outside service through a `FaultProxy`. */
export class Deployment {
  private readonly databaseUrl = getDatabaseUrl(`tmp_${randomBytes(4).toString('hex')}`);
  private readonly dataDirectory = mkdtempSync(join(tmpdir(), 'nekudot-data-'));
  private readonly proxies = new Map<ServiceName, FaultProxy>();
  private readonly servers: ServerProcess[] = [];

  async start(): Promise<void> {
    this.databaseUrl.port ||= '3306';
    const args = ['create-database', '--database-url', this.databaseUrl.href];
    await readCommandOutput(requireVariable('SERVER_EXECUTABLE'), args);
    this.proxies.set('database', await FaultProxy.start(this.databaseUrl));
    this.proxies.set('provider', await FaultProxy.start(new URL(requireVariable('SEFARIA_BASE_URL'))));
    this.proxies.set('mail', await FaultProxy.start(new URL(requireVariable('SMTP_URL'))));
  }

  async stop(): Promise<void> {
    await Promise.all(this.servers.map((server) => server.stop('SIGKILL')));
    this.proxies.forEach((proxy) => proxy.stop());
    rmSync(this.dataDirectory, { recursive: true, force: true });
    await dropDatabase(this.databaseUrl);
  }

  getProxy(name: ServiceName): FaultProxy {
    const proxy = this.proxies.get(name);
    if (!proxy) throw new Error(`the ${name} proxy has not started`);
    return proxy;
  }

  /** `wrapper` is a command that runs the server, such as `prlimit` and its options. */
  async startServer(settings: Record<string, string> = {}, wrapper: string[] = []): Promise<ServerProcess> {
    const server = await ServerProcess.start([...wrapper, requireVariable('SERVER_EXECUTABLE')], {
      ...SERVER_SETTINGS,
      DATA_DIRECTORY: this.dataDirectory,
      DATABASE_URL: this.getProxy('database').url,
      SEFARIA_BASE_URL: this.getProxy('provider').url,
      SMTP_URL: this.getProxy('mail').url,
      ...settings,
    });
    this.servers.push(server);
    return server;
  }

  async signIn(server: ServerProcess): Promise<ConsoleClient> {
    createTestLogin(requireVariable('SERVER_EXECUTABLE'), this.databaseUrl);
    const client = new ConsoleClient(server.url);
    await client.signIn();
    return client;
  }

  /** Counts the entries of the data directory that match the glob `pattern`. */
  countFiles(pattern: string): number {
    return globSync(pattern, { cwd: this.dataDirectory }).length;
  }

  /** Stands in for `seconds` of waiting, for a lease or a retry delay that is longer than a test. */
  async advanceJobClock(seconds: number): Promise<void> {
    const connection = await createConnection({ uri: this.databaseUrl.href, allowPublicKeyRetrieval: true });
    try {
      for (const table of ['import_jobs', 'mail_jobs']) {
        const statement = 'UPDATE ?? SET available_at = available_at - INTERVAL ? SECOND';
        await connection.query(statement, [table, seconds]);
      }
    } finally {
      await connection.end();
    }
  }
}

/** Returns a deployment that lasts for the tests of the enclosing suite. */
export function registerDeployment(): Deployment {
  const deployment = new Deployment();
  before(() => deployment.start());
  after(() => deployment.stop());
  return deployment;
}
