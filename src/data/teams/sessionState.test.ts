import { truncateCancelledRuns } from './sessionState';

/** One session per letter, which names its series. Upper case is cancelled; X has no series. */
function truncatePattern(pattern) {
  const sessions = [...pattern].map(letter => ({
    title: letter,
    seriesId: letter === 'X' ? null : letter.toLowerCase(),
    cancelled: letter === letter.toUpperCase(),
  }));
  return truncateCancelledRuns(sessions)
    .map(({ title }) => title)
    .join('');
}

test.each([
  ['a cancelled series keeps its first three weeks', 'aAAAAA', 'aAAA'],
  ['an active week starts a new run', 'AAAAaA', 'AAAaA'],
  ['another series does not interrupt a run', 'AbAbAbAb', 'AbAbAbb'],
  ['single sessions are all kept', 'XXXXX', 'XXXXX'],
])('%s', (_name, pattern, expected) => {
  expect(truncatePattern(pattern)).toBe(expected);
});
