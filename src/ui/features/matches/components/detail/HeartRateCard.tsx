import type { ReactElement } from 'react';

import { AppText, Card } from '@ui/shared/components';

import type { ReadyMatchDetail } from '../../hooks/useMatchDetailModel';
import { getHalfTimeMinute } from '../../hooks/useMatchState';
import { useMatchText } from '../../hooks/useMatchText';
import { readMetric } from '../../metricFormat';
import { HEART_RATE_CHART_HEIGHT, HeartRateChart } from '../charts/HeartRateChart';
import { FigureRow } from '../FigureRow';
import { TrackPlaceholder } from './TrackPlaceholder';

const METRICS = ['avgHr', 'maxHr', 'activeKcal'] as const;
const CAPTION_HEIGHT = 21;

interface HeartRateCardProps extends Pick<ReadyMatchDetail, 'match' | 'previousMatch' | 'track'> {
  /**
   * Whether the report has a pitch card, which reports a missing recording. Without one, the
   * heart-rate figures are the main tiles.
   */
  showsTrack: boolean;
}

export function HeartRateCard({
  match,
  previousMatch,
  track,
  showsTrack,
}: HeartRateCardProps): ReactElement {
  const t = useMatchText();
  const { avgHr, maxHr } = match;

  function renderCurve(): ReactElement {
    if (avgHr === null || maxHr === null) {
      return (
        <AppText variant="caption" color="secondary">
          {t('heartRate.missing')}
        </AppText>
      );
    }
    if (track.status === 'failed' && showsTrack) {
      return (
        <AppText variant="caption" color="secondary">
          {t('heartRate.waiting')}
        </AppText>
      );
    }
    if (track.status !== 'ready') {
      const height = HEART_RATE_CHART_HEIGHT + CAPTION_HEIGHT;
      return <TrackPlaceholder state={track} size={{ height }} />;
    }
    return (
      <HeartRateChart
        curve={track.report.heartRateCurve}
        durationSec={match.durationSec}
        halfTimeMinute={getHalfTimeMinute(track)}
        avgHr={avgHr}
        maxHr={maxHr}
      />
    );
  }

  return (
    <Card>
      <AppText role="heading" aria-level={2} variant="heading">
        {t('heartRate.title')}
      </AppText>
      {showsTrack && (
        <FigureRow readings={METRICS.map(metric => readMetric(match, previousMatch, metric, t))} />
      )}
      {renderCurve()}
    </Card>
  );
}
