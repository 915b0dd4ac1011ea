import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';

import { getMaxHeartRate } from '@domain/energyScore';
import { analyzeHalves } from '@domain/report/halves';
import { Screen, ScreenHeader } from '@ui/shared/components';
import type { ScreenProps } from '@ui/shared/navigation';

import { HalvesCard } from '../components/breakdown/HalvesCard';
import { ZoneCard } from '../components/breakdown/ZoneCard';
import { UnavailableScreen } from '../components/UnavailableScreen';
import { useMatchLabels } from '../hooks/useMatchLabels';
import { useMatchWithTrackState, type MatchWithTrack } from '../hooks/useMatchState';
import { useMatchText } from '../hooks/useMatchText';

function Breakdown({ match, recording, report }: MatchWithTrack): ReactElement {
  const t = useMatchText();
  const navigation = useNavigation();
  const { heading } = useMatchLabels(match);
  const { gender, trim } = match;
  const halves = useMemo(
    () => report.halfTime && analyzeHalves(recording, { gender, trim }, report.halfTime),
    [recording, gender, trim, report],
  );
  return (
    <Screen header={<ScreenHeader title={t('breakdown.title')} subtitle={heading} />}>
      <HalvesCard
        halves={halves}
        indoor={match.indoor}
        onMarkHalfTime={() => navigation.navigate('TrimMatch', { matchId: match.id })}
      />
      {!match.indoor && report.speedZones.length > 0 && (
        <ZoneCard
          title={t('zones.speedTitle')}
          note={t(match.speedEstimated ? 'zones.estimatedSpeedNote' : 'zones.speedNote')}
          unit={t('common:unit.kmh')}
          zones={report.speedZones}
        />
      )}
      {match.maxHr !== null && (
        <ZoneCard
          title={t('zones.heartRateTitle')}
          note={t('zones.heartRateNote', { max: getMaxHeartRate(match.maxHr) })}
          unit={t('common:unit.bpm')}
          zones={report.heartRateZones}
        />
      )}
    </Screen>
  );
}

export function MatchBreakdownScreen({ route }: ScreenProps<'MatchBreakdown'>): ReactElement {
  const t = useMatchText();
  const state = useMatchWithTrackState(route.params.matchId);
  if (state.status === 'ready') return <Breakdown {...state} />;
  return (
    <UnavailableScreen title={t('breakdown.title')} state={state} skeletonHeights={[420, 280]} />
  );
}
