package app.mezzala.core

import app.mezzala.core.recorder.Phase
import app.mezzala.core.recorder.Recorder
import app.mezzala.core.screens.LivePrompt
import app.mezzala.core.screens.PromptTracker
import app.mezzala.core.sensors.SensorMode

/** A match from Start until it is saved, which is after End by the wait for the last batch. */
internal class ActiveMatch(val recorder: Recorder) {
    val prompts = PromptTracker(recorder)

    private var lastBatchDeadlineSec: Int? = null
    private var previousPhase = recorder.phase

    val isLastBatchOverdue: Boolean get() = lastBatchDeadlineSec?.let { recorder.elapsedSec >= it } ?: false

    val sensorMode: SensorMode
        get() = when (recorder.phase) {
            Phase.Recording -> SensorMode.RECORDING
            is Phase.Paused -> SensorMode.PAUSED
            is Phase.Ended -> SensorMode.OFF
        }

    val ongoingMatch: OngoingMatch
        get() = OngoingMatch(
            timerOriginBootMs = recorder.toBootMs(recorder.log.pausedSec),
            stoppedTimerMs = (recorder.durationSec * 1000L).takeIf { recorder.phase != Phase.Recording },
            alert = LivePrompt.LONG_PAUSE.title.takeIf { recorder.isPausePromptDue },
            wakeUpAtBootMs = recorder.toBootMs(lastBatchDeadlineSec ?: recorder.nextDeadlineSec),
        )

    /** Applies the passage of time. Returns the haptic for what has changed since the last call. */
    fun update(): Haptic? {
        recorder.tick()
        val phase = recorder.phase
        val hasPhaseChanged = phase != previousPhase
        previousPhase = phase
        if (phase is Phase.Ended) {
            lastBatchDeadlineSec = lastBatchDeadlineSec ?: (recorder.elapsedSec + LAST_BATCH_TIMEOUT_SEC)
            return null
        }
        return when {
            prompts.updatePrompt() -> Haptic.PROMPT
            !hasPhaseChanged -> null
            phase is Phase.Paused -> Haptic.PAUSE
            else -> Haptic.RESUME
        }
    }

    companion object {
        const val LAST_BATCH_TIMEOUT_SEC = 20
    }
}
