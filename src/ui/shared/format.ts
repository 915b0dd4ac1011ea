import { UTCDate } from '@date-fns/utc';
import { addMinutes, format } from 'date-fns';

/** The number only, to 0.01 km. */
export function formatDistanceKm(distanceM: number): string {
  return (Math.round(distanceM / 10) / 100).toFixed(2);
}

/** The number only, to 0.1 km/h. */
export function formatSpeedKmh(speedKmh: number): string {
  return (Math.round(speedKmh * 10) / 10).toFixed(1);
}

/** "+7", "−21" with a true minus sign, or "0". */
export function formatChange(change: number, fractionDigits = 0): string {
  const magnitude = Math.abs(change).toFixed(fractionDigits);
  if (Number(magnitude) === 0) return magnitude;
  return `${change > 0 ? '+' : '−'}${magnitude}`;
}

/** Minutes and seconds as on a match clock: "96:39". */
export function formatClock(totalSec: number): string {
  const wholeSec = Math.round(totalSec);
  return `${Math.floor(wholeSec / 60)}:${String(wholeSec % 60).padStart(2, '0')}`;
}

export const DATE_PATTERNS = {
  day: 'EEE d MMM',
  dayWithYear: 'EEE d MMM yyyy',
  shortDay: 'd MMM',
  shortDayWithYear: 'd MMM yyyy',
  month: 'MMMM',
  monthWithYear: 'MMMM yyyy',
  time: 'HH:mm',
} as const;

/** Formats the local time at which a match was played, wherever the phone is now. */
export function formatMatchDate(
  match: { startedAt: string; utcOffsetMin: number },
  pattern: keyof typeof DATE_PATTERNS,
): string {
  const localTime = addMinutes(new UTCDate(match.startedAt), match.utcOffsetMin);
  return format(localTime, DATE_PATTERNS[pattern]);
}
