import { createTrackPoint } from '@test/factories/recording';
import { createCaseRecording, createPositions, updatePoint, type MetricCase } from './metricCase';

const detour = createPositions([0, 5, 0]);

export const filteringCases: MetricCase[] = [
  {
    name: 'an accuracy of exactly 20 m is kept',
    reasoning: '5 m out and 5 m back.',
    recording: createCaseRecording(updatePoint(detour, 1, { hAccM: 20 })),
    expected: { distanceM: 10 },
  },
  {
    name: 'an accuracy of 20.1 m is dropped',
    reasoning: 'The remaining points coincide.',
    recording: createCaseRecording(updatePoint(detour, 1, { hAccM: 20.1 })),
    expected: { distanceM: 0 },
  },
  {
    name: 'a negative accuracy is dropped',
    reasoning: 'The remaining points coincide.',
    recording: createCaseRecording(updatePoint(detour, 1, { hAccM: -1 })),
    expected: { distanceM: 0 },
  },
  {
    name: 'an unknown accuracy is kept',
    reasoning: '5 m out and 5 m back.',
    recording: createCaseRecording(updatePoint(detour, 1, { hAccM: null })),
    expected: { distanceM: 10 },
  },
  {
    name: 'a step just under 40 km/h is kept',
    reasoning: '11.1 m in 1 s is 39.96 km/h.',
    recording: createCaseRecording(createPositions([0, 0, 11.1])),
    expected: { distanceM: 11.1 },
  },
  {
    name: 'a step just over 40 km/h is dropped',
    reasoning: '11.2 m in 1 s is 40.32 km/h.',
    recording: createCaseRecording(createPositions([0, 0, 11.2])),
    expected: { distanceM: 0 },
  },
  {
    name: 'a jump of three points adds no distance',
    reasoning: 'The kept points run from 0 to 20 m in a straight line.',
    recording: createCaseRecording(createPositions([0, 2, 4, 6, 8, 300, 302, 304, 16, 18, 20])),
    expected: { distanceM: 20 },
  },
  {
    name: 'a distant first fix is replaced by the points after it',
    reasoning: 'Two consistent points outnumber the first. They run from 0 to 8 m.',
    recording: createCaseRecording(createPositions([500, 0, 2, 4, 6, 8])),
    expected: { distanceM: 8, indoorReason: null },
  },
  {
    name: 'a wrong first fix is replaced before it becomes reachable',
    reasoning: 'Keeping the fix at 30 m would accept t=3 (26 m in 3 s) and add 26 m.',
    recording: createCaseRecording(createPositions([30, 0, 2, 4, 6, 8])),
    expected: { distanceM: 8 },
  },
  {
    name: 'a wrong fix after a signal gap is replaced',
    reasoning: '200 m in 30 s is accepted at first, then outnumbered. The rest runs 0 to 14 m.',
    recording: createCaseRecording([
      ...createPositions([0, 2]),
      createTrackPoint(31, { northM: 200 }),
      ...[10, 12, 14].map((northM, index) => createTrackPoint(32 + index, { northM })),
    ]),
    expected: { distanceM: 14 },
  },
  {
    name: 'a permanent position shift is not movement',
    reasoning: '10 m before the shift and 10 m after it.',
    recording: createCaseRecording(
      createPositions([0, 2, 4, 6, 8, 10, 900, 902, 904, 906, 908, 910]),
    ),
    expected: { distanceM: 20 },
  },
  {
    name: 'distance continues across a signal gap',
    reasoning: '50 m in one step of 25 s.',
    recording: createCaseRecording([createTrackPoint(0), createTrackPoint(25, { northM: 50 })]),
    expected: { distanceM: 50 },
  },
  {
    name: 'unsorted points are sorted',
    reasoning: 'In time order they run from 0 to 6 m.',
    recording: createCaseRecording([2, 0, 3, 1].map(t => createTrackPoint(t, { northM: 2 * t }))),
    expected: { distanceM: 6 },
  },
  {
    name: 'the first point of a repeated timestamp is kept',
    reasoning: 'The second point at t=1 would add 10 m.',
    recording: createCaseRecording([
      ...createPositions([0, 2, 4]),
      createTrackPoint(1, { northM: 9 }),
    ]),
    expected: { distanceM: 4 },
  },
  {
    name: 'distance is continuous at the antimeridian',
    reasoning: '0.00004 degrees on the equator is 4.448 m.',
    recording: createCaseRecording([
      createTrackPoint(0, { lat: 0, lon: 179.99998 }),
      createTrackPoint(1, { lat: 0, lon: -179.99998 }),
    ]),
    expected: { distanceM: 4.4 },
  },
];
