import type { AppContext } from '@data/context';
import { useAppStore } from '@data/hooks';
import { getAppContext } from '@data/store';

/** For tasks with progress and cancellation, which an RTK Query mutation does not offer. */
export function useAppContext(): AppContext {
  return getAppContext(useAppStore());
}
