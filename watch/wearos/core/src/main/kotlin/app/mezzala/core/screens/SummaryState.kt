package app.mezzala.core.screens

import app.mezzala.core.metrics.MatchFigures
import app.mezzala.core.metrics.MinuteStat
import app.mezzala.core.metrics.Movement
import app.mezzala.core.recording.roundHalfUp

enum class Delivery(val label: String) {
    UNSAVED("Not saved yet. Free up storage on your watch"),
    QUEUED("Saved. Sends when your phone is near"),
    SENT("Sent to your phone"),
}

data class Figure(val value: String, val label: String)

data class SummaryState(
    val score: Int?,
    /** Says why the score is an indoor estimate, is missing or is doubtful. */
    val scoreNote: String?,
    /** The three figures beside the score. */
    val totals: List<Figure>,
    /** The figures below Done. */
    val details: List<Figure>,
    /** The distance of each minute as a fraction of the longest. Empty without any distance. */
    val minuteBars: List<Float>,
    val playedText: String,
    val delivery: Delivery,
) : Screen

internal fun createSummaryState(figures: MatchFigures, isLocationGranted: Boolean, delivery: Delivery): SummaryState {
    val healthFigures =
        listOf(
            Figure(formatCount(figures.heartRate?.avgHr), "avg bpm"),
            Figure(formatCount(figures.heartRate?.maxHr), "max bpm"),
            Figure(formatCount(figures.activeKcal?.roundHalfUp()?.toInt()), "kcal"),
        )
    return SummaryState(
        score = figures.energyScore,
        scoreNote = when {
            !figures.isIndoor -> figures.indoorReason?.let { "GPS was poor. You can mark it indoor on your phone" }
            figures.energyScore == null -> "No score: no GPS or heart rate"
            isLocationGranted -> "Indoor estimate: no GPS signal"
            else -> "Indoor estimate: location is off"
        },
        totals = if (figures.isIndoor) healthFigures else figures.movement.formatTotals(),
        details = if (figures.isIndoor) emptyList() else healthFigures + figures.movement.formatDetails(),
        minuteBars = figures.minuteStats.toBars(),
        playedText = "${formatDuration(figures.durationSec)} played",
        delivery = delivery,
    )
}

private fun List<MinuteStat>.toBars(): List<Float> {
    val longestMinuteM = maxOf { it.distanceM }
    return if (longestMinuteM > 0) map { (it.distanceM / longestMinuteM).toFloat() } else emptyList()
}

private fun Movement.formatTotals(): List<Figure> = listOf(
    Figure(formatKilometres(distanceM), "km"),
    Figure(formatSpeed(topSpeedKmh), if (isSpeedEstimated) "km/h est." else "km/h"),
    Figure(formatCount(sprintCount), if (sprintCount == 1) "sprint" else "sprints"),
)

private fun Movement.formatDetails(): List<Figure> = listOf(
    Figure(formatCount(hsrCount), "high-speed runs"),
    Figure(formatKilometres(hsrDistanceM), "km at high speed"),
    Figure(formatCount(accelCount), "accelerations"),
    Figure(formatCount(decelCount), "decelerations"),
    Figure(formatCount(directionChanges), "direction changes"),
)
