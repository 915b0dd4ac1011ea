package app.mezzala.core.metrics

import app.mezzala.core.recording.EPSILON
import app.mezzala.core.recording.roundHalfUp

/** Distances are rounded to 0.1 m. */
internal const val DISTANCE_SCALE = 10

internal data class MinuteStat(val distanceM: Double, val hsrM: Double, val sprints: Int, val agility: Int)

/** Returns one row for each active minute. A final part under 30 s joins the previous row. */
internal fun calculateMinuteStats(segments: List<TrackSegment>, durationSec: Int): List<MinuteStat> {
    val rowCount = maxOf((durationSec + 30) / 60, 1)
    val distancesM = DoubleArray(rowCount)
    val hsrDistancesM = DoubleArray(rowCount)
    val sprintCounts = IntArray(rowCount)
    val agilityCounts = IntArray(rowCount)
    for (segment in segments) {
        fun getRowIndex(t: Double): Int = minOf(((t - segment.pausedSec + EPSILON) / 60).toInt(), rowCount - 1)

        // A step that spans several minutes is divided between them in proportion to time.
        for ((from, to) in segment.points.zipWithNext()) {
            val speedMs = getMeanSpeedMs(from, to)
            for (t in from.t..<to.t) distancesM[getRowIndex(t.toDouble())] += speedMs
        }
        for (run in segment.highSpeedRuns) hsrDistancesM[getRowIndex(run.startSec)] += run.distanceM
        for (t in segment.sprintTimes) sprintCounts[getRowIndex(t)]++
        for (t in segment.accelTimes + segment.decelTimes + segment.directionChangeTimes) {
            agilityCounts[
                getRowIndex(
                    t,
                ),
            ]++
        }
    }
    val roundedDistancesM = roundColumn(distancesM)
    val roundedHsrDistancesM = roundColumn(hsrDistancesM)
    return List(rowCount) {
        MinuteStat(roundedDistancesM[it], roundedHsrDistancesM[it], sprintCounts[it], agilityCounts[it])
    }
}

/** Rounds the running total instead of each row, so that the rows sum to the rounded total. */
private fun roundColumn(distancesM: DoubleArray): List<Double> = distancesM
    .runningFold(0.0, Double::plus)
    .map { (it * DISTANCE_SCALE).roundHalfUp() }
    .zipWithNext { previousUnits, units -> (units - previousUnits) / DISTANCE_SCALE }
