import { toActiveSec } from '../analysis/activeTime';
import { analyzeRecording, type MatchAnalysis } from '../analysis/analyzeRecording';
import { DISTANCE_SCALE, getRowIndex } from '../analysis/minuteStats';
import { roundHalfUp, toKmh } from '../math';
import { getGaps } from '../trim';
import type { Interval, Match, Recording } from '../types';
import { buildHeartRateCurve, type HeartRatePoint } from './heartRateCurve';
import { buildTrackLayout, type TrackLayout } from './trackLayout';
import {
  calculateHeartRateZones,
  calculateSpeedZones,
  type HeartRateZoneId,
  type SpeedZoneId,
  type Zone,
} from './zones';

export interface Sprint extends Interval {
  /** The minute row in which the sprint starts. */
  minute: number;
  distanceM: number;
  topSpeedKmh: number;
}

/** Everything that the screens show beyond the stored figures. Times are elapsed seconds. */
export interface MatchReport extends TrackLayout {
  /** The pauses and trim breaks between active intervals. */
  pauses: Interval[];
  sprints: Sprint[];
  heartRateCurve: HeartRatePoint[][];
  speedZones: Zone<SpeedZoneId>[];
  heartRateZones: Zone<HeartRateZoneId>[];
}

export function buildMatchReport(
  recording: Recording,
  { gender, trim, sport }: Pick<Match, 'gender' | 'trim' | 'sport'>,
): MatchReport {
  const analysis = analyzeRecording(recording, { gender, trim });
  const layout = buildTrackLayout(recording, analysis, sport);
  return {
    ...layout,
    pauses: getGaps(analysis.intervals),
    sprints: listSprints(analysis),
    heartRateCurve: buildHeartRateCurve(analysis),
    speedZones: calculateSpeedZones(analysis),
    heartRateZones: calculateHeartRateZones(analysis),
  };
}

function listSprints({ segments, minuteStats }: MatchAnalysis): Sprint[] {
  return segments.flatMap(({ sprints, interval }) =>
    sprints.map(({ startSec, endSec, distanceM, topSpeedMs }) => ({
      startSec,
      endSec,
      minute: getRowIndex(toActiveSec(interval, startSec), minuteStats.length) + 1,
      distanceM: roundHalfUp(distanceM, DISTANCE_SCALE),
      topSpeedKmh: toKmh(topSpeedMs),
    })),
  );
}
