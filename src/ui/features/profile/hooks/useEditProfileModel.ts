import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAppSelector, useAppStore } from '@data/hooks';
import {
  matchesApi,
  useCountOtherGenderMatchesQuery,
  useRecalculateMatchesMutation,
} from '@data/matches/matchesApi';
import { useSaveProfileMutation } from '@data/preferences/preferencesApi';
import { selectProfile } from '@data/preferences/preferencesSlice';
import type { ProfileForm } from '@domain/text';
import { showToast, type ConfirmSheetProps } from '@ui/shared/components';
import { showErrorToast } from '@ui/shared/errorToast';
import { useDiscardGuard } from '@ui/shared/hooks/useDiscardGuard';
import { useProfileForm } from '@ui/shared/profileForm';

interface EditProfileModel {
  control: Control<ProfileForm>;
  isSaving: boolean;
  save: () => Promise<void>;
  /** The matches that were calculated for the other gender than the saved one. */
  outdatedMatchCount: number;
  offerRecalculation: () => void;
  recalculationSheet: ConfirmSheetProps;
  discardSheet: ConfirmSheetProps;
}

export function useEditProfileModel(): EditProfileModel {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const { dispatch } = useAppStore();
  const profile = useAppSelector(selectProfile);
  const form = useProfileForm(profile);
  const guard = useDiscardGuard(form.formState.isDirty);
  const [saveProfile] = useSaveProfileMutation();
  const [recalculateMatches, recalculation] = useRecalculateMatchesMutation();
  const { currentData: outdatedMatchCount = 0 } = useCountOtherGenderMatchesQuery(
    profile?.gender ?? skipToken,
  );
  const [offeredMatchCount, setOfferedMatchCount] = useState(0);

  function leaveScreen(): void {
    setOfferedMatchCount(0);
    guard.allowLeaving();
    navigation.goBack();
  }

  async function submitProfile(fields: ProfileForm): Promise<void> {
    const { error } = await saveProfile(fields);
    if (error) return showErrorToast(error);
    form.reset(fields);
    const { data: matchCount = 0 } = await dispatch(
      matchesApi.endpoints.countOtherGenderMatches.initiate(fields.gender, { subscribe: false }),
    );
    if (fields.gender !== profile?.gender && matchCount > 0)
      return setOfferedMatchCount(matchCount);
    showToast('success', t('saved'));
    leaveScreen();
  }

  async function confirmRecalculation(): Promise<void> {
    if (!profile) return;
    const { data, error } = await recalculateMatches(profile.gender);
    if (!data) showErrorToast(error);
    else if (data.skippedCount === 0) showToast('success', t('recalculate.done'));
    else showToast('error', t('recalculate.incomplete', { count: data.skippedCount }));
    leaveScreen();
  }

  return {
    control: form.control,
    isSaving: form.formState.isSubmitting,
    save: form.handleSubmit(submitProfile),
    outdatedMatchCount: form.formState.isDirty ? 0 : outdatedMatchCount,
    offerRecalculation: () => setOfferedMatchCount(outdatedMatchCount),
    discardSheet: guard.sheetProps,
    recalculationSheet: {
      isVisible: offeredMatchCount > 0,
      isDestructive: false,
      isBusy: recalculation.isLoading,
      title: t('recalculate.title'),
      body: t('recalculate.body', { count: offeredMatchCount }),
      confirmLabel: t('recalculate.confirm'),
      cancelLabel: t('recalculate.cancel'),
      onConfirm: confirmRecalculation,
      onClose: () => {
        if (!recalculation.isLoading) leaveScreen();
      },
    },
  };
}
