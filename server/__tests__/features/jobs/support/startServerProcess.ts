import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const SERVER_DIRECTORY = fileURLToPath(new URL('../../../..', import.meta.url));

export interface ServerProcess {
  url: string;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Runs `entryPath` on a free loopback port, and resolves when it prints its URL. */
export async function startServerProcess(
  entryPath: string,
  environment: NodeJS.ProcessEnv,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment, HOST: '127.0.0.1', PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', (chunk) => {
      const match = /http:\/\/127\.0\.0\.1:\d+/.exec(String(chunk));
      if (match) {
        resolve(match[0]);
      }
    });
    child.on('exit', (code) => reject(new Error(`${entryPath} exited with code ${code}.`)));
  });
  return {
    url,
    async stop(signal) {
      child.kill(signal);
      await exit;
    },
  };
}
