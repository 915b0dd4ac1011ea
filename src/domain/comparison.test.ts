import { compareMetric, getMetricValue, GPS_METRICS } from './comparison';

const match = { indoor: false, energyScore: 62, topSpeedKmh: 28.7, avgHr: 150, distanceM: 900 };

test('the change is the value minus the baseline', () => {
  expect(compareMetric(match, { ...match, energyScore: 55 }, 'energyScore')).toEqual({
    value: 62,
    baseline: 55,
    change: 7,
  });
});

test('the change has no floating-point residue', () => {
  expect(compareMetric(match, { ...match, topSpeedKmh: 28.6 }, 'topSpeedKmh').change).toBe(0.1);
});

test('a first match has no change', () => {
  expect(compareMetric(match, null, 'energyScore').change).toBeNull();
});

test('a GPS metric has no change against an indoor match', () => {
  expect(compareMetric(match, { ...match, indoor: true }, 'distanceM').change).toBeNull();
});

test.each(GPS_METRICS)('an indoor match hides %s', metric => {
  expect(getMetricValue({ [metric]: 5, indoor: true }, metric)).toBeNull();
});

test('an indoor match keeps its heart rate', () => {
  expect(getMetricValue({ ...match, indoor: true }, 'avgHr')).toBe(150);
});
