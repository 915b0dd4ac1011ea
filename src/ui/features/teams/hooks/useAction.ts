import { useRef, useState } from 'react';

import { getErrorMessage } from '@ui/shared/errors';

export interface Action {
  isBusy: boolean;
  /** Why the last run failed, in the player's words. */
  error?: string;
  /** Ignored while another run is active. Never rejects. */
  run(task: () => Promise<unknown>): Promise<void>;
}

/** The busy and error state of a write that a button starts. */
export function useAction(): Action {
  const isRunning = useRef(false);
  const [state, setState] = useState<Omit<Action, 'run'>>({ isBusy: false });

  async function run(task: () => Promise<unknown>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ isBusy: true });
    try {
      await task();
      setState({ isBusy: false });
    } catch (error) {
      setState({ isBusy: false, error: getErrorMessage(error) });
    }
    isRunning.current = false;
  }

  return { ...state, run };
}
