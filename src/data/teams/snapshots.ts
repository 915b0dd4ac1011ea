import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';

import type { Team } from '../api/generated';
import type { AppError } from '../errors';
import { addAppListener, getAppContext, type AppStore } from '../store';
import { RESPONSE_SCHEMAS, type TeamQueryName } from './responseSchemas';
import { teamsApi } from './teamsApi';
import {
  draftsDiscarded,
  getSnapshotKey,
  selectIsRestored,
  selectSnapshots,
  snapshotDiscarded,
  snapshotTaken,
  teamAccessLost,
} from './teamsSlice';

interface QueryAction<Payload> extends UnknownAction {
  payload: Payload;
  meta: {
    arg: { endpointName: TeamQueryName; originalArgs?: { teamId?: string } };
  };
}

type ListItem = { id?: string };
type ResponseBody = ListItem[] | { teamId?: string; items?: ListItem[] };

const endpoints = (Object.keys(RESPONSE_SCHEMAS) as TeamQueryName[]).map(
  queryName => teamsApi.endpoints[queryName],
);

/** Covers a removal that happened while the socket was closed. */
function discardFormerTeams(store: AppStore, teams: Team[]): void {
  const teamIds = new Set(selectSnapshots(store.getState()).map(({ teamId }) => teamId));
  for (const teamId of teamIds) {
    if (teamId && !teams.some(({ id }) => id === teamId)) store.dispatch(teamAccessLost(teamId));
  }
}

function takeSnapshot(
  store: AppStore,
  { payload, meta }: QueryAction<ResponseBody | { pages: ResponseBody[] }>,
): void {
  if (!selectIsRestored(store.getState())) return;
  const { endpointName, originalArgs } = meta.arg;
  const body = 'pages' in payload ? payload.pages[0] : payload;
  const { teamId = null, items = [] } = Array.isArray(body) ? { items: body } : body;
  const key = getSnapshotKey(endpointName, originalArgs);

  // Most matches are on no scoreboard. Keeping that for each would displace useful snapshots.
  if (endpointName === 'listMatchScoreboards' && items.length === 0) {
    store.dispatch(snapshotDiscarded(key));
    return;
  }
  if (endpointName === 'listTeams') discardFormerTeams(store, body as Team[]);
  store.dispatch(
    snapshotTaken({
      key,
      queryName: endpointName,
      teamId: originalArgs?.teamId ?? teamId,
      body,
      fetchedAtMs: getAppContext(store).gateways.clock.now(),
    }),
  );
  // A draft whose id the server lists was created by a request whose response was lost.
  store.dispatch(draftsDiscarded(items.flatMap(({ id }) => id ?? [])));
}

/** Takes a snapshot of each team response. Returns the function that stops it. */
export function startSnapshots(store: AppStore): () => void {
  const unsubscribers = [
    store.dispatch(
      addAppListener({
        matcher: isAnyOf(...endpoints.map(endpoint => endpoint.matchFulfilled)),
        effect: action => takeSnapshot(store, action as QueryAction<ResponseBody>),
      }),
    ),
    store.dispatch(
      addAppListener({
        matcher: isAnyOf(...endpoints.map(endpoint => endpoint.matchRejected)),
        effect(action) {
          const { payload, meta } = action as QueryAction<AppError | undefined>;
          if (payload?.code !== 'not_found') return;
          store.dispatch(
            snapshotDiscarded(getSnapshotKey(meta.arg.endpointName, meta.arg.originalArgs)),
          );
        },
      }),
    ),
  ];
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
}
