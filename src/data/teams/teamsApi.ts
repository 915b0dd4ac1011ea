import { generatedApi } from '../api/generated';
import type * as Api from '../api/generated';
import { RESPONSE_SCHEMAS, TEAM_TOPICS } from './responseSchemas';

/** The tag id of a query whose arguments name no team. A change in any team invalidates it. */
const ANY_TEAM = 'any';

interface TopicTag {
  type: Api.TeamTopic;
  id: string;
}

function createTag(type: Api.TeamTopic, id = ANY_TEAM): TopicTag {
  return { type, id };
}

/** A `providesTags` callback for a query that takes a `teamId`. */
function provideTopics(
  ...topics: Api.TeamTopic[]
): (result: unknown, error: unknown, argument: { teamId: string }) => TopicTag[] {
  return (_result, _error, { teamId }) => topics.map(topic => createTag(topic, teamId));
}

export function getChangedTags(teamId: string, topics: readonly Api.TeamTopic[]): TopicTag[] {
  return topics.flatMap(topic => [createTag(topic, teamId), createTag(topic)]);
}

const CURSOR_PAGINATION = {
  initialPageParam: '',
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};

const OFFSET_PAGINATION = {
  initialPageParam: 0,
  getNextPageParam: (page: { nextOffset: number | null }) => page.nextOffset,
};

export interface SessionListArgument {
  teamId: string;
  period: Api.SessionPeriod;
}

export interface PlayerRankingArgument {
  period: Api.RankingPeriod;
  metric: Api.RankingMetric;
}

/** The generated team endpoints with cache tags, and infinite queries for the paginated routes. */
export const teamsApi = generatedApi
  .enhanceEndpoints({
    addTagTypes: TEAM_TOPICS,
    endpoints: {
      listTeams: {
        responseSchema: RESPONSE_SCHEMAS.listTeams,
        providesTags: [createTag('team'), createTag('members'), createTag('schedule')],
      },
      getTeam: {
        responseSchema: RESPONSE_SCHEMAS.getTeam,
        providesTags: provideTopics('team', 'members'),
      },
      listMembers: {
        responseSchema: RESPONSE_SCHEMAS.listMembers,
        providesTags: provideTopics('members'),
      },
      getSession: {
        responseSchema: RESPONSE_SCHEMAS.getSession,
        providesTags: [createTag('schedule'), createTag('members')],
      },
      listGoingSessions: {
        responseSchema: RESPONSE_SCHEMAS.listGoingSessions,
        providesTags: [createTag('schedule'), createTag('team')],
      },
      getScoreboard: {
        responseSchema: RESPONSE_SCHEMAS.getScoreboard,
        providesTags: [createTag('scoreboards')],
      },
      listMatchScoreboards: {
        responseSchema: RESPONSE_SCHEMAS.listMatchScoreboards,
        providesTags: [createTag('scoreboards')],
      },

      createTeam: { invalidatesTags: ['team'] },
      joinTeam: { invalidatesTags: (team: unknown) => (team ? TEAM_TOPICS : []) },
      renameTeam: { invalidatesTags: ['team', 'scoreboards', 'rankings'] },
      regenerateJoinCode: { invalidatesTags: ['team'] },
      leaveTeam: { invalidatesTags: TEAM_TOPICS },
      deleteTeam: { invalidatesTags: TEAM_TOPICS },
      changeMemberRole: { invalidatesTags: ['members'] },
      removeMember: { invalidatesTags: TEAM_TOPICS },
      createAnnouncement: { invalidatesTags: ['feed'] },
      deleteAnnouncement: { invalidatesTags: ['feed'] },
      createSession: { invalidatesTags: ['schedule'] },
      editSession: { invalidatesTags: ['schedule'] },
      cancelSession: { invalidatesTags: ['schedule', 'feed'] },
      setRsvp: { invalidatesTags: ['schedule'] },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      listFeedPages: build.infiniteQuery<Api.FeedPage, { teamId: string }, string>({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ queryArg: { teamId }, pageParam }) => ({
          url: `/teams/${teamId}/feed`,
          params: { cursor: pageParam || undefined },
        }),
        responseSchema: RESPONSE_SCHEMAS.listFeedPages,
        providesTags: provideTopics('feed'),
      }),
      listSessionPages: build.infiniteQuery<Api.SessionPage, SessionListArgument, string>({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ queryArg: { teamId, period }, pageParam }) => ({
          url: `/teams/${teamId}/sessions`,
          params: { period, cursor: pageParam || undefined },
        }),
        responseSchema: RESPONSE_SCHEMAS.listSessionPages,
        providesTags: provideTopics('schedule', 'members'),
      }),
      listScoreboardPages: build.infiniteQuery<Api.ScoreboardPage, { teamId: string }, string>({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ queryArg: { teamId }, pageParam }) => ({
          url: `/teams/${teamId}/scoreboards`,
          params: { cursor: pageParam || undefined },
        }),
        responseSchema: RESPONSE_SCHEMAS.listScoreboardPages,
        providesTags: provideTopics('scoreboards'),
      }),
      listPlayerRankingPages: build.infiniteQuery<Api.PlayerRanking, PlayerRankingArgument, number>(
        {
          infiniteQueryOptions: OFFSET_PAGINATION,
          query: ({ queryArg, pageParam }) => ({
            url: '/rankings',
            params: { ...queryArg, offset: pageParam },
          }),
          responseSchema: RESPONSE_SCHEMAS.listPlayerRankingPages,
          providesTags: [createTag('rankings')],
        },
      ),
      listTeamRankingPages: build.infiniteQuery<
        Api.TeamRanking,
        { period: Api.RankingPeriod },
        number
      >({
        infiniteQueryOptions: OFFSET_PAGINATION,
        query: ({ queryArg, pageParam }) => ({
          url: '/rankings/teams',
          params: { ...queryArg, offset: pageParam },
        }),
        responseSchema: RESPONSE_SCHEMAS.listTeamRankingPages,
        providesTags: [createTag('rankings')],
      }),
    }),
  });

/** Refetches the team queries that are on screen, and the others when they are next shown. */
export function invalidateAllTopics(): ReturnType<typeof teamsApi.util.invalidateTags> {
  return teamsApi.util.invalidateTags([...TEAM_TOPICS]);
}
