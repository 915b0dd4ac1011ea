import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Match } from '@domain/types';
import { ListRow, RowGroup } from '@ui/shared/components';

import { useMatchText } from '../../hooks/useMatchText';

/** The screens that go deeper into a match. */
export function MatchLinks({ match }: { match: Match }): ReactElement {
  const t = useMatchText();
  const navigation = useNavigation();
  const params = { matchId: match.id };
  return (
    <RowGroup>
      {match.energyScore !== null && (
        <ListRow
          icon="chart-bar"
          title={t('breakdown.title')}
          onPress={() => navigation.navigate('MatchBreakdown', params)}
        />
      )}
      {!match.indoor && match.sprintCount > 0 && (
        <ListRow
          icon="run-fast"
          title={t('sprints.link')}
          value={String(match.sprintCount)}
          onPress={() => navigation.navigate('MatchSprints', params)}
        />
      )}
      <ListRow
        icon="help-circle-outline"
        title={t('guide.title')}
        onPress={() => navigation.navigate('MetricGuide', params)}
      />
    </RowGroup>
  );
}
