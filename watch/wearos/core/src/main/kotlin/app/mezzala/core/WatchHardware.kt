package app.mezzala.core

import app.mezzala.core.sensors.Permissions

enum class Haptic { START, PAUSE, RESUME, END, PROMPT, FAILURE }

/** What the system needs while a match is in progress. Times are in milliseconds since boot. */
data class OngoingMatch(
    /** The instant at which a stopwatch that shows the playing time would have started. */
    val timerOriginBootMs: Long,
    /** The playing time while the timer is stopped, and null while it runs. */
    val stoppedTimerMs: Long?,
    /** Replaces the notification's usual text. */
    val alert: String?,
    /** A sleeping watch runs no timer, so an alarm must send [WatchEvent.Tick] at this time. */
    val wakeUpAtBootMs: Long,
)

interface WatchHardware {
    val permissions: Permissions

    /** Starts, updates or (for null) stops the foreground service, its notification and the alarm. */
    fun setOngoingMatch(match: OngoingMatch?)

    fun playHaptic(haptic: Haptic)
}
