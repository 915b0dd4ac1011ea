/** Runs test/faults, which starts and kills its own PostgreSQL cluster, server and SMTP server. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { hasVirtualEnvironment, MISSING_PACKAGES_MESSAGE } from './support/python';
import { runJest } from './support/runJest';

async function main(): Promise<void> {
  if (!hasVirtualEnvironment()) throw new Error(MISSING_PACKAGES_MESSAGE);
  const directory = mkdtempSync(path.join(tmpdir(), 'mezzala-faults-'));
  // Ctrl-C reaches every process of the run. This one waits for Jest and removes the directory.
  process.on('SIGINT', () => undefined);
  try {
    process.exitCode = await runJest(
      [...process.argv.slice(2), '--runInBand', '--verbose', '--testMatch', '**/*.faults.ts'],
      { FAULTS_DIRECTORY: directory },
    );
  } finally {
    rmSync(directory, { recursive: true, maxRetries: 10 });
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
