package app.mezzala.core

import app.mezzala.core.recording.Sport
import app.mezzala.core.sensors.ExercisePhase
import app.mezzala.core.sensors.GpsAvailability
import app.mezzala.core.sensors.SensorBatch

/** Every input of [WatchController]. */
sealed interface WatchEvent {
    data class SelectSport(val sport: Sport) : WatchEvent

    data object Start : WatchEvent

    data object Pause : WatchEvent

    data object Resume : WatchEvent

    data object RequestEnd : WatchEvent

    data object ConfirmPrompt : WatchEvent

    data object DismissPrompt : WatchEvent

    /** Done on Summary, or Try again while the match is unsaved. */
    data object CloseSummary : WatchEvent

    /** Time has passed, or a permission may have changed. */
    data object Tick : WatchEvent

    data class ForegroundChanged(val isForeground: Boolean) : WatchEvent

    /** The system restarted the foreground service after the process had died. */
    data object ServiceRestarted : WatchEvent

    data class ExerciseUpdated(val phase: ExercisePhase, val batch: SensorBatch) : WatchEvent

    data class GpsAvailabilityChanged(val availability: GpsAvailability) : WatchEvent

    /** The phone has written a profile, a receipt or an acknowledgement. */
    data object LinkChanged : WatchEvent
}
