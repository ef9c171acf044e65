import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

const SHUTDOWN_TIMEOUT_MS = 10_000;

export interface RunningServer {
  /** The bound port, which the operating system chooses when the configured port is 0. */
  port: number;
  stop(): Promise<void>;
}

/** Refuses new connections and gives requests in flight SHUTDOWN_TIMEOUT_MS to complete. */
async function stopHttpServer(server: Server): Promise<void> {
  const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  server.close();
  await once(server, 'close');
  clearTimeout(timeout);
}

export async function startHttpServer(
  listener: RequestListener,
  { host, port }: { host: string; port: number },
): Promise<RunningServer> {
  const server = createServer(listener).listen(port, host);
  await once(server, 'listening');
  return { port: (server.address() as AddressInfo).port, stop: () => stopHttpServer(server) };
}
