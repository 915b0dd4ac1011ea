package app.mezzala.core.transfer

import app.mezzala.core.WatchEvent
import app.mezzala.core.screens.Delivery
import app.mezzala.core.support.TestWatch
import kotlin.test.Test
import kotlin.test.assertEquals

class TransferQueueTest {
    private val watch = TestWatch()

    @Test
    fun `several matches wait for an unreachable phone, each as its own asset`() {
        val matchIds = List(3) { watch.recordMatch() }

        assertEquals(matchIds, watch.link.assets.keys.toList())
        assertEquals("3 matches waiting for your phone", watch.start.queueNote)
    }

    @Test
    fun `Summary changes from queued to sent when the phone has the match`() {
        watch.startMatch()
        watch.endMatch()
        assertEquals(Delivery.QUEUED, watch.summary.delivery)

        watch.link.receipts += watch.sentRecording.id
        watch.send(WatchEvent.LinkChanged)

        assertEquals(Delivery.SENT, watch.summary.delivery)
    }

    @Test
    fun `a receipt does not delete the match`() {
        val matchId = watch.recordMatch()

        watch.link.receipts += matchId
        watch.send(WatchEvent.LinkChanged)

        assertEquals(listOf("$matchId.json.gz"), watch.outboxStore.listFiles())
        assertEquals(setOf(matchId), watch.link.assets.keys)
    }

    @Test
    fun `an acknowledgement deletes only its own match`() {
        val (firstId, secondId) = List(2) { watch.recordMatch() }

        watch.link.acknowledgements += firstId
        watch.send(WatchEvent.LinkChanged)

        assertEquals(listOf("$secondId.json.gz"), watch.outboxStore.listFiles())
        assertEquals(setOf(secondId), watch.link.assets.keys)
    }

    @Test
    fun `a match whose acknowledgement was lost is sent again after the resend interval`() {
        watch.link.receipts += watch.recordMatch()
        watch.send(WatchEvent.LinkChanged)

        watch.idle((TransferQueue.RESEND_INTERVAL_MS / 1000).toInt() - 1)
        assertEquals(1, watch.link.sendCount)

        watch.idle(1)
        assertEquals(2, watch.link.sendCount)
    }

    @Test
    fun `an unacknowledged match is sent again at the next launch`() {
        watch.recordMatch()
        val sentJson = watch.sentJson
        watch.link.assets.clear()

        watch.killProcess()
        watch.openApp()

        assertEquals(sentJson, watch.sentJson)
    }

    @Test
    fun `a match that was acknowledged while the app was closed is not sent again`() {
        watch.link.acknowledgements += watch.recordMatch()

        watch.killProcess()
        watch.openApp()

        assertEquals(1, watch.link.sendCount)
        assertEquals(emptyList(), watch.outboxStore.listFiles())
    }

    @Test
    fun `replies for a match that is already deleted are removed`() {
        watch.link.acknowledgements += "first-id"
        watch.link.receipts += "second-id"

        watch.send(WatchEvent.LinkChanged)

        assertEquals(emptySet(), watch.link.acknowledgements + watch.link.receipts)
    }

    @Test
    fun `a failed send is retried`() {
        watch.startMatch()
        watch.link.isFailing = true
        watch.endMatch()

        watch.link.isFailing = false
        watch.idle((TransferQueue.RETRY_INTERVAL_MS / 1000).toInt())

        assertEquals(1, watch.link.assets.size)
    }
}
