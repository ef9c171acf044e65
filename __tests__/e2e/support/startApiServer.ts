import { spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  DEFAULT_DATABASE_URL,
  getMaintenanceUrl,
  replaceDatabaseName,
} from '../../../server/dev/databaseUrl';
import { dropDatabase } from '../../../server/dev/dropDatabase';

const DATABASE_URL = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
const START_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 100;

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function waitUntilHealthy(url: string, serverProcess: ChildProcess) {
  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (serverProcess.exitCode === null && Date.now() < deadlineMs) {
    const response = await fetch(`${url}/health`).catch(() => undefined);
    if (response?.ok) {
      return;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  serverProcess.kill();
  throw new Error(`The API server did not become healthy at ${url}. Check DATABASE_URL.`);
}

/** Starts server/dev/main.ts on a free port, with a database that `stop` drops. */
export async function startApiServer() {
  const databaseName = `quarteryard_e2e_${randomBytes(6).toString('hex')}`;
  const port = await findFreePort();
  const serverProcess = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: path.resolve(__dirname, '../../../server'),
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: String(port),
      DATABASE_URL: replaceDatabaseName(DATABASE_URL, databaseName),
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(serverProcess, 'exit');
  const url = `http://127.0.0.1:${port}`;
  await waitUntilHealthy(url, serverProcess);
  return {
    url,
    stop: async () => {
      serverProcess.kill();
      await exit;
      await dropDatabase(getMaintenanceUrl(DATABASE_URL), databaseName);
    },
  };
}
