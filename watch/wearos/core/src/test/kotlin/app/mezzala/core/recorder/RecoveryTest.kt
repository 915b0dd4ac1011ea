package app.mezzala.core.recorder

import app.mezzala.core.WatchEvent
import app.mezzala.core.recording.Interval
import app.mezzala.core.screens.Screen
import app.mezzala.core.sensors.ExercisePhase
import app.mezzala.core.support.ALL_DENIED
import app.mezzala.core.support.FakeExerciseApi
import app.mezzala.core.support.TestWatch
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertFalse
import kotlin.test.assertNull
import kotlin.test.assertTrue

class RecoveryTest {
    private val watch = TestWatch().apply {
        startMatch()
        play(60)
    }

    @Test
    fun `an exercise that outlived the process continues without a gap`() {
        watch.killProcess()
        watch.playWithoutDelivery(100)

        watch.send(WatchEvent.ServiceRestarted)
        watch.play(10)
        watch.endMatch()

        assertEquals((1..170).toList(), watch.sentRecording.trackPoints.map { it.t })
        assertEquals(1, watch.exercise.calls.count { it == "start" })
    }

    @Test
    fun `a short interruption becomes a pause and recording resumes`() {
        watch.reboot(downtimeSec = 120)

        watch.openApp()
        watch.play(10)
        watch.endMatch()

        assertEquals(listOf(Interval(60, 180)), watch.sentRecording.pauses)
        assertEquals((1..60) + (181..190), watch.sentRecording.trackPoints.map { it.t })
    }

    @Test
    fun `a long interruption saves the match up to its last sample`() {
        watch.reboot(downtimeSec = Recorder.MAX_INTERRUPTION_SEC + 1)

        watch.openApp()

        assertEquals(60, watch.sentRecording.elapsedSec)
    }

    @Test
    fun `the calories of the exercises before and after a reboot are added`() {
        watch.reboot(downtimeSec = 120)

        watch.openApp()
        watch.play(40)
        watch.endMatch()

        assertEquals(100 * FakeExerciseApi.KCAL_PER_SEC, watch.sentRecording.activeKcal)
    }

    @Test
    fun `a restart while paused stays paused`() {
        watch.send(WatchEvent.Pause)
        watch.reboot(downtimeSec = 1800)

        watch.openApp()

        assertTrue(watch.live.isPaused)
        assertEquals("1:00", watch.live.timer)
    }

    @Test
    fun `Resume after a restart while paused starts a new exercise`() {
        watch.send(WatchEvent.Pause)
        watch.reboot(downtimeSec = 1800)
        watch.openApp()

        watch.send(WatchEvent.Resume)
        watch.play(10)
        watch.endMatch()

        assertEquals(1870, watch.sentRecording.trackPoints.last().t)
    }

    @Test
    fun `a second restart after a reboot keeps the timeline`() {
        watch.reboot(downtimeSec = 120)
        watch.openApp()
        watch.play(10)
        watch.killProcess()

        watch.openApp()

        assertEquals("1:10", watch.live.timer)
    }

    @Test
    fun `a clock change while the process is dead does not affect recovery`() {
        watch.killProcess()
        watch.clock.wallMs += 7_200_000

        watch.openApp()

        assertEquals("1:00", watch.live.timer)
    }

    @Test
    fun `a clock change before a reboot does not lengthen the interruption`() {
        watch.clock.wallMs += 7_200_000
        watch.play(1)
        watch.reboot(downtimeSec = 120)

        watch.openApp()
        watch.endMatch()

        assertEquals(listOf(Interval(61, 181)), watch.sentRecording.pauses)
    }

    @Test
    fun `a clock that a reboot has set back does not move the match backwards`() {
        watch.reboot(downtimeSec = 120)
        watch.clock.wallMs = 0

        watch.openApp()
        watch.play(10)

        assertEquals("1:10", watch.live.timer)
    }

    @Test
    fun `an exercise that is ended by another app or by the system saves the match`() {
        watch.playWithoutDelivery(30)

        watch.exercise.finishExercise()
        watch.send()

        assertEquals(90, watch.sentRecording.trackPoints.size)
    }

    @Test
    fun `recovery saves the match instead of ending the workout of another app`() {
        watch.reboot(downtimeSec = 120)
        watch.exercise.isOtherAppExercising = true

        watch.openApp()

        assertEquals(60, watch.sentRecording.elapsedSec)
    }

    @Test
    fun `the late end of a lost exercise does not end the resumed match`() {
        watch.killProcess()
        watch.exercise.finishExercise()
        watch.clock.advance(400)

        watch.openApp()

        assertFalse(watch.live.isPaused)
    }

    @Test
    fun `a crash between End and the save still collects the last batch`() {
        watch.exercise.isEndImmediate = false
        watch.playWithoutDelivery(30)
        watch.endMatch()
        watch.killProcess()

        watch.exercise.isEndImmediate = true
        watch.send(WatchEvent.ServiceRestarted)

        assertEquals(90, watch.sentRecording.trackPoints.size)
    }

    @Test
    fun `a launch by the phone in the background leaves the match for the next foreground launch`() {
        watch.reboot(downtimeSec = 120)

        watch.send(WatchEvent.LinkChanged)

        assertEquals(Screen.Loading, watch.screen)
        assertEquals(ExercisePhase.ENDED, watch.exercise.phase)
    }

    @Test
    fun `a service that is restarted without a match is stopped`() {
        val idleWatch = TestWatch()

        idleWatch.send(WatchEvent.ServiceRestarted)

        assertNull(idleWatch.hardware.ongoingMatches.single())
    }

    @Test
    fun `without any sensor an interruption counts as playing time`() {
        val timerWatch = TestWatch().apply { hardware.permissions = ALL_DENIED }
        timerWatch.startMatch()
        timerWatch.killProcess()
        timerWatch.clock.advance(1800)

        timerWatch.openApp()

        assertEquals("30:00", timerWatch.live.timer)
    }

    @Test
    fun `a saved match is not recovered again`() {
        watch.endMatch()
        watch.killProcess()

        watch.openApp()

        assertEquals("1 match waiting for your phone", watch.start.queueNote)
    }

    @Test
    fun `a restart after three paused hours saves the match`() {
        watch.send(WatchEvent.Pause)
        watch.reboot(downtimeSec = Recorder.MAX_PAUSE_SEC)

        watch.openApp()

        assertEquals(60, watch.sentRecording.elapsedSec)
    }

    @Test
    fun `checkpoints preserve the duration while no sample arrives`() {
        repeat(30) { watch.idle(10) }
        watch.reboot(downtimeSec = 3600)

        watch.openApp()

        assertEquals(360, watch.sentRecording.elapsedSec)
    }
}
