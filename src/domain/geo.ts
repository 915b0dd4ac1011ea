export interface Coordinate {
  lat: number;
  lon: number;
}

/** Displacement on the local tangent plane. */
export interface Offset {
  eastM: number;
  northM: number;
}

export const RADIANS_PER_DEGREE = Math.PI / 180;

const EARTH_RADIUS_M = 6_371_000;
const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Haversine distance. */
export function getDistanceM(from: Coordinate, to: Coordinate): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    latSine * latSine +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      lonSine *
      lonSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(Math.sqrt(haversine), 1));
}

/** Equirectangular projection of `point` around `origin`. It is continuous at the antimeridian. */
export function getOffset(origin: Coordinate, point: Coordinate): Offset {
  return {
    eastM:
      wrapDegrees(point.lon - origin.lon) *
      METRES_PER_DEGREE *
      Math.cos(origin.lat * RADIANS_PER_DEGREE),
    northM: (point.lat - origin.lat) * METRES_PER_DEGREE,
  };
}

/** Inverse of `getOffset`. */
export function applyOffset(origin: Coordinate, offset: Offset): Coordinate {
  const metresPerLonDegree = METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return {
    lat: origin.lat + offset.northM / METRES_PER_DEGREE,
    lon: wrapDegrees(origin.lon + offset.eastM / metresPerLonDegree),
  };
}

/** Maps an angle to the range -180 to 180. */
export function wrapDegrees(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}
