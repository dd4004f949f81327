import { createConnection, type Connection } from 'mysql2/promise';

import { SetupError } from './environment';

const DEFAULT_DATABASE_URL = 'mysql://root@127.0.0.1:3306/nekudot_dev';
const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost'];

/** Returns DATABASE_URL with `_suffix` appended to the name of its database. */
export function getDatabaseUrl(suffix: string): URL {
  const url = URL.parse(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  if (url?.protocol !== 'mysql:' || url.pathname.length <= 1) {
    throw new SetupError('DATABASE_URL must have the form mysql://USER:PASSWORD@HOST:PORT/NAME.');
  }
  url.pathname += `_${suffix}`;
  return url;
}

/** Connects to the database server of `url` without selecting a database, which may not exist yet. */
async function connectToServer(url: URL): Promise<Connection> {
  try {
    return await createConnection({
      host: url.hostname,
      port: Number(url.port || 3306),
      user: decodeURIComponent(url.username),
      password: decodeURIComponent(url.password),
      // MySQL 8.4 encrypts the password with its public key. Fetching the key is safe only on this machine.
      allowPublicKeyRetrieval: LOOPBACK_HOSTNAMES.includes(url.hostname),
    });
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new SetupError(
      `Cannot connect to MySQL at ${url.host} as ${url.username} (${code}). Start MySQL 8.4 or MariaDB there, or set DATABASE_URL in .env.`,
    );
  }
}

export async function assertDatabaseReachable(url: URL): Promise<void> {
  const connection = await connectToServer(url);
  await connection.end();
}

export async function dropDatabase(url: URL): Promise<void> {
  const connection = await connectToServer(url);
  try {
    await connection.query('DROP DATABASE IF EXISTS ??', [url.pathname.slice(1)]);
  } finally {
    await connection.end();
  }
}
