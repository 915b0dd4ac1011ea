import { maxIndex, pairs } from 'd3-array';

import { clamp } from '@domain/math';
import { MAX_BREAK_COUNT } from '@domain/trim';
import type { Interval, Trim } from '@domain/types';

/** Ascending elapsed seconds: the start, the two ends of each break, and the end. */
export type TrimHandles = readonly number[];

const MIN_HANDLE_GAP_SEC = 5;
const NEW_BREAK_SEC = 300;

export function toHandles(trim: Trim | null, elapsedSec: number): TrimHandles {
  if (!trim) return [0, elapsedSec];
  return [trim.startSec, ...trim.breaks.flatMap(gap => [gap.startSec, gap.endSec]), trim.endSec];
}

/** The intervals between consecutive handles alternate between kept and cut. */
function listIntervals(handles: TrimHandles, kind: 'kept' | 'cut'): Interval[] {
  return pairs(handles, (startSec, endSec) => ({ startSec, endSec })).filter(
    (_, index) => index % 2 === (kind === 'kept' ? 0 : 1),
  );
}

export function toTrim(handles: TrimHandles): Trim {
  const breaks = listIntervals(handles, 'cut');
  return { startSec: handles[0], endSec: handles[handles.length - 1], breaks };
}

/** Everything that is removed: before the start, each break, and after the end. */
export function listCutIntervals(handles: TrimHandles, elapsedSec: number): Interval[] {
  return listIntervals([0, ...handles, elapsedSec], 'kept');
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

/** Inserts a break in the middle of the longest kept interval. Null when none can be added. */
export function addBreak(handles: TrimHandles): TrimHandles | null {
  const kept = listIntervals(handles, 'kept');
  const index = maxIndex(kept, interval => interval.endSec - interval.startSec);
  const { startSec, endSec } = kept[index];
  const lengthSec = Math.min(NEW_BREAK_SEC, Math.floor((endSec - startSec) / 4));
  if (kept.length > MAX_BREAK_COUNT || lengthSec < MIN_HANDLE_GAP_SEC) return null;
  const breakStartSec = Math.round((startSec + endSec - lengthSec) / 2);
  const position = 2 * index + 1;
  return [
    ...handles.slice(0, position),
    breakStartSec,
    breakStartSec + lengthSec,
    ...handles.slice(position),
  ];
}

export function removeBreak(handles: TrimHandles, breakIndex: number): TrimHandles {
  return [...handles.slice(0, 2 * breakIndex + 1), ...handles.slice(2 * breakIndex + 3)];
}
