package app.mezzala.core.screens

import app.mezzala.core.Haptic
import app.mezzala.core.WatchEvent
import app.mezzala.core.sensors.GpsAvailability
import app.mezzala.core.support.TestWatch
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertNotNull
import kotlin.test.assertNull

class LiveStateTest {
    private val watch = TestWatch().apply {
        player.constantSpeedMs = 3.0
        startMatch()
    }

    @Test
    fun `shows the timer, distance, speed and heart rate`() {
        watch.play(101)

        assertEquals(LiveState("1:41", "1:--", "0.30", "10.8", "150", false, null, null), watch.live)
    }

    @Test
    fun `shows placeholders and a warning before the first fix`() {
        assertEquals(LiveState("0:00", "0:--", "--", "--", "--", false, "Finding GPS", null), watch.live)
    }

    @Test
    fun `a batch that is not yet delivered is not reported as lost GPS`() {
        watch.send(WatchEvent.GpsAvailabilityChanged(GpsAvailability.ACQUIRED))
        watch.play(10)

        watch.idle(100)

        assertEquals("--", watch.live.speedKmh)
        assertNull(watch.live.warning)
    }

    @Test
    fun `the live distance excludes movement during a pause and equals the summary`() {
        watch.play(101)
        watch.send(WatchEvent.Pause)
        watch.play(30)
        watch.send(WatchEvent.Resume)
        watch.play(101)
        val liveDistanceKm = watch.live.distanceKm

        watch.endMatch()

        assertEquals("0.60", liveDistanceKm)
        assertEquals("0.60", watch.summary.totals.first().value)
    }

    @Test
    fun `End asks for confirmation`() {
        watch.send(WatchEvent.RequestEnd)

        assertEquals(LivePrompt.CONFIRM_END, watch.live.prompt)
    }

    @Test
    fun `an unanswered End confirmation closes and can no longer end the match`() {
        watch.send(WatchEvent.RequestEnd)

        watch.play(PromptTracker.END_CONFIRMATION_TIMEOUT_SEC)
        watch.send(WatchEvent.ConfirmPrompt)

        assertNull(watch.live.prompt)
    }

    @Test
    fun `each control plays its haptic`() {
        watch.send(WatchEvent.Pause)
        watch.send(WatchEvent.Resume)
        watch.endMatch()

        assertEquals(listOf(Haptic.START, Haptic.PAUSE, Haptic.RESUME, Haptic.END), watch.hardware.haptics)
    }

    @Test
    fun `the stopwatch of the ongoing activity excludes pauses`() {
        watch.play(60)
        watch.send(WatchEvent.Pause)
        watch.idle(300)
        watch.send(WatchEvent.Resume)

        val ongoingMatch = assertNotNull(watch.hardware.ongoingMatches.last())

        assertEquals(60_000, watch.clock.bootMs - ongoingMatch.timerOriginBootMs)
    }

    @Test
    fun `samples do not update the foreground service`() {
        val updateCount = watch.hardware.ongoingMatches.size

        watch.play(60)

        assertEquals(updateCount, watch.hardware.ongoingMatches.size)
    }

    @Test
    fun `the foreground service stops when the match is saved`() {
        watch.endMatch()

        assertNull(watch.hardware.ongoingMatches.last())
    }

    @Test
    fun `the stopwatch of the ongoing activity stays stopped after a reboot during a pause`() {
        watch.play(60)
        watch.send(WatchEvent.Pause)

        watch.reboot(downtimeSec = 300)
        watch.openApp()

        assertEquals(60_000, watch.hardware.ongoingMatches.last()?.stoppedTimerMs)
    }

    @Test
    fun `returning to the foreground during a match does not wait for the Data Layer`() {
        val callCount = watch.link.callCount

        watch.openApp()

        assertEquals(callCount, watch.link.callCount)
    }
}
