import { blur2 } from 'd3-array';
import { contours } from 'd3-contour';
import { curveCatmullRomClosed, line } from 'd3-shape';
import simplify from 'simplify-js';
import { PITCH_VIEW_BOX, type Point } from './pitchProjection';

/** The share of the time that each band encloses, coolest band first. */
const BAND_TIME_SHARES = [0.88, 0.74, 0.53, 0.33, 0.17, 0.06];

/** The grid extends past the lines, so that a band is cut by the view instead of bending at it. */
const GRID_MARGIN = 80;
const BLUR_RADIUS = 31;

export interface HeatPoint extends Point {
  weightSec: number;
}

/** Both values are in units of `PITCH_VIEW_BOX`. */
export interface HeatmapDetail {
  cellSize: number;
  tolerance: number;
}

export const FULL_DETAIL: HeatmapDetail = { cellSize: 12, tolerance: 0.8 };
export const THUMBNAIL_DETAIL: HeatmapDetail = { cellSize: 18, tolerance: 11 };

interface Grid {
  data: Float64Array;
  width: number;
  height: number;
}

const drawRing = line<Point>()
  .x(point => Math.round(point.x))
  .y(point => Math.round(point.y))
  .curve(curveCatmullRomClosed)
  .digits(0);

/** Returns one SVG path for each band, coolest first, or none when no point is near the pitch. */
export function buildHeatPaths(points: readonly HeatPoint[], detail: HeatmapDetail): string[] {
  const grid = accumulateTime(points, detail.cellSize);
  blur2(grid, BLUR_RADIUS / detail.cellSize);
  const generator = contours().size([grid.width, grid.height]);
  const values = Array.from(grid.data);
  return getBandThresholds(grid.data).map(threshold =>
    generator
      .contour(values, threshold)
      .coordinates.flat()
      .map(ring => drawContourRing(ring, detail))
      .join(''),
  );
}

function accumulateTime(points: readonly HeatPoint[], cellSize: number): Grid {
  const width = Math.ceil((PITCH_VIEW_BOX.width + 2 * GRID_MARGIN) / cellSize);
  const height = Math.ceil((PITCH_VIEW_BOX.height + 2 * GRID_MARGIN) / cellSize);
  const data = new Float64Array(width * height);
  points.forEach(({ x, y, weightSec }) => {
    const column = Math.floor((x + GRID_MARGIN) / cellSize);
    const row = Math.floor((y + GRID_MARGIN) / cellSize);
    if (column >= 0 && column < width && row >= 0 && row < height) {
      data[row * width + column] += weightSec;
    }
  });
  return { data, width, height };
}

/** Shares of time, unlike fractions of the peak, are not flattened by one long standstill. */
function getBandThresholds(densities: Float64Array): number[] {
  const ascending = densities.slice().sort();
  const total = ascending.reduce((sum, density) => sum + density, 0);
  if (total <= 0) {
    return [];
  }
  let index = 0;
  let excluded = 0;
  return BAND_TIME_SHARES.map(share => {
    while (excluded + ascending[index] < total * (1 - share)) {
      excluded += ascending[index++];
    }
    return ascending[index];
  });
}

function drawContourRing(ring: number[][], { cellSize, tolerance }: HeatmapDetail): string {
  const points = ring.map(([column, row]) => ({
    x: column * cellSize - GRID_MARGIN,
    y: row * cellSize - GRID_MARGIN,
  }));
  // The last point of a ring repeats the first.
  const corners = simplify(points, tolerance, true).slice(0, -1);
  return corners.length < 3 ? '' : `${drawRing(corners)}Z`;
}
