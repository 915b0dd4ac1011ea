import { getDistanceM } from '../geo';
import { EPSILON, roundHalfUp } from '../math';
import type { MinuteStat } from '../types';
import { toActiveSec } from './activeTime';
import type { TrackSegment } from './segment';

/** Distances are rounded to 0.1 m. */
export const DISTANCE_SCALE = 10;

/** Returns one row for each active minute. A final part under 30 s joins the previous row. */
export function calculateMinuteStats(
  segments: readonly TrackSegment[],
  durationSec: number,
): MinuteStat[] {
  const rowCount = Math.max(Math.floor((durationSec + 30) / 60), 1);
  const rows = Array.from({ length: rowCount }, (_, index) => ({
    minute: index + 1,
    distanceM: 0,
    hsrM: 0,
    sprints: 0,
    agility: 0,
  }));
  for (const segment of segments) {
    addDistance(rows, segment);
    addEvents(rows, segment);
  }
  roundColumn(rows, 'distanceM');
  roundColumn(rows, 'hsrM');
  return rows;
}

export function getRowIndex(activeSec: number, rowCount: number): number {
  return Math.min(Math.floor((activeSec + EPSILON) / 60), rowCount - 1);
}

/** A step that spans several minutes is divided between them in proportion to time. */
function addDistance(rows: MinuteStat[], { points, interval }: TrackSegment): void {
  for (let index = 1; index < points.length; index++) {
    const stepM = getDistanceM(points[index - 1], points[index]);
    const stepSec = points[index].t - points[index - 1].t;
    const endSec = toActiveSec(interval, points[index].t);
    let startSec = endSec - stepSec;
    while (startSec < endSec) {
      const rowIndex = getRowIndex(startSec, rows.length);
      const partEndSec =
        rowIndex === rows.length - 1 ? endSec : Math.min((rowIndex + 1) * 60, endSec);
      rows[rowIndex].distanceM += (stepM * (partEndSec - startSec)) / stepSec;
      startSec = partEndSec;
    }
  }
}

function addEvents(rows: MinuteStat[], segment: TrackSegment): void {
  function getRow(t: number): MinuteStat {
    return rows[getRowIndex(toActiveSec(segment.interval, t), rows.length)];
  }
  for (const run of segment.highSpeedRuns) {
    getRow(run.startSec).hsrM += run.distanceM;
  }
  for (const sprint of segment.sprints) {
    getRow(sprint.startSec).sprints++;
  }
  for (const t of segment.accelTimes.concat(segment.decelTimes, segment.directionChangeTimes)) {
    getRow(t).agility++;
  }
}

/** Rounds the running total instead of each row, so that the rows sum to the rounded total. */
function roundColumn(rows: MinuteStat[], column: 'distanceM' | 'hsrM'): void {
  let total = 0;
  let previousUnits = 0;
  for (const row of rows) {
    total += row[column];
    const units = roundHalfUp(total * DISTANCE_SCALE);
    row[column] = (units - previousUnits) / DISTANCE_SCALE;
    previousUnits = units;
  }
}
