package app.mezzala.core.screens

import app.mezzala.core.recording.roundHalfUp
import java.util.Locale

const val MISSING_VALUE_TEXT = "--"

/** Minutes and seconds, as a match clock shows them: 5799 is "96:39". */
internal fun formatDuration(seconds: Int): String = "%d:%02d".format(Locale.ROOT, seconds / 60, seconds % 60)

internal fun formatKilometres(metres: Double?): String =
    metres?.let { "%.2f".format(Locale.ROOT, (it / 1000).roundHalfUp(100)) } ?: MISSING_VALUE_TEXT

internal fun formatSpeed(kmh: Double?): String =
    kmh?.let { "%.1f".format(Locale.ROOT, it.roundHalfUp(10)) } ?: MISSING_VALUE_TEXT

internal fun formatCount(count: Int?): String = count?.toString() ?: MISSING_VALUE_TEXT
