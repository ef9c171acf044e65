import express, { type Request, type Response } from 'express';
import { listenOnLoopback } from './listenOnLoopback.js';

export type Responder = (response: Response) => unknown;

/** Answers every GET on loopback with `respond`, and records the requests. */
export async function startProviderServer(
  respond: Responder,
): Promise<{ url: string; requests: Request[] }> {
  const requests: Request[] = [];
  const app = express().get('/', (request, response) => {
    requests.push(request);
    respond(response);
  });
  return { url: `${await listenOnLoopback(app)}/`, requests };
}
