import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { selectIsOnline } from '@data/device/deviceSlice';
import { useAppSelector, useAppStore } from '@data/hooks';
import { useDeleteAccountMutation, useGetBackupSummaryQuery } from '@data/session/sessionApi';
import { selectSession } from '@data/session/sessionSlice';
import { showToast, type ConfirmSheetProps } from '@ui/shared/components';
import { getErrorMessage } from '@ui/shared/errors';
import { showErrorToast } from '@ui/shared/errorToast';

type DeleteAccountModel =
  | { state: 'signedOut' }
  | {
      state: 'ready';
      email: string | null;
      isOnline: boolean;
      erasesDeviceData: boolean;
      setErasesDeviceData: (erasesDeviceData: boolean) => void;
      requestConfirmation: () => void;
      confirmationSheet: ConfirmSheetProps;
    };

export function useDeleteAccountModel(): DeleteAccountModel {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const { getState } = useAppStore();
  const session = useAppSelector(selectSession);
  const isOnline = useAppSelector(selectIsOnline);
  const [erasesDeviceData, setErasesDeviceData] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteAccount, deletion] = useDeleteAccountMutation();
  const { data: summary } = useGetBackupSummaryQuery();
  const eraseKey = summary?.hiddenCount ? 'deletion.confirmEraseHidden' : 'deletion.confirmErase';

  async function confirmDeletion(): Promise<void> {
    const { error } = await deleteAccount({ erasesDeviceData });
    // While the session lasts, the sheet is open and shows the error itself.
    if (error && selectSession(getState()).status === 'signedIn') return;
    setIsConfirming(false);
    if (error) return showErrorToast(error);
    showToast('success', t('deletion.finished'));
    // Erasing the profile has already replaced this screen with onboarding.
    if (!erasesDeviceData) navigation.goBack();
  }

  if (session.status !== 'signedIn' && !deletion.isLoading && !deletion.isSuccess) {
    return { state: 'signedOut' };
  }
  return {
    state: 'ready',
    email: session.status === 'signedIn' ? session.email : null,
    isOnline,
    erasesDeviceData,
    setErasesDeviceData,
    requestConfirmation: () => {
      deletion.reset();
      setIsConfirming(true);
    },
    confirmationSheet: {
      isVisible: isConfirming,
      isBusy: deletion.isLoading,
      title: t('deletion.confirmTitle'),
      body: t(erasesDeviceData ? eraseKey : 'deletion.confirmKeep'),
      confirmLabel: t('deletion.confirm'),
      error: deletion.error && getErrorMessage(deletion.error),
      onConfirm: confirmDeletion,
      onClose: () => setIsConfirming(deletion.isLoading),
    },
  };
}
