package app.mezzala.core.sensors

import app.mezzala.core.support.ALL_DENIED
import app.mezzala.core.support.ALL_GRANTED
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertNull

class ExercisePlanTest {
    private val allSensors = Sensor.entries.toSet()

    private fun selectPlan(soccerSensors: Set<Sensor>, permissions: Permissions = ALL_GRANTED) =
        selectExercisePlan(mapOf(ExerciseKind.RUNNING to allSensors, ExerciseKind.SOCCER to soccerSensors), permissions)

    @Test
    fun `soccer is selected when it supports location and speed`() {
        val soccerSensors = setOf(Sensor.LOCATION, Sensor.SPEED, Sensor.HEART_RATE)

        assertEquals(ExercisePlan(ExerciseKind.SOCCER, soccerSensors), selectPlan(soccerSensors))
    }

    @Test
    fun `running is selected when soccer lacks location`() {
        assertEquals(ExerciseKind.RUNNING, selectPlan(allSensors - Sensor.LOCATION)?.kind)
    }

    @Test
    fun `running is selected when soccer lacks speed`() {
        assertEquals(ExerciseKind.RUNNING, selectPlan(allSensors - Sensor.SPEED)?.kind)
    }

    @Test
    fun `with location denied soccer records heart rate and calories`() {
        val healthSensors = setOf(Sensor.HEART_RATE, Sensor.CALORIES)

        assertEquals(
            ExercisePlan(ExerciseKind.SOCCER, healthSensors),
            selectPlan(healthSensors, ALL_GRANTED.copy(location = false)),
        )
    }

    @Test
    fun `with health denied neither heart rate nor calories are requested`() {
        assertEquals(
            setOf(Sensor.LOCATION, Sensor.SPEED),
            selectPlan(allSensors, ALL_GRANTED.copy(health = false))?.sensors,
        )
    }

    @Test
    fun `with physical activity denied neither speed nor calories are requested`() {
        assertEquals(
            setOf(Sensor.LOCATION, Sensor.HEART_RATE),
            selectPlan(allSensors, ALL_GRANTED.copy(activity = false))?.sensors,
        )
    }

    @Test
    fun `there is no plan without a permitted sensor`() {
        assertNull(selectPlan(allSensors, ALL_DENIED))
    }
}
