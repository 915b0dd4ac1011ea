import type { TeamSession } from '../api/generated';

/** Whether it can still be answered, edited and cancelled. The server's clock is authoritative. */
export function isSessionOpen(session: TeamSession, nowMs: number): boolean {
  return !session.cancelled && Date.parse(session.startsAt) > nowMs;
}

/** Null for a session without a player limit. */
export function countFreeSlots({ playerLimit, counts }: TeamSession): number | null {
  return playerLimit === null ? null : Math.max(playerLimit - counts.going, 0);
}

const MAX_CANCELLED_RUN_LENGTH = 3;

/** Keeps the start of each run of cancelled weeks, so that a cancelled series does not fill a list. */
export function truncateCancelledRuns(sessions: TeamSession[]): TeamSession[] {
  const runLengths = new Map<string, number>();
  return sessions.filter(({ seriesId, cancelled }) => {
    if (seriesId === null) return true;
    const runLength = cancelled ? (runLengths.get(seriesId) ?? 0) + 1 : 0;
    runLengths.set(seriesId, runLength);
    return runLength <= MAX_CANCELLED_RUN_LENGTH;
  });
}
