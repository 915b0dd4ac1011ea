import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetBackupSummaryQuery, useSignOutMutation } from '@data/session/sessionApi';
import { Banner, ConfirmSheet, ListRow, showToast } from '@ui/shared/components';
import { getErrorMessage } from '@ui/shared/errors';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation('auth');
  const [isConfirming, setIsConfirming] = useState(false);
  const [signOut, { isLoading, error }] = useSignOutMutation();
  const { data: summary } = useGetBackupSummaryQuery();
  const unsentCount = summary ? summary.pendingUploadCount + summary.pendingChangeCount : 0;

  async function confirmSignOut(): Promise<void> {
    const result = await signOut();
    if (!result.error) showToast('success', t('account.signedOut'));
  }

  return (
    <>
      <ListRow
        icon="logout"
        title={t('account.signOut')}
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive={false}
        isBusy={isLoading}
        title={t('account.signOutTitle')}
        body={t('account.signOutBody')}
        confirmLabel={t('account.signOutConfirm')}
        error={error && getErrorMessage(error)}
        onConfirm={confirmSignOut}
        onClose={() => setIsConfirming(false)}
      >
        {unsentCount > 0 && (
          <Banner icon="cloud-alert-outline" title={t('account.unsent', { count: unsentCount })} />
        )}
      </ConfirmSheet>
    </>
  );
}
