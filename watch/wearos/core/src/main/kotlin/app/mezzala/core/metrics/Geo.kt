package app.mezzala.core.metrics

import app.mezzala.core.recording.TrackPoint
import kotlin.math.PI
import kotlin.math.asin
import kotlin.math.cos
import kotlin.math.roundToInt
import kotlin.math.sin
import kotlin.math.sqrt

internal const val RADIANS_PER_DEGREE = PI / 180
private const val EARTH_RADIUS_M = 6_371_000
private const val METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE

/** Displacement on the local tangent plane. */
internal data class Offset(val eastM: Double, val northM: Double)

/** Haversine distance. */
internal fun getDistanceM(from: TrackPoint, to: TrackPoint): Double {
    val latSine = sin((to.lat - from.lat) * RADIANS_PER_DEGREE / 2)
    val lonSine = sin((to.lon - from.lon) * RADIANS_PER_DEGREE / 2)
    val haversine =
        latSine * latSine + cos(from.lat * RADIANS_PER_DEGREE) * cos(to.lat * RADIANS_PER_DEGREE) * lonSine * lonSine
    return 2 * EARTH_RADIUS_M * asin(minOf(sqrt(haversine), 1.0))
}

internal fun getMeanSpeedMs(from: TrackPoint, to: TrackPoint): Double = getDistanceM(from, to) / (to.t - from.t)

/** Equirectangular projection of [point] around [origin]. It is continuous at the antimeridian. */
internal fun getOffset(origin: TrackPoint, point: TrackPoint): Offset {
    val lonDifference = point.lon - origin.lon
    val wrappedLonDifference = lonDifference - 360 * (lonDifference / 360).roundToInt()
    return Offset(
        eastM = wrappedLonDifference * METRES_PER_DEGREE * cos(origin.lat * RADIANS_PER_DEGREE),
        northM = (point.lat - origin.lat) * METRES_PER_DEGREE,
    )
}
