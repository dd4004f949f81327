import { once } from 'node:events';
import { createServer, get } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { buildLoopbackUrl, LOOPBACK_HOST } from '@/dev/stack/network';

/** A loopback proxy in front of `apiUrl` that can stall file transfers and drop every connection. */
export async function startProxy(apiUrl) {
  let isConnected = true;
  const server = createServer(async (request, response) => {
    if (!isConnected) return request.socket.destroy();
    const [upstream] = await once(get(apiUrl + request.url, { headers: request.headers }), 'response');
    const body = await buffer(upstream);
    response.writeHead(upstream.statusCode, upstream.headers);
    if (!request.url.startsWith('/downloads/')) return response.end(body);

    proxy.ranges.push(request.headers.range);
    const sentBytes = body.subarray(0, proxy.fileByteLimit - proxy.fileByteCount);
    proxy.fileByteCount += sentBytes.length;
    return sentBytes.length < body.length ? response.write(sentBytes) : response.end(body);
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  const proxy = {
    url: buildLoopbackUrl(server.address().port),
    /** The `Range` header of each file request. */
    ranges: [],
    fileByteCount: 0,
    /** A transfer stalls once `fileByteCount` reaches this. */
    fileByteLimit: Infinity,
    dropNetwork() {
      isConnected = false;
      server.closeAllConnections();
    },
    restoreNetwork() {
      isConnected = true;
      proxy.fileByteLimit = Infinity;
    },
    async stop() {
      proxy.dropNetwork();
      await once(server.close(), 'close');
    },
  };
  return proxy;
}
