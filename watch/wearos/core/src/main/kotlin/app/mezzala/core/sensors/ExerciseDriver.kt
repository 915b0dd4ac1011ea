package app.mezzala.core.sensors

import app.mezzala.core.recorder.MatchClock
import app.mezzala.core.storage.attemptServiceCall

internal enum class SensorMode {
    OFF,

    /** The Start screen is visible and shows the GPS and heart-rate states. */
    PREVIEW,
    RECORDING,
    PAUSED,
}

/** Moves Health Services to the mode that the app needs, and retries when it refuses. */
internal class ExerciseDriver(private val api: ExerciseApi, private val clock: MatchClock) {
    /** True from the start of a match's exercise until its last batch has arrived. */
    var isExerciseRunning = false
        private set
    var hasFailure = false
        private set
    var isOtherAppExercising = false
        private set

    /** Null when the mode of Health Services is unknown, so that any target mode is applied. */
    private var appliedMode: SensorMode? = SensorMode.OFF
    private var appliedPermissions: Permissions? = null
    private var targetMode = SensorMode.OFF
    private var retryAtBootMs = 0L
    private var isWarmingUp = false

    /** The end of a warm-up or of an earlier exercise can be reported after a new exercise started. */
    private var hasReportedProgress = false

    /** Takes over an exercise that a previous process left running. */
    suspend fun adoptExercise(): ExerciseOwner {
        val owner = getOwner()
        if (owner == ExerciseOwner.THIS_APP) {
            isExerciseRunning = true
            hasReportedProgress = true
            appliedMode = null
        }
        return owner
    }

    /** Returns true when [phase] ends the exercise of a match, whatever the reason. */
    fun applyPhase(phase: ExercisePhase): Boolean {
        if (isWarmingUp && !hasFailure) {
            // A warm-up expires after a few minutes. It is repeated unless a later update shows one.
            appliedMode = SensorMode.PREVIEW.takeUnless { phase == ExercisePhase.ENDED }
            retryAtBootMs = if (phase == ExercisePhase.ENDED) clock.bootMs + WARM_UP_RESTART_DELAY_MS else 0
        }
        if (phase == ExercisePhase.IN_PROGRESS && targetMode == SensorMode.RECORDING && !isExerciseRunning) {
            // A start that timed out has succeeded. A second one would supersede it, and so end the match.
            isWarmingUp = false
            isExerciseRunning = true
            retryAtBootMs = 0
        }
        if (phase == ExercisePhase.IN_PROGRESS) hasReportedProgress = isExerciseRunning
        if (phase != ExercisePhase.ENDED || !hasReportedProgress) return false
        forgetExercise()
        return true
    }

    suspend fun applyMode(mode: SensorMode, permissions: Permissions) {
        if (mode != targetMode) {
            targetMode = mode
            retryAtBootMs = 0
            hasFailure = false
        }
        val isApplied = mode == appliedMode && permissions == appliedPermissions
        if (isApplied || clock.bootMs < retryAtBootMs) return
        hasFailure = !attemptServiceCall("set the sensor mode to $mode") { enterMode(mode, permissions) }
        if (hasFailure) {
            appliedMode = null
            retryAtBootMs = clock.bootMs + RETRY_INTERVAL_MS
        } else {
            appliedMode = mode
            appliedPermissions = permissions
        }
    }

    private suspend fun enterMode(mode: SensorMode, permissions: Permissions) {
        when (mode) {
            SensorMode.OFF -> if (isExerciseRunning || isWarmingUp) endExercise()
            SensorMode.PREVIEW -> warmUp(permissions)
            SensorMode.RECORDING -> if (isExerciseRunning) api.resumeExercise() else startExercise(permissions)
            SensorMode.PAUSED -> if (isExerciseRunning) api.pauseExercise()
        }
    }

    private suspend fun warmUp(permissions: Permissions) {
        forgetExercise()
        val owner = getOwner()
        isOtherAppExercising = owner == ExerciseOwner.OTHER_APP
        // No match is in progress, so an exercise of this app is a remainder.
        if (owner == ExerciseOwner.THIS_APP) api.endExercise()
        val plan = selectExercisePlan(api.getCapabilities(), permissions) ?: return
        api.prepareExercise(plan)
        isWarmingUp = true
    }

    private suspend fun startExercise(permissions: Permissions) {
        val plan = selectExercisePlan(api.getCapabilities(), permissions) ?: return
        api.startExercise(plan)
        isWarmingUp = false
        isExerciseRunning = true
    }

    private suspend fun endExercise() {
        // The call fails for a warm-up that has expired, which needs no retry.
        isWarmingUp = false
        api.endExercise()
    }

    private fun forgetExercise() {
        isExerciseRunning = false
        hasReportedProgress = false
    }

    private suspend fun getOwner(): ExerciseOwner {
        var owner = ExerciseOwner.NONE
        attemptServiceCall("query the current exercise") { owner = api.getOwner() }
        return owner
    }

    companion object {
        const val RETRY_INTERVAL_MS = 15_000L
        const val WARM_UP_RESTART_DELAY_MS = 3000L
    }
}
