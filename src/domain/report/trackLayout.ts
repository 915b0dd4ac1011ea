import type { MatchAnalysis } from '../analysis/analyzeRecording';
import type { PitchAdjustment, Recording, Sport } from '../types';
import { detectHalfTime, type HalfTime } from './halfTime';
import { fitPitch } from './pitchFit';
import { getPositions, type Position } from './positions';

export interface TrackLayout {
  /** One list for each stretch of the track without a pause. */
  positions: Position[][];
  halfTime: HalfTime | null;
  /** Null without a track, or when the track does not fit on a pitch. */
  fittedPitch: PitchAdjustment | null;
}

export function buildTrackLayout(
  recording: Recording,
  { segments, intervals }: MatchAnalysis,
  sport: Sport,
): TrackLayout {
  const positions = getPositions(recording, segments);
  const halfTime = detectHalfTime(intervals);
  const velocities = segments.flatMap(segment => segment.velocities);
  return {
    positions,
    halfTime,
    fittedPitch: fitPitch(positions.flat(), velocities, halfTime, sport),
  };
}
