// Starts the server (or, with --fake-api, its in-memory fake) and the browser preview.
import { once } from 'node:events';
import { createServer as createTcpServer } from 'node:net';
import { parseArgs } from 'node:util';

import { createFakeApi } from '@dev/fakeApi';

import { serveBackend } from './support/serveBackend';
import { startApiServer } from './support/startApiServer';

/** Reads the port in `variableName`, and exits with the fix when it cannot be used. */
async function getFreePort(variableName: string, defaultPort: number): Promise<number> {
  const port = Number(process.env[variableName] ?? defaultPort);
  try {
    const probe = createTcpServer().listen(port, '127.0.0.1');
    await once(probe, 'listening');
    await once(probe.close(), 'close');
    return port;
  } catch {
    console.error(`Port ${port} is unavailable: stop what uses it, or set ${variableName}.`);
    process.exit(1);
  }
}

/** Resolves with the API's URL, or with an empty string when the preview must run offline. */
async function startApi(port: number, isFake: boolean): Promise<string> {
  try {
    await (isFake ? serveBackend(createFakeApi({ clock: Date }), port) : startApiServer(port));
  } catch (error) {
    console.error(`${(error as Error).message} The preview runs offline.`);
    return '';
  }
  const url = `http://127.0.0.1:${port}`;
  console.log(isFake ? `Fake API: ${url}` : `Server:   ${url}`);
  return url;
}

async function startDevelopment(): Promise<void> {
  const { values } = parseArgs({ options: { 'fake-api': { type: 'boolean', default: false } } });
  // The default handlers would end this process without the `exit` event that stops the server.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => process.exit());
  }

  const previewPort = await getFreePort('PREVIEW_PORT', 5173);
  process.env.VITE_API_URL = await startApi(
    await getFreePort('API_PORT', 8000),
    values['fake-api'],
  );

  const { createServer } = await import('vite');
  const preview = await createServer({ server: { port: previewPort } });
  await preview.listen();
  console.log(`Preview:  http://127.0.0.1:${previewPort}`);
}

void startDevelopment();
