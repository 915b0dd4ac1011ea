import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import type { Metric } from '@domain/comparison';
import type { Match } from '@domain/types';
import { formatMetric, HeatLayer, joinDetails, Pitch, useMatchText } from '@ui/features/matches';
import { formatMatchDate } from '@ui/shared/format';

import { CardFigures } from './CardFigures';
import { CardFrame } from './CardFrame';
import { useCardScale } from './cardLayout';
import { CardScore } from './CardScore';

const BODY_METRICS: Metric[] = ['avgHr', 'maxHr', 'activeKcal', 'durationSec'];
const TRACK_METRICS: Metric[] = ['distanceM', 'topSpeedKmh', 'sprintCount'];

interface MatchCardProps {
  ref: Ref<View>;
  match: Match;
  playerName: string;
  /** False hides the GPS figures. */
  hasRoute: boolean;
  /** Null unless the player has added the heatmap. */
  heatPaths: string[] | null;
}

export function MatchCard({
  ref,
  match,
  playerName,
  hasRoute,
  heatPaths,
}: MatchCardProps): ReactElement {
  const t = useMatchText();
  const { t: transferText } = useTranslation('transfer');
  const scale = useCardScale();
  const { energyScore: score } = match;

  const scoreLabel = t(match.indoor ? 'indoorEstimate' : 'metric.energyScore');
  return (
    <CardFrame
      ref={ref}
      heading={match.title ?? t(`common:sport.${match.sport}`)}
      details={joinDetails(
        formatMatchDate(match, 'dayWithYear'),
        formatMetric('durationSec', match.durationSec, t),
      )}
      playerName={playerName}
      backdrop={heatPaths ? 'night' : 'grass'}
      badge={heatPaths && <CardScore score={score} diameter={56} />}
    >
      {heatPaths ? (
        <Pitch
          sport={match.sport}
          label={transferText('share.heatmapLabel')}
          style={{ borderRadius: scale(14) }}
        >
          <HeatLayer paths={heatPaths} />
        </Pitch>
      ) : (
        <CardScore
          score={score}
          diameter={196}
          label={score === null ? t('common:noScore') : scoreLabel}
        />
      )}
      <CardFigures match={match} metrics={hasRoute ? TRACK_METRICS : BODY_METRICS} />
    </CardFrame>
  );
}
