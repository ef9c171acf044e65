import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express, { type Request, type Response } from 'express';
import { onTestFinished } from 'vitest';

export type Responder = (response: Response) => unknown;

/** Answers every GET on loopback with `respond`, and records the requests. */
export async function startProviderServer(
  respond: Responder,
): Promise<{ url: string; requests: Request[] }> {
  const requests: Request[] = [];
  const server = express()
    .get('/', (request, response) => {
      requests.push(request);
      respond(response);
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    server.close().closeAllConnections();
  });
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`, requests };
}
