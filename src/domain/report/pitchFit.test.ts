import { createTrack, createTrackPoint, createTrackRecording } from '@test/factories/recording';
import { buildMatchReport } from './matchReport';

function fitTrack(trackPoints, overrides) {
  const recording = createTrackRecording(trackPoints, overrides);
  return buildMatchReport(recording, { ...recording, trim: null }).fittedPitch;
}

function createShuttleLegs(courseDeg, lengthM, count = 30) {
  return Array.from({ length: count }, (_, index) => ({
    seconds: lengthM / 2,
    speedKmh: 7.2,
    courseDeg: (courseDeg + index * 180) % 360,
  }));
}

test.each([0, 35, 90, 140, 215])('the axis follows runs along %i degrees', courseDeg => {
  expect(fitTrack(createTrack(createShuttleLegs(courseDeg, 80))).bearingDeg).toBe(courseDeg % 180);
});

test('a small-sided football pitch is a little longer than the runs', () => {
  expect(fitTrack(createTrack(createShuttleLegs(0, 50)))).toMatchObject({
    lengthM: 54,
    widthM: 35,
  });
});

test('a futsal pitch has futsal proportions', () => {
  const pitch = fitTrack(createTrack(createShuttleLegs(0, 36)), { sport: 'futsal' });

  expect(pitch).toMatchObject({ lengthM: 39, widthM: 19 });
});

test('a player who stands still gets the smallest pitch', () => {
  expect(fitTrack([createTrackPoint(0), createTrackPoint(1)]).lengthM).toBe(40);
});

test('the axis of a goalkeeper joins the two goals, although the movement is sideways', () => {
  const half = createTrack(createShuttleLegs(90, 6));
  const secondHalf = half.map(point => ({ ...point, t: point.t + 200, lat: point.lat + 0.0008 }));

  const pitch = fitTrack([...half, ...secondHalf], { pauses: [{ startSec: 90, endSec: 200 }] });

  expect(pitch.bearingDeg).toBe(0);
});

test('a wrong position during the first seconds does not change the fit', () => {
  const track = createTrack(createShuttleLegs(35, 80));
  const shifted = track.map(point => (point.t < 20 ? { ...point, lat: point.lat + 0.01 } : point));

  expect(fitTrack(shifted)).toMatchObject({ bearingDeg: 35, lengthM: fitTrack(track).lengthM });
});

test('futsal on a much larger pitch gets a football pitch', () => {
  expect(fitTrack(createTrack(createShuttleLegs(0, 96)), { sport: 'futsal' }).lengthM).toBe(104);
});

test('two halves on adjacent pitches still get a pitch', () => {
  const half = createTrack(createShuttleLegs(0, 90));
  const secondHalf = half.map(point => ({ ...point, t: point.t + 1500, lon: point.lon + 0.001 }));

  const pitch = fitTrack([...half, ...secondHalf], { pauses: [{ startSec: 1350, endSec: 1500 }] });

  expect(pitch.widthM).toBeGreaterThan(78);
});

test('laps around the outside of a pitch have no pitch', () => {
  const lap = [0, 90, 180, 270].map((courseDeg, index) => ({
    seconds: index % 2 === 0 ? 60 : 40,
    speedKmh: 7.2,
    courseDeg,
  }));

  expect(fitTrack(createTrack([...lap, ...lap, ...lap]))).toBeNull();
});

test('a road run has no pitch', () => {
  expect(fitTrack(createTrack([{ seconds: 900, speedKmh: 11 }]))).toBeNull();
});

test('a recording without positions has no pitch', () => {
  expect(fitTrack([])).toBeNull();
});
