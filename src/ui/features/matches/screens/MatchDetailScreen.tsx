import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MatchScoreboardLinks } from '@ui/features/teams';
import { IconButton, Screen, ScreenHeader } from '@ui/shared/components';
import type { ScreenProps } from '@ui/shared/navigation';

import { MinuteChart } from '../components/charts/MinuteChart';
import { HeartRateCard } from '../components/detail/HeartRateCard';
import { MatchLinks } from '../components/detail/MatchLinks';
import { MatchNotices } from '../components/detail/MatchNotices';
import { MatchOptions } from '../components/detail/MatchOptions';
import { MetricTiles } from '../components/detail/MetricTiles';
import { PitchCard } from '../components/detail/PitchCard';
import { ScoreCard } from '../components/detail/ScoreCard';
import { UnavailableScreen } from '../components/UnavailableScreen';
import { useMatchDetailModel, type ReadyMatchDetail } from '../hooks/useMatchDetailModel';
import { useMatchLabels } from '../hooks/useMatchLabels';
import { getHalfTimeMinute } from '../hooks/useMatchState';
import { useMatchText } from '../hooks/useMatchText';

const MAIN_TILES = [
  ['distanceM', 'topSpeedKmh'],
  ['sprintCount', 'hsrCount'],
] as const;
const FURTHER_TILES = [
  ['accelCount', 'decelCount', 'directionChanges'],
  ['hsrDistanceM', 'durationSec'],
] as const;
const INDOOR_TILES = [
  ['durationSec', 'activeKcal'],
  ['avgHr', 'maxHr'],
] as const;

function MatchReportView(model: ReadyMatchDetail): ReactElement {
  const t = useMatchText();
  const navigation = useNavigation();
  const { match, track } = model;
  const { heading, details } = useMatchLabels(match);
  const params = { matchId: match.id };
  const showsTrack = !match.indoor && match.outdoorScore !== null;
  const shareButton = (
    <IconButton
      icon="share-variant"
      label={t('share')}
      onPress={() => navigation.navigate('ShareMatch', params)}
    />
  );
  return (
    <Screen header={<ScreenHeader title={heading} subtitle={details} actions={shareButton} />}>
      <MatchNotices {...model} />
      <ScoreCard
        {...model}
        isPersonalBest={model.bestMetrics.includes('energyScore')}
        onExplain={() => navigation.navigate('MetricGuide', params)}
        onCompare={() => navigation.navigate('Compare', params)}
      />
      <MetricTiles {...model} rows={showsTrack ? MAIN_TILES : INDOOR_TILES} />
      {showsTrack && (
        <>
          <PitchCard {...model} />
          <MetricTiles {...model} rows={FURTHER_TILES} />
          <MinuteChart minuteStats={model.minuteStats} halfTimeMinute={getHalfTimeMinute(track)} />
        </>
      )}
      {(showsTrack || match.avgHr !== null) && <HeartRateCard {...model} showsTrack={showsTrack} />}
      <MatchScoreboardLinks matchId={match.id} />
      <MatchLinks match={match} />
      <MatchOptions {...model} />
    </Screen>
  );
}

export function MatchDetailScreen({ route }: ScreenProps<'MatchDetail'>): ReactElement {
  const t = useMatchText();
  const model = useMatchDetailModel(route.params.matchId);
  if (model.status !== 'ready') {
    return <UnavailableScreen title={t('match')} state={model} skeletonHeights={[190, 190, 340]} />;
  }
  return <MatchReportView key={model.match.id} {...model} />;
}
