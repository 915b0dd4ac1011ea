import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GPS_METRICS } from '@domain/comparison';
import type { Halves } from '@domain/report/halves';
import type { MatchFigures } from '@domain/types';
import { AppText, Button, Card } from '@ui/shared/components';
import { spacing } from '@ui/shared/theme';

import { useMatchText } from '../../hooks/useMatchText';
import { readComparableMetrics } from '../../metricFormat';
import { ComparisonRow } from '../ComparisonRow';

const METRICS = [...GPS_METRICS, 'avgHr', 'maxHr', 'durationSec'] as const;

function getPaceM({ distanceM, durationSec }: MatchFigures): number {
  return Math.round((distanceM * 60) / durationSec);
}

/** Halves differ in length, so the distance per minute is the fair comparison. */
function PaceSummary({ first, second }: Halves): ReactElement | null {
  const t = useMatchText();
  const paces = { first: getPaceM(first), second: getPaceM(second) };
  if (paces.first === 0) return null;
  const percent = Math.round((100 * (paces.second - paces.first)) / paces.first);
  const trend = percent === 0 ? 'same' : percent > 0 ? 'up' : 'down';
  return (
    <AppText color="secondary">
      {t(`halves.pace.${trend}`, { ...paces, percent: Math.abs(percent) })}
    </AppText>
  );
}

interface HalvesCardProps {
  halves: Halves | null;
  indoor: boolean;
  onMarkHalfTime: () => void;
}

export function HalvesCard({ halves, indoor, onMarkHalfTime }: HalvesCardProps): ReactElement {
  const t = useMatchText();
  const title = (
    <AppText role="heading" aria-level={2} variant="heading">
      {t('halves.title')}
    </AppText>
  );
  if (!halves) {
    return (
      <Card>
        {title}
        <AppText color="secondary">{t('halves.missing')}</AppText>
        <Button variant="secondary" label={t('halves.mark')} onPress={onMarkHalfTime} />
      </Card>
    );
  }
  // A half has no score of its own, because the sprint target is that of a whole match.
  const first = { ...halves.first, indoor, energyScore: null };
  const second = { ...halves.second, indoor, energyScore: null };
  const readings = readComparableMetrics(second, first, METRICS, t);
  return (
    <Card>
      {title}
      {!indoor && <PaceSummary {...halves} />}
      <View aria-hidden style={styles.sides}>
        <AppText variant="label" color="secondary">
          {t('period.first')}
        </AppText>
        <AppText variant="label" color="accent">
          {t('period.second')}
        </AppText>
      </View>
      {readings.map(reading => (
        <ComparisonRow
          key={reading.metric}
          reading={reading}
          valueSide="right"
          valueName={t('period.second')}
          baselineName={t('period.first')}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', justifyContent: 'space-between', marginTop: spacing.xs },
});
