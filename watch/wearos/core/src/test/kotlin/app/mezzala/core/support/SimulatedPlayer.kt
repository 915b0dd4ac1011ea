package app.mezzala.core.support

import app.mezzala.core.sensors.LocationReading
import app.mezzala.core.sensors.ScalarReading
import app.mezzala.core.sensors.SensorBatch
import kotlin.math.cos
import kotlin.math.sin

private const val METRES_PER_DEGREE = 111_194.9266
private val SPRINT_SPEEDS_MS = listOf(5.0, 7.5, 7.8, 7.5, 4.5)

/** Jogs around a square, and sprints once a minute unless [constantSpeedMs] is set. */
class SimulatedPlayer {
    var constantSpeedMs: Double? = null
    var accuracyM: Double? = 4.0

    private var stepCount = 0
    private var lat = 48.0
    private var lon = 11.0

    /** Moves for one second and returns the readings at its end. */
    fun step(bootMs: Long): SensorBatch {
        val speedMs = constantSpeedMs ?: SPRINT_SPEEDS_MS.getOrElse(stepCount % 60 - 20) { 2.0 }
        val bearingDeg = stepCount / 15 % 4 * 90.0
        stepCount++
        lat += speedMs * cos(Math.toRadians(bearingDeg)) / METRES_PER_DEGREE
        lon += speedMs * sin(Math.toRadians(bearingDeg)) / METRES_PER_DEGREE / cos(Math.toRadians(lat))
        return SensorBatch(
            locations = listOf(LocationReading(bootMs, lat, lon, bearingDeg, accuracyM)),
            speeds = listOf(ScalarReading(bootMs - 120, speedMs)),
            heartRates = listOf(ScalarReading(bootMs - 300, 150.0)),
        )
    }
}
