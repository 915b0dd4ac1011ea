import { tickStep } from 'd3-array';

export interface AxisTick {
  value: number;
  label: string;
}

const Y_INTERVAL_COUNT = 3;

/** Whole, evenly spaced values whose first and last enclose `min` and `max`. */
export function getYTicks(min: number, max: number): number[] {
  const step = Math.max(1, tickStep(min, Math.max(max, min + 1), Y_INTERVAL_COUNT));
  const first = Math.floor(min / step);
  const last = Math.max(Math.ceil(max / step), first + 1);
  return Array.from({ length: last - first + 1 }, (_, index) => (first + index) * step);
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
  const middle = halfTime ?? createTick(Math.round((first + last) / 2));
  return [createTick(first), middle, createTick(last)];
}
