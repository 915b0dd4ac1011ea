import { getTrimError, normalizeTrim } from './trim';

function createTrim(startSec, endSec, ...breaks) {
  return {
    startSec,
    endSec,
    breaks: breaks.map(([start, end]) => ({ startSec: start, endSec: end })),
  };
}

describe('normalizeTrim', () => {
  test.each([
    ['rounds and limits the ends', createTrim(10.5, 2000), createTrim(11, 1000)],
    [
      'sorts and merges breaks',
      createTrim(0, 1000, [500, 600], [100, 200], [150, 300]),
      createTrim(0, 1000, [100, 300], [500, 600]),
    ],
    ['turns a break at an end into a cut', createTrim(100, 900, [50, 200]), createTrim(200, 900)],
    ['drops a break outside the ends', createTrim(100, 900, [950, 980]), createTrim(100, 900)],
    ['returns null when nothing is removed', createTrim(0, 1000, [40, 40]), null],
    ['returns null when everything is removed', createTrim(600, 400), null],
  ])('%s', (_, trim, expected) => {
    expect(normalizeTrim(trim, 1000)).toEqual(expected);
  });
});

describe('getTrimError', () => {
  const recording = { elapsedSec: 1000, pauses: [{ startSec: 100, endSec: 200 }] };

  test('accepts one minute of active time', () => {
    expect(getTrimError(recording, createTrim(70, 230))).toBeNull();
  });

  test('does not count paused time', () => {
    expect(getTrimError(recording, createTrim(71, 230))).toBe('tooShort');
  });

  test('accepts the whole of a recording under one minute', () => {
    expect(getTrimError({ elapsedSec: 30, pauses: [] }, createTrim(0, 30))).toBeNull();
  });

  test('rejects more than 20 breaks', () => {
    const breaks = Array.from({ length: 21 }, (_, index) => [300 + index * 10, 305 + index * 10]);

    expect(getTrimError(recording, createTrim(0, 1000, ...breaks))).toBe('tooManyBreaks');
  });
});
