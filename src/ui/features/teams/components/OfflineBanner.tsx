import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '@data/hooks';
import { refetchTeamData } from '@data/teams/commands';
import type { Resource } from '@data/teams/resources';
import { Banner } from '@ui/shared/components';

import { formatAge } from '../format';
import { useNow } from '../hooks/useNow';

interface OfflineBannerProps {
  /** The data on screen. The banner shows when any of it is offline, with the age of the oldest. */
  resources: Resource<unknown>[];
  /** Whether the screen has writes, which are disabled. */
  hasWrites?: boolean;
}

export function OfflineBanner({
  resources,
  hasWrites = false,
}: OfflineBannerProps): ReactElement | null {
  const { t } = useTranslation(['teams', 'common']);
  const dispatch = useAppDispatch();
  const nowMs = useNow();
  const offline = resources.flatMap(resource =>
    resource.status === 'ready' && resource.isOffline ? resource : [],
  );
  if (offline.length === 0) return null;

  const fetchTimesMs = offline.flatMap(({ fetchedAtMs }) => fetchedAtMs ?? []);
  const title =
    fetchTimesMs.length === 0
      ? t('offline.title')
      : t('offline.titleWithAge', { age: formatAge(Math.min(...fetchTimesMs), nowMs) });
  return (
    <Banner
      icon="cloud-off-outline"
      title={title}
      body={hasWrites ? t('offline.readOnly') : undefined}
      action={{ label: t('common:retry'), onPress: () => void dispatch(refetchTeamData()) }}
    />
  );
}
