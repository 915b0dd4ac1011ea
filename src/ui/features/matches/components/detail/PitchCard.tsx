import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Period } from '@domain/report/pitchView';
import { AppText, Card, ChipGroup, SegmentedControl } from '@ui/shared/components';
import { MIN_TOUCH_SIZE, spacing } from '@ui/shared/theme';

import type { ReadyMatchDetail } from '../../hooks/useMatchDetailModel';
import { useMatchText } from '../../hooks/useMatchText';
import { PITCH_ASPECT_RATIO } from '../pitch/Pitch';
import { HeatmapView, SprintsView } from '../pitch/PitchViews';
import { RouteView } from '../pitch/RouteView';
import { PitchSource, PrivacyNote, RotationToggle } from './PitchFooter';
import { TrackPlaceholder } from './TrackPlaceholder';

const VIEWS = ['heatmap', 'sprints', 'route'] as const;
const PERIODS: Period[] = ['full', 'first', 'second'];

export function PitchCard({
  match,
  track,
  effectivePitch,
  updateMatch,
}: Pick<ReadyMatchDetail, 'match' | 'track' | 'effectivePitch' | 'updateMatch'>): ReactElement {
  const t = useMatchText();
  const navigation = useNavigation();
  const [selectedView, setSelectedView] = useState<(typeof VIEWS)[number]>('heatmap');
  const [selectedPeriod, setSelectedPeriod] = useState<Period>('full');

  const report = track.status === 'ready' ? track.report : null;
  const pitch = effectivePitch ?? report?.fittedPitch ?? null;
  const isOffPitch = report !== null && pitch === null;
  const view = isOffPitch ? 'route' : selectedView;
  const hasHalves = Boolean(report?.halfTime);
  const period = hasHalves ? selectedPeriod : 'full';
  const { sport, rotateSecondHalf } = match;

  function renderView(): ReactElement {
    if (track.status !== 'ready') {
      return <TrackPlaceholder state={track} size={{ aspectRatio: PITCH_ASPECT_RATIO }} />;
    }
    if (view === 'route' || !pitch) return <RouteView report={track.report} period={period} />;
    const props = { report: track.report, sport, pitch, period, rotateSecondHalf };
    return view === 'heatmap' ? <HeatmapView {...props} /> : <SprintsView {...props} />;
  }

  if (track.status === 'failed') return <Card>{renderView()}</Card>;

  const showsPitch = report !== null && view !== 'route';
  const pitchSource = showsPitch && (
    <PitchSource
      source={match.pitchAdjustment ? 'own' : effectivePitch ? 'venue' : 'approximate'}
      onAdjust={() => navigation.navigate('AdjustPitch', { matchId: match.id })}
    />
  );
  return (
    <Card style={styles.card}>
      <SegmentedControl
        label={t('pitch.viewLabel')}
        options={VIEWS.map(value => ({ value, label: t(`pitch.view.${value}`) }))}
        value={view}
        onChange={setSelectedView}
        isDisabled={isOffPitch}
      />
      {renderView()}
      {isOffPitch && (
        <AppText variant="caption" color="secondary">
          {t('pitch.offPitchNote')}
        </AppText>
      )}
      <View style={styles.footer}>
        <View style={styles.line}>
          {hasHalves ? (
            <ChipGroup
              label={t('pitch.periodLabel')}
              options={PERIODS.map(value => ({ value, label: t(`period.${value}`) }))}
              value={period}
              onChange={setSelectedPeriod}
            />
          ) : (
            pitchSource
          )}
          <PrivacyNote />
        </View>
        {hasHalves && pitchSource && (
          <View style={styles.line}>
            {pitchSource}
            {period !== 'first' && (
              <RotationToggle
                isOn={rotateSecondHalf}
                onChange={isOn => void updateMatch({ rotateSecondHalf: isOn })}
              />
            )}
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  footer: { marginTop: -spacing.xs },
  line: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
});
