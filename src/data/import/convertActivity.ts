import { sortSamples } from '@domain/analysis/activeTime';
import { roundHalfUp } from '@domain/math';
import { parseRecording } from '@domain/recording/parseRecording';
import { FORMAT_VERSION } from '@domain/recording/schema';
import type { HrSample, Interval, Recording, TrackPoint } from '@domain/types';
import type { Activity, ActivitySample, TimerEvent } from './activity';
import { ImportError } from './ImportError';

/** A longer time without a sample is a pause. */
const MAX_SAMPLE_GAP_SEC = 60;

/** The fields of a recording that a device's file does not have. */
export type RecordingDefaults = Pick<Recording, 'id' | 'gender'>;

type TimedSample = ActivitySample & { timeMs: number };

interface ElapsedSample {
  t: number;
  sample: ActivitySample;
}

export function convertActivity(activity: Activity, defaults: RecordingDefaults): Recording {
  const timedSamples = selectTimedSamples(activity.samples);
  const { startMs, endMs } = getSpan(timedSamples, activity.timerEvents);
  // Rounding relative to the start keeps a steady 1 Hz stream steady at any sub-second phase.
  function toElapsedSec(timeMs: number): number {
    return roundHalfUp((timeMs - startMs) / 1000);
  }
  const samples = sortSamples(
    timedSamples.map(sample => ({ t: toElapsedSec(sample.timeMs), sample })),
  );

  return parseRecording({
    formatVersion: FORMAT_VERSION,
    ...defaults,
    sport: 'football',
    startedAt: new Date(Math.floor(startMs / 1000) * 1000).toISOString(),
    utcOffsetMin: activity.utcOffsetMin ?? 0 - Math.round(new Date(startMs).getTimezoneOffset()),
    elapsedSec: toElapsedSec(endMs),
    pauses: [...getTimerPauses(activity.timerEvents, toElapsedSec), ...getGapPauses(samples)],
    locationGranted: true,
    healthGranted: true,
    activeKcal: activity.activeKcal > 0 ? activity.activeKcal : null,
    trackPoints: getTrackPoints(samples),
    hrSamples: getHrSamples(samples),
  } satisfies Recording);
}

/** Some devices write latitude and longitude 0 until they have a fix. */
function hasPosition(
  sample: ActivitySample,
): sample is ActivitySample & { lat: number; lon: number } {
  return sample.lat !== null && sample.lon !== null && (sample.lat !== 0 || sample.lon !== 0);
}

function hasTime(sample: ActivitySample): sample is TimedSample {
  return sample.timeMs !== null;
}

function selectTimedSamples(samples: readonly ActivitySample[]): TimedSample[] {
  const timedSamples: TimedSample[] = [];
  let measurementCount = 0;
  let untimedCount = 0;
  for (let index = 0; index < samples.length; index++) {
    const sample = samples[index];
    const isMeasurement = sample.bpm !== null || hasPosition(sample);
    if (isMeasurement) measurementCount++;
    if (hasTime(sample)) timedSamples.push(sample);
    else if (isMeasurement) untimedCount++;
  }
  if (measurementCount === 0) {
    throw new ImportError('noTrackPoints', 'File has no track points or heart-rate samples');
  }
  if (untimedCount > measurementCount / 2) {
    throw new ImportError(
      'noTimestamps',
      `${untimedCount} of ${measurementCount} track points have no timestamps`,
    );
  }
  return timedSamples;
}

/** From the first sample to the last, extended to a timer event just outside them. */
function getSpan(
  samples: readonly TimedSample[],
  timerEvents: readonly TimerEvent[],
): { startMs: number; endMs: number } {
  const firstMs = samples.reduce((minimum, { timeMs }) => Math.min(minimum, timeMs), Infinity);
  const lastMs = samples.reduce((maximum, { timeMs }) => Math.max(maximum, timeMs), -Infinity);
  const marginMs = MAX_SAMPLE_GAP_SEC * 1000;
  return timerEvents
    .filter(({ timeMs }) => timeMs >= firstMs - marginMs && timeMs <= lastMs + marginMs)
    .reduce(
      (span, { timeMs }) => ({
        startMs: Math.min(span.startMs, timeMs),
        endMs: Math.max(span.endMs, timeMs),
      }),
      { startMs: firstMs, endMs: lastMs },
    );
}

/** A stop without a later start is the end of the activity, not a pause. */
function getTimerPauses(
  timerEvents: readonly TimerEvent[],
  toElapsedSec: (timeMs: number) => number,
): Interval[] {
  const pauses: Interval[] = [];
  let stopSec: number | null = null;
  for (const { timeMs, type } of timerEvents) {
    const t = toElapsedSec(timeMs);
    if (type === 'stop') {
      stopSec ??= t;
    } else if (stopSec !== null) {
      if (t > stopSec) {
        pauses.push({ startSec: stopSec, endSec: t });
      }
      stopSec = null;
    }
  }
  return pauses;
}

function getGapPauses(samples: readonly ElapsedSample[]): Interval[] {
  const pauses: Interval[] = [];
  for (let index = 1; index < samples.length; index++) {
    if (samples[index].t - samples[index - 1].t > MAX_SAMPLE_GAP_SEC) {
      pauses.push({ startSec: samples[index - 1].t, endSec: samples[index].t });
    }
  }
  return pauses;
}

/** Keeps the first position of each second. */
function getTrackPoints(samples: readonly ElapsedSample[]): TrackPoint[] {
  // A file whose speeds are all zero comes from a writer that fills the field without a sensor.
  const hasSpeeds = samples.some(({ sample }) => sample.speedMs !== null && sample.speedMs > 0);
  const points: TrackPoint[] = [];
  let previousT = -1;
  samples.forEach(({ t, sample }) => {
    if (t > previousT && hasPosition(sample)) {
      const { lat, lon, speedMs, courseDeg, hAccM } = sample;
      points.push({ t, lat, lon, speedMs: hasSpeeds ? speedMs : null, courseDeg, hAccM });
      previousT = t;
    }
  });
  return points;
}

/** Keeps the first heart rate of each second. */
function getHrSamples(samples: readonly ElapsedSample[]): HrSample[] {
  const hrSamples: HrSample[] = [];
  let previousT = -1;
  samples.forEach(({ t, sample: { bpm } }) => {
    if (t > previousT && bpm !== null) {
      hrSamples.push({ t, bpm });
      previousT = t;
    }
  });
  return hrSamples;
}
