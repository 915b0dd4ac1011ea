import type * as Api from '@data/api/generated';
import { MAX_MEMBER_COUNT, teamFormSchema } from '@data/teams/forms';
import { TEAM_TOPICS } from '@data/teams/responseSchemas';

import { validateInput } from '../auth';
import { ApiError } from '../router';
import { changeAttendance, findNextSession } from './sessions';
import type { StoredMember, StoredTeam, TeamState } from './state';

const MAX_FAILURE_COUNT = 10;
const FAILURE_WINDOW_MS = 3_600_000;
const LOCKOUT_SEC = 900;

function createJoinCode(state: TeamState): string {
  const code = String(crypto.getRandomValues(new Uint32Array(1))[0] % 1e6).padStart(6, '0');
  return [...state.teams.values()].some(team => team.joinCode === code)
    ? createJoinCode(state)
    : code;
}

function findMember(team: StoredTeam, userId: string): StoredMember {
  const member = team.members.find(candidate => candidate.userId === userId);
  if (!member) throw new ApiError(404, 'not_found');
  return member;
}

function toTeam(state: TeamState, team: StoredTeam, viewerId: string): Api.Team {
  const { role } = findMember(team, viewerId);
  return {
    id: team.id,
    name: team.name,
    memberCount: team.members.length,
    role,
    isCreator: team.creatorId === viewerId,
    joinCode: role === 'admin' ? team.joinCode : null,
    nextSession: findNextSession(state, team, viewerId),
    createdAt: team.createdAt,
  };
}

function removeMember(state: TeamState, team: StoredTeam, userId: string): void {
  team.members = team.members.filter(member => member.userId !== userId);
  for (const session of team.sessions)
    changeAttendance(state, team, session, () => session.answers.delete(userId));
  state.server.sendLiveMessage(userId, { type: 'teamRemoved', teamId: team.id });
  const successor = team.members.find(({ role }) => role === 'admin') ?? team.members.at(0);
  if (!successor) return void state.teams.delete(team.id);
  if (team.creatorId === userId) {
    team.creatorId = successor.userId;
    successor.role = 'admin';
  }
  state.publishChange(team, ...TEAM_TOPICS);
}

function requireProfile(viewer: Api.Account): void {
  if (!viewer.profile) throw new ApiError(409, 'profile_required');
}

function registerJoinRoute(state: TeamState): void {
  const { router, clock } = state.server;
  const attempts = new Map<string, { failureTimesMs: number[]; lockedUntilMs: number }>();

  router.addRoute<Api.JoinRequest>('POST', '/teams/join', ({ viewer, body }) => {
    requireProfile(viewer);
    const nowMs = clock.now();
    const { failureTimesMs = [], lockedUntilMs = 0 } = attempts.get(viewer.id) ?? {};
    if (lockedUntilMs > nowMs)
      throw new ApiError(429, 'join_locked', Math.ceil((lockedUntilMs - nowMs) / 1000));
    const team = [...state.teams.values()].find(({ joinCode }) => joinCode === body.code);
    if (!team) {
      const recentTimesMs = [...failureTimesMs, nowMs].filter(ms => ms > nowMs - FAILURE_WINDOW_MS);
      const lockoutSec = recentTimesMs.length >= MAX_FAILURE_COUNT ? LOCKOUT_SEC : 0;
      attempts.set(viewer.id, {
        failureTimesMs: recentTimesMs,
        lockedUntilMs: nowMs + lockoutSec * 1000,
      });
      throw new ApiError(404, 'join_code_not_found', lockoutSec);
    }
    if (!state.listTeamsOf(viewer.id).includes(team)) {
      if (team.members.length >= MAX_MEMBER_COUNT) throw new ApiError(409, 'team_full');
      team.members.push({ userId: viewer.id, role: 'player', joinedAt: state.getNow() });
      state.publishChange(team, ...TEAM_TOPICS);
    }
    return toTeam(state, team, viewer.id);
  });
}

