import { strToU8 } from 'fflate';
import { gzipSync } from 'node:zlib';
import { analyzeRecording } from '@domain/analysis/analyzeRecording';
import { createRecording, createRecordingId } from '@test/factories/recording';
import {
  createFitFile,
  createFitStrapFile,
  createGpxFile,
  createGpxText,
  createTcxFile,
  createTcxText,
} from '@test/factories/recordingFiles';
import { MAX_IMPORT_BYTES, parseImportFile, parseImportFileSync } from './parseImportFile';

const defaults = { id: createRecordingId(9), gender: 'female' };
const source = createRecording({ elapsedSec: 120 });
const gpxText = createGpxText(source);
const tcxText = createTcxText(source);

function importFile(content) {
  return parseImportFileSync(typeof content === 'string' ? strToU8(content) : content, defaults);
}

function importFigures(content) {
  return analyzeRecording(importFile(content).recording).figures;
}

describe.each([
  ['fit', createFitFile, 'running'],
  ['gpx', createGpxFile, 'running'],
  ['tcx', createTcxFile, 'Running'],
])('%s', (format, createFile, deviceSport) => {
  test('is recognized by its content and becomes a football recording of the player', () => {
    expect(importFile(createFile(source))).toMatchObject({
      format,
      deviceSport,
      recording: { ...defaults, sport: 'football', startedAt: source.startedAt, elapsedSec: 120 },
    });
  });

  test('gives the figures of the original recording', () => {
    const { figures } = analyzeRecording(source, { gender: 'female' });

    expect(importFigures(createFile(source))).toMatchObject({
      distanceM: expect.closeTo(figures.distanceM, 0),
      topSpeedKmh: figures.topSpeedKmh,
      sprintCount: figures.sprintCount,
      avgHr: figures.avgHr,
      speedEstimated: false,
    });
  });

  test('gives the same result when gzipped', () => {
    expect(importFile(gzipSync(createFile(source)))).toEqual(importFile(createFile(source)));
  });

  test('is refused when truncated', () => {
    const bytes = createFile(source);

    expect(() => importFile(bytes.slice(0, bytes.length - 9))).toThrow(
      expect.objectContaining({ code: 'corrupt', message: expect.stringContaining('truncated') }),
    );
  });
});

test('other tasks run while a long XML file is parsed', async () => {
  const bytes = createGpxFile(createRecording({ elapsedSec: 600 }));
  const order = [];

  const result = parseImportFile(bytes, defaults).finally(() => order.push('import'));
  setTimeout(() => order.push('other task'), 0);

  expect((await result).recording.trackPoints).toHaveLength(601);
  expect(order).toEqual(['other task', 'import']);
});

test('a JSON recording keeps its own fields', () => {
  expect(importFile(`\uFEFF${JSON.stringify(source)}`).recording).toEqual(source);
});

test('a FIT timer stop is a pause', () => {
  const pauses = [{ startSec: 30, endSec: 45 }];

  expect(importFile(createFitFile({ ...source, pauses })).recording.pauses).toEqual(pauses);
});

test('a FIT file gives its calories and UTC offset', () => {
  expect(importFile(createFitFile(source)).recording).toMatchObject({
    activeKcal: 240,
    utcOffsetMin: 120,
  });
});

