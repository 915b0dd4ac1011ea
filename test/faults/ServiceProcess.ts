import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const WAIT_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 100;

export async function waitUntil(description: string, check: () => boolean | Promise<boolean>) {
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await check())) {
    if (Date.now() > deadlineMs) throw new Error(`Timed out waiting until ${description}`);
    await sleep(POLL_INTERVAL_MS);
  }
}

export function checkPort(port: number) {
  const socket = connect(port, '127.0.0.1');
  return once(socket, 'connect')
    .then(() => true)
    .catch(() => false)
    .finally(() => socket.destroy());
}

interface ServiceOptions extends SpawnOptions {
  command: string[];
  killSignal: NodeJS.Signals;
  checkReadiness(): Promise<boolean>;
}

/** A child process that can be killed and started again. Its output accumulates across starts. */
export class ServiceProcess {
  stdout = '';
  stderr = '';
  private child?: ChildProcess;
  private closed?: Promise<unknown>;

  constructor(private readonly options: ServiceOptions) {}

  async start() {
    const { command, checkReadiness, ...spawnOptions } = this.options;
    const child = spawn(command[0], command.slice(1), spawnOptions);
    this.child = child;
    this.closed = once(child, 'close');
    child.stdout!.setEncoding('utf8').on('data', text => (this.stdout += text));
    child.stderr!.setEncoding('utf8').on('data', text => (this.stderr += text));
    await waitUntil(`${command.join(' ')} is ready`, () => {
      if (child.exitCode !== null) throw new Error(`${command[0]} exited:\n${this.stderr}`);
      return checkReadiness();
    });
  }

  async kill() {
    this.child?.kill(this.options.killSignal);
    await this.closed;
  }
}
