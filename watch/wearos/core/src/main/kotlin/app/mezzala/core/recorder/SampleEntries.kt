package app.mezzala.core.recorder

import app.mezzala.core.recording.Recording
import app.mezzala.core.recording.roundHalfUp
import app.mezzala.core.sensors.LocationReading
import app.mezzala.core.sensors.ScalarReading
import app.mezzala.core.sensors.SensorBatch
import kotlin.math.abs
import kotlin.math.roundToInt

/** Health Services reports 0 while the sensor has no contact. */
internal val MEASURED_BPM_RANGE = 1.0..255.0

/** The phone refuses a whole recording for one value beyond the limits of its schema. */
private const val MAX_SAMPLE_VALUE = 1e6

/**
 * Converts the readings within [bootMsRange], which begins at elapsed time 0, to journal entries.
 * Values are rounded to the format's precision, and those that it cannot hold are omitted.
 */
internal fun SensorBatch.toJournalEntries(bootMsRange: LongRange): List<JournalEntry> {
    fun List<ScalarReading>.selectReadings() = filter { it.bootMs in bootMsRange }.sortedBy { it.bootMs }

    val originBootMs = bootMsRange.first
    val positionEntries =
        locations
            .filter { it.bootMs in bootMsRange && abs(it.lat) <= 90 && abs(it.lon) <= 180 }
            .sortedBy { it.bootMs }
            .map { it.toPosition(originBootMs) }
    val speedEntries =
        speeds
            .selectReadings()
            .filter { it.value in 0.0..MAX_SAMPLE_VALUE }
            .map { JournalEntry.Speed(it.bootMs - originBootMs, it.value.roundHalfUp(100)) }
    val heartRateEntries =
        heartRates
            .selectReadings()
            .filter { it.value in MEASURED_BPM_RANGE }
            .map { JournalEntry.HeartRate(it.bootMs - originBootMs, it.value.roundToInt()) }
    val energyEntry = totalKcal?.takeIf { it in 0.0..Recording.MAX_ACTIVE_KCAL }?.let { JournalEntry.Energy(it) }
    return positionEntries + speedEntries + heartRateEntries + listOfNotNull(energyEntry)
}

/** A missing accuracy is null, which the filter accepts: some watches never report one. */
private fun LocationReading.toPosition(originBootMs: Long): JournalEntry.Position = JournalEntry.Position(
    elapsedMs = bootMs - originBootMs,
    lat = lat.roundHalfUp(10_000_000),
    lon = lon.roundHalfUp(10_000_000),
    courseDeg = if (bearingDeg in 0.0..360.0) bearingDeg.roundHalfUp() % 360 else null,
    hAccM = accuracyM?.takeIf { it >= 0 }?.coerceAtMost(MAX_SAMPLE_VALUE)?.roundHalfUp(10),
)
