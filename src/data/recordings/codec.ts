/**
 * The one form in which a recording is stored and uploaded: gzip of
 *
 *   varint   byte length of the header
 *   bytes    header: UTF-8 JSON of the recording's scalar fields and its three row counts
 *   columns  pauses: startSec, endSec; track: t, lat, lon, speedMs, courseDeg, hAccM; heart: t, bpm
 *
 * A column holds each value multiplied by its scale, as the zigzag varint of its difference from
 * the previous value. A nullable column starts with one presence flag per row and omits its nulls.
 * The encoding is lossless for values at the format's precision, which `parseRecording` ensures.
 */
import { gzipSync, strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';

import {
  FORMAT_VERSION,
  MAX_SAMPLE_COUNT,
  recordingSchema,
  SAMPLE_SCALES,
} from '@domain/recording/schema';
import type { Recording } from '@domain/types';

import { decompressBytes } from '../compression';
import { DataError } from '../errors';
import { ColumnReader, ColumnWriter, MAX_BYTES_PER_VALUE } from './columns';

/** Above the size of a recording with `MAX_SAMPLE_COUNT` rows in each list. */
const MAX_INFLATED_BYTES = 16 * 1024 * 1024;

const rowCountSchema = z.int().min(0).max(MAX_SAMPLE_COUNT);

const headerSchema = recordingSchema
  .omit({ pauses: true, trackPoints: true, hrSamples: true })
  .extend({ pauseCount: rowCountSchema, pointCount: rowCountSchema, hrCount: rowCountSchema });

export function encodeRecording(recording: Recording): Uint8Array {
  const { pauses, trackPoints, hrSamples, ...scalarFields } = recording;
  const header = strToU8(
    JSON.stringify({
      ...scalarFields,
      pauseCount: pauses.length,
      pointCount: trackPoints.length,
      hrCount: hrSamples.length,
    }),
  );
  const valueCount = 1 + 2 * pauses.length + 6 * trackPoints.length + 2 * hrSamples.length;
  const writer = new ColumnWriter(header.length + valueCount * MAX_BYTES_PER_VALUE);
  writer.writeBytes(header);
  writer.writeColumn(pauses, 'startSec', SAMPLE_SCALES.t);
  writer.writeColumn(pauses, 'endSec', SAMPLE_SCALES.t);
  writer.writeColumn(trackPoints, 't', SAMPLE_SCALES.t);
  writer.writeColumn(trackPoints, 'lat', SAMPLE_SCALES.lat);
  writer.writeColumn(trackPoints, 'lon', SAMPLE_SCALES.lon);
  writer.writeNullableColumn(trackPoints, 'speedMs', SAMPLE_SCALES.speedMs);
  writer.writeNullableColumn(trackPoints, 'courseDeg', SAMPLE_SCALES.courseDeg);
  writer.writeNullableColumn(trackPoints, 'hAccM', SAMPLE_SCALES.hAccM);
  writer.writeColumn(hrSamples, 't', SAMPLE_SCALES.t);
  writer.writeColumn(hrSamples, 'bpm', SAMPLE_SCALES.bpm);
  // Without a modification time, equal recordings give equal bytes.
  return gzipSync(writer.getBytes(), { mtime: 0 });
}

/** Throws `DataError` with the code `recording_corrupt` or `recording_too_new`. */
export function decodeRecording(bytes: Uint8Array): Recording {
  try {
    return readRecording(new ColumnReader(decompressBytes(bytes, 'gzip', MAX_INFLATED_BYTES)));
  } catch (cause) {
    if (cause instanceof DataError) throw cause;
    throw new DataError('recording_corrupt', `Cannot decode ${bytes.length} bytes`, { cause });
  }
}

function readRecording(reader: ColumnReader): Recording {
  const header = JSON.parse(strFromU8(reader.readBytes()));
  if (header.formatVersion > FORMAT_VERSION) {
    throw new DataError('recording_too_new', `Unsupported formatVersion ${header.formatVersion}`);
  }
  const { pauseCount, pointCount, hrCount, ...scalarFields } = headerSchema.parse(header);
  const pauseStarts = reader.readColumn(pauseCount, SAMPLE_SCALES.t);
  const pauseEnds = reader.readColumn(pauseCount, SAMPLE_SCALES.t);
  const pointTimes = reader.readColumn(pointCount, SAMPLE_SCALES.t);
  const latitudes = reader.readColumn(pointCount, SAMPLE_SCALES.lat);
  const longitudes = reader.readColumn(pointCount, SAMPLE_SCALES.lon);
  const speeds = reader.readNullableColumn(pointCount, SAMPLE_SCALES.speedMs);
  const courses = reader.readNullableColumn(pointCount, SAMPLE_SCALES.courseDeg);
  const accuracies = reader.readNullableColumn(pointCount, SAMPLE_SCALES.hAccM);
  const hrTimes = reader.readColumn(hrCount, SAMPLE_SCALES.t);
  const heartRates = reader.readColumn(hrCount, SAMPLE_SCALES.bpm);
  reader.assertEnd();
  return {
    ...scalarFields,
    pauses: pauseStarts.map((startSec, index) => ({ startSec, endSec: pauseEnds[index] })),
    trackPoints: pointTimes.map((t, index) => ({
      t,
      lat: latitudes[index],
      lon: longitudes[index],
      speedMs: speeds[index],
      courseDeg: courses[index],
      hAccM: accuracies[index],
    })),
    hrSamples: hrTimes.map((t, index) => ({ t, bpm: heartRates[index] })),
  };
}
