import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import {
  getDatabaseUrl,
  hasVirtualEnvironment,
  MISSING_PACKAGES_MESSAGE,
  PYTHON_PATH,
  SERVER_DIRECTORY,
} from './python';

const POLL_INTERVAL_MS = 200;

async function checkReadiness(url: string): Promise<boolean> {
  try {
    return (await fetch(`${url}/ready`, { signal: AbortSignal.timeout(2000) })).ok;
  } catch {
    return false;
  }
}

/**
 * Starts the development server, which creates and migrates its database, and ends it when this
 * process exits. Rejects with one line that names the fix when the server cannot start.
 */
export async function startApiServer(port: number): Promise<void> {
  if (!hasVirtualEnvironment()) {
    throw new Error(MISSING_PACKAGES_MESSAGE);
  }
  // At the INFO level, the panel's polling of the mailbox would fill the terminal.
  const server = spawn(PYTHON_PATH, ['-m', 'dev.serve', '--port', String(port)], {
    cwd: SERVER_DIRECTORY,
    env: {
      LOG_LEVEL: 'WARNING',
      ...process.env,
      DATABASE_URL: getDatabaseUrl(),
      PYTHONUNBUFFERED: '1',
    },
  });
  await once(server, 'spawn');
  process.on('exit', () => server.kill());

  let startupOutput = '';
  let isReady = false;
  let isClosed = false;
  server.on('close', () => (isClosed = true));
  for (const stream of [server.stdout, server.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => {
      if (isReady) {
        process.stdout.write(text);
      } else {
        startupOutput += text;
      }
    });
  }

  while (!isReady) {
    await sleep(POLL_INTERVAL_MS);
    if (isClosed) {
      throw new Error(describeFailure(startupOutput));
    }
    isReady = await checkReadiness(`http://127.0.0.1:${port}`);
  }
}

function describeFailure(output: string): string {
  const lastLine = output.trim().split('\n').pop() ?? '';
  return lastLine.startsWith('ModuleNotFoundError') ? MISSING_PACKAGES_MESSAGE : output.trim();
}
