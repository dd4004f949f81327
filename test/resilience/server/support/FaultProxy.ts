import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

import { LOOPBACK_HOST } from '@/dev/stack/network';

import { waitUntil } from './polling';

/** `reset` is a stopped service. `stall` is an unreachable one: connections stay open and carry nothing. */
type ProxyMode = 'forward' | 'reset' | 'stall';

/** A loopback TCP proxy that fails on demand, so that no test stops a service that others use. */
export class FaultProxy {
  private readonly server = createServer({ noDelay: true }, (client) => this.handleConnection(client));
  private readonly clients = new Set<Socket>();
  private readonly target: URL;
  private mode: ProxyMode = 'forward';
  private stallTrigger = { text: '', remainingCount: 0 };

  private constructor(target: URL) {
    this.target = target;
  }

  /** `target` must have a port. */
  static async start(target: URL): Promise<FaultProxy> {
    const proxy = new FaultProxy(target);
    await once(proxy.server.listen(0, LOOPBACK_HOST), 'listening');
    return proxy;
  }

  /** The target's URL with the address of this proxy. */
  get url(): string {
    const url = new URL(this.target);
    url.host = `${LOOPBACK_HOST}:${(this.server.address() as AddressInfo).port}`;
    return url.href;
  }

  get connectionCount(): number {
    return this.clients.size;
  }

  /** A stalled connection stays silent after the change to `forward`, as after a failover to another host. */
  setMode(mode: ProxyMode): void {
    this.mode = mode;
    this.clients.forEach((client) => this.applyMode(client));
  }

  /** Stalls the next `count` connections that send `text`, and resolves when it has. */
  stallSenders(text: string, count: number): Promise<void> {
    this.stallTrigger = { text, remainingCount: count };
    return waitUntil(`${count} connections send ${text}`, () => this.stallTrigger.remainingCount === 0);
  }

  stop(): void {
    this.setMode('reset');
    this.server.close();
  }

  private applyMode(client: Socket): void {
    if (this.mode === 'reset') client.destroy();
    if (this.mode === 'stall') client.emit('stall');
  }

  private handleConnection(client: Socket): void {
    this.clients.add(client);
    const upstream = connect({ port: Number(this.target.port), host: this.target.hostname, noDelay: true });
    client.on('error', () => upstream.destroy());
    client.on('close', () => {
      this.clients.delete(client);
      upstream.destroy();
    });
    client.on('data', (bytes) => {
      if (upstream.destroyed || this.stallTrigger.remainingCount === 0) return;
      if (!bytes.includes(this.stallTrigger.text)) return;
      this.stallTrigger.remainingCount--;
      client.emit('stall');
    });
    client.on('stall', () => {
      client.unpipe().resume();
      upstream.unpipe().destroy();
    });
    upstream.on('error', () => client.destroy());
    client.pipe(upstream).pipe(client);
    this.applyMode(client);
  }
}
