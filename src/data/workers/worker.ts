import { toAppError, type AppError } from '../errors';
import { createMutex } from './mutex';

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

export interface WorkerRun {
  /** Aborted when the worker is stopped or interrupted. */
  signal: AbortSignal;
  /** Whether another run is queued. A long run may return early and leave the rest to it. */
  isSuperseded(): boolean;
}

/** Runs one task at a time, and retries a rejected run with exponential backoff, without limit. */
export interface Worker {
  start(): void;
  /** Aborts the current run. Requests are ignored until the next `start`. */
  stop(): void;
  /**
   * Queues a run that begins after this call. Requests made before it begins share it.
   * Resolves with the run's error, or null. Never rejects.
   */
  requestRun(): Promise<AppError | null>;
  /** Aborts the current and the queued run, then calls `task` while no run is active. */
  interrupt<Result>(task: () => Promise<Result>): Promise<Result>;
}

/** A random delay in the upper half of the backoff interval, so that phones do not retry together. */
function getRetryDelayMs(failureCount: number, { retryAfterSec = 0 }: AppError): number {
  const intervalMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return Math.max((intervalMs * (1 + Math.random())) / 2, retryAfterSec * 1000);
}

export function createWorker(runTask: (run: WorkerRun) => Promise<void>): Worker {
  const mutex = createMutex();
  let isStarted = false;
  let controller = new AbortController();
  let queuedRun: Promise<AppError | null> | null = null;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function executeRun(signal: AbortSignal): Promise<AppError | null> {
    if (signal.aborted) return null;
    queuedRun = null;
    clearTimeout(retryTimer);
    try {
      await runTask({ signal, isSuperseded: () => queuedRun !== null });
      failureCount = 0;
      return null;
    } catch (cause) {
      if (signal.aborted) return null;
      const error = toAppError(cause);
      failureCount += 1;
      retryTimer = setTimeout(requestRun, getRetryDelayMs(failureCount, error));
      return error;
    }
  }

  function requestRun(): Promise<AppError | null> {
    if (!isStarted) return Promise.resolve(null);
    const { signal } = controller;
    queuedRun ??= mutex.runExclusive(() => executeRun(signal));
    return queuedRun;
  }

  function abortRuns(): void {
    controller.abort();
    controller = new AbortController();
    queuedRun = null;
    failureCount = 0;
    clearTimeout(retryTimer);
  }

  return {
    start() {
      isStarted = true;
    },
    stop() {
      isStarted = false;
      abortRuns();
    },
    requestRun,
    interrupt(task) {
      abortRuns();
      return mutex.runExclusive(task);
    },
  };
}
