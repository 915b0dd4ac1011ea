import FitParser from 'fit-file-parser';
import { sumBy } from '@domain/math';
import { MAX_UTC_OFFSET_MIN } from '@domain/recording/schema';
import type { Activity, ActivitySample, TimerEvent } from './activity';
import { ImportError } from './ImportError';

type ParsedFit = Awaited<ReturnType<FitParser['parseAsync']>>;
type FitRecord = NonNullable<ParsedFit['records']>[number];
type FitEvent = NonNullable<ParsedFit['events']>[number];

export function readFit(bytes: Uint8Array): Activity {
  const fit = parseFit(bytes);
  const fileType = fit.file_ids?.[0]?.type ?? 'activity';
  if (fileType !== 'activity') {
    throw new ImportError('unsupportedType', `FIT file type is ${fileType}, expected activity`);
  }
  const sessions = fit.sessions ?? [];
  const sport = sessions[0]?.sport;
  return {
    samples: (fit.records ?? []).map(readRecord),
    timerEvents: (fit.events ?? []).flatMap(readTimerEvent),
    activeKcal: sumBy(sessions, session => session.total_calories ?? 0),
    utcOffsetMin: getUtcOffsetMin(fit.activity),
    deviceSport: typeof sport === 'string' ? sport : null,
  };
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
