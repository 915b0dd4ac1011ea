package app.mezzala.core.storage

import app.mezzala.core.WatchEvent
import app.mezzala.core.screens.Delivery
import app.mezzala.core.support.TestWatch
import kotlin.test.Test
import kotlin.test.assertEquals

class StorageFailureTest {
    private val watch = TestWatch()

    private fun endMatchWithFullOutbox() {
        watch.startMatch()
        watch.play(30)
        watch.outboxStore.isFull = true
        watch.endMatch()
    }

    @Test
    fun `Start is refused when the journal cannot be written`() {
        watch.stateStore.isFull = true

        watch.startMatch()

        assertEquals("Can’t save a match. Free up storage on your watch", watch.start.warning)
    }

    @Test
    fun `a journal that cannot be read is not replaced by a new match`() {
        watch.startMatch()
        watch.play(30)
        watch.killProcess()
        watch.stateStore.isUnreadable = true
        watch.startMatch()

        watch.stateStore.isUnreadable = false
        watch.send(WatchEvent.Start)

        assertEquals("0:30", watch.live.timer)
    }

    @Test
    fun `a failed write is shown on Live`() {
        watch.startMatch()
        watch.stateStore.isFull = true

        watch.play(1)

        assertEquals("Storage is full", watch.live.warning)
    }

    @Test
    fun `samples whose write failed reach the journal with the next write`() {
        watch.startMatch()
        watch.stateStore.isFull = true
        watch.play(10)
        watch.stateStore.isFull = false
        watch.play(1)

        watch.reboot(downtimeSec = 3600)
        watch.openApp()

        assertEquals((1..11).toList(), watch.sentRecording.trackPoints.map { it.t })
    }

    @Test
    fun `Summary stays open while the match cannot be saved`() {
        endMatchWithFullOutbox()

        watch.send(WatchEvent.CloseSummary)

        assertEquals(Delivery.UNSAVED, watch.summary.delivery)
    }

    @Test
    fun `Try again saves the match once there is space`() {
        endMatchWithFullOutbox()
        watch.outboxStore.isFull = false

        watch.send(WatchEvent.CloseSummary)

        assertEquals(Delivery.QUEUED, watch.summary.delivery)
        assertEquals(30, watch.sentRecording.elapsedSec)
    }

    @Test
    fun `an unsaved match is saved from its journal at the next launch`() {
        endMatchWithFullOutbox()
        watch.outboxStore.isFull = false

        watch.killProcess()
        watch.openApp()

        assertEquals(30, watch.sentRecording.trackPoints.size)
    }
}
