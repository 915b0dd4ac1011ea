package app.mezzala.core.sensors

import app.mezzala.core.metrics.MAX_ACCURACY_M
import app.mezzala.core.metrics.VALID_BPM_RANGE
import app.mezzala.core.recorder.MatchClock
import kotlin.math.roundToInt

/** [TETHERED] means that the positions come from the phone, wherever that is. */
enum class GpsAvailability { DISABLED, ACQUIRING, ACQUIRED, TETHERED }

enum class GpsState(val label: String) {
    OFF("GPS off"),
    SEARCHING("Finding GPS"),
    WEAK("Weak GPS"),
    PHONE("Phone GPS"),
    READY("GPS ready"),
}

private const val MAX_HEART_RATE_AGE_MS = 15_000

/** The latest state of the sensors, independent of any match. */
internal class SensorStatus(private val clock: MatchClock) {
    var gpsAvailability = GpsAvailability.ACQUIRING
    private var lastAccuracyM: Double? = null
    private var lastHeartRate: ScalarReading? = null

    val bpm: Int?
        get() = lastHeartRate?.takeIf { clock.bootMs - it.bootMs <= MAX_HEART_RATE_AGE_MS }?.value?.roundToInt()

    fun addBatch(batch: SensorBatch) {
        batch.locations.lastOrNull()?.let { lastAccuracyM = it.accuracyM }
        batch.heartRates
            .lastOrNull { it.value.toInt() in VALID_BPM_RANGE }
            ?.let { lastHeartRate = it }
    }

    fun resetGps() {
        gpsAvailability = GpsAvailability.ACQUIRING
        lastAccuracyM = null
    }

    fun getGpsState(permissions: Permissions): GpsState = when {
        !permissions.location || gpsAvailability == GpsAvailability.DISABLED -> GpsState.OFF
        gpsAvailability == GpsAvailability.ACQUIRING -> GpsState.SEARCHING
        gpsAvailability == GpsAvailability.TETHERED -> GpsState.PHONE
        (lastAccuracyM ?: 0.0) > MAX_ACCURACY_M -> GpsState.WEAK
        else -> GpsState.READY
    }
}
