import type { TeamSession } from '../api/generated';

/** Whether it can still be answered, edited and cancelled. The server's clock is authoritative. */
export function isSessionOpen(session: TeamSession, nowMs: number): boolean {
  return !session.cancelled && Date.parse(session.startsAt) > nowMs;
}

/** Null for a session without a player limit. */
export function countFreeSlots({ playerLimit, counts }: TeamSession): number | null {
  return playerLimit === null ? null : Math.max(playerLimit - counts.going, 0);
}