function registerMemberRoutes(state: TeamState): void {
  const { router, listeners } = state.server;

  router.addRoute('GET', '/teams/:teamId/members', ({ viewer, params }): Api.Member[] => {
    const { members, creatorId } = state.authorize(params.teamId, viewer.id);
    return members.map(member => ({
      ...member,
      ...state.getPlayer(member.userId),
      isCreator: member.userId === creatorId,
    }));
  });
  router.addRoute<Api.RoleChange>(
    'PATCH',
    '/teams/:teamId/members/:userId',
    ({ viewer, params, body }) => {
      const team = state.authorize(params.teamId, viewer.id, 'creator');
      if (params.userId === team.creatorId) throw new ApiError(409, 'creator_protected');
      findMember(team, params.userId).role = body.role;
      state.publishChange(team, 'team', 'members');
    },
  );
  router.addRoute('DELETE', '/teams/:teamId/members/:userId', ({ viewer, params }) => {
    const team = state.authorize(params.teamId, viewer.id, 'admin');
    if (params.userId === team.creatorId) throw new ApiError(409, 'creator_protected');
    if (findMember(team, params.userId).role === 'admin')
      state.authorize(team.id, viewer.id, 'creator');
    team.joinCode = createJoinCode(state);
    removeMember(state, team, params.userId);
  });
  router.addRoute('POST', '/teams/:teamId/leave', ({ viewer, params }) => {
    const team = state.authorize(params.teamId, viewer.id);
    const others = team.members.filter(({ userId }) => userId !== viewer.id);
    if (others.length > 0 && others.every(({ role }) => role !== 'admin'))
      throw new ApiError(409, 'last_admin');
    removeMember(state, team, viewer.id);
  });
  listeners.accountDeleting.push(userId => {
    for (const team of state.listTeamsOf(userId)) removeMember(state, team, userId);
  });
}

export function registerMembershipRoutes(state: TeamState): void {
  const { router } = state.server;
  registerJoinRoute(state);
  registerMemberRoutes(state);

  router.addRoute('GET', '/teams', ({ viewer }) =>
    state.listTeamsOf(viewer.id).map(team => toTeam(state, team, viewer.id)),
  );
  router.addRoute<Api.TeamCreation>('POST', '/teams', ({ viewer, body }) => {
    const { name } = validateInput(teamFormSchema, body);
    requireProfile(viewer);
    const createdAt = state.getNow();
    const team: StoredTeam = state.teams.get(body.id) ?? {
      id: body.id,
      name,
      joinCode: createJoinCode(state),
      creatorId: viewer.id,
      createdAt,
      members: [{ userId: viewer.id, role: 'admin', joinedAt: createdAt }],
      feed: [],
      sessions: [],
    };
    if (team.creatorId !== viewer.id) throw new ApiError(409, 'id_conflict');
    state.teams.set(team.id, team);
    state.publishChange(team, 'team');
    return toTeam(state, team, viewer.id);
  });
  router.addRoute('GET', '/teams/:teamId', ({ viewer, params }) =>
    toTeam(state, state.authorize(params.teamId, viewer.id), viewer.id),
  );
  router.addRoute<Api.TeamRename>('PATCH', '/teams/:teamId', ({ viewer, params, body }) => {
    const team = state.authorize(params.teamId, viewer.id, 'admin');
    team.name = validateInput(teamFormSchema, body).name;
    state.publishChange(team, 'team', 'scoreboards', 'rankings');
    return toTeam(state, team, viewer.id);
  });
  router.addRoute('POST', '/teams/:teamId/join-code', ({ viewer, params }) => {
    const team = state.authorize(params.teamId, viewer.id, 'admin');
    team.joinCode = createJoinCode(state);
    state.publishChange(team, 'team');
    return toTeam(state, team, viewer.id);
  });
  router.addRoute('DELETE', '/teams/:teamId', ({ viewer, params }) => {
    const { id: teamId, members } = state.authorize(params.teamId, viewer.id, 'creator');
    state.teams.delete(teamId);
    for (const { userId } of members)
      state.server.sendLiveMessage(userId, { type: 'teamRemoved', teamId });
  });
}
