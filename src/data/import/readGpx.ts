import type { Activity, ActivitySample, Steps } from './activity';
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

export function* readGpx(text: string): Steps<Activity> {
  const { document, firstElement, values } = yield* parseXmlInBatches(text, 'trkpt', readPoint);
  const gpx = getChild(document, 'gpx');
  return {
    samples: values.length > 0 ? values : getDescendants(gpx, 'rte', 'rtept').map(readPoint),
    timerEvents: [],
    activeKcal: 0,
    utcOffsetMin: readUtcOffsetMin(firstElement, 'time'),
    deviceSport: readText(getChild(gpx, 'trk'), 'type'),
  };
}

/** GPX 1.0 has speed and course on the point, Apple in `extensions`, and Garmin one level deeper. */
function readPoint(point: XmlNode): ActivitySample {
  const extensions = getChild(point, 'extensions');
  const garminExtension = getChild(extensions, 'TrackPointExtension');
  function readField(name: string): number | null {
    return (
      readNumber(garminExtension, name) ?? readNumber(extensions, name) ?? readNumber(point, name)
    );
  }
  return {
    timeMs: readTimeMs(point, 'time'),
    lat: readNumber(point, 'lat'),
    lon: readNumber(point, 'lon'),
    speedMs: readField('speed'),
    courseDeg: readField('course'),
    hAccM: readNumber(extensions, 'hAcc'),
    bpm: readField('hr') ?? readNumber(extensions, 'heartrate'),
  };
}
