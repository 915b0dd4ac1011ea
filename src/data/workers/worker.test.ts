import { DataError } from '../errors';
import { createWorker, type WorkerRun } from './worker';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startWorker(runTask: (run: WorkerRun) => Promise<void>) {
  const task = jest.fn(runTask);
  const worker = createWorker(task);
  worker.start();
  return { worker, task };
}

function sleep(durationMs: number) {
  return new Promise<void>(resolve => setTimeout(resolve, durationMs));
}

test('the requests made during a run share one later run', async () => {
  const { worker, task } = startWorker(() => sleep(100));
  void worker.requestRun();
  await jest.advanceTimersByTimeAsync(50);
  void worker.requestRun();
  void worker.requestRun();
  expect(task.mock.calls[0][0].isSuperseded()).toBe(true);
  await jest.advanceTimersByTimeAsync(1000);
  expect(task).toHaveBeenCalledTimes(2);
});

test('retry delays double up to five minutes, and never end', async () => {
  const startTimesMs: number[] = [];
  const { worker } = startWorker(async () => {
    startTimesMs.push(Date.now());
    throw new Error('Failed');
  });
  await worker.requestRun();
  await jest.advanceTimersByTimeAsync(24 * 3_600_000);
  const delaysMs = startTimesMs.slice(1).map((timeMs, index) => timeMs - startTimesMs[index]);
  expect(delaysMs.length).toBeGreaterThan(288);
  delaysMs.forEach((delayMs, index) => {
    const intervalMs = Math.min(2000 * 2 ** index, 300_000);
    expect(delayMs).toBeGreaterThanOrEqual(intervalMs / 2 - 1);
    expect(delayMs).toBeLessThanOrEqual(intervalMs);
  });
});

test('a retry waits for Retry-After', async () => {
  const error = new DataError('rate_limited', 'Limited', { status: 429, retryAfterSec: 60 });
  const { worker, task } = startWorker(() => Promise.reject(error));
  await worker.requestRun();
  await jest.advanceTimersByTimeAsync(59_999);
  expect(task).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(task).toHaveBeenCalledTimes(2);
});

test('a successful run cancels the retry', async () => {
  const { worker, task } = startWorker(async () => undefined);
  task.mockRejectedValueOnce(new Error('Failed'));
  await worker.requestRun();
  await worker.requestRun();
  expect(jest.getTimerCount()).toBe(0);
});

test('an interruption aborts the run and waits for its end', async () => {
  const events: string[] = [];
  const { worker } = startWorker(async ({ signal }) => {
    await sleep(100);
    events.push(signal.aborted ? 'aborted' : 'finished');
  });
  void worker.requestRun();
  await jest.advanceTimersByTimeAsync(50);
  void worker.requestRun();
  void worker.interrupt(async () => events.push('interruption'));
  await jest.advanceTimersByTimeAsync(1000);
  expect(events).toEqual(['aborted', 'interruption']);
});

test('a stopped worker neither retries nor accepts requests', async () => {
  const { worker, task } = startWorker(() => Promise.reject(new Error('Failed')));
  await worker.requestRun();
  worker.stop();
  await worker.requestRun();
  await jest.advanceTimersByTimeAsync(3_600_000);
  expect(task).toHaveBeenCalledTimes(1);
});
