import { getActiveIntervals } from '../analysis/activeTime';
import { detectHalfTime } from './halfTime';

function detectInPauses(...pauses) {
  const recording = {
    elapsedSec: 6000,
    pauses: pauses.map(([startSec, endSec]) => ({ startSec, endSec })),
  };
  return detectHalfTime(getActiveIntervals(recording, null));
}

test('half-time is the longest pause near the middle', () => {
  expect(detectInPauses([2000, 2100], [2700, 3300], [4000, 4200])).toEqual({
    startSec: 2700,
    endSec: 3300,
    activeSec: 2600,
  });
});

test('a longer pause near the start is not half-time', () => {
  expect(detectInPauses([300, 1200], [3400, 3700]).startSec).toBe(3400);
});

test('a pause under one minute is not half-time', () => {
  expect(detectInPauses([3000, 3059])).toBeNull();
});

test('a match without a pause has no half-time', () => {
  expect(detectInPauses()).toBeNull();
});
