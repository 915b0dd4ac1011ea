import type { TrackPoint } from '@domain/types';
import {
  createCaseRecording,
  createPositions,
  createSpeeds,
  repeatValue,
  updatePoint,
  type MetricCase,
} from './metricCase';

function removeVelocity(points: readonly TrackPoint[]): TrackPoint[] {
  return points.map(point => ({ ...point, speedMs: null, courseDeg: null }));
}

const jog = createSpeeds(repeatValue(3, 5));

export const speedCases: MetricCase[] = [
  {
    name: 'top speed is a sample, not the interpolated peak',
    reasoning: 'The curve rises above 5 m/s between the two peak samples. 5 m/s is 18 km/h.',
    recording: createCaseRecording(createSpeeds([3, 3, 5, 5, 3, 3])),
    expected: { topSpeedKmh: 18, speedEstimated: false },
  },
  {
    name: 'a speed exactly 3 m/s above both neighbours is kept',
    reasoning: '6 m/s is 21.6 km/h.',
    recording: createCaseRecording(updatePoint(jog, 2, { speedMs: 6 })),
    expected: { topSpeedKmh: 21.6 },
  },
  {
    name: 'a speed more than 3 m/s above both neighbours is ignored',
    reasoning: 'The other samples are 3 m/s. The position still counts: 4 steps of 3 m.',
    recording: createCaseRecording(updatePoint(jog, 2, { speedMs: 6.01 })),
    expected: { topSpeedKmh: 10.8, distanceM: 12, accelCount: 0, speedEstimated: false },
  },
  {
    name: 'a speed above 40 km/h is ignored',
    reasoning: '11.12 m/s is 40.03 km/h and is no spike. 10 m/s is 36 km/h.',
    recording: createCaseRecording(
      updatePoint(createSpeeds(repeatValue(10, 5)), 2, { speedMs: 11.12 }),
    ),
    expected: { topSpeedKmh: 36 },
  },
  {
    name: 'a negative speed is ignored',
    reasoning: 'The curve spans the sample at a constant 3 m/s.',
    recording: createCaseRecording(updatePoint(jog, 2, { speedMs: -1 })),
    expected: { topSpeedKmh: 10.8, decelCount: 0, speedEstimated: false },
  },
  {
    name: 'the sensor speed takes precedence over position noise',
    reasoning: 'The positions imply 36 km/h for 3 s. The sensor reports 0.',
    recording: createCaseRecording(createPositions([0, 0, 10, 20, 30, 30])),
    expected: { topSpeedKmh: 0, sprintCount: 0 },
  },
  {
    name: 'absent speeds are derived from both neighbouring positions',
    reasoning: 'The largest central difference is (10 - 2) m / 2 s, which is 14.4 km/h.',
    recording: createCaseRecording(removeVelocity(createPositions([0, 2, 4, 10, 11, 12]))),
    expected: { topSpeedKmh: 14.4, speedEstimated: true },
  },
  {
    name: 'a speed dropout of 5 s is interpolated',
    reasoning: 'The sensor samples at t=0 and t=5 are close enough, so nothing is derived.',
    recording: createCaseRecording(
      createSpeeds(repeatValue(3, 6)).map(point =>
        point.t % 5 === 0 ? point : { ...point, speedMs: null },
      ),
    ),
    expected: { speedEstimated: false, topSpeedKmh: 10.8 },
  },
  {
    name: 'a speed dropout of 6 s is derived from positions',
    reasoning: 'The sensor samples at t=0 and t=6 are too far apart to interpolate.',
    recording: createCaseRecording(
      createSpeeds(repeatValue(3, 7)).map(point =>
        point.t % 6 === 0 ? point : { ...point, speedMs: null },
      ),
    ),
    expected: { speedEstimated: true, topSpeedKmh: 10.8 },
  },
];
