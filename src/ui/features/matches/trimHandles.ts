import { ascending, greatest, range } from 'd3-array';

import { getActiveIntervals } from '@domain/analysis/activeTime';
import { clamp } from '@domain/math';
import { MAX_BREAK_COUNT } from '@domain/trim';
import type { Interval, Recording, Trim } from '@domain/types';

/** Ascending elapsed seconds: the start, the two ends of each break, and the end. */
export type TrimHandles = readonly number[];

const MIN_HANDLE_GAP_SEC = 5;
const NEW_BREAK_SEC = 300;

export function toHandles(trim: Trim | null, elapsedSec: number): TrimHandles {
  if (!trim) return [0, elapsedSec];
  return [trim.startSec, ...trim.breaks.flatMap(gap => [gap.startSec, gap.endSec]), trim.endSec];
}

/** Joins the first two times into an interval, then the next two, and so on. */
function toIntervals(times: readonly number[]): Interval[] {
  return range(0, times.length, 2).map(index => ({
    startSec: times[index],
    endSec: times[index + 1],
  }));
}

export function toTrim(handles: TrimHandles): Trim {
  const breaks = toIntervals(handles.slice(1, -1));
  return { startSec: handles[0], endSec: handles[handles.length - 1], breaks };
}

/** Everything that is removed: before the start, each break, and after the end. */
export function listCutIntervals(handles: TrimHandles, elapsedSec: number): Interval[] {
  return toIntervals([0, ...handles, elapsedSec]);
}

/** Moves one handle as near to `timeSec` as its neighbours and the recording allow. */
export function moveHandle(
  handles: TrimHandles,
  index: number,
  timeSec: number,
  elapsedSec: number,
): TrimHandles {
  const current = handles[index];
  const min = index === 0 ? 0 : Math.min(handles[index - 1] + MIN_HANDLE_GAP_SEC, current);
  const max =
    index === handles.length - 1
      ? elapsedSec
      : Math.max(handles[index + 1] - MIN_HANDLE_GAP_SEC, current);
  return handles.map((time, at) => (at === index ? clamp(Math.round(timeSec), min, max) : time));
}

/** Inserts a break in the middle of the longest stretch of play. Null when none can be added. */
export function addBreak(
  handles: TrimHandles,
  recording: Pick<Recording, 'elapsedSec' | 'pauses'>,
): TrimHandles | null {
  const trim = toTrim(handles);
  const longest = greatest(
    getActiveIntervals(recording, trim),
    play => play.endSec - play.startSec,
  );
  if (!longest || trim.breaks.length >= MAX_BREAK_COUNT) return null;
  const { startSec, endSec } = longest;
  const lengthSec = Math.min(NEW_BREAK_SEC, Math.floor((endSec - startSec) / 4));
  if (lengthSec < MIN_HANDLE_GAP_SEC) return null;
  const breakStartSec = Math.round((startSec + endSec - lengthSec) / 2);
  return [...handles, breakStartSec, breakStartSec + lengthSec].sort(ascending);
}

export function removeBreak(handles: TrimHandles, breakIndex: number): TrimHandles {
  return [...handles.slice(0, 2 * breakIndex + 1), ...handles.slice(2 * breakIndex + 3)];
}
