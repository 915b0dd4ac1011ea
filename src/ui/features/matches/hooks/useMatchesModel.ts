import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useSyncNowMutation } from '@data/device/deviceApi';
import {
  selectInboxProblems,
  selectIsOnline,
  selectWatchStatus,
  type InboxProblem,
} from '@data/device/deviceSlice';
import type { WatchStatus } from '@data/gateways/watch';
import { useAppSelector } from '@data/hooks';
import type { PersonalBestMetric } from '@data/matches/lifetimeStats';
import { useGetRecentScoresQuery } from '@data/matches/matchesApi';
import { selectSession } from '@data/session/sessionSlice';
import { selectSyncStatus } from '@data/sync/syncSlice';
import { calculateFormTrend, FORM_MATCH_COUNT } from '@domain/report/formTrend';
import { showToast } from '@ui/shared/components';
import { getErrorMessage } from '@ui/shared/errors';

import type { FormCardProps } from '../components/list/FormCard';
import { useDateFormatter } from './useMatchLabels';
import { useMatchList, type MatchListState } from './useMatchList';
import { useMatchText } from './useMatchText';
import { usePersonalBests } from './usePersonalBests';

export type BackupState =
  | { status: 'signedOut' | 'expired' | 'offline' | 'syncing' | 'synced' }
  | { status: 'failed'; message: string };

export interface MatchesModel {
  list: MatchListState;
  form: FormCardProps | null;
  personalBests: Map<string, PersonalBestMetric[]>;
  backup: BackupState;
  watchStatus: WatchStatus | null;
  inboxProblems: InboxProblem[];
  isPulling: boolean;
  syncFromPull: () => void;
  syncFromButton: () => void;
}

function useBackupState(): BackupState {
  const { status } = useAppSelector(selectSession);
  const isOnline = useAppSelector(selectIsOnline);
  const { isSyncing, error } = useAppSelector(selectSyncStatus);
  if (status !== 'signedIn') return { status };
  if (!isOnline) return { status: 'offline' };
  if (error) return { status: 'failed', message: getErrorMessage(error) };
  return { status: isSyncing ? 'syncing' : 'synced' };
}

function useForm(): FormCardProps | null {
  const formatDate = useDateFormatter();
  const { data: newestFirst = [] } = useGetRecentScoresQuery(undefined, {
    selectFromResult: ({ data }) => ({ data }),
  });
  const scores = [...newestFirst].reverse();
  const trend = calculateFormTrend(scores.map(score => score.energyScore));
  if (!trend || scores.length < 2) return null;
  const points = scores
    .slice(-FORM_MATCH_COUNT)
    .map(score => ({ score: score.energyScore, day: formatDate(score, 'shortDay') }));
  return { trend, points };
}

export function useMatchesModel(): MatchesModel {
  const t = useMatchText();
  const [syncNow] = useSyncNowMutation();
  const [isPulling, setIsPulling] = useState(false);

  // The banners report a failure of this run, so its result is not needed here.
  useFocusEffect(useCallback(() => void syncNow(), [syncNow]));

  async function syncFromPull(): Promise<void> {
    setIsPulling(true);
    const { error } = await syncNow();
    setIsPulling(false);
    if (error) showToast('error', getErrorMessage(error));
  }

  async function syncFromButton(): Promise<void> {
    const { error } = await syncNow();
    if (error) showToast('error', getErrorMessage(error));
    else showToast('success', t('sync.finished'));
  }

  return {
    list: useMatchList(),
    form: useForm(),
    personalBests: usePersonalBests(),
    backup: useBackupState(),
    watchStatus: useAppSelector(selectWatchStatus),
    inboxProblems: useAppSelector(selectInboxProblems),
    isPulling,
    syncFromPull: () => void syncFromPull(),
    syncFromButton: () => void syncFromButton(),
  };
}
