package app.mezzala.core.metrics

import app.mezzala.core.recording.EPSILON
import app.mezzala.core.recording.TrackPoint
import kotlin.math.hypot

private const val STATIONARY_RADIUS_M = 10

/** A shorter visit does not count: on a futsal pitch most play passes within 10 m of the centre. */
private const val MIN_STATIONARY_SEC = 60

/** Why the track cannot be trusted: no kept point, over half dropped, or within 10 m. */
internal enum class IndoorReason { NO_POSITIONS, POOR_ACCURACY, STATIONARY }

/** [pointCount] is the number of points in active time before filtering. */
internal fun detectIndoorReason(segments: List<List<TrackPoint>>, pointCount: Int): IndoorReason? {
    val keptCount = segments.sumOf { it.size }
    return when {
        keptCount == 0 -> IndoorReason.NO_POSITIONS
        keptCount * 2 < pointCount -> IndoorReason.POOR_ACCURACY
        isStationary(segments) -> IndoorReason.STATIONARY
        else -> null
    }
}

/** Whether over half of the tracked time is spent in long stays near the median position. */
private fun isStationary(segments: List<List<TrackPoint>>): Boolean {
    val origin = segments.first().first()
    val offsets = segments.flatten().map { getOffset(origin, it) }
    val centreEastM = offsets.map { it.eastM }.getUpperMedian()
    val centreNorthM = offsets.map { it.northM }.getUpperMedian()
    val stationarySec =
        segments.sumOf { points ->
            // Each stay lies between two points outside the radius, or an end of the segment.
            val outsideIndexes =
                points.indices.filter { index ->
                    val (eastM, northM) = getOffset(origin, points[index])
                    hypot(eastM - centreEastM, northM - centreNorthM) > STATIONARY_RADIUS_M + EPSILON
                }
            (listOf(-1) + outsideIndexes + points.size)
                .zipWithNext { before, after -> points.subList(before + 1, after).getSpanSec() }
                .filter { it >= MIN_STATIONARY_SEC }
                .sum()
        }
    return stationarySec * 2 > segments.sumOf { it.getSpanSec() }
}

private fun List<TrackPoint>.getSpanSec(): Int = if (isEmpty()) 0 else last().t - first().t

private fun List<Double>.getUpperMedian(): Double = sorted()[size / 2]
