import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Pagination } from '@data/teams/resources';
import { Button } from '@ui/shared/components';

export function ShowMoreButton({
  list,
}: {
  list: Pagination & { isOffline: boolean };
}): ReactElement | null {
  const { t } = useTranslation('teams');
  if (!list.hasNextPage) return null;
  return (
    <Button
      variant="secondary"
      label={t('showMore')}
      isBusy={list.isFetchingNextPage}
      isDisabled={list.isOffline}
      onPress={list.fetchNextPage}
    />
  );
}
