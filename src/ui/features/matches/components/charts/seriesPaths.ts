import { least } from 'd3-array';
import { area, curveMonotoneX, line } from 'd3-shape';

import type { ChartScales } from './Chart';

export type SeriesPoint = [x: number, y: number];

/** Runs of consecutive samples. Nothing is drawn between two runs. */
export type Series = SeriesPoint[][];

export interface SeriesPaths {
  linePath: string;
  areaPath: string;
}

/** One path for the whole line and one for the area below it, however many gaps there are. */
export function buildSeriesPaths(series: Series, { x, y }: ChartScales): SeriesPaths {
  const getX = (point: SeriesPoint): number => x(point[0]);
  const getY = (point: SeriesPoint): number => y(point[1]);
  const drawLine = line(getX, getY).curve(curveMonotoneX).digits(1);
  const drawArea = area(getX, y.range()[0], getY).curve(curveMonotoneX).digits(1);
  return {
    linePath: series.map(run => drawLine(run) ?? '').join(''),
    areaPath: series.map(run => drawArea(run) ?? '').join(''),
  };
}

/** The sample nearest to `x`, or null when `x` is in a gap: farther than `tolerance` from any. */
export function findNearestPoint(series: Series, x: number, tolerance: number): SeriesPoint | null {
  const nearest = least(series.flat(), point => Math.abs(point[0] - x));
  return nearest && Math.abs(nearest[0] - x) <= tolerance ? nearest : null;
}
