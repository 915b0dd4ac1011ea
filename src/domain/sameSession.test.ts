import { createRecording, createTrackPoint } from '@test/factories/recording';
import { isSameSession, transferEdits } from './sameSession';

function createSpan(startMin, lengthMin) {
  const startedAt = new Date(Date.UTC(2026, 9, 10, 13, startMin)).toISOString();
  return { startedAt, elapsedSec: lengthMin * 60 };
}

test.each([
  ['the same file', createSpan(0, 90), true],
  ['a second watch started 3 minutes later', createSpan(3, 88), true],
  ['a watch that ran on during the drive home', createSpan(0, 240), true],
  ['an overlap of exactly half', createSpan(45, 90), true],
  ['an overlap of less than half', createSpan(46, 90), false],
  ['the next match', createSpan(95, 90), false],
  ['a recording started by accident', createSpan(0, 2), false],
])('isSameSession in both orders: %s', (_, other, expected) => {
  const match = createSpan(0, 90);

  expect([isSameSession(match, other), isSameSession(other, match)]).toEqual([expected, expected]);
});

describe('transferEdits', () => {
  const source = createRecording({ ...createSpan(2, 20), trackPoints: [createTrackPoint(0)] });
  const target = createRecording({
    ...createSpan(0, 25),
    trackPoints: [createTrackPoint(0, { eastM: 10 })],
  });
  const pitchAdjustment = { eastM: 4, northM: 3, bearingDeg: 30, lengthM: 100, widthM: 64 };

  function transferTrim(trim, to = target) {
    return transferEdits({ trim, pitchAdjustment: null }, source, to).trim;
  }

  test('a trim keeps its instants', () => {
    expect(
      transferTrim({ startSec: 60, endSec: 900, breaks: [{ startSec: 300, endSec: 400 }] }),
    ).toEqual({
      startSec: 180,
      endSec: 1020,
      breaks: [{ startSec: 420, endSec: 520 }],
    });
  });

  test('an end that was not cut stays uncut', () => {
    expect(transferTrim({ startSec: 60, endSec: 1200, breaks: [] }).endSec).toBe(1500);
  });

  test('a trim that would leave too little of the target is dropped', () => {
    const trim = { startSec: 1150, endSec: 1200, breaks: [] };

    expect(transferTrim(trim, { ...target, elapsedSec: 1300 })).toBeNull();
  });

  test('a pitch keeps its place on the ground', () => {
    expect(transferEdits({ trim: null, pitchAdjustment }, source, target).pitchAdjustment).toEqual({
      ...pitchAdjustment,
      eastM: -6,
    });
  });

  test('a pitch is dropped when the target has no positions', () => {
    const edits = transferEdits({ trim: null, pitchAdjustment }, source, {
      ...target,
      trackPoints: [],
    });

    expect(edits.pitchAdjustment).toBeNull();
  });
});
