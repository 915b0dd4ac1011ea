package app.mezzala.core.screens

import app.mezzala.core.recording.Sport
import app.mezzala.core.sensors.GpsState
import app.mezzala.core.sensors.Permissions

data class StartState(
    val sport: Sport,
    val gps: GpsState,
    private val bpm: Int?,
    private val permissions: Permissions,
    private val hasProfile: Boolean,
    private val hasStorageFailure: Boolean,
    private val hasSensorFailure: Boolean,
    private val isOtherAppExercising: Boolean,
    private val waitingMatchCount: Int,
) : Screen {
    val canStart: Boolean get() = hasProfile
    val heartRate: String get() = if (permissions.health) formatCount(bpm) else "Off"
    val hasDeniedPermission: Boolean get() = !permissions.location || !permissions.health || !permissions.activity

    /** The most important reason why the match cannot start, or will lack data. */
    val warning: String?
        get() = when {
            !hasProfile -> "Set your profile on the phone"
            hasStorageFailure -> "Can’t save a match. Free up storage on your watch"
            isOtherAppExercising -> "Another workout is running. Start will end it"
            hasSensorFailure -> "The sensors aren’t responding. Trying again"
            gps == GpsState.OFF && !permissions.health -> "Location and Health are off. Only time is recorded"
            gps == GpsState.OFF -> "Location is off. No distance or speed"
            gps == GpsState.PHONE -> "Using your phone’s GPS. Turn off Bluetooth first"
            gps != GpsState.READY -> "You can start. Distance counts once GPS is ready"
            !permissions.health -> "Health is off. No heart rate or calories"
            !permissions.activity -> "Physical activity is off. Speed is estimated"
            else -> null
        }

    val queueNote: String?
        get() = when (waitingMatchCount) {
            0 -> null
            1 -> "1 match waiting for your phone"
            else -> "$waitingMatchCount matches waiting for your phone"
        }
}
