import type { TrackPoint } from '@domain/types';
import { createCaseRecording, createSpeeds, repeatValue, type MetricCase } from './metricCase';

const burst = createSpeeds([4, 4, 4, 6.11, 6.11, 6.11, 6.11, 4, 4, 4]);

/** The curve equals the male sprint threshold at each 7 m/s sample, which fixes the gap. */
function createTwoSprints(gapSpeeds: readonly number[]): TrackPoint[] {
  return createSpeeds([8, 8, 8, 7, ...gapSpeeds, 7, 8, 8, 8]);
}

function keepTimes(points: readonly TrackPoint[], times: readonly number[]): TrackPoint[] {
  return points.filter(point => times.includes(point.t));
}

export const effortCases: MetricCase[] = [
  {
    name: 'a 22 km/h burst is a high-speed run for a man',
    reasoning: '22 km/h is between 19.8 and 25.2.',
    recording: createCaseRecording(burst),
    expected: { hsrCount: 1, sprintCount: 0, topSpeedKmh: 22 },
  },
  {
    name: 'a 22 km/h burst is a high-speed run and a sprint for a woman',
    reasoning: '22 km/h is above 15.5 and 20, and high-speed running includes sprints.',
    recording: createCaseRecording(burst, { gender: 'female' }),
    expected: { hsrCount: 1, sprintCount: 1 },
  },
  {
    name: 'exactly the high-speed threshold is not above it',
    reasoning: '5.5 m/s is 19.8 km/h. The curve overshoots, but no sample is above.',
    recording: createCaseRecording(createSpeeds([4, 4, 5.5, 5.5, 4, 4])),
    expected: { hsrCount: 0, hsrDistanceM: 0 },
  },
  {
    name: 'one step above the high-speed threshold counts',
    reasoning: '10 s at 5.51 m/s.',
    recording: createCaseRecording(createSpeeds(repeatValue(5.51, 11))),
    expected: { hsrCount: 1, hsrDistanceM: 55.1, sprintCount: 0 },
  },
  {
    name: 'exactly the sprint threshold is not above it',
    reasoning: '7 m/s is 25.2 km/h. 4 s at 7 m/s are high-speed running.',
    recording: createCaseRecording(createSpeeds(repeatValue(7, 5))),
    expected: { sprintCount: 0, hsrCount: 1, hsrDistanceM: 28 },
  },
  {
    name: 'an effort of exactly 1 s counts',
    reasoning: 'Two samples 1 s apart at 8 m/s.',
    recording: createCaseRecording(createSpeeds([8, 8])),
    expected: { sprintCount: 1, hsrCount: 1, hsrDistanceM: 8 },
  },
  {
    name: 'an effort under 1 s does not count',
    reasoning: 'The curve is 5.6 - 1.6 (2.5 u^2 - 1.5 u^3), above 5.5 only for |u| under 0.2 s.',
    recording: createCaseRecording(createSpeeds([4, 4, 5.6, 4, 4])),
    expected: { hsrCount: 0, hsrDistanceM: 0, topSpeedKmh: 20.2 },
  },
  {
    name: 'a sprint 2.1 s after the previous one is not counted again',
    reasoning: 'The first ends at t=3. The first tick above the threshold again is t=5.1.',
    recording: createCaseRecording(createTwoSprints([6])),
    expected: { sprintCount: 1, hsrCount: 1 },
  },
  {
    name: 'a sprint 3.1 s after the previous one counts',
    reasoning: 'The first ends at t=3. The first tick above the threshold again is t=6.1.',
    recording: createCaseRecording(createTwoSprints([6, 6])),
    expected: { sprintCount: 2, hsrCount: 1 },
  },
  {
    name: 'samples 5 s apart are interpolated',
    reasoning: '5 s at 6 m/s.',
    recording: createCaseRecording(keepTimes(createSpeeds(repeatValue(6, 6)), [0, 5])),
    expected: { hsrCount: 1, hsrDistanceM: 30 },
  },
  {
    name: 'samples 6 s apart are not interpolated',
    reasoning: 'Each sample is alone, so no effort lasts 1 s. The distance still counts.',
    recording: createCaseRecording(keepTimes(createSpeeds(repeatValue(6, 7)), [0, 6])),
    expected: { hsrCount: 0, distanceM: 36, topSpeedKmh: 21.6 },
  },
];
