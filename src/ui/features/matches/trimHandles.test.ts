import fc from 'fast-check';

import { MAX_BREAK_COUNT, normalizeTrim } from '@domain/trim';

import {
  addBreak,
  listCutIntervals,
  moveHandle,
  removeBreak,
  toHandles,
  toTrim,
  type TrimHandles,
} from './trimHandles';

const ELAPSED_SEC = 6000;
const RECORDING = { elapsedSec: ELAPSED_SEC, pauses: [] };

test('a handle stops short of its neighbour', () => {
  expect(moveHandle([0, 100, 200, 6000], 1, 900, ELAPSED_SEC)).toEqual([0, 195, 200, 6000]);
});

test('the outer handles stop at the ends of the recording', () => {
  expect(moveHandle([50, 5000], 0, -70, ELAPSED_SEC)).toEqual([0, 5000]);
  expect(moveHandle([50, 5000], 1, 7000, ELAPSED_SEC)).toEqual([50, 6000]);
});

test('a new break is centred in the longest kept interval', () => {
  expect(addBreak([0, 1000, 2000, 6000], RECORDING)).toEqual([0, 1000, 2000, 3850, 4150, 6000]);
});

test('a new break avoids a pause', () => {
  const recording = { ...RECORDING, pauses: [{ startSec: 2000, endSec: 5000 }] };

  expect(addBreak([0, 6000], recording)).toEqual([0, 850, 1150, 6000]);
});

test('no break is added past the limit', () => {
  let handles: TrimHandles = [0, ELAPSED_SEC];
  for (let count = 0; count < MAX_BREAK_COUNT; count++) handles = addBreak(handles, RECORDING)!;

  expect(addBreak(handles, RECORDING)).toBeNull();
});

test('removing a break keeps the others', () => {
  expect(removeBreak([0, 10, 20, 30, 40, 90], 0)).toEqual([0, 30, 40, 90]);
});

test('the cut intervals are the two ends and the breaks', () => {
  expect(listCutIntervals([10, 20, 30, 90], 100)).toEqual([
    { startSec: 0, endSec: 10 },
    { startSec: 20, endSec: 30 },
    { startSec: 90, endSec: 100 },
  ]);
});

test('any sequence of edits is stored exactly as it is shown', () => {
  const move = fc.record({
    index: fc.nat(),
    timeSec: fc.double({ min: -99, max: 7000, noNaN: true }),
  });
  fc.assert(
    fc.property(fc.array(fc.option(move)), edits => {
      const handles = edits.reduce<TrimHandles>(
        (current, edit) =>
          edit
            ? moveHandle(current, edit.index % current.length, edit.timeSec, ELAPSED_SEC)
            : (addBreak(current, RECORDING) ?? current),
        [0, ELAPSED_SEC],
      );
      expect(toHandles(normalizeTrim(toTrim(handles), ELAPSED_SEC), ELAPSED_SEC)).toEqual(handles);
    }),
    { seed: 1 },
  );
});
