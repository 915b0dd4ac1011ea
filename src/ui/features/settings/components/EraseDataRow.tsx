import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEraseDeviceDataMutation } from '@data/device/deviceApi';
import { useAppSelector } from '@data/hooks';
import { useGetBackupSummaryQuery } from '@data/session/sessionApi';
import { selectAccountId } from '@data/session/sessionSlice';
import { Banner, ConfirmSheet, ListRow } from '@ui/shared/components';
import { getErrorMessage } from '@ui/shared/errors';

export function EraseDataRow(): ReactElement {
  const { t } = useTranslation('settings');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isSignedIn = useAppSelector(selectAccountId) !== null;
  const { unrecoverableCount = 0, pendingChangeCount = 0 } = useGetBackupSummaryQuery().data ?? {};
  const [eraseDeviceData, { isLoading, error }] = useEraseDeviceDataMutation();
  return (
    <>
      <ListRow
        isDestructive
        icon="trash-can-outline"
        title={t('erase.title')}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        isVisible={isSheetVisible}
        title={t('erase.confirmTitle')}
        body={t(isSignedIn ? 'erase.bodySignedIn' : 'erase.body')}
        confirmLabel={t('erase.confirm')}
        isBusy={isLoading}
        error={error && getErrorMessage(error)}
        onConfirm={() => void eraseDeviceData()}
        onClose={() => setIsSheetVisible(false)}
      >
        {unrecoverableCount > 0 && (
          <Banner
            icon="alert"
            title={t('erase.loss', { count: unrecoverableCount })}
            body={t('erase.lossAdvice')}
          />
        )}
        {pendingChangeCount > 0 && (
          <Banner icon="alert" title={t('erase.unsent')} body={t('erase.unsentAdvice')} />
        )}
      </ConfirmSheet>
    </>
  );
}
