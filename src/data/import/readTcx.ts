import { sumBy } from '@domain/math';
import type { Activity, ActivitySample } from './activity';
import {
  getChild,
  getDescendants,
  parseXml,
  readNumber,
  readText,
  readTimeMs,
  readUtcOffsetMin,
  type XmlNode,
} from './xml';

/** The times of a lap are not read, because writers contradict their own samples there. */
export function readTcx(text: string): Activity {
  const activities = getDescendants(
    parseXml(text),
    'TrainingCenterDatabase',
    'Activities',
    'Activity',
  );
  const laps = activities.flatMap(activity => getDescendants(activity, 'Lap'));
  const points = laps.flatMap(lap => getDescendants(lap, 'Track', 'Trackpoint'));
  return {
    samples: points.map(readPoint),
    timerEvents: [],
    activeKcal: sumBy(laps, lap => readNumber(lap, 'Calories') ?? 0),
    utcOffsetMin: readUtcOffsetMin(points[0], 'Time'),
    deviceSport: readText(activities[0], 'Sport'),
  };
}

function readPoint(point: XmlNode): ActivitySample {
  const position = getChild(point, 'Position');
  return {
    timeMs: readTimeMs(point, 'Time'),
    lat: readNumber(position, 'LatitudeDegrees'),
    lon: readNumber(position, 'LongitudeDegrees'),
    speedMs: readNumber(getChild(getChild(point, 'Extensions'), 'TPX'), 'Speed'),
    courseDeg: null,
    hAccM: null,
    bpm: readNumber(getChild(point, 'HeartRateBpm'), 'Value'),
  };
}
