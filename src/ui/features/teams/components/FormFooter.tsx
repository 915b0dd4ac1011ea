import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectIsOnline } from '@data/device/deviceSlice';
import { useAppSelector } from '@data/hooks';
import { useTeams } from '@data/teams/queries';
import { Banner, Button } from '@ui/shared/components';

interface FormFooterProps {
  label: string;
  onSubmit: () => void;
  isBusy: boolean;
  error?: string;
  isDisabled?: boolean;
  hasDraft?: boolean;
}

/** The submit button of a team form, below the reason why it is disabled or why it failed. */
export function FormFooter({
  label,
  onSubmit,
  isBusy,
  error,
  isDisabled = false,
  hasDraft = false,
}: FormFooterProps): ReactElement {
  const { t } = useTranslation('teams');
  const teams = useTeams();
  const isOffline =
    !useAppSelector(selectIsOnline) || (teams.status === 'ready' && teams.isOffline);
  return (
    <>
      {isOffline && (
        <Banner
          icon="cloud-off-outline"
          title={t('offline.title')}
          body={t(hasDraft ? 'offline.draftKept' : 'offline.readOnly')}
        />
      )}
      {!isOffline && error ? (
        <Banner tone="danger" icon="alert-circle-outline" title={error} />
      ) : null}
      <Button
        label={label}
        isBusy={isBusy}
        isDisabled={isDisabled || isOffline}
        onPress={onSubmit}
      />
    </>
  );
}
