package app.mezzala.core.metrics

import app.mezzala.core.recording.EPSILON
import app.mezzala.core.recording.TrackPoint
import kotlin.math.atan2
import kotlin.math.cos
import kotlin.math.sin
import kotlin.math.sqrt

private const val SPEED_SPIKE_MS = 3

internal data class Velocity(val t: Int, val speedMs: Double, val courseRad: Double, val isEstimated: Boolean) {
    val eastMs: Double get() = speedMs * sin(courseRad)
    val northMs: Double get() = speedMs * cos(courseRad)
}

/** Returns the velocity at each point of a segment that has a usable or derivable speed. */
internal fun calculateVelocities(points: List<TrackPoint>): List<Velocity> {
    val sensorSpeedMsBySec = getSensorSpeeds(points)
    val isEstimated = selectEstimatedPoints(points)
    var courseRad = 0.0
    return points.mapIndexedNotNull { index, point ->
        val derived = deriveVelocity(points, index)
        // Without a displacement there is no course, so the previous one stays.
        courseRad = point.courseDeg?.takeIf { it >= 0 }?.times(RADIANS_PER_DEGREE)
            ?: derived?.takeIf { it.speedMs > 0 }?.courseRad
            ?: courseRad
        val speedMs = if (isEstimated[index]) derived?.speedMs else sensorSpeedMsBySec[point.t]
        speedMs?.let { Velocity(point.t, it, courseRad, isEstimated[index]) }
    }
}

private val TrackPoint.hasSensorSpeed: Boolean get() = speedMs != null && speedMs >= 0

/** Returns the reported speeds by elapsed second, without those that are too high or a spike. */
private fun getSensorSpeeds(points: List<TrackPoint>): Map<Int, Double> {
    val speeds = points.mapNotNull { point -> point.speedMs?.takeIf { it in 0.0..MAX_SPEED_MS }?.let { point.t to it } }
    val spikes =
        speeds.windowed(3).mapNotNull { (previous, current, next) ->
            current.first.takeIf { current.second - maxOf(previous.second, next.second) > SPEED_SPIKE_MS + EPSILON }
        }
    return speeds.toMap() - spikes.toSet()
}

/**
 * Marks the points whose speed must be derived. A dropout that the interpolation can span is left
 * to the interpolation, which is more accurate than a position difference.
 */
private fun selectEstimatedPoints(points: List<TrackPoint>): BooleanArray {
    val isEstimated = BooleanArray(points.size)
    var start = 0
    while (start < points.size) {
        var end = start
        while (end < points.size && !points[end].hasSensorSpeed) end++
        val dropoutSec = points[minOf(end, points.lastIndex)].t - points[maxOf(start - 1, 0)].t
        if (dropoutSec > MAX_INTERPOLATION_GAP_SEC || end - start == points.size) isEstimated.fill(true, start, end)
        start = end + 1
    }
    return isEstimated
}

/** Central difference of the neighbouring positions; one-sided at an end or beside a gap. */
private fun deriveVelocity(points: List<TrackPoint>, index: Int): Velocity? {
    val point = points[index]
    val previous = points.getOrElse(index - 1) { point }
    val next = points.getOrElse(index + 1) { point }
    val isPreviousNear = point.t - previous.t in 1..MAX_INTERPOLATION_GAP_SEC
    val isNextNear = next.t - point.t in 1..MAX_INTERPOLATION_GAP_SEC
    val from = if (isNextNear && !isPreviousNear) point else previous
    val to = if (isPreviousNear && !isNextNear) point else next
    if (from.t == to.t) return null
    val (eastM, northM) = getOffset(from, to)
    val speedMs = sqrt(eastM * eastM + northM * northM) / (to.t - from.t)
    return Velocity(point.t, speedMs, atan2(eastM, northM), isEstimated = true)
}
