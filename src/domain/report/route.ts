import simplify from 'simplify-js';
import type { Offset } from '../geo';
import type { Position } from './positions';

/** A segment is stray when it is both this small and this far from the longest segment. */
const STRAY_POINT_SHARE = 0.05;
const STRAY_DISTANCE_M = 200;

/** The simplification tolerance is this share of the extent, about one pixel on a phone. */
const TOLERANCE_SHARE = 1 / 300;

export interface Bounds {
  minEastM: number;
  maxEastM: number;
  minNorthM: number;
  maxNorthM: number;
}

export interface Route {
  /** One simplified polyline for each segment. */
  lines: Offset[][];
  bounds: Bounds;
}

/** Without positions, `lines` is empty and `bounds` is the origin. */
export function buildRoute(report: { positions: readonly Position[][] }): Route {
  if (report.positions.length === 0) {
    return { lines: [], bounds: getBounds([{ eastM: 0, northM: 0 }]) };
  }
  const segments = removeStraySegments(report.positions);
  const bounds = getBounds(segments.flat());
  const extentM = Math.max(bounds.maxEastM - bounds.minEastM, bounds.maxNorthM - bounds.minNorthM);
  const lines = segments.map(positions =>
    simplify(
      positions.map(({ eastM, northM }) => ({ x: eastM, y: northM })),
      extentM * TOLERANCE_SHARE,
    ).map(({ x, y }) => ({ eastM: x, northM: y })),
  );
  return { lines, bounds };
}

function removeStraySegments(segments: readonly Position[][]): Position[][] {
  const longest = segments.reduce((best, next) => (next.length > best.length ? next : best));
  const bounds = getBounds(longest);
  return segments.filter(
    positions =>
      positions.length >= longest.length * STRAY_POINT_SHARE ||
      getDistanceOutsideM(positions[0], bounds) <= STRAY_DISTANCE_M,
  );
}

function getDistanceOutsideM({ eastM, northM }: Offset, bounds: Bounds): number {
  return Math.hypot(
    Math.max(bounds.minEastM - eastM, eastM - bounds.maxEastM, 0),
    Math.max(bounds.minNorthM - northM, northM - bounds.maxNorthM, 0),
  );
}

function getBounds(offsets: readonly Offset[]): Bounds {
  const bounds = {
    minEastM: Infinity,
    maxEastM: -Infinity,
    minNorthM: Infinity,
    maxNorthM: -Infinity,
  };
  offsets.forEach(({ eastM, northM }) => {
    bounds.minEastM = Math.min(bounds.minEastM, eastM);
    bounds.maxEastM = Math.max(bounds.maxEastM, eastM);
    bounds.minNorthM = Math.min(bounds.minNorthM, northM);
    bounds.maxNorthM = Math.max(bounds.maxNorthM, northM);
  });
  return bounds;
}
