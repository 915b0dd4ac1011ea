/** Sets up teams through the HTTP API, on the fake or on the real server. */
import { randomUUID } from 'node:crypto';

import type * as Api from '@data/api/generated';
import type { MatchRecord } from '@data/matches/matchRecord';
import type { Backend } from '@dev/standIns/network';

import { signIn, type ApiClient } from '../contract/harness';
import { uploadMatch } from '../contract/uploadMatch';
import { createMatchRecord } from './matchRecord';
import { createRecording } from './recording';

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

const BASE_RECORDING = createRecording();
const BASE_FIGURES = createMatchRecord(BASE_RECORDING).figures;

export function createPlayer(backend: Backend, displayName: string) {
  return signIn(backend, { profile: { displayName, gender: 'male' } });
}

export function joinTeam(player: ApiClient, team: Api.Team) {
  return player.send<Api.Team>('POST', '/teams/join', { code: team.joinCode });
}

export async function createTeam(
  creator: ApiClient,
  players: ApiClient[] = [],
  name = 'Harbour Rovers',
) {
  const team = await creator.send<Api.Team>('POST', '/teams', { id: randomUUID(), name });
  for (const player of players) await joinTeam(player, team);
  return team;
}

export function postAnnouncement(
  admin: ApiClient,
  team: Api.Team,
  body: string,
  id = randomUUID(),
) {
  return admin.send<Api.Announcement>('POST', `/teams/${team.id}/announcements`, { id, body });
}

export function scheduleSession(
  admin: ApiClient,
  team: Api.Team,
  fields: Partial<Api.SessionCreation> & { startsAt: string },
) {
  return admin.send<Api.TeamSessionDetail>('POST', `/teams/${team.id}/sessions`, {
    id: randomUUID(),
    title: 'Five-a-side',
    location: 'Canal Street',
    timeZone: 'Europe/London',
    playerLimit: null,
    occurrenceCount: 1,
    ...fields,
  });
}

export function answerSession(player: ApiClient, session: { id: string }, answer: Api.Answer) {
  return player.send<Api.TeamSessionDetail>('PUT', `/sessions/${session.id}/rsvp`, { answer });
}

export function cancelSession(
  admin: ApiClient,
  session: { id: string },
  scope: Api.OccurrenceScope = 'single',
) {
  return admin.send<Api.TeamSessionDetail>('POST', `/sessions/${session.id}/cancel`, { scope });
}

export interface SharedMatchOptions extends Partial<Pick<MatchRecord, 'visibility' | 'indoor'>> {
  startMs: number;
  score: number;
  figures?: Partial<MatchRecord['figures']>;
}

/** Uploads a team-visible match with the given score, by default of 20 minutes. */
export function shareMatch(
  player: ApiClient,
  { startMs, score, figures, ...settings }: SharedMatchOptions,
) {
  const durationSec = figures?.durationSec ?? BASE_FIGURES.durationSec;
  return uploadMatch(player, BASE_RECORDING, {
    id: randomUUID(),
    visibility: 'team',
    ...settings,
    figures: {
      ...BASE_FIGURES,
      startedAt: new Date(startMs).toISOString(),
      endedAt: new Date(startMs + durationSec * 1000).toISOString(),
      outdoorScore: score,
      indoorScore: score,
      ...figures,
    },
  });
}

/** Uploads one match a day for each score, the first one a day before `nowMs`. */
export async function shareDailyMatches(player: ApiClient, nowMs: number, scores: number[]) {
  for (const [index, score] of scores.entries()) {
    await shareMatch(player, { startMs: nowMs - (index + 1) * DAY_MS, score });
  }
}
