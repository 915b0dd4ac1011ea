package app.mezzala.core.support

import app.mezzala.core.WatchEvent
import app.mezzala.core.sensors.ExerciseApi
import app.mezzala.core.sensors.ExerciseKind
import app.mezzala.core.sensors.ExerciseOwner
import app.mezzala.core.sensors.ExercisePhase
import app.mezzala.core.sensors.ExercisePlan
import app.mezzala.core.sensors.Sensor
import app.mezzala.core.sensors.SensorBatch
import java.io.IOException

/** Buffers measurements until a flush, and reports every change later as an update. */
class FakeExerciseApi : ExerciseApi {
    val pendingUpdates = ArrayDeque<WatchEvent>()
    val calls = mutableListOf<String>()
    var supportedSensors = Sensor.entries.toSet()
    var isFailing = false
    var isOtherAppExercising = false

    /** When false, the test delivers the last batch by calling [finishExercise]. */
    var isEndImmediate = true
    var phase = ExercisePhase.ENDED
        private set

    private var sensors = emptySet<Sensor>()
    private var buffer = SensorBatch()
    private var totalKcal = 0.0
    private var isPaused = false

    override suspend fun getOwner() = when {
        isOtherAppExercising -> ExerciseOwner.OTHER_APP
        phase == ExercisePhase.ENDED -> ExerciseOwner.NONE
        else -> ExerciseOwner.THIS_APP
    }

    override suspend fun getCapabilities() = mapOf(ExerciseKind.SOCCER to supportedSensors)

    override suspend fun prepareExercise(plan: ExercisePlan) = handleCall("prepare") {
        begin(ExercisePhase.PREPARING, plan)
    }

    override suspend fun startExercise(plan: ExercisePlan) = handleCall("start") {
        begin(ExercisePhase.IN_PROGRESS, plan)
    }

    override suspend fun pauseExercise() = handleCall("pause") { isPaused = true }

    override suspend fun resumeExercise() = handleCall("resume") { isPaused = false }

    override suspend fun endExercise() = handleCall("end") {
        if (phase == ExercisePhase.ENDED) throw IOException("No exercise is in progress")
        if (isEndImmediate) finishExercise()
    }

    /** Adds one second of [readings]. As on a watch, they continue during a pause and calories do not. */
    fun measure(readings: SensorBatch) {
        if (phase == ExercisePhase.ENDED) return
        if (!isPaused) totalKcal += KCAL_PER_SEC
        buffer =
            SensorBatch(
                locations = buffer.locations + readings.locations.filter { Sensor.LOCATION in sensors },
                speeds = buffer.speeds + readings.speeds.filter { Sensor.SPEED in sensors },
                heartRates = buffer.heartRates + readings.heartRates.filter { Sensor.HEART_RATE in sensors },
                totalKcal = totalKcal.takeIf { Sensor.CALORIES in sensors },
            )
    }

    fun flush() {
        pendingUpdates += WatchEvent.ExerciseUpdated(phase, buffer)
        buffer = SensorBatch()
    }

    fun finishExercise() {
        phase = ExercisePhase.ENDED
        flush()
    }

    private fun begin(phase: ExercisePhase, plan: ExercisePlan) {
        this.phase = phase
        sensors = plan.sensors
        totalKcal = 0.0
        isPaused = false
        flush()
    }

    private fun handleCall(name: String, operation: () -> Unit) {
        calls += name
        if (isFailing) throw IOException("Health Services refused $name")
        operation()
    }

    companion object {
        const val KCAL_PER_SEC = 0.25
    }
}
