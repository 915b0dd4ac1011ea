import type * as Api from '@data/api/generated';

import { ApiError } from '../router';
import type { FakeServer } from '../server';

export interface StoredMember {
  userId: string;
  role: Api.Role;
  joinedAt: string;
}

export interface StoredSession extends Omit<Api.SessionCreation, 'occurrenceCount'> {
  seriesId: string | null;
  cancelled: boolean;
  /** By user id, in order of answer. */
  answers: Map<string, Api.Answer>;
}

export interface StoredTeam {
  id: string;
  name: string;
  joinCode: string;
  creatorId: string;
  createdAt: string;
  /** In order of joining. */
  members: StoredMember[];
  /** Newest first. */
  feed: Api.FeedPage['items'];
  sessions: StoredSession[];
}

const DEFAULT_PAGE_SIZE = 15;

/** The fake's cursor is an index. */
export function paginate<Item>(
  items: Item[],
  query: URLSearchParams,
): { items: Item[]; nextCursor: string | null } {
  const start = Number(query.get('cursor'));
  const end = start + Number(query.get('limit') ?? DEFAULT_PAGE_SIZE);
  return { items: items.slice(start, end), nextCursor: end < items.length ? String(end) : null };
}

/** The data that the team routes share. Views of it are recomputed at each request. */
export class TeamState {
  readonly teams = new Map<string, StoredTeam>();
  /** Those that have not been acknowledged. */
  notices: { userId: string; notice: Api.Notice }[] = [];

  constructor(readonly server: FakeServer) {}

  getNow(): string {
    return new Date(this.server.clock.now()).toISOString();
  }

  getPlayer(userId: string): Api.Player {
    return { userId, displayName: this.server.accounts.get(userId)?.profile?.displayName ?? '' };
  }

  listTeamsOf(userId: string): StoredTeam[] {
    return [...this.teams.values()].filter(team =>
      team.members.some(member => member.userId === userId),
    );
  }

  authorize(
    teamId: string,
    userId: string,
    right: 'member' | 'admin' | 'creator' = 'member',
  ): StoredTeam {
    const team = this.teams.get(teamId);
    const member = team?.members.find(candidate => candidate.userId === userId);
    if (!team || !member) throw new ApiError(404, 'not_found');
    if (right === 'admin' && member.role !== 'admin') throw new ApiError(403, 'admin_required');
    if (right === 'creator' && team.creatorId !== userId)
      throw new ApiError(403, 'creator_required');
    return team;
  }

  publishChange(team: StoredTeam, ...topics: Api.TeamTopic[]): void {
    for (const { userId } of team.members) {
      this.server.sendLiveMessage(userId, { type: 'teamChanged', teamId: team.id, topics });
    }
  }

  sendNotices(
    team: StoredTeam,
    userIds: string[],
    kind: Api.NoticeKind,
    subject: string | StoredSession,
    occurrenceCount = 1,
  ): void {
    const fields =
      typeof subject === 'string'
        ? { subject: subject.slice(0, 140), sessionId: null, startsAt: null }
        : { subject: subject.title, sessionId: subject.id, startsAt: subject.startsAt };
    for (const userId of userIds) {
      const notice = {
        ...fields,
        id: crypto.randomUUID(),
        kind,
        teamId: team.id,
        teamName: team.name,
        occurrenceCount,
        createdAt: this.getNow(),
      };
      this.notices.push({ userId, notice });
      this.server.sendLiveMessage(userId, { type: 'notice', notice });
    }
  }
}

export function listOtherMemberIds(team: StoredTeam, excludedUserId: string): string[] {
  return team.members.map(({ userId }) => userId).filter(userId => userId !== excludedUserId);
}
