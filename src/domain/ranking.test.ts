import { getRankingExclusion } from './ranking';

const match = {
  visibility: 'team',
  durationSec: 300,
  energyScore: 0,
  distanceM: 1250,
  indoor: false,
};

test.each([
  ['300 s at 250 m a minute', {}, null],
  ['299 s', { durationSec: 299 }, 'tooShort'],
  ['no score', { energyScore: null }, 'noScore'],
  ['over 250 m a minute', { distanceM: 1250.1 }, 'implausible'],
  ['GPS noise in an indoor match', { distanceM: 5000, indoor: true }, null],
  ['private', { visibility: 'private' }, 'private'],
  ['private and too short', { visibility: 'private', durationSec: 10 }, 'tooShort'],
])('%s', (_, changes, expected) => {
  expect(getRankingExclusion({ ...match, ...changes })).toBe(expected);
});
