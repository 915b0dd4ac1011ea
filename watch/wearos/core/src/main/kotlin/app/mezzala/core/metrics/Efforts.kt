package app.mezzala.core.metrics

import app.mezzala.core.recording.EPSILON

private const val MIN_EFFORT_TICKS = 1 * TICKS_PER_SEC
private const val MIN_SPRINT_GAP_SEC = 3

/** A period above a speed threshold, in elapsed seconds. */
internal data class Effort(val startSec: Double, val endSec: Double, val distanceM: Double)

/** Finds the periods of at least 1 s strictly above [thresholdKmh] that contain a real sample. */
internal fun VelocityCurve.detectEfforts(thresholdKmh: Double): List<Effort> = buildList {
    val thresholdMs = thresholdKmh / KMH_PER_MS + EPSILON
    // Searching outwards from the samples excludes periods that are only interpolation overshoot.
    var endTick = 0
    for (sampleTick in sampleTicks) {
        if (sampleTick < endTick || speedMs[sampleTick] <= thresholdMs) continue
        var startTick = sampleTick
        while (startTick > 0 && speedMs[startTick - 1] > thresholdMs) startTick--
        endTick = sampleTick
        while (endTick < speedMs.size && speedMs[endTick] > thresholdMs) endTick++
        if (endTick - startTick >= MIN_EFFORT_TICKS) {
            // Each tick covers the following 0.1 s, except the last of the curve.
            val boundedEndTick = minOf(endTick, speedMs.lastIndex)
            val distanceM = (startTick..<boundedEndTick).sumOf { speedMs[it] / TICKS_PER_SEC }
            add(Effort(getTickTime(startTick), getTickTime(boundedEndTick), distanceM))
        }
    }
}

/** Returns the start time of each sprint. An effort less than 3 s after the previous one extends that one. */
internal fun VelocityCurve.detectSprints(thresholdKmh: Double): List<Double> {
    val efforts = detectEfforts(thresholdKmh)
    return efforts
        .filterIndexed { index, effort ->
            index == 0 || effort.startSec - efforts[index - 1].endSec >= MIN_SPRINT_GAP_SEC - EPSILON
        }
        .map { it.startSec }
}
