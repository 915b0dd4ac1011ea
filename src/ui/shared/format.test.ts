import {
  formatChange,
  formatClock,
  formatDistanceKm,
  formatMatchDate,
  formatSpeedKmh,
} from './format';

it('rounds distance half up to 0.01 km', () => {
  expect(formatDistanceKm(1005)).toBe('1.01');
});

it('keeps one decimal of speed', () => {
  expect(formatSpeedKmh(20)).toBe('20.0');
});

it.each([
  [7, 0, '+7'],
  [-21, 0, '−21'],
  [-0.004, 2, '0.00'],
])('formats the change %p with %p decimals as %p', (change, fractionDigits, expected) => {
  expect(formatChange(change, fractionDigits)).toBe(expected);
});

it('counts minutes past the hour on the match clock', () => {
  expect(formatClock(5799)).toBe('96:39');
});

it('shows the day on which a match was played in its own time zone', () => {
  const match = { startedAt: '2026-12-06T02:30:00Z', utcOffsetMin: -480 };
  expect(formatMatchDate(match, 'day')).toBe('Sat 5 Dec');
});
