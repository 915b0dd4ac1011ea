import { z } from 'zod';
import { GENDERS, SPORTS } from '../types';

export const FORMAT_VERSION = 1;
export const MAX_ELAPSED_SEC = 12 * 60 * 60;
export const MAX_SAMPLE_COUNT = 200_000;
export const MAX_UTC_OFFSET_MIN = 18 * 60;
const MAX_ACTIVE_KCAL = 50_000;

/** The largest magnitude of each sample field. A scaled value fits a 32-bit integer. */
export const SAMPLE_LIMITS = {
  t: 1e6,
  lat: 90,
  lon: 180,
  speedMs: 1e6,
  courseDeg: 1e6,
  hAccM: 1e7,
  bpm: 1e6,
} as const;

export type SampleField = keyof typeof SAMPLE_LIMITS;

/** A field multiplied by its scale is an integer. */
export const SAMPLE_SCALES: Record<SampleField, number> = {
  t: 1,
  lat: 1e7,
  lon: 1e7,
  speedMs: 100,
  courseDeg: 1,
  hAccM: 10,
  bpm: 1,
};

function createFieldSchema(field: SampleField, description: string): z.ZodNumber {
  const limit = SAMPLE_LIMITS[field];
  const schema = SAMPLE_SCALES[field] === 1 ? z.int() : z.number();
  return schema.min(-limit).max(limit).describe(description);
}

const timeSchema = createFieldSchema('t', 'Elapsed seconds. Ignored outside 0 to elapsedSec.');

/** The format as a writer must produce it, and the source of contracts/recording.schema.json. */
export const recordingSchema = z
  .object({
    formatVersion: z.literal(FORMAT_VERSION),
    id: z.guid().describe('Created by the recorder. It becomes the match id.'),
    sport: z.enum(SPORTS),
    gender: z.enum(GENDERS).describe('The profile value at the start of the session.'),
    startedAt: z.iso.datetime({ offset: true }),
    utcOffsetMin: z.int().min(-MAX_UTC_OFFSET_MIN).max(MAX_UTC_OFFSET_MIN),
    elapsedSec: z.int().min(0).max(MAX_ELAPSED_SEC).describe('Start to end, including pauses.'),
    pauses: z
      .array(z.object({ startSec: timeSchema, endSec: timeSchema }))
      .max(MAX_SAMPLE_COUNT)
      .describe('startSec must not exceed endSec.'),
    locationGranted: z.boolean(),
    healthGranted: z.boolean(),
    activeKcal: z.number().min(0).max(MAX_ACTIVE_KCAL).nullable(),
    trackPoints: z
      .array(
        z.object({
          t: timeSchema,
          lat: createFieldSchema('lat', 'Degrees, rounded to 1e-7.'),
          lon: createFieldSchema('lon', 'Degrees, rounded to 1e-7.'),
          speedMs: createFieldSchema('speedMs', 'Rounded to 0.01. Negative is unknown.').nullable(),
          courseDeg: createFieldSchema(
            'courseDeg',
            'Clockwise from north. Negative is unknown.',
          ).nullable(),
          hAccM: createFieldSchema('hAccM', 'Rounded to 0.1. Negative is invalid.').nullable(),
        }),
      )
      .max(MAX_SAMPLE_COUNT)
      .describe('Every fix, including inaccurate ones.'),
    hrSamples: z
      .array(z.object({ t: timeSchema, bpm: createFieldSchema('bpm', 'Beats per minute.') }))
      .max(MAX_SAMPLE_COUNT),
  })
  .meta({ title: 'Mezzala recording, format version 1' });

export function createRecordingJsonSchema(): object {
  return z.toJSONSchema(recordingSchema, { target: 'draft-7', io: 'input' });
}
