import { weakMapMemoize } from '@reduxjs/toolkit';
import { skipToken } from '@reduxjs/toolkit/query';
import { useDeferredValue } from 'react';

import type { ErrorCode } from '@data/errors';
import type { MatchDetail } from '@data/matches/matchQueries';
import { useGetMatchQuery, useGetMatchRecordingQuery } from '@data/matches/matchesApi';
import { buildMatchReport, type MatchReport } from '@domain/report/matchReport';
import type { Gender, Match, Recording, Sport, Trim } from '@domain/types';
import { getErrorMessage } from '@ui/shared/errors';

import { useMatchText } from './useMatchText';

/** Any other failure to load a recording is a failure to download it. */
const UNREADABLE_CODES: unknown[] = [
  'recording_corrupt',
  'recording_too_new',
  'storage_error',
] satisfies ErrorCode[];

export type PendingState =
  { status: 'loading' } | { status: 'failed'; title?: string; message: string; retry: () => void };

export type UnavailableState = PendingState | { status: 'deleted' };

export type MatchState = UnavailableState | ({ status: 'ready' } & MatchDetail);

export interface Track {
  recording: Recording;
  report: MatchReport;
}

export type TrackState = PendingState | ({ status: 'ready' } & Track);

export type MatchWithTrack = MatchDetail & Track;

/** The stored figures of a match. It stays loading while `matchId` is undefined. */
export function useMatchState(matchId: string | undefined): MatchState {
  const { data, error, refetch } = useGetMatchQuery(matchId ?? skipToken, {
    // Every change to any match reloads this query. Only a different result causes a render.
    selectFromResult: result => ({
      data: result.data,
      error: result.currentData === undefined ? result.error : undefined,
    }),
  });
  if (error) {
    return { status: 'failed', message: getErrorMessage(error), retry: refetch };
  }
  if (data === null) return { status: 'deleted' };
  // After `matchId` changes, `data` is the earlier match until the new one is read.
  return data ? { status: 'ready', ...data } : { status: 'loading' };
}

/** Every screen of a match shares one report, which is released together with the recording. */
const getReport = weakMapMemoize(
  (recording: Recording, gender: Gender, trim: Trim | null, sport: Sport) =>
    buildMatchReport(recording, { gender, trim, sport }),
);

/** The recording of a match and the views calculated from it. */
export function useTrackState(match: Match | null): TrackState {
  const t = useMatchText();
  const { currentData, error, isFetching, refetch } = useGetMatchRecordingQuery(
    match?.id ?? skipToken,
  );
  // The first render omits the calculation even for a cached recording, so the screen opens at once.
  const recording = useDeferredValue(currentData ?? null, null);
  if (match && recording?.id === match.id) {
    const report = getReport(recording, match.gender, match.trim, match.sport);
    return { status: 'ready', recording, report };
  }
  if (error && !isFetching) {
    const title = t(
      UNREADABLE_CODES.includes(error.code) ? 'recording.unreadable' : 'recording.notDownloaded',
    );
    return { status: 'failed', title, message: getErrorMessage(error), retry: refetch };
  }
  return { status: 'loading' };
}

/** For the screens that have nothing to show without the recording. */
export function useMatchWithTrackState(
  matchId: string,
): UnavailableState | ({ status: 'ready' } & MatchWithTrack) {
  const matchState = useMatchState(matchId);
  const trackState = useTrackState(matchState.status === 'ready' ? matchState.match : null);
  if (matchState.status !== 'ready') return matchState;
  return trackState.status === 'ready' ? { ...matchState, ...trackState } : trackState;
}

/** Active minutes before half-time, or null without a half-time or before the recording is read. */
export function getHalfTimeMinute(track: TrackState): number | null {
  const halfTime = track.status === 'ready' ? track.report.halfTime : null;
  return halfTime && halfTime.activeSec / 60;
}
