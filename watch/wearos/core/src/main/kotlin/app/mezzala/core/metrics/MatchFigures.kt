package app.mezzala.core.metrics

import app.mezzala.core.recording.Gender
import app.mezzala.core.recording.Interval
import app.mezzala.core.recording.Recording
import app.mezzala.core.recording.TrackPoint
import app.mezzala.core.recording.roundHalfUp

internal data class Movement(
    val distanceM: Double,
    val topSpeedKmh: Double,
    /** True when a speed was derived from positions. */
    val isSpeedEstimated: Boolean,
    val hsrCount: Int,
    val hsrDistanceM: Double,
    val sprintCount: Int,
    val accelCount: Int,
    val decelCount: Int,
    val directionChanges: Int,
)

/** The figures that Summary shows. The phone calculates them again and is authoritative. */
internal data class MatchFigures(
    val durationSec: Int,
    val movement: Movement,
    val minuteStats: List<MinuteStat>,
    val indoorReason: IndoorReason?,
    val heartRate: HeartRateSummary?,
    val activeKcal: Double?,
    /** Null without a kept track point. */
    val outdoorScore: Int?,
    /** Null without a valid heart-rate sample. */
    val indoorScore: Int?,
) {
    val isIndoor: Boolean get() = outdoorScore == null
    val energyScore: Int? get() = outdoorScore ?: indoorScore
}

internal fun Recording.calculateFigures(): MatchFigures {
    val intervals = getActiveIntervals()
    val durationSec = intervals.sumOf { it.durationSec }
    val pointGroups = (if (locationGranted) trackPoints else emptyList()).groupByInterval(intervals) { it.t }
    val segments = createSegments(pointGroups, intervals, gender)
    val minuteStats = calculateMinuteStats(segments, durationSec)
    val movement = sumMovement(segments, minuteStats)
    val heartRate = if (healthGranted) summarizeHeartRate(hrSamples, intervals) else null
    return MatchFigures(
        durationSec = durationSec,
        movement = movement,
        minuteStats = minuteStats,
        indoorReason = detectIndoorReason(segments.map { it.points }, pointGroups.sumOf { it.size }),
        heartRate = heartRate,
        activeKcal = activeKcal.takeIf { healthGranted },
        outdoorScore = if (segments.isEmpty()) null else calculateOutdoorScore(movement, durationSec, gender),
        indoorScore = heartRate?.let(::calculateIndoorScore),
    )
}

/** [pointGroups] has the points of each of [intervals]. */
private fun createSegments(
    pointGroups: List<List<TrackPoint>>,
    intervals: List<Interval>,
    gender: Gender,
): List<TrackSegment> {
    val activeStartSecs = intervals.runningFold(0) { activeSec, interval -> activeSec + interval.durationSec }
    return pointGroups.flatMapIndexed { index, points ->
        val filter = TrackFilter().apply { points.forEach(::addPoint) }
        filter.segments.map { TrackSegment(it, pausedSec = intervals[index].startSec - activeStartSecs[index], gender) }
    }
}

private fun sumMovement(segments: List<TrackSegment>, minuteStats: List<MinuteStat>): Movement {
    val velocities = segments.flatMap { it.velocities }
    val topSpeedMs = velocities.maxOfOrNull { it.speedMs } ?: 0.0
    return Movement(
        distanceM = minuteStats.sumOf { it.distanceM }.roundHalfUp(DISTANCE_SCALE),
        topSpeedKmh = (topSpeedMs * KMH_PER_MS).roundHalfUp(10),
        isSpeedEstimated = velocities.any { it.isEstimated },
        hsrCount = segments.sumOf { it.highSpeedRuns.size },
        hsrDistanceM = minuteStats.sumOf { it.hsrM }.roundHalfUp(DISTANCE_SCALE),
        sprintCount = minuteStats.sumOf { it.sprints },
        accelCount = segments.sumOf { it.accelTimes.size },
        decelCount = segments.sumOf { it.decelTimes.size },
        directionChanges = segments.sumOf { it.directionChangeTimes.size },
    )
}
