import { getGestureTransform, PITCH_LIMITS, roundPitch, transformPitch } from './pitchTransform';

const PITCH = { eastM: 10, northM: 20, bearingDeg: 90, lengthM: 100, widthM: 60 };

test.each([
  [90, { eastM: 13, northM: 19 }],
  [0, { eastM: 11, northM: 23 }],
])('a move follows the screen when bearing %i points right', (viewBearingDeg, expected) => {
  const moved = transformPitch(PITCH, { rightM: 3, downM: 1 }, viewBearingDeg);

  expect(roundPitch(moved)).toMatchObject(expected);
});

test('turning past north wraps the bearing', () => {
  expect(transformPitch(PITCH, { clockwiseDeg: -100 }, 90).bearingDeg).toBe(350);
});

test('the size stays within the limits', () => {
  expect(transformPitch(PITCH, { scale: 0.01 }, 90)).toMatchObject({
    lengthM: PITCH_LIMITS.lengthM.min,
    widthM: PITCH_LIMITS.widthM.min,
  });
});

test('one finger only moves the pitch', () => {
  expect(getGestureTransform([{ x: 0, y: 0 }], [{ x: 8, y: -4 }], 0.5)).toEqual({
    rightM: 4,
    downM: -2,
  });
});

test('two fingers turn and scale the pitch', () => {
  const horizontal = [-10, 10].map(x => ({ x, y: 0 }));
  const vertical = [-20, 20].map(y => ({ x: 0, y }));

  expect(getGestureTransform(horizontal, vertical, 1)).toEqual({
    rightM: 0,
    downM: 0,
    scale: 2,
    clockwiseDeg: 90,
  });
});
