import { getActiveIntervals, getTotalDurationSec } from './analysis/activeTime';
import { roundHalfUp } from './math';
import type { Interval, Recording, Trim } from './types';

/** A trim must leave this much active time. */
export const MIN_TRIMMED_DURATION_SEC = 60;
export const MAX_BREAK_COUNT = 20;

export type TrimErrorCode = 'tooShort' | 'tooManyBreaks';

/**
 * Returns the canonical form of `trim`: whole seconds within the recording, and ascending, disjoint
 * breaks strictly between its ends. Returns null when it removes nothing or everything.
 */
export function normalizeTrim(trim: Trim | null, elapsedSec: number): Trim | null {
  if (trim === null) {
    return null;
  }
  const kept = getActiveIntervals(
    { elapsedSec, pauses: [] },
    mapTrimTimes(trim, t => roundHalfUp(t)),
  );
  if (kept.length === 0 || getTotalDurationSec(kept) === elapsedSec) {
    return null;
  }
  return {
    startSec: kept[0].startSec,
    endSec: kept[kept.length - 1].endSec,
    breaks: getGaps(kept),
  };
}

export function getTrimError(
  recording: Pick<Recording, 'elapsedSec' | 'pauses'>,
  trim: Trim,
): TrimErrorCode | null {
  const durationSec = getTotalDurationSec(getActiveIntervals(recording, trim));
  const fullDurationSec = getTotalDurationSec(getActiveIntervals(recording, null));
  if (durationSec < Math.min(MIN_TRIMMED_DURATION_SEC, fullDurationSec)) {
    return 'tooShort';
  }
  return trim.breaks.length > MAX_BREAK_COUNT ? 'tooManyBreaks' : null;
}

/** Returns the intervals between ascending, disjoint `intervals`. */
export function getGaps(intervals: readonly Interval[]): Interval[] {
  return intervals
    .slice(1)
    .map((interval, index) => ({ startSec: intervals[index].endSec, endSec: interval.startSec }));
}

export function mapTrimTimes(trim: Trim, mapTime: (t: number) => number): Trim {
  function mapInterval({ startSec, endSec }: Interval): Interval {
    return { startSec: mapTime(startSec), endSec: mapTime(endSec) };
  }
  return { ...mapInterval(trim), breaks: trim.breaks.map(mapInterval) };
}
