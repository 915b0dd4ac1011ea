import { analyzeRecording } from '../analysis/analyzeRecording';
import { toKmh } from '../math';
import type { Recording } from '../types';
import { bucketSamples, getBucketTime } from './curveBuckets';

export interface SpeedPoint {
  t: number;
  speedKmh: number;
}

/**
 * Returns the untrimmed speed over elapsed time, one line for each stretch between pauses and gaps.
 * Each point is the maximum of its bucket, which separates play from rest better than the mean.
 */
export function buildSpeedCurve(recording: Recording): SpeedPoint[][] {
  return analyzeRecording(recording).segments.flatMap(({ velocities }) =>
    bucketSamples(velocities, recording.elapsedSec).map(buckets =>
      buckets.map(bucket => ({
        t: getBucketTime(bucket),
        speedKmh: toKmh(Math.max(...bucket.map(sample => sample.speedMs))),
      })),
    ),
  );
}
