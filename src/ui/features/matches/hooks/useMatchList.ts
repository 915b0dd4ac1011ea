import { useMemo } from 'react';

import type { MatchListItem } from '@data/matches/matchQueries';
import { useListMatchesInfiniteQuery } from '@data/matches/matchesApi';
import { getErrorMessage } from '@ui/shared/errors';

import type { PendingState } from './useMatchState';

export interface MatchList {
  /** Newest first. */
  matches: MatchListItem[];
  loadNextPage: () => void;
  /** Set when a later page or a reload failed. */
  failure: { message: string; retry: () => void } | null;
}

export type MatchListState = PendingState | ({ status: 'ready' } & MatchList);

export function useMatchList(): MatchListState {
  const { data, error, hasNextPage, isFetching, fetchNextPage, refetch } =
    useListMatchesInfiniteQuery();
  const matches = useMemo(() => data?.pages.flatMap(page => page.matches), [data]);
  const failure = error ? { message: getErrorMessage(error), retry: () => void refetch() } : null;
  if (!matches) return failure ? { status: 'failed', ...failure } : { status: 'loading' };
  return {
    status: 'ready',
    matches,
    failure,
    loadNextPage: () => {
      if (hasNextPage && !isFetching) void fetchNextPage();
    },
  };
}
