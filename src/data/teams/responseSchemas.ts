import { z } from 'zod';

import { SPORTS } from '@domain/types';

import type * as Api from '../api/generated';

const instant = z.iso.datetime();
const count = z.int().nonnegative();
const nullableNumber = z.number().nullable();
const nextCursor = z.string().nullable();
const role = z.enum(['admin', 'player']);
const answer = z.enum(['going', 'maybe', 'no']);
const player = z.object({ userId: z.string(), displayName: z.string() });
const players = z.array(player);

const team = z.object({
  id: z.string(),
  name: z.string(),
  memberCount: count,
  role,
  isCreator: z.boolean(),
  joinCode: z.string().nullable(),
  nextSession: z
    .object({
      id: z.string(),
      title: z.string(),
      startsAt: instant,
      viewerAnswer: answer.nullable(),
      viewerWaitingPosition: count.nullable(),
    })
    .nullable(),
  createdAt: instant,
}) satisfies z.ZodType<Api.Team>;

const member = player.extend({
  role,
  isCreator: z.boolean(),
  joinedAt: instant,
}) satisfies z.ZodType<Api.Member>;

const feedEntry = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('announcement'),
    id: z.string(),
    author: player,
    body: z.string(),
    createdAt: instant,
  }),
  z.object({
    kind: z.literal('cancellation'),
    id: z.string(),
    sessionId: z.string(),
    sessionTitle: z.string(),
    startsAt: instant,
    occurrenceCount: count,
    createdAt: instant,
  }),
]) satisfies z.ZodType<Api.FeedPage['items'][number]>;

const sessionHeader = z.object({
  id: z.string(),
  teamId: z.string(),
  title: z.string(),
  location: z.string().nullable(),
  startsAt: instant,
});

const goingSession = sessionHeader.extend({
  teamName: z.string(),
}) satisfies z.ZodType<Api.GoingSession>;

const session = sessionHeader.extend({
  seriesId: z.string().nullable(),
  timeZone: z.string(),
  playerLimit: count.nullable(),
  cancelled: z.boolean(),
  counts: z.object({ going: count, waiting: count, maybe: count, no: count, unanswered: count }),
  goingPreview: players,
  viewerAnswer: answer.nullable(),
  viewerWaitingPosition: count.nullable(),
}) satisfies z.ZodType<Api.TeamSession>;

const sessionDetail = session.extend({
  players: z.object({
    going: players,
    waiting: players,
    maybe: players,
    no: players,
    unanswered: players,
  }),
}) satisfies z.ZodType<Api.TeamSessionDetail>;

const matchSummary = z.object({
  id: z.string(),
  ownerId: z.string(),
  displayName: z.string(),
  sport: z.enum(SPORTS),
  startedAt: instant,
  endedAt: instant,
  durationSec: z.number(),
  indoor: z.boolean(),
  energyScore: nullableNumber,
  avgHr: nullableNumber,
  maxHr: nullableNumber,
  activeKcal: nullableNumber,
  distanceM: nullableNumber,
  topSpeedKmh: nullableNumber,
  hsrCount: nullableNumber,
  hsrDistanceM: nullableNumber,
  sprintCount: nullableNumber,
  accelCount: nullableNumber,
  decelCount: nullableNumber,
  directionChanges: nullableNumber,
}) satisfies z.ZodType<Api.MatchSummary>;

const scoreboardHeader = z.object({
  id: z.string(),
  teamId: z.string(),
  teamName: z.string(),
  title: z.string().nullable(),
  startedAt: instant,
  playerCount: count,
});

const scoreboard = scoreboardHeader.extend({
  rows: z.array(z.object({ rank: count.nullable(), match: matchSummary })),
}) satisfies z.ZodType<Api.Scoreboard>;

const scoreboardPreview = scoreboardHeader.extend({
  leaders: z.array(player.extend({ rank: count, energyScore: count })),
  viewerRank: count.nullable(),
}) satisfies z.ZodType<Api.ScoreboardPreview>;

const rankedPlayer = player.extend({ rank: count, value: z.number(), matchCount: count });

const playerRanking = z.object({
  items: z.array(rankedPlayer),
  nextOffset: count.nullable(),
  viewer: rankedPlayer.nullable(),
  matchesNeeded: count,
}) satisfies z.ZodType<Api.PlayerRanking>;

const rankedTeam = z.object({
  rank: count,
  teamId: z.string().nullable(),
  name: z.string(),
  score: z.number(),
  playerCount: count,
});

const teamRanking = z.object({
  items: z.array(rankedTeam),
  nextOffset: count.nullable(),
  viewerTeams: z.array(rankedTeam),
}) satisfies z.ZodType<Api.TeamRanking>;

/** The body of each query that is kept for offline use. For an infinite query, one page. */
export const RESPONSE_SCHEMAS = {
  listTeams: z.array(team),
  getTeam: team,
  listMembers: z.array(member),
  getSession: sessionDetail,
  listGoingSessions: z.array(goingSession),
  getScoreboard: scoreboard,
  listMatchScoreboards: z.array(scoreboardPreview),
  listFeedPages: z.object({ items: z.array(feedEntry), nextCursor }),
  listSessionPages: z.object({ items: z.array(session), nextCursor }),
  listScoreboardPages: z.object({ items: z.array(scoreboardPreview), nextCursor }),
  listPlayerRankingPages: playerRanking,
  listTeamRankingPages: teamRanking,
};

export type TeamQueryName = keyof typeof RESPONSE_SCHEMAS;
export type TeamResponse<Name extends TeamQueryName> = z.infer<(typeof RESPONSE_SCHEMAS)[Name]>;

export function isTeamQueryName(endpointName: string): endpointName is TeamQueryName {
  return endpointName in RESPONSE_SCHEMAS;
}

export const TEAM_TOPICS = [
  'team',
  'members',
  'feed',
  'schedule',
  'scoreboards',
  'rankings',
] as const satisfies Api.TeamTopic[];

const notice = z.object({
  id: z.string(),
  kind: z.enum([
    'announcementPosted',
    'sessionScheduled',
    'sessionRescheduled',
    'sessionCancelled',
    'waitingListPromoted',
    'waitingListDemoted',
  ]),
  teamId: z.string(),
  teamName: z.string(),
  subject: z.string(),
  sessionId: z.string().nullable(),
  startsAt: instant.nullable(),
  occurrenceCount: count,
  createdAt: instant,
}) satisfies z.ZodType<Api.Notice>;

export const liveTicketSchema = z.object({
  ticket: z.string(),
}) satisfies z.ZodType<Api.LiveTicket>;

export const liveMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('heartbeat') }),
  z.object({
    type: z.literal('teamChanged'),
    teamId: z.string(),
    topics: z.array(z.enum(TEAM_TOPICS)),
  }),
  z.object({ type: z.literal('teamRemoved'), teamId: z.string() }),
  z.object({ type: z.literal('matchesChanged'), revision: count }),
  z.object({ type: z.literal('notice'), notice }),
]) satisfies z.ZodType<Api.LiveMessage>;
