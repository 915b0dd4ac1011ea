import { readStrapHeartRates } from './readStrapHeartRates';

const START_MS = Date.UTC(2026, 9, 10, 13);
// The strap's clock is at 3,072 ticks, one second before its low 12 bits wrap around.
const anchor = { timestamp: new Date(START_MS), event_timestamp: [3], filtered_bpm: [120] };

function readBeats(messages) {
  return readStrapHeartRates(messages).map(({ timeMs, bpm }) => [timeMs - START_MS, bpm]);
}

test('packed times continue across the wrap-around of their 12 bits', () => {
  // 0xE00 and 0x200.
  const packed = { event_timestamp12: [0x00, 0x0e, 0x20], filtered_bpm: [121, 122] };

  expect(readBeats([anchor, packed])).toEqual([
    [0, 120],
    [500, 121],
    [1500, 122],
  ]);
});

test('a null byte in packed times is 0xFF', () => {
  const packed = { event_timestamp12: [null, 0x0c], filtered_bpm: [121] };

  expect(readBeats([anchor, packed])[1][0]).toBeCloseTo((255 / 1024) * 1000, 2);
});

test('beats before the first timestamp are skipped', () => {
  expect(readBeats([{ event_timestamp: [1], filtered_bpm: [99] }, anchor])).toEqual([[0, 120]]);
});
