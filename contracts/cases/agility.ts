import type { TrackPoint } from '@domain/types';
import { createTrack } from '@test/factories/recording';
import { createCaseRecording, createSpeeds, type MetricCase } from './metricCase';

function createCourses(coursesDeg: readonly number[], speedKmh = 14.4): TrackPoint[] {
  return createTrack(coursesDeg.map(courseDeg => ({ seconds: 1, speedKmh, courseDeg })));
}

export const agilityCases: MetricCase[] = [
  {
    name: 'a change of exactly 2.5 m/s in 1 s counts in both directions',
    reasoning: 'For a step between plateaus, the largest 1 s change of the curve is the step.',
    recording: createCaseRecording(createSpeeds([1, 1, 1, 3.5, 3.5, 3.5, 3.5, 1, 1, 1])),
    expected: { accelCount: 1, decelCount: 1 },
  },
  {
    name: 'a change of 2.49 m/s in 1 s does not count',
    reasoning: 'For a step between plateaus, the largest 1 s change of the curve is the step.',
    recording: createCaseRecording(createSpeeds([1, 1, 1, 3.49, 3.49, 3.49, 3.49, 1, 1, 1])),
    expected: { accelCount: 0, decelCount: 0 },
  },
  {
    name: 'overlapping acceleration windows are one event',
    reasoning: 'Every window of the 3 s ramp gains about 3 m/s.',
    recording: createCaseRecording(createSpeeds([0, 0, 3, 6, 9, 9])),
    expected: { accelCount: 1, decelCount: 0 },
  },
  {
    name: 'separate accelerations count separately',
    reasoning: 'Two steps of 3 m/s, 4 s apart.',
    recording: createCaseRecording(createSpeeds([0, 0, 3, 3, 3, 3, 6, 6])),
    expected: { accelCount: 2 },
  },
  {
    name: 'a turn of exactly 45 degrees counts',
    reasoning: 'Two samples give a straight interpolation from 0 to 45 degrees.',
    recording: createCaseRecording(createCourses([0, 45]).slice(0, 2)),
    expected: { directionChanges: 1 },
  },
  {
    name: 'a turn of 44 degrees does not count',
    reasoning: 'Two samples give a straight interpolation from 0 to 44 degrees.',
    recording: createCaseRecording(createCourses([0, 44]).slice(0, 2)),
    expected: { directionChanges: 0 },
  },
  {
    name: 'a turn counts once and restarts the window',
    reasoning: 'After the first 45 of 60 degrees, too few remain for a second count.',
    recording: createCaseRecording(createCourses([0, 0, 0, 60, 60, 60])),
    expected: { directionChanges: 1 },
  },
  {
    name: 'a course from 350 to 10 degrees is a turn of 20 degrees',
    reasoning: '20 is under 45.',
    recording: createCaseRecording(createCourses([350, 350, 10, 10])),
    expected: { directionChanges: 0 },
  },
  {
    name: 'a gradual curve is not a direction change',
    reasoning: '20 degrees a second is about 40 in any 2 s window.',
    recording: createCaseRecording(createCourses([0, 20, 40, 60, 80, 100, 120])),
    expected: { directionChanges: 0 },
  },
  {
    name: 'a turn below 7 km/h does not count',
    reasoning: 'The curve stays under 7 km/h.',
    recording: createCaseRecording(createCourses([0, 0, 60, 60], 6)),
    expected: { directionChanges: 0 },
  },
  {
    name: 'a reversal through a standstill is not a direction change',
    reasoning: 'The velocity passes through zero, so no window stays above 7 km/h.',
    recording: createCaseRecording(createCourses([0, 0, 180, 180])),
    expected: { directionChanges: 0 },
  },
  {
    name: 'an absent course is derived from positions',
    reasoning: 'The derived courses are 0, 0, 0, 30, 60, 60, 60. The speed is not derived.',
    recording: createCaseRecording(
      createCourses([0, 0, 0, 60, 60, 60]).map(point => ({ ...point, courseDeg: null })),
    ),
    expected: { directionChanges: 1, speedEstimated: false },
  },
];
