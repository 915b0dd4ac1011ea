import { curveCatmullRom, line } from 'd3-shape';

import type { Offset } from '@domain/geo';
import type { Point } from '@domain/report/pitchProjection';

const drawLine = line<Point>()
  .x(point => point.x)
  .y(point => point.y)
  .curve(curveCatmullRom)
  .digits(1);

/** One smooth SVG path for any number of polylines. */
export function buildLinesPath(lines: readonly Point[][]): string {
  return lines.map(points => drawLine(points) ?? '').join('');
}

/** The path in metres with north up. */
export function buildRoutePath(lines: readonly Offset[][]): string {
  return buildLinesPath(
    lines.map(offsets => offsets.map(({ eastM, northM }) => ({ x: eastM, y: -northM }))),
  );
}

/** An open arrowhead at the end of each polyline, pointing along its last step. */
export function buildArrowheadsPath(lines: readonly Point[][], size: number): string {
  return lines
    .filter(points => points.length >= 2)
    .map(points => {
      const [previous, tip] = points.slice(-2);
      const angle = Math.atan2(tip.y - previous.y, tip.x - previous.x);
      const [left, right] = [angle - 0.5, angle + 0.5].map(
        side => `${tip.x - size * Math.cos(side)},${tip.y - size * Math.sin(side)}`,
      );
      return `M${left}L${tip.x},${tip.y}L${right}`;
    })
    .join('');
}
