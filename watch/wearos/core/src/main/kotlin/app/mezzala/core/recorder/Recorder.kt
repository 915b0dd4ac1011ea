package app.mezzala.core.recorder

import app.mezzala.core.recording.Recording
import app.mezzala.core.sensors.ExerciseOwner
import app.mezzala.core.sensors.SensorBatch
import app.mezzala.core.storage.attemptIo
import kotlin.math.abs

internal sealed interface Phase {
    data object Recording : Phase

    data class Paused(val sinceSec: Int) : Phase

    data class Ended(val elapsedSec: Int) : Phase
}

/** Records one match: recording or paused, then ended. Every change is a journal entry. */
internal class Recorder private constructor(
    val log: MatchLog,
    private val journal: Journal,
    private val clock: MatchClock,
    /** The value of [MatchClock.bootMs] at elapsed time 0. It is negative after a reboot. */
    private val originBootMs: Long,
) {
    val phase: Phase
        get() = log.endSec?.let(Phase::Ended) ?: log.pauseStartSec?.let(Phase::Paused) ?: Phase.Recording
    val elapsedMs: Long get() = clock.bootMs - originBootMs
    val elapsedSec: Int get() = (elapsedMs / 1000).toInt()
    val durationSec: Int get() = (log.endSec ?: log.pauseStartSec ?: elapsedSec) - log.pausedSec
    val hasWriteFailure: Boolean get() = journal.hasUnwrittenEntries
    val isPausePromptDue: Boolean get() = phase is Phase.Paused && currentPauseSec >= PAUSE_PROMPT_SEC

    /** The elapsed second at which [tick] next has a prompt or a limit to apply. */
    val nextDeadlineSec: Int
        get() {
            val pauseLimitSec = if (isPausePromptDue) MAX_PAUSE_SEC else PAUSE_PROMPT_SEC
            return minOf(log.pauseStartSec?.plus(pauseLimitSec) ?: Int.MAX_VALUE, Recording.MAX_ELAPSED_SEC)
        }

    private val currentPauseSec: Int get() = elapsedSec - (log.pauseStartSec ?: elapsedSec)

    fun toBootMs(t: Int): Long = originBootMs + t * 1000L

    /** Applies the time limits and writes a checkpoint when one is due. */
    fun tick() {
        enforceLimits()
        if (phase is Phase.Ended) return
        val origin = ClockOrigin(clock.wallMs - elapsedMs, originBootMs, clock.bootCount)
        val hasOriginChanged =
            origin.bootCount != log.origin.bootCount || abs(origin.wallMs - log.origin.wallMs) > CLOCK_TOLERANCE_MS
        if (hasOriginChanged || elapsedSec - log.lastEntrySec >= CHECKPOINT_INTERVAL_SEC) {
            record(JournalEntry.Checkpoint(elapsedSec, origin))
        }
    }

    /** Also accepts a batch after [end], for the samples that were measured before it. */
    fun addBatch(batch: SensorBatch) {
        // A sample dated in the future would make its stream reject every later one.
        record(batch.toJournalEntries(originBootMs..clock.bootMs + CLOCK_TOLERANCE_MS))
    }

    fun pause() {
        enforceLimits()
        if (phase == Phase.Recording) record(JournalEntry.Pause(elapsedSec))
    }

    fun resume() {
        enforceLimits()
        if (phase is Phase.Paused) record(JournalEntry.Resume(elapsedSec))
    }

    /** Ends now, or where the current pause began. */
    fun end() {
        if (phase is Phase.Ended) return
        record(JournalEntry.End(log.pauseStartSec ?: minOf(elapsedSec, Recording.MAX_ELAPSED_SEC)))
    }

    private fun enforceLimits() {
        if (currentPauseSec >= MAX_PAUSE_SEC || elapsedSec >= Recording.MAX_ELAPSED_SEC) end()
    }

    private fun accountForInterruption(owner: ExerciseOwner) {
        // An exercise that outlived the process has kept measuring, so nothing was interrupted.
        if (owner == ExerciseOwner.THIS_APP || phase is Phase.Ended) return
        // Without a sensor nothing wakes the watch, so silence in the journal is playing time.
        if (!log.isLocationGranted && !log.isHealthGranted) return
        val wasRecording = phase == Phase.Recording
        val interruptionSec = elapsedSec - log.lastEntrySec
        record(JournalEntry.EnergyReset)
        if (wasRecording) record(JournalEntry.Pause(log.lastEntrySec))
        when {
            // Resuming would end the other app's workout.
            owner == ExerciseOwner.OTHER_APP -> end()

            wasRecording -> if (interruptionSec > MAX_INTERRUPTION_SEC) end() else resume()
        }
    }

    private fun record(entry: JournalEntry) = record(listOf(entry))

    /** The journal retries a failed write with the next entries; [hasWriteFailure] reports it. */
    private fun record(entries: List<JournalEntry>) {
        val acceptedEntries = entries.filter(log::apply)
        attemptIo("append to the journal") { journal.append(acceptedEntries) }
    }

    companion object {
        const val PAUSE_PROMPT_SEC = 60 * 60
        const val MAX_PAUSE_SEC = 3 * 3600

        /** A match that was interrupted for longer is saved instead of resumed. */
        const val MAX_INTERRUPTION_SEC = 15 * 60
        private const val CHECKPOINT_INTERVAL_SEC = 10
        private const val CLOCK_TOLERANCE_MS = 2000

        /** Throws when the journal cannot be written, so that no match starts without storage. */
        fun start(header: MatchHeader, journal: Journal, clock: MatchClock): Recorder {
            val start = JournalEntry.Start(header, ClockOrigin(clock.wallMs, clock.bootMs, clock.bootCount))
            journal.delete()
            journal.append(listOf(start))
            return Recorder(MatchLog(start), journal, clock, start.origin.bootMs)
        }

        /** Returns the match that a previous process left in [journal], resumed or ended. */
        fun recover(journal: Journal, clock: MatchClock, owner: ExerciseOwner): Recorder? {
            val entries = journal.readEntries()
            val log = MatchLog(entries.firstOrNull() as? JournalEntry.Start ?: return null)
            entries.forEach(log::apply)
            val originBootMs =
                if (clock.bootCount == log.origin.bootCount) {
                    log.origin.bootMs
                } else {
                    // Only the wall clock bridges a reboot, and it may have been set back.
                    clock.bootMs - maxOf(clock.wallMs - log.origin.wallMs, log.lastEntrySec * 1000L)
                }
            return Recorder(log, journal, clock, originBootMs).apply {
                accountForInterruption(owner)
                tick()
            }
        }
    }
}
