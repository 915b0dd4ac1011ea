package app.mezzala.core.recorder

import app.mezzala.core.storage.FileStore
import kotlinx.serialization.SerializationException
import kotlinx.serialization.json.Json
import java.io.ByteArrayOutputStream

/** An append-only file with one JSON entry per line. A line counts once its newline is written. */
internal class Journal(private val store: FileStore) {
    private var writtenByteCount = 0L
    private val unwrittenBytes = ByteArrayOutputStream()

    val hasUnwrittenEntries: Boolean get() = unwrittenBytes.size() > 0

    /** Returns the entries of every complete line. The next write replaces an incomplete last line. */
    fun readEntries(): List<JournalEntry> {
        val bytes = store.readFile(FILE_NAME) ?: return emptyList()
        val completeByteCount = bytes.lastIndexOf('\n'.code.toByte()) + 1
        writtenByteCount = completeByteCount.toLong()
        return bytes.decodeToString(endIndex = completeByteCount).lineSequence().mapNotNull(::decodeEntry).toList()
    }

    /** Writes [entries] in one operation. After a failure they stay in memory for the next call. */
    fun append(entries: List<JournalEntry>) {
        for (entry in entries) unwrittenBytes.write("${Json.encodeToString(entry)}\n".encodeToByteArray())
        if (!hasUnwrittenEntries) return
        store.writeTail(FILE_NAME, writtenByteCount, unwrittenBytes.toByteArray())
        writtenByteCount += unwrittenBytes.size()
        unwrittenBytes.reset()
    }

    fun delete() {
        writtenByteCount = 0
        unwrittenBytes.reset()
        store.deleteFile(FILE_NAME)
    }

    /** A corrupt line costs one entry, not the rest of the match. */
    private fun decodeEntry(line: String): JournalEntry? = try {
        Json.decodeFromString<JournalEntry>(line)
    } catch (_: SerializationException) {
        null
    }

    companion object {
        const val FILE_NAME = "journal.jsonl"
    }
}
