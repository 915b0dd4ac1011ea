package app.mezzala.core

import app.mezzala.core.support.TestWatch
import kotlinx.coroutines.cancelChildren
import kotlinx.coroutines.runBlocking
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertNull
import kotlin.test.assertTrue

class EventLoopTest {
    private val watch = TestWatch()

    @Test
    fun `handles events in the order of their dispatch`() {
        runBlocking {
            val loop = EventLoop(watch.controller, this)
            val events = listOf(WatchEvent.ForegroundChanged(true), WatchEvent.Start, WatchEvent.Pause)

            events.map(loop::dispatch).last().join()
            coroutineContext.cancelChildren()
        }

        assertTrue(watch.live.isPaused)
    }

    @Test
    fun `the next tick is at the next whole second of the match`() {
        watch.startMatch()

        watch.clock.bootMs += 1300

        assertEquals(700, watch.controller.tickDelayMs)
    }

    @Test
    fun `there is no tick in the background without a match`() {
        watch.openApp()

        watch.send(WatchEvent.ForegroundChanged(false))

        assertNull(watch.controller.tickDelayMs)
    }
}
