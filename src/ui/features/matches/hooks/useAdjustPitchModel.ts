import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import type { PitchAdjustment } from '@domain/types';
import { showToast, type ConfirmSheetProps } from '@ui/shared/components';
import { useDiscardGuard } from '@ui/shared/hooks/useDiscardGuard';

import { roundPitch, transformPitch, type PitchTransform } from '../pitchTransform';
import type { MatchWithTrack } from './useMatchState';
import { useMatchText } from './useMatchText';
import { useMatchUpdate } from './useMatchUpdate';

export interface AdjustPitchModel {
  /** The pitch when the editor opened. The view stays centred on it and parallel to it. */
  initialPitch: PitchAdjustment;
  pitch: PitchAdjustment;
  applyTransform: (transform: PitchTransform) => void;
  canReset: boolean;
  canSave: boolean;
  isSaving: boolean;
  reset: () => void;
  save: () => void;
  discardSheet: ConfirmSheetProps;
}

export function useAdjustPitchModel(
  { match, report, effectivePitch }: MatchWithTrack,
  currentPitch: PitchAdjustment,
): AdjustPitchModel {
  const t = useMatchText();
  const navigation = useNavigation();
  const { updateMatch, isUpdating } = useMatchUpdate(match.id);
  const [initialPitch] = useState(currentPitch);
  const [pitch, setPitch] = useState(initialPitch);
  const fittedPitch = report.fittedPitch ?? initialPitch;
  // Only Reset brings back this very object, and saving it removes the match's adjustment.
  const removesAdjustment = pitch === fittedPitch && match.pitchAdjustment !== null;
  const hasChanges = !shallowEqual(roundPitch(pitch), roundPitch(initialPitch));
  const guard = useDiscardGuard(hasChanges);

  async function savePitch(): Promise<void> {
    const pitchAdjustment = removesAdjustment ? null : roundPitch(pitch);
    if (!(await updateMatch({ pitchAdjustment }))) return;
    guard.allowLeaving();
    navigation.goBack();
    showToast('success', t(removesAdjustment ? 'adjust.removed' : 'adjust.saved'));
  }

  return {
    initialPitch,
    pitch,
    applyTransform: transform =>
      setPitch(current => transformPitch(current, transform, initialPitch.bearingDeg)),
    canReset: pitch !== fittedPitch,
    // Saving an unchanged approximate pitch confirms that it is right.
    canSave: hasChanges || removesAdjustment || effectivePitch === null,
    isSaving: isUpdating,
    reset: () => setPitch(fittedPitch),
    save: () => void savePitch(),
    discardSheet: guard.sheetProps,
  };
}
