import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

// Longer than the 60 s idle timeout of common proxies, so that the proxy closes a connection first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const DRAIN_TIMEOUT_MS = 15_000;

interface HttpServer {
  port: number;
  /** Refuses new connections and waits for the requests in progress. */
  close(): Promise<void>;
}

export async function startHttpServer(
  listener: RequestListener,
  host: string,
  port: number,
): Promise<HttpServer> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, listener);
  // `server.close` ends only the connections that are idle when it is called.
  server.on('request', (_request, response) => {
    response.once('close', () => {
      if (!server.listening) {
        server.closeIdleConnections();
      }
    });
  });
  await once(server.listen(port, host), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      const drainTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearTimeout(drainTimer);
    },
  };
}
