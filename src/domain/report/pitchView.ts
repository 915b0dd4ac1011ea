import { bisector } from 'd3-array';
import { getSampleWeightSec } from '../analysis/activeTime';
import type { Interval, PitchAdjustment } from '../types';
import { buildHeatPaths, FULL_DETAIL, type HeatPoint } from './heatmap';
import { createPitchProjection, rotatePoint, type Point } from './pitchProjection';
import type { Position } from './positions';

const bisectTime = bisector((position: Position) => position.t);

export type Period = 'full' | 'first' | 'second';

export interface PitchViewOptions {
  pitch: PitchAdjustment;
  period: Period;
  /** Applies to the second half alone too, so that it lines up with the full-match view. */
  rotateSecondHalf: boolean;
}

export interface PitchTrack {
  positions: Position[][];
  halfTime: Interval | null;
}

export interface SprintLine {
  /** The index in the report's `sprints`. */
  sprintIndex: number;
  /** In `PITCH_VIEW_BOX` coordinates. A point may lie outside the box. */
  points: Point[];
}

/** One SVG path for each heat band, in `PITCH_VIEW_BOX` coordinates. */
export function buildHeatmap(track: PitchTrack, options: PitchViewOptions): string[] {
  return buildHeatPaths(getHeatPoints(track, options), FULL_DETAIL);
}

export function buildSprintLines(
  report: PitchTrack & { sprints: readonly Interval[] },
  options: PitchViewOptions,
): SprintLine[] {
  const project = createPlayProjection(report.halfTime, options);
  return report.sprints.flatMap((sprint, sprintIndex) =>
    isInPeriod(sprint.startSec, report.halfTime, options.period)
      ? [{ sprintIndex, points: selectSprintPositions(report.positions, sprint).map(project) }]
      : [],
  );
}

export function getHeatPoints(track: PitchTrack, options: PitchViewOptions): HeatPoint[] {
  const project = createPlayProjection(track.halfTime, options);
  return track.positions
    .filter(positions => isInPeriod(positions[0].t, track.halfTime, options.period))
    .flatMap(positions =>
      positions.map((position, index) => {
        const { x, y } = project(position);
        return { x, y, weightSec: getSampleWeightSec(positions, index, position.t + 1) };
      }),
    );
}

function isSecondHalf(t: number, halfTime: Interval | null): boolean {
  return halfTime !== null && t >= halfTime.endSec;
}

export function isInPeriod(t: number, halfTime: Interval | null, period: Period): boolean {
  return period === 'full' || isSecondHalf(t, halfTime) === (period === 'second');
}

function createPlayProjection(
  halfTime: Interval | null,
  { pitch, rotateSecondHalf }: PitchViewOptions,
): (position: Position) => Point {
  const project = createPitchProjection(pitch);
  return position =>
    rotateSecondHalf && isSecondHalf(position.t, halfTime)
      ? rotatePoint(project(position))
      : project(position);
}

/** Includes the positions that enclose `sprint`, so that every line has at least two points. */
function selectSprintPositions(segments: readonly Position[][], sprint: Interval): Position[] {
  return segments
    .filter(
      positions =>
        positions[0].t <= sprint.startSec && positions[positions.length - 1].t >= sprint.endSec,
    )
    .flatMap(positions =>
      positions.slice(
        bisectTime.right(positions, sprint.startSec) - 1,
        bisectTime.left(positions, sprint.endSec) + 1,
      ),
    );
}
