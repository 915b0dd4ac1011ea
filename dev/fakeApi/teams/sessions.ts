import { tz } from '@date-fns/tz';
import { addWeeks } from 'date-fns';

import type * as Api from '@data/api/generated';

import type { StoredSession, StoredTeam, TeamState } from './state';

export function compareStarts(a: { startsAt: string }, b: { startsAt: string }): number {
  return a.startsAt.localeCompare(b.startsAt);
}

/** Keeps the wall-clock time of `startsAt` in `timeZone`. */
export function getLaterStart(
  { startsAt, timeZone }: { startsAt: string; timeZone: string },
  weekCount: number,
): string {
  return new Date(addWeeks(startsAt, weekCount, { in: tz(timeZone) }).getTime()).toISOString();
}

export function listUpcomingSessions(state: TeamState, team: StoredTeam): StoredSession[] {
  return team.sessions.filter(({ startsAt }) => startsAt > state.getNow()).sort(compareStarts);
}

export function listUserIds(session: StoredSession, ...answers: Api.Answer[]): string[] {
  return [...session.answers]
    .filter(([, answer]) => answers.includes(answer))
    .map(([userId]) => userId);
}

export function splitGoing(session: StoredSession): { going: string[]; waiting: string[] } {
  const userIds = listUserIds(session, 'going');
  const limit = session.playerLimit ?? userIds.length;
  return { going: userIds.slice(0, limit), waiting: userIds.slice(limit) };
}

/** Applies `change` and notifies the players whom it moves off or onto the waiting list. */
export function changeAttendance(
  state: TeamState,
  team: StoredTeam,
  session: StoredSession,
  change: () => void,
): void {
  const before = splitGoing(session);
  change();
  const after = splitGoing(session);
  state.sendNotices(
    team,
    after.going.filter(id => before.waiting.includes(id)),
    'waitingListPromoted',
    session,
  );
  state.sendNotices(
    team,
    after.waiting.filter(id => before.going.includes(id)),
    'waitingListDemoted',
    session,
  );
}

export function toSession(
  state: TeamState,
  team: StoredTeam,
  session: StoredSession,
  viewerId: string,
): Api.TeamSessionDetail {
  const { answers, ...fields } = session;
  const { going, waiting } = splitGoing(session);
  const toPlayers = (userIds: string[]): Api.Player[] => userIds.map(id => state.getPlayer(id));
  const players = {
    going: toPlayers(going),
    waiting: toPlayers(waiting),
    maybe: toPlayers(listUserIds(session, 'maybe')),
    no: toPlayers(listUserIds(session, 'no')),
    unanswered: toPlayers(team.members.map(({ userId }) => userId).filter(id => !answers.has(id))),
  };
  const counts = Object.entries(players).map(([name, list]) => [name, list.length]);
  return {
    ...fields,
    teamId: team.id,
    counts: Object.fromEntries(counts),
    goingPreview: players.going.slice(0, 4),
    viewerAnswer: answers.get(viewerId) ?? null,
    viewerWaitingPosition: waiting.indexOf(viewerId) + 1 || null,
    players,
  };
}

export function findNextSession(
  state: TeamState,
  team: StoredTeam,
  viewerId: string,
): Api.NextSession | null {
  const session = listUpcomingSessions(state, team).find(({ cancelled }) => !cancelled);
  if (!session) return null;
  const { id, title, startsAt, viewerAnswer, viewerWaitingPosition } = toSession(
    state,
    team,
    session,
    viewerId,
  );
  return { id, title, startsAt, viewerAnswer, viewerWaitingPosition };
}
