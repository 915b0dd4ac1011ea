import { maxIndex } from 'd3-array';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import simplify from 'simplify-js';

import { clamp } from '@domain/math';
import type { MatchReport } from '@domain/report/matchReport';
import { PITCH_VIEW_BOX } from '@domain/report/pitchProjection';
import {
  buildHeatmap,
  buildSprintLines,
  getHeatPoints,
  type PitchViewOptions,
} from '@domain/report/pitchView';
import type { Sport } from '@domain/types';
import { Pill } from '@ui/shared/components';
import { pitchColors } from '@ui/shared/theme';

import { useMatchText } from '../../hooks/useMatchText';
import { HeatLayer } from './HeatLayer';
import { buildLinesPath } from './linePaths';
import { Pitch } from './Pitch';
import { SprintLayer } from './SprintLayer';

/** In units of `PITCH_VIEW_BOX`, about two points on a phone. */
const TRAIL_TOLERANCE = 7;

const THIRDS = ['left', 'middle', 'right'] as const;

interface PitchViewProps extends PitchViewOptions {
  report: MatchReport;
  sport: Sport;
}

/** The third of the pitch, along its length, that holds the most time. */
function findBusiestThird(report: MatchReport, options: PitchViewOptions): (typeof THIRDS)[number] {
  const durationsSec = [0, 0, 0];
  for (const { x, weightSec } of getHeatPoints(report, options)) {
    durationsSec[clamp(Math.floor((3 * x) / PITCH_VIEW_BOX.width), 0, 2)] += weightSec;
  }
  return THIRDS[maxIndex(durationsSec)];
}

export const HeatmapView = memo(function HeatmapView({
  report,
  sport,
  ...options
}: PitchViewProps): ReactElement {
  const t = useMatchText();
  return (
    <Pitch sport={sport} label={t(`pitch.heatmapSummary.${findBusiestThird(report, options)}`)}>
      <HeatLayer paths={buildHeatmap(report, options)} />
    </Pitch>
  );
});

function buildTrailPath({ positions, halfTime }: MatchReport, options: PitchViewOptions): string {
  return buildLinesPath(
    positions.map(segment =>
      simplify(getHeatPoints({ positions: [segment], halfTime }, options), TRAIL_TOLERANCE),
    ),
  );
}

interface SprintsViewProps extends PitchViewProps {
  /** The index in `report.sprints` of the sprint to highlight. */
  selectedIndex?: number;
}

export function SprintsView({
  report,
  sport,
  pitch,
  period,
  rotateSecondHalf,
  selectedIndex,
}: SprintsViewProps): ReactElement {
  const t = useMatchText();
  const { sprintLines, trailPath } = useMemo(() => {
    const options = { pitch, period, rotateSecondHalf };
    return {
      sprintLines: buildSprintLines(report, options),
      trailPath: buildTrailPath(report, options),
    };
  }, [report, pitch, period, rotateSecondHalf]);
  const selected = sprintLines.find(line => line.sprintIndex === selectedIndex);
  return (
    <View>
      <Pitch sport={sport} label={t('pitch.sprintsSummary', { count: sprintLines.length })}>
        <Path
          d={trailPath}
          fill="none"
          stroke={pitchColors.route}
          strokeOpacity={selected ? 0.25 : 0.5}
          strokeWidth={2.5}
        />
        <SprintLayer
          lines={sprintLines.map(line => line.points)}
          emphasis={selected ? 'dimmed' : 'normal'}
        />
        {selected && <SprintLayer lines={[selected.points]} emphasis="selected" />}
      </Pitch>
      {sprintLines.length === 0 && (
        <View aria-hidden style={styles.overlay}>
          <Pill tone="neutral" label={t('pitch.noSprints')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
