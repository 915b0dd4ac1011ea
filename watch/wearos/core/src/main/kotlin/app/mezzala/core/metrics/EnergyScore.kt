package app.mezzala.core.metrics

import app.mezzala.core.recording.Gender
import app.mezzala.core.recording.roundHalfUp

// The values at which each input earns its maximum.
private const val TARGET_DISTANCE_PER_MINUTE_M = 130
private const val TARGET_SPRINT_COUNT = 20.0
private const val TARGET_AGILITY_PER_MINUTE = 6

/** The share of the top-speed component that reaching the sprint threshold earns. */
private const val SPRINT_THRESHOLD_CREDIT = 0.8

/** This lower bound keeps a session with a low peak from counting as a maximal effort. */
private const val DEFAULT_MAX_HEART_RATE = 190
private const val INDOOR_INTENSITY_SCALE = 100.0 / 130

internal fun calculateOutdoorScore(movement: Movement, durationSec: Int, gender: Gender): Int {
    val perMinuteFactor = if (durationSec > 0) 60.0 / durationSec else 0.0
    val agilityCount = movement.accelCount + movement.decelCount + movement.directionChanges
    val workRate = minOf(movement.distanceM * perMinuteFactor / TARGET_DISTANCE_PER_MINUTE_M, 1.0)
    val speed =
        minOf(movement.topSpeedKmh / gender.sprintKmh * SPRINT_THRESHOLD_CREDIT, 1.0) * 0.5 +
            minOf(movement.sprintCount / TARGET_SPRINT_COUNT, 1.0) * 0.5
    val agility = minOf(agilityCount * perMinuteFactor / TARGET_AGILITY_PER_MINUTE, 1.0)
    return toScore(0.4 * workRate + 0.3 * speed + 0.3 * agility)
}

internal fun calculateIndoorScore(heartRate: HeartRateSummary): Int =
    toScore(heartRate.avgHr.toDouble() / maxOf(DEFAULT_MAX_HEART_RATE, heartRate.maxHr) * INDOOR_INTENSITY_SCALE)

private fun toScore(fraction: Double): Int = (100 * fraction.coerceIn(0.0, 1.0)).roundHalfUp().toInt()
