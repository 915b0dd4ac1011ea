import { getTrimBounds } from '../analysis/activeTime';
import { analyzeRecording } from '../analysis/analyzeRecording';
import type { Interval, MatchFigures, Recording } from '../types';

export interface Halves {
  first: MatchFigures;
  second: MatchFigures;
}

/** Costs as much as analysing the match again, so it is not part of `MatchReport`. */
export function analyzeHalves(
  recording: Recording,
  { gender, trim }: Pick<MatchFigures, 'gender' | 'trim'>,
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
