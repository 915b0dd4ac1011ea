package app.mezzala.core.metrics

import app.mezzala.core.recording.Interval
import app.mezzala.core.recording.Recording

/** Returns the ascending, non-empty intervals between the pauses. */
internal fun Recording.getActiveIntervals(): List<Interval> = buildList {
    val sortedPauses = pauses.filter { it.durationSec > 0 }.sortedBy { it.startSec }
    var startSec = 0
    for (pause in sortedPauses + Interval(elapsedSec, elapsedSec)) {
        val endSec = minOf(pause.startSec, elapsedSec)
        if (endSec > startSec) add(Interval(startSec, endSec))
        startSec = maxOf(startSec, pause.endSec)
    }
}

/**
 * Returns the samples of each of [intervals], bounds included, in ascending order of time.
 * The first sample of a repeated timestamp is kept.
 */
internal fun <Sample> List<Sample>.groupByInterval(
    intervals: List<Interval>,
    getTime: (Sample) -> Int,
): List<List<Sample>> {
    val remainingSamples = ArrayDeque(distinctBy(getTime).sortedBy(getTime))
    return intervals.map { interval ->
        buildList {
            while (remainingSamples.isNotEmpty() && getTime(remainingSamples.first()) <= interval.endSec) {
                val sample = remainingSamples.removeFirst()
                if (getTime(sample) >= interval.startSec) add(sample)
            }
        }
    }
}
