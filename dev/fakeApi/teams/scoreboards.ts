import { greatest, group } from 'd3-array';

import type * as Api from '@data/api/generated';
import { selectEnergyScore } from '@domain/energyScore';

import { ApiError } from '../router';
import { paginate, type StoredTeam, type TeamState } from './state';

const MAX_START_GAP_MS = 15 * 60_000;
const SESSION_LEAD_MS = 60 * 60_000;

export function listSharedMatches(state: TeamState, userId: string): Api.MatchSummary[] {
  return [...state.server.getBackup(userId).matches.values()]
    .filter(({ match }) => match.visibility === 'team')
    .map(({ match: { id, sport, indoor, figures } }) => {
      const hideIndoors = (value: number): number | null => (indoor ? null : value);
      return {
        id,
        ownerId: userId,
        displayName: state.getPlayer(userId).displayName,
        sport,
        startedAt: figures.startedAt,
        endedAt: figures.endedAt,
        durationSec: figures.durationSec,
        indoor,
        energyScore: selectEnergyScore(figures, indoor),
        avgHr: figures.avgHr,
        maxHr: figures.maxHr,
        activeKcal: figures.activeKcal,
        distanceM: hideIndoors(figures.distanceM),
        topSpeedKmh: hideIndoors(figures.topSpeedKmh),
        hsrCount: hideIndoors(figures.hsrCount),
        hsrDistanceM: hideIndoors(figures.hsrDistanceM),
        sprintCount: hideIndoors(figures.sprintCount),
        accelCount: hideIndoors(figures.accelCount),
        decelCount: hideIndoors(figures.decelCount),
        directionChanges: hideIndoors(figures.directionChanges),
      };
    });
}

/** Sorts by descending value. Equal values share a rank. */
export function rankItems<Item>(
  items: Item[],
  getValue: (item: Item) => number,
): (Item & { rank: number })[] {
  return items
    .map(item => ({
      ...item,
      rank: 1 + items.filter(other => getValue(other) > getValue(item)).length,
    }))
    .sort((a, b) => a.rank - b.rank);
}

function areLinked(a: Api.MatchSummary, b: Api.MatchSummary): boolean {
  const [startA, endA, startB, endB] = [a.startedAt, a.endedAt, b.startedAt, b.endedAt].map(
    Date.parse,
  );
  const overlapMs = Math.min(endA, endB) - Math.max(startA, startB);
  return (
    a.ownerId !== b.ownerId &&
    Math.abs(startA - startB) <= MAX_START_GAP_MS &&
    overlapMs * 2 >= Math.min(endA - startA, endB - startB)
  );
}

/** Connected components. Each keeps its matches in order of start. */
function groupMatches(matches: Api.MatchSummary[]): Api.MatchSummary[][] {
  let groups: Api.MatchSummary[][] = [];
  for (const match of matches) {
    const linked = groups.filter(members => members.some(other => areLinked(match, other)));
    groups = [...groups.filter(members => !linked.includes(members)), [...linked.flat(), match]];
  }
  return groups
    .filter(members => members.length > 1)
    .map(members => members.sort((a, b) => a.startedAt.localeCompare(b.startedAt)));
}

interface Group {
  scoreboard: Api.Scoreboard;
  matchIds: string[];
}

export function registerScoreboardRoutes(state: TeamState): void {
  const { router, listeners } = state.server;
  /** By team id and match id, so that a scoreboard keeps its id as matches arrive. */
  const scoreboardIds = new Map<string, string>();

  function toGroup(team: StoredTeam, matches: Api.MatchSummary[]): Group {
    const keys = matches.map(({ id }) => team.id + id);
    const id = keys.map(key => scoreboardIds.get(key)).find(Boolean) ?? crypto.randomUUID();
    for (const key of keys) scoreboardIds.set(key, id);

    const { startedAt } = matches[0];
    const session = team.sessions.find(
      ({ startsAt, cancelled }) =>
        !cancelled &&
        Date.parse(startsAt) >= Date.parse(startedAt) - SESSION_LEAD_MS &&
        matches.some(({ endedAt }) => startsAt <= endedAt),
    );
    const longest = [...group(matches, match => match.ownerId).values()].flatMap(
      own => greatest(own, match => match.durationSec) ?? [],
    );
    const rows = rankItems(longest, match => match.energyScore ?? -1).map(({ rank, ...match }) => ({
      rank: match.energyScore === null ? null : rank,
      match,
    }));
    const title = session?.title ?? null;
    return {
      matchIds: matches.map(match => match.id),
      scoreboard: {
        id,
        teamId: team.id,
        teamName: team.name,
        title,
        startedAt,
        playerCount: rows.length,
        rows,
      },
    };
  }

  function listGroups(team: StoredTeam): Group[] {
    return groupMatches(team.members.flatMap(({ userId }) => listSharedMatches(state, userId)))
      .map(matches => toGroup(team, matches))
      .sort((a, b) => b.scoreboard.startedAt.localeCompare(a.scoreboard.startedAt));
  }

  function toPreview(
    { scoreboard: { rows, ...header } }: Group,
    viewerId: string,
  ): Api.ScoreboardPreview {
    const leaders = rows.flatMap(({ rank, match: { ownerId, displayName, energyScore } }) =>
      rank === null || energyScore === null
        ? []
        : { userId: ownerId, displayName, rank, energyScore },
    );
    const viewerRank = leaders.find(({ userId }) => userId === viewerId)?.rank ?? null;
    return { ...header, leaders: leaders.slice(0, 3), viewerRank };
  }

  router.addRoute('GET', '/teams/:teamId/scoreboards', ({ viewer, params, query }) =>
    paginate(
      listGroups(state.authorize(params.teamId, viewer.id)).map(found =>
        toPreview(found, viewer.id),
      ),
      query,
    ),
  );
  router.addRoute('GET', '/scoreboards/:id', ({ viewer, params }) => {
    const found = state
      .listTeamsOf(viewer.id)
      .flatMap(listGroups)
      .find(({ scoreboard }) => scoreboard.id === params.id);
    if (!found) throw new ApiError(404, 'not_found');
    return found.scoreboard;
  });
  router.addRoute('GET', '/matches/:id/scoreboards', ({ viewer, params }) =>
    state
      .listTeamsOf(viewer.id)
      .flatMap(listGroups)
      .filter(
        ({ matchIds }) =>
          matchIds.includes(params.id) && state.server.getBackup(viewer.id).matches.has(params.id),
      )
      .map(found => toPreview(found, viewer.id)),
  );
  listeners.matchesChanged.push(userId => {
    for (const team of state.listTeamsOf(userId))
      state.publishChange(team, 'scoreboards', 'rankings');
  });
}
