import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import {
  Button,
  EmptyState,
  ErrorState,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonBlock,
} from '@ui/shared/components';

import type { UnavailableState } from '../hooks/useMatchState';
import { useMatchText } from '../hooks/useMatchText';

interface UnavailableScreenProps {
  title: string;
  state: UnavailableState;
  /** The heights of the cards that are loading. */
  skeletonHeights: number[];
}

/** Any screen of a match while that match is loading, unreadable or deleted. */
export function UnavailableScreen({
  title,
  state,
  skeletonHeights,
}: UnavailableScreenProps): ReactElement {
  const t = useMatchText();
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader title={title} />}>
      {state.status === 'loading' && (
        <Skeleton>
          {skeletonHeights.map((height, index) => (
            <SkeletonBlock key={index} height={height} />
          ))}
        </Skeleton>
      )}
      {state.status === 'failed' && (
        <ErrorState title={state.title} message={state.message} onRetry={state.retry} />
      )}
      {state.status === 'deleted' && (
        <EmptyState icon="delete-empty-outline" title={t('deleted.title')} body={t('deleted.body')}>
          <Button
            variant="secondary"
            label={t('backToMatches')}
            onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Matches' }))}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
