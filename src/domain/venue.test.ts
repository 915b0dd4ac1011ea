import { createLapTrack, createTrackPoint, TEST_ORIGIN } from '@test/factories/recording';
import { applyOffset, getDistanceM, getOffset } from './geo';
import { getOrigin, getVenue, isSameVenue, movePitchAdjustment } from './venue';

const trackPoints = createLapTrack(300);

function getShiftedVenue(eastM) {
  const shifted = trackPoints.map(point => ({
    ...point,
    ...applyOffset(point, { eastM, northM: 0 }),
  }));
  return getVenue({ trackPoints: shifted });
}

test('a recording without positions has no venue', () => {
  expect(getVenue({ trackPoints: [] })).toBeNull();
});

test('a distant first fix does not move the origin', () => {
  const withStrayFix = [createTrackPoint(0, { lat: 0, lon: 0 }), ...trackPoints];

  expect(
    getDistanceM(getOrigin({ trackPoints: withStrayFix }), getOrigin({ trackPoints })),
  ).toBeLessThan(1);
});

test('the centre is the middle of the covered area', () => {
  const { eastM, northM } = getOffset(TEST_ORIGIN, getVenue({ trackPoints }).centre);

  expect([Math.round(eastM * 2), Math.round(northM * 2)]).toEqual([55, 25]);
});

test('another part of the same pitch is the same venue', () => {
  expect(isSameVenue(getShiftedVenue(0), getShiftedVenue(40))).toBe(true);
});

test('the adjacent pitch is another venue', () => {
  expect(isSameVenue(getShiftedVenue(0), getShiftedVenue(75))).toBe(false);
});

test('a moved adjustment stays at the same place on the ground', () => {
  const adjustment = { eastM: 10, northM: -5, bearingDeg: 30, lengthM: 100, widthM: 64 };
  const toOrigin = applyOffset(TEST_ORIGIN, { eastM: 25, northM: 20 });

  expect(movePitchAdjustment(adjustment, TEST_ORIGIN, toOrigin)).toEqual({
    ...adjustment,
    eastM: -15,
    northM: -25,
  });
});
