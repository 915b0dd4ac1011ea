import { differenceInCalendarDays, differenceInMinutes, format, isSameYear } from 'date-fns';

import { DATE_PATTERNS } from '@ui/shared/format';
import { i18next } from '@ui/shared/i18n';

const t = i18next.getFixedT(null, 'teams');

/** Joins the parts that are present with a middle dot. */
export function joinParts(...parts: (string | null | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "1st", "2nd". */
export function formatRank(rank: number): string {
  return t('rank', { count: rank, ordinal: true });
}

export function formatJoinCode(code: string): string {
  return `${code.slice(0, 3)} ${code.slice(3)}`;
}

export function formatTime(instant: string): string {
  return format(instant, DATE_PATTERNS.time);
}

/** "Tue 8 Dec, 19:00" in the phone's time zone. */
export function formatDayAndTime(instant: string): string {
  return format(instant, `${DATE_PATTERNS.day}, ${DATE_PATTERNS.time}`);
}

/** "Today" or "Tomorrow", otherwise null. */
export function formatNearDay(instant: string, nowMs: number): string | null {
  const dayCount = differenceInCalendarDays(instant, nowMs);
  if (dayCount === 0) return t('today');
  return dayCount === 1 ? t('tomorrow') : null;
}

/** Adds the year only when it is not the current one. */
export function formatDate(
  instant: string | number | Date,
  nowMs: number,
  pattern: 'day' | 'shortDay' | 'month',
): string {
  return format(
    instant,
    DATE_PATTERNS[isSameYear(instant, nowMs) ? pattern : (`${pattern}WithYear` as const)],
  );
}

/** "5 min ago", and the date once it is a week old. */
export function formatAge(instant: string | number, nowMs: number): string {
  const minuteCount = differenceInMinutes(nowMs, instant);
  const hourCount = Math.floor(minuteCount / 60);
  const dayCount = Math.floor(hourCount / 24);
  if (dayCount >= 7) return formatDate(instant, nowMs, 'shortDay');
  if (dayCount >= 1) return t('age.days', { count: dayCount });
  if (hourCount >= 1) return t('age.hours', { count: hourCount });
  return minuteCount >= 1 ? t('age.minutes', { count: minuteCount }) : t('age.now');
}

export function formatScoreboardTitle(scoreboard: {
  title: string | null;
  startedAt: string;
}): string {
  return (
    scoreboard.title ?? t('scoreboard.untitled', { weekday: format(scoreboard.startedAt, 'EEEE') })
  );
}