describe('a chained FIT file', () => {
  const firstPart = createFitFile(source);
  const secondPart = createFitFile({ ...source, startedAt: '2026-10-10T13:10:00.000Z' });

  test('joins its activities with a pause', () => {
    expect(importFigures(Buffer.concat([firstPart, secondPart]))).toMatchObject({
      durationSec: 240,
      activeKcal: 480,
    });
  });

  test('gives the heart rates of a strap from within the activity', () => {
    const hrSamples = [-30, 10, 11, 500].map(t => ({ t, bpm: 170 }));
    const bytes = Buffer.concat([
      createFitFile({ ...source, hrSamples: [] }),
      createFitStrapFile({ ...source, hrSamples }),
    ]);

    expect(importFile(bytes).recording).toMatchObject({
      elapsedSec: 120,
      hrSamples: hrSamples.slice(1, 3),
    });
  });

  test('ignores a course and trailing padding', () => {
    const bytes = Buffer.concat([firstPart, createFitFile(source, 'course'), Buffer.alloc(20)]);

    expect(importFile(bytes)).toEqual(importFile(firstPart));
  });

  test('is refused when a later part is truncated', () => {
    expect(() => importFile(Buffer.concat([firstPart, secondPart.subarray(0, 500)]))).toThrow(
      expect.objectContaining({ code: 'corrupt' }),
    );
  });
});

test('a TCX speed directly inside Extensions is read', () => {
  expect(importFigures(tcxText.replace(/<\/?ns3:TPX>/g, ''))).toEqual(importFigures(tcxText));
});

test.each(['9', 'Fußball'])('the device sport %s is omitted', name => {
  expect(importFile(gpxText.replace('running', name)).deviceSport).toBeNull();
});

test('the calories of TCX laps are summed', () => {
  const text = tcxText.replace('</Lap>', '</Lap><Lap><Calories>60</Calories></Lap>');

  expect(importFile(text).recording.activeKcal).toBe(300);
});

test('an XML time with an offset gives the UTC offset', () => {
  expect(importFile(gpxText.replaceAll('.000Z', '-03:30')).recording).toMatchObject({
    startedAt: '2026-10-10T16:30:00.000Z',
    utcOffsetMin: -210,
  });
});

test('a GPX file from Apple Health gives speed, course and accuracy', () => {
  const text = `<gpx><trk><trkseg><trkpt lon="9" lat="45"><time>2026-10-10T13:00:00Z</time>
    <extensions><speed>1.234</speed><course>206.6</course><hAcc>8.06</hAcc></extensions>
    </trkpt></trkseg></trk></gpx>`;

  expect(importFile(text).recording.trackPoints).toEqual([
    { t: 0, lat: 45, lon: 9, speedMs: 1.23, courseDeg: 207, hAccM: 8.1 },
  ]);
});

describe.each([
  ['GPX', gpxText, /<trkpt[^]*?<\/trkpt>/g, '</trkseg><trkseg/><trkseg>'],
  ['TCX', tcxText, /<Trackpoint>[^]*?<\/Trackpoint>/g, '</Track></Lap><Lap><Track>'],
])('%s gives the same figures with', (_, text, pointPattern, separator) => {
  const earlierPoint = text.match(pointPattern)[0].replace('T13', 'T12');

  test.each([
    ['a byte-order mark', `\uFEFF${text}`],
    ['white space before the declaration', `\n   ${text}`],
    ['CRLF line ends', text.replaceAll('\n', '\r\n')],
    ['namespace prefixes', text.replace(/<(\/?)(\w+[\s>])/g, '<$1x:$2')],
    ['time-zone offsets', text.replace(/T13(:\d\d:\d\d)\.000Z/g, 'T15$1+02:00')],
    ['times without a zone', text.replaceAll('.000Z', '')],
    ['fractional seconds', text.replaceAll('.000Z', '.6543210Z')],
    ['several segments or laps', text.replace(pointPattern, `$&${separator}`)],
    ['repeated timestamps', text.replace(pointPattern, '$&$&')],
    [
      'a point inside a comment',
      text.replace(pointPattern, point => `<!-- ${point.replace('T13', 'T12')} -->${point}`),
    ],
    ['a point inside CDATA', text.replace(pointPattern, `$&<![CDATA[<!-- ${earlierPoint}]]>`)],
    ['a point inside an instruction', text.replace('?>', `?><?note ${earlierPoint} ?>`)],
    [
      'a point inside an entity',
      text.replace('?>', `?><!DOCTYPE x [<!ENTITY p '${earlierPoint}'>]>`),
    ],
    ['times in CDATA', text.replace(/2026-[^<]+Z/g, '<![CDATA[$&]]>')],
    ['a commented end tag in each point', text.replace(/<\/(trkpt|Trackpoint)>/g, '<!--$&-->$&')],
    ['empty self-closing points', text.replace(/<\/(trkpt|Trackpoint)>/g, '$&<$1 />')],
    ['non-Latin text', text.replace('?>', '?><!-- 足球 ⚽ -->')],
  ])('%s', (_name, variant) => {
    expect(variant).not.toBe(text);
    expect(importFigures(variant)).toEqual(importFigures(text));
  });
});

