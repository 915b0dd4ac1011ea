import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { UnavailableResource } from '@data/teams/resources';
import { Button, EmptyState, ErrorState, Skeleton, SkeletonBlock } from '@ui/shared/components';
import { getErrorMessage } from '@ui/shared/errors';

import { SignInPrompt } from './SignInPrompt';

interface ResourceFallbackProps {
  resource: UnavailableResource;
  /** The heights of the blocks that the content will consist of. */
  skeletonHeights: number[];
  /** What was not found. */
  subject?: 'detail' | 'session' | 'scoreboard';
}

/** The signed-out, loading, not-found and error states of a team resource. */
export function ResourceFallback({
  resource,
  skeletonHeights,
  subject = 'detail',
}: ResourceFallbackProps): ReactElement {
  const { t } = useTranslation(['teams', 'common']);
  const navigation = useNavigation();

  switch (resource.status) {
    case 'signedOut':
      return <SignInPrompt />;
    case 'loading':
      return (
        <Skeleton>
          {skeletonHeights.map((height, index) => (
            <SkeletonBlock key={index} height={height} />
          ))}
        </Skeleton>
      );
    case 'notFound':
      return (
        <EmptyState
          icon="whistle-outline"
          title={t(`${subject}.notFoundTitle`)}
          body={t(`${subject}.notFoundBody`)}
        >
          <Button label={t('goBack')} onPress={navigation.goBack} />
        </EmptyState>
      );
    case 'failed':
      if (resource.error.code !== 'network_error') {
        return <ErrorState message={getErrorMessage(resource.error)} onRetry={resource.refetch} />;
      }
      return (
        <EmptyState
          icon="cloud-off-outline"
          title={t('offline.notCachedTitle')}
          body={t('offline.notCachedBody')}
        >
          <Button
            variant="secondary"
            icon="refresh"
            label={t('common:retry')}
            onPress={resource.refetch}
          />
        </EmptyState>
      );
  }
}
