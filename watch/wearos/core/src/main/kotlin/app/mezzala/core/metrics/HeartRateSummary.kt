package app.mezzala.core.metrics

import app.mezzala.core.recording.HrSample
import app.mezzala.core.recording.Interval
import app.mezzala.core.recording.roundHalfUp

/** The longest time that one sample represents. */
private const val MAX_SAMPLE_WEIGHT_SEC = 10

internal data class HeartRateSummary(val avgHr: Int, val maxHr: Int)

/** Weights each valid sample by the time to the next, or to the end of its interval. Null without one. */
internal fun summarizeHeartRate(samples: List<HrSample>, intervals: List<Interval>): HeartRateSummary? {
    val groups = samples.filter { it.bpm in VALID_BPM_RANGE }.groupByInterval(intervals) { it.t }
    val bpms = groups.flatten().map { it.bpm }
    if (bpms.isEmpty()) return null
    val weights =
        groups.zip(intervals).flatMap { (group, interval) ->
            (group.map { it.t } + interval.endSec).zipWithNext { t, nextT -> minOf(nextT - t, MAX_SAMPLE_WEIGHT_SEC) }
        }
    // The total weight is zero when every sample is at the end of its interval.
    val mean = if (weights.sum() > 0) bpms.zip(weights, Int::times).sum().toDouble() / weights.sum() else bpms.average()
    return HeartRateSummary(avgHr = mean.roundHalfUp().toInt(), maxHr = bpms.max())
}
