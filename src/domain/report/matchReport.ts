import { getTrimBounds, toActiveSec } from '../analysis/activeTime';
import { analyzeRecording, type MatchAnalysis } from '../analysis/analyzeRecording';
import { DISTANCE_SCALE, getRowIndex } from '../analysis/minuteStats';
import { roundHalfUp, toKmh } from '../math';
import { getGaps } from '../trim';
import type { Interval, Match, MatchFigures, Recording } from '../types';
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

export interface Halves {
  first: MatchFigures;
  second: MatchFigures;
}

/** Everything that the screens show beyond the stored figures. Times are elapsed seconds. */
export interface MatchReport extends TrackLayout {
  /** The pauses and trim breaks between active intervals. */
  pauses: Interval[];
  sprints: Sprint[];
  heartRateCurve: HeartRatePoint[][];
  speedZones: Zone<SpeedZoneId>[];
  heartRateZones: Zone<HeartRateZoneId>[];
  halves: Halves | null;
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
    halves: layout.halfTime && analyzeHalves(recording, analysis.figures, layout.halfTime),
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

function analyzeHalves(
  recording: Recording,
  { gender, trim }: MatchFigures,
  halfTime: Interval,
): Halves {
  const bounds = getTrimBounds(recording, trim);
  function analyzeHalf(startSec: number, endSec: number): MatchFigures {
    const halfTrim = { startSec, endSec, breaks: trim?.breaks ?? [] };
    return analyzeRecording(recording, { gender, trim: halfTrim }).figures;
  }
  return {
    first: analyzeHalf(bounds.startSec, halfTime.startSec),
    second: analyzeHalf(halfTime.endSec, bounds.endSec),
  };
}
