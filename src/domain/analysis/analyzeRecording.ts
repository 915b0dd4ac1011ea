import type { GpsMetric } from '../comparison';
import { calculateIndoorScore, calculateOutdoorScore } from '../energyScore';
import { roundHalfUp, sumBy, toKmh } from '../math';
import { ALGORITHM_VERSION } from '../thresholds';
import type { Gender, MatchFigures, MinuteStat, Recording, Trim } from '../types';
import {
  getActiveIntervals,
  getTotalDurationSec,
  getTrimBounds,
  groupSamples,
  type ActiveInterval,
} from './activeTime';
import { calculateActiveKcal } from './calories';
import { summarizeHeartRate, weightHrSamples, type WeightedHrSample } from './heartRate';
import { detectIndoorReason } from './indoorReason';
import { calculateMinuteStats, DISTANCE_SCALE } from './minuteStats';
import { analyzeSegment, type TrackSegment } from './segment';
import { filterTrack } from './trackFilter';

export interface AnalysisOptions {
  /** Defaults to the gender in the recording. */
  gender?: Gender;
  trim?: Trim | null;
}

/** `figures` and `minuteStats` are stored. The other fields are the input of the report views. */
export interface MatchAnalysis {
  figures: MatchFigures;
  minuteStats: MinuteStat[];
  intervals: ActiveInterval[];
  segments: TrackSegment[];
  /** One list for each of `intervals`. */
  hrSamples: WeightedHrSample[][];
}

/** Calculates every figure of a recording that `parseRecording` has validated. */
export function analyzeRecording(
  recording: Recording,
  { gender = recording.gender, trim = null }: AnalysisOptions = {},
): MatchAnalysis {
  const intervals = getActiveIntervals(recording, trim);
  const durationSec = getTotalDurationSec(intervals);
  const bounds = getTrimBounds(recording, trim);

  const pointGroups = groupSamples(
    recording.locationGranted ? recording.trackPoints : [],
    intervals,
  );
  const segments = pointGroups.flatMap((points, index) =>
    filterTrack(points).map(keptPoints => analyzeSegment(keptPoints, intervals[index], gender)),
  );
  const minuteStats = calculateMinuteStats(segments, durationSec);
  const totals = { gender, durationSec, ...sumMovement(segments, minuteStats) };

  const hrSamples = weightHrSamples(recording, intervals);
  const heartRate = summarizeHeartRate(hrSamples.flat());
  const avgHr = heartRate && heartRate.avgHr;

  const figures: MatchFigures = {
    algorithmVersion: ALGORITHM_VERSION,
    trim,
    startedAt: getInstant(recording, bounds.startSec),
    endedAt: getInstant(recording, bounds.endSec),
    ...totals,
    avgHr,
    maxHr: heartRate && heartRate.maxHr,
    activeKcal: calculateActiveKcal(recording, durationSec, avgHr),
    outdoorScore: segments.length > 0 ? calculateOutdoorScore(totals) : null,
    indoorScore: heartRate && calculateIndoorScore(heartRate.avgHr, heartRate.maxHr),
    speedEstimated: segments.some(({ velocities }) => velocities.some(sample => sample.estimated)),
    indoorReason: detectIndoorReason(
      segments.map(segment => segment.points),
      sumBy(pointGroups, points => points.length),
    ),
  };
  return { figures, minuteStats, intervals, segments, hrSamples };
}

/** Returns the ISO 8601 UTC instant of elapsed time `t`. */
export function getInstant(recording: Pick<Recording, 'startedAt'>, t: number): string {
  return new Date(Date.parse(recording.startedAt) + t * 1000).toISOString();
}

function sumMovement(
  segments: readonly TrackSegment[],
  minuteStats: readonly MinuteStat[],
): Pick<MatchFigures, GpsMetric> {
  const topSpeedMs = segments
    .flatMap(segment => segment.velocities)
    .reduce((maximum, sample) => Math.max(maximum, sample.speedMs), 0);
  return {
    distanceM: roundHalfUp(
      sumBy(minuteStats, row => row.distanceM),
      DISTANCE_SCALE,
    ),
    topSpeedKmh: toKmh(topSpeedMs),
    hsrCount: sumBy(segments, segment => segment.highSpeedRuns.length),
    hsrDistanceM: roundHalfUp(
      sumBy(minuteStats, row => row.hsrM),
      DISTANCE_SCALE,
    ),
    sprintCount: sumBy(segments, segment => segment.sprints.length),
    accelCount: sumBy(segments, segment => segment.accelTimes.length),
    decelCount: sumBy(segments, segment => segment.decelTimes.length),
    directionChanges: sumBy(segments, segment => segment.directionChangeTimes.length),
  };
}
