import { extent } from 'd3-array';
import { strFromU8 } from 'fflate';
import FitParser from 'fit-file-parser';
import { sumBy } from '@domain/math';
import { MAX_UTC_OFFSET_MIN } from '@domain/recording/schema';
import type { Activity, ActivitySample, TimerEvent, Steps } from './activity';
import { ImportError } from './ImportError';
import { readStrapHeartRates } from './readStrapHeartRates';

type ParsedFit = Awaited<ReturnType<FitParser['parseAsync']>>;
type FitRecord = NonNullable<ParsedFit['records']>[number];
type FitEvent = NonNullable<ParsedFit['events']>[number];

const DATA_SIZE_OFFSET = 4;
const CHECKSUM_BYTES = 2;

export function isFit(bytes: Uint8Array): boolean {
  return strFromU8(bytes.subarray(8, 12), true) === '.FIT';
}

/** A file can be a chain of FIT files, of which the parser's synchronous call reads the first. */
export function* readFit(bytes: Uint8Array): Steps<Activity> {
  const parts: ParsedFit[] = [];
  for (let rest = bytes; isFit(rest); rest = rest.subarray(getPartLength(rest))) {
    parts.push(parseFit(rest.subarray(0, getPartLength(rest))));
    yield;
  }
  const activities = parts.filter(part => getFileType(part) === 'activity');
  if (activities.length === 0) {
    const fileType = getFileType(parts[0]);
    throw new ImportError('unsupportedType', `FIT file type is ${fileType}, expected activity`);
  }
  const sessions = activities.flatMap(part => part.sessions ?? []);
  const sport = sessions[0]?.sport;
  return {
    samples: addStrapSamples(
      activities.flatMap(part => part.records ?? []).map(readRecord),
      readStrapHeartRates(activities.flatMap(part => part.messages?.hr ?? [])),
    ),
    timerEvents: activities.flatMap(part => part.events ?? []).flatMap(readTimerEvent),
    activeKcal: sumBy(sessions, session => session.total_calories ?? 0),
    utcOffsetMin: getUtcOffsetMin(activities[0].activity),
    deviceSport: typeof sport === 'string' ? sport : null,
  };
}

/** The first byte of a part is the length of its header. */
function getPartLength(bytes: Uint8Array): number {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  return bytes[0] + view.getUint32(DATA_SIZE_OFFSET, true) + CHECKSUM_BYTES;
}

/** The part with a strap's heart rates has no type. */
function getFileType(part: ParsedFit): string | number {
  return part.file_ids?.[0]?.type ?? 'activity';
}

/** A strap also stores beats from before and after the activity. Its samples take precedence. */
function addStrapSamples(
  samples: ActivitySample[],
  strapSamples: ActivitySample[],
): ActivitySample[] {
  if (strapSamples.length === 0) return samples;
  const [firstMs = Infinity, lastMs = -Infinity] = extent(samples, sample => sample.timeMs);
  return strapSamples
    .filter(({ timeMs }) => timeMs !== null && timeMs >= firstMs && timeMs <= lastMs)
    .concat(samples);
}

/** The parser calls back synchronously, and reports an error there or by throwing. */
function parseFit(bytes: Uint8Array): ParsedFit {
  let result: ParsedFit | undefined;
  let failure: unknown;
  try {
    // `force: false` verifies the checksums.
    new FitParser({ force: false }).parse(new Uint8Array(bytes).buffer, (error, data) => {
      failure = error;
      result = data;
    });
  } catch (error) {
    failure = error;
  }
  if (result === undefined) {
    throw new ImportError('corrupt', `FIT file is truncated or corrupt: ${String(failure)}`);
  }
  return result;
}

function readRecord(record: FitRecord): ActivitySample {
  return {
    timeMs: getTimeMs(record.timestamp),
    lat: record.position_lat ?? null,
    lon: record.position_long ?? null,
    speedMs: record.enhanced_speed ?? record.speed ?? null,
    courseDeg: null,
    hAccM: record.gps_accuracy ?? null,
    bpm: record.heart_rate ?? null,
  };
}

function readTimerEvent({ event, event_type: eventType, timestamp }: FitEvent): TimerEvent[] {
  const timeMs = getTimeMs(timestamp);
  if (event !== 'timer' || timeMs === null || typeof eventType !== 'string') {
    return [];
  }
  if (eventType === 'start') {
    return [{ timeMs, type: 'start' }];
  }
  // FIT has stop, stop_all, stop_disable and stop_disable_all.
  return eventType.startsWith('stop') ? [{ timeMs, type: 'stop' }] : [];
}

/** A device whose clock counts from power-on has no meaningful offset. */
function getUtcOffsetMin(activity: ParsedFit['activity'] | undefined): number | null {
  const localMs = getTimeMs(activity?.local_timestamp);
  const utcMs = getTimeMs(activity?.timestamp);
  if (localMs === null || utcMs === null) {
    return null;
  }
  const offsetMin = Math.round((localMs - utcMs) / 60_000);
  return Math.abs(offsetMin) <= MAX_UTC_OFFSET_MIN ? offsetMin : null;
}

function getTimeMs(timestamp: unknown): number | null {
  return timestamp instanceof Date ? timestamp.getTime() : null;
}
