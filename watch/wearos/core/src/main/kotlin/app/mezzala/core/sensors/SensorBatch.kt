package app.mezzala.core.sensors

/** A position. [bearingDeg] is NaN or negative when it is unavailable. */
data class LocationReading(
    val bootMs: Long,
    val lat: Double,
    val lon: Double,
    val bearingDeg: Double,
    val accuracyM: Double?,
)

/** A speed in m/s or a heart rate in beats per minute. */
data class ScalarReading(val bootMs: Long, val value: Double)

/**
 * One delivery from Health Services, which spans minutes while the screen is off. The streams are
 * independent, and `bootMs` is the time of the measurement, not of the delivery.
 */
data class SensorBatch(
    val locations: List<LocationReading> = emptyList(),
    val speeds: List<ScalarReading> = emptyList(),
    val heartRates: List<ScalarReading> = emptyList(),
    /** Cumulative since the start of the exercise. */
    val totalKcal: Double? = null,
)
