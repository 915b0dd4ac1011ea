import { getMinuteTicks, getYTicks } from './axes';

test.each([
  [0, 172, [0, 100, 200]],
  [0, 2, [0, 1, 2]],
  [0, 0, [0, 1]],
  [114, 184, [80, 120, 160, 200]],
  [150, 150, [150, 151]],
  [0, 3001, [0, 1001, 2002, 3003]],
])('the y ticks for %i to %i are %j', (min, max, expected) => {
  expect(getYTicks(min, max)).toEqual(expected);
});

test('the middle minute tick is half-time when there is one', () => {
  const listLabels = (halfTime: { value: number; label: string } | null) =>
    getMinuteTicks(1, 90, halfTime).map(tick => tick.label);

  expect(listLabels(null)).toEqual(['1′', '46′', '90′']);
  expect(listLabels({ value: 44, label: 'HT' })).toEqual(['1′', 'HT', '90′']);
});

test('a chart of one minute has one tick', () => {
  expect(getMinuteTicks(1, 1, null)).toHaveLength(1);
});
