import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { Notice } from '../api/generated';
import { sessionEnded, sessionStarted } from '../session/sessionSlice';
import { draftSchemas } from './forms';
import type { TeamQueryName } from './responseSchemas';

export const MAX_SNAPSHOT_COUNT = 100;
const MAX_SHOWN_NOTICE_COUNT = 200;

/** The last response to a query, or its first page. It is shown while there is no newer one. */
export interface Snapshot {
  key: string;
  queryName: TeamQueryName;
  /** Null when the response covers several teams. */
  teamId: string | null;
  body: unknown;
  fetchedAtMs: number;
}

export function getSnapshotKey(queryName: TeamQueryName, argument: object = {}): string {
  return [queryName, ...Object.entries(argument).sort().flat()].join('/');
}

/** State that exists only on this phone. It survives a restart and an expired session. */
export const localStateSchema = z.object({
  /** By kind, then by team id. The draft of a new team has the key `NEW_TEAM_KEY`. */
  drafts: z.object({
    team: z.record(z.string(), draftSchemas.team),
    announcement: z.record(z.string(), draftSchemas.announcement),
    session: z.record(z.string(), draftSchemas.session),
  }),
  shownNoticeIds: z.array(z.string()),
  joinLockedUntilMs: z.number(),
});

export const NEW_TEAM_KEY = 'new';

export type LocalState = z.infer<typeof localStateSchema>;
export type DraftKind = keyof LocalState['drafts'];
export type Draft<Kind extends DraftKind = DraftKind> = LocalState['drafts'][Kind][string];

export interface TeamsState {
  /** Whether storage has been read for the current account. */
  isRestored: boolean;
  /** Newest first. */
  snapshots: Snapshot[];
  local: LocalState;
  pendingNotices: Notice[];
}

const initialState: TeamsState = {
  isRestored: false,
  snapshots: [],
  local: {
    drafts: { team: {}, announcement: {}, session: {} },
    shownNoticeIds: [],
    joinLockedUntilMs: 0,
  },
  pendingNotices: [],
};

export const teamsSlice = createSlice({
  name: 'teams',
  initialState,
  reducers: {
    stateRestored(
      state,
      { payload }: PayloadAction<{ snapshots: Snapshot[]; local?: LocalState }>,
    ) {
      state.isRestored = true;
      state.snapshots = payload.snapshots;
      state.local = payload.local ?? state.local;
    },
    snapshotTaken(state, { payload }: PayloadAction<Snapshot>) {
      const others = state.snapshots.filter(({ key }) => key !== payload.key);
      state.snapshots = [payload, ...others].slice(0, MAX_SNAPSHOT_COUNT);
    },
    snapshotDiscarded(state, { payload: discardedKey }: PayloadAction<string>) {
      const index = state.snapshots.findIndex(({ key }) => key === discardedKey);
      if (index >= 0) state.snapshots.splice(index, 1);
    },
    /** Also discards the snapshots that cover several teams, because they include this one. */
    teamAccessLost(state, { payload: lostTeamId }: PayloadAction<string>) {
      state.snapshots = state.snapshots.filter(({ teamId }) => teamId && teamId !== lostTeamId);
      state.pendingNotices = state.pendingNotices.filter(({ teamId }) => teamId !== lostTeamId);
      for (const drafts of Object.values(state.local.drafts)) delete drafts[lostTeamId];
    },
    draftSaved(state, { payload }: PayloadAction<{ kind: DraftKind; key: string; draft: Draft }>) {
      const drafts: Record<string, Draft> = state.local.drafts[payload.kind];
      drafts[payload.key] = payload.draft;
    },
    /** Takes draft ids. Unknown ones are ignored. */
    draftsDiscarded(state, { payload: ids }: PayloadAction<string[]>) {
      for (const drafts of Object.values<Record<string, Draft>>(state.local.drafts)) {
        for (const [key, draft] of Object.entries(drafts)) {
          if (ids.includes(draft.id)) delete drafts[key];
        }
      }
    },
    joinLocked(state, { payload: untilMs }: PayloadAction<number>) {
      state.local.joinLockedUntilMs = untilMs;
    },
    noticeReceived(state, { payload }: PayloadAction<Notice>) {
      state.pendingNotices.push(payload);
    },
    noticesDequeued(state) {
      state.pendingNotices = [];
    },
    noticeShown({ local }, { payload: noticeId }: PayloadAction<string>) {
      local.shownNoticeIds = [noticeId, ...local.shownNoticeIds].slice(0, MAX_SHOWN_NOTICE_COUNT);
    },
  },
  extraReducers: builder => {
    builder.addMatcher(isAnyOf(sessionStarted, sessionEnded), () => initialState);
  },
  selectors: {
    selectIsRestored: state => state.isRestored,
    selectSnapshots: state => state.snapshots,
    selectSnapshot: (state, key: string) => state.snapshots.find(snapshot => snapshot.key === key),
    selectLocalState: state => state.local,
    selectPendingNotices: state => state.pendingNotices,
  },
});

export const {
  stateRestored,
  snapshotTaken,
  snapshotDiscarded,
  teamAccessLost,
  draftSaved,
  draftsDiscarded,
  joinLocked,
  noticeReceived,
  noticesDequeued,
  noticeShown,
} = teamsSlice.actions;

export const {
  selectIsRestored,
  selectSnapshots,
  selectSnapshot,
  selectLocalState,
  selectPendingNotices,
} = teamsSlice.selectors;
