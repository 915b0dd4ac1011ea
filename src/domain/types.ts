export const SPORTS = ['football', 'futsal'] as const;
export type Sport = (typeof SPORTS)[number];

export const GENDERS = ['male', 'female'] as const;
export type Gender = (typeof GENDERS)[number];

export const VISIBILITIES = ['private', 'team'] as const;
export type Visibility = (typeof VISIBILITIES)[number];

export type SyncState = 'local' | 'uploading' | 'synced' | 'failed';

export type MatchSource = 'watch' | 'import';

/** Why the track cannot be trusted: no kept point, over half dropped, or within 10 m. */
export type IndoorReason = 'noPositions' | 'poorAccuracy' | 'stationary';

export interface Profile {
  id: string;
  displayName: string;
  gender: Gender;
  accountId: string | null;
  createdAt: string;
}

/** Elapsed seconds from the start of the recording. */
export interface Interval {
  startSec: number;
  endSec: number;
}

export interface TrackPoint {
  t: number;
  lat: number;
  lon: number;
  speedMs: number | null;
  courseDeg: number | null;
  hAccM: number | null;
}

export interface HrSample {
  t: number;
  bpm: number;
}

/** Raw samples of one session. Immutable once stored. See contracts/recording.schema.json. */
export interface Recording {
  formatVersion: 1;
  id: string;
  sport: Sport;
  gender: Gender;
  startedAt: string;
  utcOffsetMin: number;
  elapsedSec: number;
  pauses: Interval[];
  locationGranted: boolean;
  healthGranted: boolean;
  activeKcal: number | null;
  trackPoints: TrackPoint[];
  hrSamples: HrSample[];
}

/** The part of a recording that counts. Each break is treated as a pause. */
export interface Trim extends Interval {
  breaks: Interval[];
}

/** Pitch placement in metres from the recording's origin (`getOrigin`), so it holds no coordinate. */
export interface PitchAdjustment {
  eastM: number;
  northM: number;
  bearingDeg: number;
  lengthM: number;
  widthM: number;
}

export interface MinuteStat {
  /** Starts at 1. */
  minute: number;
  distanceM: number;
  hsrM: number;
  sprints: number;
  agility: number;
}

/**
 * The result of the calculation together with its inputs `gender` and `trim`.
 * It is stored, synchronized and replaced as one value. It does not depend on the indoor flag.
 */
export interface MatchFigures {
  algorithmVersion: number;
  gender: Gender;
  trim: Trim | null;
  /** ISO 8601 UTC instants, with `trim` applied. */
  startedAt: string;
  endedAt: string;
  durationSec: number;
  distanceM: number;
  topSpeedKmh: number;
  hsrCount: number;
  hsrDistanceM: number;
  sprintCount: number;
  accelCount: number;
  decelCount: number;
  directionChanges: number;
  avgHr: number | null;
  maxHr: number | null;
  activeKcal: number | null;
  /** Null without a kept track point. */
  outdoorScore: number | null;
  /** Null without a valid heart-rate sample. */
  indoorScore: number | null;
  /** True when speeds were derived from positions. */
  speedEstimated: boolean;
  indoorReason: IndoorReason | null;
}

/** The fields that the owner can change without a recalculation. */
export interface MatchSettings {
  sport: Sport;
  title: string | null;
  indoor: boolean;
  visibility: Visibility;
  /** Whether the full-match view rotates the second half by 180 degrees. */
  rotateSecondHalf: boolean;
  pitchAdjustment: PitchAdjustment | null;
}

export interface Match extends MatchFigures, MatchSettings {
  id: string;
  /** The account that claimed the match, or null while it is unclaimed. */
  ownerId: string | null;
  source: MatchSource;
  utcOffsetMin: number;
  locationGranted: boolean;
  healthGranted: boolean;
  /** `indoorScore` when `indoor` is set, otherwise `outdoorScore`. */
  energyScore: number | null;
  syncState: SyncState;
}
