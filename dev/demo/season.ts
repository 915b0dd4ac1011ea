import { set, subDays } from 'date-fns';
import { v5 as deriveUuid } from 'uuid';

import type { Gender, Recording } from '@domain/types';

import type { TestLogin } from '../devRoutes';
import { generateRecording, VENUES, type RecordingOptions } from './generateRecording';

type Fixture = RecordingOptions & { daysAgo: number };

/** Match ids are constant, so a season that is delivered twice is stored once. */
const ID_NAMESPACE = '6f1d2c52-3b0e-4c57-9a41-8d5e7c0b9f13';

const FUTSAL = { sport: 'futsal' } as const;

/** Oldest first: a player who returns to form, with a setback half-way. */
const FIXTURES: Fixture[] = [
  { daysAgo: 92, intensity: 0.47, role: 'fullBack' },
  { daysAgo: 85, intensity: 0.52, role: 'fullBack', venue: VENUES.away },
  { daysAgo: 81, intensity: 0.59, ...FUTSAL, gpsSignal: 'none' },
  { daysAgo: 78, intensity: 0.49, role: 'centreBack' },
  { daysAgo: 71, intensity: 0.61, venue: VENUES.away },
  { daysAgo: 64, intensity: 0.66, role: 'winger' },
  { daysAgo: 60, intensity: 0.69, ...FUTSAL },
  { daysAgo: 50, intensity: 0.47, role: 'striker', venue: VENUES.away },
  { daysAgo: 43, intensity: 0.58 },
  { daysAgo: 36, intensity: 0.67, role: 'winger', venue: VENUES.away },
  { daysAgo: 32, intensity: 0.72, ...FUTSAL, gpsSignal: 'none' },
  { daysAgo: 29, intensity: 0.63 },
  { daysAgo: 22, intensity: 0.76, venue: VENUES.away },
  { daysAgo: 15, intensity: 0.66, role: 'winger' },
  { daysAgo: 11, intensity: 0.81, ...FUTSAL },
  { daysAgo: 8, intensity: 0.71, venue: VENUES.away },
  { daysAgo: 1, intensity: 0.83 },
];

export const SEASON_MATCH_COUNT = FIXTURES.length;

export interface SeasonOptions {
  nowMs: number;
  gender: Gender;
}

/** Three months of matches, oldest first. The newest was played the day before `nowMs`. */
export function generateSeason({ nowMs, gender }: SeasonOptions): Recording[] {
  return FIXTURES.map(({ daysAgo, ...fixture }, index) => {
    const isFutsal = fixture.sport === 'futsal';
    const kickOff = set(subDays(nowMs, daysAgo), {
      hours: isFutsal ? 20 : 10,
      minutes: isFutsal ? 0 : 30,
      seconds: 0,
      milliseconds: 0,
    });
    const stoppageSec = (index * 97) % 300;
    return generateRecording({
      durationSec: (isFutsal ? 40 : 90) * 60 + stoppageSec,
      ...fixture,
      seed: index,
      id: deriveUuid(String(index), ID_NAMESPACE),
      gender,
      startedAt: kickOff.toISOString(),
      utcOffsetMin: 0 - kickOff.getTimezoneOffset(),
    });
  });
}

/** The recordings that `login` made of the demo team's games. They are equal on every phone. */
export function generateTeamRecordings({ fixtures, gender }: TestLogin): Recording[] {
  return fixtures.map(({ id, startedAt, durationMin, sport }) => {
    const seed = parseInt(id.slice(0, 6), 16);
    return generateRecording({
      id,
      seed,
      sport,
      gender,
      startedAt: new Date(startedAt).toISOString(),
      utcOffsetMin: 0 - new Date(startedAt).getTimezoneOffset(),
      durationSec: durationMin * 60,
      halfTimeSec: 5 * 60,
      intensity: 0.55 + (seed % 30) / 100,
    });
  });
}
