/** Runs the contract suite and the sync tests against the real server instead of the fake. */
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import {
  getDatabaseUrl,
  hasVirtualEnvironment,
  MISSING_PACKAGES_MESSAGE,
  PYTHON_PATH,
  SERVER_DIRECTORY,
} from './support/python';

const DEFAULT_TEST_PATHS = ['test/contract', 'test/sync'];
const STARTUP_TIMEOUT_MS = 120_000;

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

async function waitUntilReady(server: ChildProcess, apiUrl: string): Promise<void> {
  const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
  while (server.exitCode === null && Date.now() < deadlineMs) {
    const response = await fetch(`${apiUrl}/ready`).catch(() => null);
    if (response?.ok) return;
    await sleep(200);
  }
  throw new Error(`The server did not become ready at ${apiUrl}`);
}

async function runJest(apiUrl: string, jestArguments: string[]): Promise<number> {
  const jest = spawn(process.execPath, [require.resolve('jest/bin/jest'), ...jestArguments], {
    env: { ...process.env, CONTRACT_API_URL: apiUrl },
    stdio: 'inherit',
  });
  const [exitCode] = await once(jest, 'exit');
  return exitCode ?? 1;
}

async function main(): Promise<void> {
  if (!hasVirtualEnvironment()) throw new Error(MISSING_PACKAGES_MESSAGE);
  const port = await findFreePort();
  const apiUrl = `http://127.0.0.1:${port}`;
  const server = spawn(PYTHON_PATH, ['-m', 'dev.serve', '--port', String(port), '--reset'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: getDatabaseUrl('_contract') },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  try {
    await waitUntilReady(server, apiUrl);
    const jestArguments = process.argv.slice(2);
    process.exitCode = await runJest(
      apiUrl,
      jestArguments.length > 0 ? jestArguments : DEFAULT_TEST_PATHS,
    );
  } finally {
    server.kill();
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
