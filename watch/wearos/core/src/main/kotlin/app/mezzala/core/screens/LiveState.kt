package app.mezzala.core.screens

import app.mezzala.core.recorder.Phase
import app.mezzala.core.recorder.Recorder
import app.mezzala.core.sensors.GpsState

/** A question that covers the Live screen. Both offer to end the match. */
enum class LivePrompt(val title: String) {
    CONFIRM_END("End the match?"),
    LONG_PAUSE("Paused for an hour. End the match?"),
}

data class LiveState(
    val timer: String,
    /** For the ambient display, which is redrawn about once a minute. */
    val minuteTimer: String,
    val distanceKm: String,
    val speedKmh: String,
    val heartRate: String,
    val isPaused: Boolean,
    val warning: String?,
    val prompt: LivePrompt?,
) : Screen

internal fun createLiveState(
    recorder: Recorder,
    prompt: LivePrompt?,
    gps: GpsState,
    hasSensorFailure: Boolean,
): LiveState {
    val figures = recorder.log.liveFigures
    val isPaused = recorder.phase is Phase.Paused
    val speedKmh = if (isPaused) null else figures.getSpeedKmh(recorder.elapsedSec)
    return LiveState(
        timer = formatDuration(recorder.durationSec),
        minuteTimer = "${recorder.durationSec / 60}:$MISSING_VALUE_TEXT",
        distanceKm = formatKilometres(figures.distanceM),
        speedKmh = formatSpeed(speedKmh),
        heartRate = formatCount(figures.getBpm(recorder.elapsedSec)),
        isPaused = isPaused,
        warning = when {
            recorder.hasWriteFailure -> "Storage is full"

            isPaused -> null

            hasSensorFailure -> "No sensor data"

            // Old samples alone do not prove a lost signal, because batches arrive minutes late.
            speedKmh == null && gps in setOf(GpsState.SEARCHING, GpsState.WEAK) -> gps.label

            else -> null
        },
        prompt = prompt,
    )
}
