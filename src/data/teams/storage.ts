import { z } from 'zod';

import type { KeyValueStorage } from '../gateways/storage';
import { selectSession } from '../session/sessionSlice';
import { getAppContext, type AppStore } from '../store';
import { readStoredJson } from '../storedJson';
import { createWorker } from '../workers/worker';
import { isTeamQueryName, RESPONSE_SCHEMAS } from './responseSchemas';
import { localStateSchema, stateRestored, type Snapshot, type TeamsState } from './teamsSlice';

export const SNAPSHOTS_KEY = 'teamSnapshots';
export const LOCAL_STATE_KEY = 'teamLocalState';

/** In UTF-16 code units of up to 3 bytes. Android cannot read back a value above 2 MB. */
export const MAX_SNAPSHOTS_LENGTH = 500_000;

const storedSnapshotsSchema = z.object({
  accountId: z.string(),
  snapshots: z.array(
    z.object({
      key: z.string(),
      queryName: z.string(),
      teamId: z.string().nullable(),
      body: z.unknown(),
      fetchedAtMs: z.number(),
    }),
  ),
});

const storedLocalStateSchema = z.object({ accountId: z.string(), local: localStateSchema });

/** Omits snapshots that fail their schema, such as those of another version of the app. */
async function readSnapshots(storage: KeyValueStorage, accountId: string): Promise<Snapshot[]> {
  const stored = await readStoredJson(storage, SNAPSHOTS_KEY, storedSnapshotsSchema);
  if (stored?.accountId !== accountId) return [];
  return stored.snapshots.filter(
    (snapshot): snapshot is Snapshot =>
      isTeamQueryName(snapshot.queryName) &&
      RESPONSE_SCHEMAS[snapshot.queryName].safeParse(snapshot.body).success,
  );
}

function limitSnapshots(snapshots: Snapshot[]): Snapshot[] {
  let totalLength = 0;
  return snapshots.filter(snapshot => {
    totalLength += JSON.stringify(snapshot).length + 1;
    return totalLength <= MAX_SNAPSHOTS_LENGTH;
  });
}

/** Synchronizes the teams slice with key-value storage. Returns the function that stops it. */
export function startTeamStorage(store: AppStore): () => void {
  const storage = getAppContext(store).gateways.keyValueStorage;
  let written: Partial<TeamsState> = {};

  async function restoreState(accountId: string): Promise<void> {
    const session = selectSession(store.getState());
    const snapshots = await readSnapshots(storage, accountId);
    const stored = await readStoredJson(storage, LOCAL_STATE_KEY, storedLocalStateSchema);
    if (selectSession(store.getState()) !== session) return;
    written = {};
    const local = stored?.accountId === accountId ? stored.local : undefined;
    store.dispatch(stateRestored({ snapshots, local }));
  }

  async function writeState(accountId: string, { local, snapshots }: TeamsState): Promise<void> {
    if (local !== written.local) {
      await storage.setItem(LOCAL_STATE_KEY, JSON.stringify({ accountId, local }));
      written.local = local;
    }
    if (snapshots !== written.snapshots) {
      const value = { accountId, snapshots: limitSnapshots(snapshots) };
      await storage.setItem(SNAPSHOTS_KEY, JSON.stringify(value));
      written.snapshots = snapshots;
    }
  }

  const worker = createWorker(async () => {
    const state = store.getState();
    const session = selectSession(state);
    if (session.status === 'signedIn') {
      if (state.teams.isRestored) await writeState(session.accountId, state.teams);
      else await restoreState(session.accountId);
      return;
    }
    await storage.removeItem(SNAPSHOTS_KEY);
    // Drafts are retained when the session expired, for the next sign-in of the same account.
    if (session.status === 'signedOut') await storage.removeItem(LOCAL_STATE_KEY);
  });

  let previousState = store.getState();
  const unsubscribe = store.subscribe(() => {
    const state = store.getState();
    const hasChanged =
      state.teams !== previousState.teams || state.session !== previousState.session;
    previousState = state;
    if (hasChanged) void worker.requestRun();
  });

  worker.start();
  void worker.requestRun();
  return () => {
    unsubscribe();
    worker.stop();
  };
}
