package app.mezzala.core.sensors

enum class Sensor { LOCATION, SPEED, HEART_RATE, CALORIES }

/** In order of preference: the type selects the watch's calorie model. */
enum class ExerciseKind { SOCCER, RUNNING }

data class ExercisePlan(val kind: ExerciseKind, val sensors: Set<Sensor>)

/**
 * Selects the exercise type and the sensors that are both permitted and supported. No watch is
 * required to offer location or speed for soccer, and either matters more than the calorie model.
 * Returns null when there is no such sensor, because Health Services reads an empty set as "all".
 */
internal fun selectExercisePlan(capabilities: Map<ExerciseKind, Set<Sensor>>, permissions: Permissions): ExercisePlan? {
    val permittedSensors =
        setOfNotNull(
            Sensor.LOCATION.takeIf { permissions.location },
            Sensor.SPEED.takeIf { permissions.location && permissions.activity },
            Sensor.HEART_RATE.takeIf { permissions.health },
            Sensor.CALORIES.takeIf { permissions.health && permissions.activity },
        )
    return capabilities
        .map { (kind, supportedSensors) -> ExercisePlan(kind, supportedSensors intersect permittedSensors) }
        .filter { it.sensors.isNotEmpty() }
        .minWithOrNull(compareBy({ Sensor.LOCATION !in it.sensors }, { Sensor.SPEED !in it.sensors }, { it.kind }))
}
