import { useState, type ReactElement } from 'react';

import { METRICS } from '@domain/comparison';
import {
  AppText,
  Button,
  Card,
  EmptyState,
  IconButton,
  Screen,
  ScreenHeader,
} from '@ui/shared/components';
import type { ScreenProps } from '@ui/shared/navigation';

import { MatchPickerSheet } from '../components/compare/MatchPickerSheet';
import { ScoreComparison, type ComparisonSide } from '../components/compare/ScoreComparison';
import { ComparisonRow } from '../components/ComparisonRow';
import { UnavailableScreen } from '../components/UnavailableScreen';
import { useCompareModel, type ReadyComparison } from '../hooks/useCompareModel';
import { useDateFormatter } from '../hooks/useMatchLabels';
import { useMatchText } from '../hooks/useMatchText';
import { readComparableMetrics } from '../metricFormat';

const ROW_METRICS = [
  ...METRICS.filter(metric => metric !== 'energyScore' && metric !== 'durationSec'),
  'durationSec',
] as const;

interface ComparisonProps extends ReadyComparison {
  onChange: (ids: { matchId: string; otherMatchId: string }) => void;
}

function Comparison({ match, otherMatch, list, onChange }: ComparisonProps): ReactElement {
  const t = useMatchText();
  const formatDate = useDateFormatter();
  const [pickedSide, setPickedSide] = useState<ComparisonSide | null>(null);
  const ids = { matchId: match.id, otherMatchId: otherMatch.id };
  const swapSides = (): void => onChange({ matchId: otherMatch.id, otherMatchId: match.id });
  const readings = readComparableMetrics(match, otherMatch, ROW_METRICS, t);

  function selectMatch(id: string): void {
    const isLeft = pickedSide === 'left';
    setPickedSide(null);
    if (id === (isLeft ? otherMatch.id : match.id)) swapSides();
    else onChange(isLeft ? { ...ids, matchId: id } : { ...ids, otherMatchId: id });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('compare.title')}
          subtitle={t('compare.subtitle')}
          actions={
            <IconButton icon="swap-horizontal" label={t('compare.swap')} onPress={swapSides} />
          }
        />
      }
    >
      <ScoreComparison match={match} otherMatch={otherMatch} onPressSide={setPickedSide} />
      <Card>
        {readings.map(reading => (
          <ComparisonRow
            key={reading.metric}
            reading={reading}
            valueName={formatDate(match, 'shortDay')}
            baselineName={formatDate(otherMatch, 'shortDay')}
          />
        ))}
      </Card>
      {(match.indoor || otherMatch.indoor) && (
        <AppText variant="caption" color="secondary">
          {t('compare.indoorNote')}
        </AppText>
      )}
      {[match, otherMatch].some(side => side.speedEstimated && !side.indoor) && (
        <AppText variant="caption" color="secondary">
          {t('compare.estimatedNote')}
        </AppText>
      )}
      <MatchPickerSheet
        isVisible={pickedSide !== null}
        list={list}
        selectedId={pickedSide === 'left' ? match.id : otherMatch.id}
        onSelect={selectMatch}
        onClose={() => setPickedSide(null)}
      />
    </Screen>
  );
}

export function CompareScreen({ route, navigation }: ScreenProps<'Compare'>): ReactElement {
  const t = useMatchText();
  const model = useCompareModel(route.params.matchId, route.params.otherMatchId);
  const title = t('compare.title');
  if (model.status === 'ready') return <Comparison {...model} onChange={navigation.setParams} />;
  if (model.status !== 'soleMatch') {
    return <UnavailableScreen title={title} state={model} skeletonHeights={[168, 480]} />;
  }
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <EmptyState
        icon="compare-horizontal"
        title={t('compare.emptyTitle')}
        body={t('compare.emptyBody')}
      >
        <Button
          variant="secondary"
          label={t('list.import')}
          onPress={() => navigation.navigate('Import')}
        />
      </EmptyState>
    </Screen>
  );
}
