import type * as Api from '../api/generated';
import {
  usePagedResource,
  useQueryOptions,
  useResource,
  useSnapshot,
  type Pagination,
  type Resource,
} from './resources';
import { teamsApi, type PlayerRankingArgument, type SessionListArgument } from './teamsApi';

export type PagedResource<Page> = Resource<Page[]> & Pagination;

export function useTeams(): Resource<Api.Team[]> {
  const result = teamsApi.useListTeamsQuery(undefined, useQueryOptions());
  return useResource(result, useSnapshot('listTeams'));
}

/** Until the team has been fetched once, its entry in the team list is the fallback. */
export function useTeam(teamId: string): Resource<Api.Team> {
  const result = teamsApi.useGetTeamQuery({ teamId }, useQueryOptions());
  const snapshot = useSnapshot('getTeam', { teamId });
  const listSnapshot = useSnapshot('listTeams');
  const listedTeam = listSnapshot?.body.find(({ id }) => id === teamId);
  return useResource(
    result,
    snapshot ?? (listSnapshot && listedTeam && { ...listSnapshot, body: listedTeam }),
  );
}

export function useMembers(teamId: string): Resource<Api.Member[]> {
  const result = teamsApi.useListMembersQuery({ teamId }, useQueryOptions());
  return useResource(result, useSnapshot('listMembers', { teamId }));
}

export function useFeed(teamId: string): PagedResource<Api.FeedPage> {
  const result = teamsApi.useListFeedPagesInfiniteQuery({ teamId }, useQueryOptions());
  return usePagedResource(result, useSnapshot('listFeedPages', { teamId }));
}

export function useSessions(argument: SessionListArgument): PagedResource<Api.SessionPage> {
  const result = teamsApi.useListSessionPagesInfiniteQuery(argument, useQueryOptions());
  return usePagedResource(result, useSnapshot('listSessionPages', argument));
}

export function useSession(sessionId: string): Resource<Api.TeamSessionDetail> {
  const result = teamsApi.useGetSessionQuery({ sessionId }, useQueryOptions());
  return useResource(result, useSnapshot('getSession', { sessionId }));
}

export function useGoingSessions(): Resource<Api.GoingSession[]> {
  const result = teamsApi.useListGoingSessionsQuery(undefined, useQueryOptions());
  return useResource(result, useSnapshot('listGoingSessions'));
}

export function useScoreboards(teamId: string): PagedResource<Api.ScoreboardPage> {
  const result = teamsApi.useListScoreboardPagesInfiniteQuery({ teamId }, useQueryOptions());
  return usePagedResource(result, useSnapshot('listScoreboardPages', { teamId }));
}

export function useScoreboard(scoreboardId: string): Resource<Api.Scoreboard> {
  const result = teamsApi.useGetScoreboardQuery({ scoreboardId }, useQueryOptions());
  return useResource(result, useSnapshot('getScoreboard', { scoreboardId }));
}

export function useMatchScoreboards(matchId: string): Resource<Api.ScoreboardPreview[]> {
  const result = teamsApi.useListMatchScoreboardsQuery({ matchId }, useQueryOptions());
  return useResource(result, useSnapshot('listMatchScoreboards', { matchId }));
}

export function usePlayerRanking(
  argument: PlayerRankingArgument,
): PagedResource<Api.PlayerRanking> {
  const result = teamsApi.useListPlayerRankingPagesInfiniteQuery(argument, useQueryOptions());
  return usePagedResource(result, useSnapshot('listPlayerRankingPages', argument));
}

export function useTeamRanking(period: Api.RankingPeriod): PagedResource<Api.TeamRanking> {
  const result = teamsApi.useListTeamRankingPagesInfiniteQuery({ period }, useQueryOptions());
  return usePagedResource(result, useSnapshot('listTeamRankingPages', { period }));
}
