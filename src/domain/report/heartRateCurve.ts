import { toActiveSec } from '../analysis/activeTime';
import type { MatchAnalysis } from '../analysis/analyzeRecording';
import { roundHalfUp, sumBy } from '../math';
import { bucketSamples, getBucketTime } from './curveBuckets';

export interface HeartRatePoint {
  t: number;
  activeSec: number;
  bpm: number;
}

/** Returns one line of mean values for each stretch between pauses and gaps. */
export function buildHeartRateCurve(analysis: MatchAnalysis): HeartRatePoint[][] {
  return analysis.intervals.flatMap((interval, index) =>
    bucketSamples(analysis.hrSamples[index], analysis.figures.durationSec).map(buckets =>
      buckets.map(bucket => {
        const t = getBucketTime(bucket);
        const bpm = roundHalfUp(sumBy(bucket, sample => sample.bpm) / bucket.length);
        return { t, activeSec: toActiveSec(interval, t), bpm };
      }),
    ),
  );
}
