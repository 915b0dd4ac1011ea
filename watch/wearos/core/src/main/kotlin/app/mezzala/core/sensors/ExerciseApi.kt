package app.mezzala.core.sensors

/** A watch runs one exercise at a time, and that exercise can outlive its app's process. */
enum class ExerciseOwner { NONE, THIS_APP, OTHER_APP }

/** [IN_PROGRESS] includes a paused exercise. During [ENDING] the sensors are still being flushed. */
enum class ExercisePhase { PREPARING, IN_PROGRESS, ENDING, ENDED }

/** Health Services. A failed call throws an `IOException`. Updates arrive as `WatchEvent`s. */
interface ExerciseApi {
    suspend fun getOwner(): ExerciseOwner

    suspend fun getCapabilities(): Map<ExerciseKind, Set<Sensor>>

    /** Warms up location and heart rate. */
    suspend fun prepareExercise(plan: ExercisePlan)

    suspend fun startExercise(plan: ExercisePlan)

    suspend fun pauseExercise()

    suspend fun resumeExercise()

    /** Ends a warm-up or an exercise. The last batch arrives after this call returns. */
    suspend fun endExercise()
}
