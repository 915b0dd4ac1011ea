package app.mezzala.core.sensors

import app.mezzala.core.WatchEvent
import app.mezzala.core.recorder.Journal
import app.mezzala.core.support.ALL_DENIED
import app.mezzala.core.support.ALL_GRANTED
import app.mezzala.core.support.TestWatch
import kotlinx.coroutines.runBlocking
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertFalse
import kotlin.test.assertNull
import kotlin.test.assertTrue

class ExerciseDriverTest {
    private val watch = TestWatch()

    @Test
    fun `the exercise follows the match`() {
        watch.startMatch()
        watch.send(WatchEvent.Pause)
        watch.send(WatchEvent.Resume)
        watch.endMatch()

        assertEquals(listOf("prepare", "start", "pause", "resume", "end"), watch.exercise.calls)
    }

    @Test
    fun `leaving the Start screen ends the warm-up`() {
        watch.openApp()

        watch.send(WatchEvent.ForegroundChanged(false))

        assertEquals(ExercisePhase.ENDED, watch.exercise.phase)
    }

    @Test
    fun `an expired warm-up is repeated while Start is visible`() {
        watch.openApp()
        watch.exercise.finishExercise()
        watch.send()

        watch.idle((ExerciseDriver.WARM_UP_RESTART_DELAY_MS / 1000).toInt())

        assertEquals(ExercisePhase.PREPARING, watch.exercise.phase)
    }

    @Test
    fun `a newly granted permission restarts the warm-up exactly once`() {
        watch.hardware.permissions = ALL_GRANTED.copy(location = false)
        watch.openApp()

        watch.hardware.permissions = ALL_GRANTED
        repeat(10) { watch.idle(1) }

        assertEquals(listOf("prepare", "end", "prepare"), watch.exercise.calls)
    }

    @Test
    fun `a refused exercise is shown on Live while the timer runs`() {
        watch.exercise.isFailing = true

        watch.startMatch()
        watch.idle(5)

        assertEquals("No sensor data", watch.live.warning)
        assertEquals("0:05", watch.live.timer)
    }

    @Test
    fun `a refused exercise is retried after the retry interval`() {
        watch.exercise.isFailing = true
        watch.startMatch()

        watch.exercise.isFailing = false
        watch.play((ExerciseDriver.RETRY_INTERVAL_MS / 1000).toInt())

        assertEquals(listOf("prepare", "start", "start"), watch.exercise.calls)
        assertEquals(ExercisePhase.IN_PROGRESS, watch.exercise.phase)
    }

    @Test
    fun `with every permission denied only the duration is recorded`() {
        watch.hardware.permissions = ALL_DENIED

        watch.startMatch()
        watch.play(90)
        watch.endMatch()

        assertEquals(emptyList(), watch.exercise.calls)
        assertEquals("1:30 played", watch.summary.playedText)
    }

    @Test
    fun `an exercise without a journal is ended`() {
        watch.startMatch()
        watch.stateStore.deleteFile(Journal.FILE_NAME)
        watch.killProcess()

        watch.send(WatchEvent.ServiceRestarted)

        assertEquals(ExercisePhase.ENDED, watch.exercise.phase)
    }

    @Test
    fun `a permission that is granted during a match without sensors starts the exercise`() {
        watch.hardware.permissions = ALL_DENIED
        watch.startMatch()

        watch.hardware.permissions = ALL_GRANTED
        watch.play(10)
        watch.endMatch()

        assertEquals((2..10).toList(), watch.sentRecording.trackPoints.map { it.t })
        assertTrue(watch.sentRecording.locationGranted)
    }

    @Test
    fun `a start that succeeds after its timeout is not repeated`() {
        watch.exercise.isFailing = true
        watch.startMatch()
        watch.exercise.isFailing = false

        runBlocking { watch.exercise.startExercise(ExercisePlan(ExerciseKind.SOCCER, Sensor.entries.toSet())) }
        watch.exercise.calls.clear()
        watch.play(60)

        assertFalse("start" in watch.exercise.calls)
        assertNull(watch.live.warning)
    }
}
