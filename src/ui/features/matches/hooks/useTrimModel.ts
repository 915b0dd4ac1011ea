import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { useTrimMatchMutation } from '@data/matches/matchesApi';
import { analyzeRecording } from '@domain/analysis/analyzeRecording';
import type { MetricSource } from '@domain/comparison';
import { selectEnergyScore } from '@domain/energyScore';
import { getTrimError, MIN_TRIMMED_DURATION_SEC, normalizeTrim } from '@domain/trim';
import { showToast, type ConfirmSheetProps } from '@ui/shared/components';
import { getErrorMessage } from '@ui/shared/errors';
import { useDiscardGuard } from '@ui/shared/hooks/useDiscardGuard';

import { moveHandle, toHandles, toTrim, type TrimHandles } from '../trimHandles';
import type { MatchWithTrack } from './useMatchState';
import { useMatchText } from './useMatchText';

/** The calculation waits for the handles to rest, so that dragging stays smooth. */
const PREVIEW_DELAY_MS = 150;

export interface TrimModel {
  handles: TrimHandles;
  setHandles: (handles: TrimHandles) => void;
  setHandleTime: (index: number, timeSec: number) => void;
  /** The figures that saving would store. */
  preview: MetricSource;
  error: string | null;
  hasChanges: boolean;
  isTrimmed: boolean;
  isSaving: boolean;
  reset: () => void;
  save: () => void;
  discardSheet: ConfirmSheetProps;
}

function usePreview({ match, recording }: MatchWithTrack, handles: TrimHandles): MetricSource {
  const { gender, indoor } = match;
  const [previewedHandles, setPreviewedHandles] = useState(handles);
  useEffect(() => {
    const timeout = setTimeout(() => setPreviewedHandles(handles), PREVIEW_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [handles]);
  return useMemo(() => {
    const { figures } = analyzeRecording(recording, { gender, trim: toTrim(previewedHandles) });
    return { ...figures, indoor, energyScore: selectEnergyScore(figures, indoor) };
  }, [recording, gender, indoor, previewedHandles]);
}

export function useTrimModel(source: MatchWithTrack): TrimModel {
  const { match, recording } = source;
  const { elapsedSec } = recording;
  const t = useMatchText();
  const navigation = useNavigation();
  const [trimMatch, { isLoading: isSaving }] = useTrimMatchMutation();
  const savedHandles = toHandles(match.trim, elapsedSec);
  const [handles, setHandles] = useState(savedHandles);
  const hasChanges = !shallowEqual(handles, savedHandles);
  const guard = useDiscardGuard(hasChanges);
  const trim = normalizeTrim(toTrim(handles), elapsedSec);
  const errorCode = getTrimError(recording, toTrim(handles));

  async function saveTrim(): Promise<void> {
    const { error } = await trimMatch({ id: match.id, trim });
    if (error) return showToast('error', getErrorMessage(error));
    guard.allowLeaving();
    navigation.goBack();
    showToast('success', t(trim ? 'trim.saved' : 'trim.restored'));
  }

  return {
    handles,
    setHandles,
    setHandleTime: (index, timeSec) =>
      setHandles(current => moveHandle(current, index, timeSec, elapsedSec)),
    preview: usePreview(source, handles),
    error: errorCode && t(`trim.error.${errorCode}`, { seconds: MIN_TRIMMED_DURATION_SEC }),
    hasChanges,
    isTrimmed: trim !== null,
    isSaving,
    reset: () => setHandles(toHandles(null, elapsedSec)),
    save: () => void saveTrim(),
    discardSheet: guard.sheetProps,
  };
}
