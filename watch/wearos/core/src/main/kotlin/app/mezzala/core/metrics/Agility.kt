package app.mezzala.core.metrics

import app.mezzala.core.recording.EPSILON
import kotlin.math.cos

private const val SPEED_CHANGE_MS = 2.5
private const val SPEED_CHANGE_WINDOW_TICKS = 1 * TICKS_PER_SEC
private const val DIRECTION_CHANGE_DEG = 45
private const val DIRECTION_CHANGE_WINDOW_TICKS = 2 * TICKS_PER_SEC
private const val DIRECTION_CHANGE_MIN_SPEED_MS = 7 / KMH_PER_MS

/**
 * Returns the start time of each acceleration ([sign] 1) or deceleration ([sign] -1).
 * Qualifying windows that share a tick are one event.
 */
internal fun VelocityCurve.detectSpeedChanges(sign: Int): List<Double> = buildList {
    var eventEndTick = -1
    for (tick in 0..speedMs.lastIndex - SPEED_CHANGE_WINDOW_TICKS) {
        if (sign * (speedMs[tick + SPEED_CHANGE_WINDOW_TICKS] - speedMs[tick]) >= SPEED_CHANGE_MS - EPSILON) {
            if (tick > eventEndTick) add(getTickTime(tick))
            eventEndTick = tick + SPEED_CHANGE_WINDOW_TICKS
        }
    }
}

/** Returns the start time of each direction change. */
internal fun VelocityCurve.detectDirectionChanges(): List<Double> = buildList {
    val maxCosine = cos(DIRECTION_CHANGE_DEG * RADIANS_PER_DEGREE) + EPSILON
    // The window cannot reach back past the last counted change or the last slow tick.
    var earliestTick = 0
    for (tick in speedMs.indices) {
        if (speedMs[tick] <= DIRECTION_CHANGE_MIN_SPEED_MS + EPSILON) {
            earliestTick = tick + 1
            continue
        }
        val unitEast = eastMs[tick] / speedMs[tick]
        val unitNorth = northMs[tick] / speedMs[tick]
        val window = tick - 1 downTo maxOf(earliestTick, tick - DIRECTION_CHANGE_WINDOW_TICKS)
        val startTick = window.firstOrNull {
            (unitEast * eastMs[it] + unitNorth * northMs[it]) / speedMs[it] <= maxCosine
        }
        if (startTick != null) {
            add(getTickTime(startTick))
            earliestTick = tick
        }
    }
}
