import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMetricValue, GPS_METRICS, type Metric } from '@domain/comparison';
import {
  calculateIndoorScore,
  calculateScoreParts,
  getMaxHeartRate,
  SCORE_TARGETS,
  SCORE_WEIGHTS,
  toScore,
} from '@domain/energyScore';
import { KMH_PER_MS } from '@domain/math';
import * as thresholds from '@domain/thresholds';
import type { Match } from '@domain/types';
import {
  AppText,
  Card,
  ProgressBar,
  RowGroup,
  ScoreRing,
  Screen,
  ScreenHeader,
  SectionTitle,
} from '@ui/shared/components';
import { formatSpeedKmh } from '@ui/shared/format';
import type { ScreenProps } from '@ui/shared/navigation';
import { spacing } from '@ui/shared/theme';

import { SCORE_PARTS } from '../components/detail/ScoreCard';
import { UnavailableScreen } from '../components/UnavailableScreen';
import { useMatchState } from '../hooks/useMatchState';
import { useMatchText } from '../hooks/useMatchText';
import { formatMetric } from '../metricFormat';

const BODY_METRICS = ['durationSec', 'avgHr', 'maxHr', 'activeKcal'] as const;

interface ExplanationProps {
  title: string;
  value: string | null;
  body: string;
  fraction?: number;
}

function Explanation({ title, value, body, fraction }: ExplanationProps): ReactElement {
  return (
    <View accessible style={styles.explanation}>
      <View style={styles.titleRow}>
        <AppText variant="heading" style={styles.fill}>
          {title}
        </AppText>
        <AppText variant="bodyStrong" color="accent">
          {value}
        </AppText>
      </View>
      {fraction !== undefined && <ProgressBar fraction={fraction} />}
      <AppText color="secondary">{body}</AppText>
    </View>
  );
}

function MetricGuide({ match }: { match: Match }): ReactElement {
  const t = useMatchText();
  const { hsrKmh, sprintKmh } = thresholds.SPEED_THRESHOLDS[match.gender];
  const parts = calculateScoreParts(match);
  const maxHeartRate = getMaxHeartRate(match.maxHr ?? 0);
  const values = {
    ...SCORE_TARGETS,
    hsrSpeed: formatSpeedKmh(hsrKmh),
    sprintSpeed: formatSpeedKmh(sprintKmh),
    maxSpeed: thresholds.MAX_SPEED_KMH,
    accuracy: thresholds.MAX_ACCURACY_M,
    sprintGap: thresholds.MIN_SPRINT_GAP_SEC,
    speedChange: thresholds.SPEED_CHANGE_MS * KMH_PER_MS,
    turnAngle: thresholds.DIRECTION_CHANGE_DEG,
    turnWindow: thresholds.DIRECTION_CHANGE_WINDOW_SEC,
    turnSpeed: thresholds.DIRECTION_CHANGE_MIN_SPEED_KMH,
    maxHeartRate,
    maxIndoorScore: calculateIndoorScore(maxHeartRate, maxHeartRate),
  };

  function explainMetric(metric: Exclude<Metric, 'energyScore'>): ReactElement {
    const value = getMetricValue(match, metric);
    const isEstimated = metric === 'topSpeedKmh' && match.speedEstimated;
    return (
      <Explanation
        key={metric}
        title={t(`metric.${metric}`)}
        value={value === null ? null : formatMetric(metric, value, t)}
        body={t(isEstimated ? 'guide.estimatedSpeed' : `guide.metric.${metric}`, values)}
      />
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('guide.title')}
          subtitle={match.indoor ? undefined : t(`guide.standard.${match.gender}`)}
        />
      }
    >
      <Card style={styles.score}>
        <ScoreRing score={match.energyScore} size="medium" />
        <View style={styles.fill}>
          <AppText variant="heading">
            {match.indoor ? t('indoorEstimate') : t('metric.energyScore')}
          </AppText>
          <AppText color="secondary">
            {t(match.indoor ? 'guide.indoorScore' : 'guide.outdoorScore', values)}
          </AppText>
        </View>
      </Card>
      {!match.indoor && (
        <RowGroup>
          {SCORE_PARTS.map(part => (
            <Explanation
              key={part}
              title={t('guide.partTitle', {
                part: t(`score.part.${part}`),
                weight: toScore(SCORE_WEIGHTS[part]),
              })}
              value={String(toScore(parts[part]))}
              fraction={parts[part]}
              body={t(`guide.part.${part}`, values)}
            />
          ))}
        </RowGroup>
      )}

      {!match.indoor && (
        <>
          <SectionTitle title={t('guide.running')} />
          <RowGroup>{GPS_METRICS.map(explainMetric)}</RowGroup>
        </>
      )}
      <SectionTitle title={t('guide.body')} />
      <RowGroup>{BODY_METRICS.map(explainMetric)}</RowGroup>
    </Screen>
  );
}

export function MetricGuideScreen({ route }: ScreenProps<'MetricGuide'>): ReactElement {
  const t = useMatchText();
  const state = useMatchState(route.params.matchId);
  if (state.status === 'ready') return <MetricGuide match={state.match} />;
  return <UnavailableScreen title={t('guide.title')} state={state} skeletonHeights={[120, 360]} />;
}

const styles = StyleSheet.create({
  score: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  fill: { flex: 1 },
  explanation: { gap: 6, paddingVertical: spacing.lg },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
});
