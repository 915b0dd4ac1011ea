import { roundHalfUp } from '../math';
import type { Recording } from '../types';
import { getActiveIntervals, getTotalDurationSec } from './activeTime';
import { summarizeHeartRate, weightHrSamples } from './heartRate';

/** Active energy is roughly proportional to the heart rate above this value. */
const RESTING_BPM = 60;

/**
 * Returns the calories of the part of `recording` that lasts `durationSec` at `avgHr`.
 * The device reports one total, so a trim keeps its share of the beats above rest, or its share of
 * the time when the heart rate is unknown.
 */
export function calculateActiveKcal(
  recording: Recording,
  durationSec: number,
  avgHr: number | null,
): number | null {
  if (!recording.healthGranted || recording.activeKcal === null) {
    return null;
  }
  const fullIntervals = getActiveIntervals(recording, null);
  const fullDurationSec = getTotalDurationSec(fullIntervals);
  if (durationSec === fullDurationSec) {
    return recording.activeKcal;
  }
  const full = summarizeHeartRate(weightHrSamples(recording, fullIntervals).flat());
  const intensityRatio =
    avgHr !== null && full !== null && full.avgHr > RESTING_BPM
      ? Math.max(avgHr - RESTING_BPM, 0) / (full.avgHr - RESTING_BPM)
      : 1;
  const share = (durationSec / fullDurationSec) * intensityRatio;
  return Math.min(roundHalfUp(recording.activeKcal * share), recording.activeKcal);
}
