export interface Mutex {
  /** Runs `task` after every task that was passed earlier has settled. Not reentrant. */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result>;
}

export function createMutex(): Mutex {
  let tail: Promise<unknown> = Promise.resolve();
  return {
    runExclusive(task) {
      const result = tail.then(task);
      tail = result.catch(() => undefined);
      return result;
    },
  };
}
