import { max, mean } from 'd3-array';

import type * as Api from '@data/api/generated';
import { getRankingExclusion } from '@domain/ranking';

import { listSharedMatches, rankItems } from './scoreboards';
import type { TeamState } from './state';

const MIN_MATCH_COUNT = 3;
const MIN_PLAYER_COUNT = 2;
const DAY_MS = 86_400_000;
const DEFAULT_PAGE_SIZE = 25;

function roundToTenth(value = 0): number {
  return Math.round(value * 10) / 10;
}

function paginateByOffset<Item>(
  items: Item[],
  query: URLSearchParams,
): { items: Item[]; nextOffset: number | null } {
  const start = Number(query.get('offset'));
  const end = start + Number(query.get('limit') ?? DEFAULT_PAGE_SIZE);
  return { items: items.slice(start, end), nextOffset: end < items.length ? end : null };
}

export function registerRankingRoutes(state: TeamState): void {
  const { router, clock } = state.server;

  /** The energy score or top speed of each ranked match in the requested period. */
  function listValues(userId: string, query: URLSearchParams): number[] {
    const startMs =
      query.get('period') === 'allTime' ? 0 : (Math.floor(clock.now() / DAY_MS) - 30) * DAY_MS;
    return listSharedMatches(state, userId)
      .filter(match => Date.parse(match.startedAt) >= startMs)
      .filter(
        match =>
          !getRankingExclusion({ ...match, distanceM: match.distanceM ?? 0, visibility: 'team' }),
      )
      .flatMap(
        match => (query.get('metric') === 'topSpeed' ? match.topSpeedKmh : match.energyScore) ?? [],
      );
  }

  router.addRoute('GET', '/rankings', ({ viewer, query }): Api.PlayerRanking => {
    const teammateIds = state
      .listTeamsOf(viewer.id)
      .flatMap(team => team.members.map(({ userId }) => userId));
    const players = [...new Set([viewer.id, ...teammateIds])].map(userId => {
      const values = listValues(userId, query);
      const value = roundToTenth(query.get('metric') === 'topSpeed' ? max(values) : mean(values));
      return { ...state.getPlayer(userId), value, matchCount: values.length };
    });
    const ranked = rankItems(
      players.filter(({ matchCount }) => matchCount >= MIN_MATCH_COUNT),
      ({ value }) => value,
    );
    return {
      ...paginateByOffset(ranked, query),
      viewer: ranked.find(({ userId }) => userId === viewer.id) ?? null,
      matchesNeeded: Math.max(MIN_MATCH_COUNT - players[0].matchCount, 0),
    };
  });

  router.addRoute('GET', '/rankings/teams', ({ viewer, query }): Api.TeamRanking => {
    const teams = [...state.teams.values()].flatMap(({ id, name, members }) => {
      const scoreLists = members
        .map(({ userId }) => listValues(userId, query))
        .filter(scores => scores.length >= MIN_MATCH_COUNT);
      if (scoreLists.length < MIN_PLAYER_COUNT) return [];
      return {
        teamId: members.some(({ userId }) => userId === viewer.id) ? id : null,
        name,
        score: roundToTenth(mean(scoreLists, scores => mean(scores))),
        playerCount: members.length,
      };
    });
    const ranked = rankItems(teams, ({ score }) => score);
    return {
      ...paginateByOffset(ranked, query),
      viewerTeams: ranked.filter(({ teamId }) => teamId),
    };
  });
}
