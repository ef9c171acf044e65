import { EventEmitter, once } from 'node:events';
import supertest from 'supertest';
import { expect, it } from 'vitest';
import { startHttpServer } from '../../src/http/startHttpServer.js';

it('completes a request that is in flight when the server stops', async () => {
  const events = new EventEmitter();
  const server = await startHttpServer(
    (_request, response) => {
      events.once('stopping', () => response.end('complete'));
      events.emit('request');
    },
    { host: '127.0.0.1', port: 0 },
  );
  const pendingText = supertest(`http://127.0.0.1:${server.port}`)
    .get('/')
    .then((response) => response.text);
  await once(events, 'request');

  const pendingStop = server.stop();
  events.emit('stopping');
  await pendingStop;

  expect(await pendingText).toBe('complete');
});
