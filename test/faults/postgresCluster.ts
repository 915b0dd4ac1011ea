import { execFile, execFileSync } from 'node:child_process';
import { chownSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { findFreePort } from '../../scripts/support/testServerProcess';
import { ServiceProcess } from './ServiceProcess';

export const runCommand = promisify(execFile);

/** PostgreSQL refuses to run as root. */
function getClusterOwner() {
  if (process.getuid!() !== 0) return undefined;
  const [uid, gid] = ['-u', '-g'].map(flag => Number(execFileSync('id', [flag, 'postgres'])));
  return { uid, gid };
}

/** Initializes a cluster under `directory`, on a free loopback port, without starting it. */
export async function createPostgresCluster(directory: string) {
  const binaryDirectory = (await runCommand('pg_config', ['--bindir'])).stdout.trim();
  const dataDirectory = path.join(directory, 'postgres');
  const port = await findFreePort();
  const url = `postgresql://faults@127.0.0.1:${port}/postgres`;
  const owner = getClusterOwner();
  if (owner) chownSync(directory, owner.uid, owner.gid);
  const processOptions = { ...owner, cwd: directory };

  function runTool(name: string, ...toolArguments: string[]) {
    return runCommand(path.join(binaryDirectory, name), toolArguments, processOptions);
  }

  async function runSql(sql: string) {
    return (await runTool('psql', '--no-psqlrc', '-At', '-d', url, '-c', sql)).stdout.trim();
  }

  const initOptions = ['--username=faults', '--auth=trust', '--encoding=UTF8', '--no-locale'];
  await runTool('initdb', ...initOptions, '--no-sync', dataDirectory);
  const service = new ServiceProcess({
    ...processOptions,
    command: [
      path.join(binaryDirectory, 'postgres'),
      ...['-D', dataDirectory, '-h', '127.0.0.1', '-p', String(port), '-k', directory],
    ],
    // An immediate shutdown writes no checkpoint, so the next start performs crash recovery.
    killSignal: 'SIGQUIT',
    checkReadiness: () => runSql('SELECT 1').then(Boolean, () => false),
  });
  return { url, service, runTool, runSql };
}
