/** Scoreboards calculated from the players' backups. It shares no code with the server or the fake. */
import type { Scoreboard, ScoreboardPage, StoredMatch, Team } from '@data/api/generated';

import type { SignedInClient } from '../contract/harness';
import { readBackup } from '../TestPhone';

const MAX_START_DIFFERENCE_MS = 15 * 60_000;

interface SharedMatch {
  id: string;
  ownerId: string;
  startMs: number;
  endMs: number;
  durationSec: number;
  score: number;
}

function toSharedMatch(ownerId: string, { id, indoor, figures }: StoredMatch): SharedMatch {
  return {
    id,
    ownerId,
    startMs: Date.parse(figures.startedAt),
    endMs: Date.parse(figures.endedAt),
    durationSec: figures.durationSec,
    score: (indoor ? figures.indoorScore : figures.outdoorScore)!,
  };
}

function isLinked(left: SharedMatch, right: SharedMatch) {
  const overlapMs = Math.min(left.endMs, right.endMs) - Math.max(left.startMs, right.startMs);
  return (
    left.ownerId !== right.ownerId &&
    Math.abs(left.startMs - right.startMs) <= MAX_START_DIFFERENCE_MS &&
    2 * overlapMs >= Math.min(left.endMs - left.startMs, right.endMs - right.startMs)
  );
}

function findComponents(matches: SharedMatch[]) {
  let components: SharedMatch[][] = [];
  for (const match of matches) {
    const linked = components.filter(component => component.some(other => isLinked(match, other)));
    components = [
      ...components.filter(other => !linked.includes(other)),
      [match, ...linked.flat()],
    ];
  }
  return components.filter(component => component.length > 1);
}

function formatRow(match: Pick<SharedMatch, 'id' | 'ownerId' | 'durationSec'>, result: unknown[]) {
  return [match.id, match.ownerId, match.durationSec, ...result].join(' ');
}

/** Each player must have at most one match per session. The result has a canonical order. */
export async function calculateScoreboards(members: SignedInClient[]) {
  const matchLists = await Promise.all(
    members.map(async member =>
      (await readBackup(member)).matches
        .filter(match => match.visibility === 'team')
        .map(match => toSharedMatch(member.account.id, match)),
    ),
  );
  return findComponents(matchLists.flat())
    .map(component =>
      component
        .map(match => {
          const rank = 1 + component.filter(other => other.score > match.score).length;
          return formatRow(match, [match.score, rank]);
        })
        .sort(),
    )
    .sort();
}

/** The server's scoreboards, in the form of `calculateScoreboards`. */
export async function fetchScoreboards(viewer: SignedInClient, team: Team) {
  const page = await viewer.send<ScoreboardPage>('GET', `/teams/${team.id}/scoreboards?limit=50`);
  const scoreboards = await Promise.all(
    page.items.map(({ id }) => viewer.send<Scoreboard>('GET', `/scoreboards/${id}`)),
  );
  return scoreboards
    .map(({ rows }) =>
      rows.map(({ match, rank }) => formatRow(match, [match.energyScore, rank])).sort(),
    )
    .sort();
}
