import { useEffect, useMemo, useState } from 'react';

import { selectIsOnline } from '../device/deviceSlice';
import { isTransientError, type AppError } from '../errors';
import { useAppSelector } from '../hooks';
import { selectAccountId } from '../session/sessionSlice';
import type { TeamQueryName, TeamResponse } from './responseSchemas';
import { getSnapshotKey, selectIsRestored, selectSnapshot } from './teamsSlice';

const RETRY_INTERVAL_MS = 15_000;

export interface ReadyResource<Data> {
  status: 'ready';
  data: Data;
  /** Whether `data` could not be refreshed, for lack of a connection or of a working server. */
  isOffline: boolean;
  fetchedAtMs: number | null;
  refetch(): Promise<unknown>;
}

export type UnavailableResource =
  | { status: 'signedOut' | 'loading' | 'notFound' }
  | { status: 'failed'; error: AppError; refetch(): Promise<unknown> };

/** Team data as a screen sees it: the server's latest response, or else the snapshot. */
export type Resource<Data> = ReadyResource<Data> | UnavailableResource;

export interface Pagination {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): void;
}

interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch(): Promise<unknown>;
}

/** Options that skip a query until the account's snapshots are restored. */
export function useQueryOptions(): { skip: boolean } {
  return { skip: !useAppSelector(selectIsRestored) };
}

export function useSnapshot<Name extends TeamQueryName>(
  queryName: Name,
  argument?: object,
): { body: TeamResponse<Name>; fetchedAtMs: number } | undefined {
  const key = getSnapshotKey(queryName, argument);
  const snapshot = useAppSelector(state => selectSnapshot(state, key));
  return snapshot as ReturnType<typeof useSnapshot<Name>>;
}

/**
 * True from a 404 until the next success. The cache keeps the last data of a failed query, so a
 * later network error would otherwise show a removed member the team again.
 */
function useIsNotFound(error: AppError | undefined): boolean {
  const [wasNotFound, setWasNotFound] = useState(false);
  const isNotFound = error !== undefined && (wasNotFound || error.code === 'not_found');
  if (isNotFound !== wasNotFound) setWasNotFound(isNotFound);
  return isNotFound;
}

export function useResource<Data>(
  { currentData, isFetching, refetch, ...result }: QueryResult<Data>,
  snapshot: { body: Data; fetchedAtMs: number } | undefined,
): Resource<Data> {
  const isSignedIn = useAppSelector(selectAccountId) !== null;
  const isOnline = useAppSelector(selectIsOnline);
  const error = result.error as AppError | undefined;
  const isNotFound = useIsNotFound(error);
  const shouldRetry = isOnline && !isFetching && error !== undefined && isTransientError(error);

  useEffect(() => {
    if (!shouldRetry) return undefined;
    const timer = setTimeout(refetch, RETRY_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [shouldRetry, refetch]);

  if (!isSignedIn) return { status: 'signedOut' };
  if (isNotFound) return { status: 'notFound' };
  const data = currentData ?? snapshot?.body;
  if (data === undefined) {
    return error && !isFetching ? { status: 'failed', error, refetch } : { status: 'loading' };
  }
  const isOffline = !isOnline || error !== undefined;
  return { status: 'ready', data, isOffline, fetchedAtMs: snapshot?.fetchedAtMs ?? null, refetch };
}

/** The resource of an infinite query. Its data is the pages that have been fetched. */
export function usePagedResource<Page>(
  result: QueryResult<{ pages: Page[] }> & Pagination,
  snapshot: { body: Page; fetchedAtMs: number } | undefined,
): Resource<Page[]> & Pagination {
  const { currentData, hasNextPage, isFetchingNextPage, fetchNextPage } = result;
  const pagesSnapshot = useMemo(
    () => snapshot && { ...snapshot, body: [snapshot.body] },
    [snapshot],
  );
  const resource = useResource({ ...result, currentData: currentData?.pages }, pagesSnapshot);
  return { ...resource, hasNextPage, isFetchingNextPage, fetchNextPage };
}
