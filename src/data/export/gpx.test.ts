import { XMLParser } from 'fast-xml-parser';
import { strToU8 } from 'fflate';
import { analyzeRecording } from '@domain/analysis/analyzeRecording';
import { createRecording, createTrackPoint } from '@test/factories/recording';
import { parseImportFileSync } from '../import/parseImportFile';
import { buildGpx } from './gpx';

const recording = createRecording({
  elapsedSec: 300,
  pauses: [{ startSec: 120, endSec: 190 }],
  activeKcal: null,
});
const settings = { title: null, sport: 'football', trim: null };

function exportTrack(changes, source = recording) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    isArray: name => name === 'trkseg' || name === 'trkpt',
  });
  return parser.parse(buildGpx(source, { ...settings, ...changes }), true).gpx.trk;
}

test('importing an export gives the same figures', () => {
  const imported = parseImportFileSync(strToU8(buildGpx(recording, settings)), recording).recording;

  expect(analyzeRecording(imported).figures).toEqual(analyzeRecording(recording).figures);
});

test.each(['Us <b>&</b> them "⚽" 🎉', '&amp; ]]> </name>'])('the title %s stays text', title => {
  expect(exportTrack({ title }).name).toBe(title);
});

test('characters that XML cannot represent are removed from the title', () => {
  expect(exportTrack({ title: 'Cup\u0000\u001b final' }).name).toBe('Cup final');
});

test('a match without a title has no name', () => {
  expect(exportTrack()).not.toHaveProperty('name');
});

test('a pause separates two segments', () => {
  expect(exportTrack().trkseg.map(segment => segment.trkpt.length)).toEqual([121, 111]);
});

test('trimmed points are not exported', () => {
  const { trkseg } = exportTrack({ trim: { startSec: 200, endSec: 260, breaks: [] } });

  expect(trkseg.map(segment => segment.trkpt.length)).toEqual([61]);
});

test('a coordinate near zero is a decimal without an exponent', () => {
  const source = { ...recording, trackPoints: [createTrackPoint(0, { lon: 1e-7 })] };

  expect(exportTrack({}, source).trkseg[0].trkpt[0]['@_lon']).toBe('0.0000001');
});
