package app.mezzala.core.recorder

import app.mezzala.core.metrics.KMH_PER_MS
import app.mezzala.core.metrics.MAX_INTERPOLATION_GAP_SEC
import app.mezzala.core.metrics.MAX_SPEED_MS
import app.mezzala.core.metrics.TrackFilter
import app.mezzala.core.metrics.VALID_BPM_RANGE
import app.mezzala.core.metrics.getMeanSpeedMs
import app.mezzala.core.recording.HrSample
import app.mezzala.core.recording.TrackPoint

private const val MAX_HEART_RATE_AGE_SEC = 15

/** The figures of the Live screen. Each sample and each read costs constant time. */
internal class LiveFigures {
    private data class SpeedSample(val t: Int, val speedMs: Double)

    private val filter = TrackFilter()
    private var lastPointSec = 0
    private var lastSpeed: SpeedSample? = null
    private var lastHeartRate: HrSample? = null

    /** Null until a point has been kept. */
    val distanceM: Double? get() = filter.distanceM.takeIf { filter.hasKeptPoint }

    /** [lastResumeSec] is the end of the latest pause before [point]. No distance is measured across it. */
    fun addPosition(point: TrackPoint, lastResumeSec: Int) {
        if (lastPointSec < lastResumeSec) filter.closeSegment()
        lastPointSec = point.t
        filter.addPoint(point)
    }

    fun addSpeed(t: Int, speedMs: Double) {
        if (speedMs <= MAX_SPEED_MS) lastSpeed = SpeedSample(t, speedMs)
    }

    fun addHeartRate(sample: HrSample) {
        if (sample.bpm in VALID_BPM_RANGE) lastHeartRate = sample
    }

    /** Null when the last kept point is too old to describe second [t]. */
    fun getSpeedKmh(t: Int): Double? {
        val points = filter.openSegment.takeLast(2)
        if (points.isEmpty() || t - points.last().t > MAX_INTERPOLATION_GAP_SEC) return null
        val sensorSpeedMs = lastSpeed?.takeIf { t - it.t <= MAX_INTERPOLATION_GAP_SEC }?.speedMs
        return (sensorSpeedMs ?: points.zipWithNext(::getMeanSpeedMs).singleOrNull() ?: 0.0) * KMH_PER_MS
    }

    fun getBpm(t: Int): Int? = lastHeartRate?.takeIf { t - it.t <= MAX_HEART_RATE_AGE_SEC }?.bpm
}
