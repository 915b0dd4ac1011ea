import { range } from 'd3-array';

export interface AxisTick {
  value: number;
  label: string;
  /** Draws a dashed line through the plot. */
  isMarked?: boolean;
}

const MAX_Y_INTERVAL_COUNT = 3;
const Y_STEPS = [1, 2, 5, 10, 20, 25, 40, 50, 100, 200, 500];

/** Whole, evenly spaced values whose first and last enclose `min` and `max`. */
export function getYTicks(min: number, max: number): number[] {
  const step =
    Y_STEPS.find(size => Math.ceil(max / size) - Math.floor(min / size) <= MAX_Y_INTERVAL_COUNT) ??
    Math.ceil(max / MAX_Y_INTERVAL_COUNT);
  const first = Math.floor(min / step);
  const last = Math.max(Math.ceil(max / step), first + 1);
  return range(first, last + 1).map(index => index * step);
}

/** Football's notation for a minute of the match. */
export function formatMinute(minute: number): string {
  return `${Math.round(minute)}′`;
}

/** Ticks at both ends and one between them: `halfTime` if given, otherwise the middle minute. */
export function getMinuteTicks(first: number, last: number, halfTime: AxisTick | null): AxisTick[] {
  const createTick = (value: number): AxisTick => ({ value, label: formatMinute(value) });
  if (Math.round(last) <= Math.round(first)) return [createTick(first)];
  if (last - first < 4) return [createTick(first), createTick(last)];
  const middle = halfTime
    ? { ...halfTime, isMarked: true }
    : createTick(Math.round((first + last) / 2));
  return [createTick(first), middle, createTick(last)];
}
