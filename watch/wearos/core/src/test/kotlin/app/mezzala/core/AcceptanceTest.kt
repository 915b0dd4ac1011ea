package app.mezzala.core

import app.mezzala.core.screens.Figure
import app.mezzala.core.support.TestWatch
import app.mezzala.core.support.replayOutdoorMatch
import kotlin.test.Test
import kotlin.test.assertContains
import kotlin.test.assertEquals
import kotlin.test.assertFalse
import kotlin.test.assertNotNull

class AcceptanceTest {
    @Test
    fun `acceptance check 1 - without a profile Start is disabled and says why`() {
        val watch = TestWatch(profile = null)

        watch.startMatch()

        assertFalse(watch.start.canStart)
        assertEquals("Set your profile on the phone", watch.start.warning)
    }

    @Test
    fun `acceptance check 2 - twenty minutes with the screen off give a route, 20 minute rows and a score`() {
        val watch = replayOutdoorMatch()

        assertEquals(1200, watch.sentRecording.elapsedSec)
        assertEquals((1..1200).toList(), watch.sentRecording.trackPoints.map { it.t })
        assertEquals(
            listOf(Figure("2.84", "km"), Figure("28.1", "km/h"), Figure("20", "sprints")),
            watch.summary.totals,
        )
        assertEquals(20, watch.summary.minuteBars.size)
        assertContains(0..100, assertNotNull(watch.summary.score))
    }
}
