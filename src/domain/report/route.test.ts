import { buildRoute } from './route';

function createLine(count, eastM = 0) {
  return Array.from({ length: count }, (_, t) => ({ t, eastM, northM: t }));
}

test('a straight run is simplified to its ends', () => {
  expect(buildRoute({ positions: [createLine(100)] }).lines).toEqual([
    [
      { eastM: 0, northM: 0 },
      { eastM: 0, northM: 99 },
    ],
  ]);
});

test('the bounds cover every line', () => {
  expect(buildRoute({ positions: [createLine(100), createLine(2, -30)] }).bounds).toEqual({
    minEastM: -30,
    maxEastM: 0,
    minNorthM: 0,
    maxNorthM: 99,
  });
});

test('a few points far from the track are left out', () => {
  expect(buildRoute({ positions: [createLine(6, 3000), createLine(1000)] }).lines).toHaveLength(1);
});

test('a long part far from the track is kept', () => {
  expect(buildRoute({ positions: [createLine(200, 3000), createLine(1000)] }).lines).toHaveLength(
    2,
  );
});

test('there are no lines without positions', () => {
  expect(buildRoute({ positions: [] }).lines).toEqual([]);
});
