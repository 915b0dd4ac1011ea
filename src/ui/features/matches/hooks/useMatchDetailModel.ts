import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useSyncNowMutation } from '@data/device/deviceApi';
import { useAppSelector } from '@data/hooks';
import type { PersonalBestMetric } from '@data/matches/lifetimeStats';
import type { MatchDetail } from '@data/matches/matchQueries';
import { useDeleteMatchMutation } from '@data/matches/matchesApi';
import { selectSession } from '@data/session/sessionSlice';
import { showToast, type ConfirmSheetProps } from '@ui/shared/components';
import { getErrorMessage } from '@ui/shared/errors';

import {
  useMatchState,
  useTrackState,
  type TrackState,
  type UnavailableState,
} from './useMatchState';
import { useMatchText } from './useMatchText';
import { useMatchUpdate, type MatchUpdater } from './useMatchUpdate';
import { usePersonalBests } from './usePersonalBests';

export interface MatchDeletion {
  request: () => void;
  sheetProps: Omit<ConfirmSheetProps, 'title' | 'body' | 'confirmLabel'>;
}

export interface ReadyMatchDetail extends MatchDetail {
  status: 'ready';
  track: TrackState;
  bestMetrics: PersonalBestMetric[];
  hasAccount: boolean;
  updateMatch: MatchUpdater;
  retryBackup: () => void;
  deletion: MatchDeletion;
}

function useMatchDeletion(matchId: string): MatchDeletion {
  const t = useMatchText();
  const navigation = useNavigation();
  const [deleteMatch, result] = useDeleteMatchMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const { error } = await deleteMatch(matchId);
    if (error) return;
    navigation.goBack();
    showToast('success', t('delete.finished'));
  }

  return {
    request: () => setIsConfirming(true),
    sheetProps: {
      isVisible: isConfirming,
      isBusy: result.isLoading,
      error: result.error && getErrorMessage(result.error),
      onConfirm: () => void confirmDeletion(),
      onClose: () => {
        setIsConfirming(false);
        result.reset();
      },
    },
  };
}

export function useMatchDetailModel(matchId: string): UnavailableState | ReadyMatchDetail {
  const state = useMatchState(matchId);
  const track = useTrackState(state.status === 'ready' ? state.match : null);
  const bestMetrics = usePersonalBests().get(matchId) ?? [];
  const hasAccount = useAppSelector(selectSession).status !== 'signedOut';
  const { updateMatch } = useMatchUpdate(matchId);
  const deletion = useMatchDeletion(matchId);
  const [syncNow] = useSyncNowMutation();

  async function retryBackup(): Promise<void> {
    const { error } = await syncNow();
    if (error) showToast('error', getErrorMessage(error));
  }

  if (state.status !== 'ready') return state;
  return {
    ...state,
    track,
    bestMetrics,
    hasAccount,
    updateMatch,
    deletion,
    retryBackup: () => void retryBackup(),
  };
}
