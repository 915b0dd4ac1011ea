import { useState } from 'react';

import { useDiscardInboxFileMutation, useSyncNowMutation } from '@data/device/deviceApi';
import { selectInboxProblems, type InboxProblem } from '@data/device/deviceSlice';
import { useAppSelector } from '@data/hooks';
import type { ConfirmSheetProps } from '@ui/shared/components';
import { getErrorMessage } from '@ui/shared/errors';

interface InboxProblemsModel {
  problems: InboxProblem[];
  isRetrying: boolean;
  retry: () => void;
  requestDiscard: (fileName: string) => void;
  discardSheet: Omit<ConfirmSheetProps, 'title' | 'body' | 'confirmLabel'>;
}

export function useInboxProblemsModel(): InboxProblemsModel {
  const [syncNow, { isLoading: isRetrying }] = useSyncNowMutation();
  const [discardFile, discard] = useDiscardInboxFileMutation();
  const [selectedFileName, setSelectedFileName] = useState<string | null>(null);

  function closeSheet(): void {
    setSelectedFileName(null);
    discard.reset();
  }

  async function confirmDiscard(): Promise<void> {
    if (selectedFileName === null) return;
    const { error } = await discardFile(selectedFileName);
    if (!error) closeSheet();
  }

  return {
    problems: useAppSelector(selectInboxProblems),
    isRetrying,
    retry: () => void syncNow(),
    requestDiscard: setSelectedFileName,
    discardSheet: {
      isVisible: selectedFileName !== null,
      isBusy: discard.isLoading,
      error: discard.error && getErrorMessage(discard.error),
      onConfirm: () => void confirmDiscard(),
      onClose: closeSheet,
    },
  };
}
