import { v4 as createUuid } from 'uuid';

import type { Gender, Recording, Sport } from '@domain/types';

import { simulatePeriod } from './movement';
import { createRandom } from './random';
import { estimateKcal, sampleGps, sampleHeartRate, type Venue } from './sensors';
import { ROLES, type Role } from './tactics';

export interface RecordingOptions {
  /** Equal options give equal samples. */
  seed?: number;
  /** The default is a random UUID. */
  id?: string;
  sport?: Sport;
  gender?: Gender;
  role?: Role;
  /** From 0 (a gentle game) to 1 (an exceptional one). */
  intensity?: number;
  /** Playing time. The default is 90 minutes of football or 40 of futsal. */
  durationSec?: number;
  /** The pause before the change of ends. With 0 there is one period and no pause. */
  halfTimeSec?: number;
  /** The default makes the match end now. */
  startedAt?: string;
  utcOffsetMin?: number;
  /** `none` is a sports hall. */
  gpsSignal?: 'good' | 'poor' | 'none';
  locationGranted?: boolean;
  healthGranted?: boolean;
  venue?: Venue;
}

export const VENUES = {
  home: { lat: 51.5563, lon: -0.0297, bearingDeg: 62, lengthM: 102, widthM: 66 },
  away: { lat: 51.4457, lon: -0.1488, bearingDeg: 155, lengthM: 100, widthM: 64 },
  court: { lat: 51.5271, lon: -0.0382, bearingDeg: 20, lengthM: 40, widthM: 20 },
} satisfies Record<string, Venue>;

const SPORT_DEFAULTS = {
  football: { durationSec: 90 * 60, halfTimeSec: 14 * 60, venue: VENUES.home },
  futsal: { durationSec: 40 * 60, halfTimeSec: 5 * 60, venue: VENUES.court },
};

const MAX_SPEED_MS = { male: 8.1, female: 6.6 };

/** Simulates one player's match and records it as a watch would. */
export function generateRecording(options: RecordingOptions = {}): Recording {
  const { sport = 'football', gender = 'male', role = 'midfielder', intensity = 0.6 } = options;
  const { gpsSignal = 'good', locationGranted = true, healthGranted = true } = options;
  const defaults = SPORT_DEFAULTS[sport];
  const { durationSec = defaults.durationSec, halfTimeSec = defaults.halfTimeSec } = options;
  const { venue = defaults.venue } = options;

  const random = createRandom(options.seed ?? 1);
  const maxSpeedMs = MAX_SPEED_MS[gender] * (0.95 + 0.12 * intensity + random.drawNormal(0.015));
  const player = { role: ROLES[role], maxSpeedMs, intensity };
  const extent = { x: venue.lengthM / 2, y: venue.widthM / 2 };
  const firstSec = halfTimeSec > 0 ? Math.floor(durationSec / 2) : durationSec;
  const periods = [
    { startSec: 0, playedSec: 0, durationSec: firstSec, bearingDeg: venue.bearingDeg },
    {
      startSec: firstSec + halfTimeSec,
      playedSec: firstSec,
      durationSec: durationSec - firstSec,
      bearingDeg: venue.bearingDeg + 180,
    },
  ]
    .filter(period => period.durationSec > 0)
    .map(period => ({ ...period, motions: simulatePeriod(random, player, extent, period) }));

  const trackPoints = periods.flatMap(({ motions, startSec, bearingDeg }) =>
    sampleGps(random, motions, {
      venue: { ...venue, bearingDeg },
      startSec,
      isSignalPoor: gpsSignal === 'poor',
    }),
  );
  const hrSamples = periods.flatMap(({ motions, startSec }) =>
    sampleHeartRate(random, motions, startSec),
  );
  const elapsedSec = durationSec + halfTimeSec;
  const nowSec = Math.floor(Date.now() / 1000);

  return {
    formatVersion: 1,
    id: options.id ?? createUuid(),
    sport,
    gender,
    startedAt: options.startedAt ?? new Date((nowSec - elapsedSec) * 1000).toISOString(),
    utcOffsetMin: options.utcOffsetMin ?? 0,
    elapsedSec,
    pauses: halfTimeSec > 0 ? [{ startSec: firstSec, endSec: firstSec + halfTimeSec }] : [],
    locationGranted,
    healthGranted,
    activeKcal: healthGranted ? estimateKcal(hrSamples) : null,
    trackPoints: locationGranted && gpsSignal !== 'none' ? trackPoints : [],
    hrSamples: healthGranted ? hrSamples : [],
  };
}
