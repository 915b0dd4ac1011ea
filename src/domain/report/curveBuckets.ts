import { groups } from 'd3-array';
import { splitAtGaps } from '../analysis/activeTime';

/** A longer time without a sample is drawn as a gap. Watches that save battery stay below it. */
const MAX_CURVE_GAP_SEC = 30;

/** About one point for every two points of a phone's width. */
const BUCKET_COUNT = 180;

/** Splits ascending samples into runs at gaps, and each run into buckets for a chart of `spanSec`. */
export function bucketSamples<Sample extends { t: number }>(
  samples: readonly Sample[],
  spanSec: number,
): Sample[][][] {
  const bucketSec = Math.max(spanSec / BUCKET_COUNT, 1);
  return splitAtGaps(samples, Math.max(MAX_CURVE_GAP_SEC, bucketSec)).map(run =>
    groups(run, sample => Math.floor((sample.t - run[0].t) / bucketSec)).map(
      ([, bucket]) => bucket,
    ),
  );
}

export function getBucketTime(bucket: readonly { t: number }[]): number {
  return (bucket[0].t + bucket[bucket.length - 1].t) / 2;
}
