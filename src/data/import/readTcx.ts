import { sumBy } from '@domain/math';
import type { Activity, ActivitySample, Steps } from './activity';
import { ImportError } from './ImportError';
import {
  getChild,
  getDescendants,
  readNumber,
  readText,
  readTimeMs,
  readUtcOffsetMin,
  type XmlNode,
} from './xml';
import { parseXmlInBatches } from './xmlBatches';

/** The times of a lap are not read, because writers contradict their own samples there. */
export function* readTcx(text: string): Steps<Activity> {
  const { document, firstElement, values } = yield* parseXmlInBatches(
    text,
    'Trackpoint',
    readPoint,
  );
  const activities = getDescendants(document, 'TrainingCenterDatabase', 'Activities', 'Activity');
  if (activities.length === 0 && values.length > 0) {
    throw new ImportError('unsupportedType', 'TCX file contains a course, expected an activity');
  }
  const laps = activities.flatMap(activity => getDescendants(activity, 'Lap'));
  return {
    samples: values,
    timerEvents: [],
    activeKcal: sumBy(laps, lap => readNumber(lap, 'Calories') ?? 0),
    utcOffsetMin: readUtcOffsetMin(firstElement, 'Time'),
    deviceSport: readText(activities[0], 'Sport'),
  };
}

function readPoint(point: XmlNode): ActivitySample {
  const position = getChild(point, 'Position');
  const extensions = getChild(point, 'Extensions');
  return {
    timeMs: readTimeMs(point, 'Time'),
    lat: readNumber(position, 'LatitudeDegrees'),
    lon: readNumber(position, 'LongitudeDegrees'),
    speedMs: readNumber(getChild(extensions, 'TPX') ?? extensions, 'Speed'),
    courseDeg: null,
    hAccM: null,
    bpm: readNumber(getChild(point, 'HeartRateBpm'), 'Value'),
  };
}
