import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { getDatabaseUrl, PYTHON_PATH, SERVER_DIRECTORY } from './python';

const STARTUP_TIMEOUT_MS = 120_000;

export interface TestServerProcess {
  apiUrl: string;
  /** Resolves when the process has exited. */
  stop(): Promise<void>;
}

export async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** Starts the development server on an empty database whose name ends with `databaseSuffix`. */
export async function startTestServer(databaseSuffix: string): Promise<TestServerProcess> {
  const port = await findFreePort();
  const apiUrl = `http://127.0.0.1:${port}`;
  const child = spawn(PYTHON_PATH, ['-m', 'dev.serve', '--port', String(port), '--reset'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: getDatabaseUrl(databaseSuffix) },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exited = once(child, 'exit');
  async function stop(): Promise<void> {
    child.kill();
    await exited;
  }

  const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
  while (child.exitCode === null && Date.now() < deadlineMs) {
    const response = await fetch(`${apiUrl}/ready`).catch(() => null);
    if (response?.ok) return { apiUrl, stop };
    await sleep(200);
  }
  await stop();
  throw new Error(`The server did not become ready at ${apiUrl}`);
}
