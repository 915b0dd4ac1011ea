import { createAction } from '@reduxjs/toolkit';
import { createApi, fakeBaseQuery, type BaseQueryApi } from '@reduxjs/toolkit/query/react';

import type { AppContext } from './context';
import { toAppError, type AppError } from './errors';

/** Queries and mutations over the phone's own data. Each area injects its endpoints. */
export const localApi = createApi({
  reducerPath: 'localApi',
  baseQuery: fakeBaseQuery<AppError>(),
  // A recording is immutable and large, so it is not read again when a match changes.
  tagTypes: ['Matches', 'MatchList', 'Recordings'],
  endpoints: () => ({}),
});

type QueryFn<Argument, Result> = (
  argument: Argument,
  api: BaseQueryApi,
) => Promise<{ data: Result } | { error: AppError }>;

/** Adapts a service function to `queryFn`. */
export function createQueryFn<Argument, Result>(
  run: (context: AppContext, argument: Argument) => Promise<Result>,
): QueryFn<Argument, Result> {
  return async (argument, { extra }) => {
    try {
      return { data: await run(extra as AppContext, argument) };
    } catch (error) {
      return { error: toAppError(error, 'storage_error') };
    }
  };
}

/** Adapts a service function without a result. RTK Query does not accept `undefined` as data. */
export function createCommandFn<Argument>(
  run: (context: AppContext, argument: Argument) => Promise<void>,
): QueryFn<Argument, null> {
  return createQueryFn(async (context, argument: Argument) => {
    await run(context, argument);
    return null;
  });
}

export const matchRowsChanged = createAction<string[]>('localApi/matchRowsChanged');

/**
 * Reloads the queries over matches. Pass `matchIds` if no other match changed: the list then reads
 * those rows instead of every loaded page.
 */
export function invalidateMatches({ dispatch }: AppContext, matchIds?: string[]): void {
  dispatch(localApi.util.invalidateTags(matchIds ? ['Matches'] : ['Matches', 'MatchList']));
  if (matchIds) dispatch(matchRowsChanged(matchIds));
}
