package app.mezzala.core.recorder

import app.mezzala.core.support.MemoryStore
import app.mezzala.core.support.TestWatch
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertNotNull
import kotlin.test.assertTrue

class JournalTest {
    private val store = MemoryStore()
    private val entries =
        listOf(JournalEntry.Position(1000, 48.0, 11.0, null, 4.5), JournalEntry.Pause(2), JournalEntry.Resume(9))

    private fun recordJournal(): ByteArray {
        val watch = TestWatch()
        watch.startMatch()
        watch.play(4)
        return assertNotNull(watch.stateStore.readFile(Journal.FILE_NAME))
    }

    @Test
    fun `cutting the journal at any byte loses only the entry that was cut`() {
        Journal(store).append(entries)
        val bytes = assertNotNull(store.readFile(Journal.FILE_NAME))

        for (byteCount in 0..bytes.size) {
            store.writeFile(Journal.FILE_NAME, bytes.copyOf(byteCount))
            val completeLineCount = bytes.copyOf(byteCount).decodeToString().count { it == '\n' }
            assertEquals(entries.take(completeLineCount), Journal(store).readEntries())
        }
    }

    @Test
    fun `a match whose journal is cut at any byte is saved with every complete sample`() {
        val bytes = recordJournal()

        for (byteCount in bytes.decodeToString().indexOf('\n') + 1..bytes.size) {
            val completeLines = bytes.copyOf(byteCount).decodeToString().lines().dropLast(1)
            val watch = TestWatch()
            watch.stateStore.writeFile(Journal.FILE_NAME, bytes.copyOf(byteCount))
            watch.reboot(downtimeSec = 3600)
            watch.openApp()
            assertEquals(completeLines.count { "position" in it }, watch.sentRecording.trackPoints.size)
        }
    }

    @Test
    fun `a journal that is cut inside its header gives the Start screen`() {
        val watch = TestWatch()
        watch.stateStore.writeFile(Journal.FILE_NAME, recordJournal().copyOf(20))

        watch.openApp()

        assertTrue(watch.start.canStart)
    }

    @Test
    fun `the next write replaces an incomplete last line`() {
        store.writeFile(Journal.FILE_NAME, """{"type":"pau""".encodeToByteArray())

        Journal(store).apply { readEntries() }.append(entries)

        assertEquals(entries, Journal(store).readEntries())
    }

    @Test
    fun `a corrupt line costs one entry`() {
        Journal(store).append(entries)
        val text = assertNotNull(store.readFile(Journal.FILE_NAME)).decodeToString()

        store.writeFile(Journal.FILE_NAME, text.replace("pause", "\u0000\u0000").encodeToByteArray())

        assertEquals(entries - JournalEntry.Pause(2), Journal(store).readEntries())
    }
}
