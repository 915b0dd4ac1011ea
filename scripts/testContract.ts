/** Runs the contract suite and the sync tests against the real server instead of the fake. */
import { hasVirtualEnvironment, MISSING_PACKAGES_MESSAGE } from './support/python';
import { runJest } from './support/runJest';
import { startTestServer } from './support/testServerProcess';

const DEFAULT_TEST_PATHS = ['test/contract/', 'test/sync/'];

async function main(): Promise<void> {
  if (!hasVirtualEnvironment()) throw new Error(MISSING_PACKAGES_MESSAGE);
  const server = await startTestServer('_contract');
  try {
    const jestArguments = process.argv.slice(2);
    process.exitCode = await runJest(
      jestArguments.length > 0 ? jestArguments : DEFAULT_TEST_PATHS,
      { CONTRACT_API_URL: server.apiUrl },
    );
  } finally {
    await server.stop();
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
