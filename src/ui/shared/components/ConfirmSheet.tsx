import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { Banner } from './Banner';
import { BottomSheet, type SheetProps } from './BottomSheet';
import { Button } from './Button';

export interface ConfirmSheetProps extends SheetProps {
  /** What will happen or be lost. */
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** Why the last attempt failed. A toast would be hidden behind the sheet. */
  error?: string;
  children?: ReactNode;
}

export function ConfirmSheet({
  body,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = true,
  isBusy,
  error,
  children,
  ...sheet
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet {...sheet}>
      <AppText color="secondary">{body}</AppText>
      {children}
      {error ? <Banner tone="danger" icon="alert-circle-outline" title={error} /> : null}
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        isBusy={isBusy}
        onPress={onConfirm}
      />
      <Button variant="secondary" label={cancelLabel ?? t('cancel')} onPress={sheet.onClose} />
    </BottomSheet>
  );
}
