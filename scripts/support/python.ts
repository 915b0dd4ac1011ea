import { existsSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..', '..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');

export const PYTHON_PATH = path.join(
  SERVER_DIRECTORY,
  '.venv',
  ...(process.platform === 'win32' ? ['Scripts', 'python.exe'] : ['bin', 'python']),
);

export const MISSING_PACKAGES_MESSAGE =
  "The server's packages are missing: install them into server/.venv with the command in README.md.";

export function hasVirtualEnvironment(): boolean {
  return existsSync(PYTHON_PATH);
}

/** `DATABASE_URL` or the development default, with `suffix` appended to the database name. */
export function getDatabaseUrl(suffix = ''): string {
  const url = new URL(
    process.env.DATABASE_URL ?? 'postgresql://mezzala:mezzala@127.0.0.1:5432/mezzala_dev',
  );
  url.pathname += suffix;
  return url.href;
}
