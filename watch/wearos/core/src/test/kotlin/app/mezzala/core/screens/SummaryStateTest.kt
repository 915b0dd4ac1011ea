package app.mezzala.core.screens

import app.mezzala.core.WatchEvent
import app.mezzala.core.support.ALL_DENIED
import app.mezzala.core.support.ALL_GRANTED
import app.mezzala.core.support.TestWatch
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertFalse
import kotlin.test.assertNull
import kotlin.test.assertTrue

class SummaryStateTest {
    private val watch = TestWatch()

    private fun playMatch() {
        watch.startMatch()
        watch.play(120)
        watch.endMatch()
    }

    @Test
    fun `location denied gives an indoor estimate from the heart rate`() {
        watch.hardware.permissions = ALL_GRANTED.copy(location = false)

        playMatch()

        assertEquals(61, watch.summary.score)
        assertEquals("Indoor estimate: location is off", watch.summary.scoreNote)
        assertEquals(listOf("150", "150", "30"), watch.summary.totals.map { it.value })
    }

    @Test
    fun `a match without a kept point is an indoor estimate`() {
        watch.player.accuracyM = 35.0

        playMatch()

        assertEquals("Indoor estimate: no GPS signal", watch.summary.scoreNote)
    }

    @Test
    fun `a stationary track suggests the indoor flag`() {
        watch.player.constantSpeedMs = 0.0

        playMatch()

        assertEquals("GPS was poor. You can mark it indoor on your phone", watch.summary.scoreNote)
    }

    @Test
    fun `minute bars are fractions of the longest minute`() {
        watch.startMatch()
        for (speedMs in listOf(0.0, 1.0, 2.0)) {
            watch.player.constantSpeedMs = speedMs
            watch.play(60)
        }

        watch.endMatch()

        assertEquals(listOf(0f, 0.5f, 1f), watch.summary.minuteBars)
    }

    @Test
    fun `health denied leaves heart rate and calories empty`() {
        watch.hardware.permissions = ALL_GRANTED.copy(health = false)

        playMatch()

        assertEquals(listOf("--", "--", "--"), watch.summary.details.take(3).map { it.value })
        assertFalse(watch.sentRecording.healthGranted)
    }

    @Test
    fun `neither GPS nor heart rate gives no score`() {
        watch.hardware.permissions = ALL_DENIED

        playMatch()

        assertNull(watch.summary.score)
        assertEquals("No score: no GPS or heart rate", watch.summary.scoreNote)
    }

    @Test
    fun `Done returns to Start`() {
        playMatch()

        watch.send(WatchEvent.CloseSummary)

        assertTrue(watch.start.canStart)
    }
}
