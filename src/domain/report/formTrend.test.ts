import { calculateFormTrend } from './formTrend';

test('there is no trend without a score', () => {
  expect(calculateFormTrend([])).toBeNull();
});

test('one score has no change', () => {
  expect(calculateFormTrend([60])).toEqual({ average: 60, change: null });
});

test('the change compares the newer half with the older half', () => {
  expect(calculateFormTrend([50, 54, 99, 60, 62])).toEqual({ average: 65, change: 9 });
});

test('only the last 10 scores count', () => {
  expect(calculateFormTrend([0, ...Array(10).fill(70)])).toEqual({ average: 70, change: 0 });
});
