import { getTrimError, mapTrimTimes, normalizeTrim } from './trim';
import type { Match, Recording, Trim } from './types';
import { getOrigin, movePitchAdjustment } from './venue';

const MIN_OVERLAP_SHARE = 0.5;

/** Keeps a recording that was started by accident from replacing the match that it overlaps. */
const MIN_LENGTH_RATIO = 0.25;

export type SessionSpan = Pick<Recording, 'startedAt' | 'elapsedSec'>;
export type RecordingEdits = Pick<Match, 'trim' | 'pitchAdjustment'>;

/** Whether two recordings of one player cover the same session. */
export function isSameSession(first: SessionSpan, second: SessionSpan): boolean {
  const shiftSec = getShiftSec(second, first);
  const overlapSec =
    Math.min(first.elapsedSec, shiftSec + second.elapsedSec) - Math.max(0, shiftSec);
  const shorterSec = Math.min(first.elapsedSec, second.elapsedSec);
  const longerSec = Math.max(first.elapsedSec, second.elapsedSec);
  return overlapSec >= shorterSec * MIN_OVERLAP_SHARE && shorterSec >= longerSec * MIN_LENGTH_RATIO;
}

/** Expresses edits of `source` so that they refer to the same instants and place in `target`. */
export function transferEdits(
  { trim, pitchAdjustment }: RecordingEdits,
  source: Recording,
  target: Recording,
): RecordingEdits {
  const sourceOrigin = getOrigin(source);
  const targetOrigin = getOrigin(target);
  return {
    trim: trim && transferTrim(trim, source, target),
    pitchAdjustment:
      pitchAdjustment &&
      sourceOrigin &&
      targetOrigin &&
      movePitchAdjustment(pitchAdjustment, sourceOrigin, targetOrigin),
  };
}

/** An end that was not cut in `source` is not cut in `target`. */
function transferTrim(trim: Trim, source: Recording, target: Recording): Trim | null {
  const shiftSec = getShiftSec(source, target);
  const shifted = mapTrimTimes(trim, t => t + shiftSec);
  const result = normalizeTrim(
    {
      startSec: trim.startSec > 0 ? shifted.startSec : 0,
      endSec: trim.endSec < source.elapsedSec ? shifted.endSec : target.elapsedSec,
      breaks: shifted.breaks,
    },
    target.elapsedSec,
  );
  return result !== null && getTrimError(target, result) === null ? result : null;
}

/** The elapsed time of `target` at which `source` starts. */
function getShiftSec(source: SessionSpan, target: SessionSpan): number {
  return (Date.parse(source.startedAt) - Date.parse(target.startedAt)) / 1000;
}
