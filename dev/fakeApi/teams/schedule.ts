import { differenceInWeeks } from 'date-fns';

import type * as Api from '@data/api/generated';

import { ApiError, type ViewerRequest } from '../router';
import {
  changeAttendance,
  compareStarts,
  getLaterStart,
  listUpcomingSessions,
  listUserIds,
  splitGoing,
  toSession,
} from './sessions';
import {
  listOtherMemberIds,
  paginate,
  type StoredSession,
  type StoredTeam,
  type TeamState,
} from './state';

export function registerScheduleRoutes(state: TeamState): void {
  const { router } = state.server;

  /** Adds a route that changes one session, and responds with that session. */
  function addSessionRoute<Body>(
    method: string,
    suffix: string,
    right: 'member' | 'admin',
    change?: (team: StoredTeam, session: StoredSession, request: ViewerRequest<Body>) => void,
  ): void {
    router.addRoute<Body>(method, `/sessions/:id${suffix}`, request => {
      const { viewer, params } = request;
      const isRequested = ({ id }: StoredSession): boolean => id === params.id;
      const team = state.listTeamsOf(viewer.id).find(({ sessions }) => sessions.some(isRequested));
      const session = team?.sessions.find(isRequested);
      if (!team || !session) throw new ApiError(404, 'not_found');
      state.authorize(team.id, viewer.id, right);
      if (change) {
        if (session.startsAt <= state.getNow()) throw new ApiError(409, 'session_started');
        change(team, session, request);
        state.publishChange(team, 'schedule');
      }
      return toSession(state, team, session, viewer.id);
    });
  }

  function listInScope(
    team: StoredTeam,
    first: StoredSession,
    scope: Api.OccurrenceScope,
  ): StoredSession[] {
    const isFollowing = (session: StoredSession): boolean =>
      scope === 'following' &&
      first.seriesId !== null &&
      session.seriesId === first.seriesId &&
      session.startsAt > first.startsAt;
    return team.sessions.filter(
      session => !session.cancelled && (session === first || isFollowing(session)),
    );
  }

  /** One notice for each Going or Maybe player, about the first session that they answered. */
  function notifyAttendees(
    team: StoredTeam,
    userIds: string[],
    kind: Api.NoticeKind,
    sessions: StoredSession[],
  ): void {
    for (const userId of userIds) {
      const answered = sessions.filter(session =>
        listUserIds(session, 'going', 'maybe').includes(userId),
      );
      if (answered.length > 0)
        state.sendNotices(team, [userId], kind, answered[0], answered.length);
    }
  }

  function requireFutureStart({ startsAt }: { startsAt: string }): void {
    if (startsAt <= state.getNow()) throw new ApiError(422, 'start_in_past');
  }

  router.addRoute('GET', '/teams/:teamId/sessions', ({ viewer, params, query }) => {
    const team = state.authorize(params.teamId, viewer.id);
    const upcoming = listUpcomingSessions(state, team);
    const past = team.sessions
      .filter(session => !upcoming.includes(session))
      .sort(compareStarts)
      .reverse();
    const sessions = query.get('period') === 'past' ? past : upcoming;
    return paginate(
      sessions.map(session => ({
        ...toSession(state, team, session, viewer.id),
        players: undefined,
      })),
      query,
    );
  });

  router.addRoute<Api.SessionCreation>(
    'POST',
    '/teams/:teamId/sessions',
    ({ viewer, params, body }) => {
      const team = state.authorize(params.teamId, viewer.id, 'admin');
      const storedSession = team.sessions.find(({ id }) => id === body.id);
      if (storedSession) return toSession(state, team, storedSession, viewer.id);
      requireFutureStart(body);
      const { occurrenceCount, ...fields } = body;
      const sessions = Array.from({ length: occurrenceCount }, (_, index) => ({
        ...fields,
        id: index === 0 ? body.id : crypto.randomUUID(),
        seriesId: occurrenceCount > 1 ? body.id : null,
        startsAt: getLaterStart(body, index),
        cancelled: false,
        answers: new Map(),
      }));
      team.sessions.push(...sessions);
      state.publishChange(team, 'schedule');
      state.sendNotices(
        team,
        listOtherMemberIds(team, viewer.id),
        'sessionScheduled',
        sessions[0],
        occurrenceCount,
      );
      return toSession(state, team, sessions[0], viewer.id);
    },
  );

  addSessionRoute('GET', '', 'member');

  addSessionRoute<Api.SessionEdit>('PUT', '', 'admin', (team, first, { viewer, body }) => {
    if (first.cancelled) throw new ApiError(409, 'session_cancelled');
    requireFutureStart(body);
    const { scope, ...fields } = body;
    const previous = { ...first };
    const sessions = listInScope(team, first, scope);
    for (const session of sessions) {
      const weekCount = differenceInWeeks(session.startsAt, previous.startsAt, {
        roundingMethod: 'round',
      });
      changeAttendance(state, team, session, () =>
        Object.assign(session, fields, { startsAt: getLaterStart(body, weekCount) }),
      );
    }
    if (first.startsAt !== previous.startsAt || first.location !== previous.location) {
      notifyAttendees(team, listOtherMemberIds(team, viewer.id), 'sessionRescheduled', sessions);
    }
  });

  addSessionRoute<Api.SessionCancellation>('POST', '/cancel', 'admin', (team, first, { body }) => {
    const sessions = listInScope(team, first, body.scope);
    if (sessions.length === 0) return;
    for (const session of sessions) session.cancelled = true;
    team.feed.unshift({
      kind: 'cancellation',
      id: crypto.randomUUID(),
      sessionId: sessions[0].id,
      sessionTitle: sessions[0].title,
      startsAt: sessions[0].startsAt,
      occurrenceCount: sessions.length,
      createdAt: state.getNow(),
    });
    state.publishChange(team, 'feed');
    notifyAttendees(
      team,
      team.members.map(({ userId }) => userId),
      'sessionCancelled',
      sessions,
    );
  });

  addSessionRoute<Api.RsvpChange>('PUT', '/rsvp', 'member', (team, session, { viewer, body }) => {
    if (session.cancelled) throw new ApiError(409, 'session_cancelled');
    if (session.answers.get(viewer.id) === body.answer) return;
    changeAttendance(state, team, session, () => {
      session.answers.delete(viewer.id);
      session.answers.set(viewer.id, body.answer);
    });
  });

  router.addRoute('GET', '/me/sessions', ({ viewer }): Api.GoingSession[] =>
    state
      .listTeamsOf(viewer.id)
      .flatMap(team =>
        listUpcomingSessions(state, team)
          .filter(session => !session.cancelled && splitGoing(session).going.includes(viewer.id))
          .map(({ id, title, location, startsAt }) => ({
            id,
            title,
            location,
            startsAt,
            teamId: team.id,
            teamName: team.name,
          })),
      )
      .sort(compareStarts),
  );
}