test('an XML entity is not expanded', () => {
  const text = gpxText
    .replace('?>', '?><!DOCTYPE gpx [<!ENTITY latitude "45">]>')
    .replace('lat="45"', 'lat="&latitude;"');

  expect(() => importFile(text)).toThrow('received "&latitude;"');
});

function corruptByte(bytes, index) {
  return bytes.map((value, position) => (position === index ? 255 - value : value));
}

test.each([
  ['an empty file', 'empty', () => ''],
  ['a file of white space', 'empty', () => '\uFEFF \r\n'],
  ['a file over 50 MB', 'tooLarge', () => new Uint8Array(MAX_IMPORT_BYTES + 1)],
  ['gzip of over 50 MB', 'tooLarge', () => gzipSync(Buffer.alloc(MAX_IMPORT_BYTES + 1))],
  ['truncated gzip', 'corrupt', () => gzipSync(strToU8(gpxText)).subarray(0, 500)],
  ['an image', 'unsupportedType', () => Uint8Array.from([137, 80, 78, 71, 13, 10, 26, 10])],
  ['another XML format', 'unsupportedType', () => '<?xml version="1.0"?><kml></kml>'],
  ['a FIT course', 'unsupportedType', () => createFitFile(source, 'course')],
  ['a FIT file with a wrong checksum', 'corrupt', () => corruptByte(createFitFile(source), 200)],
  ['XML that ends between two points', 'corrupt', () => gpxText.split('</trkseg>')[0]],
  ['a point without its end tag', 'corrupt', () => gpxText.replace('</trkpt>', '')],
  ['a malformed tag inside a point', 'corrupt', () => gpxText.replace('</ele>', '</el>')],
  ['a TCX course', 'unsupportedType', () => tcxText.replaceAll('Activities', 'Courses')],
  [
    'self-closing points',
    'noTimestamps',
    () => '<gpx><trk><trkseg><trkpt lat="45" lon="9"/></trkseg></trk></gpx>',
  ],
  ['a decimal comma', 'corrupt', () => gpxText.replace('lat="45"', 'lat="45,1"')],
  ['a latitude out of range', 'corrupt', () => gpxText.replace('lat="45"', 'lat="145"')],
  ['an ambiguous date', 'corrupt', () => gpxText.replace('2026-10-10T', '10/10/2026 ')],
  ['waypoints only', 'noTrackPoints', () => '<gpx><wpt lat="45" lon="9"/></gpx>'],
  ['a track without times', 'noTimestamps', () => gpxText.replace(/<time>.*<\/time>/g, '')],
  [
    'a track with few times',
    'noTimestamps',
    () => gpxText.replace(/<time>.*:\d[1-9]\..*<\/time>/g, ''),
  ],
  ['a planned route', 'noTimestamps', () => '<gpx><rte><rtept lat="45" lon="9"/></rte></gpx>'],
  ['more than 12 hours', 'tooLong', () => gpxText.replace('T13:00:00', 'T01:00:00')],
  ['a newer JSON format', 'newerFormat', () => '{"formatVersion":2}'],
])('%s is refused as %s', (_, code, createContent) => {
  expect(() => importFile(createContent())).toThrow(
    expect.objectContaining({ name: 'ImportError', code }),
  );
});
