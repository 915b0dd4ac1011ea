import { getTotalDurationSec, type ActiveInterval } from '../analysis/activeTime';
import type { Interval } from '../types';

const MIN_HALF_TIME_SEC = 60;

/** Each half must hold at least this share of the active time. */
const MIN_HALF_SHARE = 0.25;

export interface HalfTime extends Interval {
  /** The active time at which the first half ends. */
  activeSec: number;
}

/** Returns the longest pause near the middle of the active time, or null. */
export function detectHalfTime(intervals: readonly ActiveInterval[]): HalfTime | null {
  const durationSec = getTotalDurationSec(intervals);
  let halfTime: HalfTime | null = null;
  for (let index = 1; index < intervals.length; index++) {
    const startSec = intervals[index - 1].endSec;
    const { startSec: endSec, activeStartSec: activeSec } = intervals[index];
    const isNearMiddle =
      Math.min(activeSec, durationSec - activeSec) >= durationSec * MIN_HALF_SHARE;
    const isLongest = halfTime === null || endSec - startSec > halfTime.endSec - halfTime.startSec;
    if (isNearMiddle && isLongest && endSec - startSec >= MIN_HALF_TIME_SEC) {
      halfTime = { startSec, endSec, activeSec };
    }
  }
  return halfTime;
}
