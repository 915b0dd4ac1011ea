package app.mezzala.core.metrics

import app.mezzala.core.recording.EPSILON
import app.mezzala.core.recording.TrackPoint

/** The number of consistent rejected points that proves that the position has shifted. */
private const val RELOCATION_POINT_COUNT = 5

/**
 * Drops inaccurate points and position jumps, one ascending point at a time, at constant cost.
 * Each point of a segment is reachable from the previous one. Nothing is measured between segments.
 */
internal class TrackFilter {
    var distanceM = 0.0
        private set

    private val closedSegments = mutableListOf<List<TrackPoint>>()
    private var kept = mutableListOf<TrackPoint>()

    /** Consecutive rejected points that are reachable from each other. */
    private val rejected = mutableListOf<TrackPoint>()

    /** The segment that new points extend. */
    val openSegment: List<TrackPoint> get() = kept
    val segments: List<List<TrackPoint>> get() = (closedSegments + listOf(kept)).filter { it.isNotEmpty() }
    val hasKeptPoint: Boolean get() = kept.isNotEmpty() || closedSegments.isNotEmpty()

    fun addPoint(point: TrackPoint) {
        if (point.hAccM != null && point.hAccM !in 0.0..MAX_ACCURACY_M) return
        if (isReachable(kept.lastOrNull(), point)) return keepPoints(listOf(point))
        if (!isReachable(rejected.lastOrNull(), point)) rejected.clear()
        rejected += point

        val candidates = rejected.toList()
        val conflictCount = kept.takeLast(candidates.size).takeLastWhile { !isReachable(it, candidates.first()) }.size
        if (conflictCount < candidates.size) {
            // The rejected points outnumber the kept points that contradict them.
            repeat(conflictCount) { removeLastKeptPoint() }
            keepPoints(candidates)
        } else if (candidates.size == RELOCATION_POINT_COUNT) {
            closeSegment()
            keepPoints(candidates)
        }
    }

    fun closeSegment() {
        if (kept.isNotEmpty()) closedSegments.add(kept)
        kept = mutableListOf()
        rejected.clear()
    }

    private fun keepPoints(points: List<TrackPoint>) {
        for (point in points) {
            kept.lastOrNull()?.let { distanceM += getDistanceM(it, point) }
            kept += point
        }
        rejected.clear()
    }

    private fun removeLastKeptPoint() {
        // removeLast() would resolve to a JDK 21 method that Android has only from API level 35.
        val point = kept.removeAt(kept.lastIndex)
        kept.lastOrNull()?.let { distanceM -= getDistanceM(it, point) }
    }

    private fun isReachable(from: TrackPoint?, to: TrackPoint): Boolean =
        from == null || getMeanSpeedMs(from, to) <= MAX_SPEED_MS + EPSILON
}
