package app.mezzala.core.recorder

import app.mezzala.core.Haptic
import app.mezzala.core.WatchEvent
import app.mezzala.core.screens.LivePrompt
import app.mezzala.core.support.SCREEN_OFF_BATCH_SEC
import app.mezzala.core.support.TestWatch
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertNotNull
import kotlin.test.assertNull

class TimeLimitsTest {
    private val watch = TestWatch().apply {
        startMatch()
        play(60)
    }

    @Test
    fun `standing still does not pause the match`() {
        watch.player.constantSpeedMs = 0.0

        watch.play(600, SCREEN_OFF_BATCH_SEC)

        assertEquals("11:00", watch.live.timer)
    }

    @Test
    fun `the timer excludes a pause`() {
        watch.send(WatchEvent.Pause)
        watch.idle(300)
        watch.send(WatchEvent.Resume)
        watch.play(5)

        assertEquals("1:05", watch.live.timer)
    }

    @Test
    fun `End during a pause ends the match where the pause began`() {
        watch.send(WatchEvent.Pause)
        watch.idle(300)

        watch.endMatch()

        assertEquals(60, watch.sentRecording.elapsedSec)
        assertEquals(emptyList(), watch.sentRecording.pauses)
    }

    @Test
    fun `a pause prompts at 60 minutes and not before`() {
        watch.send(WatchEvent.Pause)

        watch.idle(3599)
        assertNull(watch.live.prompt)

        watch.idle(1)
        assertEquals(LivePrompt.LONG_PAUSE, watch.live.prompt)
    }

    @Test
    fun `a dismissed pause prompt does not return during the same pause`() {
        watch.send(WatchEvent.Pause)
        watch.idle(3600)

        watch.send(WatchEvent.DismissPrompt)
        watch.idle(600)

        assertNull(watch.live.prompt)
        assertEquals(1, watch.hardware.haptics.count { it == Haptic.PROMPT })
    }

    @Test
    fun `the alarm wakes a sleeping watch for the pause prompt and then for the pause limit`() {
        watch.send(WatchEvent.Pause)
        val pausedAtBootMs = watch.clock.bootMs

        watch.idle(3600)

        val wakeUpDelaysMs = watch.hardware.ongoingMatches.takeLast(2).map {
            assertNotNull(it).wakeUpAtBootMs - pausedAtBootMs
        }
        assertEquals(listOf(3_600_000L, 10_800_000L), wakeUpDelaysMs)
    }

    @Test
    fun `a pause of 3 hours saves the match up to where the pause began`() {
        watch.send(WatchEvent.Pause)

        watch.idle(3 * 3600)

        assertEquals(60, watch.sentRecording.elapsedSec)
    }

    @Test
    fun `Resume after the pause limit does not continue the match`() {
        watch.send(WatchEvent.Pause)
        watch.clock.advance(4 * 3600)

        watch.send(WatchEvent.Resume)

        assertEquals(60, watch.sentRecording.elapsedSec)
    }

    @Test
    fun `recording stops and saves at 12 hours`() {
        watch.play(12 * 3600 + 90, SCREEN_OFF_BATCH_SEC)

        assertEquals(12 * 3600, watch.sentRecording.elapsedSec)
        assertEquals(12 * 3600, watch.sentRecording.trackPoints.last().t)
    }

    @Test
    fun `a clock change affects neither the duration nor the samples`() {
        watch.clock.wallMs -= 3_600_000

        watch.play(60)
        watch.endMatch()

        assertEquals(120, watch.sentRecording.elapsedSec)
        assertEquals((1..120).toList(), watch.sentRecording.trackPoints.map { it.t })
    }

    @Test
    fun `a pause shorter than a second is not recorded`() {
        watch.send(WatchEvent.Pause)
        watch.send(WatchEvent.Resume)

        watch.endMatch()

        assertEquals(emptyList(), watch.sentRecording.pauses)
    }

    @Test
    fun `a second Start does not replace the match`() {
        watch.send(WatchEvent.Start)

        assertEquals("1:00", watch.live.timer)
    }
}
