import { z } from 'zod';
import { roundHalfUp } from '../math';
import type { HrSample, Interval, Recording, TrackPoint } from '../types';
import { RecordingError } from './RecordingError';
import {
  FORMAT_VERSION,
  MAX_ELAPSED_SEC,
  MAX_SAMPLE_COUNT,
  recordingSchema,
  SAMPLE_LIMITS,
  SAMPLE_SCALES,
  type SampleField,
} from './schema';

type Row = Partial<Record<string, unknown>>;

// zod validates the header. The rows are read by the functions below, which are several times
// faster on Hermes and round each value in the same pass.
const rowsSchema = z.custom<unknown[]>(
  rows => Array.isArray(rows) && rows.length <= MAX_SAMPLE_COUNT,
  `expected an array of at most ${MAX_SAMPLE_COUNT} rows`,
);

const headerSchema = recordingSchema.extend({
  elapsedSec: z.number().min(0),
  pauses: rowsSchema,
  trackPoints: rowsSchema,
  hrSamples: rowsSchema,
});

const newerFormatSchema = z.object({ formatVersion: z.int().gt(FORMAT_VERSION) });

const readTime = createFieldReader('t');
const readLatitude = createFieldReader('lat');
const readLongitude = createFieldReader('lon');
const readSpeed = createFieldReader('speedMs');
const readCourse = createFieldReader('courseDeg');
const readAccuracy = createFieldReader('hAccM');
const readBpm = createFieldReader('bpm');

/** Parses the text of a recording file. Throws `RecordingError`. */
export function parseRecordingJson(text: string): Recording {
  let value: unknown;
  try {
    value = JSON.parse(text);
  } catch (error) {
    throw new RecordingError('corrupt', `Recording is not valid JSON: ${String(error)}`);
  }
  return parseRecording(value);
}

/**
 * Validates `value`, rounds it to the precision of the format and lower-cases its id.
 * The order of the samples is preserved. Throws `RecordingError`.
 */
export function parseRecording(value: unknown): Recording {
  const newerFormat = newerFormatSchema.safeParse(value);
  if (newerFormat.success) {
    throw new RecordingError(
      'newerFormat',
      `formatVersion ${newerFormat.data.formatVersion} is newer than the supported version ${FORMAT_VERSION}`,
    );
  }
  const result = headerSchema.safeParse(value);
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new RecordingError('invalid', `${issue.path.join('.') || 'recording'}: ${issue.message}`);
  }
  const header = result.data;
  const elapsedSec = roundHalfUp(header.elapsedSec);
  if (elapsedSec > MAX_ELAPSED_SEC) {
    throw new RecordingError(
      'tooLong',
      `elapsedSec ${elapsedSec} exceeds the limit of ${MAX_ELAPSED_SEC} (12 hours)`,
    );
  }
  return {
    ...header,
    id: header.id.toLowerCase(),
    elapsedSec,
    pauses: readRows(header.pauses, 'pauses', readPause),
    trackPoints: readRows(header.trackPoints, 'trackPoints', readTrackPoint),
    hrSamples: readRows(header.hrSamples, 'hrSamples', readHrSample),
  };
}

function readRows<Value>(rows: unknown[], name: string, readRow: (row: Row) => Value): Value[] {
  return rows.map((row, index) => {
    try {
      if (typeof row !== 'object' || row === null) {
        throw new RangeError(`expected an object, received ${String(row)}`);
      }
      return readRow(row);
    } catch (error) {
      throw error instanceof RangeError
        ? new RecordingError('invalid', `${name}[${index}]: ${error.message}`)
        : error;
    }
  });
}

function readPause(row: Row): Interval {
  const startSec = readTime(row.startSec);
  const endSec = readTime(row.endSec);
  if (startSec > endSec) {
    throw new RangeError(`startSec ${startSec} exceeds endSec ${endSec}`);
  }
  return { startSec, endSec };
}

/** An omitted optional field is read as null. */
function readTrackPoint(row: Row): TrackPoint {
  const { speedMs = null, courseDeg = null, hAccM = null } = row;
  return {
    t: readTime(row.t),
    lat: readLatitude(row.lat),
    lon: readLongitude(row.lon),
    speedMs: speedMs === null ? null : readSpeed(speedMs),
    courseDeg: courseDeg === null ? null : readCourse(courseDeg),
    hAccM: hAccM === null ? null : readAccuracy(hAccM),
  };
}

function readHrSample(row: Row): HrSample {
  return { t: readTime(row.t), bpm: readBpm(row.bpm) };
}

function createFieldReader(field: SampleField): (value: unknown) => number {
  const limit = SAMPLE_LIMITS[field];
  const scale = SAMPLE_SCALES[field];
  return value => {
    if (typeof value === 'number' && value >= -limit && value <= limit) {
      return roundHalfUp(value, scale);
    }
    const received = typeof value === 'number' || value === null ? value : typeof value;
    throw new RangeError(
      `${field} must be a number from ${-limit} to ${limit}, received ${received}`,
    );
  };
}
