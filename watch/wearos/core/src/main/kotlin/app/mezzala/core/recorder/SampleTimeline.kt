package app.mezzala.core.recorder

import kotlin.math.abs

/** Assigns the samples of one sensor stream to whole seconds, at most one to each. */
internal class SampleTimeline {
    private var lastElapsedMs = -1L
    private var lastSec: Int? = null

    /** Returns null for a repeated sample, or if its second is taken or is not [isRecorded]. */
    fun assignSecond(elapsedMs: Long, isRecorded: (t: Int) -> Boolean): Int? {
        val nextSec = lastSec?.plus(1)
        // Rounding alone would skip and repeat seconds when a 1 Hz stream jitters around half a second.
        val continuesStream = nextSec != null && abs(elapsedMs - nextSec * 1000L) <= CONTINUATION_TOLERANCE_MS
        val t = if (continuesStream) nextSec else ((elapsedMs + 500) / 1000).toInt()
        if (elapsedMs <= lastElapsedMs || t < (nextSec ?: 0) || !isRecorded(t)) return null
        lastElapsedMs = elapsedMs
        lastSec = t
        return t
    }

    private companion object {
        const val CONTINUATION_TOLERANCE_MS = 750
    }
}
