import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, EmptyState, ErrorState, Skeleton, SkeletonBlock } from '@ui/shared/components';

import type { MatchListState } from '../../hooks/useMatchList';
import { useMatchText } from '../../hooks/useMatchText';

const SKELETON_ROW_COUNT = 4;

/** Shown in place of the rows while there is none. */
export function MatchListPlaceholder({ list }: { list: MatchListState }): ReactElement {
  const t = useMatchText();
  const navigation = useNavigation();
  if (list.status === 'failed') return <ErrorState message={list.message} onRetry={list.retry} />;
  if (list.status === 'loading') {
    return (
      <Skeleton>
        <SkeletonBlock height={180} />
        <SkeletonBlock height={14} width={88} />
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <SkeletonBlock key={index} height={85} />
        ))}
      </Skeleton>
    );
  }
  return (
    <EmptyState icon="watch" title={t('list.emptyTitle')} body={t('list.emptyBody')}>
      <Button
        variant="secondary"
        label={t('list.import')}
        onPress={() => navigation.navigate('Import')}
      />
    </EmptyState>
  );
}
