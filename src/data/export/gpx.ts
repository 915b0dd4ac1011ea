import { bisector } from 'd3-array';
import { XMLBuilder } from 'fast-xml-parser';
import { analyzeRecording, getInstant } from '@domain/analysis/analyzeRecording';
import type { WeightedHrSample } from '@domain/analysis/heartRate';
import type { Match, Recording, TrackPoint } from '@domain/types';

export const GPX_MIME_TYPE = 'application/gpx+xml';

/** XML 1.0 cannot represent these characters, even as references. */
// eslint-disable-next-line no-control-regex
const NON_XML_PATTERN = /[\u0000-\u0008\u000B\u000C\u000E-\u001F\uFFFE\uFFFF]/g;

const builder = new XMLBuilder({ ignoreAttributes: false, attributeNamePrefix: '@', format: true });
const bisectTime = bisector((sample: WeightedHrSample) => sample.t);

/**
 * Returns a GPX 1.1 document of the points that the figures are based on: filtered and trimmed,
 * with one segment for each stretch between pauses.
 */
export function buildGpx(
  recording: Recording,
  { title, sport, trim }: Pick<Match, 'title' | 'sport' | 'trim'>,
): string {
  const { figures, segments, hrSamples } = analyzeRecording(recording, { trim });
  const allHrSamples = hrSamples.flat();
  return builder.build({
    '?xml': { '@version': '1.0', '@encoding': 'UTF-8' },
    gpx: {
      '@version': '1.1',
      '@creator': 'Mezzala',
      '@xmlns': 'http://www.topografix.com/GPX/1/1',
      '@xmlns:gpxtpx': 'http://www.garmin.com/xmlschemas/TrackPointExtension/v2',
      metadata: { time: figures.startedAt },
      trk: {
        name: title?.replace(NON_XML_PATTERN, ''),
        type: sport,
        trkseg: segments.map(({ points }) => ({
          trkpt: points.map(point => buildPoint(recording, point, allHrSamples)),
        })),
      },
    },
  });
}

function buildPoint(
  recording: Recording,
  { t, lat, lon, speedMs, courseDeg }: TrackPoint,
  hrSamples: readonly WeightedHrSample[],
): object {
  return {
    '@lat': lat.toFixed(7),
    '@lon': lon.toFixed(7),
    time: getInstant(recording, t),
    extensions: {
      'gpxtpx:TrackPointExtension': {
        'gpxtpx:hr': findBpm(hrSamples, t),
        'gpxtpx:speed': omitUnknown(speedMs),
        'gpxtpx:course': omitUnknown(courseDeg),
      },
    },
  };
}

/** Returns the heart rate of the sample whose weight covers `t`. */
function findBpm(hrSamples: readonly WeightedHrSample[], t: number): number | undefined {
  const sample: WeightedHrSample | undefined = hrSamples[bisectTime.right(hrSamples, t) - 1];
  return sample !== undefined && t <= sample.t + sample.weightSec ? sample.bpm : undefined;
}

function omitUnknown(value: number | null): number | undefined {
  return value !== null && value >= 0 ? value : undefined;
}
