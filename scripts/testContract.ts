/** Runs the contract suite and the sync tests against the real server instead of the fake. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { hasVirtualEnvironment, MISSING_PACKAGES_MESSAGE } from './support/python';
import { findFreePort, startTestServer } from './support/testServerProcess';

const DEFAULT_TEST_PATHS = ['test/contract/', 'test/sync/'];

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
  const server = await startTestServer({ port, databaseSuffix: '_contract', resetsDatabase: true });
  try {
    const jestArguments = process.argv.slice(2);
    process.exitCode = await runJest(
      server.apiUrl,
      jestArguments.length > 0 ? jestArguments : DEFAULT_TEST_PATHS,
    );
  } finally {
    await server.kill('SIGTERM');
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
