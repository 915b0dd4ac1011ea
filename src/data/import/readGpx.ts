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

export function readGpx(text: string): Activity {
  const gpx = getChild(parseXml(text), 'gpx');
  const trackPoints = getDescendants(gpx, 'trk', 'trkseg', 'trkpt');
  const points = trackPoints.length > 0 ? trackPoints : getDescendants(gpx, 'rte', 'rtept');
  return {
    samples: points.map(readPoint),
    timerEvents: [],
    activeKcal: 0,
    utcOffsetMin: readUtcOffsetMin(points[0], 'time'),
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
