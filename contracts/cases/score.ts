import { createTrackPoint } from '@test/factories/recording';
import {
  createCaseRecording,
  createPositions,
  createSpeeds,
  repeatValue,
  type MetricCase,
} from './metricCase';

const walk = createSpeeds(repeatValue(1, 4));
const hrSamples = [{ t: 0, bpm: 152 }];

export const scoreCases: MetricCase[] = [
  {
    name: 'a steady jog earns work rate and part of the speed',
    reasoning: '40 x 120 / 130 + 30 x 0.5 x 0.8 x 7.2 / 25.2 is 40.35.',
    recording: createCaseRecording(createSpeeds(repeatValue(2, 6))),
    expected: { outdoorScore: 40, energyScore: 40, indoor: false },
  },
  {
    name: 'the speed part uses the sprint threshold of the gender',
    reasoning: '40 x 120 / 130 + 30 x 0.5 x 0.8 x 7.2 / 20 is 41.24.',
    recording: createCaseRecording(createSpeeds(repeatValue(2, 6)), { gender: 'female' }),
    expected: { outdoorScore: 41 },
  },
  {
    name: 'each part is capped',
    reasoning: 'W is 1, S is 0.5 + 0.5 / 20, and one event in 5 s makes A 1: 40 + 15.75 + 30.',
    recording: createCaseRecording(createSpeeds([6, 6, 10, 10, 10, 10])),
    expected: { sprintCount: 1, accelCount: 1, outdoorScore: 86 },
  },
  {
    name: 'an outdoor score ending in a half rounds up',
    reasoning: '3.75 m/s is 13.5 km/h. 40 x 14.3 / 130 + 30 x 0.5 x 0.8 x 13.5 / 20 is 12.5.',
    recording: createCaseRecording(
      [createTrackPoint(0, { speedMs: 3.75 }), createTrackPoint(60, { northM: 14.3 })],
      { gender: 'female' },
    ),
    expected: { distanceM: 14.3, topSpeedKmh: 13.5, outdoorScore: 13 },
  },
  {
    name: 'one point gives an outdoor score of zero',
    reasoning: 'There is a position but no movement.',
    recording: createCaseRecording([createTrackPoint(0)], { elapsedSec: 10 }),
    expected: { distanceM: 0, energyScore: 0, indoor: false, indoorReason: null },
  },
  {
    name: 'a match without a kept point starts as indoor',
    reasoning: '100 x 152 / 190 x 100 / 130 is 61.54.',
    recording: createCaseRecording(
      walk.map(point => ({ ...point, hAccM: 65 })),
      { hrSamples },
    ),
    expected: { indoor: true, indoorReason: 'noPositions', outdoorScore: null, energyScore: 62 },
  },
  {
    name: 'denied location gives an indoor estimate',
    reasoning: 'The track is not used.',
    recording: createCaseRecording(walk, { locationGranted: false, hrSamples }),
    expected: { indoor: true, distanceM: 0, energyScore: 62 },
  },
  {
    name: 'exactly half of the points dropped does not suggest indoor',
    reasoning: '2 of 4. The other two are 1 m apart.',
    recording: createCaseRecording(
      walk.map(point => (point.t < 2 ? { ...point, hAccM: 35 } : point)),
    ),
    expected: { indoorReason: null, distanceM: 1 },
  },
  {
    name: 'more than half of the points dropped suggests indoor',
    reasoning: '3 of 4. The match still starts as outdoor.',
    recording: createCaseRecording(
      walk.map(point => (point.t < 3 ? { ...point, hAccM: 35 } : point)),
    ),
    expected: { indoorReason: 'poorAccuracy', indoor: false },
  },
  {
    name: 'a track within 10 m for most of the match suggests indoor',
    reasoning: 'The first 90 of 150 s are within 10 m of the median position, which is 4 m.',
    recording: createCaseRecording(
      createPositions([0, 4, -4, 2, 60, 120]).map(point => ({ ...point, t: point.t * 30 })),
    ),
    expected: { indoorReason: 'stationary', indoor: false },
  },
  {
    name: 'short visits to the centre of a small pitch do not suggest indoor',
    reasoning: '80 of 120 s are within 10 m of the median, but each stay lasts only 40 s.',
    recording: createCaseRecording(
      createPositions([0, 3, 0, 18, 0, -3, 0]).map(point => ({ ...point, t: point.t * 20 })),
    ),
    expected: { indoorReason: null, durationSec: 120 },
  },
];
