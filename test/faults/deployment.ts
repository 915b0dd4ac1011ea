import { randomBytes } from 'node:crypto';
import path from 'node:path';

import { createHttpBackend } from '@dev/httpBackend';
import type { Backend } from '@dev/standIns/network';

import { PYTHON_PATH, SERVER_DIRECTORY } from '../../scripts/support/python';
import { findFreePort } from '../../scripts/support/testServerProcess';
import { createPostgresCluster, runCommand } from './postgresCluster';
import { checkPort, ServiceProcess, waitUntil } from './ServiceProcess';

export type Deployment = Awaited<ReturnType<typeof createDeployment>>;

/** The production entry point with a PostgreSQL cluster and an SMTP server of its own. */
export async function createDeployment(directory: string) {
  const postgres = await createPostgresCluster(directory);
  const [apiPort, smtpPort] = await Promise.all([findFreePort(), findFreePort()]);
  const httpBackend = createHttpBackend(`http://127.0.0.1:${apiPort}`);
  const certificatePath = path.join(directory, 'smtp.pem');
  const pythonOptions = {
    cwd: SERVER_DIRECTORY,
    env: {
      PATH: process.env.PATH,
      DATABASE_URL: postgres.url,
      SECRET_KEY: randomBytes(32).toString('hex'),
      SMTP_HOST: '127.0.0.1',
      SMTP_PORT: String(smtpPort),
      SMTP_CA_FILE: certificatePath,
      SMTP_SENDER: 'Mezzala <mail@example.com>',
    },
  };
  const smtp = new ServiceProcess({
    ...pythonOptions,
    command: [PYTHON_PATH, '-m', 'tests.support.serve_smtp', String(smtpPort), certificatePath],
    killSignal: 'SIGKILL',
    checkReadiness: () => checkPort(smtpPort),
  });
  const api = new ServiceProcess({
    ...pythonOptions,
    command: [
      ...[PYTHON_PATH, '-m', 'uvicorn', '--port', String(apiPort)],
      ...['--factory', 'app.main:create_production_app'],
    ],
    killSignal: 'SIGKILL',
    checkReadiness: checkApiReadiness,
  });

  async function checkApiReadiness() {
    const response = await fetch(`${httpBackend.apiUrl}/ready`).catch(() => null);
    return response?.ok ?? false;
  }

  function listMail(): { to: string; subject: string }[] {
    return smtp.stdout
      .split('\n')
      .slice(0, -1)
      .map(line => JSON.parse(line));
  }

  const readCodeCounts = new Map<string, number>();

  /** Answers the development mailbox route with the next code that `email` receives by SMTP. */
  async function readNextCode(email: string) {
    const index = readCodeCounts.get(email) ?? 0;
    readCodeCounts.set(email, index + 1);
    const listCodes = () =>
      listMail().flatMap(({ to, subject }) => (to === email && subject.match(/^\d{6}/)) || []);
    await waitUntil(`${email} has a sign-in code`, () => listCodes().length > index);
    return Response.json([{ code: listCodes()[index] }]);
  }

  /** The status of every response from the server. */
  const statuses = new Set<number>();
  const backend: Backend = {
    ...httpBackend,
    async fetch(url, init) {
      const { pathname, searchParams } = new URL(url);
      if (pathname === '/dev/mailbox') return readNextCode(searchParams.get('to')!);
      const response = await httpBackend.fetch(url, init);
      statuses.add(response.status);
      return response;
    },
  };

  return {
    api,
    smtp,
    postgres,
    backend,
    statuses,
    listMail,
    waitUntilReady: () => waitUntil('the server is ready', checkApiReadiness),
    async start() {
      await Promise.all([postgres.service.start(), smtp.start()]);
      await runCommand(PYTHON_PATH, ['-m', 'alembic', 'upgrade', 'head'], pythonOptions);
      await api.start();
    },
    stop: () => Promise.all([api.kill(), smtp.kill(), postgres.service.kill()]),
  };
}
