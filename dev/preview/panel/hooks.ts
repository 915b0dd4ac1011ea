import { useState, useSyncExternalStore } from 'react';

import type { Observable } from '@dev/standIns/observable';

export function useObservable<State>(observable: Observable<State>): State {
  return useSyncExternalStore(observable.subscribe, observable.getState);
}

interface Task {
  isBusy: boolean;
  errorMessage: string | null;
  runTask(operation: () => Promise<void>): void;
}

/** Tracks one asynchronous operation at a time and keeps its failure for display. */
export function useTask(): Task {
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function runTask(operation: () => Promise<void>): void {
    setIsBusy(true);
    setErrorMessage(null);
    operation()
      .catch((error: unknown) => setErrorMessage(String(error)))
      .finally(() => setIsBusy(false));
  }

  return { isBusy, errorMessage, runTask };
}
