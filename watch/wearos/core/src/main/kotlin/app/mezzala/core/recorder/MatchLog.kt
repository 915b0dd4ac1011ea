package app.mezzala.core.recorder

import app.mezzala.core.recording.HrSample
import app.mezzala.core.recording.Interval
import app.mezzala.core.recording.Recording
import app.mezzala.core.recording.TrackPoint
import app.mezzala.core.recording.roundHalfUp
import java.time.Instant

/** The state of a match as a fold of its journal entries. Recording and recovery both build it. */
internal class MatchLog(start: JournalEntry.Start) {
    val header = start.header
    val liveFigures = LiveFigures()
    var origin = start.origin
        private set
    var pauseStartSec: Int? = null
        private set
    var endSec: Int? = null
        private set

    /** The latest elapsed second of any entry. */
    var lastEntrySec = 0
        private set
    var pausedSec = 0
        private set

    private val pauses = mutableListOf<Interval>()
    private val positions = mutableListOf<TrackPoint>()
    private val speedMsBySec = mutableMapOf<Int, Double>()
    private val hrSamples = mutableListOf<HrSample>()
    private val positionTimeline = SampleTimeline()
    private val speedTimeline = SampleTimeline()
    private val heartRateTimeline = SampleTimeline()
    private var earlierExercisesKcal: Double? = null
    private var exerciseKcal: Double? = null

    // A sample proves a permission that was granted after the start.
    val isLocationGranted: Boolean get() = header.permissions.location || positions.isNotEmpty()
    val isHealthGranted: Boolean get() = header.permissions.health || hrSamples.isNotEmpty()

    private val totalKcal: Double? get() = listOfNotNull(earlierExercisesKcal, exerciseKcal).reduceOrNull(Double::plus)

    /** Returns false when [entry] is rejected and changes nothing, such as a sample inside a pause. */
    fun apply(entry: JournalEntry): Boolean {
        when (entry) {
            is JournalEntry.Start -> return false

            is JournalEntry.Position -> addPosition(
                entry,
                assignSecond(positionTimeline, entry.elapsedMs) ?: return false,
            )

            is JournalEntry.Speed -> addSpeed(entry, assignSecond(speedTimeline, entry.elapsedMs) ?: return false)

            is JournalEntry.HeartRate ->
                addHeartRate(entry, assignSecond(heartRateTimeline, entry.elapsedMs) ?: return false)

            is JournalEntry.Energy -> exerciseKcal = entry.totalKcal

            JournalEntry.EnergyReset -> resetEnergy()

            is JournalEntry.Pause -> openPause(entry.t)

            is JournalEntry.Resume -> closePause(entry.t)

            is JournalEntry.Checkpoint -> setOrigin(entry)

            is JournalEntry.End -> endSec = entry.t
        }
        return true
    }

    /**
     * Merges the position and speed streams by second, whichever of them was delivered first.
     * A sample that was rounded up into a later pause, or past the end, is omitted.
     */
    fun createRecording(elapsedSec: Int): Recording = Recording(
        formatVersion = Recording.FORMAT_VERSION,
        id = header.id,
        sport = header.sport,
        gender = header.gender,
        startedAt = Instant.ofEpochSecond(header.startedAtMs / 1000).toString(),
        utcOffsetMin = header.utcOffsetMin,
        elapsedSec = elapsedSec,
        pauses = pauses.toList(),
        locationGranted = isLocationGranted,
        healthGranted = isHealthGranted,
        activeKcal = totalKcal?.roundHalfUp(10),
        trackPoints = positions.filter { isRecorded(it.t) }.map { it.copy(speedMs = speedMsBySec[it.t]) },
        hrSamples = hrSamples.filter { isRecorded(it.t) },
    )

    private fun assignSecond(timeline: SampleTimeline, elapsedMs: Long): Int? =
        timeline.assignSecond(elapsedMs, ::isRecorded)?.also(::advanceTo)

    private fun isRecorded(t: Int): Boolean {
        val lastRecordedSec = endSec ?: pauseStartSec ?: Recording.MAX_ELAPSED_SEC
        return t <= lastRecordedSec && pauses.none { it.strictlyContains(t) }
    }

    private fun addPosition(entry: JournalEntry.Position, t: Int) {
        val point = TrackPoint(t, entry.lat, entry.lon, speedMs = null, entry.courseDeg, entry.hAccM)
        positions += point
        liveFigures.addPosition(point, lastResumeSec = pauses.lastOrNull { it.endSec <= t }?.endSec ?: 0)
    }

    private fun addSpeed(entry: JournalEntry.Speed, t: Int) {
        speedMsBySec[t] = entry.speedMs
        liveFigures.addSpeed(t, entry.speedMs)
    }

    private fun addHeartRate(entry: JournalEntry.HeartRate, t: Int) {
        val sample = HrSample(t, entry.bpm)
        hrSamples += sample
        liveFigures.addHeartRate(sample)
    }

    private fun resetEnergy() {
        earlierExercisesKcal = totalKcal
        exerciseKcal = null
    }

    private fun openPause(t: Int) {
        pauseStartSec = t
        advanceTo(t)
    }

    private fun closePause(t: Int) {
        val startSec = pauseStartSec ?: return
        if (t > startSec) {
            pauses += Interval(startSec, t)
            pausedSec += t - startSec
        }
        pauseStartSec = null
        advanceTo(t)
    }

    private fun setOrigin(checkpoint: JournalEntry.Checkpoint) {
        origin = checkpoint.origin
        advanceTo(checkpoint.t)
    }

    private fun advanceTo(t: Int) {
        lastEntrySec = maxOf(lastEntrySec, t)
    }
}
