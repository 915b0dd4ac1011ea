import { useEffect, useRef } from 'react';

interface AbortableTask {
  /** Aborts the previous run and returns the signal of a new one. */
  createSignal: () => AbortSignal;
  abort: () => void;
}

/** Unmounting aborts the current run too. */
export function useAbortableTask(): AbortableTask {
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);
  return {
    createSignal: () => {
      controller.current?.abort();
      controller.current = new AbortController();
      return controller.current.signal;
    },
    abort: () => controller.current?.abort(),
  };
}
