import type { AppStore } from '../store';

/** Starts the team services. Returns the function that stops them. */
export function startTeamServices(_store: AppStore): () => void {
  return () => undefined;
}
