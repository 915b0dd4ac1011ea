import type { ReactElement } from 'react';

import { ConfirmSheet, showToast, type ConfirmSheetProps } from '@ui/shared/components';

import { useAction } from '../hooks/useAction';

interface ActionConfirmSheetProps extends Omit<
  ConfirmSheetProps,
  'isVisible' | 'onConfirm' | 'isBusy' | 'error'
> {
  onConfirm: () => Promise<unknown>;
  successMessage: string;
}

/** Confirms a write, and stays open with the error when it fails. Mount it to show it. */
export function ActionConfirmSheet({
  onConfirm,
  successMessage,
  ...sheet
}: ActionConfirmSheetProps): ReactElement {
  const action = useAction();

  async function confirm(): Promise<void> {
    await onConfirm();
    sheet.onClose();
    showToast('success', successMessage);
  }

  return (
    <ConfirmSheet
      {...sheet}
      isVisible
      isBusy={action.isBusy}
      error={action.error}
      onConfirm={() => action.run(confirm)}
    />
  );
}
