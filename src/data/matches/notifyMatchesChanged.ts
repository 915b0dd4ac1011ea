import type { AppContext } from '../context';
import { invalidateMatches } from '../localApi';

/** Call after committing a change that the player or the watch made. */
export function notifyMatchesChanged(context: AppContext, matchIds?: string[]): void {
  invalidateMatches(context, matchIds);
  void context.workers.thumbnails.requestRun();
  void context.workers.sync.requestRun();
}
