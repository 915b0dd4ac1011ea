import { EPSILON } from './math';
import type { Match } from './types';

export const MIN_RANKED_DURATION_SEC = 300;
export const MAX_RANKED_DISTANCE_PER_MINUTE_M = 250;

export type RankingExclusion = 'tooShort' | 'noScore' | 'implausible' | 'private';

/**
 * Returns why rankings omit the match, or null when it counts. `private` is reported last,
 * because sharing the match would not resolve any other reason.
 */
export function getRankingExclusion(
  match: Pick<Match, 'visibility' | 'durationSec' | 'energyScore' | 'distanceM' | 'indoor'>,
): RankingExclusion | null {
  if (match.durationSec < MIN_RANKED_DURATION_SEC) {
    return 'tooShort';
  }
  if (match.energyScore === null) {
    return 'noScore';
  }
  // An indoor estimate does not use the distance, so its GPS noise does not disqualify it.
  const distancePerMinuteM = match.indoor ? 0 : (match.distanceM * 60) / match.durationSec;
  if (distancePerMinuteM > MAX_RANKED_DISTANCE_PER_MINUTE_M + EPSILON) {
    return 'implausible';
  }
  return match.visibility === 'private' ? 'private' : null;
}
