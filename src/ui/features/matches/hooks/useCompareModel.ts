import type { Match } from '@domain/types';

import { useMatchList, type MatchListState } from './useMatchList';
import { useMatchState, type UnavailableState } from './useMatchState';

export interface ReadyComparison {
  status: 'ready';
  match: Match;
  otherMatch: Match;
  list: MatchListState;
}

export type CompareModel = UnavailableState | { status: 'soleMatch' } | ReadyComparison;

/** Without `otherMatchId`, the other match is the previous one of the sport, or else the newest. */
export function useCompareModel(matchId: string, otherMatchId: string | undefined): CompareModel {
  const list = useMatchList();
  const state = useMatchState(matchId);
  const otherState = useMatchState(otherMatchId);
  if (state.status !== 'ready') return state;

  const comparison = { status: 'ready', match: state.match, list } as const;
  if (otherState.status === 'ready') return { ...comparison, otherMatch: otherState.match };
  if (otherState.status === 'failed') return otherState;
  if (state.previousMatch) return { ...comparison, otherMatch: state.previousMatch };
  if (list.status !== 'ready') return list;
  const newestOtherMatch = list.matches.find(candidate => candidate.id !== matchId);
  return newestOtherMatch
    ? { ...comparison, otherMatch: newestOtherMatch }
    : { status: 'soleMatch' };
}
