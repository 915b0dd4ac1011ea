import { createRecording } from '@test/factories/recording';
import { createPitchProjection } from './pitchProjection';
import { buildHeatmap, buildSprintLines } from './pitchView';
import { buildThumbnail } from './thumbnail';

const pitch = { eastM: 0, northM: 0, bearingDeg: 90, lengthM: 105, widthM: 68 };

/** The first half is spent near the west goal and the second near the east goal. */
const report = {
  positions: [
    [0, 1, 2, 3].map(t => ({ t, eastM: -40 + t, northM: 10 })),
    [100, 101, 102, 103].map(t => ({ t, eastM: 140 - t, northM: -10 })),
  ],
  halfTime: { startSec: 3, endSec: 100 },
  sprints: [
    { startSec: 0.4, endSec: 1.6 },
    { startSec: 101, endSec: 102 },
  ],
};

function buildView(overrides) {
  const options = { pitch, period: 'full', rotateSecondHalf: false, ...overrides };
  return {
    heatPaths: buildHeatmap(report, options),
    sprintLines: buildSprintLines(report, options),
  };
}

/** The sides of the halfway line on which the rings of the coolest band start. */
function getHeatSides({ heatPaths }) {
  const xs = Array.from(heatPaths[0].matchAll(/M(-?\d+)/g), match => Number(match[1]));
  return xs.map(x => (x < 525 ? 'left' : 'right')).sort();
}

function roundPoint({ x, y }) {
  return [Math.round(x), Math.round(y)];
}

test('the projection turns the bearing to the right without mirroring', () => {
  const project = createPitchProjection({ ...pitch, bearingDeg: 0 });

  expect(roundPoint(project({ eastM: 34, northM: 52.5 }))).toEqual([1050, 680]);
});

test('the heatmap is six closed paths', () => {
  expect(buildView().heatPaths).toEqual(Array(6).fill(expect.stringMatching(/^M[-\d,CMZ]+Z$/)));
});

test.each([
  ['full', false, ['left', 'right']],
  ['full', true, ['left']],
  ['first', true, ['left']],
  ['second', false, ['right']],
  ['second', true, ['left']],
])('period %s with rotateSecondHalf %s has heat on %j', (period, rotateSecondHalf, expected) => {
  expect(getHeatSides(buildView({ period, rotateSecondHalf }))).toEqual(expected);
});

test('a pitch far from the track has no heat', () => {
  expect(buildView({ pitch: { ...pitch, eastM: 500 } }).heatPaths).toEqual([]);
});

test('a sprint line includes the positions that enclose the sprint', () => {
  expect(buildView().sprintLines[0].points.map(roundPoint)).toEqual([
    [125, 240],
    [135, 240],
    [145, 240],
  ]);
});

test('a half keeps the index that each sprint has in the full list', () => {
  expect(buildView({ period: 'second' }).sprintLines.map(line => line.sprintIndex)).toEqual([1]);
});

describe('buildThumbnail', () => {
  const options = { trim: null, sport: 'football', pitchAdjustment: null, rotateSecondHalf: true };

  test('is small enough to store on every list row', () => {
    const thumbnail = buildThumbnail(createRecording(), options);

    expect(thumbnail).toHaveLength(6);
    expect(JSON.stringify(thumbnail).length).toBeLessThan(4000);
  });

  test('uses the adjusted pitch', () => {
    const adjusted = buildThumbnail(createRecording(), { ...options, pitchAdjustment: pitch });

    expect(adjusted).not.toEqual(buildThumbnail(createRecording(), options));
  });

  test('is null without positions', () => {
    expect(buildThumbnail(createRecording({ trackPoints: [] }), options)).toBeNull();
  });
});
