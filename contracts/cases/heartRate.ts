import type { Recording } from '@domain/types';
import { createCaseRecording, type MetricCase } from './metricCase';

/** `bpmByTime` maps elapsed seconds to a heart rate. */
function createHrRecording(
  elapsedSec: number,
  bpmByTime: Record<number, number>,
  overrides: Partial<Recording> = {},
): Recording {
  const hrSamples = Object.entries(bpmByTime).map(([t, bpm]) => ({ t: Number(t), bpm }));
  return createCaseRecording([], { elapsedSec, hrSamples, ...overrides });
}

export const heartRateCases: MetricCase[] = [
  {
    name: 'each sample is weighted by the time to the next',
    reasoning: '(100 x 8 + 200 x 2) / 10.',
    recording: createHrRecording(10, { 0: 100, 8: 200 }),
    expected: { avgHr: 120, maxHr: 200 },
  },
  {
    name: 'the weight is capped at 10 s',
    reasoning: '(100 x 10 + 160 x 5) / 15.',
    recording: createHrRecording(105, { 0: 100, 100: 160 }),
    expected: { avgHr: 120 },
  },
  {
    name: 'values outside 30 to 230 are ignored',
    reasoning: '30 and 230 remain, for 10 s each.',
    recording: createHrRecording(20, { 0: 30, 5: 29, 10: 230, 15: 231 }),
    expected: { avgHr: 130, maxHr: 230 },
  },
  {
    name: 'a pause ends the weight and hides its samples',
    reasoning: '(100 x 2 + 150 x 8) / 10.',
    recording: createHrRecording(
      28,
      { 0: 100, 10: 220, 20: 150 },
      { pauses: [{ startSec: 2, endSec: 20 }] },
    ),
    expected: { avgHr: 140, maxHr: 150 },
  },
  {
    name: 'an average ending in a half rounds up',
    reasoning: '(140 + 141) / 2 is 140.5. Rounding to even would give 140.',
    recording: createHrRecording(10, { 0: 140, 5: 141 }),
    expected: { avgHr: 141 },
  },
  {
    name: 'a single sample at the end is the average',
    reasoning: 'Its weight is zero, so the unweighted mean applies.',
    recording: createHrRecording(10, { 10: 133 }),
    expected: { avgHr: 133, maxHr: 133 },
  },
  {
    name: 'the indoor score uses a maximum heart rate of at least 190',
    reasoning: '100 x 70 / 190 x 100 / 130 is 28.3. The peak of 70 alone would give 77.',
    recording: createHrRecording(10, { 0: 70 }),
    expected: { indoorScore: 28, energyScore: 28, indoor: true },
  },
  {
    name: 'the indoor score uses a peak above 190',
    reasoning: '100 x 156 / 200 x 100 / 130 is 60.',
    recording: createHrRecording(10, { 0: 112, 5: 200 }),
    expected: { avgHr: 156, indoorScore: 60 },
  },
  {
    name: 'an indoor score ending in a half rounds up',
    reasoning: '100 x 169 / 208 x 100 / 130 is 62.5.',
    recording: createHrRecording(10, { 0: 130, 5: 208 }),
    expected: { avgHr: 169, indoorScore: 63 },
  },
  {
    name: 'denied health access leaves heart rate and calories empty',
    reasoning: 'There is no GPS either, so there is no score.',
    recording: createHrRecording(10, { 0: 150 }, { healthGranted: false, activeKcal: 12 }),
    expected: { avgHr: null, maxHr: null, activeKcal: null, energyScore: null },
  },
];
