import type { MinuteStat } from '@domain/types';
import { createTrackPoint } from '@test/factories/recording';
import {
  createCaseRecording,
  createPositions,
  createSpeeds,
  repeatValue,
  type MetricCase,
} from './metricCase';

function createRows(...rows: Partial<MinuteStat>[]): MinuteStat[] {
  return rows.map((row, index) => ({
    minute: index + 1,
    distanceM: 0,
    hsrM: 0,
    sprints: 0,
    agility: 0,
    ...row,
  }));
}

export const timeCases: MetricCase[] = [
  {
    name: 'nothing is measured inside or across a pause',
    reasoning: '4 m before the pause and 4 m after it. The points at its bounds count.',
    recording: createCaseRecording(createPositions([0, 2, 4, 14, 24, 30, 32, 34]), {
      pauses: [{ startSec: 2, endSec: 5 }],
    }),
    expected: { durationSec: 4, distanceM: 8 },
  },
  {
    name: 'a speed change across a pause is not an acceleration',
    reasoning: 'The speed is constant on each side.',
    recording: createCaseRecording(createSpeeds([1, 1, 1, 5, 5, 5]), {
      pauses: [{ startSec: 2, endSec: 3 }],
    }),
    expected: { accelCount: 0 },
  },
  {
    name: 'unsorted, overlapping and overlong pauses are subtracted once',
    reasoning: 'The pauses cover 10 to 40 and 90 to 100.',
    recording: createCaseRecording([], {
      elapsedSec: 100,
      pauses: [
        { startSec: 90, endSec: 150 },
        { startSec: 20, endSec: 40 },
        { startSec: 10, endSec: 30 },
      ],
    }),
    expected: { durationSec: 60 },
  },
  {
    name: 'points after the end are ignored',
    reasoning: 'Only t=0 to t=2 count.',
    recording: createCaseRecording(createPositions([0, 2, 4, 6]), { elapsedSec: 2 }),
    expected: { distanceM: 4 },
  },
  {
    name: 'a final part of 29 s joins the previous row',
    reasoning: '89 m in 89 s, all in one row.',
    recording: createCaseRecording([createTrackPoint(0), createTrackPoint(89, { northM: 89 })]),
    expected: { distanceM: 89, minuteStats: createRows({ distanceM: 89 }) },
  },
  {
    name: 'a final part of 30 s is a row, and a step is divided by time',
    reasoning: '90 m in 90 s.',
    recording: createCaseRecording([createTrackPoint(0), createTrackPoint(90, { northM: 90 })]),
    expected: { distanceM: 90, minuteStats: createRows({ distanceM: 60 }, { distanceM: 30 }) },
  },
  {
    name: 'rows follow active time',
    reasoning: 'After a 100 s pause, t=150 to t=170 is active time 50 to 70.',
    recording: createCaseRecording([createTrackPoint(150), createTrackPoint(170, { northM: 40 })], {
      elapsedSec: 220,
      pauses: [{ startSec: 10, endSec: 110 }],
    }),
    expected: { durationSec: 120, minuteStats: createRows({ distanceM: 20 }, { distanceM: 20 }) },
  },
  {
    name: 'an effort belongs to the minute in which it starts',
    reasoning: '8 m/s from t=58 to t=63: 16 m and 24 m of distance, 40 m of high-speed running.',
    recording: createCaseRecording(
      createSpeeds(repeatValue(8, 6)).map(point => ({ ...point, t: point.t + 58 })),
      { elapsedSec: 120 },
    ),
    expected: {
      hsrDistanceM: 40,
      minuteStats: createRows({ distanceM: 16, hsrM: 40, sprints: 1 }, { distanceM: 24 }),
    },
  },
  {
    name: 'rounded rows sum to the rounded total',
    reasoning: '10 m over 3 minutes. The running totals round to 3.3, 6.7 and 10.',
    recording: createCaseRecording([createTrackPoint(0), createTrackPoint(180, { northM: 10 })]),
    expected: {
      distanceM: 10,
      minuteStats: createRows({ distanceM: 3.3 }, { distanceM: 3.4 }, { distanceM: 3.3 }),
    },
  },
  {
    name: 'a recording of zero length has one empty row',
    reasoning: 'There is no active time.',
    recording: createCaseRecording([]),
    expected: { durationSec: 0, distanceM: 0, energyScore: null, minuteStats: createRows({}) },
  },
];
