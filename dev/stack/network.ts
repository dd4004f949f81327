import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

import { SetupError } from './environment';

export const LOOPBACK_HOST = '127.0.0.1';

export function buildLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}

/** Returns this machine's first IPv4 address on a local network, or the loopback address if it has none. */
export function findLocalNetworkHost(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? LOOPBACK_HOST
  );
}

export async function assertPortFree(port: number, purpose: string): Promise<void> {
  const server = createServer().listen(port);
  try {
    await once(server, 'listening');
  } catch {
    throw new SetupError(
      `Port ${port}, needed for ${purpose}, is in use. Stop the process that listens on it.`,
    );
  }
  await once(server.close(), 'close');
}
