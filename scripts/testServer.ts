import { spawnSync } from 'node:child_process';

import {
  getDatabaseUrl,
  hasVirtualEnvironment,
  MISSING_PACKAGES_MESSAGE,
  PYTHON_PATH,
  SERVER_DIRECTORY,
} from './support/python';

if (!hasVirtualEnvironment()) {
  console.error(MISSING_PACKAGES_MESSAGE);
  process.exit(1);
}

const { status } = spawnSync(PYTHON_PATH, ['-m', 'pytest', ...process.argv.slice(2)], {
  cwd: SERVER_DIRECTORY,
  env: { ...process.env, DATABASE_URL: getDatabaseUrl() },
  stdio: 'inherit',
});
process.exit(status ?? 1);
