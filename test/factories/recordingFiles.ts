import { strToU8 } from 'fflate';
import { FitBaseType, FitEncoder, type FitEncoderField } from 'fit-file-parser';
import { getInstant } from '@domain/analysis/analyzeRecording';
import type { Recording, TrackPoint } from '@domain/types';

const FIT_MESSAGES = { fileId: 0, session: 18, record: 20, event: 21, activity: 34, hr: 132 };
const FIT_FILE_TYPES = { activity: 4, course: 6 };
const FIT_TIMER_EVENTS = { start: 0, stopAll: 4 };
const FIT_SPORT_RUNNING = 1;
const STRAP_CLOCK_START_SEC = 86_400;
const SEMICIRCLES_PER_DEGREE = 2 ** 31 / 180;

interface Row {
  t: number;
  point?: TrackPoint;
  bpm?: number;
}

/** Joins track points and heart-rate samples by time, as devices write them. */
function getRows({ trackPoints, hrSamples }: Recording): Row[] {
  const rows = new Map<number, Row>(trackPoints.map(point => [point.t, { t: point.t, point }]));
  hrSamples.forEach(({ t, bpm }) => rows.set(t, { ...rows.get(t), t, bpm }));
  return Array.from(rows.values()).sort((first, second) => first.t - second.t);
}

function formatElement(name: string, value: string | number | null | undefined): string {
  return value === null || value === undefined ? '' : `<${name}>${value}</${name}>`;
}

export function createGpxText(recording: Recording): string {
  const points = getRows(recording).map(({ t, point, bpm }) =>
    point
      ? `<trkpt lat="${point.lat}" lon="${point.lon}"><ele>120.4</ele>
<time>${getInstant(recording, t)}</time><extensions><ns3:TrackPointExtension>
${formatElement('ns3:hr', bpm)}${formatElement('ns3:speed', point.speedMs)}
${formatElement('ns3:course', point.courseDeg)}</ns3:TrackPointExtension></extensions></trkpt>\n`
      : '',
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1"
 xmlns:ns3="http://www.garmin.com/xmlschemas/TrackPointExtension/v2">
<trk><name>Evening Run</name><type>running</type><trkseg>\n${points.join('')}</trkseg></trk></gpx>`;
}

export function createTcxText(recording: Recording): string {
  const points = getRows(recording).map(({ t, point, bpm }) => {
    const position =
      point &&
      formatElement('LatitudeDegrees', point.lat) + formatElement('LongitudeDegrees', point.lon);
    return `<Trackpoint><Time>${getInstant(recording, t)}</Time>
${formatElement('Position', position)}
${formatElement('HeartRateBpm', bpm && formatElement('Value', bpm))}
<Extensions><ns3:TPX>${formatElement('ns3:Speed', point?.speedMs)}</ns3:TPX></Extensions>
</Trackpoint>\n`;
  });
  return `<?xml version="1.0" encoding="UTF-8"?>
<TrainingCenterDatabase xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2"
 xmlns:ns3="http://www.garmin.com/xmlschemas/ActivityExtension/v2">
<Activities><Activity Sport="Running"><Lap>${formatElement('Calories', recording.activeKcal)}
<Track>\n${points.join('')}</Track></Lap></Activity></Activities></TrainingCenterDatabase>`;
}

export function createGpxFile(recording: Recording): Uint8Array {
  return strToU8(createGpxText(recording));
}

export function createTcxFile(recording: Recording): Uint8Array {
  return strToU8(createTcxText(recording));
}

/** Field numbers are those of the FIT profile. Each pause becomes a timer stop and start. */
export function createFitFile(
  recording: Recording,
  fileType: keyof typeof FIT_FILE_TYPES = 'activity',
): Uint8Array {
  const encoder = new FitEncoder();
  const start = FitEncoder.toFitTimestamp(new Date(recording.startedAt));
  function writeMessage(message: number, t: number, fields: FitEncoderField[]): void {
    encoder.writeMessage(message, [createField(253, 'Uint32', start + t), ...fields]);
  }
  function writeTimerEvent(t: number, eventType: number): void {
    writeMessage(FIT_MESSAGES.event, t, [
      createField(0, 'Enum', 0),
      createField(1, 'Enum', eventType),
    ]);
  }

  encoder.writeMessage(FIT_MESSAGES.fileId, [createField(0, 'Enum', FIT_FILE_TYPES[fileType])]);
  writeTimerEvent(0, FIT_TIMER_EVENTS.start);
  for (const { t, point, bpm } of getRows(recording)) {
    writeMessage(FIT_MESSAGES.record, t, [
      createField(0, 'Sint32', point?.lat, SEMICIRCLES_PER_DEGREE),
      createField(1, 'Sint32', point?.lon, SEMICIRCLES_PER_DEGREE),
      createField(3, 'Uint8', bpm),
      createField(73, 'Uint32', point?.speedMs, 1000),
    ]);
  }
  for (const { startSec, endSec } of recording.pauses) {
    writeTimerEvent(startSec, FIT_TIMER_EVENTS.stopAll);
    writeTimerEvent(endSec, FIT_TIMER_EVENTS.start);
  }
  const { elapsedSec, utcOffsetMin, activeKcal } = recording;
  writeTimerEvent(elapsedSec, FIT_TIMER_EVENTS.stopAll);
  writeMessage(FIT_MESSAGES.session, elapsedSec, [
    createField(5, 'Enum', FIT_SPORT_RUNNING),
    createField(11, 'Uint16', activeKcal),
  ]);
  writeMessage(FIT_MESSAGES.activity, elapsedSec, [
    createField(5, 'Uint32', start + elapsedSec + utcOffsetMin * 60),
  ]);
  return encoder.close();
}

/** The heart rates of `recording` as the part that a watch appends for a chest strap. */
export function createFitStrapFile(recording: Recording): Uint8Array {
  const encoder = new FitEncoder();
  const start = FitEncoder.toFitTimestamp(new Date(recording.startedAt));
  for (const { t, bpm } of recording.hrSamples) {
    encoder.writeMessage(FIT_MESSAGES.hr, [
      createField(253, 'Uint32', start + t),
      createField(9, 'Uint32', STRAP_CLOCK_START_SEC + t, 1024),
      createField(6, 'Uint8', bpm),
    ]);
  }
  return encoder.close();
}

const FIT_TYPES = {
  Enum: { size: 1, invalidValue: 0xff },
  Uint8: { size: 1, invalidValue: 0xff },
  Uint16: { size: 2, invalidValue: 0xffff },
  Sint32: { size: 4, invalidValue: 0x7fffffff },
  Uint32: { size: 4, invalidValue: 0xffffffff },
};

function createField(
  number: number,
  type: keyof typeof FIT_TYPES,
  value: number | null | undefined,
  scale = 1,
): FitEncoderField {
  const { size, invalidValue } = FIT_TYPES[type];
  const rawValue = value === null || value === undefined ? invalidValue : Math.round(value * scale);
  return { number, size, baseType: FitBaseType[type], value: rawValue };
}
