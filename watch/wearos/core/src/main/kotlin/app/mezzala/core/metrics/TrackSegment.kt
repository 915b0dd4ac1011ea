package app.mezzala.core.metrics

import app.mezzala.core.recording.Gender
import app.mezzala.core.recording.TrackPoint

/**
 * Kept points without a pause or a position shift between them, and the events among them.
 * Event times are elapsed seconds; subtracting [pausedSec] gives active time.
 */
internal class TrackSegment(val points: List<TrackPoint>, val pausedSec: Int, gender: Gender) {
    val velocities: List<Velocity> = calculateVelocities(points)

    private val curves = interpolateVelocities(velocities)

    val highSpeedRuns: List<Effort> = curves.flatMap { it.detectEfforts(gender.hsrKmh) }
    val sprintTimes: List<Double> = curves.flatMap { it.detectSprints(gender.sprintKmh) }
    val accelTimes: List<Double> = curves.flatMap { it.detectSpeedChanges(sign = 1) }
    val decelTimes: List<Double> = curves.flatMap { it.detectSpeedChanges(sign = -1) }
    val directionChangeTimes: List<Double> = curves.flatMap { it.detectDirectionChanges() }
}
