import { addListener } from '@reduxjs/toolkit';

import type { Gender, Recording } from '@domain/types';

import type { AppContext } from '../context';
import { createCommandFn, createQueryFn, localApi, matchRowsChanged } from '../localApi';
import { loadRecording } from '../recordings/loadRecording';
import type { AppDispatch } from '../store';
import { getLifetimeStats, type LifetimeStats } from './lifetimeStats';
import {
  countOtherGenderMatches,
  deleteMatch,
  recalculateMatches,
  shareAllMatches,
  trimMatch,
  updateMatch,
  type MatchUpdate,
  type RecalculationResult,
  type TrimUpdate,
} from './matchCommands';
import {
  findListItems,
  FIRST_PAGE_CURSOR,
  getMatchDetail,
  listMatches,
  listRecentScores,
  type MatchCursor,
  type MatchDetail,
  type MatchPage,
  type RecentScore,
} from './matchQueries';
import { replaceListItems } from './replaceListItems';

const RECORDING_CACHE_SEC = 10;

/** The commands invalidate the tags themselves, as the inbox and sync do. */
export const matchesApi = localApi.injectEndpoints({
  endpoints: build => ({
    listMatches: build.infiniteQuery<MatchPage, void, MatchCursor>({
      infiniteQueryOptions: {
        initialPageParam: FIRST_PAGE_CURSOR,
        getNextPageParam: page => page.nextCursor,
      },
      queryFn: ({ pageParam }, api) => createQueryFn(listMatches)(pageParam, api),
      providesTags: ['MatchList'],
      async onCacheEntryAdded(_argument, api) {
        const context = api.extra as AppContext;

        async function refreshRows(matchIds: string[]): Promise<void> {
          const items = await findListItems(context, matchIds).catch(() => null);
          // A pending read would overwrite the new rows. A full reload also reports a failed read.
          const { data, isSuccess } = api.getCacheEntry();
          const pages = items && isSuccess && replaceListItems(data.pages, matchIds, items);
          if (pages) api.updateCachedData(({ pageParams }) => ({ pages, pageParams }));
          else api.dispatch(localApi.util.invalidateTags(['MatchList']));
        }

        const removeListener = (api.dispatch as AppDispatch)(
          addListener({
            actionCreator: matchRowsChanged,
            effect: ({ payload }) => refreshRows(payload),
          }),
        );
        await api.cacheEntryRemoved;
        removeListener();
      },
    }),
    getMatch: build.query<MatchDetail | null, string>({
      queryFn: createQueryFn(getMatchDetail),
      providesTags: ['Matches'],
    }),
    /** Downloads the recording of a restored match if it is not on the phone yet. */
    getMatchRecording: build.query<Recording, string>({
      queryFn: createQueryFn(loadRecording),
      providesTags: (_recording, _error, id) => [{ type: 'Recordings', id }],
      keepUnusedDataFor: RECORDING_CACHE_SEC,
    }),
    getRecentScores: build.query<RecentScore[], void>({
      queryFn: createQueryFn(listRecentScores),
      providesTags: ['Matches'],
    }),
    getLifetimeStats: build.query<LifetimeStats, void>({
      queryFn: createQueryFn(getLifetimeStats),
      providesTags: ['Matches'],
    }),
    countOtherGenderMatches: build.query<number, Gender>({
      queryFn: createQueryFn(countOtherGenderMatches),
      providesTags: ['Matches'],
    }),
    updateMatch: build.mutation<null, MatchUpdate>({ queryFn: createCommandFn(updateMatch) }),
    trimMatch: build.mutation<null, TrimUpdate>({ queryFn: createCommandFn(trimMatch) }),
    deleteMatch: build.mutation<null, string>({ queryFn: createCommandFn(deleteMatch) }),
    recalculateMatches: build.mutation<RecalculationResult, Gender>({
      queryFn: createQueryFn(recalculateMatches),
    }),
    shareAllMatches: build.mutation<null, void>({ queryFn: createCommandFn(shareAllMatches) }),
  }),
});

export const {
  useListMatchesInfiniteQuery,
  useGetMatchQuery,
  useGetMatchRecordingQuery,
  useGetRecentScoresQuery,
  useGetLifetimeStatsQuery,
  useCountOtherGenderMatchesQuery,
  useUpdateMatchMutation,
  useTrimMatchMutation,
  useDeleteMatchMutation,
  useRecalculateMatchesMutation,
  useShareAllMatchesMutation,
} = matchesApi;
