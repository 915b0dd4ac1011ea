import type { Sport } from '@domain/types';

/** Draws one end of the pitch, with the goal line at x = 0 and the pitch centre line at y = 0. */
type EndDrawer = (toPoint: (x: number, y: number) => string, arc: ArcDrawer) => string;
type ArcDrawer = (radius: number, endPoint: string) => string;

interface Markings {
  /** The regulation size in metres. A smaller pitch scales its markings down. */
  length: number;
  width: number;
  centreRadius: number;
  drawEnd: EndDrawer;
}

const MARKINGS: Record<Sport, Markings> = {
  football: {
    length: 105,
    width: 68,
    centreRadius: 9.15,
    drawEnd: (toPoint, arc) => {
      const drawBox = (depth: number, halfWidth: number): string =>
        `M${toPoint(0, -halfWidth)}L${toPoint(depth, -halfWidth)}` +
        `L${toPoint(depth, halfWidth)}L${toPoint(0, halfWidth)}`;
      const penaltyArc = `M${toPoint(16.5, -7.31)}${arc(9.15, toPoint(16.5, 7.31))}`;
      return drawBox(16.5, 20.16) + drawBox(5.5, 9.16) + penaltyArc;
    },
  },
  futsal: {
    length: 40,
    width: 20,
    centreRadius: 3,
    drawEnd: (toPoint, arc) =>
      `M${toPoint(0, -7.58)}${arc(6, toPoint(6, -1.58))}` +
      `L${toPoint(6, 1.58)}${arc(6, toPoint(0, 7.58))}`,
  },
};

/** The SVG path of a pitch's lines, centred on the origin with its long axis along x. */
export function buildMarkingsPath(sport: Sport, length: number, width: number): string {
  const markings = MARKINGS[sport];
  const scale = Math.min(length / markings.length, width / markings.width);
  const radius = markings.centreRadius * scale;
  const boundary = `M${-length / 2},${-width / 2}h${length}v${width}h${-length}Z`;
  const halfwayLine = `M0,${-width / 2}v${width}`;
  const centreCircle =
    `M${-radius},0A${radius},${radius} 0 0 1 ${radius},0` +
    `A${radius},${radius} 0 0 1 ${-radius},0`;
  // The second end is the first rotated by 180 degrees, which keeps the direction of its arcs.
  const ends = [1, -1].map(sign =>
    markings.drawEnd(
      (x, y) => `${sign * (x * scale - length / 2)},${sign * y * scale}`,
      (arcRadius, endPoint) => `A${arcRadius * scale},${arcRadius * scale} 0 0 1 ${endPoint}`,
    ),
  );
  return boundary + halfwayLine + centreCircle + ends.join('');
}
