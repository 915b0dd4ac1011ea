/** Validation of the responses that the phone stores. Each schema is checked against its generated type. */
import { z } from 'zod';

import { GENDERS, SPORTS, VISIBILITIES } from '@domain/types';

import { DataError } from '../errors';
import type { Account, MatchChanges, MatchUpload, SignInResult, StoredMatch } from './generated';

const intervalSchema = z.object({ startSec: z.number(), endSec: z.number() });

// One predicate for the whole column: a feed page holds 180,000 of these numbers.
const columnSchema = z.custom<number[]>(
  values => Array.isArray(values) && values.every(Number.isFinite),
);

const figuresSchema = z.object({
  algorithmVersion: z.number(),
  gender: z.enum(GENDERS),
  trim: intervalSchema.extend({ breaks: z.array(intervalSchema) }).nullable(),
  startedAt: z.iso.datetime(),
  endedAt: z.iso.datetime(),
  durationSec: z.number(),
  distanceM: z.number(),
  topSpeedKmh: z.number(),
  hsrCount: z.number(),
  hsrDistanceM: z.number(),
  sprintCount: z.number(),
  accelCount: z.number(),
  decelCount: z.number(),
  directionChanges: z.number(),
  avgHr: z.number().nullable(),
  maxHr: z.number().nullable(),
  activeKcal: z.number().nullable(),
  outdoorScore: z.number().nullable(),
  indoorScore: z.number().nullable(),
  speedEstimated: z.boolean(),
  indoorReason: z.enum(['noPositions', 'poorAccuracy', 'stationary']).nullable(),
  minuteStats: z.object({
    distanceM: columnSchema,
    hsrM: columnSchema,
    sprints: columnSchema,
    agility: columnSchema,
  }),
});

export const matchRecordSchema = z.object({
  id: z.guid(),
  source: z.enum(['watch', 'import']),
  utcOffsetMin: z.number(),
  locationGranted: z.boolean(),
  healthGranted: z.boolean(),
  sport: z.enum(SPORTS),
  title: z.string().nullable(),
  indoor: z.boolean(),
  visibility: z.enum(VISIBILITIES),
  rotateSecondHalf: z.boolean(),
  pitchAdjustment: z
    .object({
      eastM: z.number(),
      northM: z.number(),
      bearingDeg: z.number(),
      lengthM: z.number(),
      widthM: z.number(),
    })
    .nullable(),
  figures: figuresSchema,
}) satisfies z.ZodType<MatchUpload>;

export const storedMatchSchema = matchRecordSchema.extend({
  revision: z.int(),
}) satisfies z.ZodType<StoredMatch>;

export const matchChangesSchema = z.object({
  matches: z.array(storedMatchSchema),
  deletions: z.array(z.object({ id: z.guid(), revision: z.int() })),
  revision: z.int(),
  hasMore: z.boolean(),
}) satisfies z.ZodType<MatchChanges>;

export const accountSchema = z.object({
  id: z.guid(),
  email: z.string().nullable(),
  profile: z.object({ displayName: z.string(), gender: z.enum(GENDERS) }).nullable(),
}) satisfies z.ZodType<Account>;

export const signInResultSchema = z.object({
  token: z.string().min(1),
  account: accountSchema,
}) satisfies z.ZodType<SignInResult>;

export function parseResponse<Value>(schema: z.ZodType<Value>, body: unknown): Value {
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  throw new DataError('invalid_response', z.prettifyError(result.error));
}
